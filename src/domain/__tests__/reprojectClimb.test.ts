import { getCropAlignment, NO_CROP, rotateCrop } from '@/features/photo-alignment/rules/crop';
import { toPhotoCanvas } from '@/storage/photos';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildHold,
  buildLabel,
  buildMove,
  buildMoves,
  buildProtection,
  onFreePoint,
} from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';

import { reprojectClimb } from '../edits/reprojectClimb';

const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const buildCanvas = (width, height) => toPhotoCanvas({ path: 'wall.jpg', width, height });

const SQUARE = buildCanvas(1000, 1000);
const ZOOM_IN_TWICE = {
  fromPoints: toPoints([0.25, 0.25], [0.75, 0.75]),
  toPoints: toPoints([0, 0], [1, 1]),
};

function zoomIn(fields) {
  return reprojectClimb(buildClimb({ ...SQUARE, ...fields }), SQUARE, ZOOM_IN_TWICE);
}

test('the similarity is solved in pixels when a portrait photo becomes a landscape one', () => {
  const climb = buildClimb({ ...buildCanvas(3000, 4000), holds: [buildHold({ x: 0.8, y: 0.5 })] });
  const points = toPoints([0.5, 0.9], [0.5, 0.1]);

  const result = reprojectClimb(climb, buildCanvas(4000, 3000), {
    fromPoints: points,
    toPoints: points,
  });

  expect(result.climb.holds[0]).toMatchObject(pointCloseTo(0.66875, 0.5));
});

test('protection, labels and the free points of every beta move', () => {
  const betas = [buildBeta(), buildBeta({ moves: buildMoves({ LF: onFreePoint(0.6, 0.7) }) })];

  const { climb } = zoomIn({
    protection: [buildProtection({ x: 0.3, y: 0.4 })],
    labels: [buildLabel({ x: 0.4, y: 0.3 })],
    betas,
  });

  expect([climb.protection[0], climb.labels[0], climb.betas[1].moves[0].limbs.LF]).toMatchObject([
    pointCloseTo(0.1, 0.3),
    pointCloseTo(0.3, 0.1),
    pointCloseTo(0.7, 0.9),
  ]);
});

test('hold sizes and label sizes scale', () => {
  const { climb } = zoomIn({
    holds: [buildHold({ size: 0.03 })],
    labels: [buildLabel({ fontSize: 40 })],
  });

  expect([climb.holds[0].size, climb.labels[0].fontSize]).toEqual([0.06, 80]);
});

test('a point outside the new photo is clamped to its edge', () => {
  expect(zoomIn({ holds: [buildHold({ x: 0.9, y: 0.5 })] }).climb.holds[0]).toMatchObject({
    x: 1,
    y: 0.5,
  });
});

test('a clamped free point counts once, however many limbs use it', () => {
  const moves = buildMoves({
    LF: onFreePoint(0.5, 0.9),
    RF: onFreePoint(0.5, 0.9),
    LH: onFreePoint(0.5, 0.5),
  });

  expect(
    zoomIn({ holds: [buildHold({ x: 0.9 })], betas: [buildBeta({ moves })] }).clampedCount,
  ).toBe(2);
});

test('four points map the centre of a square to where the diagonals of a trapezium cross', () => {
  const alignment = {
    fromPoints: toPoints([0, 0], [1, 0], [1, 1], [0, 1]),
    toPoints: toPoints([0.25, 0], [0.75, 0], [1, 1], [0, 1]),
  };

  const { climb } = reprojectClimb(
    buildClimb({ holds: [buildHold({ x: 0.5, y: 0.5 })] }),
    SQUARE,
    alignment,
  );

  expect(climb.holds[0]).toMatchObject(pointCloseTo(0.5, 1 / 3));
});

test('a quarter turn clockwise moves and turns a hold', () => {
  const climb = buildClimb({
    ...buildCanvas(1000, 2000),
    holds: [buildHold({ x: 0.2, y: 0.1, size: 0.04, rotation: 300 })],
  });

  const result = reprojectClimb(
    climb,
    buildCanvas(2000, 1000),
    getCropAlignment(rotateCrop(NO_CROP, 1)),
  );

  expect(result.climb.holds[0]).toMatchObject({
    ...pointCloseTo(0.9, 0.2),
    size: 0.02,
    rotation: 30,
  });
});

test('a crop stays on the same rock when the photo is then rotated', () => {
  const climb = buildClimb({ ...SQUARE, holds: [buildHold({ x: 0.1, y: 0.25 })] });
  const leftHalf = { quarterTurns: 0, crop: { x: 0, y: 0, width: 0.5, height: 1 } };

  const result = reprojectClimb(
    climb,
    buildCanvas(1000, 500),
    getCropAlignment(rotateCrop(leftHalf, 3)),
  );

  expect(result.climb.holds[0]).toMatchObject(pointCloseTo(0.25, 0.8));
});

test('a joint is projected without clamping', () => {
  const moves = [buildMove({ joints: { neck: { x: 0.1, y: 0.5 } } })];

  const { climb } = zoomIn({ betas: [buildBeta({ moves })] });

  expect(climb.betas[0].moves[0].joints).toEqual({ neck: pointCloseTo(-0.3, 0.5) });
});

test('the corners of a detail photo are projected without clamping', () => {
  const corners = toPoints([0.1, 0.5], [0.6, 0.5], [0.6, 0.7], [0.1, 0.7]);

  const { climb } = zoomIn({ detailPhotos: [{ id: 'crux', uri: 'crux.jpg', corners }] });

  expect(climb.detailPhotos[0].corners[0]).toEqual(pointCloseTo(-0.3, 0.5));
});

test('a fallPoint is projected', () => {
  const { climb } = zoomIn({ attempts: [buildAttempt({ fallPoint: { x: 0.3, y: 0.5 } })] });

  expect(climb.attempts[0].fallPoint).toEqual(pointCloseTo(0.1, 0.5));
});
