import {
  buildBeta,
  buildClimb,
  buildDetailPhoto,
  buildHold,
  buildMoves,
  onFreePoint,
} from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';

import { getMaxZoom } from '../detailPhotos';
import { addDetailPhoto, moveDetailPhotoWithAnnotations } from '../edits/detailPhotos';
import { getCorners } from '../geometry';
import { LimitError } from '../limits';

const CANVAS_SIZE = { width: 1000, height: 1000 };
const photo = buildDetailPhoto({ x: 0.1, y: 0.1, width: 0.1, height: 0.1 });

/** Doubles the photo's size, and moves its centre from 0.15 to 0.6 on both axes. */
function movePhoto(fields) {
  const corners = getCorners({ x: 0.5, y: 0.5, width: 0.2, height: 0.2 });
  return moveDetailPhotoWithAnnotations(
    buildClimb({ detailPhotos: [photo], ...fields }),
    photo.id,
    corners,
  );
}

test('a hold on a moved photo keeps its position and size on it', () => {
  const { holds } = movePhoto({ holds: [buildHold({ x: 0.15, y: 0.15, size: 0.01 })] });

  expect(holds).toMatchObject([{ ...pointCloseTo(0.6, 0.6), size: expect.closeTo(0.02, 5) }]);
});

test('a free point on a moved photo goes with it', () => {
  const { betas } = movePhoto({
    betas: [buildBeta({ moves: buildMoves({ LH: onFreePoint(0.15, 0.15) }) })],
  });

  expect(betas[0].moves[0].limbs.LH).toMatchObject(pointCloseTo(0.6, 0.6));
});

test('a hold beside a moved photo stays', () => {
  const hold = buildHold({ x: 0.25, y: 0.15 });

  expect(movePhoto({ holds: [hold] }).holds[0]).toBe(hold);
});

test('a hold on a closer photo stays with that photo', () => {
  const hold = buildHold({ x: 0.15, y: 0.15 });
  const closerPhoto = buildDetailPhoto({ x: 0.13, y: 0.13, width: 0.04, height: 0.04 });

  expect(movePhoto({ holds: [hold], detailPhotos: [closerPhoto, photo] }).holds[0]).toBe(hold);
});

test('a thirteenth photo is refused', () => {
  const climb = buildClimb({ detailPhotos: new Array(12).fill(photo) });

  expect(() => addDetailPhoto(climb, photo)).toThrow(LimitError);
});

test.each([
  ['no detail photo', [], 8],
  ['a 10× close-up', [photo], 50],
  ['a photo with no area', [buildDetailPhoto({ x: 0, y: 0, width: 0, height: 0 })], 250],
])('%s gives a finite zoom limit', (_description, photos, expectedZoom) => {
  expect(getMaxZoom(photos, CANVAS_SIZE)).toBeCloseTo(expectedZoom);
});
