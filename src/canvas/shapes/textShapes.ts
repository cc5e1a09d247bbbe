import { getCanvasSize, toPixelPoint } from '@/domain/geometry';
import type { ClimbCanvas, Hold, Rect } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { RING_GAP } from './roleTags';
import { layOutText, LINE_HEIGHT, type TextBlock } from './textLayout';
import type { ParagraphShape } from './types';

/** In screen points. */
export const HOLD_LABEL_FONT_SIZE = 11;

export function buildUserText({ lines, x, y, fontSize }: TextBlock): ParagraphShape[] {
  return lines.map((text, index) => ({
    kind: 'paragraph',
    text,
    x,
    y: y + (index - (lines.length - 1) / 2) * LINE_HEIGHT * fontSize,
    fontSize,
    fill: wallColors.foreground,
    stroke: wallColors.outline,
    strokeWidth: fontSize * 0.22,
  }));
}

/** The hold's label, below its ring and its tag. */
export function buildHoldLabel(
  canvas: ClimbCanvas,
  hold: Hold,
  canvasPixelsPerScreenPoint: number,
  tagRect?: Rect,
): ParagraphShape[] {
  if (!hold.label.trim()) return [];
  const canvasSize = getCanvasSize(canvas);
  const center = toPixelPoint(hold, canvasSize);
  const fontSize = HOLD_LABEL_FONT_SIZE * canvasPixelsPerScreenPoint;
  const block = layOutText(hold.label, center, fontSize, canvasSize);
  const distance = hold.size * canvasSize.width + RING_GAP * canvasPixelsPerScreenPoint;
  const top = Math.max(center.y + distance, tagRect ? tagRect.y + tagRect.height : 0);
  const y = Math.min(top, canvasSize.height - block.height) + block.height / 2;
  return buildUserText({ ...block, y });
}
