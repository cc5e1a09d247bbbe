import { getThumbnailLayout } from '../rules/thumbnailLayout';

function getFrame(...rings) {
  return getThumbnailLayout({ photoWidth: 2000, photoHeight: 1000, rings }, 1).frame;
}

test('the frame is centred on the holds', () => {
  expect(getFrame([250, 200, 0], [250, 800, 0])).toEqual({
    x: 116,
    y: 116,
    width: 768,
    height: 768,
  });
});

test('the frame of a hold in a corner stays on the photo', () => {
  expect(getFrame([990, 10, 10])).toEqual({ x: 1300, y: 0, width: 700, height: 700 });
});

test('a wall with no hold shows its middle', () => {
  expect(getFrame()).toEqual({ x: 500, y: 0, width: 1000, height: 1000 });
});

test('the frame of a route that is longer than the short side of the photo holds both ends', () => {
  const { x, width } = getFrame([100, 500, 0], [900, 500, 0]);

  expect(x).toBeLessThan(200);
  expect(x + width).toBeGreaterThan(1800);
});
