import type { Projection } from '@/domain/projection';
import type { Rect, Size } from '@/domain/types';

import type { Landmarks } from './landmarks';

export const SAMPLE_INTERVAL_MS = 300;

/** The climber in one frame. Positions and lengths are in pixels of the reference frame. */
export interface PoseSample {
  timeMs: number;
  landmarks: Landmarks;
  /** The median over a few seconds. Most thresholds use it as a unit. */
  torsoLength: number;
  /** The climber's bounds in fractions of this frame. */
  videoRect: Rect;
  /** From the pixels of this frame to those of the reference frame. */
  projection: Projection;
}

export interface PoseTrack {
  frameSize: Size;
  /** The first is from the reference frame, in which the user tapped. */
  samples: PoseSample[];
  endReason: 'climbEnded' | 'fall' | 'climberLost' | 'durationExceeded';
}
