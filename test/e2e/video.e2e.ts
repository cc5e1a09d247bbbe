import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { readVideoTrack } from '@/services/readVideoTrack';
import { createNodeFileStore } from '@dev/node/nodeFileStore';

import {
  chooseFile,
  createPhotoClimb,
  generatePhoto,
  openPreview,
  reloadPreview,
  tapControl,
} from './support/preview';
import { createWallDriver, sendStrokes } from './support/touchWall';

const FRAME_SIZE = { width: 240, height: 320 };
const FRAME_COUNT = 200;
// Each frame shows its number in binary, as eight vertical bars. It has B-frames and one key frame.
const CLIP_SOURCE =
  "color=s=240x320:r=30000/1001,geq=lum='255*mod(floor(N/pow(2,floor(X/30))),2)':cb=128:cr=128";
const START_POINTS = [
  { x: 0.5, y: 0.6 },
  { x: 0.7, y: 0.6 },
  { x: 0.5, y: 0.8 },
  { x: 0.7, y: 0.8 },
];
const MOVE_POINTS = [
  { x: 0.5, y: 0.48 },
  { x: 0.7, y: 0.4 },
];
const MOVE_FRAMES = [21, 80, 141];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-video-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function generateNumberedClip() {
  const clipPath = path.join(outputDirectory, 'numbered.mp4');
  const options = `-v error -y -f lavfi -i ${CLIP_SOURCE} -frames:v ${FRAME_COUNT} -sc_threshold 0 -pix_fmt yuv420p`;
  execFileSync('ffmpeg', [...options.split(' '), clipPath]);
  return clipPath;
}

/** The number on the displayed frame, once the video is paused and has finished seeking. */
async function readFrameNumber(page) {
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video?.paused && !video.seeking && video.currentTime > 0;
  });
  return page.evaluate(() => {
    const context = new OffscreenCanvas(240, 1).getContext('2d');
    context.drawImage(document.querySelector('video'), 0, 0);
    let frameNumber = 0;
    for (let bit = 0; bit < 8; bit += 1) {
      if (context.getImageData(bit * 30 + 15, 0, 1, 1).data[0] > 128) frameNumber += 2 ** bit;
    }
    return frameNumber;
  });
}

/** Drags the timeline to a few frames before `frameNumber`, and steps from there. */
async function goToFrame(page, frameNumber) {
  const box = await page.getByRole('slider', { name: 'Position in the video' }).boundingBox();
  const y = box.y + box.height / 2;
  const x = box.x + 7 + ((box.width - 14) * (frameNumber - 3)) / FRAME_COUNT;
  await sendStrokes(page, [
    [
      { x: box.x + box.width / 2, y },
      { x, y },
    ],
  ]);
  for (let frame = await readFrameNumber(page); frame < frameNumber; frame += 1) {
    await tapControl(page, 'Next frame');
    assert.equal(await readFrameNumber(page), frame + 1);
  }
}

test('the track of a rotated clip has its upright size', async () => {
  const bytes = readFileSync(generateNumberedClip());
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    bytes.writeInt32BE(value << 16, matrixOffset + 4 * index),
  );
  writeFileSync(path.join(outputDirectory, 'rotated.mp4'), bytes);

  const track = await readVideoTrack(createNodeFileStore(outputDirectory), 'rotated.mp4');

  assert.deepEqual(track.size, { width: 320, height: 240 });
});

test('the track of a variable-rate clip has the time of each frame', async () => {
  const options = '-v error -y -f lavfi -i testsrc=r=25,setpts=N*N -frames:v 5 -fps_mode vfr';
  execFileSync('ffmpeg', [...options.split(' '), path.join(outputDirectory, 'variable.mp4')]);

  const track = await readVideoTrack(createNodeFileStore(outputDirectory), 'variable.mp4');

  assert.deepEqual(track.frameTimesMs, [0, 40, 160, 360, 640]);
});

test('a beta that is mapped beside a numbered clip', async (testContext) => {
  const page = await openPreview(testContext);
  const wall = createWallDriver(page, FRAME_SIZE);
  await createPhotoClimb(page, 'Roof', await generatePhoto(page, FRAME_SIZE));
  await tapControl(page, 'Back');
  await tapControl(page, 'Media', 'tab');
  await tapControl(page, 'Add video');
  await chooseFile(page, 'Library', 'button', generateNumberedClip());
  await tapControl(page, 'More actions for Video 1');
  await tapControl(page, 'Link to a beta');
  await tapControl(page, 'Map a new beta');
  await readFrameNumber(page);
  await goToFrame(page, MOVE_FRAMES[0]);
  for (const point of START_POINTS) await wall.tap(point);
  for (const [index, point] of MOVE_POINTS.entries()) {
    await goToFrame(page, MOVE_FRAMES[index + 1]);
    await wall.tap(point);
  }

  await testContext.test('shows the frame of the selected move in the editor', async () => {
    for (const [index, expectedFrame] of MOVE_FRAMES.entries()) {
      await tapControl(page, new RegExp(`^Move ${index + 1}`), 'radio');
      assert.equal(await readFrameNumber(page), expectedFrame);
    }
  });

  await testContext.test(
    'stops on the frame of each move in Playback, after a reload',
    async () => {
      await reloadPreview(page);
      await tapControl(page, /^Roof/);
      await tapControl(page, 'Play Beta 1');
      assert.equal(await readFrameNumber(page), MOVE_FRAMES[0]);
      for (const expectedFrame of MOVE_FRAMES.slice(1)) {
        await tapControl(page, 'Next move');
        assert.equal(await readFrameNumber(page), expectedFrame);
      }
    },
  );

  await testContext.test('leaves no player behind when the video is closed at once', async () => {
    await tapControl(page, 'Back');
    await tapControl(page, 'Media', 'tab');
    await tapControl(page, /^Play Video 1/);
    await tapControl(page, 'Back');
    assert.equal(await page.locator('video').count(), 0);
  });
});
