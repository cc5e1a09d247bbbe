import { buildClimb, buildMove, buildMoves, onFreePoint } from '@test/support/builders';

import { getAutoViewport } from '../autoViewport';
import { buildPoseSequence } from '../shapes/poseFrames';
import { getRouteBounds } from '../stepBounds';

const LAYOUT = { canvasSize: { width: 1000, height: 1500 }, viewSize: { width: 390, height: 520 } };

/** A climber about a tenth of the canvas tall, who rises by 2% of it at each move. */
function buildAscent(moveCount) {
  const handYValues = Array.from({ length: moveCount }, (_, index) => 0.8 - index * 0.02);
  return buildMoves(
    ...handYValues.map((y) => ({
      LH: onFreePoint(0.28, y),
      RH: onFreePoint(0.32, y),
      LF: onFreePoint(0.28, y + 0.1),
      RF: onFreePoint(0.32, y + 0.1),
    })),
  );
}

function getViewportAt(moves, moveIndex, hasInset = false) {
  const sequence = buildPoseSequence(buildClimb(), moves);
  return getAutoViewport(getRouteBounds([sequence]), [{ sequence, moveIndex }], LAYOUT, hasInset);
}

test('a short route fills the view', () => {
  const { x, zoom } = getViewportAt(buildAscent(4), 0);

  expect(x).toBeCloseTo(0.3);
  expect(zoom).toBeGreaterThan(4);
});

test('the view of a short route stays still', () => {
  expect(getViewportAt(buildAscent(4), 3)).toEqual(getViewportAt(buildAscent(4), 0));
});

test('the view follows the climber up a long route', () => {
  expect(getViewportAt(buildAscent(36), 25)).toMatchObject({
    isFollowing: true,
    y: expect.closeTo(0.36, 1),
  });
});

test('a followed climber is to the right of the centre beside an inset', () => {
  const moves = buildAscent(36);

  expect(getViewportAt(moves, 25, true).x).toBeLessThan(getViewportAt(moves, 25).x);
});

test('a beta with no limb set shows the whole canvas', () => {
  expect(getViewportAt([buildMove()], 0)).toEqual({ zoom: 1, x: 0.5, y: 0.5, isFollowing: false });
});
