import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPreview, tapControl } from './support/preview';
import { sendStrokes } from './support/touchWall';

async function playSampleRoute(testContext) {
  const page = await openPreview(testContext, '/?sample');
  await tapControl(page, /Sport, 7a\+/);
  await tapControl(page, 'Play Pocket beta');
  await page.getByText(/^Move 1 of/).waitFor();
  return page;
}

test('a pinch disables the automatic viewport of a long route, and one button enables it', async (testContext) => {
  const page = await playSampleRoute(testContext);
  await tapControl(page, 'Next move');

  await sendStrokes(page, [
    [
      { x: 170, y: 300 },
      { x: 70, y: 300 },
    ],
    [
      { x: 220, y: 300 },
      { x: 320, y: 300 },
    ],
  ]);
  await tapControl(page, 'Follow climber');

  await page.getByRole('button', { name: 'Follow climber' }).waitFor({ state: 'detached' });
});

test('dragging the scrubber to its end shows the last move', async (testContext) => {
  const page = await playSampleRoute(testContext);
  const scrubber = page.getByRole('slider', { name: 'Go to move' });
  await scrubber.tap();
  const { x, y, width, height } = await scrubber.boundingBox();
  const centerY = y + height / 2;

  await sendStrokes(page, [
    [
      { x: x + width / 2, y: centerY },
      { x: x + width, y: centerY },
    ],
  ]);

  await page.getByText(/^Move (\d+) of \1$/).waitFor();
  assert.ok(await page.getByRole('button', { name: 'Next move' }).isDisabled());
});
