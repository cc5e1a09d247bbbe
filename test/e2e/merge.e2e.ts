import assert from 'node:assert/strict';
import { test } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';

import { getDistance } from '@/domain/geometry';

import {
  chooseFile,
  createPhotoClimb,
  generatePhoto,
  openPreview,
  tapControl,
} from './support/preview';
import { shareClimbFile } from './support/shareClimbFile';
import { createWallDriver } from './support/touchWall';

const PHOTO_SIZE = { width: 900, height: 1200 };
const HOLDS = [0.88, 0.76, 0.64, 0.52, 0.4, 0.28].flatMap((y) => [
  { x: 0.4, y },
  { x: 0.75, y },
]);
const ZOOM_ANIMATION_MS = 400;
const MAX_TAP_ERROR = 0.04;
/** A crop is rounded to whole pixels. */
const MAX_MERGE_ERROR = 0.002;

/** `origin` is the top left corner of the phone's crop, on the original photo. */
function createPhone(page, origin = { x: 0, y: 0 }) {
  const toCanvasPoint = ({ x, y }) => ({
    x: (x - origin.x) / (1 - origin.x),
    y: (y - origin.y) / (1 - origin.y),
  });
  return { page, wall: createWallDriver(page, PHOTO_SIZE), toCanvasPoint };
}

async function readManifest(page) {
  const { buffer } = await shareClimbFile(page);
  return JSON.parse(strFromU8(unzipSync(buffer)['manifest.json']));
}

function getStartHolds(betaIndex) {
  return HOLDS.slice(2 * betaIndex, 2 * betaIndex + 2);
}

/** From the Wall Editor to Climb Detail: marks two new holds, and starts a new beta on them. */
async function addBeta({ page, wall, toCanvasPoint }, betaIndex) {
  const points = getStartHolds(betaIndex).map(toCanvasPoint);
  async function tapPoints() {
    for (const point of points) {
      const resetButton = page.getByRole('button', { name: 'Reset view' });
      if (await resetButton.isVisible()) {
        await resetButton.tap();
        await page.waitForTimeout(ZOOM_ANIMATION_MS);
      }
      await wall.tap(point);
    }
  }
  await tapPoints();
  await tapControl(page, 'Back');
  await tapControl(page, 'New Beta');
  await tapPoints();
  await tapControl(page, 'Back');
}

async function sendClimb(sender, recipient, action) {
  const file = await shareClimbFile(sender.page);
  await tapControl(sender.page, 'Back');
  await chooseFile(recipient.page, 'Import a .beta file', 'button', file);
  await tapControl(recipient.page, action);
}

/** Returns the phone with its new canvas. */
async function cropPhoto({ page, wall }) {
  await tapControl(page, 'Edit Wall');
  await tapControl(page, 'Add/Replace Photo');
  await tapControl(page, 'Crop and rotate');
  await page.getByRole('button', { name: 'Rotate left' }).waitFor();
  // The crop screen has a margin, so its corner handle is inside the driver's corner.
  await wall.drag({ x: 0.07, y: 0.07 }, { x: 0.2, y: 0.2 });
  await tapControl(page, 'Apply');
  await page.getByRole('tab', { name: 'Holds' }).waitFor();
  await tapControl(page, 'Back');
  return createPhone(page, (await readManifest(page)).photoAlignment.fromPoints[0]);
}

/** The two start holds of each beta in turn. */
async function readStartHolds({ page }) {
  const { holds, betas, moves, limbs } = await readManifest(page);
  assert.deepEqual([betas.length, holds.length], [6, 12]);
  return betas.flatMap((beta) => {
    const move = moves.find(({ betaId }) => betaId === beta.id);
    return holds.filter(({ id }) =>
      limbs.some(({ moveId, holdId }) => moveId === move.id && holdId === id),
    );
  });
}

function assertPointsClose(points, expectedPoints, maxDistance) {
  expectedPoints.forEach((expected, index) => {
    const distance = getDistance(points[index], expected);
    assert.ok(distance <= maxDistance, `Point ${index} is ${distance} off`);
  });
}

test('a climb passed back and forth three times, and cropped once, keeps every beta on its holds', async (testContext) => {
  const owner = createPhone(await openPreview(testContext));
  let friend = createPhone(await openPreview(testContext));
  await createPhotoClimb(owner.page, 'Roof', await generatePhoto(owner.page, PHOTO_SIZE));

  for (const round of [0, 1, 2]) {
    if (round > 0) await tapControl(owner.page, 'Edit Wall');
    await addBeta(owner, 2 * round);
    await sendClimb(owner, friend, round === 0 ? 'Import' : 'Add to mine');
    if (round === 0) friend = await cropPhoto(friend);
    await tapControl(friend.page, 'Edit Wall');
    await addBeta(friend, 2 * round + 1);
    await sendClimb(friend, owner, 'Add to mine');
  }

  await tapControl(friend.page, /^Roof/);
  const ownerHolds = await readStartHolds(owner);
  assertPointsClose(ownerHolds, HOLDS, MAX_TAP_ERROR);
  assertPointsClose(
    await readStartHolds(friend),
    ownerHolds.map(friend.toCanvasPoint),
    MAX_MERGE_ERROR,
  );
});
