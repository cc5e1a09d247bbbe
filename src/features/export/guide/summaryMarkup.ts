import { buildSvgMarkup, escapeMarkup } from '@/canvas/renderers/svgMarkup';
import { getGearList } from '@/domain/gearList';
import type { Rect } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';
import { listGearNotes } from '@/strings/listGearNotes';
import { buildBrandMarkSvg } from '@/theme/brandMark';
import { lightColors } from '@/theme/colors';

import { buildCueMarkup, estimateLineCount } from './cueMarkup';
import { buildWallMarkup } from './wallMarkup';
import { getSubtitle } from '../rules/exportText';
import type { RouteGeometry } from '../rules/routeGeometry';
import { buildTopo } from '../topo/buildTopo';
import { listLegendItems } from '../topo/legendItems';
import { omitsFootMoves } from '../topo/moveLabels';
import type { ExportSource } from '../types';

// Both fit on a Letter page under the longest title. The text has `lineCount` lines, each of at least
// `lineLength` characters.
const TALL_LAYOUT = {
  topoLimits: { width: 440, minHeight: 560, maxHeight: 800 },
  lineCount: 44,
  lineLength: 34,
  className: 'tall',
};
const WIDE_LAYOUT = {
  topoLimits: { width: 720, minHeight: 360, maxHeight: 500 },
  lineCount: 18,
  lineLength: 100,
  className: 'wide',
};
const HEADING_LINE_COUNT = 2;
/** A longer title is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 28;

const { guide } = strings.exportScreen;

function buildHeaderMarkup(source: ExportSource): string {
  const { name, grade, discipline } = source.climb;
  const subtitle = joinDetails([strings.climbing.disciplines[discipline], getSubtitle(source)]);
  return `<header>
    <div class="title">
      <h1${name.length > MAX_LARGE_TITLE_LENGTH ? ' class="long"' : ''}><bdi>${escapeMarkup(name)}</bdi>${grade.trim() && ` <span class="grade">${escapeMarkup(grade)}</span>`}</h1>
      <p>${escapeMarkup(subtitle)}</p>
    </div>
    <div class="brand">${buildBrandMarkSvg(lightColors.onHeader)}${strings.common.appName}</div>
  </header>`;
}

function buildNotesMarkup(heading: string, notes: string): string {
  const text = notes.trim();
  return text && `<h2>${heading}</h2><p class="notes" dir="auto">${escapeMarkup(text)}</p>`;
}

/** The gear in the order of use, then what else to know about it. */
function listRackLines({ climb, beta }: ExportSource): string[] {
  const items = getGearList(climb.protection, beta.moves).map((item) =>
    strings.climbing.gearItem(item),
  );
  return [items.join(', '), ...listGearNotes(climb, beta.moves)].filter(Boolean);
}

function buildLegendMarkup(route: RouteGeometry): string {
  const items = listLegendItems(route).map(({ text, buildSymbol }) => {
    const symbol = buildSvgMarkup([buildSymbol({ x: 10, y: 10 }, 8.5)]);
    return `<li><svg viewBox="0 0 20 20">${symbol}</svg>${text}</li>`;
  });
  if (omitsFootMoves(route)) items.push(`<li>${strings.exportScreen.topo.handsOnly}</li>`);
  return `<ul class="legend">${items.join('')}</ul>`;
}

export interface Summary {
  markup: string;
  /** Follows the moves: the notes, if they are too long for page 1. */
  appendixMarkup: string;
  /** The canvas pixels that the topo shows. */
  crop: Rect;
}

/** Page 1, which works alone as a pocket map: the title, the topo, the cues and the rack. */
export async function buildSummary(
  source: ExportSource,
  route: RouteGeometry,
  checkpoint: Checkpoint,
): Promise<Summary> {
  const { climb } = source;
  const layout = route.aspectRatio > 1 ? WIDE_LAYOUT : TALL_LAYOUT;
  const topo = await buildTopo(climb, route, layout.topoLimits, checkpoint);
  await checkpoint();
  const rack = listRackLines(source).join('\n');
  const countBlockLines = (text: string): number =>
    text.trim() ? estimateLineCount(text.trim(), layout.lineLength) + HEADING_LINE_COUNT : 0;

  const notesMarkup =
    buildNotesMarkup(guide.approach, climb.approachNotes) +
    buildNotesMarkup(guide.conditions, climb.conditionsNotes);
  const notesLineCount =
    countBlockLines(climb.approachNotes) + countBlockLines(climb.conditionsNotes);
  const freeLineCount = layout.lineCount - countBlockLines(rack);
  const hasRoomForNotes = notesLineCount <= freeLineCount / 3;
  const cueLineCount = freeLineCount - HEADING_LINE_COUNT - (hasRoomForNotes ? notesLineCount : 0);
  const markup = `${buildHeaderMarkup(source)}
    <section class="summary ${layout.className}">
      <div class="topo">${buildWallMarkup(topo)}${buildLegendMarkup(route)}</div>
      <div class="facts">
        ${buildCueMarkup(route.steps, cueLineCount, layout.lineLength)}
        ${buildNotesMarkup(strings.climbing.gearList, rack)}
        ${hasRoomForNotes ? notesMarkup : ''}
      </div>
    </section>`;
  const appendixMarkup = hasRoomForNotes ? '' : `<section class="facts">${notesMarkup}</section>`;
  return { markup, appendixMarkup, crop: topo.crop };
}
