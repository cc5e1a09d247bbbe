import { getOverviewViewport } from '../rules/getOverviewViewport';

const LAYOUT = { canvasSize: { width: 1000, height: 2000 }, viewSize: { width: 400, height: 400 } };

function getZoom(...yValues) {
  return getOverviewViewport(
    yValues.map((y) => ({ x: 0.5, y })),
    LAYOUT,
  ).zoom;
}

test('a wall with no annotation fits the viewport', () => {
  expect(getZoom()).toBe(1);
});

test('a tall photo with a short route is zoomed until it covers the view', () => {
  expect(getZoom(0.4, 0.5)).toBe(2);
});

test('a long route limits the zoom, so that both of its ends are in view', () => {
  expect(getZoom(0.14, 0.86)).toBeCloseTo(1.25);
});
