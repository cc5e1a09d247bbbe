import { buildClimb, buildMoves, onFreePoint, RELEASED } from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { recordShapes } from '../renderers/recordShapes';
import { buildPoseSequence, getPoseTransition } from '../shapes/poseFrames';
import { buildPoseShapes } from '../shapes/poseShapes';

/** As on a phone's UI runtime, a worklet is rebuilt from its code and its captured values alone. */
function copyToUiRuntime(value) {
  if (typeof value !== 'function') return value;
  const capturedEntries = Object.entries(value.__closure).map(([name, captured]) => [
    name,
    copyToUiRuntime(captured),
  ]);
  return new Function(`return ${value.__initData.code}`)().bind({
    __closure: Object.fromEntries(capturedEntries),
  });
}

const MOVES = buildMoves(
  { LH: onFreePoint(0.3, 0.5), RH: onFreePoint(0.6, 0.5), LF: onFreePoint(0.4, 0.9) },
  { RH: onFreePoint(0.6, 0.3), LF: RELEASED },
);
const TRANSITION = getPoseTransition(buildPoseSequence(buildClimb(), MOVES), 1);
const STYLE = { canvasPixelsPerScreenPoint: 2, isSkeletonVisible: true };

test('the UI runtime builds the same pose shapes as the JS runtime', () => {
  expect(copyToUiRuntime(buildPoseShapes)(TRANSITION, 0.5, STYLE)).toEqual(
    buildPoseShapes(TRANSITION, 0.5, STYLE),
  );
});

test('the UI runtime records the same picture as the JS runtime', async () => {
  const drawing = await (await createTestDevice()).services.loadDrawingContext();
  const shapes = buildPoseShapes(TRANSITION, 0.5, STYLE);

  expect(copyToUiRuntime(recordShapes)(drawing, shapes).serialize()).toEqual(
    recordShapes(drawing, shapes).serialize(),
  );
});
