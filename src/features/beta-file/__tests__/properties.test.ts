import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { listClimbFiles } from '@/domain/climbFiles';
import {
  addFullClimb,
  createRunningDevice,
  exportClimb,
  importBytes,
  listAppFiles,
  loadClimbContent,
} from '@test/support/betaFiles';
import { climbArbitrary } from '@test/support/climbArbitrary';
import { createJpeg } from '@test/support/testDevice';

import { BetaFileError } from '../rules/BetaFileError';

const SEED = 20270108;
const DIRECTORY_BYTE_COUNT = 204;

test('any climb is unchanged by SQLite and a backup round trip', async () => {
  const sender = await createRunningDevice();
  const recipient = await createRunningDevice();

  const property = fc.asyncProperty(climbArbitrary, fc.uint8Array(), async (anyClimb, content) => {
    const size = { width: 8, height: 6 };
    const detailPhotos = anyClimb.detailPhotos.map((photo) => ({ ...photo, ...size }));
    const climb = { ...anyClimb, detailPhotos };
    for (const [index, { path, kind }] of listClimbFiles(climb).entries()) {
      const bytes = kind === 'photo' ? createJpeg(size, `#${index}00`) : content.slice(index);
      await sender.services.files.writeBytes(path, bytes);
    }
    await sender.repository.putClimb(climb);
    await recipient.repository.deleteClimb(climb.id);

    const result = await importBytes(recipient, await exportClimb(sender, climb));

    expect(result).toMatchObject({ status: 'added' });
    expect(await loadClimbContent(recipient, climb.id)).toEqual(
      await loadClimbContent(sender, climb.id),
    );
  });

  await fc.assert(property, { seed: SEED, numRuns: 60, endOnFailure: true });
});

describe.each([
  ['stored', (file) => file],
  ['deflated', (file) => zipSync(unzipSync(file))],
])('a %s archive imports as the original or is refused with nothing written', (_, convertFile) => {
  test.each([
    ['with any byte changed', (file, offset, mask) => file.with(offset, file[offset] ^ mask)],
    ['cut off at any byte', (file, offset) => file.slice(0, offset)],
  ])('%s', async (_, damageFile) => {
    const sender = await createRunningDevice();
    const recipient = await createRunningDevice();
    const climb = await addFullClimb(sender);
    const expectedContent = await loadClimbContent(sender, climb.id);
    const file = convertFile(await exportClimb(sender, climb));
    // No CRC covers the central directory, so half of the runs aim at it.
    const offsets = fc.oneof(
      fc.nat(file.length - 1),
      fc.integer({ min: file.length - DIRECTORY_BYTE_COUNT, max: file.length - 1 }),
    );

    const property = fc.asyncProperty(
      offsets,
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const result = await importBytes(recipient, damageFile(file, offset, mask));

        if (result.status === 'added') {
          expect(await loadClimbContent(recipient, climb.id)).toEqual(expectedContent);
          await recipient.runtime.climbListStore
            .getState()
            .deleteClimb(await recipient.loadLatestClimb());
        } else {
          expect(result.error).toBeInstanceOf(BetaFileError);
        }
        expect(await recipient.repository.listClimbs()).toEqual([]);
        expect(listAppFiles(recipient)).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 150, endOnFailure: true });
  });
});
