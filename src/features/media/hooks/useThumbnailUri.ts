import { useEffect, useState } from 'react';

import { createTaskQueue } from '@/domain/taskQueue';
import type { ClimbCanvas, MediaKind } from '@/domain/types';
import { yieldToEventLoop } from '@/services/longTask';
import { useServices } from '@/store/hooks';

import { ensureThumbnail } from '../services/ensureThumbnail';

// One at a time, so that two cards never write the same file and recycled cards can be skipped.
const enqueueTask = createTaskQueue();

/** Undefined while the thumbnail is being made; null if the file is missing or unreadable. */
export function useThumbnailUri(
  path: string | null,
  kind: MediaKind = 'photo',
): string | null | undefined {
  const services = useServices();
  const [thumbnail, setThumbnail] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (!path) return undefined;
    let isCurrent = true;
    void enqueueTask(async () => {
      if (!isCurrent) return;
      const [result] = await Promise.allSettled([ensureThumbnail(services, path, kind)]);
      const uri = result.status === 'fulfilled' ? services.files.getUri(result.value) : null;
      if (isCurrent) setThumbnail({ path, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [services, path, kind]);

  if (!path) return null;
  return thumbnail?.path === path ? thumbnail.uri : undefined;
}

/** Makes the missing thumbnails in the background, so that scrolling to a card decodes no photo. */
export function usePreparedThumbnails(canvases: ClimbCanvas[]): void {
  const services = useServices();
  const [visitedPaths] = useState(() => new Set<string>());

  useEffect(() => {
    let isCurrent = true;
    async function prepareThumbnails(): Promise<void> {
      for (const { photoUri } of canvases) {
        if (photoUri === null || visitedPaths.has(photoUri)) continue;
        await yieldToEventLoop();
        if (!isCurrent) return;
        visitedPaths.add(photoUri);
        // A card shows its own placeholder for a photo that fails.
        await enqueueTask(() => Promise.allSettled([ensureThumbnail(services, photoUri, 'photo')]));
      }
    }
    void prepareThumbnails();
    return () => {
      isCurrent = false;
    };
  }, [services, canvases, visitedPaths]);
}
