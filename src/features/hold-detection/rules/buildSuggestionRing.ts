import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Shape } from '@/canvas/shapes/types';
import { toTouchTarget } from '@/domain/snapping';
import type { ClimbCanvas } from '@/domain/types';
import { wallColors } from '@/theme/colors';
import type { DetectedHold } from '@/vision/segmentation/detectHolds';

import { getRingSize } from './suggestions';

/** In screen points. A smaller ring is too short for its dashes and hides its hold. */
const MIN_RING_RADIUS = 6.5;

export function buildSuggestionRing(
  canvas: ClimbCanvas,
  suggestion: DetectedHold,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const circle = toTouchTarget(canvas, { ...suggestion, size: getRingSize(suggestion) });
  const radius = Math.max(circle.radius, MIN_RING_RADIUS * canvasPixelsPerScreenPoint);
  return strokeWithOutline(
    { kind: 'circle', ...circle, radius, dashLength: 5 * canvasPixelsPerScreenPoint },
    wallColors.highlight,
    2,
    canvasPixelsPerScreenPoint,
  );
}
