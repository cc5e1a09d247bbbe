import { projectPixelPoint, solveProjection } from '@/domain/projection';
import { buildHold } from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';

import {
  addPerspectivePoints,
  createInitialAlignment,
  findAlignmentProblem,
} from '../referencePoints';

// The diagonal is 5000 pixels.
const SIZE = { width: 3000, height: 4000 };
const SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

function findProblem(fromPairs, toPairs) {
  const [fromPoints, toPoints] = [fromPairs, toPairs].map((pairs) =>
    pairs.map(([x, y]) => ({ x, y })),
  );
  return findAlignmentProblem({ fromPoints, toPoints }, SIZE, SIZE);
}

test.each([
  [0.06, 'tooClose'],
  [0.065, null],
])('two points %s of the height apart give %s', (y, expectedProblem) => {
  expect(findProblem(SQUARE.slice(0, 2), [SQUARE[0], [0, y]])).toBe(expectedProblem);
});

test('four points of which three are nearly collinear are refused', () => {
  expect(findProblem(SQUARE.toSpliced(1, 1, [0.51, 0.5]), SQUARE)).toBe('collinear');
});

test('four points of which two are swapped are refused', () => {
  expect(findProblem(SQUARE, [SQUARE[1], SQUARE[0], SQUARE[2], SQUARE[3]])).toBe('crossed');
});

test('the reference points start on the highest and lowest holds', () => {
  const holds = [0.5, 0.2, 0.9].map((y) => buildHold({ x: 0.4, y }));

  expect(createInitialAlignment(holds).fromPoints).toEqual([
    { x: 0.4, y: 0.2 },
    { x: 0.4, y: 0.9 },
  ]);
});

test('the two added points start as a usable set', () => {
  const alignment = addPerspectivePoints(createInitialAlignment([]), SIZE, SIZE);

  expect(findAlignmentProblem(alignment, SIZE, SIZE)).toBeNull();
});

test('adding two points moves nothing, although the new photo shows only a part of the old one', () => {
  const landscapeSize = { width: 4000, height: 3000 };
  const [fromPoints, toPoints] = [
    [0.3, 0.7],
    [0.2, 0.8],
  ].map((yValues) => yValues.map((y) => ({ x: 0.5, y })));

  const alignment = addPerspectivePoints({ fromPoints, toPoints }, landscapeSize, SIZE);

  const projection = solveProjection(alignment, landscapeSize, SIZE);
  expect(projectPixelPoint(projection, { x: 2500, y: 1000 })).toMatchObject(
    pointCloseTo(2500, 1000),
  );
});
