import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import {
  DRAWING_FONT_FAMILY,
  type DrawingContext,
  REFERENCE_FONT_SIZE,
} from '@/services/DrawingContext';

import { BASELINE_OFFSET } from '../shapes/types';

const UNBOUNDED_WIDTH = 1e6;

/** False for text of ASCII and Latin-1 letters, each of which is one glyph of the drawing font. */
export function needsShaping(text: string): boolean {
  'worklet';
  return /[^ -~\u00C0-\u00FF]/.test(text);
}

export function drawCenteredText(
  canvas: SkCanvas,
  { font, textWidths }: DrawingContext,
  text: string,
  paint: SkPaint,
): void {
  'worklet';
  let width = textWidths.get(text);
  if (width === undefined) {
    // CanvasKit does not implement font.measureText.
    const glyphWidths = font.getGlyphWidths(font.getGlyphIDs(text));
    width = glyphWidths.reduce((sum, glyphWidth) => sum + glyphWidth, 0);
    textWidths.set(text, width);
  }
  canvas.drawText(text, -width / 2, BASELINE_OFFSET * REFERENCE_FONT_SIZE, paint, font);
}

export function drawCenteredParagraph(
  canvas: SkCanvas,
  drawing: DrawingContext,
  text: string,
  paint: SkPaint,
): void {
  'worklet';
  if (!needsShaping(text)) return drawCenteredText(canvas, drawing, text, paint);
  const { paragraphBuilder } = drawing;
  paragraphBuilder.reset();
  const paragraph = paragraphBuilder
    .pushStyle({ fontFamilies: [DRAWING_FONT_FAMILY], fontSize: REFERENCE_FONT_SIZE }, paint)
    .addText(text)
    .build();
  paragraph.layout(UNBOUNDED_WIDTH);
  paragraph.paint(canvas, -paragraph.getLongestLine() / 2, -paragraph.getHeight() / 2);
  paragraph.dispose();
}
