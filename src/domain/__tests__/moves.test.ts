import { buildBeta, buildMove, buildMoves, onHold } from '@test/support/builders';

import { deleteMove, insertMove, reassignLimb, reorderMove, resetLimb } from '../edits/moves';
import { getPose } from '../pose';

test('deleteMove leaves its limbs where they were before it', () => {
  const moves = buildMoves({ LH: onHold('a') }, { LH: onHold('b') }, { RH: onHold('c') });

  const result = deleteMove(buildBeta({ moves }), moves[1].id);

  expect(getPose(result.moves, 1)).toEqual({ LH: onHold('a'), RH: onHold('c') });
});

test('deleteMove merges the limbs of the start into the next move', () => {
  const moves = buildMoves({ LH: onHold('a'), RH: onHold('a') }, { RH: onHold('b') });

  const result = deleteMove(buildBeta({ moves }), moves[0].id);

  expect(result.moves[0].limbs).toEqual({ LH: onHold('a'), RH: onHold('b') });
});

test('deleteMove empties the only move', () => {
  const moves = buildMoves({ LH: onHold('a') });

  expect(deleteMove(buildBeta({ moves }), moves[0].id).moves.map(({ limbs }) => limbs)).toEqual([
    {},
  ]);
});

test('deleteMove passes a section name to the next move', () => {
  const moves = [buildMove(), buildMove({ sectionName: 'Crux' }), buildMove()];

  expect(deleteMove(buildBeta({ moves }), moves[1].id).moves[1].sectionName).toBe('Crux');
});

test('reorderMove carries the limbs, technique and note', () => {
  const move = buildMove({ limbs: { LH: onHold('a') }, technique: 'dyno', note: 'Go' });

  const result = reorderMove(buildBeta({ moves: [buildMove(), move, buildMove()] }), move.id, 2);

  expect(result.moves[2]).toMatchObject({
    limbs: { LH: onHold('a') },
    technique: 'dyno',
    note: 'Go',
  });
});

test('resetLimb makes the limb carry over again', () => {
  const moves = buildMoves({ LH: onHold('a') }, { LH: onHold('b') });

  expect(getPose(resetLimb(buildBeta({ moves }), moves[1].id, 'LH').moves, 1)).toEqual({
    LH: onHold('a'),
  });
});

test('insertMove refuses the 201st move', () => {
  const beta = buildBeta({ moves: Array.from({ length: 200 }, () => buildMove()) });

  expect(() => insertMove(beta, 200, buildMove())).toThrow(
    'moveCount 201 exceeds the maximum of 200',
  );
});

test('deleteMove passes the technique, note and clip of the start to a move that lacks them', () => {
  const start = buildMove({ technique: 'heelHook', note: 'Sit', protectionId: 'bolt' });

  const result = deleteMove(buildBeta({ moves: [start, buildMove({ note: 'Go' })] }), start.id);

  expect(result.moves).toMatchObject([{ technique: 'heelHook', note: 'Go', protectionId: 'bolt' }]);
});

test.each([
  [1, 0],
  [0, 1],
])('reorderMove from index %i to %i keeps the start first', (fromIndex, toIndex) => {
  const beta = buildBeta({ moves: buildMoves({ LH: onHold('a') }, { LH: onHold('b') }) });

  expect(reorderMove(beta, beta.moves[fromIndex].id, toIndex)).toBe(beta);
});

test('reassignLimb gives the target to the other limb', () => {
  const moves = buildMoves({ LH: onHold('a') });

  expect(reassignLimb(buildBeta({ moves }), moves[0].id, 'LH', 'RF').moves[0].limbs).toEqual({
    RF: onHold('a'),
  });
});

test('reassignLimb reverses a foot swap', () => {
  const moves = buildMoves({ LF: onHold('a'), RF: { state: 'released' } });

  expect(reassignLimb(buildBeta({ moves }), moves[0].id, 'LF', 'RF').moves[0].limbs).toEqual({
    LF: { state: 'released' },
    RF: onHold('a'),
  });
});
