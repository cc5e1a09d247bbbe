import { getBounds } from '@/domain/geometry';
import {
  composeProjections,
  createScaling,
  invertProjection,
  type Projection,
  projectPixelPoint,
} from '@/domain/projection';
import { getMedian } from '@/domain/statistics';
import { LIMBS } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { withFile } from '@/services/fileHandles';
import {
  assertNotCancelled,
  type Checkpoint,
  createCheckpoint,
  rejectOnAbort,
  type TaskContext,
  yieldToEventLoop,
} from '@/services/longTask';
import type { Photo } from '@/storage/photos';
import { stageImage } from '@/storage/stageVideoFrame';
import type { AppRuntime } from '@/store/appRuntime';
import { isNaturalRock } from '@/vision/segmentation/naturalRock';
import { readIndexedImage } from '@/vision/segmentation/readIndexedImage';
import { segmentBlobs } from '@/vision/segmentation/segmentBlobs';

import { type CandidateHold, projectCircle, rateBlobsByColor } from '../contacts/candidateHolds';
import { type TrackingContext, type TrackingSeed, trackPose } from '../tracking/trackPose';
import type { PoseTrack } from '../tracking/types';
import { renderWallImage, type WallImage } from '../wall/renderWallImage';

const TRACKING_PROGRESS_FRACTION = 0.9;
const WALL_PROGRESS_FRACTION = 0.95;
/** A larger blob is a volume, on which each limb has its own position. */
const MAX_HOLD_RADIUS_TORSOS = 0.45;
/** In pixels of the indexed image. */
const ROUTE_MARGIN_PIXELS = 120;

export interface AnalysisRequest extends Pick<TrackingContext, 'onPose'> {
  videoPath: string;
  seed: TrackingSeed;
}

export interface VideoAnalysis {
  track: PoseTrack;
  candidates: CandidateHold[];
  /** A staged photo of the wall without the climber. The caller removes it. */
  photo: Photo;
  /** From the pixels of the reference frame to those of `photo`. */
  projection: Projection;
}

async function detectCandidateHolds(
  skia: SkiaApi,
  wall: WallImage,
  { samples }: PoseTrack,
  checkpoint: Checkpoint,
): Promise<CandidateHold[]> {
  const image = await readIndexedImage(skia, wall.image, checkpoint);
  await checkpoint();
  if (isNaturalRock(image)) return [];

  const toImage = composeProjections(
    wall.projection,
    createScaling(image.width / wall.image.width()),
  );
  const limbPoints = samples.flatMap(({ landmarks }) =>
    LIMBS.map((limb) => projectPixelPoint(toImage, landmarks[limb])),
  );
  const blobs = await segmentBlobs(image, getBounds(limbPoints, ROUTE_MARGIN_PIXELS), checkpoint);
  const toReferenceFrame = invertProjection(toImage);
  const maxRadius =
    MAX_HOLD_RADIUS_TORSOS * getMedian(samples.map(({ torsoLength }) => torsoLength));
  const holdBlobs = blobs
    .map((blob) => projectCircle(toReferenceFrame, blob))
    .filter(({ radius }) => radius <= maxRadius);
  return rateBlobsByColor(holdBlobs, samples, checkpoint);
}

/** Does all the work that needs the video's frames. Null if there is no person at the tap. */
export async function analyzeVideo(
  { services, drawing: { skia } }: Pick<AppRuntime, 'services' | 'drawing'>,
  { videoPath, seed, onPose }: AnalysisRequest,
  task: TaskContext,
): Promise<VideoAnalysis | null> {
  const { poseModel, videoFrames } = services;
  if (!poseModel) throw new Error('services.poseModel is null');
  const checkpoint = createCheckpoint(task);

  return withFile(videoFrames.openVideo(videoPath), async (video) => {
    const context: TrackingContext = {
      skia,
      video,
      onPose,
      runModel: (input) => rejectOnAbort(poseModel.runModel(input), task.signal),
      checkpoint: (fraction) => checkpoint(fraction && fraction * TRACKING_PROGRESS_FRACTION),
    };
    const track = await trackPose(context, seed);
    if (!track) return null;

    const wall = await renderWallImage(skia, video, track, () =>
      checkpoint(TRACKING_PROGRESS_FRACTION),
    );
    try {
      const candidates = await detectCandidateHolds(skia, wall, track, () =>
        checkpoint(WALL_PROGRESS_FRACTION),
      );
      // Encoding the JPEG cannot be interrupted, so no other work shares its turn of the event loop.
      await yieldToEventLoop();
      assertNotCancelled(task.signal);
      const photo = await stageImage(services, wall.image);
      await yieldToEventLoop();
      return { track, candidates, photo, projection: wall.projection };
    } finally {
      wall.image.dispose();
    }
  });
}
