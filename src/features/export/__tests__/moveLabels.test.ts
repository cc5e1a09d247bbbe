import { array, assert, integer, property, record } from 'fast-check';

import {
  buildBeta,
  buildClimb,
  buildMove,
  buildMoves,
  buildProtection,
  onFreePoint,
  RELEASED,
} from '@test/support/builders';
import { toExportSource } from '@test/support/exportFixtures';

import { placeLabels } from '../rules/labelPlacement';
import { getMoveLabels } from '../rules/moveLabels';
import { buildRouteGeometry } from '../rules/routeGeometry';

const AREA = { x: 0, y: 0, width: 540, height: 400 };

function getLabels(moves, protection = []) {
  const climb = buildClimb({ protection, betas: [buildBeta({ moves })] });
  return getMoveLabels(buildRouteGeometry(toExportSource(climb)));
}

function hasOverlap({ centers, labelSize }) {
  const minDistance = labelSize - 1e-6;
  return centers.some((first, index) =>
    centers
      .slice(0, index)
      .some(
        ({ x, y }) => Math.abs(x - first.x) < minDistance && Math.abs(y - first.y) < minDistance,
      ),
  );
}

test('a release-only move is numbered at the previous position of the limb', () => {
  const labels = getLabels(buildMoves({ LH: onFreePoint(0.5, 0.5) }, { LH: RELEASED }));

  expect(labels[1]).toMatchObject({ moveNumber: 2, isRelease: true, target: { x: 500, y: 750 } });
});

test('a foot swap is numbered once', () => {
  const foothold = onFreePoint(0.5, 0.5);

  const labels = getLabels(buildMoves({ LF: foothold }, { LF: RELEASED, RF: foothold }));

  expect(labels.map(({ moveNumber, limb }) => `${moveNumber} ${limb}`)).toEqual(['1 LF', '2 RF']);
});

test('a clip is numbered on its protection', () => {
  const bolt = buildProtection({ x: 0.7, y: 0.4 });

  const labels = getLabels([buildMove({ protectionId: bolt.id })], [bolt]);

  expect(labels).toMatchObject([{ moveNumber: 1, limb: null, target: { x: 700, y: 600 } }]);
});

test('the first label is on its target, and the second on that target is to its right', () => {
  const target = { x: 120, y: 90 };

  expect(placeLabels([target, target], AREA, 24).centers).toEqual([target, { x: 144, y: 90 }]);
});

test('a label on a corner stays inside the area', () => {
  expect(placeLabels([{ x: 0, y: 0 }], AREA, 24).centers).toEqual([{ x: 12, y: 12 }]);
});

test('labels never overlap', () => {
  const point = record({ x: integer({ min: -50, max: 600 }), y: integer({ min: -50, max: 450 }) });

  assert(
    property(array(point, { maxLength: 120, size: 'max' }), (targets) => {
      expect(hasOverlap(placeLabels(targets, AREA, 26))).toBe(false);
    }),
  );
});

test('the 800 labels of the longest beta fit around one hold', () => {
  const placement = placeLabels(new Array(800).fill({ x: 100, y: 100 }), AREA, 26);

  expect(hasOverlap(placement)).toBe(false);
});
