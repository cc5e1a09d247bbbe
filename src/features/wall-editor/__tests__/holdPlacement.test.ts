import { Skia } from '@shopify/react-native-skia';

import { renderImage } from '@/services/offscreen';
import {
  buildBeta,
  buildClimb,
  buildHold,
  buildMoves,
  onFreePoint,
  onHold,
} from '@test/support/builders';

import { findRingInPhoto, placeHold } from '../rules/holdPlacement';

// The canvas is 1000 pixels wide and is shown at one pixel a point.
const buildTouch = (x) => ({ point: { x, y: 0.5 }, canvasPixelsPerScreenPoint: 1 });

function placeHoldAt(x, climbFields) {
  return placeHold(buildClimb(climbFields), { id: 'new', type: null }, buildTouch(x), null);
}

const listPixelRadii = ({ holds }) => holds.map(({ size }) => Math.round(size * 1000));

function findRingAt(x) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('crimson'));
  const photo = renderImage(Skia, { width: 1000, height: 1500 }, (canvas) => {
    canvas.clear(Skia.Color('tan'));
    canvas.drawCircle(500, 750, 10, paint);
  });
  return findRingInPhoto(Skia, photo, buildClimb(), buildTouch(x));
}

test('a ring fits the coloured hold under an off-centre tap', () => {
  expect(findRingAt(0.506)).toEqual({
    x: expect.closeTo(0.5, 3),
    y: expect.closeTo(0.5, 3),
    size: expect.closeTo(0.0124, 3),
  });
});

test('bare wall has no ring to fit', () => {
  expect(findRingAt(0.3)).toBeNull();
});

test('an unfitted ring takes the size of its nearest neighbour', () => {
  expect(listPixelRadii(placeHoldAt(0.6, { holds: [buildHold({ size: 0.012 })] }))).toEqual([
    12, 12,
  ]);
});

test('rings that would overlap shrink', () => {
  expect(listPixelRadii(placeHoldAt(0.52, { holds: [buildHold({ size: 0.018 })] }))).toEqual([
    9, 9,
  ]);
});

test('a large ring keeps its size around a new hold', () => {
  expect(listPixelRadii(placeHoldAt(0.54, { holds: [buildHold({ size: 0.1 })] }))).toEqual([
    100, 18,
  ]);
});

test('a hold under a free point takes over its limbs', () => {
  const moves = buildMoves({ LH: onFreePoint(0.505, 0.5), RH: onFreePoint(0.6, 0.5) });

  expect(placeHoldAt(0.5, { betas: [buildBeta({ moves })] }).betas[0].moves[0].limbs).toEqual({
    LH: onHold('new'),
    RH: onFreePoint(0.6, 0.5),
  });
});
