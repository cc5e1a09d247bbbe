import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { darkColors } from '@/theme/colors';

import { getSubtitle } from '../rules/exportText';
import type { ExportSource } from '../types';
import { drawBadge, fillRect, fitParagraph } from './drawText';

const HORIZONTAL_PADDING = 24;
const VERTICAL_PADDING = 10;
const TITLE_HEIGHT_SHARE = 0.66;
const TITLE_STYLE = { fontSize: 40, color: darkColors.text };
const SUBTITLE_STYLE = { fontSize: 23, color: darkColors.mutedText };
const GRADE_STYLE = { fontSize: 30, color: darkColors.text, background: darkColors.gradeBadge };
const GRADE_GAP = 12;

/** The climb's name over the beta's details, with the grade at the right. */
export function drawHeading(
  canvas: SkCanvas,
  drawing: DrawingContext,
  source: ExportSource,
  area: Rect,
): void {
  const grade = source.climb.grade.trim();
  const left = area.x + HORIZONTAL_PADDING;
  const rightCenter = { x: area.x + area.width - HORIZONTAL_PADDING, y: area.y + area.height / 2 };
  fillRect(canvas, drawing, area, darkColors.header);
  const gradeWidth = grade
    ? drawBadge(canvas, drawing, grade, GRADE_STYLE, rightCenter) + GRADE_GAP
    : 0;

  const width = rightCenter.x - gradeWidth - left;
  const height = area.height - 2 * VERTICAL_PADDING;
  const title = fitParagraph(drawing, source.climb.name, TITLE_STYLE, {
    width,
    height: height * TITLE_HEIGHT_SHARE,
  });
  const subtitle = fitParagraph(drawing, getSubtitle(source), SUBTITLE_STYLE, {
    width,
    height: height * (1 - TITLE_HEIGHT_SHARE),
  });
  const top = rightCenter.y - (title.getHeight() + subtitle.getHeight()) / 2;
  title.paint(canvas, left, top);
  subtitle.paint(canvas, left, top + title.getHeight());
  title.dispose();
  subtitle.dispose();
}
