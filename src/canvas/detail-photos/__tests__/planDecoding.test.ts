import { buildDetailPhoto } from '@test/support/builders';

import { planDecoding } from '../planDecoding';

const CANVAS = { x: 0, y: 0, width: 1000, height: 1000 };
const AREA = { x: 0.45, y: 0.45, width: 0.1, height: 0.1 };

function listSides(photos, scale, visibleArea = CANVAS) {
  return planDecoding(photos, CANVAS, visibleArea, scale).map(({ maxSide }) => maxSide);
}

test.each([
  [1, 128],
  [4, 512],
  [50, 2048],
])('at scale %d, a photo that spans 100 pixels is decoded at %d', (scale, expectedSide) => {
  expect(listSides([buildDetailPhoto(AREA)], scale)).toEqual([expectedSide]);
});

test('a photo that is out of view stays small', () => {
  expect(listSides([buildDetailPhoto(AREA)], 50, { ...CANVAS, width: 100 })).toEqual([128]);
});

test('twelve photos in one close view take less than 64 MiB with their mipmaps', () => {
  const sides = listSides(
    Array.from({ length: 12 }, () => buildDetailPhoto(AREA)),
    50,
  );

  const byteCount = sides.reduce((sum, side) => sum + (4 / 3) * 4 * side ** 2, 0);
  expect(byteCount).toBeLessThan(64 * 2 ** 20);
});

test('a closer photo is drawn after a wider one', () => {
  const photos = [
    buildDetailPhoto(AREA, { id: 'close' }),
    buildDetailPhoto({ ...AREA, width: 0.4 }, { id: 'wide' }),
  ];

  expect(planDecoding(photos, CANVAS, CANVAS, 1).map(({ photo }) => photo.id)).toEqual([
    'wide',
    'close',
  ]);
});
