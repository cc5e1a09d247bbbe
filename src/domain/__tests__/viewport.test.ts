import {
  FIT_VIEWPORT,
  fitViewportToBounds,
  fromScreenPoint,
  getViewTransform,
  panViewport,
  zoomViewport,
} from '../viewport';

const layout = { canvasSize: { width: 1000, height: 1000 }, viewSize: { width: 500, height: 500 } };

test('the fitted canvas is centred in a wider view', () => {
  expect(
    getViewTransform(FIT_VIEWPORT, { ...layout, viewSize: { width: 900, height: 500 } }),
  ).toEqual({ scale: 0.5, x: 200, y: 0 });
});

test('zoomViewport keeps the pixel under the focal point', () => {
  const focalPoint = { x: 125, y: 375 };

  const viewport = zoomViewport(FIT_VIEWPORT, 4, focalPoint, layout);

  expect(fromScreenPoint(focalPoint, getViewTransform(viewport, layout))).toEqual({
    x: 250,
    y: 750,
  });
});

test.each([
  [100, 8],
  [0.1, 1],
])('zoomViewport by a factor of %s stops at a zoom of %s', (factor, expectedZoom) => {
  expect(zoomViewport(FIT_VIEWPORT, factor, { x: 0, y: 0 }, layout).zoom).toBe(expectedZoom);
});

test('panViewport moves the canvas with the finger', () => {
  expect(panViewport({ zoom: 2, x: 0.5, y: 0.5 }, { x: 125, y: 0 }, layout)).toEqual({
    zoom: 2,
    x: 0.375,
    y: 0.5,
  });
});

test('panViewport stops at the edge of the canvas', () => {
  expect(panViewport({ zoom: 2, x: 0.5, y: 0.5 }, { x: 9000, y: 0 }, layout).x).toBe(0.25);
});

test('fitViewportToBounds fills the view with the longer side of the bounds', () => {
  expect(fitViewportToBounds({ x: 200, y: 500, width: 100, height: 250 }, layout)).toEqual({
    zoom: 4,
    x: 0.25,
    y: 0.625,
  });
});
