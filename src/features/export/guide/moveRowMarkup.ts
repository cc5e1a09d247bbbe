import { escapeMarkup } from '@/canvas/renderers/svgMarkup';
import type { Section } from '@/domain/sections';
import { type Limb, LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove, describeTechnique } from '@/strings/describeMove';

import { describeLimbPosition, describeMoveRange } from '../rules/exportText';
import type { RouteGeometry } from '../rules/routeGeometry';
import type { WallView } from '../rules/wallViews';
import type { ExportSource } from '../types';
import { buildWallMarkup } from './wallMarkup';

/** A changed limb has a filled marker and bold text, so that it stands out without colour. */
function buildLimbMarkup(limb: Limb, text: string, isChanged: boolean): string {
  return `<li class="limb${isChanged ? ' changed' : ''}"><span class="marker ${limb}">${limb}</span><span>${escapeMarkup(text)}</span></li>`;
}

/** "Crux moves 9–14" */
function buildSectionMarkup(section: Section): string {
  return `<bdi>${escapeMarkup(section.name)}</bdi> <small>${describeMoveRange(section)}</small>`;
}

/** `section` is the one that this move starts. Its heading is in the row, so both share a page. */
export function buildMoveRowMarkup(
  source: ExportSource,
  { steps }: RouteGeometry,
  moveIndex: number,
  snapshot: WallView,
  section: Section | undefined,
): string {
  const step = steps[moveIndex];
  const technique = describeTechnique(step);
  const note = step.move.note.trim();
  const limbs = LIMBS.map((limb) =>
    buildLimbMarkup(
      limb,
      describeLimbPosition(source.climb, step.pose[limb]),
      step.changedLimbs.includes(limb),
    ),
  );
  return `<article>
    ${section ? `<h2 class="section">${buildSectionMarkup(section)}</h2>` : ''}
    <div class="move">
      <div class="snapshot">${buildWallMarkup(snapshot)}</div>
      <div class="details">
        <p class="number">${strings.climbing.moveNumber(moveIndex + 1)}${technique && ` <span class="technique">${technique}</span>`}</p>
        <h3>${escapeMarkup(describeMove(step))}</h3>
        ${note && `<p class="note" dir="auto">${escapeMarkup(note)}</p>`}
      </div>
      <ul class="limbs">${limbs.join('')}</ul>
    </div>
  </article>`;
}
