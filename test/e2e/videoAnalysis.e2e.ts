import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { chooseFile, openPreview, tapControl } from './support/preview';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-analysis-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function generateEmptyClip() {
  const clipPath = path.join(outputDirectory, 'empty.mp4');
  const options = '-v error -f lavfi -i smptebars=s=360x640:d=2 -pix_fmt yuv420p';
  execFileSync('ffmpeg', [...options.split(' '), clipPath]);
  return clipPath;
}

test('the analysis of a clip with no person', async (testContext) => {
  const page = await openPreview(testContext, '/', { reducedMotion: 'reduce' });
  await tapControl(page, 'Create a climb');
  await chooseFile(page, 'Video', 'radio', generateEmptyClip());
  await tapControl(page, 'Next frame');

  await testContext.test('finds no climber with the bundled model', async () => {
    await page.getByTestId('video').tap();
    await page.getByText('No one is at that spot').waitFor();
  });

  await testContext.test('offers mapping by hand beside the video', async () => {
    await tapControl(page, 'Map by hand');
    await page.getByRole('button', { name: 'Enlarge the video' }).waitFor();
  });
});
