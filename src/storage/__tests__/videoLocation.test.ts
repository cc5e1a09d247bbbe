import { buildBox, buildMovieHeader, LOCATION } from '@test/support/buildVideoFile';
import { createTestDevice } from '@test/support/testDevice';

import { removeVideoLocation } from '../videoLocation';

const MOVIE_HEADER = buildMovieHeader(1000);
const FREE_BOX = buildBox('free', Buffer.alloc(LOCATION.length));

/** Its track has two samples in a chunk at offset 10, and one in a chunk at offset 16. */
const MEDIA_DATA = buildBox('mdat', 'vvGGGGvvGGvv');
const TABLES = { stsz: [0, 3, 1, 3, 2], stsc: [2, 1, 2, 1, 2, 1, 1], stco: [2, 10, 16] };

async function removeLocation(...boxes) {
  const { files } = (await createTestDevice()).services;
  await files.writeBytes('video', Buffer.concat(boxes));
  await removeVideoLocation(files, 'video');
  return Buffer.from(await files.readBytes('video'));
}

function buildWordBox(type, ...words) {
  return buildBox(type, Buffer.from(new Uint32Array(words).buffer).swap32());
}

function buildTable([type, values]) {
  return buildWordBox(type, 0, ...values);
}

/** Its id is 2. */
function buildTrack(handlerType, tables = TABLES) {
  const handler = buildBox('hdlr', Buffer.alloc(8), handlerType);
  const sampleTables = buildBox('stbl', ...Object.entries(tables).map(buildTable));
  return buildBox(
    'trak',
    buildWordBox('tkhd', 0, 0, 0, 2),
    buildBox('mdia', handler, buildBox('minf', sampleTables)),
  );
}

test.each([
  ['moov/udta', 'udta', (box) => [buildBox('moov', MOVIE_HEADER, box)]],
  ['moov/meta', 'meta', (box) => [buildBox('moov', box, MOVIE_HEADER)]],
  ['moov/trak/udta', 'udta', (box) => [buildBox('moov', MOVIE_HEADER, buildBox('trak', box))]],
  ['a top-level uuid', 'uuid', (box) => [buildBox('moov', MOVIE_HEADER), box]],
  ['a vendor’s box', 'sefd', (box) => [buildBox('moov', MOVIE_HEADER), box]],
  ['a free box with content', 'free', (box) => [box, buildBox('moov', MOVIE_HEADER)]],
  ['moof/udta', 'udta', (box) => [buildBox('moov', MOVIE_HEADER), buildBox('moof', box)]],
])('%s becomes a zeroed free box, and no other byte changes', async (_path, type, buildBoxes) => {
  const result = await removeLocation(...buildBoxes(buildBox(type, LOCATION)));

  expect(result).toEqual(Buffer.concat(buildBoxes(FREE_BOX)));
});

test.each(['meta', 'camm', 'sbtl'])('a %s track becomes a zeroed free box', async (handlerType) => {
  const track = buildTrack(handlerType, {});

  const result = await removeLocation(buildBox('moov', track));

  expect(result).toEqual(buildBox('moov', buildBox('free', Buffer.alloc(track.length - 8))));
});

test.each([
  ['a size for each sample', {}],
  ['one size for all samples', { stsz: [2, 3] }],
  ['64-bit offsets', { stco: [0], co64: [2, 0, 10, 0, 16] }],
])('the samples of a metadata track with %s are zeroed', async (_name, tables) => {
  const movie = buildBox('moov', buildTrack('meta', { ...TABLES, ...tables }));

  const result = await removeLocation(MEDIA_DATA, movie);

  expect(result.toString('latin1', 8, 20)).toBe('vv\0\0\0\0vv\0\0vv');
});

test.each(['vide', 'soun', 'tmcd'])('a %s track keeps its bytes', async (handlerType) => {
  const video = Buffer.concat([MEDIA_DATA, buildBox('moov', buildTrack(handlerType))]);

  expect(await removeLocation(video)).toEqual(video);
});

test('a chunk beyond the end of the file does not grow the file', async () => {
  const movie = buildBox('moov', buildTrack('meta', { ...TABLES, stco: [1, 1_000_000] }));

  expect(await removeLocation(movie)).toHaveLength(movie.length);
});

test('bytes after the last box become a zeroed free box', async () => {
  const movie = buildBox('moov', MOVIE_HEADER);

  const result = await removeLocation(movie, Buffer.from(`trailer ${LOCATION}`));

  expect(result).toEqual(Buffer.concat([movie, FREE_BOX]));
});

test('a video that was cut short keeps its samples', async () => {
  const video = Buffer.concat([buildBox('moov', MOVIE_HEADER), MEDIA_DATA.subarray(0, -2)]);

  expect(await removeLocation(video)).toEqual(video);
});

test('a file of another format stays as it is', async () => {
  const video = Buffer.from(`webm ${LOCATION}`);

  expect(await removeLocation(video)).toEqual(video);
});

// The fragment is at offset 20, and starts with two bytes of track 1 at offset 8.
test.each([
  ['an absolute offset and a size for each sample', [0x1, 2, 0, 8], [0x301, 2, 2, 99, 1, 99, 3]],
  ['an offset from the fragment and one size', [0x20018, 2, 99, 2], [0x1, 2, -10]],
  ['no offset and the track’s default size', [0, 2], [0, 1]],
])('the samples of a subtitle fragment with %s are zeroed', async (_name, header, run) => {
  const fragment = buildBox(
    'moof',
    buildBox('traf', buildWordBox('tfhd', 0x10, 1, 2), buildWordBox('trun', 0x1, 1, -12)),
    buildBox('traf', buildWordBox('tfhd', ...header), buildWordBox('trun', ...run)),
  );
  const defaults = buildBox('mvex', buildWordBox('trex', 0, 2, 1, 0, 4, 0));

  const result = await removeLocation(
    MEDIA_DATA,
    fragment,
    buildBox('moov', buildTrack('sbtl', {}), defaults),
  );

  expect(result.toString('latin1', 8, 16)).toBe('vv\0\0\0\0vv');
});
