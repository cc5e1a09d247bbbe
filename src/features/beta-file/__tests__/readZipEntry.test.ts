import { zipSync } from 'fflate';

import { openBytes } from '@/services/fileHandles';

import { readZipDirectory } from '../zip/readZipDirectory';
import { readZipEntry } from '../zip/readZipEntry';

test('an entry that expands a thousandfold arrives in chunks under 512 KiB', async () => {
  const file = await openBytes(zipSync({ zeros: new Uint8Array(4_000_000) }));
  const [entry] = await readZipDirectory(file);
  const chunkSizes = [];

  await readZipEntry(file, entry, async (_offset, chunk) => void chunkSizes.push(chunk.length));

  expect(Math.max(...chunkSizes)).toBeLessThan(512 * 1024);
});
