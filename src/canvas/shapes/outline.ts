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
  // Object.assign is several times faster than a spread that adds keys, and this runs on each frame.
  return [
    Object.assign({}, shape, {
      stroke: wallColors.outline,
      strokeWidth: (screenWidth + 2) * canvasPixelsPerScreenPoint,
      opacity: (shape.opacity ?? 1) * 0.75,
    }),
    Object.assign({}, shape, {
      stroke: color,
      strokeWidth: screenWidth * canvasPixelsPerScreenPoint,
    }),
  ];
}
