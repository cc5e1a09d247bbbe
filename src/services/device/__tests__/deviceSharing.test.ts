import { Directory, File, removeAllFiles } from '@test/support/fakeExpoFileSystem';

import { deviceFileStore as files } from '../deviceFileStore';
import { deviceSharing } from '../deviceSharing';

jest.mock('expo-file-system', () => jest.requireActual('@test/support/fakeExpoFileSystem'));

beforeEach(() => files.writeBytes('cache/Roof.beta', new Uint8Array(3)));

afterEach(() => {
  jest.restoreAllMocks();
  removeAllFiles();
});

async function saveCopies(copyCount) {
  const directory = await deviceSharing.pickDirectory();
  for (let index = 0; index < copyCount; index += 1) await directory.saveFile('cache/Roof.beta');
}

test('saving many files lists the directory once', async () => {
  const list = jest.spyOn(Directory.prototype, 'list');

  await saveCopies(20);

  expect(list).toHaveBeenCalledTimes(1);
});

test('a taken name is numbered, even if the listing does not show it', async () => {
  await saveCopies(1);
  jest.spyOn(Directory.prototype, 'list').mockReturnValueOnce([{ name: 'document:17' }]);

  await saveCopies(1);

  expect(await files.listDirectory('picked')).toEqual(['picked/Roof (2).beta', 'picked/Roof.beta']);
});

test('a copy that fails leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
    await files.writeBytes('picked/Roof.beta', new Uint8Array(1));
    throw new Error('ENOSPC');
  });

  await expect(saveCopies(1)).rejects.toThrow('ENOSPC');

  expect(await files.listDirectory('picked')).toEqual([]);
});

test('cancelling the directory picker gives null', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(new Error('The file picker was cancelled by the user'));

  expect(await deviceSharing.pickDirectory()).toBeNull();
});
