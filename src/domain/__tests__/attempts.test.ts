import { buildAttempt, buildBeta, buildClimb, buildMoves } from '@test/support/builders';

import { getLatestFallMoveIndex, getMaxMoveIndex } from '../attempts';
import { editBeta } from '../edits/betas';
import { deleteMove, reorderMove } from '../edits/moves';

const MOVES = buildMoves({}, {}, {}, {});
const BETA = buildBeta({ moves: MOVES });

function buildFalls(...moveIndices) {
  return moveIndices.map((index) =>
    buildAttempt({ betaId: BETA.id, outcome: 'fell', moveId: MOVES[index].id }),
  );
}

/** Returns the attempts and the moves after `edit`. */
function applyBetaEdit(attempts, edit) {
  const climb = editBeta(buildClimb({ betas: [BETA], attempts }), BETA.id, edit);
  return [climb.attempts, climb.betas[0].moves] as const;
}

test('getMaxMoveIndex returns the highest fall, not the latest', () => {
  expect(getMaxMoveIndex(buildFalls(1, 3, 2), MOVES)).toBe(3);
});

test('getMaxMoveIndex counts a fall whose move is deleted', () => {
  const result = applyBetaEdit(buildFalls(0, 3), (beta) => deleteMove(beta, MOVES[3].id));

  expect(getMaxMoveIndex(...result)).toBe(2);
});

test('getMaxMoveIndex returns null if every attempt is a send', () => {
  expect(getMaxMoveIndex([buildAttempt()], MOVES)).toBeNull();
});

test('a fall follows its move through a reorder', () => {
  const result = applyBetaEdit(buildFalls(1), (beta) => reorderMove(beta, MOVES[1].id, 3));

  expect(getLatestFallMoveIndex(...result)).toBe(3);
});

test('a fall at a deleted move keeps its index', () => {
  const result = applyBetaEdit(buildFalls(1), (beta) => deleteMove(beta, MOVES[1].id));

  expect(getLatestFallMoveIndex(...result)).toBe(1);
});

test('a fall at a deleted last move is clamped to the new last index', () => {
  const result = applyBetaEdit(buildFalls(3), (beta) => deleteMove(beta, MOVES[3].id));

  expect(getLatestFallMoveIndex(...result)).toBe(2);
});
