import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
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

/** The file with another climb id, which no stored climb has. */
export function toUnrelatedFile(file) {
  const entries = unzipSync(file.buffer);
  const manifest = strFromU8(entries['manifest.json']);
  entries['manifest.json'] = strToU8(
    manifest.replaceAll(`"${JSON.parse(manifest).climb.id}"`, '"other"'),
  );
  return { ...file, name: 'other.beta', buffer: Buffer.from(zipSync(entries)) };
}
