import { START_STANCE } from '@test/support/climbingScript';

import { buildSamples } from './buildSamples';
import { hasClimbEnded, removeDescent } from '../tracking/climbEnd';

function shiftStance(deltaX, deltaY) {
  return Object.fromEntries(
    Object.entries(START_STANCE).map(([name, [x, y]]) => [name, [x + deltaX, y + deltaY]]),
  );
}

const ASCENT = [
  [3, {}],
  [3, shiftStance(0, -150)],
  [3, shiftStance(0, -300)],
];

test.each([
  ['a fall', true, [[1, shiftStance(0, -150)]]],
  ['a lowering', true, [270, 240, 210, 180].map((height) => [1, shiftStance(0, -height)])],
  ['climbing down', false, [240, 180, 120].map((height) => [3, shiftStance(0, -height)])],
  ['standing on a ledge', false, [[12, { LH: [140, 200], RH: [220, 200] }]]],
])('after %s, hasClimbEnded is %s', (_, expected, steps) => {
  expect(hasClimbEnded(buildSamples(...ASCENT, ...steps))).toBe(expected);
});

test('walking away from a low traverse ends the climb', () => {
  const samples = buildSamples(
    [3, {}],
    [3, shiftStance(200, 0)],
    [8, { LH: [340, 500], RH: [420, 500] }],
  );

  expect(hasClimbEnded(samples)).toBe(true);
});

test('standing before the start does not end the climb', () => {
  expect(hasClimbEnded(buildSamples([12, { LH: [140, 500], RH: [220, 500] }]))).toBe(false);
});

test('removeDescent removes the climb down from the top', () => {
  expect(removeDescent(buildSamples(...ASCENT, [3, shiftStance(0, -240)]))).toHaveLength(9);
});

test('removeDescent keeps a traverse that descends', () => {
  expect(
    removeDescent(buildSamples([3, {}], [3, shiftStance(150, 60)], [3, shiftStance(300, 120)])),
  ).toHaveLength(9);
});
