import type { SkCanvas } from '@shopify/react-native-skia';

import { drawShapes } from '@/canvas/renderers/drawShapes';
import type { Rect } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { createCheckpoint, type TaskContext } from '@/services/longTask';
import { renderJpegAsync } from '@/services/offscreen';
import { strings } from '@/strings';
import { darkColors } from '@/theme/colors';

import { disposeBackground, loadImageBackground } from '../services/loadBackground';
import type { ExportRuntime, ExportSource } from '../types';
import { drawHeading } from './drawHeading';
import { fitParagraph } from './drawText';
import { drawWall } from './drawWall';
import { buildRouteGeometry, type RouteGeometry } from '../rules/routeGeometry';
import { buildTopo } from '../topo/buildTopo';
import { type LegendItem, listLegendItems } from '../topo/legendItems';
import { omitsFootMoves } from '../topo/moveLabels';

const CARD_JPEG_QUALITY = 0.92;
/** At its tallest, the card is 9:16. */
const TOPO_LIMITS = { width: 540, minHeight: 405, maxHeight: 828 };

// The card is laid out at the width of a portrait video, whose heading it shares.
const CARD_WIDTH = 720;
const HEADING: Rect = { x: 0, y: 0, width: CARD_WIDTH, height: 112 };
const LEGEND_HEIGHT = 64;
const LEGEND_STYLE = { fontSize: 20, color: darkColors.text };
const LEGEND_SYMBOL_RADIUS = 11;
const LEGEND_SYMBOL_WIDTH = 31;

/** A row whose middle is at `y`: what the numbers' colours mean, and what is not numbered. */
function drawLegend(
  canvas: SkCanvas,
  drawing: DrawingContext,
  route: RouteGeometry,
  y: number,
): void {
  const items: (Pick<LegendItem, 'text'> & Partial<LegendItem>)[] = listLegendItems(route);
  if (omitsFootMoves(route)) items.push({ text: strings.exportScreen.topo.handsOnly });
  const maxSize = { width: CARD_WIDTH, height: LEGEND_HEIGHT };
  const paragraphs = items.map(({ text }) => fitParagraph(drawing, text, LEGEND_STYLE, maxSize));
  const indents = items.map(({ buildSymbol }) => (buildSymbol ? LEGEND_SYMBOL_WIDTH : 0));
  const widths = paragraphs.map((paragraph, index) => indents[index] + paragraph.getLongestLine());
  const gap = (CARD_WIDTH - widths.reduce((sum, width) => sum + width, 0)) / (items.length + 1);
  let x = gap;
  paragraphs.forEach((paragraph, index) => {
    const symbol = items[index].buildSymbol?.(
      { x: x + LEGEND_SYMBOL_RADIUS, y },
      LEGEND_SYMBOL_RADIUS,
    );
    if (symbol) drawShapes(canvas, drawing, [symbol]);
    paragraph.paint(canvas, x + indents[index], y - paragraph.getHeight() / 2);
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
  const checkpoint = createCheckpoint(task);
  const route = buildRouteGeometry(source);
  await checkpoint(0);
  const topo = await buildTopo(climb, route, TOPO_LIMITS, checkpoint);
  const { crop } = topo;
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
      await drawWall(canvas, { drawing, background }, topo, wall, checkpoint);
      drawLegend(canvas, drawing, route, legendTop + LEGEND_HEIGHT / 2);
    });
  } finally {
    disposeBackground(background);
  }
}
