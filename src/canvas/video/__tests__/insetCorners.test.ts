import { findClearCorner } from '../insetCorners';

const INSET_SIZE = { width: 150, height: 200 };
const PARENT_SIZE = { width: 400, height: 600 };
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };
const HIGH_POINT = { x: 150, y: 180 };
const LOW_POINT = { x: 150, y: 500 };

test('an inset that covers a point moves to a clear corner', () => {
  expect(findClearCorner(TOP_LEFT, [HIGH_POINT], INSET_SIZE, PARENT_SIZE)).toEqual(BOTTOM_LEFT);
});

test('an inset that covers no point keeps its corner', () => {
  expect(findClearCorner(BOTTOM_LEFT, [{ x: 300, y: 300 }], INSET_SIZE, PARENT_SIZE)).toBe(
    BOTTOM_LEFT,
  );
});

test('an inset keeps its corner if no other is clear', () => {
  expect(findClearCorner(TOP_LEFT, [HIGH_POINT, LOW_POINT], INSET_SIZE, PARENT_SIZE)).toBe(
    TOP_LEFT,
  );
});
