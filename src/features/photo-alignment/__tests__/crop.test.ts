import { CROP_HANDLES, findCropHandleIndex, moveCropHandle } from '../rules/crop';

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const TOLERANCE = { x: 0.05, y: 0.05 };

test.each([
  ['just outside a corner', { x: 0.21, y: 0.79 }, { x: 0, y: 1 }],
  ['anywhere along an edge', { x: 0.76, y: 0.35 }, { x: 1, y: 0.5 }],
  ['inside the box', { x: 0.35, y: 0.6 }, { x: 0.5, y: 0.5 }],
  ['far outside the box', { x: 0.1, y: 0.5 }, undefined],
])('a touch %s takes the matching handle', (_description, point, expectedHandle) => {
  expect(CROP_HANDLES[findCropHandleIndex(CROP, point, TOLERANCE)]).toEqual(expectedHandle);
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
