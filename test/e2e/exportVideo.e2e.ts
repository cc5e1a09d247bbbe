import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import { toPixelPoint } from '@/domain/geometry';
import { createRandom } from '@/domain/random';
import { toScreenPoint } from '@/domain/viewport';
import { getCropTransform } from '@/features/export/drawing/drawWall';
import { loadVideoScene } from '@/features/export/drawing/videoScene';
import { exportVideo } from '@/features/export/services/exportVideo';
import { createTaskContext, TaskCancelledError } from '@/services/longTask';
import { getErrorMessage } from '@/strings/getErrorMessage';
import { reconstructVideo } from '@dev/node/reconstructVideo';
import { buildFiveMoveClimb, toExportSource } from '@test/support/exportFixtures';

import { createExportRuntime, runProgram } from './support/nodeExport';

function runFfmpeg(file, outputOptions) {
  return runProgram('ffmpeg', '-v', 'error', '-i', file, ...outputOptions.split(' '), '-');
}

function probeVideo(file, entries) {
  return runProgram(
    'ffprobe',
    '-v',
    'error',
    '-show_entries',
    entries,
    '-of',
    'default=nw=1:nk=1',
    file,
  )
    .toString()
    .trim()
    .split('\n');
}

function hashDecodedFrames(file) {
  return runFfmpeg(file, '-f framemd5')
    .toString()
    .match(/(?<=^0,.*)[0-9a-f]{32}$/gm);
}

async function hashReconstructedFrames(video) {
  const hashes = [];
  await reconstructVideo(video, (planes) => {
    const hash = createHash('md5');
    for (const samples of planes) hash.update(samples);
    hashes.push(hash.digest('hex'));
  });
  return hashes;
}

function createWholeFrame(rgba, size) {
  const readPixels = ({ y, height }) =>
    rgba.slice(y * size.width * 4, (y + height) * size.width * 4);
  return { isSceneCut: false, dirtyRects: [{ x: 0, y: 0, ...size }], readPixels };
}

/** Random colours, whose contrast in frame N is `contrasts[N]`. */
function createNoiseVideo(contrasts) {
  const size = { width: 1280, height: 720 };
  async function renderFrame(frameIndex) {
    const random = createRandom(frameIndex + 1);
    const rgba = new Uint8Array(size.width * size.height * 4).map(
      () => Math.round(random()) * contrasts[frameIndex],
    );
    return createWholeFrame(rgba, size);
  }
  return { size, frameRate: 24, frameCount: contrasts.length, renderFrame };
}

/** Squares of random saturated colours, whose side doubles with each frame. */
function createMosaicVideo() {
  const size = { width: 256, height: 256 };
  async function renderFrame(frameIndex) {
    const random = createRandom(frameIndex + 1);
    const colors = new Uint8Array(256 * 256 * 4).map(() => Math.round(random()) * 255);
    const rgba = colors.map((_, index) => {
      const [x, y] = [(index >> 2) % 256, index >> 10];
      return colors[((y >> frameIndex) * 256 + (x >> frameIndex)) * 4 + (index % 4)];
    });
    return createWholeFrame(rgba, size);
  }
  return { size, frameRate: 24, frameCount: 6, renderFrame };
}

test('the video of five moves', async (testContext) => {
  const runtime = await createExportRuntime(testContext);
  // A small skeleton makes the route long enough for a cut.
  const source = toExportSource(buildFiveMoveClimb({ ...runtime.photoCanvas, skeletonScale: 0.4 }));
  const file = runtime.resolvePath(await exportVideo(runtime, source, createTaskContext()));

  await testContext.test('is 720p H.264 and lasts five seconds', () => {
    const entries = 'stream=codec_name,profile,width,height,avg_frame_rate:format=duration';

    assert.deepEqual(probeVideo(file, entries), [
      'h264',
      'Constrained Baseline',
      '720',
      '1280',
      '24/1',
      '5.000000',
    ]);
  });

  await testContext.test('decodes to the reconstruction of the encoder, bit for bit', async () => {
    let expectedHashes;
    runtime.services.videoEncoder = {
      encodeVideo: async (video) => (expectedHashes = await hashReconstructedFrames(video)),
    };
    await exportVideo(runtime, source, createTaskContext());

    assert.deepEqual(hashDecodedFrames(file), expectedHashes);
  });

  const { cropsByMove, layout, route } = await loadVideoScene(
    runtime,
    source,
    createTaskContext().signal,
  );
  for (const [moveIndex, [limb, target, expectedColor]] of [
    ['RH', { x: 0.6, y: 0.55 }, [0x44, 0x88, 0xff]],
    ['LH', { x: 0.35, y: 0.4 }, [0xff, 0x44, 0x44]],
    ['RF', { x: 0.68, y: 0.72 }, [0x22, 0xc5, 0x5e]],
    ['LF', { x: 0.32, y: 0.7 }, [0xff, 0xcc, 0x00]],
    ['RH', { x: 0.62, y: 0.28 }, [0x44, 0x88, 0xff]],
  ].entries()) {
    await testContext.test(`has ${limb} on its target as second ${moveIndex + 1} ends`, () => {
      const transform = getCropTransform(cropsByMove[moveIndex], layout.wall);
      const { x, y } = toScreenPoint(toPixelPoint(target, route.canvasSize), transform);
      const ringRadius = route.contactsByMove[moveIndex][limb].holdRadius * transform.scale || 13;
      const pixelOnRing = `crop=1:1:${Math.round(x)}:${Math.round(y - ringRadius)}`;
      const lastFrame = `select=eq(n\\,${moveIndex * 24 + 23})`;

      const color = runFfmpeg(
        file,
        `-vf ${lastFrame},format=rgb24,${pixelOnRing} -frames:v 1 -f rawvideo`,
      );

      const errors = expectedColor.map((value, channel) => Math.abs(color[channel] - value));
      assert.ok(Math.max(...errors) < 32, `the colour is ${[...color]}`);
    });
  }
});

test('a video of noise', async (testContext) => {
  const { services, resolvePath } = await createExportRuntime(testContext);
  const video = createNoiseVideo([8, 16, 24, 40, 255, 0]);
  await services.videoEncoder.encodeVideo(video, 'noise.mp4', createTaskContext());
  const file = resolvePath('noise.mp4');

  await testContext.test('decodes to the reconstruction of the encoder, bit for bit', async () => {
    assert.deepEqual(hashDecodedFrames(file), await hashReconstructedFrames(video));
  });

  await testContext.test('has no frame over the size limit of level 3.1', () => {
    assert.ok(Math.max(...probeVideo(file, 'packet=size').map(Number)) <= 345_600);
  });
});

test('a video of saturated colours decodes to the reconstruction, bit for bit', async (testContext) => {
  const { services, resolvePath } = await createExportRuntime(testContext);
  const video = createMosaicVideo();

  await services.videoEncoder.encodeVideo(video, 'mosaic.mp4', createTaskContext());

  assert.deepEqual(
    hashDecodedFrames(resolvePath('mosaic.mp4')),
    await hashReconstructedFrames(video),
  );
});

test('a disk that fills during encoding gives "Not enough space" and no file', async (testContext) => {
  const runtime = await createExportRuntime(testContext);
  const { files } = runtime.services;
  const { openForWriting } = files;
  files.openForWriting = async (path) => ({
    ...(await openForWriting(path)),
    write: () => Promise.reject(new Error('ENOSPC')),
  });

  const result = exportVideo(
    runtime,
    toExportSource(buildFiveMoveClimb(runtime.photoCanvas)),
    createTaskContext(),
  );

  assert.equal(await result.catch(getErrorMessage), 'Not enough space');
  assert.deepEqual(await files.listDirectory('cache/staging'), []);
});

test('cancelling during encoding leaves no file', async (testContext) => {
  const runtime = await createExportRuntime(testContext);
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  };

  const result = exportVideo(
    runtime,
    toExportSource(buildFiveMoveClimb(runtime.photoCanvas)),
    task,
  );

  await assert.rejects(result, TaskCancelledError);
  assert.deepEqual(await runtime.services.files.listDirectory('cache/staging'), []);
});
