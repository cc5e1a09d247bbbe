import { escapeMarkup } from '@/canvas/renderers/svgMarkup';
import { getGearList } from '@/domain/gearList';
import { getSections } from '@/domain/sections';
import { LIMBS, type Rect } from '@/domain/types';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';
import { listGearNotes } from '@/strings/listGearNotes';
import { buildBrandMarkSvg } from '@/theme/brandMark';
import { lightColors } from '@/theme/colors';

import { getSubtitle } from '../rules/exportText';
import { getMoveLabels } from '../rules/moveLabels';
import type { RouteGeometry } from '../rules/routeGeometry';
import { buildOverview } from '../rules/wallViews';
import type { ExportSource } from '../types';
import { buildLimbMarkup, buildSectionMarkup } from './moveRowMarkup';
import { buildWallMarkup } from './wallMarkup';

// At their tallest, both fit on a Letter page under a title of three lines.
const NARROW_OVERVIEW_LIMITS = { width: 480, minHeight: 360, maxHeight: 840 };
const WIDE_OVERVIEW_LIMITS = { width: 760, minHeight: 400, maxHeight: 760 };

const { guide } = strings.exportScreen;

function buildHeaderMarkup(source: ExportSource): string {
  const { name, grade, discipline } = source.climb;
  const subtitle = joinDetails([strings.climbing.disciplines[discipline], getSubtitle(source)]);
  return `<header>
    <div class="title">
      <h1><bdi>${escapeMarkup(name)}</bdi>${grade.trim() && ` <span class="grade">${escapeMarkup(grade)}</span>`}</h1>
      <p>${escapeMarkup(subtitle)}</p>
    </div>
    <div class="brand">${buildBrandMarkSvg(lightColors.text)}${strings.common.appName}</div>
  </header>`;
}

function buildNotesMarkup(heading: string, notes: string): string {
  const text = notes.trim();
  return text && `<h2>${heading}</h2><p class="notes" dir="auto">${escapeMarkup(text)}</p>`;
}

function buildListMarkup(heading: string, itemMarkups: string[]): string {
  const items = itemMarkups.map((markup) => `<li>${markup}</li>`).join('');
  return items && `<h2>${heading}</h2><ul>${items}</ul>`;
}

/** Empty if the climb has no gear list, sections or notes. */
function buildDetailsMarkup({ climb, beta }: ExportSource): string {
  const gearItems = getGearList(climb.protection, beta.moves).map((item) =>
    escapeMarkup(strings.climbing.gearItem(item)),
  );
  const gearNotes = listGearNotes(climb.protection, beta.moves).map(escapeMarkup);
  return [
    buildListMarkup(strings.climbing.gearList, [...gearItems, ...gearNotes]),
    buildListMarkup(guide.sections, getSections(beta.moves).map(buildSectionMarkup)),
    buildNotesMarkup(guide.approach, climb.approachNotes),
    buildNotesMarkup(guide.conditions, climb.conditionsNotes),
  ].join('');
}

function buildLegendMarkup(route: RouteGeometry): string {
  const labels = getMoveLabels(route);
  const items = LIMBS.map((limb) => buildLimbMarkup(limb, strings.climbing.limbs[limb], true));
  const notes = [
    guide.legendNotes.numbers,
    labels.some(({ limb }) => !limb) ? guide.legendNotes.clips : '',
    labels.some(({ isRelease }) => isRelease) ? guide.legendNotes.releases : '',
    guide.legendNotes.markers,
  ];
  return `<h2>${guide.legend}</h2><ul class="limbs">${items.join('')}</ul><p><small>${notes.join(' ')}</small></p>`;
}

export interface Summary {
  markup: string;
  /** The canvas pixels that the overview shows. */
  crop: Rect;
}

/** What comes before the moves: the title, the whole route, its key and the details. */
export function buildSummary(source: ExportSource, route: RouteGeometry): Summary {
  const details = buildDetailsMarkup(source);
  const isWide = !details && route.canvasSize.width >= route.bounds.height;
  const limits = isWide ? WIDE_OVERVIEW_LIMITS : NARROW_OVERVIEW_LIMITS;
  const overview = buildOverview(source.climb, route, limits);
  const markup = `${buildHeaderMarkup(source)}
    <section class="summary${isWide ? ' wide' : ''}">
      <div class="overview">${buildWallMarkup(overview)}</div>
      ${buildLegendMarkup(route)}
      ${details}
    </section>`;
  return { markup, crop: overview.crop };
}
