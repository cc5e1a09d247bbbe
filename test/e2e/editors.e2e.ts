import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createPhotoClimb,
  doubleTapControl,
  generatePhoto,
  openPreview,
  tapControl,
} from './support/preview';
import { createWallDriver, sendStrokes } from './support/touchWall';

const PHOTO_SIZE = { width: 1200, height: 1600 };
/** A ladder: even indices on the left, odd ones on the right. */
const HOLDS = Array.from({ length: 12 }, (_, index) => ({
  x: index % 2 === 0 ? 0.35 : 0.6,
  y: 0.93 - index * 0.075,
}));
const START = { LH: 4, RH: 5, LF: 0, RF: 1 };
const MOVES = 'LF2 LH6 RF3 RH7 LF4 LH8 RF5 RH9 LF6 LH10 RF7 RH11 LF8 RF9 LF6 LH11'.split(' ');

async function openWallEditor(testContext) {
  const page = await openPreview(testContext);
  await createPhotoClimb(page, 'Ladder', await generatePhoto(page, PHOTO_SIZE));
  await page.evaluate(
    "window.touchCount = 0; addEventListener('touchstart', () => { window.touchCount += 1; }, true)",
  );
  return { page, wall: createWallDriver(page, PHOTO_SIZE) };
}

async function mapMoves(page, wall, moves) {
  await tapControl(page, 'Moves', 'tab');
  const holdIndexByLimb = { ...START };
  for (const holdIndex of Object.values(START)) await wall.tap(HOLDS[holdIndex]);
  for (const move of moves) {
    const [limb, holdIndex] = [move.slice(0, 2), Number(move.slice(2))];
    await wall.drag(HOLDS[holdIndexByLimb[limb]], HOLDS[holdIndex]);
    holdIndexByLimb[limb] = holdIndex;
  }
}

const getSelectedMove = (page) => page.getByRole('radio', { name: /^Move \d/, checked: true });

test('12 typed holds, a start and 16 moves take 34 gestures', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);

  await wall.tap(HOLDS[0]);
  await tapControl(page, 'Crimp', 'radio');
  for (const hold of HOLDS.slice(1)) await wall.tap(hold);
  await page.getByText('12 holds').waitFor();
  await mapMoves(page, wall, MOVES);

  await page.getByRole('radio', { name: 'Move 16: Left foot down to crimp' }).waitFor();
  await page.getByRole('radio', { name: 'Move 17: Match left hand' }).waitFor();
  assert.equal(await page.evaluate('touchCount'), 34);
});

test('a start and 16 moves on bare rock take 21 gestures', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);

  await mapMoves(page, wall, MOVES);

  await page.getByRole('radio', { name: 'Move 17: Match left hand' }).waitFor();
  assert.equal(await page.evaluate('touchCount'), 21);
});

test('a pinch that starts on a limb zooms and moves nothing', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);
  await mapMoves(page, wall, []);
  const [hand, above, foot, below] = await Promise.all(
    [4, 8, 3, 1].map((index) => wall.getPagePoint(HOLDS[index])),
  );

  await sendStrokes(page, [
    [hand, above],
    [foot, below],
  ]);

  await page.getByRole('button', { name: 'Reset view' }).waitFor();
  assert.equal(await getSelectedMove(page).getAttribute('aria-label'), 'Move 1: Start');
});

test('a second finger cancels a limb drag', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);
  await mapMoves(page, wall, []);
  const [start, middle, end] = await Promise.all(
    [4, 6, 8].map(async (index) => ({ id: 0, ...(await wall.getPagePoint(HOLDS[index])) })),
  );
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouches('touchStart', start);
  await sendTouches('touchMove', middle);
  await sendTouches('touchMove', end);
  await sendTouches('touchStart', end, { ...start, id: 1 });
  await sendTouches('touchEnd');
  await wall.drag(HOLDS[1], HOLDS[3]);

  assert.equal(await getSelectedMove(page).getAttribute('aria-label'), 'Move 2: Right foot up');
});

test('a long press drags a move along the strip', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);
  await mapMoves(page, wall, MOVES.slice(0, 2));
  const box = await getSelectedMove(page).boundingBox();
  const from = { x: box.x + 40, y: box.y + 20 };

  await sendStrokes(page, [[from, { ...from, x: from.x - box.width }]], 600);

  assert.equal(await getSelectedMove(page).getAttribute('aria-label'), 'Move 2: Left hand up');
});

test('a swipe scrolls the strip', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);
  await mapMoves(page, wall, MOVES.slice(0, 8));
  const y = (await getSelectedMove(page).boundingBox()).y + 20;

  await sendStrokes(page, [
    [
      { x: 40, y },
      { x: 320, y },
    ],
  ]);

  const startBox = await page.getByRole('radio', { name: 'Move 1: Start' }).boundingBox();
  assert.ok(startBox.x >= 0);
});

test('selecting a hold leaves it under the finger', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);
  await wall.tap(HOLDS[4]);
  await tapControl(page, 'Select', 'radio');
  await page.getByText('Nothing selected').waitFor();
  const expectedPoint = await wall.getPagePoint(HOLDS[4]);

  await wall.tap(HOLDS[4]);
  await page.getByRole('button', { name: 'Delete hold' }).waitFor();

  assert.deepEqual(await wall.getPagePoint(HOLDS[4]), expectedPoint);
});

test('a double tap on a sheet that closes slowly places no hold', async (testContext) => {
  const { page, wall } = await openWallEditor(testContext);
  await tapControl(page, /Photo$/);
  await page.evaluate(`addEventListener('click', () => setTimeout(() => {
    for (const endMs = Date.now() + 600; Date.now() < endMs; );
  }), { once: true, capture: true })`);

  await doubleTapControl(page, 'Close');
  await wall.tap(HOLDS[4]);
  await tapControl(page, 'Undo');

  await page.getByText('0 holds').waitFor();
});
