import { getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { createDeviceIncomingFiles } from '../deviceIncomingFiles';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

async function listLaunchFiles(platform, initialUrl, sharedUris = []) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  getSharedPayloads.mockReturnValue(sharedUris.map((value) => ({ value })));
  const sourceFiles = [];
  createDeviceIncomingFiles().subscribe((files) => sourceFiles.push(...files));
  await Linking.getInitialURL();
  return sourceFiles;
}

test.each([
  ['ios', 'file:///Inbox/Roof.beta'],
  ['android', 'content://mail/1'],
])('on %s the file that launched the app is delivered', async (platform, uri) => {
  expect(await listLaunchFiles(platform, uri)).toEqual([{ uri }]);
});

test.each(['chalkline://expo-sharing', null])(
  'on Android a file that was sent is delivered when the initial URL is %p',
  async (initialUrl) => {
    expect(await listLaunchFiles('android', initialUrl, ['content://chat/1'])).toEqual([
      { uri: 'content://chat/1' },
    ]);
  },
);

test.each(['ios', 'android'])('on %s a launch from the icon delivers nothing', async (platform) => {
  expect(await listLaunchFiles(platform, null)).toEqual([]);
});
