import { unzipSync, zipSync } from 'fflate';
import type { Page } from 'playwright-core';

import { type Inspect, inspectBehind } from './inspectBehind';
import { chooseFile, tapControl } from './preview';
import { readDownload, toUnrelatedFile } from './shareClimbFile';

async function importFiles(page: Page, files, expectedButtonName: string) {
  await chooseFile(page, 'Import a .beta file', 'button', files);
  await page.getByRole('button', { name: expectedButtonName }).waitFor();
}

async function visitMissingMedia(page: Page, inspect: Inspect, file) {
  const entries = unzipSync(file.buffer, { filter: ({ name }) => name === 'manifest.json' });
  await importFiles(page, { ...file, buffer: Buffer.from(zipSync(entries)) }, 'Keep both');
  await inspect('Import with missing files');
  await tapControl(page, 'Keep both');
  await tapControl(page, 'Media', 'tab');
  await page.getByRole('button', { name: 'Open Close-up 1, Unavailable' }).waitFor();
  await inspect('Missing media');
  await inspectBehind(page, inspect, 'Open Close-up 1, Unavailable', 'Back');
  await tapControl(page, 'Back');
}

/** From the sample route's Climb Detail to the list. */
export async function visitImportScreens(page: Page, inspect: Inspect) {
  const download = page.waitForEvent('download');
  await inspectBehind(page, inspect, 'Share', /^Share (file|with videos)/);
  const file = await readDownload(await download);
  // Replace asks for confirmation only if the climb has changed since.
  await tapControl(page, 'Edit Climb');
  await page.getByRole('textbox', { name: 'Grade' }).fill('7a');
  await tapControl(page, 'Save');
  await page.getByRole('button', { name: 'Edit Wall' }).waitFor();
  await tapControl(page, 'Back');

  await importFiles(page, file, 'Keep both');
  await inspect('Import of a stored climb');
  await inspectBehind(page, inspect, 'Replace', 'Cancel');
  await tapControl(page, 'Back');

  await importFiles(page, toUnrelatedFile(file), 'Add to a climb…');
  await inspect('Import of a new climb');
  await inspectBehind(page, inspect, 'Add to a climb…', /^Pink Tooth/);
  await page.getByRole('button', { name: 'Line up by hand' }).waitFor();
  await inspect('Import onto another wall');
  await inspectBehind(page, inspect, 'Line up by hand', 'Back');
  await tapControl(page, 'Back');

  const damagedFile = { ...file, name: 'damaged.beta', buffer: Buffer.from('text') };
  await importFiles(page, [file, { ...file, name: 'copy.beta' }, damagedFile], 'Skip');
  await inspect('Batch merge');
  await tapControl(page, 'Add to mine');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await inspect('Batch result');
  await tapControl(page, 'Done');

  await visitMissingMedia(page, inspect, file);
}
