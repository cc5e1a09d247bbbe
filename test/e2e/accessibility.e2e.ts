import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findAxeIssues } from './support/findAxeIssues';
import { openPreview } from './support/preview';
import { visitScreens } from './support/visitScreens';

test('axe finds no serious issue on any screen, in either theme', async (testContext) => {
  const page = await openPreview(testContext, '/', {
    reducedMotion: 'reduce',
    permissions: ['microphone'],
  });
  const issues = [];

  await visitScreens(page, async (screenName) => {
    for (const issue of await findAxeIssues(page)) issues.push(`${screenName}, ${issue}`);
  });

  assert.deepEqual(issues, []);
});
