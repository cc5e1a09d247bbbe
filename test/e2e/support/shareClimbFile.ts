import { readFileSync } from 'node:fs';

import type { Download, Page } from 'playwright-core';

import { tapControl } from './preview';

/** The download as a file for `chooseFile`. */
export async function readDownload(download: Download) {
  const buffer = readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** Shares the climb from Climb Detail. */
export async function shareClimbFile(page: Page) {
  await tapControl(page, 'Share');
  const download = page.waitForEvent('download');
  await tapControl(page, /^Share (file|with videos)/);
  return readDownload(await download);
}
