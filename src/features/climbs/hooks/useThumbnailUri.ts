import { useEffect, useState } from 'react';

import { createTaskQueue } from '@/domain/taskQueue';
import { ensureThumbnail } from '@/storage/photos';
import { useServices } from '@/store/hooks';

// One at a time, so that two cards never write the same file and recycled cards can be skipped.
const enqueueTask = createTaskQueue();

/** Null while the thumbnail is being made, and if the photo is missing or unreadable. */
export function useThumbnailUri(photoPath: string | null): string | null {
  const services = useServices();
  const [thumbnail, setThumbnail] = useState<{ photoPath: string; uri: string | null }>();

  useEffect(() => {
    if (!photoPath) return undefined;
    let isCurrent = true;
    void enqueueTask(async () => {
      if (!isCurrent) return;
      const [result] = await Promise.allSettled([ensureThumbnail(services, photoPath)]);
      const uri = result.status === 'fulfilled' ? services.files.getUri(result.value) : null;
      if (isCurrent) setThumbnail({ photoPath, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [services, photoPath]);

  return thumbnail?.photoPath === photoPath ? thumbnail.uri : null;
}
