import { getCorners } from '@/domain/geometry';
import { pointCloseTo } from '@test/support/matchers';

import {
  dragCorner,
  findPlacementTarget,
  transformCorners,
  translateCorners,
} from '../rules/placement';

const CANVAS_SIZE = { width: 1000, height: 2000 };
/** A square of 200 pixels in the middle of the canvas. */
const CORNERS = getCorners({ x: 0.4, y: 0.45, width: 0.2, height: 0.1 });

test.each([
  [{ x: 390, y: 890 }, 'corner'],
  [{ x: 450, y: 1000 }, 'photo'],
  [{ x: 300, y: 1000 }, 'wall'],
])('a touch at %j takes the %s', (pixelPoint, expectedTarget) => {
  expect(findPlacementTarget(CORNERS, pixelPoint, CANVAS_SIZE, 1)).toBe(expectedTarget);
});

test('dragging a corner scales and rotates the photo without shear', () => {
  expect(dragCorner(CORNERS, CANVAS_SIZE, { x: 400, y: 900 }, { x: 700, y: 800 })).toMatchObject([
    pointCloseTo(0.7, 0.4),
    pointCloseTo(0.7, 0.6),
    pointCloseTo(0.3, 0.6),
    pointCloseTo(0.3, 0.4),
  ]);
});

test('a photo cannot be pinched to nothing', () => {
  const [topLeft] = transformCorners(CORNERS, CANVAS_SIZE, { x: 500, y: 1000 }, 0, 0);

  expect(topLeft).toMatchObject(pointCloseTo(0.48, 0.49));
});

test('a photo cannot be dragged off the canvas', () => {
  expect(translateCorners(CORNERS, { x: 5, y: 0 })[0]).toMatchObject(pointCloseTo(0.9, 0.45));
});
