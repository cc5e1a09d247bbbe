import { addMediaItem } from '@/domain/edits/media';
import { VideoSizeError } from '@/domain/limits';
import type { Climb, MediaItem } from '@/domain/types';
import { createMediaFilePath } from '@/storage/mediaFiles';
import { stagePickedPhoto } from '@/storage/photos';
import type { PickedFile } from '@/storage/pickedFiles';
import { preparePickedVideo } from '@/storage/videos';
import type { AppRuntime } from '@/store/appRuntime';

/** A hold, or without `holdId` the climb itself. */
interface MediaOwner {
  climb: Climb;
  holdId?: string;
}

interface StagedMediaFile extends Pick<MediaItem, 'kind' | 'durationMs'> {
  path: string;
  extension: string;
}

/** Resolves once the row is written. It is not an undo step. */
export function attachMediaItem(
  { services, openClimbStore }: AppRuntime,
  { climb, holdId }: MediaOwner,
  content: Pick<MediaItem, 'kind' | 'uri' | 'durationMs' | 'title'>,
): Promise<void> {
  const { createId, clock } = services;
  const item = { ...content, id: createId(), createdAt: clock.getDate().toISOString() };
  const { applyEditToClimb } = openClimbStore.getState();
  return applyEditToClimb(climb, (current) => addMediaItem(current, item, holdId), {
    isUndoable: false,
  });
}

/** Copies the file into the climb's directory and adds its row. Only then is the source removed. */
export async function attachStagedFile(
  runtime: AppRuntime,
  owner: MediaOwner,
  { kind, path, extension, durationMs }: StagedMediaFile,
): Promise<void> {
  const { files } = runtime.services;
  const uri = createMediaFilePath(runtime.services, owner.climb.mediaDirectory, extension);
  try {
    await files.copyFile(path, uri);
    await attachMediaItem(runtime, owner, { kind, uri, durationMs, title: '' });
  } catch (error) {
    await files.removePath(uri);
    throw error;
  }
  await files.removePath(path);
}

/** Attaches a photo or video without its location. After a failure the picked file is still there. */
export async function attachPickedFile(
  runtime: AppRuntime,
  owner: MediaOwner,
  { kind, path }: PickedFile,
): Promise<void> {
  if (kind === 'photo') {
    return stagePickedPhoto(runtime.services, path, (photo) =>
      attachStagedFile(runtime, owner, {
        kind,
        path: photo.path,
        extension: 'jpg',
        durationMs: null,
      }),
    );
  }
  const video = await preparePickedVideo(runtime.services.files, path);
  if (!video.isWithinSizeLimit) throw new VideoSizeError(video.byteCount);
  await attachStagedFile(runtime, owner, { kind, ...video });
}
