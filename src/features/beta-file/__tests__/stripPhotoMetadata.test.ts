import { Skia } from '@shopify/react-native-skia';

import { readImageSize } from '@/storage/loadImage';
import { addJpegSegment, buildPng, buildPngChunk } from '@test/support/buildPhotoFile';
import { buildVideoFile, LOCATION } from '@test/support/buildVideoFile';
import { createJpeg } from '@test/support/testDevice';

import { stripPhotoMetadata } from '../rules/stripPhotoMetadata';

const JPEG = Buffer.from(createJpeg({ width: 30, height: 40 }));
const PNG = buildPng(30, 40);

const stripMetadata = (bytes) => stripPhotoMetadata(new Uint8Array(bytes), async () => undefined);

test.each([
  ['the video after a motion photo', Buffer.concat([JPEG, buildVideoFile()]), JPEG],
  ['a second image', Buffer.concat([JPEG, addJpegSegment(JPEG, LOCATION)]), JPEG],
  ['an IPTC segment', addJpegSegment(JPEG, 'Photoshop 3.0\0Fontainebleau', 0xed), JPEG],
  ['a comment', addJpegSegment(JPEG, LOCATION, 0xfe), JPEG],
  ['a PNG text chunk', buildPng(30, 40, buildPngChunk('tEXt', LOCATION)), PNG],
  ['a PNG trailer', Buffer.concat([PNG, Buffer.from(LOCATION)]), PNG],
])('%s is dropped, and no other byte changes', async (_name, bytes, expected) => {
  expect(Buffer.from(await stripMetadata(bytes))).toEqual(expected);
});

test('a photo that EXIF turns stays upright', async () => {
  const exif = `Exif\0\0II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0${LOCATION}`;

  const bytes = await stripMetadata(addJpegSegment(JPEG, exif));

  expect(readImageSize(Skia, bytes)).toEqual({ width: 40, height: 30 });
  expect(Buffer.from(bytes).includes(LOCATION)).toBe(false);
});

test.each([
  ['a truncated JPEG', JPEG.subarray(0, -2)],
  ['a truncated PNG', PNG.subarray(0, -2)],
  ['another format', Buffer.from('RIFF....WEBP')],
])('%s gives null', async (_name, bytes) => {
  expect(await stripMetadata(bytes)).toBeNull();
});

test('a megabyte of marker prefixes is scanned in chunks', async () => {
  const onChunk = jest.fn();

  await stripPhotoMetadata(new Uint8Array(2 ** 20).fill(0xff).with(1, 0xd8), onChunk);

  expect(onChunk).toHaveBeenCalledTimes(32);
});
