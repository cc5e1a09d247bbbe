import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import {
  chooseFile,
  createPhotoClimb,
  generatePhoto,
  openPreview,
  tapControl,
} from './support/preview';
import { createWallDriver } from './support/touchWall';

// The climber is large enough for the quiz to show the whole wall, as the wall driver requires.
const PHOTO_SIZE = { width: 1200, height: 1600 };
const START = {
  LH: { x: 0.3, y: 0.5 },
  RH: { x: 0.6, y: 0.5 },
  LF: { x: 0.3, y: 0.92 },
  RF: { x: 0.6, y: 0.92 },
};
const FINISH = {
  LH: { x: 0.3, y: 0.25 },
  RH: { x: 0.6, y: 0.15 },
  RF: { x: 0.62, y: 0.7 },
  LF: { x: 0.3, y: 0.6 },
};
const BOLTS = [
  { x: 0.85, y: 0.55 },
  { x: 0.9, y: 0.2 },
];

async function chooseBetaAction(page, label) {
  await tapControl(page, 'More actions for Beta 1');
  await tapControl(page, label);
}

async function startSection(page, name) {
  await page.getByLabel('Edit move').tap();
  await tapControl(page, 'Start a section here');
  await page.getByLabel('Section name').fill(name);
  await tapControl(page, 'Save');
}

async function clipBolt(page, wall, bolt) {
  await page.getByLabel('Clip', { exact: true }).tap();
  await wall.tap(bolt);
}

async function mapRoute(page, wall) {
  await createPhotoClimb(page, 'Project', await generatePhoto(page, PHOTO_SIZE));
  await tapControl(page, 'Protection', 'radio');
  for (const bolt of BOLTS) await wall.tap(bolt);
  await tapControl(page, 'Moves', 'tab');
  for (const point of Object.values(START)) await wall.tap(point);
  await startSection(page, 'Slab');
  await wall.drag(START.RF, FINISH.RF);
  await clipBolt(page, wall, BOLTS[0]);
  await wall.drag(START.LH, FINISH.LH);
  await startSection(page, 'Crux');
  await wall.drag(START.RH, FINISH.RH);
  await clipBolt(page, wall, BOLTS[1]);
  await wall.drag(START.LF, FINISH.LF);
  await startSection(page, 'Exit');
  await tapControl(page, 'Back');
}

/** The next `count` move captions that differ from the one before. */
function recordMoveCaptions(page, count) {
  return page.evaluate(async (captionCount) => {
    const captions = [];
    while (captions.length < captionCount) {
      await new Promise(requestAnimationFrame);
      const [caption] = document.body.innerText.match(/Move \d of \d/);
      if (caption !== captions.at(-1)) captions.push(caption);
    }
    return captions;
  }, count);
}

/** From Climb Detail. Returns the backup of the only climb. */
async function backUpClimb(page) {
  await tapControl(page, 'Back');
  await tapControl(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapControl(page, /^Back up all climbs/);
  const buffer = await readFile(await (await download).path());
  await page.close();
  return { name: 'Project.beta', mimeType: 'application/zip', buffer };
}

/** Returns the page of a new phone, at the Climb Detail of the backup's climb. */
async function restoreBackup(testContext, backupFile) {
  const page = await openPreview(testContext);
  await chooseFile(page, 'Import a .beta file', 'button', backupFile);
  await tapControl(page, 'Import');
  return page;
}

async function logFall(page, point, note) {
  await tapControl(page, 'Log attempt');
  await page.getByLabel('Note (optional)').fill(note);
  await createWallDriver(page, PHOTO_SIZE).tap(point);
  await page.getByText(/^Fell at move/).waitFor();
  await tapControl(page, 'Fell');
  await page.getByRole('button', { name: 'Edit Wall' }).waitFor();
}

let routeBackup;

/** The route is mapped once, by whichever test runs first. Each test restores its own copy. */
async function openRoute(testContext) {
  if (!routeBackup) {
    const page = await openPreview(testContext);
    await mapRoute(page, createWallDriver(page, PHOTO_SIZE));
    routeBackup = await backUpClimb(page);
  }
  return restoreBackup(testContext, routeBackup);
}

test('Playback loops only the crux', async (testContext) => {
  const page = await openRoute(testContext);

  await tapControl(page, 'Play Beta 1');
  await tapControl(page, 'Loop', 'checkbox');
  await tapControl(page, 'Crux (moves 3–4)');
  await page.getByRole('button', { name: 'Pause' }).waitFor();

  assert.deepEqual(
    new Set(await recordMoveCaptions(page, 4)),
    new Set(['Move 3 of 5', 'Move 4 of 5']),
  );
});

test('a quiz with one miss lists that move', async (testContext) => {
  const page = await openRoute(testContext);
  const wall = createWallDriver(page, PHOTO_SIZE);

  await chooseBetaAction(page, 'Test me');
  await tapControl(page, 'Whole beta');
  await wall.drag(START.RF, FINISH.RF);
  await wall.tap(BOLTS[0]);
  await wall.drag(START.RH, FINISH.RH);
  await tapControl(page, 'Continue');
  await wall.drag(START.RH, FINISH.RH);
  await wall.tap(BOLTS[1]);
  await wall.drag(START.LF, FINISH.LF);
  await page.getByText('3 of 4 right').waitFor();

  assert.equal(await page.getByText('Left hand up').filter({ visible: true }).count(), 1);
});

test('a tap on the wall logs a fall at the move to that point', async (testContext) => {
  const page = await openRoute(testContext);

  await logFall(page, FINISH.RH, '');

  assert.match(
    await page.getByRole('button', { name: /^Beta 1/ }).innerText(),
    /High point: move 4/,
  );
});

test('a restored backup has the attempts', async (testContext) => {
  const page = await openRoute(testContext);
  await logFall(page, FINISH.RH, 'Foot slipped');
  await tapControl(page, 'Log attempt');
  await tapControl(page, 'Sent');
  await page.getByRole('button', { name: 'Sent 2 attempts' }).waitFor();

  const newPhone = await restoreBackup(testContext, await backUpClimb(page));

  await chooseBetaAction(newPhone, 'Attempts');
  await newPhone.getByText('Foot slipped').waitFor();
  assert.deepEqual(await newPhone.getByText(/^(Sent|Fell .*) · /).allInnerTexts(), [
    'Sent · Today',
    'Fell at move 4 · Today',
  ]);
});

test('a restored backup has the clips', async (testContext) => {
  const page = await openRoute(testContext);

  await chooseBetaAction(page, 'Rack');
  await page.getByText('2 quickdraws').waitFor();

  assert.deepEqual(await page.getByText(/^Bolt \d/).allInnerTexts(), [
    'Bolt 1 · Slab',
    'Bolt 2 · Crux',
  ]);
});

test('a restored backup has the sections', async (testContext) => {
  const page = await openRoute(testContext);

  await chooseBetaAction(page, 'Test me');
  await page.getByText('Whole beta').waitFor();

  assert.deepEqual(await page.getByText(/\(moves? \d/).allInnerTexts(), [
    'Slab (moves 1–2)',
    'Crux (moves 3–4)',
    'Exit (move 5)',
  ]);
});
