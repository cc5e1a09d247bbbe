import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createPhotoClimb,
  generatePhoto,
  openPreview,
  reloadPreview,
  tapControl,
} from './support/preview';
import { createWallDriver, sendStrokes } from './support/touchWall';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const HOLDS = [
  { x: 0.4, y: 0.55 },
  { x: 0.6, y: 0.55 },
  { x: 0.35, y: 0.85 },
  { x: 0.6, y: 0.88 },
  { x: 0.45, y: 0.35 },
];

test('a beta mapped on a photo plays back after a reload', async (testContext) => {
  const page = await openPreview(testContext);
  await createPhotoClimb(page, 'Arête', await generatePhoto(page, PHOTO_SIZE));
  const wall = createWallDriver(page, PHOTO_SIZE);

  for (const hold of HOLDS) await wall.tap(hold);
  await tapControl(page, 'Crimp', 'radio');
  await tapControl(page, 'Moves', 'tab');
  for (const hold of HOLDS.slice(0, 4)) await wall.tap(hold);
  await tapControl(page, 'Add move');
  await tapControl(page, /^Right foot:/, 'radio');
  await tapControl(page, 'Let go');
  await tapControl(page, /^Left hand:/, 'radio');
  await wall.tap(HOLDS[4]);
  await reloadPreview(page);
  await tapControl(page, /^Arête/);
  await tapControl(page, 'Play Beta 1');
  await tapControl(page, 'Play');
  await page.getByText('Move 2 of 2').waitFor();

  assert.ok(await page.getByText('Left hand up to crimp, right foot lets go').isVisible());
  assert.equal(await page.getByText('The wall photo is missing').count(), 0);
});

test('the sample address loads a boulder and a route with two betas each', async (testContext) => {
  const page = await openPreview(testContext, '/?sample');
  await page.getByRole('button', { name: /Boulder, V4/ }).waitFor();
  await page.getByRole('button', { name: /Sport, 7a\+/ }).waitFor();

  assert.equal(await page.getByText('2 betas').count(), 2);
});

test('a long press on a card leaves its menu open', async (testContext) => {
  const page = await openPreview(testContext, '/?sample');
  const card = page.getByRole('button', { name: /Boulder, V4/ });
  await card.tap({ trial: true });
  const { x, y } = await card.boundingBox();
  const point = { x: x + 60, y: y + 90 };

  await sendStrokes(page, [[point, point]], 1500);

  await page.getByRole('dialog').waitFor();
  assert.equal(await page.getByRole('dialog').getAttribute('aria-label'), 'Pink Tooth');
});
