import assert from 'node:assert/strict';
import { test } from 'node:test';

import { doubleTapControl, openPreview, tapControl } from './support/preview';

test('a control that appears under the finger ignores the second tap of a double tap', async (testContext) => {
  const page = await openPreview(testContext, '/?sample');
  await page
    .getByRole('button', { name: /Boulder/ })
    .first()
    .tap();

  // The second tap lands on the menu, or on the scrim that would close it.
  await doubleTapControl(page, /^More actions for/);
  await tapControl(page, 'Test me');
  await page.getByText('What’s move 2?').waitFor({ state: 'attached' });
  if (await page.getByRole('dialog').isVisible()) await tapControl(page, 'Close');
  await tapControl(page, 'Show');
  // The second tap lands on the next question's Show.
  await doubleTapControl(page, 'Continue');

  assert.ok(await page.getByText('What’s move 3?').isVisible());
});
