import { buildAttempt, buildBeta, buildMoves } from '@test/support/builders';

import { getLatestFallMoveIndex, getMaxMoveIndex } from '../attempts';
import { deleteMove, reorderMove } from '../edits/moves';

const MOVES = buildMoves({}, {}, {}, {});

function buildBetaWithFalls(...moveIndices) {
  const attempts = moveIndices.map((index) =>
    buildAttempt({ outcome: 'fell', moveId: MOVES[index].id }),
  );
  return buildBeta({ moves: MOVES, attempts });
}

test('getMaxMoveIndex returns the highest fall, not the latest', () => {
  expect(getMaxMoveIndex(buildBetaWithFalls(1, 3, 2))).toBe(3);
});

test('getMaxMoveIndex counts a fall whose move is deleted', () => {
  expect(getMaxMoveIndex(deleteMove(buildBetaWithFalls(0, 3), MOVES[3].id))).toBe(2);
});

test('getMaxMoveIndex returns null if every attempt is a send', () => {
  expect(getMaxMoveIndex(buildBeta({ attempts: [buildAttempt()] }))).toBeNull();
});

test('a fall follows its move through a reorder', () => {
  expect(getLatestFallMoveIndex(reorderMove(buildBetaWithFalls(1), MOVES[1].id, 3))).toBe(3);
});

test('a fall keeps its index when its move is deleted', () => {
  expect(getLatestFallMoveIndex(deleteMove(buildBetaWithFalls(1), MOVES[1].id))).toBe(1);
});

test('a fall at a deleted last move gets the new last index', () => {
  expect(getLatestFallMoveIndex(deleteMove(buildBetaWithFalls(3), MOVES[3].id))).toBe(2);
});
