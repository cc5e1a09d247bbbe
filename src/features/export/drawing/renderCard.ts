import type { SkCanvas } from '@shopify/react-native-skia';

import { drawShapes } from '@/canvas/renderers/drawShapes';
import { buildLimbMarker } from '@/canvas/shapes/markerShapes';
import type { Shape } from '@/canvas/shapes/types';
import { LIMBS, type Point, type Rect } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { createCheckpoint, type TaskContext } from '@/services/longTask';
import { renderJpegAsync } from '@/services/offscreen';
import { strings } from '@/strings';
import { darkColors, wallColors } from '@/theme/colors';

import { CLIP_COLOR, getMoveLabels, type MoveLabel } from '../rules/moveLabels';
import { buildRouteGeometry } from '../rules/routeGeometry';
import { buildOverview } from '../rules/wallViews';
import { disposeBackground, loadImageBackground } from '../services/loadBackground';
import type { ExportRuntime, ExportSource } from '../types';
import { drawHeading } from './drawHeading';
import { fitParagraph } from './drawText';
import { drawWall } from './drawWall';

const CARD_JPEG_QUALITY = 0.92;
/** At its tallest, the card is 9:16. */
const OVERVIEW_LIMITS = { width: 540, minHeight: 405, maxHeight: 828 };

// The card is laid out at the width of a portrait video, whose heading it shares.
const CARD_WIDTH = 720;
const HEADING: Rect = { x: 0, y: 0, width: CARD_WIDTH, height: 112 };
const LEGEND_HEIGHT = 64;
const LEGEND_STYLE = { fontSize: 18, color: darkColors.text };
const LEGEND_SYMBOL_RADIUS = 12;
const LEGEND_SYMBOL_WIDTH = 31;

interface LegendItem {
  text: string;
  buildSymbol: (center: Point) => Shape[];
}

function getLegendItems(labels: MoveLabel[]): LegendItem[] {
  const items: LegendItem[] = LIMBS.map((limb) => ({
    text: strings.climbing.limbs[limb],
    buildSymbol: (center) => buildLimbMarker(limb, center, false, 1),
  }));
  const addCircleItem = (text: string, fill: string): void => {
    const style = { fill, stroke: wallColors.foreground, strokeWidth: 3 };
    items.push({
      text,
      buildSymbol: (center) => [
        { kind: 'circle', ...center, radius: LEGEND_SYMBOL_RADIUS - 2, ...style },
      ],
    });
  };
  if (labels.some(({ isRelease }) => isRelease)) {
    addCircleItem(strings.exportScreen.guide.limbStates.released, wallColors.outline);
  }
  if (labels.some(({ limb }) => !limb)) addCircleItem(strings.exportScreen.clip, CLIP_COLOR);
  return items;
}

/** Spreads the items evenly along a row whose middle is at `y`. */
function drawLegend(
  canvas: SkCanvas,
  drawing: DrawingContext,
  items: LegendItem[],
  y: number,
): void {
  const maxSize = { width: CARD_WIDTH, height: LEGEND_HEIGHT };
  const paragraphs = items.map(({ text }) => fitParagraph(drawing, text, LEGEND_STYLE, maxSize));
  const widths = paragraphs.map((paragraph) => LEGEND_SYMBOL_WIDTH + paragraph.getLongestLine());
  const gap = (CARD_WIDTH - widths.reduce((sum, width) => sum + width)) / (items.length + 1);
  let x = gap;
  paragraphs.forEach((paragraph, index) => {
    drawShapes(canvas, drawing, items[index].buildSymbol({ x: x + LEGEND_SYMBOL_RADIUS, y }));
    paragraph.paint(canvas, x + LEGEND_SYMBOL_WIDTH, y - paragraph.getHeight() / 2);
    paragraph.dispose();
    x += widths[index] + gap;
  });
}

/** Returns the card as a JPEG. */
export async function renderCard(
  runtime: ExportRuntime,
  source: ExportSource,
  pixelWidth: number,
  task: TaskContext,
): Promise<Uint8Array> {
  const { drawing } = runtime;
  const { climb } = source;
  const route = buildRouteGeometry(source);
  const overview = buildOverview(climb, route, OVERVIEW_LIMITS);
  const { crop } = overview;
  const wall = { ...HEADING, y: HEADING.height, height: (CARD_WIDTH * crop.height) / crop.width };
  const legendTop = wall.y + wall.height;

  const scale = pixelWidth / CARD_WIDTH;
  const size = { width: pixelWidth, height: Math.round((legendTop + LEGEND_HEIGHT) * scale) };
  const maxSide = Math.ceil(Math.max(wall.width, wall.height) * scale);
  const request = { climb, crop, maxSide, detailScale: pixelWidth / crop.width };
  const background = await loadImageBackground(runtime, request, task.signal);
  try {
    return await renderJpegAsync(drawing.skia, size, CARD_JPEG_QUALITY, async (canvas) => {
      canvas.clear(drawing.skia.Color(darkColors.page));
      canvas.scale(scale, scale);
      drawHeading(canvas, drawing, source, HEADING);
      await drawWall(canvas, { drawing, background }, overview, wall, createCheckpoint(task));
      const legendItems = getLegendItems(getMoveLabels(route));
      drawLegend(canvas, drawing, legendItems, legendTop + LEGEND_HEIGHT / 2);
    });
  } finally {
    disposeBackground(background);
  }
}
