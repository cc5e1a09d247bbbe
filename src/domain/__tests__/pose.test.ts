import { buildMoves, onHold, RELEASED } from '@test/support/builders';

import { getChangedLimbs, getPose, getPoses } from '../pose';

test('a limb carries over until a later move sets it', () => {
  const moves = buildMoves({ LH: onHold('a') }, { RH: onHold('b') }, { LH: onHold('c') });

  expect(getPoses(moves).map((pose) => pose.LH)).toEqual([onHold('a'), onHold('a'), onHold('c')]);
});

test('a released limb stays released', () => {
  const moves = buildMoves({ LF: onHold('a') }, { LF: RELEASED }, { RH: onHold('b') });

  expect(getPose(moves, 2).LF).toEqual({ state: 'released' });
});

test('every limb is unset before the first move', () => {
  expect(getPose(buildMoves({ LH: onHold('a') }), -1)).toEqual({});
});

test('a limb set to the position that it already has is not a changed limb', () => {
  const poses = getPoses(buildMoves({ LH: onHold('a') }, { LH: onHold('a'), RF: onHold('b') }));

  expect(getChangedLimbs(poses[0], poses[1])).toEqual(['RF']);
});
