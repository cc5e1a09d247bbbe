import { BOX_HANDLES, findBoxHandleIndex } from '@/domain/boxHandles';

import { moveCropHandle } from '../rules/crop';

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const PIXEL_BOX = { x: 100, y: 100, width: 200, height: 200 };

test.each([
  ['just outside a corner', { x: 80, y: 320 }, { x: 0, y: 1 }],
  ['anywhere along an edge', { x: 305, y: 140 }, { x: 1, y: 0.5 }],
  ['inside the box', { x: 140, y: 240 }, { x: 0.5, y: 0.5 }],
  ['far outside the box', { x: 40, y: 200 }, undefined],
])('a touch %s takes the matching handle', (_description, point, expectedHandle) => {
  expect(BOX_HANDLES[findBoxHandleIndex(PIXEL_BOX, point, 1)]).toEqual(expectedHandle);
});

test('an edge moves along one axis', () => {
  expect(moveCropHandle(CROP, { x: 1, y: 0.5 }, { x: 1, y: 0 })).toEqual({ ...CROP, width: 0.75 });
});

test('the box keeps its size at the edge of the photo', () => {
  expect(moveCropHandle(CROP, { x: 0.5, y: 0.5 }, { x: 1, y: 0 })).toEqual({
    ...CROP,
    x: 0.5,
    y: 0,
  });
});

test('a corner stops short of the opposite one', () => {
  expect(moveCropHandle(CROP, { x: 0, y: 0 }, { x: 1, y: 1 }).width).toBeCloseTo(0.1);
});
