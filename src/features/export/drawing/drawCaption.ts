import type { SkCanvas } from '@shopify/react-native-skia';

import { strings } from '@/strings';
import { describeMove, describeTechnique } from '@/strings/describeMove';
import { joinDetails } from '@/strings/joinDetails';
import { darkColors, lightColors } from '@/theme/colors';

import { drawMoveList } from './drawMoveList';
import { drawBadge, drawText, fillRect } from './drawText';
import type { VideoScene } from './videoScene';

const HORIZONTAL_PADDING = 24;
const VERTICAL_PADDING = 12;
const PROGRESS_BAR_HEIGHT = 6;
const NUMBER_ROW_HEIGHT = 36;
const NEXT_ROW_HEIGHT = 34;
const DESCRIPTION_HEIGHT_FRACTION = 0.42;
const NUMBER_STYLE = { fontSize: 26, color: darkColors.accentText };
const TECHNIQUE_STYLE = {
  fontSize: 22,
  color: lightColors.onPrimary,
  background: lightColors.primary,
};
const DESCRIPTION_STYLE = { fontSize: 38, color: darkColors.text };
const NOTE_STYLE = { fontSize: 26, color: lightColors.border };
const NEXT_STYLE = { fontSize: 22, color: darkColors.mutedText };

/** Draws a move's number, section, technique, description and note, and the next moves that fit. */
export function drawCaption(canvas: SkCanvas, scene: VideoScene, moveIndex: number): void {
  const { drawing, route } = scene;
  const area = scene.layout.caption;
  const step = route.steps[moveIndex];
  const description = describeMove(step);
  const technique = describeTechnique(step);
  const note = step.move.note.trim();

  const track = { ...area, height: PROGRESS_BAR_HEIGHT };
  const progressWidth = (area.width * (moveIndex + 1)) / route.steps.length;
  fillRect(canvas, drawing, area, darkColors.surface);
  fillRect(canvas, drawing, track, darkColors.border);
  fillRect(canvas, drawing, { ...track, width: progressWidth }, lightColors.accent);

  const x = area.x + HORIZONTAL_PADDING;
  const width = area.width - 2 * HORIZONTAL_PADDING;
  const bottom = area.y + area.height - VERTICAL_PADDING;
  let y = area.y + PROGRESS_BAR_HEIGHT + VERTICAL_PADDING;

  const rightCenter = { x: x + width, y: y + NUMBER_ROW_HEIGHT / 2 };
  const techniqueWidth = technique
    ? drawBadge(canvas, drawing, technique, TECHNIQUE_STYLE, rightCenter)
    : 0;
  const moveNumber = strings.climbing.moveOfTotal(step.moveIndex + 1, route.betaMoveCount);
  const numberBox = { x, y, width: width - techniqueWidth, height: NUMBER_ROW_HEIGHT };
  drawText(
    canvas,
    drawing,
    joinDetails([moveNumber, step.sectionName ?? '']),
    NUMBER_STYLE,
    numberBox,
  );
  y += NUMBER_ROW_HEIGHT;

  const height = (bottom - y) * (note ? DESCRIPTION_HEIGHT_FRACTION : 1);
  y += drawText(canvas, drawing, description, DESCRIPTION_STYLE, { x, y, width, height });
  if (note) y += drawText(canvas, drawing, note, NOTE_STYLE, { x, y, width, height: bottom - y });

  const nextBox = { x, y: bottom - NEXT_ROW_HEIGHT, width, height: NEXT_ROW_HEIGHT };
  if (scene.layout.moveList) {
    drawMoveList(canvas, scene, moveIndex, scene.layout.moveList);
  } else if (moveIndex + 1 < route.steps.length && y <= nextBox.y) {
    const nextDescription = describeMove(route.steps[moveIndex + 1]);
    drawText(canvas, drawing, strings.exportScreen.nextMove(nextDescription), NEXT_STYLE, nextBox);
  }
}
