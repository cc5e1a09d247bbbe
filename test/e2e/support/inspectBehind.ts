import type { Page } from 'playwright-core';

import { tapControl } from './preview';

/** Called once each screen, sheet or dialog is open. */
export type Inspect = (name: string) => Promise<void>;

/** Opens something with the named control, inspects it, and closes it again. */
export async function inspectBehind(
  page: Page,
  inspect: Inspect,
  opener: string | RegExp,
  closer: string | RegExp,
) {
  await tapControl(page, opener);
  await inspect(String(opener).replace(/\W+/g, ' ').trim());
  await tapControl(page, closer);
}
