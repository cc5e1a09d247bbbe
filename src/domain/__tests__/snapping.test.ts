import {
  buildBeta,
  buildClimb,
  buildHold,
  buildMoves,
  onFreePoint,
  onHold,
} from '@test/support/builders';

import { resolveLimbTarget } from '../snapping';

// The canvas is 1000 pixels wide, so at 1 pixel per point 0.001 is one screen point.
function resolveTouchAt(x, { holds = [], moves = buildMoves({}), canvasPixelsPerScreenPoint = 1 }) {
  return resolveLimbTarget(buildClimb({ holds, betas: [buildBeta(), buildBeta({ moves })] }), {
    point: { x, y: 0.5 },
    canvasPixelsPerScreenPoint,
  });
}

const smallHold = buildHold({ id: 'small', x: 0.5, size: 0.005 });

test('a touch within 24 points of a hold snaps to it', () => {
  expect(resolveTouchAt(0.523, { holds: [smallHold] })).toEqual(onHold('small'));
});

test('a touch more than 24 points from a hold makes a free point', () => {
  expect(resolveTouchAt(0.525, { holds: [smallHold] })).toEqual(onFreePoint(0.525, 0.5));
});

test('a touch anywhere inside a ring of 44 points snaps to its hold', () => {
  expect(resolveTouchAt(0.54, { holds: [buildHold({ id: 'large', size: 0.044 })] })).toEqual(
    onHold('large'),
  );
});

test('a touch inside a larger ring, away from its centre, makes a free point', () => {
  expect(resolveTouchAt(0.54, { holds: [buildHold({ size: 0.05 })] })).toEqual(
    onFreePoint(0.54, 0.5),
  );
});

test('a touch more than 16 points from a free point makes a new one', () => {
  expect(resolveTouchAt(0.317, { moves: buildMoves({ LF: onFreePoint(0.3, 0.5) }) })).toEqual(
    onFreePoint(0.317, 0.5),
  );
});

test('a touch snaps to the nearer of two holds', () => {
  expect(resolveTouchAt(0.52, { holds: [smallHold, buildHold({ id: 'near', x: 0.53 })] })).toEqual(
    onHold('near'),
  );
});

test('zooming in shortens the snap distance on the rock', () => {
  expect(resolveTouchAt(0.51, { holds: [smallHold], canvasPixelsPerScreenPoint: 0.25 })).toEqual(
    onFreePoint(0.51, 0.5),
  );
});

test('a touch near a free point of any beta snaps to it', () => {
  expect(resolveTouchAt(0.31, { moves: buildMoves({ LF: onFreePoint(0.3, 0.5) }) })).toEqual(
    onFreePoint(0.3, 0.5),
  );
});

test('a hold has priority over a nearer free point', () => {
  expect(
    resolveTouchAt(0.52, { holds: [smallHold], moves: buildMoves({ LF: onFreePoint(0.52, 0.5) }) }),
  ).toEqual(onHold('small'));
});
