import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { TEXT_LIMITS } from '@/domain/limits';
import { truncateText } from '@/domain/text';
import type { Climb } from '@/domain/types';
import { analyzeVideo } from '@/features/video-analysis/services/analyzeVideo';
import {
  createUnsavedClimb,
  proposeBeta,
  proposeRegisteredBeta,
} from '@/features/video-analysis/services/proposeBeta';
import { saveProposal } from '@/features/video-analysis/services/saveProposal';
import type { TrackingSeed } from '@/features/video-analysis/tracking/trackPose';
import { createTaskContext } from '@/services/longTask';
import { createStagingPath } from '@/storage/mediaFiles';
import { preparePickedVideo } from '@/storage/videos';
import type { AppRuntime } from '@/store/appRuntime';
import { strings } from '@/strings';

const nonNegativeNumber = z.string().trim().min(1).transform(Number).pipe(z.number().min(0));
const fraction = nonNegativeNumber.pipe(z.number().max(1));

export function parseSeed(tap = '', startSeconds = ''): TrackingSeed {
  const point = z.tuple([fraction, fraction]).safeParse(tap.split(',')).data;
  if (!point) throw new Error(`--tap "${tap}" is not <x>,<y> with both from 0 to 1`);
  const seconds = nonNegativeNumber.safeParse(startSeconds).data;
  if (seconds === undefined) {
    throw new Error(`--start-seconds "${startSeconds}" is not a number from 0`);
  }
  return { timeMs: seconds * 1000, tap: { x: point[0], y: point[1] } };
}

/** Adds the beta in a video to `existingClimb`, or to a new climb, and returns that climb. */
export async function addBetaFromVideo(
  runtime: AppRuntime,
  videoFilePath: string,
  seed: TrackingSeed,
  existingClimb?: Climb,
): Promise<Climb> {
  const { services } = runtime;
  const { seedProblems, unmatchedMessage, warnings, notAttached } = strings.videoAnalysis;
  const task = createTaskContext();
  const videoPath = createStagingPath(services);
  await services.stageSourceFile({ uri: pathToFileURL(videoFilePath).href }, videoPath);
  const video = await preparePickedVideo(services.files, videoPath);
  if (video.durationMs && seed.timeMs >= video.durationMs) {
    throw new Error(`--start-seconds must be less than the duration, ${video.durationMs / 1000}`);
  }

  const analysis = await analyzeVideo(runtime, { videoPath, seed }, task);
  if (!analysis) throw new Error(seedProblems.noClimber);
  const name = truncateText(path.parse(videoFilePath).name, TEXT_LIMITS.climbName);
  const newClimb = createUnsavedClimb(
    services,
    { name, discipline: 'boulder', grade: '', location: '' },
    analysis.photo,
  );
  const proposal = existingClimb
    ? await proposeRegisteredBeta(runtime, analysis, existingClimb, task)
    : await proposeBeta(services, analysis, newClimb, analysis.projection, task);
  if (!proposal) throw new Error(unmatchedMessage);
  if (proposal.moves.length === 0) throw new Error(seedProblems.noMoves);

  for (const warning of proposal.warnings) console.error(warnings[warning]);
  if (!video.isWithinSizeLimit) console.error(notAttached(video.byteCount));
  if (existingClimb) await runtime.openClimbStore.getState().openClimb(existingClimb.id);
  await saveProposal(runtime, proposal, video);
  return runtime.openClimbStore.getState().getClimb();
}
