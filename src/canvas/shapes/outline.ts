import { wallColors } from '@/theme/colors';

import type { PlainShape } from './types';

/** Strokes `shape` over a darker, wider stroke, for contrast on light and dark backgrounds. */
export function strokeWithOutline(
  shape: PlainShape,
  color: string,
  screenWidth: number,
  canvasPixelsPerScreenPoint: number,
): PlainShape[] {
  'worklet';
  return [
    {
      ...shape,
      stroke: wallColors.outline,
      strokeWidth: (screenWidth + 2) * canvasPixelsPerScreenPoint,
      opacity: (shape.opacity ?? 1) * 0.75,
    },
    { ...shape, stroke: color, strokeWidth: screenWidth * canvasPixelsPerScreenPoint },
  ];
}
