import { addMediaItem } from '@/domain/edits/media';
import type { ClimbEdit, MediaItem } from '@/domain/types';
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

/** Adds media to a hold, or without `holdId` to the open climb itself. */
export function useAttachMedia(holdId?: string): MediaAttacher {
  const services = useServices();
  const climb = useOpenClimb();
  const { applyEdit, applyEditToClimb } = useClimbActions();
  const editOptions = { isUndoable: false };

  function createEdit(content: MediaContent): ClimbEdit {
    const item = {
      ...content,
      id: services.createId(),
      createdAt: services.clock.getDate().toISOString(),
    };
    return (currentClimb) => addMediaItem(currentClimb, item, holdId);
  }

  return {
    attachLink(url, title) {
      applyEdit(createEdit({ kind: 'link', uri: url, durationMs: null, title }), editOptions);
    },

    async attachFile({ kind, uri, extension, durationMs }) {
      const path = createMediaFilePath(services, climb.mediaDirectory, extension);
      const edit = createEdit({ kind, uri: path, durationMs, title: '' });
      try {
        await services.files.moveFromUri(uri, path);
        await applyEditToClimb(climb, edit, editOptions);
      } catch (error) {
        await services.files.removePath(path);
        throw error;
      }
    },
  };
}
