import { getMoveSteps } from '@/domain/moveSteps';
import {
  buildClimb,
  buildHold,
  buildMove,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';

import { describeMove } from '../describeMove';

const climb = buildClimb({
  holds: [
    buildHold({ id: 'jug' }),
    buildHold({ id: 'edge', type: 'edge' }),
    buildHold({ id: 'tooth', type: 'crimp', label: 'the tooth', y: 0.3 }),
    buildHold({ id: 'untyped', type: null, x: 0.7 }),
  ],
  protection: [
    buildProtection({ id: 'upperBolt', y: 0.2 }),
    buildProtection({ id: 'lowerBolt', y: 0.8 }),
    buildProtection({ id: 'cam', kind: 'cam', note: '0.5 purple' }),
  ],
});
const start = buildMove({
  limbs: { LH: onHold('jug'), RH: onHold('edge'), RF: onFreePoint(0.6, 0.9) },
});

function describeSecondMove(fields, options = {}) {
  const moves = [start, buildMove(fields)];
  return describeMove(getMoveSteps(climb, { moves })[1], options);
}

test('the first move is described as "Start"', () => {
  expect(describeMove(getMoveSteps(climb, { moves: [start] })[0])).toBe('Start');
});

test.each([
  ['Left hand up to crimp (the tooth)', { limbs: { LH: onHold('tooth') } }],
  ['Match right hand', { limbs: { RH: onHold('jug') } }],
  ['Right hand right', { limbs: { RH: onHold('untyped') } }],
  ['Bump right hand', { limbs: { RH: onFreePoint(0.5, 0.4) }, technique: 'bump' }],
  ['Right foot up and left', { limbs: { RF: onFreePoint(0.45, 0.8) } }],
  ['Left foot to the wall', { limbs: { LF: onFreePoint(0.4, 0.9) } }],
  ['Left hand lets go, right foot lets go', { limbs: { LH: RELEASED, RF: RELEASED } }],
  ['Clip bolt 2', { protectionId: 'upperBolt' }],
  ['Place cam (0.5 purple)', { protectionId: 'cam' }],
  ['Stay in position', {}],
])('a move is described as "%s"', (expectedDescription, fields) => {
  expect(describeSecondMove(fields)).toBe(expectedDescription);
});

test('omitUserText omits hold labels and protection notes', () => {
  const fields = { limbs: { LH: onHold('tooth') }, protectionId: 'cam' };

  expect(describeSecondMove(fields, { omitUserText: true })).toBe(
    'Left hand up to crimp, place cam',
  );
});

test('a released limb gives the direction from its last contact', () => {
  const moves = [
    start,
    buildMove({ limbs: { RF: RELEASED } }),
    buildMove({ limbs: { RF: onFreePoint(0.6, 0.7) } }),
  ];

  expect(describeMove(getMoveSteps(climb, { moves })[2])).toBe('Right foot up');
});
