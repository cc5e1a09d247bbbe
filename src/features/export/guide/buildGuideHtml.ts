import { escapeMarkup } from '@/canvas/renderers/svgMarkup';
import { getUnion } from '@/domain/geometry';
import { getSections } from '@/domain/sections';
import { createCheckpoint, type TaskContext } from '@/services/longTask';
import type { PageLayout } from '@/services/Printer';
import { joinDetails } from '@/strings/joinDetails';

import { getMaxScale } from '../rules/cropGeometry';
import { buildRouteGeometry } from '../rules/routeGeometry';
import { buildSnapshot } from '../rules/wallViews';
import { loadSvgBackground } from '../services/loadBackground';
import type { ExportRuntime, ExportSource } from '../types';
import { buildGuideStyles } from './guideStyles';
import { buildMoveRowMarkup } from './moveRowMarkup';
import { buildSummary } from './summaryMarkup';
import { buildBackgroundDefinition } from './wallMarkup';

const MAX_PHOTO_SIDE = 1600;
/** A snapshot's width in print, at about 400 dpi. */
const SNAPSHOT_PIXEL_WIDTH = 600;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** A self-contained document: it embeds its photos and fonts, and may load nothing else. */
export async function buildGuideHtml(
  runtime: ExportRuntime,
  source: ExportSource,
  page: PageLayout,
  task: TaskContext,
): Promise<string> {
  const { climb, beta } = source;
  const checkpoint = createCheckpoint(task);
  const route = buildRouteGeometry(source);
  await checkpoint(0);
  const summary = await buildSummary(source, route, checkpoint);

  const sections = getSections(beta.moves);
  const crops = [summary.crop];
  const rows: string[] = [];
  for (let moveIndex = 0; moveIndex < beta.moves.length; moveIndex += 1) {
    await checkpoint(moveIndex / beta.moves.length);
    const snapshot = buildSnapshot(source, route, moveIndex);
    const section = sections.find(({ firstMoveIndex }) => firstMoveIndex === moveIndex);
    crops.push(snapshot.crop);
    rows.push(buildMoveRowMarkup(source, route, moveIndex, snapshot, section));
  }

  const detailScale = getMaxScale(crops, SNAPSHOT_PIXEL_WIDTH);
  const request = { climb, crop: getUnion(crops), maxSide: MAX_PHOTO_SIDE, detailScale };
  const background = await loadSvgBackground(runtime, request, task.signal);
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${escapeMarkup(joinDetails([climb.name, beta.name]))}</title>
  <style>${buildGuideStyles(page, await runtime.services.printer.loadFonts())}</style>
</head>
<body>
  ${buildBackgroundDefinition(background)}
  ${summary.markup}
  ${rows.join('\n')}
  ${summary.appendixMarkup}
</body>
</html>`;
}
