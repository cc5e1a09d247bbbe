import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runProgram } from './support/nodeExport';
import { openPreview, tapControl } from './support/preview';

test('the Export screen of the sample boulder', async (testContext) => {
  const page = await openPreview(testContext, '/?sample');
  await tapControl(page, /^Pink Tooth/);
  await tapControl(page, 'More actions for Static');
  await tapControl(page, 'Export');

  await testContext.test('hands the guide to the print dialog', async () => {
    await tapControl(page, 'Export PDF');
    await tapControl(page, 'Save to device');

    const title = page.frameLocator('iframe[name=print]').locator('h1');
    assert.equal(await title.textContent(), 'Pink Tooth V4');
  });

  for (const [formatName, extension] of [
    ['Video', 'mp4'],
    ['Picture', 'jpg'],
  ]) {
    await testContext.test(`saves a ${formatName} that ffmpeg decodes`, async () => {
      await tapControl(page, formatName, 'radio');
      await tapControl(page, `Export ${formatName.toLowerCase()}`);
      const downloadEvent = page.waitForEvent('download');
      await tapControl(page, 'Save to device');
      const download = await downloadEvent;

      assert.equal(download.suggestedFilename(), `Pink Tooth Static.${extension}`);
      runProgram('ffmpeg', '-v', 'error', '-i', await download.path(), '-f', 'null', '-');
    });
  }
});
