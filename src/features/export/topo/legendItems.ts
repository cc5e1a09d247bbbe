import type { Shape } from '@/canvas/shapes/types';
import { LIMBS, type Point } from '@/domain/types';
import { strings } from '@/strings';
import { wallColors } from '@/theme/colors';

import { buildNumberMarker } from './labelShapes';
import { groupMoveNumbers } from './moveLabels';
import type { RouteGeometry } from '../rules/routeGeometry';

export interface LegendItem {
  text: string;
  buildSymbol: (center: Point, radius: number) => Shape;
}

/** One item for each kind of number that the topo has. */
export function listLegendItems(route: RouteGeometry): LegendItem[] {
  const numbers = groupMoveNumbers(route).flatMap((group) => group.numbers);
  const limbs = LIMBS.filter((limb) => numbers.some((number) => number.limb === limb));
  const items = limbs.map((limb): LegendItem => ({
    text: strings.climbing.limbs[limb],
    buildSymbol: (center, radius) => buildNumberMarker({ limb, isRelease: false }, center, radius),
  }));
  if (numbers.some(({ isRelease }) => isRelease)) {
    const style = { fill: wallColors.outline, stroke: wallColors.hintText };
    items.push({
      text: strings.exportScreen.guide.limbStates.released,
      buildSymbol: (center, radius) => ({
        kind: 'circle',
        ...center,
        radius: 0.8 * radius,
        strokeWidth: 0.4 * radius,
        ...style,
      }),
    });
  }
  return items;
}
