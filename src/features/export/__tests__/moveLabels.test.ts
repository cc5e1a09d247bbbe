import { array, assert, asyncProperty, integer, record } from 'fast-check';

import { containsPoint, getRectBetween } from '@/domain/geometry';
import { TaskCancelledError } from '@/services/longTask';
import {
  buildBeta,
  buildClimb,
  buildLabel,
  buildMove,
  buildMoves,
  buildProtection,
  onFreePoint,
  RELEASED,
} from '@test/support/builders';
import { toExportSource } from '@test/support/exportFixtures';

import { buildRouteGeometry } from '../rules/routeGeometry';
import { buildTopo } from '../topo/buildTopo';
import { hasOverlap, placeLabels } from '../topo/labelPlacement';
import { groupMoveNumbers, listTopoTags } from '../topo/moveLabels';

const LIMITS = { width: 540, minHeight: 405, maxHeight: 828 };
const START = { LH: onFreePoint(0.5, 0.5) };

async function skipCheckpoint() {}

function buildRoute(moves, fields = {}, section = undefined) {
  const climb = buildClimb({ ...fields, betas: [buildBeta({ moves })] });
  return { climb, route: buildRouteGeometry({ ...toExportSource(climb), section }) };
}

/** "1 LF, 2 RF" for each hold. */
function formatNumbers({ route }) {
  return groupMoveNumbers(route).map(({ numbers }) =>
    numbers.map(({ moveNumber, limb }) => `${moveNumber} ${limb}`).join(', '),
  );
}

/** A hand and a foot move in turn, straight up. */
function buildLadder(moveCount) {
  return Array.from({ length: moveCount }, (_, index) =>
    buildMove({
      limbs: { [index % 2 ? 'LF' : 'LH']: onFreePoint(0.5, 0.9 - (0.8 * index) / moveCount) },
    }),
  );
}

test('a release-only move is numbered at the previous position of the limb', () => {
  expect(formatNumbers(buildRoute(buildMoves(START, { LH: RELEASED })))).toEqual(['1 LH, 2 LH']);
});

test('a foot swap is numbered once', () => {
  const foothold = onFreePoint(0.5, 0.5);
  const moves = buildMoves({ LF: foothold }, { LF: RELEASED, RF: foothold });

  expect(formatNumbers(buildRoute(moves))).toEqual(['1 LF, 2 RF']);
});

test('a long beta numbers only its hand moves', () => {
  expect(formatNumbers(buildRoute(buildLadder(18))).slice(0, 3)).toEqual(['1 LH', '3 LH', '5 LH']);
});

test('a section keeps the numbers that its moves have in the beta', () => {
  const section = { name: 'Crux', firstMoveIndex: 4, lastMoveIndex: 5 };

  expect(formatNumbers(buildRoute(buildLadder(18), {}, section))).toEqual(['5 LH', '6 LF']);
});

test('the topo tags the start, sections, rests, clips and finish', () => {
  const bolt = buildProtection();
  const moves = [
    { limbs: START },
    { technique: 'rest', sectionName: 'Crux' },
    { protectionId: bolt.id },
    {},
  ].map(buildMove);

  const { route } = buildRoute(moves, { protection: [bolt] });

  expect(listTopoTags(route).map(({ text }) => text)).toEqual([
    'Start',
    'Rest at 2',
    'Crux',
    'Clip at 3',
    'Finish',
  ]);
});

test('every hand move of the longest beta has its number on the topo', async () => {
  const { climb, route } = buildRoute(buildLadder(200));

  const { shapes } = await buildTopo(climb, route, LIMITS, skipCheckpoint);

  expect(shapes.filter(({ kind }) => kind === 'text')).toHaveLength(100);
});

test('a wall label near the route is inside the topo', async () => {
  const moves = buildMoves({ LH: onFreePoint(0.5, 0.5), LF: onFreePoint(0.5, 0.65) });
  const { climb, route } = buildRoute(moves, { labels: [buildLabel({ x: 0.5, y: 0.38 })] });

  const { crop } = await buildTopo(climb, route, LIMITS, skipCheckpoint);

  expect(containsPoint(crop, { x: 500, y: 550 })).toBe(true);
});

test('a label covers neither a hold nor another label', async () => {
  const point = record({ x: integer({ min: 0, max: 540 }), y: integer({ min: 0, max: 400 }) });

  await assert(
    asyncProperty(array(point, { maxLength: 40, size: 'max' }), async (points) => {
      const holds = points.map((center) => getRectBetween(center, center, 8));
      const requests = points.map((center) => ({
        target: { ...center, radius: 8 },
        direction: { x: 1, y: 0 },
        width: 26,
        height: 26,
      }));
      const space = {
        area: { x: 0, y: 0, width: 540, height: 400 },
        obstacles: holds,
        gapUnit: 26,
      };

      const rects = await placeLabels(requests, space, skipCheckpoint);

      const isCovering = (rect, index) =>
        [...holds, ...rects.slice(0, index)].some((other) => hasOverlap(rect, other));
      expect(rects.filter(isCovering)).toEqual([]);
    }),
    { seed: 20270108 },
  );
});

test('the topo can be cancelled while its labels are placed', async () => {
  const { climb, route } = buildRoute(buildLadder(18));
  const checkpoint = jest.fn().mockResolvedValueOnce().mockRejectedValue(new TaskCancelledError());

  await expect(buildTopo(climb, route, LIMITS, checkpoint)).rejects.toThrow(TaskCancelledError);
});
