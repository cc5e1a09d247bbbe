import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  addFullClimb,
  editManifest,
  exportClimb,
  readArchiveBytes,
  readManifest,
} from '@test/support/betaFiles';
import { createTestDevice } from '@test/support/testDevice';

let file;
let expectedClimb;

beforeAll(async () => {
  const device = await createTestDevice();
  file = await exportClimb(device, await addFullClimb(device));
  expectedClimb = (await readArchiveBytes(file)).climb;
});

function renameEntries(getName, extraEntries = {}) {
  const entries = Object.entries(unzipSync(file)).map(([name, bytes]) => [getName(name), bytes]);
  return zipSync({ ...extraEntries, ...Object.fromEntries(entries) });
}

function replaceManifest(text) {
  return zipSync({ ...unzipSync(file), 'manifest.json': strToU8(text) });
}

/** Overwrites a field of the first entry's central directory header. */
function patchCentralHeader(bytes, fieldOffset, value, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUIntLE(value, buffer.readUInt32LE(buffer.length - 6) + fieldOffset, byteCount);
  return new Uint8Array(buffer);
}

test.each([
  ['deflated entries', () => renameEntries((name) => name)],
  ['an enclosing directory', () => renameEntries((name) => `Arête/${name}`)],
  [
    'a __MACOSX directory',
    () => renameEntries((name) => `A/${name}`, { '__MACOSX/manifest.json': strToU8('x') }),
  ],
  ['backslashes in names', () => renameEntries((name) => `A/${name}`.replaceAll('/', '\\'))],
  ['names that start with ./', () => renameEntries((name) => `./${name}`)],
  ['bytes after the end record', () => new Uint8Array([...file, 0, 0, 0])],
  ['a byte order mark', () => replaceManifest(`\ufeff${JSON.stringify(readManifest(file))}`)],
  ['an indented manifest', () => replaceManifest(JSON.stringify(readManifest(file), null, '\t'))],
  [
    'rows in reverse',
    () =>
      editManifest(file, ({ betas, moves, limbs }) =>
        [betas, moves, limbs].map((rows) => rows.reverse()),
      ),
  ],
  ['gaps in index', () => editManifest(file, ({ moves }) => (moves[1].index = 700))],
  ['unknown fields', () => editManifest(file, ({ holds }) => (holds[0].colour = 'red'))],
  [
    'an unset limb row',
    () =>
      editManifest(file, ({ limbs }) => limbs.push({ ...limbs[0], limb: 'RF', state: 'unset' })),
  ],
])('a file with %s reads like the original', async (_, createFile) => {
  const { climb, mediaEntries } = await readArchiveBytes(createFile());

  expect(climb).toEqual(expectedClimb);
  expect([...mediaEntries.keys()]).toEqual(['media/wall.jpg', 'media/photo-1.jpg']);
});

test.each([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['a JPEG', 'photo', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['a zipped backup directory', 'zippedBackup', () => zipSync({ 'Backup/Roof.beta': file })],
  ['a text file', 'notZip', () => strToU8('Left hand to the crimp, then jump for the top.')],
  ['half a file', 'truncated', () => file.slice(0, file.length / 2)],
  ['a wrong CRC', 'crcMismatch', () => patchCentralHeader(file, 16, 1, 4)],
  [
    'an entry that inflates past its size',
    'sizeMismatch',
    () => patchCentralHeader(replaceManifest(' '.repeat(1e6)), 24, 100, 4),
  ],
  ['an entry beyond the end of the file', 'damaged', () => patchCentralHeader(file, 42, 1e9, 4)],
  ['a missing zip64 field', 'damaged', () => patchCentralHeader(file, 24, 0xffffffff, 4)],
  ['an encrypted entry', 'encrypted', () => patchCentralHeader(file, 8, 1, 2)],
  ['LZMA compression', 'compressionUnsupported', () => patchCentralHeader(file, 10, 14, 2)],
  ['an archive with no manifest', 'manifestMissing', () => zipSync({ 'a.txt': strToU8('a') })],
  [
    'two climbs in one archive',
    'manifestAmbiguous',
    () => renameEntries((name) => `A/${name}`, { 'B/manifest.json': strToU8('{}') }),
  ],
  [
    'a manifest over 16 MiB',
    'manifestTooLarge',
    () => patchCentralHeader(file, 24, 2 ** 24 + 1, 4),
  ],
  ['a manifest that is not JSON', 'manifestNotJson', () => replaceManifest('{"format":')],
  ['another format', 'formatUnknown', () => replaceManifest('{"format":"topo","version":2}')],
  ['a manifest that is null', 'formatUnknown', () => replaceManifest('null')],
  ['version 2', 'versionTooNew', () => replaceManifest('{"format":"beta","version":2}')],
  [
    'a media file over 200 MiB',
    'mediaTooLarge',
    () =>
      patchCentralHeader(
        zipSync({ 'media/wall.jpg': strToU8(''), ...unzipSync(file) }),
        24,
        200 * 2 ** 20 + 1,
        4,
      ),
  ],
])('%s is refused as %s', async (_, code, createFile) => {
  await expect(readArchiveBytes(createFile())).rejects.toMatchObject({ problem: { code } });
});
