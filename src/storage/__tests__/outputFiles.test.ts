import { createTestDevice } from '@test/support/testDevice';

import { toFileName, writeOutputFile } from '../outputFiles';

test.each([
  ['Arete Project', 'Arete Project.beta'],
  ['Arête [V5] 壁 🧗', 'Arête V5 壁.beta'],
  ['7a+/5.12a', '7a+ 5.12a.beta'],
  ['../../secret', 'secret.beta'],
  ['Wait for it...', 'Wait for it.beta'],
  ['🧗', 'Climb.beta'],
])('toFileName turns %j into %j', (climbName, expectedFileName) => {
  expect(toFileName(climbName, 'beta')).toBe(expectedFileName);
});

test('toFileName stays under 255 bytes', () => {
  expect(Buffer.byteLength(toFileName('𠮷'.repeat(80), 'beta'))).toBe(229);
});

test('writeOutputFile returns a staged path that ends with the file name', async () => {
  const { services, listFiles } = await createTestDevice();

  const path = await writeOutputFile(services, 'Roof.pdf', (outputPath) =>
    services.files.writeBytes(outputPath, new Uint8Array(1)),
  );

  expect(path).toMatch(/^cache\/staging\/[\w-]+\/Roof\.pdf$/);
  expect(listFiles()).toEqual([path]);
});

test('writeOutputFile removes a partial file when writing fails', async () => {
  const { services, listFiles } = await createTestDevice();

  const result = writeOutputFile(services, 'Roof.pdf', async (outputPath) => {
    await services.files.writeBytes(outputPath, new Uint8Array(1));
    throw new Error('Injected failure');
  });

  await expect(result).rejects.toThrow('Injected failure');
  expect(listFiles()).toEqual([]);
});

test('writeOutputFile keeps the latest three files of each type', async () => {
  const { services, listFiles } = await createTestDevice();

  for (const fileName of ['A.pdf', 'B.beta', 'C.beta', 'D.beta', 'E.beta', 'F.beta']) {
    await writeOutputFile(services, fileName, (outputPath) =>
      services.files.writeBytes(outputPath, new Uint8Array(1)),
    );
  }

  const fileNames = listFiles().map((path) => path.split('/').at(-1));
  expect(fileNames.sort()).toEqual(['A.pdf', 'D.beta', 'E.beta', 'F.beta']);
});
