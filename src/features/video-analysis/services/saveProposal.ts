import { addBeta } from '@/domain/edits/betas';
import { addHolds } from '@/domain/edits/holds';
import { addMediaItem } from '@/domain/edits/media';
import { getCanvasSize } from '@/domain/geometry';
import type { Climb, ClimbEdit } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { createMediaFilePath, storeInNewDirectory } from '@/storage/mediaFiles';
import { storePhoto } from '@/storage/photos';
import type { StagedVideo } from '@/storage/videos';
import type { AppRuntime } from '@/store/appRuntime';
import { getDefaultBetaName } from '@/strings/getDefaultBetaName';

import { type BetaProposal, isForNewClimb } from './proposeBeta';

/** Copies the video, unless it is too large, and passes `write` the edit that adds the proposal. */
async function writeProposal(
  services: AppServices,
  { climb, holds, moves }: BetaProposal,
  video: StagedVideo,
  write: (edit: ClimbEdit) => Promise<void>,
): Promise<void> {
  const { files, createId, clock } = services;
  const uri = createMediaFilePath(services, climb.mediaDirectory, video.extension);
  const createdAt = clock.getDate().toISOString();
  const videoId = video.isWithinSizeLimit ? createId() : null;
  const beta = { id: createId(), moves, videoId, createdAt, updatedAt: createdAt };

  function addProposal(currentClimb: Climb): Climb {
    const editedClimb = addBeta(addHolds(currentClimb, holds), {
      ...beta,
      name: getDefaultBetaName(currentClimb),
    });
    if (videoId === null) return editedClimb;
    return addMediaItem(editedClimb, {
      id: videoId,
      kind: 'video',
      uri,
      durationMs: video.durationMs,
      title: '',
      createdAt,
    });
  }

  try {
    if (videoId !== null) await files.copyFile(video.path, uri);
    await write(addProposal);
  } catch (error) {
    await files.removePath(uri);
    throw error;
  }
}

/** Saves in one transaction and as one undo step. The climb is then open, and its last beta is the new one. */
export async function saveProposal(
  { services, repository, openClimbStore }: AppRuntime,
  proposal: BetaProposal,
  video: StagedVideo,
): Promise<void> {
  const { applyEditToClimb, openClimb } = openClimbStore.getState();
  const { climb } = proposal;
  const { photoUri } = climb;
  if (!isForNewClimb(proposal) || photoUri === null) {
    return writeProposal(services, proposal, video, (edit) => applyEditToClimb(climb, edit));
  }

  const emptyClimb = await storeInNewDirectory(services, async (mediaDirectory) => {
    const photo = await storePhoto(
      services,
      { path: photoUri, ...getCanvasSize(climb) },
      mediaDirectory,
    );
    const storedClimb = { ...climb, mediaDirectory, photoUri: photo.path };
    await writeProposal(services, { ...proposal, climb: storedClimb }, video, (edit) =>
      repository.putClimb(edit(storedClimb)),
    );
    return storedClimb;
  });
  await openClimb(climb.id, emptyClimb);
}
