import { buildBox, buildMovieHeader, buildVideoFile } from '@test/support/buildVideoFile';
import { createTestDevice } from '@test/support/testDevice';

import { readVideoInfo } from '../videoMetadata';

const MOVIE_HEADER = buildMovieHeader(1000);

let files;

beforeEach(async () => {
  ({ files } = (await createTestDevice()).services);
});

async function readInfo(...boxes) {
  await files.writeBytes('video', Buffer.concat(boxes));
  return readVideoInfo(files, 'video');
}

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
