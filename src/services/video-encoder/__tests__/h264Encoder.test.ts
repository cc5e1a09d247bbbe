import { readDecodedPlanes } from '@dev/node/reconstructVideo';

import { markDirtyBlocks } from '../changeDetection';
import { createH264Encoder } from '../h264Encoder';
import { createPair } from '../pairs';
import { reconstructHalf } from '../reconstruction';

const SIZE = { width: 32, height: 32 };
const BLACK = [0, 0, 0, 255];
const RED = [255, 0, 0, 255];

function encodeSolidFrame(encoder, rgba, fields = {}) {
  const frame = {
    isSceneCut: false,
    dirtyRects: [{ x: 0, y: 0, ...SIZE }],
    readPixels: ({ width, height }) =>
      new Uint8Array(width * height * 4).map((_, index) => rgba[index % 4]),
    ...fields,
  };
  return encoder.encodeFrame(frame, async () => undefined);
}

test.each([
  ['luma', 0, 63],
  ['blue chroma', 1, 102],
  ['red chroma', 2, 240],
])('red is reconstructed with the %s of BT.709', async (_, planeIndex, expectedSample) => {
  const encoder = createH264Encoder(SIZE);

  await encodeSolidFrame(encoder, RED);

  const [sample] = readDecodedPlanes(encoder.picture)[planeIndex];
  expect(Math.abs(sample - expectedSample)).toBeLessThanOrEqual(2);
});

test.each([
  ['luma', 0, 1, [16, 63]],
  ['blue chroma', 1, 2, [128, 102]],
  ['red chroma', 2, 2, [128, 240]],
])('the %s of a moving pattern stays close to it', async (_, planeIndex, scale, expected) => {
  const encoder = createH264Encoder(SIZE);
  const isRed = (x, y, shift) => ((x >> 1) + 2 * (y >> 1) + shift) % 5 < 2;

  for (const shift of [3, 2, 1, 0]) {
    const readPixels = ({ y, width, height }) =>
      new Uint8Array(width * height * 4).map((_, index) => {
        const [column, line] = [(index >> 2) % width, Math.floor((index >> 2) / width)];
        return (isRed(column, y + line, shift) ? RED : BLACK)[index % 4];
      });
    await encodeSolidFrame(encoder, BLACK, { readPixels });
  }

  const samples = readDecodedPlanes(encoder.picture)[planeIndex];
  const width = SIZE.width / scale;
  const errors = Array.from(samples, (sample, index) => {
    const [x, y] = [(index % width) * scale, Math.floor(index / width) * scale];
    return Math.abs(sample - expected[Number(isRed(x, y, 0))]);
  });
  expect(Math.max(...errors)).toBeLessThan(24);
});

test('an unchanged frame takes 5 bytes', async () => {
  const encoder = createH264Encoder(SIZE);
  await encodeSolidFrame(encoder, RED);

  const { nalUnit } = await encodeSolidFrame(encoder, RED);

  expect(nalUnit).toHaveLength(5);
});

test('a frame with no dirty area is not read', async () => {
  const encoder = createH264Encoder(SIZE);
  const readPixels = jest.fn();
  await encodeSolidFrame(encoder, RED);

  await encodeSolidFrame(encoder, RED, { dirtyRects: [], readPixels });

  expect(readPixels).not.toHaveBeenCalled();
});

test('a scene cut is a keyframe', async () => {
  const encoder = createH264Encoder(SIZE);
  await encodeSolidFrame(encoder, RED);

  const { isKeyframe } = await encodeSolidFrame(encoder, BLACK, { isSceneCut: true });

  expect(isKeyframe).toBe(true);
});

test('without a cut, every 240th frame is a keyframe', async () => {
  const encoder = createH264Encoder(SIZE);
  const keyframeIndices = [];

  for (let index = 0; index < 500; index += 1) {
    const { isKeyframe } = await encodeSolidFrame(encoder, RED, { dirtyRects: [] });
    if (isKeyframe) keyframeIndices.push(index);
  }

  expect(keyframeIndices).toEqual([0, 240, 480]);
});

test('a size that is not whole macroblocks is refused', () => {
  expect(() => createH264Encoder({ width: 30, height: 32 })).toThrow(
    'size 30 × 32 is not a multiple of 16',
  );
});

test('a dirty area that reaches past the frame marks only the blocks inside', () => {
  const { dirtyMasks } = markDirtyBlocks([{ x: 20, y: -40, width: 90, height: 41 }], SIZE);

  expect([...dirtyMasks]).toEqual([0, 0b110010, 0, 0]);
});

test('a decoded sample outside 0 to 255 is clipped, and leaves the other of its pair alone', () => {
  const decoded = Int32Array.of(createPair(5, 100), createPair(100, 250), 0, 0);

  reconstructHalf(decoded, 0, createPair(-10 * 64, 10 * 64), 0, 0, 0);

  expect([...decoded.subarray(0, 2)]).toEqual([createPair(0, 110), createPair(90, 255)]);
});
