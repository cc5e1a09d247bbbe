import { listFilePaths, mapFilePaths } from '@/domain/climbFiles';
import { BLANK_CANVAS, createClimb } from '@/domain/edits/climb';
import { getCanvasSize } from '@/domain/geometry';
import type { Climb, ClimbDetails } from '@/domain/types';
import type { FileStore } from '@/services/FileStore';
import { storeInNewDirectory } from '@/storage/mediaFiles';
import { type Photo, storePhoto, toPhotoCanvas } from '@/storage/photos';
import type { AppRuntime } from '@/store/appRuntime';

import { selectWallParts, type WallParts } from '../rules/wallParts';

type ClimbStorage = Pick<AppRuntime, 'services' | 'repository'>;

/** An imported climb can lack any of its files. */
async function hasFile(files: FileStore, path: string): Promise<boolean> {
  return (await files.getSize(path)) !== null;
}

/** Copies the files that `climb` refers to from another climb's directory into its own. */
async function copyFiles(files: FileStore, climb: Climb): Promise<Climb> {
  const getCopyPath = (path: string): string => `${climb.mediaDirectory}/${path.split('/').at(-1)}`;
  for (const path of listFilePaths(climb)) {
    if (await hasFile(files, path)) await files.copyFile(path, getCopyPath(path));
  }
  return mapFilePaths(climb, ({ path }) => getCopyPath(path));
}

/** Stores a climb on a copy of `photo`, or on a blank canvas, and returns its id. */
export async function saveNewClimb(
  { services, repository }: ClimbStorage,
  details: ClimbDetails,
  photo: Photo | null,
  copiedParts: Partial<WallParts> = {},
): Promise<string> {
  const id = services.createId();
  const createdAt = services.clock.getDate().toISOString();
  const media = (copiedParts.media ?? []).map((item) =>
    item.ownerType === 'climb' ? { ...item, ownerId: id } : item,
  );
  return storeInNewDirectory(services, async (mediaDirectory) => {
    const emptyClimb = createClimb({ ...details, ...BLANK_CANVAS, id, mediaDirectory, createdAt });
    const climb = await copyFiles(services.files, { ...emptyClimb, ...copiedParts, media });
    const canvas = photo && toPhotoCanvas(await storePhoto(services, photo, mediaDirectory));
    await repository.putClimb({ ...climb, ...canvas });
    return id;
  });
}

/** Stores a climb with the wall of `source` and its parts in `keptIds`, and returns its id. */
export async function saveClimbOnSameWall(
  storage: ClimbStorage,
  details: ClimbDetails,
  source: Climb,
  keptIds: string[],
): Promise<string> {
  const { photoUri } = source;
  // Without the photo's file, the new climb has a blank canvas of the same size.
  const hasPhoto = photoUri !== null && (await hasFile(storage.services.files, photoUri));
  const photo = hasPhoto ? { path: photoUri, ...getCanvasSize(source) } : null;
  return saveNewClimb(storage, details, photo, selectWallParts(source, keptIds));
}
