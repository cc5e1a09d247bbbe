import { findInsetPlacement } from '../insetCorners';

const INSET_SIZE = { width: 150, height: 200 };
const PARENT_SIZE = { width: 400, height: 600 };
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };
const HIGH_POINT = { x: 150, y: 180 };
const LOW_POINT = { x: 150, y: 500 };

function placeInset(corner, screenPoints, insetSize = INSET_SIZE) {
  return findInsetPlacement(corner, screenPoints, insetSize, PARENT_SIZE);
}

test('an inset that covers a point moves to a clear corner', () => {
  expect(placeInset(TOP_LEFT, [HIGH_POINT])).toEqual({ corner: BOTTOM_LEFT, scale: 1 });
});

test('an inset that covers no point keeps its corner', () => {
  expect(placeInset(BOTTOM_LEFT, [{ x: 300, y: 300 }])).toEqual({ corner: BOTTOM_LEFT, scale: 1 });
});

test('with no clear corner, an inset shrinks until it covers no point', () => {
  expect(placeInset(TOP_LEFT, [HIGH_POINT, LOW_POINT])).toEqual({ corner: TOP_LEFT, scale: 0.7 });
});

test('an inset that covers points at any scale takes the corner with the fewest', () => {
  const points = [20, 30, 580].map((y) => ({ x: 20, y }));

  expect(placeInset(TOP_LEFT, points).corner).toEqual(BOTTOM_LEFT);
});

test('an inset stays large enough to tap', () => {
  const points = [20, 580].map((y) => ({ x: 76, y }));

  expect(placeInset(TOP_LEFT, points, { width: 60, height: 80 }).scale).toBe(1);
});
