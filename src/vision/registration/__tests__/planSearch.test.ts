import { createScaling } from '@/domain/projection';

import { planSearch } from '../planSearch';

const BOUNDS = { x: 0, y: 0, width: 480, height: 640 };
const FAR_CORNER = { x: 470, y: 630 };

function planFromProjection(projection) {
  return planSearch({ projection, inliers: [{ from: { x: 50, y: 50 } }] }, BOUNDS, BOUNDS);
}

test.each([
  [2.5, [false, true]],
  [1, [false, false]],
  [0.4, [true, false]],
])('at a scale of %s, isCloseUp of the two images is %j', (scale, expected) => {
  const { first, second } = planFromProjection(createScaling(scale));

  expect([first.isCloseUp, second.isCloseUp]).toEqual(expected);
});

test('the overlap with a close-up is the area that it shows', () => {
  const { first } = planFromProjection(createScaling(2.5));

  expect([{ x: 190, y: 250 }, FAR_CORNER].map(first.isInOverlap)).toEqual([true, false]);
});

test('the rotation that undoes the estimated one comes first', () => {
  const { rotationsDegrees } = planFromProjection([0.94, -0.34, 0, 0.34, 0.94, 0, 0, 0, 1]);

  expect(rotationsDegrees).toEqual([-18, 0, 18]);
});

test('with no estimate, the whole image is searched', () => {
  expect(planSearch(null, BOUNDS, BOUNDS).first.isInOverlap(FAR_CORNER)).toBe(true);
});
