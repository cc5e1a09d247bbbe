import { buildPoseSequence, getPoseFrame } from '@/canvas/shapes/poseFrames';
import { getViewTransform, toScreenPoint } from '@/domain/viewport';
import { buildClimb, buildMoves, onFreePoint } from '@test/support/builders';

import { followClimber, getOpeningViewport } from '../rules/editorViewport';

const LAYOUT = { canvasSize: { width: 4000, height: 3000 }, viewSize: { width: 400, height: 500 } };
const SEQUENCE = {
  ...buildPoseSequence(
    buildClimb({ photoWidth: 4000, photoHeight: 3000 }),
    buildMoves({
      LH: onFreePoint(0.69, 0.4),
      RH: onFreePoint(0.71, 0.4),
      LF: onFreePoint(0.69, 0.5),
      RF: onFreePoint(0.71, 0.5),
    }),
  ),
  bodyHeight: 520,
};
const FRAME = getPoseFrame(SEQUENCE, 0);

test('the editor opens zoomed in on a route in a landscape photo', () => {
  const { zoom, x } = getOpeningViewport(SEQUENCE, 0, LAYOUT);

  expect(zoom).toBeGreaterThan(4);
  expect(x).toBeCloseTo(0.7);
});

test('the viewport stays still while the climber is in view', () => {
  expect(followClimber({ zoom: 3, x: 0.65, y: 0.5 }, FRAME, LAYOUT)).toEqual({
    zoom: 3,
    x: 0.65,
    y: 0.5,
  });
});

test('the viewport pans to a climber whose hands are at its top edge', () => {
  expect(followClimber({ zoom: 3, x: 0.7, y: 0.67 }, FRAME, LAYOUT)).toEqual({
    zoom: 3,
    x: 0.7,
    y: expect.closeTo(0.42),
  });
});

test('the viewport centres the pose if the next targets do not fit', () => {
  const layout = { ...LAYOUT, viewSize: { width: 400, height: 360 } };

  expect(followClimber({ zoom: 8, x: 0.7, y: 0.4 }, FRAME, layout).y).toBeCloseTo(0.45);
});

test('beside an inset, the viewport keeps the feet above the hint', () => {
  const viewport = followClimber({ zoom: 3, x: 0.7, y: 0.25 }, FRAME, LAYOUT, true);

  const footPoint = toScreenPoint(FRAME.skeleton.LF.end, getViewTransform(viewport, LAYOUT));
  expect(footPoint.y).toBeLessThan(LAYOUT.viewSize.height - 48);
});

test('beside an inset, the viewport keeps the next handhold clear of the limb buttons', () => {
  const viewport = followClimber({ zoom: 3, x: 0.3, y: 0.45 }, FRAME, LAYOUT, true);

  const { x, y } = FRAME.skeleton.RH.end;
  const holdPoint = toScreenPoint({ x: x + 250, y }, getViewTransform(viewport, LAYOUT));
  expect(holdPoint.x).toBeLessThan(LAYOUT.viewSize.width - 52);
});
