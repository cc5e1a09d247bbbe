import { getDistance } from '@/domain/geometry';
import { getLocalSimilarity, type Projection, projectPixelPoint } from '@/domain/projection';
import { findMinimum, getMean } from '@/domain/statistics';
import { LIMBS } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';
import type { Circle } from '@/vision/segmentation/components';
import { type ColorBlob, getMaterialDifference } from '@/vision/segmentation/segmentBlobs';

import { type Dwell, findDwells } from './dwells';
import { listObservations } from './observations';
import type { PoseSample } from '../tracking/types';

/** The visibility that a dwell's samples must add up to, for its hold's colour to count. */
const MIN_TOTAL_VISIBILITY = 2.5;
const MAX_EDGE_DISTANCE_TORSOS = 0.1;
const COLOR_BANDWIDTH = 0.02;
/** Keeps the ratio of two densities finite. */
const MIN_DENSITY = 0.02;
const MIN_USED_BLOB_COUNT = 5;
const MAX_COMPARED_BLOB_COUNT = 150;

/** In pixels of the reference frame. */
export interface CandidateHold extends Circle {
  /** The log odds that the route uses it, relative to an average hold of the wall. */
  logOdds: number;
  /** Set if the climb already has this hold. */
  holdId?: string;
}

export function projectCircle<Item extends Circle>(projection: Projection, circle: Item): Item {
  const { scale } = getLocalSimilarity(projection, circle);
  return { ...circle, ...projectPixelPoint(projection, circle), radius: circle.radius * scale };
}

/** The blob that the limb is clearly seen on during `dwell`. */
function findUsedBlob(blobs: ColorBlob[], dwell: Dwell): ColorBlob | null {
  const { observations } = dwell;
  const totalVisibility = observations.reduce((total, { visibility }) => total + visibility, 0);
  if (totalVisibility < MIN_TOTAL_VISIBILITY) return null;
  const getEdgeDistance = (blob: Circle): number =>
    (getDistance(blob, dwell) - blob.radius) / observations[0].sample.torsoLength;
  const nearestBlob = findMinimum(blobs, getEdgeDistance);
  return nearestBlob && getEdgeDistance(nearestBlob) <= MAX_EDGE_DISTANCE_TORSOS
    ? nearestBlob
    : null;
}

async function listUsedBlobs(
  blobs: ColorBlob[],
  samples: PoseSample[],
  checkpoint: Checkpoint,
): Promise<ColorBlob[]> {
  const usedBlobs = new Set<ColorBlob>();
  for (const limb of LIMBS) {
    for (const dwell of findDwells(listObservations(samples, limb))) {
      await checkpoint();
      const blob = findUsedBlob(blobs, dwell);
      if (blob) usedBlobs.add(blob);
    }
  }
  return [...usedBlobs];
}

/** A kernel density estimate of the colour of `blob` among the other `blobs`. */
function getColorDensity(blob: ColorBlob, blobs: ColorBlob[]): number {
  const stride = Math.ceil(blobs.length / MAX_COMPARED_BLOB_COUNT);
  const kernelValues = blobs
    .filter((other, index) => other !== blob && index % stride === 0)
    .map(({ color }) =>
      Math.exp(-0.5 * (getMaterialDifference(blob.color, color) / COLOR_BANDWIDTH) ** 2),
    );
  return MIN_DENSITY + getMean(kernelValues);
}

/**
 * A gym route has one colour. A blob is likelier if its colour is more frequent under the climber's
 * visible limbs than on the wall as a whole.
 */
export async function rateBlobsByColor(
  blobs: ColorBlob[],
  samples: PoseSample[],
  checkpoint: Checkpoint,
): Promise<CandidateHold[]> {
  const usedBlobs = await listUsedBlobs(blobs, samples, checkpoint);
  const candidates: CandidateHold[] = [];
  for (const blob of blobs) {
    const odds =
      usedBlobs.length < MIN_USED_BLOB_COUNT
        ? 1
        : getColorDensity(blob, usedBlobs) / getColorDensity(blob, blobs);
    candidates.push({ x: blob.x, y: blob.y, radius: blob.radius, logOdds: Math.log(odds) });
    await checkpoint();
  }
  return candidates;
}
