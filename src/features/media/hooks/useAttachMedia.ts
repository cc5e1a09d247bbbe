import { addMediaItem } from '@/domain/edits/media';
import type { MediaItem } from '@/domain/types';
import { createMediaFilePath } from '@/storage/mediaFiles';
import { useClimbActions, useOpenClimb, useServices } from '@/store/hooks';

type MediaContent = Pick<MediaItem, 'kind' | 'uri' | 'durationMs' | 'title'>;

interface TemporaryMediaFile extends Pick<MediaItem, 'kind' | 'durationMs'> {
  /** For FileStore.moveFromUri. */
  uri: string;
  extension: string;
}

interface MediaAttacher {
  attachLink: (url: string, title: string) => void;
  /** Moves the file into the climb's directory, then adds its row. A failure leaves neither. */
  attachFile: (file: TemporaryMediaFile) => Promise<void>;
}

/** Adds media to a hold, as an undo step, or without `holdId` to the open climb itself. */
export function useAttachMedia(holdId?: string): MediaAttacher {
  const services = useServices();
  const { id: climbId, mediaDirectory } = useOpenClimb();
  const { applyEdit } = useClimbActions();

  function addItem(content: MediaContent): boolean {
    const item = { ...content, id: services.createId(), createdAt: new Date().toISOString() };
    return applyEdit(
      (climb) => {
        if (climb.id !== climbId) throw new Error(`climbId ${climbId} is no longer open`);
        return addMediaItem(climb, item, holdId);
      },
      { isUndoable: holdId !== undefined },
    );
  }

  return {
    attachLink(url, title) {
      addItem({ kind: 'link', uri: url, durationMs: null, title });
    },

    async attachFile({ kind, uri, extension, durationMs }) {
      const path = createMediaFilePath(services, mediaDirectory, extension);
      let isAdded = false;
      try {
        await services.files.moveFromUri(uri, path);
        isAdded = addItem({ kind, uri: path, durationMs, title: '' });
      } finally {
        if (!isAdded) await services.files.removePath(path);
      }
    },
  };
}
