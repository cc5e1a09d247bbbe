import { buildBox, buildMovieHeader, buildVideoFile, LOCATION } from '@test/support/buildVideoFile';
import { createTestDevice } from '@test/support/testDevice';

import { eraseBoxes, readVideoInfo } from '../videoMetadata';

const MOVIE_HEADER = buildMovieHeader(1000);
const FREE_BOX = buildBox('free', Buffer.alloc(LOCATION.length));

let files;

beforeEach(async () => {
  ({ files } = (await createTestDevice()).services);
});

async function readInfo(...boxes) {
  await files.writeBytes('video', Buffer.concat(boxes));
  return readVideoInfo(files, 'video');
}

async function eraseMetadata(...boxes) {
  await eraseBoxes(files, 'video', (await readInfo(...boxes)).metadataBoxes);
  return Buffer.from(await files.readBytes('video'));
}

test.each([
  ['moov/udta', 'udta', (box) => [buildBox('moov', MOVIE_HEADER, box)]],
  ['moov/meta', 'meta', (box) => [buildBox('moov', box, MOVIE_HEADER)]],
  ['moov/trak/udta', 'udta', (box) => [buildBox('moov', MOVIE_HEADER, buildBox('trak', box))]],
  ['a top-level uuid', 'uuid', (box) => [buildBox('moov', MOVIE_HEADER), box]],
])('%s becomes a zeroed free box, and no other byte changes', async (_path, type, buildBoxes) => {
  const result = await eraseMetadata(...buildBoxes(buildBox(type, LOCATION)));

  expect(result).toEqual(Buffer.concat(buildBoxes(FREE_BOX)));
});

test('the movie is found after a box with a 64-bit size', async () => {
  const largeBox = Buffer.from('000000016d6461740000000000000012ffff', 'hex');

  expect(await readInfo(largeBox, buildBox('moov', MOVIE_HEADER))).toMatchObject({
    durationMs: 1000,
  });
});

test('a trailer after the last box is ignored', async () => {
  expect(await readInfo(buildVideoFile(), Buffer.from('vendor trailer'))).toMatchObject({
    durationMs: 75_000,
  });
});

test.each([
  ['isom', 'mp4'],
  ['qt  ', 'mov'],
])('brand %p gets the extension %p', async (brand, extension) => {
  expect(await readInfo(buildVideoFile(brand))).toMatchObject({ extension });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a text file', Buffer.from('This is not a video.')],
  ['a file that ends inside its movie box', buildVideoFile().subarray(0, -4)],
])('%s is not a video', async (_name, bytes) => {
  expect(await readInfo(bytes)).toBeNull();
});
