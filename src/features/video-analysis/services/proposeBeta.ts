import { createClimb } from '@/domain/edits/climb';
import { createMove } from '@/domain/edits/moves';
import { getCanvasSize } from '@/domain/geometry';
import {
  composeProjections,
  invertProjection,
  type Projection,
  solveProjection,
} from '@/domain/projection';
import type { Climb, ClimbDetails, PhotoAlignment } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { createCheckpoint, type TaskContext } from '@/services/longTask';
import { type Photo, toPhotoCanvas } from '@/storage/photos';
import type { AppRuntime } from '@/store/appRuntime';
import { registerPhotos } from '@/vision/registration/registerPhotos';

import type { VideoAnalysis } from './analyzeVideo';
import { createDraft, type DraftResult } from '../draft/createDraft';

/** A draft that is not saved yet, and the climb that it is for. */
export interface BetaProposal extends DraftResult {
  /** A climb that is not stored yet has an empty `mediaDirectory`, and its photo is staged. */
  climb: Climb;
}

export function isForNewClimb({ climb }: BetaProposal): boolean {
  return climb.mediaDirectory === '';
}

export function createUnsavedClimb(
  { createId, clock }: AppServices,
  details: ClimbDetails,
  photo: Photo,
): Climb {
  const createdAt = clock.getDate().toISOString();
  return createClimb({
    ...details,
    ...toPhotoCanvas(photo),
    id: createId(),
    mediaDirectory: '',
    createdAt,
  });
}

export function proposeEmptyBeta({ createId }: AppServices, climb: Climb): BetaProposal {
  return { climb, holds: [], moves: [createMove(createId())], warnings: [] };
}

/** `projection` maps the pixels of the analysis's reference frame to the canvas of `climb`. */
export async function proposeBeta(
  { createId }: AppServices,
  { track, candidates }: VideoAnalysis,
  climb: Climb,
  projection: Projection,
  task: TaskContext,
): Promise<BetaProposal> {
  return {
    climb,
    ...(await createDraft(
      track,
      candidates,
      { wall: climb, projection, createId },
      createCheckpoint(task),
    )),
  };
}

/** `alignment` maps the canvas of `climb` to the analysis's photo. */
export function proposeAlignedBeta(
  services: AppServices,
  analysis: VideoAnalysis,
  climb: Climb,
  alignment: PhotoAlignment,
  task: TaskContext,
): Promise<BetaProposal> {
  const toCanvas = invertProjection(
    solveProjection(alignment, getCanvasSize(climb), analysis.photo),
  );
  return proposeBeta(
    services,
    analysis,
    climb,
    composeProjections(analysis.projection, toCanvas),
    task,
  );
}

/** Null if the video does not match the climb's photo. */
export async function proposeRegisteredBeta(
  { services, drawing }: AppRuntime,
  analysis: VideoAnalysis,
  climb: Climb,
  task: TaskContext,
): Promise<BetaProposal | null> {
  if (climb.photoUri === null) return null;
  // The progress bar is already full.
  const silentTask = { ...task, onProgress: () => undefined };
  const registration = await registerPhotos(
    drawing.skia,
    services,
    climb.photoUri,
    analysis.photo.path,
    silentTask,
  );
  if (!registration) return null;
  const proposal = await proposeAlignedBeta(
    services,
    analysis,
    climb,
    registration.alignment,
    task,
  );
  return registration.isCertain
    ? proposal
    : { ...proposal, warnings: [...proposal.warnings, 'alignmentUncertain'] };
}
