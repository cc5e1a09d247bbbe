import { copyAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { File, removeAllFiles } from '@test/support/fakeExpoFileSystem';

import { deviceFileStore as files } from '../deviceFileStore';
import { deviceImageProcessor } from '../deviceImageProcessor';
import { deviceMediaPicker } from '../deviceMediaPicker';
import { stageDeviceSourceFile } from '../stageDeviceSourceFile';

jest.mock('expo-file-system', () => jest.requireActual('@test/support/fakeExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: ({ width, height, release }) => ({
      release,
      renderAsync: async () => ({
        width,
        height,
        release,
        saveAsync: async () => ({ width, height }),
      }),
    }),
  },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  removeAllFiles();
});

describe('deviceMediaPicker', () => {
  const PICKED = { canceled: false, assets: [{ uri: 'file:///send.mov' }] };

  test.each([
    [true, PICKED, { status: 'picked', uri: 'file:///send.mov' }],
    [true, { canceled: true, assets: null }, { status: 'cancelled' }],
    [false, PICKED, { status: 'denied' }],
  ])('with granted %p, the result %j becomes %j', async (granted, result, expected) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    ImagePicker.launchCameraAsync.mockResolvedValue(result);

    expect(await deviceMediaPicker.pickMedia('video', 'camera')).toEqual(expected);
  });

  test.each([
    [PICKED, 'picked'],
    [null, 'cancelled'],
  ])('the pending result %j has the status %s', async (result, status) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await deviceMediaPicker.takePendingPick()).toMatchObject({ status });
  });

  test('a pending error is thrown', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'No file' });

    await expect(deviceMediaPicker.takePendingPick()).rejects.toThrow('No file');
  });
});

describe('deviceImageProcessor', () => {
  const encodePick = () => deviceImageProcessor.encodeJpeg('file:///wall.heic', { maxSide: 4096 });

  test('decodes a photo of 50 megapixels at no more than half its width', async () => {
    Image.loadAsync.mockImplementation(async (_uri, { maxWidth = 8160 }) => ({
      width: maxWidth,
      height: maxWidth * 0.75,
      release: jest.fn(),
    }));

    expect(await encodePick()).toEqual({ width: 4000, height: 3000 });
  });

  test('reports a photo that cannot be decoded', async () => {
    Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

    await expect(encodePick()).rejects.toMatchObject({ code: 'imageUndecodable' });
  });
});

describe('stageDeviceSourceFile', () => {
  async function stageFile(platform, byteCount) {
    jest.replaceProperty(Platform, 'OS', platform);
    await files.writeBytes('inbox/Roof.beta', new Uint8Array(byteCount));
    await stageDeviceSourceFile({ uri: files.getUri('inbox/Roof.beta') }, 'cache/archive.zip');
    return {
      source: await files.getSize('inbox/Roof.beta'),
      staged: await files.getSize('cache/archive.zip'),
    };
  }

  test('moves the copy that iOS hands over', async () => {
    expect(await stageFile('ios', 3)).toEqual({ source: null, staged: 3 });
  });

  test('copies on Android without the call that blocks other modules', async () => {
    expect(await stageFile('android', 3)).toEqual({ source: 3, staged: 3 });
    expect(copyAsync).not.toHaveBeenCalled();
  });

  test('reads a pipe, of which File.copy writes nothing', async () => {
    copyAsync.mockImplementationOnce(({ to }) => new File(to).write('piped'));

    expect(await stageFile('android', 0)).toMatchObject({ staged: 5 });
  });
});
