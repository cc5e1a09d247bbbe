import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import {
  chooseFile,
  createPhotoClimb,
  generatePhoto,
  openPreview,
  tapControl,
} from './support/preview';
import { readDisplayedVideo } from './support/readDisplayedVideo';
import { createWallDriver } from './support/touchWall';

const PHOTO_SIZE = { width: 600, height: 800 };
const HOLD = { x: 0.5, y: 0.4 };
const VIDEO_ARGUMENTS =
  '-v error -f lavfi -i testsrc=d=3:r=10 -f srt -i - -c:s mov_text -pix_fmt yuv420p -metadata location=+48.4046+002.6921/';
const GPS_SUBTITLES = '1\n00:00:01,000 --> 00:00:02,000\nGPS 48.4046 2.6921\n';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-media-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function readTags(videoPath) {
  return execFileSync('ffprobe', ['-v', 'error', '-show_entries', 'format_tags', videoPath], {
    encoding: 'utf8',
  });
}

async function openNewClimb(testContext) {
  const page = await openPreview(testContext, '/', { permissions: ['microphone'] });
  await createPhotoClimb(page, 'Roof', await generatePhoto(page, PHOTO_SIZE));
  return page;
}

for (const extension of ['mp4', 'mov']) {
  test(`an attached ${extension} video plays, and has lost its location`, async (testContext) => {
    const videoPath = path.join(outputDirectory, `send.${extension}`);
    execFileSync('ffmpeg', [...VIDEO_ARGUMENTS.split(' '), videoPath], { input: GPS_SUBTITLES });
    assert.match(readTags(videoPath), /48\.4046/);
    const page = await openNewClimb(testContext);

    await tapControl(page, 'Back');
    await tapControl(page, 'Media', 'tab');
    await tapControl(page, 'Add video');
    await chooseFile(page, 'Library', 'button', videoPath);
    await page.getByText('0:03').waitFor();
    await tapControl(page, /^Play Video 1/);
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);

    const storedBytes = await readDisplayedVideo(page);
    writeFileSync(videoPath, storedBytes);
    assert.doesNotMatch(readTags(videoPath), /48\.4046/);
    assert.equal(storedBytes.includes('48.4046'), false);
  });
}

test('a voice note recorded on a hold plays from Playback', async (testContext) => {
  const page = await openNewClimb(testContext);
  const wall = createWallDriver(page, PHOTO_SIZE);
  await wall.tap(HOLD);
  await tapControl(page, 'Select', 'radio');
  await wall.tap(HOLD);
  await tapControl(page, 'Media', 'tab');

  await tapControl(page, 'Record');
  await page.getByText(/Recording 0:0[3-9] of 2:00/).waitFor();
  await tapControl(page, 'Moves', 'tab');
  await page.getByRole('button', { name: 'Add move' }).waitFor();
  await wall.tap(HOLD);
  await tapControl(page, 'Play');
  await tapControl(page, /^Play Voice note 1/);

  await page
    .getByRole('button', { name: /^Stop Voice note 1/ })
    .getByText(/0:0[1-9]/)
    .waitFor();
  const finishedNote = page.getByRole('button', { name: /^Play Voice note 1/ });
  assert.match(await finishedNote.innerText(), /0:\d\d/);
});

test('the Wall Editor draws the picked photo', async (testContext) => {
  const page = await openPreview(testContext);
  await createPhotoClimb(page, 'Roof', await generatePhoto(page, { width: 3000, height: 4000 }));
  await page.getByLabel('Loading').first().waitFor({ state: 'hidden' });
  await tapControl(page, 'Select', 'radio');

  const input = await page.screenshot({ clip: { x: 150, y: 200, width: 100, height: 100 } });
  const options = '-v error -i - -vf scale=1:1 -pix_fmt gray -f rawvideo -';
  const [brightness] = execFileSync('ffmpeg', options.split(' '), { input });
  assert.ok(brightness > 100 && brightness < 160, `brightness is ${brightness}`);
});
