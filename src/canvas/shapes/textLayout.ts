import { clamp, getCanvasSize, toPixelPoint } from '@/domain/geometry';
import type { ClimbCanvas, Point, Size, TextLabel } from '@/domain/types';

import { createItemCache } from './itemCache';

// In multiples of the font size.
export const LINE_HEIGHT = 1.15;
const MAX_LINE_WIDTH = 11;

/** In screen points. */
const LABEL_FONT_SIZE_RANGE = { min: 11, max: 32 };

/** Lines of text centred on (x, y), in canvas pixels. */
export interface TextBlock extends Point, Size {
  lines: string[];
  fontSize: number;
}

/** A code point with the combining marks, skin tones and joined emoji that follow it. */
const CHARACTER_PATTERN = /.(?:[\u0300-\u036F]|\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

/** An upper estimate in multiples of the font size, as shapes are built without a font. */
function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    if (character > '\u2000') width += 1.2;
    else if ('mwMW@%'.includes(character)) width += 0.85;
    else width += character === character.toLowerCase() ? 0.54 : 0.68;
  }
  return width;
}

/** Breaks at spaces, and inside a word that is wider than `maxWidth`. */
function wrapText(text: string, maxWidth: number): string[] {
  const parts = text
    .split(' ')
    .flatMap((word) => [
      ...(estimateWidth(word) > maxWidth ? (word.match(CHARACTER_PATTERN) ?? []) : [word]),
      ' ',
    ]);
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (line && part !== ' ' && estimateWidth(line + part) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += part;
  }
  return [...lines, line.trimEnd()];
}

/** Wraps `text` around `center`, and shifts or shrinks it to lie on the canvas. */
export function layOutText(
  text: string,
  center: Point,
  maxFontSize: number,
  canvasSize: Size,
): TextBlock {
  const line = text.trim().replace(/\s+/g, ' ');
  const lineWidth = estimateWidth(line);
  const lines = lineWidth > MAX_LINE_WIDTH ? wrapText(line, MAX_LINE_WIDTH) : [line];
  const relativeWidth = lines.length > 1 ? Math.max(...lines.map(estimateWidth)) : lineWidth;
  const relativeHeight = lines.length * LINE_HEIGHT;
  const fontSize = Math.min(
    maxFontSize,
    canvasSize.width / relativeWidth,
    canvasSize.height / relativeHeight,
  );
  const [width, height] = [relativeWidth * fontSize, relativeHeight * fontSize];
  return {
    lines,
    fontSize,
    width,
    height,
    x: clamp(center.x, width / 2, canvasSize.width - width / 2),
    y: clamp(center.y, height / 2, canvasSize.height - height / 2),
  };
}

const getCachedBlock = createItemCache<TextBlock>();

/** A label scales with the wall while it stays within LABEL_FONT_SIZE_RANGE. */
export function layOutLabel(
  canvas: ClimbCanvas,
  label: TextLabel,
  canvasPixelsPerScreenPoint: number,
): TextBlock {
  const fontSize = clamp(
    (label.fontSize / 1000) * canvas.photoWidth,
    LABEL_FONT_SIZE_RANGE.min * canvasPixelsPerScreenPoint,
    LABEL_FONT_SIZE_RANGE.max * canvasPixelsPerScreenPoint,
  );
  return getCachedBlock(label, `${canvas.photoWidth},${canvas.photoHeight},${fontSize}`, () => {
    const canvasSize = getCanvasSize(canvas);
    return layOutText(label.text, toPixelPoint(label, canvasSize), fontSize, canvasSize);
  });
}
