import { BLANK_CANVAS, createClimb } from '@/domain/edits/climb';
import { getCanvasSize } from '@/domain/geometry';
import type { Climb, ClimbDetails, MediaItem } from '@/domain/types';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import { type FileServices, storeInNewDirectory } from '@/storage/mediaFiles';
import { type Photo, storePhoto, toPhotoCanvas } from '@/storage/photos';
import type { AppRuntime } from '@/store/appRuntime';

type ClimbStorage = Pick<AppRuntime, 'services' | 'repository'>;
type CopiedFields = Partial<
  Pick<Climb, 'photoWidth' | 'photoHeight' | 'holds' | 'protection' | 'media'>
>;

/** Copies the item's file into the directory of `climb`, and makes that climb its owner. */
async function copyMediaItem(
  { files }: FileServices,
  item: MediaItem,
  climb: Climb,
): Promise<MediaItem> {
  const uri = `${climb.mediaDirectory}/${item.uri.split('/').at(-1)}`;
  await files.copyFile(item.uri, uri);
  return { ...item, uri, ownerType: 'climb', ownerId: climb.id };
}

/** Stores a climb on a copy of `photo`, or on a blank canvas, and returns its id. */
export async function saveNewClimb(
  { services, repository }: ClimbStorage,
  details: ClimbDetails,
  photo: Photo | null,
  copiedFields: CopiedFields = {},
): Promise<string> {
  const id = services.createId();
  const createdAt = services.clock.getDate().toISOString();
  return storeInNewDirectory(services, async (mediaDirectory) => {
    const canvas = photo
      ? toPhotoCanvas(await storePhoto(services, photo, mediaDirectory))
      : BLANK_CANVAS;
    const climb = createClimb({ ...details, ...canvas, id, mediaDirectory, createdAt });
    const media = await Promise.all(
      (copiedFields.media ?? []).map((item) => copyMediaItem(services, item, climb)),
    );
    await repository.putClimb({ ...climb, ...copiedFields, media });
    return id;
  });
}

/** Stores a climb with the photo, holds and protection of another, and returns its id. */
export async function saveClimbOnSameWall(
  storage: ClimbStorage,
  details: ClimbDetails,
  sourceClimbId: string,
): Promise<string> {
  const source = await loadExistingClimb(storage.repository, sourceClimbId);
  const { photoUri, photoWidth, photoHeight, holds, protection } = source;
  // An imported climb can lack its photo file. The copy then has a blank canvas of the same size.
  const hasPhoto = photoUri !== null && (await storage.services.files.getSize(photoUri)) !== null;
  const photo = hasPhoto ? { path: photoUri, ...getCanvasSize(source) } : null;
  return saveNewClimb(storage, details, photo, { photoWidth, photoHeight, holds, protection });
}
