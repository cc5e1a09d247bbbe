import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { waitForFrames } from './touchWall';

/** The serious and critical violations on the open screen, in both themes. */
export async function findAxeIssues(page: Page) {
  const issues = [];
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page);
    const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
    for (const { id, nodes } of violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact),
    )) {
      issues.push(`${colorScheme}: ${id} at ${nodes[0].html} ${nodes[0].failureSummary}`);
    }
  }
  return issues;
}
