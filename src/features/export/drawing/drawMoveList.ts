import type { SkCanvas } from '@shopify/react-native-skia';

import { clamp } from '@/domain/geometry';
import type { Rect } from '@/domain/types';
import { describeMove } from '@/strings/describeMove';
import { darkColors } from '@/theme/colors';

import { drawText, fillRect } from './drawText';
import type { VideoScene } from './videoScene';

const ROW_HEIGHT = 55;
const PADDING = { x: 24, y: 10 };
const NUMBER_WIDTH = 44;
const FONT_SIZE = 21;

/** Lists as many moves around the current one as fit in `area`. */
export function drawMoveList(
  canvas: SkCanvas,
  { drawing, route }: VideoScene,
  moveIndex: number,
  area: Rect,
): void {
  const rowCount = Math.min(Math.floor(area.height / ROW_HEIGHT), route.steps.length);
  const firstIndex = clamp(moveIndex - 1, 0, route.steps.length - rowCount);
  const height = ROW_HEIGHT - PADDING.y;
  fillRect(canvas, drawing, area, darkColors.surface);
  route.steps.slice(firstIndex, firstIndex + rowCount).forEach((step, rowIndex) => {
    const row = { ...area, y: area.y + rowIndex * ROW_HEIGHT, height: ROW_HEIGHT };
    const isCurrent = step === route.steps[moveIndex];
    if (isCurrent) fillRect(canvas, drawing, row, darkColors.inset);
    const style = {
      fontSize: FONT_SIZE,
      color: isCurrent ? darkColors.accentText : darkColors.mutedText,
    };
    const numberBox = { x: row.x + PADDING.x, y: row.y + PADDING.y, width: NUMBER_WIDTH, height };
    const width = row.width - 2 * PADDING.x - NUMBER_WIDTH;
    drawText(canvas, drawing, String(step.moveIndex + 1), style, numberBox);
    drawText(canvas, drawing, describeMove(step), style, {
      ...numberBox,
      x: numberBox.x + NUMBER_WIDTH,
      width,
    });
  });
}
