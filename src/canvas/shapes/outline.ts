import { wallColors } from '@/theme/colors';

import type { Shape } from './types';

/** Strokes `shape` over a darker, wider stroke, so that it reads on chalk and on granite. */
export function strokeWithOutline(
  shape: Shape,
  color: string,
  screenWidth: number,
  pixelsPerPoint: number,
): Shape[] {
  'worklet';
  return [
    {
      ...shape,
      stroke: wallColors.outline,
      strokeWidth: (screenWidth + 2) * pixelsPerPoint,
      opacity: (shape.opacity ?? 1) * 0.75,
    },
    { ...shape, stroke: color, strokeWidth: screenWidth * pixelsPerPoint },
  ];
}
