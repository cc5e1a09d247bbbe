import { buildMoves, onHold, RELEASED } from '@test/support/builders';

import { getPose } from '../pose';

test('a released limb stays released', () => {
  const moves = buildMoves({ LF: onHold('a') }, { LF: RELEASED }, { RH: onHold('b') });

  expect(getPose(moves, 2).LF).toEqual({ state: 'released' });
});

test('every limb is unset before the first move', () => {
  expect(getPose(buildMoves({ LH: onHold('a') }), -1)).toEqual({});
});
