import { createRandom } from '@/domain/random';

import { BLUE, createWallImage, PLYWOOD, RED } from './testImages';
import { detectHolds } from '../detectHolds';

const DISCS = [
  [50, 50, 10, RED],
  [150, 50, 10, BLUE],
  [100, 150, 20, RED],
];
const TAP = { x: 0.25, y: 0.25 };

test('the holds of the tapped colour are found, centred and sized', () => {
  expect(detectHolds(createWallImage(DISCS), TAP)).toEqual([
    { x: 0.25, y: 0.25, size: 0.05 },
    { x: 0.5, y: 0.75, size: 0.1 },
  ]);
});

test.each([
  [1, 2],
  [1.6, 3],
])('a tolerance of %s finds %i holds where one has faded', (tolerance, expectedCount) => {
  const image = createWallImage([...DISCS, [160, 120, 10, [190, 90, 90]]]);

  expect(detectHolds(image, TAP, tolerance)).toHaveLength(expectedCount);
});

test('a tap on bare wall finds nothing', () => {
  expect(detectHolds(createWallImage(DISCS), { x: 0.5, y: 0.4 })).toEqual([]);
});

test('a tap in a dark photo finds nothing', () => {
  expect(
    detectHolds(
      createWallImage([[50, 50, 10, [16, 8, 8]]], () => [10, 10, 10]),
      TAP,
    ),
  ).toEqual([]);
});

test('a tap on moss on textured rock finds nothing', () => {
  const random = createRandom(1);
  const image = createWallImage(
    [
      [50, 50, 10, [70, 110, 30]],
      [150, 50, 10, [70, 110, 30]],
    ],
    () => Array(3).fill(random(90, 160)),
  );

  expect(detectHolds(image, TAP)).toEqual([]);
});

test('a tap on the bolt in the middle of a hold finds the colour of the hold', () => {
  const image = createWallImage([...DISCS, [100, 150, 9, [20, 20, 20]]]);

  expect(detectHolds(image, { x: 0.5, y: 0.75 })).toHaveLength(2);
});

function createLargeWallImage(...discs) {
  return createWallImage(discs, () => PLYWOOD, { width: 600, height: 600 });
}

test('a tap in the middle of a huge volume finds it and the holds of its colour', () => {
  const image = createLargeWallImage([330, 330, 100, RED], [60, 60, 10, RED]);

  expect(detectHolds(image, { x: 0.55, y: 0.55 })).toEqual([
    { x: expect.closeTo(0.55), y: expect.closeTo(0.55), size: expect.closeTo(100 / 600) },
    { x: 0.1, y: 0.1, size: 10 / 600 },
  ]);
});

test('two volumes that touch are two holds', () => {
  const image = createLargeWallImage([210, 300, 95, RED], [390, 300, 95, RED]);

  expect(detectHolds(image, { x: 0.35, y: 0.5 })).toMatchObject([
    { x: expect.closeTo(0.35, 1) },
    { x: expect.closeTo(0.65, 1) },
  ]);
});

test.each([
  ['blue', 165, BLUE],
  ['black', 110, [30, 30, 30]],
])('a tap on a %s panel with a radius of %i pixels finds nothing', (_name, radius, color) => {
  const image = createLargeWallImage([300, 300, radius, color]);

  expect(detectHolds(image, { x: 0.5, y: 0.5 })).toEqual([]);
});
