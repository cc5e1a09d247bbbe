import { clamp, getDirection, translatePoint } from '@/domain/geometry';
import { LIMBS } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { strokeWithOutline } from './outline';
import type { Shape } from './types';
import { BODY } from '../skeleton/proportions';
import type { Skeleton } from '../skeleton/solveSkeleton';

const BODY_FILL_OPACITY = 0.4;

export function buildSkeletonShapes(
  skeleton: Skeleton,
  bodyHeight: number,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const { neck, pelvis, LH, RH, LF, RF } = skeleton;
  const color = wallColors.foreground;
  // Thinner on a skeleton that is small on screen, whose limbs would otherwise merge.
  const lineWidth = clamp((0.025 * bodyHeight) / canvasPixelsPerScreenPoint, 2, 4.5);
  const torsoOutline = [LH.root, RH.root, RF.root, LF.root, LH.root];
  const limbLines = LIMBS.map((limb) => [
    skeleton[limb].root,
    skeleton[limb].joint,
    skeleton[limb].end,
  ]);
  // The head stays more upright than the spine.
  const headDirection = getDirection(pelvis, { x: neck.x, y: neck.y - 0.2 * bodyHeight });
  const { x, y } = translatePoint(neck, headDirection, BODY.neckToHeadCenter * bodyHeight);
  const head: Shape = { kind: 'circle', x, y, radius: BODY.headRadius * bodyHeight };
  return [
    { kind: 'polylines', lines: [torsoOutline], fill: color, opacity: BODY_FILL_OPACITY },
    { ...head, fill: color, opacity: BODY_FILL_OPACITY },
    ...strokeWithOutline(
      { kind: 'polylines', lines: [torsoOutline, ...limbLines] },
      color,
      lineWidth,
      canvasPixelsPerScreenPoint,
    ),
    ...strokeWithOutline(head, color, lineWidth * 0.8, canvasPixelsPerScreenPoint),
  ];
}
