import { isRunningInExpoGo } from 'expo';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { removeAllFiles } from '@test/support/fakeExpoFileSystem';

import { deviceFileStore as files } from '../deviceFileStore';
import { devicePhotoLibrary } from '../devicePhotoLibrary';
import { devicePrinter } from '../devicePrinter';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@test/support/fakeExpoFileSystem'));
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  removeAllFiles();
});

describe('devicePhotoLibrary', () => {
  const PATH = 'cache/Lou’s roof.mp4';

  beforeEach(async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await files.writeBytes(PATH, new Uint8Array(3));
  });

  test('saves under a name from which Android can derive the media type', async () => {
    await devicePhotoLibrary.saveFile(PATH);

    expect(saveToLibraryAsync.mock.lastCall[0]).toMatch(/\/[\w-]+\.mp4$/);
  });

  test('leaves the file at its path after a failure', async () => {
    saveToLibraryAsync.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(devicePhotoLibrary.saveFile(PATH)).rejects.toThrow('ENOSPC');

    expect(await files.getSize(PATH)).toBe(3);
  });

  test('reports a denied permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoLibrary.saveFile(PATH)).toBe('denied');
  });
});

describe('devicePrinter', () => {
  const PAGE = { width: 595, height: 842, margin: 36 };

  beforeEach(() => {
    printToFileAsync.mockImplementation(async ({ base64 }) => ({
      uri: '/outside-the-scoped-cache.pdf',
      base64: base64 ? btoa('%PDF') : undefined,
    }));
  });

  test('gives a file that can be moved in Android’s Expo Go', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    isRunningInExpoGo.mockReturnValueOnce(true);

    await files.moveFromUri(await devicePrinter.printToFile('', PAGE), 'guide.pdf');

    expect(await files.getSize('guide.pdf')).toBe(4);
  });

  test('overrides the margins of the HTML on iOS', async () => {
    await devicePrinter.printToFile('<style>@page { margin: 36pt }</style>', PAGE);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
      html: expect.stringMatching(/margin: 0 }<\/style>$/),
      margins: { left: 36 },
    });
  });
});
