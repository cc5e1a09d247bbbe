import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chooseFile, openPreview, tapControl } from './support/preview';
import { shareClimbFile, toUnrelatedFile } from './support/shareClimbFile';

const LONGEST_NAME = 'Where the wild walls wander west of the Wetterhorn '.repeat(2);

async function openSample(testContext, name: RegExp, viewport = { width: 320, height: 568 }) {
  const page = await openPreview(testContext, '/?sample', { viewport, reducedMotion: 'reduce' });
  await tapControl(page, name);
  return page;
}

test('Compare gives its walls over a third of a small phone', async (testContext) => {
  const page = await openSample(testContext, /^Blue Streak/);

  await tapControl(page, 'Compare');

  const { height } = await page.getByRole('slider', { name: 'Wall of beta A' }).boundingBox();
  assert.ok(height >= 220, `height is ${height}`);
});

test('beside a video, the hint leaves the middle of the wall clear', async (testContext) => {
  const page = await openSample(testContext, /^Pink Tooth/);

  await tapControl(page, /^Static/);

  const { x } = await page.getByText('or', { exact: true }).locator('..').boundingBox();
  assert.ok(x >= 260, `x is ${x}`);
});

test('in landscape, the techniques scroll within the screen', async (testContext) => {
  const page = await openSample(testContext, /^Blue Streak/, { width: 568, height: 320 });

  await tapControl(page, /^Pocket beta/);

  const { y, height } = await page.getByRole('group', { name: 'Technique' }).boundingBox();
  assert.ok(y + height <= 320, `y + height is ${y + height}`);
});

test('Import shows that the walls differ above its buttons, despite a long name', async (testContext) => {
  const page = await openSample(testContext, /^Blue Streak/);
  await tapControl(page, 'Edit Climb');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await tapControl(page, 'Save');
  const file = toUnrelatedFile(await shareClimbFile(page));
  await tapControl(page, 'Back');

  await chooseFile(page, 'Import a .beta file', 'button', file);
  await tapControl(page, 'Add to a climb…');
  await tapControl(page, /^Pink Tooth/);

  const button = await page.getByRole('button', { name: 'Line up by hand' }).boundingBox();
  const notice = await page.getByText('Their wall doesn’t match yours').boundingBox();
  assert.ok(notice.y + notice.height < button.y, `notice.y is ${notice.y}`);
});
