import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';

import { drawShapes } from '@/canvas/renderers/drawShapes';
import type { Point, Rect, Size } from '@/domain/types';
import { DRAWING_FONT_FAMILY, type DrawingContext } from '@/services/DrawingContext';

const LINE_HEIGHT = 1.2;
/** Tried in order until the text fits. */
const FONT_SCALES = [1, 0.9, 0.8, 0.7];
/** At this scale, text that still does not fit ends in an ellipsis. */
const MIN_FONT_SCALE = 0.62;

export interface TextStyle {
  fontSize: number;
  color: string;
}

function layOutParagraph(
  { skia, fontProvider }: DrawingContext,
  text: string,
  { fontSize, color }: TextStyle,
  width: number,
  maxLines?: number,
): SkParagraph {
  const paragraphStyle = maxLines === undefined ? {} : { maxLines, ellipsis: '…' };
  const paragraph = skia.ParagraphBuilder.Make(paragraphStyle, fontProvider)
    .pushStyle({
      fontFamilies: [DRAWING_FONT_FAMILY],
      fontSize,
      heightMultiplier: LINE_HEIGHT,
      color: skia.Color(color),
    })
    .addText(text.replace(/\s+/g, ' '))
    .build();
  paragraph.layout(width);
  return paragraph;
}

/** Wraps and, if needed, shrinks `text` to fit in `size`. The caller disposes the paragraph. */
export function fitParagraph(
  drawing: DrawingContext,
  text: string,
  { fontSize, color }: TextStyle,
  { width, height }: Size,
): SkParagraph {
  for (const scale of FONT_SCALES) {
    const paragraph = layOutParagraph(drawing, text, { fontSize: fontSize * scale, color }, width);
    if (paragraph.getHeight() <= height) return paragraph;
    paragraph.dispose();
  }
  const minFontSize = fontSize * MIN_FONT_SCALE;
  const maxLines = Math.max(1, Math.floor(height / Math.ceil(minFontSize * LINE_HEIGHT)));
  return layOutParagraph(drawing, text, { fontSize: minFontSize, color }, width, maxLines);
}

/** Draws `text` from the top left of `box`, and returns the height that it takes. */
export function drawText(
  canvas: SkCanvas,
  drawing: DrawingContext,
  text: string,
  style: TextStyle,
  box: Rect,
): number {
  const paragraph = fitParagraph(drawing, text, style, box);
  const height = paragraph.getHeight();
  paragraph.paint(canvas, box.x, box.y);
  paragraph.dispose();
  return height;
}

export function fillRect(
  canvas: SkCanvas,
  drawing: DrawingContext,
  rect: Rect,
  fill: string,
  cornerRadius = 0,
): void {
  drawShapes(canvas, drawing, [{ kind: 'rect', ...rect, cornerRadius, fill }]);
}

/** Draws one line on a rounded rectangle that ends at `rightCenter`, and returns its width. */
export function drawBadge(
  canvas: SkCanvas,
  drawing: DrawingContext,
  text: string,
  style: TextStyle & { background: string },
  rightCenter: Point,
): number {
  const { fontSize, background } = style;
  const padding = fontSize / 2;
  const height = fontSize * 1.5;
  const paragraph = fitParagraph(drawing, text, style, { width: fontSize * 5, height });
  const width = paragraph.getLongestLine() + 2 * padding;
  const rect = { x: rightCenter.x - width, y: rightCenter.y - height / 2, width, height };
  fillRect(canvas, drawing, rect, background, padding);
  paragraph.paint(canvas, rect.x + padding, rightCenter.y - paragraph.getHeight() / 2);
  paragraph.dispose();
  return width;
}
