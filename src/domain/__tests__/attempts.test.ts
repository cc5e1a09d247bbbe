import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildMove,
  buildMoves,
  onFreePoint,
} from '@test/support/builders';

import { getClimbProgress, getFallMoveIndex, getMaxMoveIndex } from '../attempts';
import { replaceAttempt } from '../edits/attempts';
import { deleteBeta, editBeta } from '../edits/betas';
import { deleteMove, insertMove, reorderMove } from '../edits/moves';

const MOVES = buildMoves(
  ...Array.from({ length: 9 }, (_, index) => ({ LH: onFreePoint(0.5, (9 - index) / 10) })),
);
const BETA = buildBeta({ moves: MOVES });
const SEND = buildAttempt({ betaId: BETA.id });
const LINK_TO_TOP = buildAttempt({ betaId: BETA.id, startMoveId: MOVES[1].id });

function buildFall(moveNumber, fields = {}) {
  return buildAttempt({
    betaId: BETA.id,
    outcome: 'fell',
    moveId: MOVES[moveNumber - 1].id,
    ...fields,
  });
}

function buildProject(attempts, ...betaEdits) {
  return betaEdits.reduce(
    (climb, edit) => editBeta(climb, BETA.id, edit),
    buildClimb({ betas: [BETA], attempts }),
  );
}

const createDeletion = (moveNumber) => (beta) => deleteMove(beta, MOVES[moveNumber - 1].id);

function listFallNumbers({ attempts, betas }) {
  return attempts.map((attempt) => getFallMoveIndex(attempt, betas[0].moves) + 1);
}

describe('getMaxMoveIndex', () => {
  test('returns the highest fall, not the latest', () => {
    expect(getMaxMoveIndex([buildFall(2), buildFall(4), buildFall(3)], MOVES)).toBe(3);
  });

  test('ignores the fall of a link', () => {
    expect(getMaxMoveIndex([buildFall(2), buildFall(8, { startMoveId: MOVES[5].id })], MOVES)).toBe(
      1,
    );
  });

  test('returns null if every attempt is a send', () => {
    expect(getMaxMoveIndex([SEND], MOVES)).toBeNull();
  });
});

describe('a fall', () => {
  test('follows its move through a reorder', () => {
    const climb = buildProject([buildFall(2)], (beta) => reorderMove(beta, MOVES[1].id, 3));

    expect(listFallNumbers(climb)).toEqual([4]);
  });

  test('stays on its part of the climb when its move and earlier ones are deleted', () => {
    const climb = buildProject(
      [buildFall(4), buildFall(6), buildFall(7)],
      ...[6, 3, 2].map(createDeletion),
    );

    expect(listFallNumbers(climb)).toEqual([2, 4, 4]);
  });

  test('at a deleted move follows an insertion below it', () => {
    const climb = buildProject([buildFall(6)], createDeletion(6), (beta) =>
      insertMove(beta, 1, buildMove()),
    );

    expect(listFallNumbers(climb)).toEqual([7]);
  });

  test('at a deleted last move goes to the new last move', () => {
    expect(listFallNumbers(buildProject([buildFall(9)], createDeletion(9)))).toEqual([8]);
  });

  test('keeps the point of its move when its beta is deleted', () => {
    const { attempts } = deleteBeta(buildProject([buildFall(4)]), BETA.id);

    expect(attempts).toMatchObject([{ betaId: null, moveId: null, fallPoint: { x: 0.5, y: 0.6 } }]);
  });
});

describe('the status of a climb', () => {
  test.each([
    ['no attempt', 'untried', []],
    ['a fall', 'project', [buildFall(2)]],
    ['a link to the top', 'project', [LINK_TO_TOP]],
    ['a send after a fall', 'sent', [buildFall(2), SEND]],
    ['a send after a link', 'sent', [LINK_TO_TOP, SEND]],
    ['a send on the first attempt', 'flashed', [SEND, buildFall(2)]],
  ])('with %s is %s', (_log, expectedStatus, attempts) => {
    expect(getClimbProgress(buildProject(attempts)).status).toBe(expectedStatus);
  });

  test('stays project when the first move of a link to the top is deleted', () => {
    expect(getClimbProgress(buildProject([LINK_TO_TOP], createDeletion(2))).status).toBe('project');
  });

  test('stays project when the beta of a link to the top is deleted', () => {
    expect(getClimbProgress(deleteBeta(buildProject([LINK_TO_TOP]), BETA.id)).status).toBe(
      'project',
    );
  });
});

test('replaceAttempt puts an attempt with an earlier day before the later ones', () => {
  const fall = buildFall(2);

  const climb = replaceAttempt(buildProject([SEND, fall]), {
    ...fall,
    createdAt: '2020-01-01T00:00:00.000Z',
  });

  expect(climb.attempts.map(({ id }) => id)).toEqual([fall.id, SEND.id]);
});
