import type { Point, Size } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import type { Shape, ShapeStyle } from './types';

interface TagStyle extends Size, ShapeStyle {
  cornerRadius: number;
  fontSize: number;
}

/** Dark `text` on a rounded rectangle, both centred on (x, y). Not for user text. */
export function buildTagShapes(
  text: string,
  { x, y }: Point,
  { fontSize, ...rectStyle }: TagStyle,
): Shape[] {
  'worklet';
  return [
    { kind: 'rect', x: x - rectStyle.width / 2, y: y - rectStyle.height / 2, ...rectStyle },
    { kind: 'text', text, x, y, fontSize, fill: wallColors.outline },
  ];
}
