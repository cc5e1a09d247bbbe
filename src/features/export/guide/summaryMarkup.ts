import { escapeMarkup } from '@/canvas/renderers/svgMarkup';
import { getGearList } from '@/domain/gearList';
import { getSections } from '@/domain/sections';
import { LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { buildBrandMarkSvg } from '@/theme/brandMark';
import { lightColors } from '@/theme/colors';

import { getSubtitle, joinDetails } from '../rules/exportText';
import type { RouteGeometry } from '../rules/routeGeometry';
import { buildOverview, type WallView } from '../rules/wallViews';
import type { ExportSource } from '../types';
import { buildLimbMarkup, buildSectionMarkup } from './moveRowMarkup';
import { buildWallMarkup } from './wallMarkup';

// At their tallest, both fit on a Letter page under a title of three lines.
const NARROW_OVERVIEW_LIMITS = { width: 480, minHeight: 360, maxHeight: 800 };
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
  return [
    buildListMarkup(strings.climbing.gearList, gearItems),
    buildListMarkup(guide.sections, getSections(beta.moves).map(buildSectionMarkup)),
    buildNotesMarkup(guide.approach, climb.approachNotes),
    buildNotesMarkup(guide.conditions, climb.conditionsNotes),
  ].join('');
}

/** The overview takes the whole width of the page if no details go beside it. */
export function buildGuideOverview(source: ExportSource, route: RouteGeometry): WallView {
  const limits = buildDetailsMarkup(source) ? NARROW_OVERVIEW_LIMITS : WIDE_OVERVIEW_LIMITS;
  return buildOverview(source.climb, route, limits);
}

/** What comes before the moves: the title, the whole route, its key and the details. */
export function buildSummaryMarkup(source: ExportSource, overview: WallView): string {
  const details = buildDetailsMarkup(source);
  const legendItems = LIMBS.map((limb) =>
    buildLimbMarkup(limb, strings.climbing.limbs[limb], true),
  );
  return `${buildHeaderMarkup(source)}
    <section class="summary${details ? '' : ' wide'}">
      <div class="overview">${buildWallMarkup(overview)}</div>
      <h2>${guide.legend}</h2>
      <ul class="limbs">${legendItems.join('')}</ul>
      <p><small>${guide.legendNote}</small></p>
      ${details}
    </section>`;
}
