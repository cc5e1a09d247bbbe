import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { darkColors } from '@/theme/colors';

import { getSubtitle } from '../rules/exportText';
import type { ExportSource } from '../types';
import { drawBadge, fillRect, fitParagraph } from './drawText';

const HORIZONTAL_PADDING = 24;
const VERTICAL_PADDING = 10;
const TITLE_HEIGHT_FRACTION = 0.66;
const TITLE_STYLE = { fontSize: 40, color: darkColors.text };
const SUBTITLE_STYLE = { fontSize: 23, color: darkColors.mutedText };
const GRADE_STYLE = { fontSize: 30, color: darkColors.text, background: darkColors.gradeBadge };
const GRADE_GAP = 12;
/** In a narrower heading, the name takes the whole width and the grade goes below it. */
const MIN_SINGLE_ROW_WIDTH = 500;

/** The climb's name over the beta's details, with the grade at the right. */
export function drawHeading(
  canvas: SkCanvas,
  drawing: DrawingContext,
  source: ExportSource,
  area: Rect,
): void {
  const left = area.x + HORIZONTAL_PADDING;
  const centerY = area.y + area.height / 2;
  const width = area.width - 2 * HORIZONTAL_PADDING;
  const height = area.height - 2 * VERTICAL_PADDING;
  const titleHeight = height * TITLE_HEIGHT_FRACTION;
  const isNarrow = area.width < MIN_SINGLE_ROW_WIDTH;
  fillRect(canvas, drawing, area, darkColors.header);

  const grade = source.climb.grade.trim();
  const gradePoint = { x: left + width, y: centerY + (isNarrow ? titleHeight / 2 : 0) };
  const gradeWidth = grade
    ? drawBadge(canvas, drawing, grade, GRADE_STYLE, gradePoint) + GRADE_GAP
    : 0;

  const titleSize = { width: isNarrow ? width : width - gradeWidth, height: titleHeight };
  const subtitleSize = { width: width - gradeWidth, height: height - titleHeight };
  const title = fitParagraph(drawing, source.climb.name, TITLE_STYLE, titleSize);
  const subtitle = fitParagraph(drawing, getSubtitle(source), SUBTITLE_STYLE, subtitleSize);
  const subtitleCenterY = isNarrow ? gradePoint.y : centerY + title.getHeight() / 2;
  const subtitleTop = subtitleCenterY - subtitle.getHeight() / 2;
  const titleBottom = isNarrow ? area.y + VERTICAL_PADDING + titleHeight : subtitleTop;
  title.paint(canvas, left, titleBottom - title.getHeight());
  subtitle.paint(canvas, left, subtitleTop);
  title.dispose();
  subtitle.dispose();
}
