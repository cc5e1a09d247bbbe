import assert from 'node:assert/strict';
import { test } from 'node:test';

import axe from 'axe-core';

import { openPreview } from './support/preview';
import { waitForFrames } from './support/touchWall';
import { visitScreens } from './support/visitScreens';

test('axe finds no serious issue on any screen, in either theme', async (testContext) => {
  const page = await openPreview(testContext, '/', { reducedMotion: 'reduce' });
  const issues = [];

  await visitScreens(page, async (screenName) => {
    await page.evaluate(`if (!window.axe) { ${axe.source} }`);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForFrames(page);
      const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
      for (const { id, nodes } of violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      )) {
        issues.push(
          `${screenName}, ${colorScheme}: ${id} at ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
      }
    }
  });

  assert.deepEqual(issues, []);
});
