import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../PhotoLibrary';
import { deviceFileStore } from './deviceFileStore';

/** From Android 11, saving needs no permission, but a request would still show a prompt. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async saveFile(path) {
    if (!(await requestWriteAccess())) return 'denied';
    const source = new File(deviceFileStore.getUri(path));
    // Android derives the media type from the name, and fails on many characters in it.
    const copy = new File(source.parentDirectory, `Chalkline-${Date.now()}${source.extension}`);
    try {
      await source.copy(copy);
      await Asset.create(copy.uri);
    } finally {
      if (copy.exists) copy.delete();
    }
    return 'saved';
  },
};
