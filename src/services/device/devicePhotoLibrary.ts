import { File } from 'expo-file-system';
// The package's root throws on import in Android's Expo Go, which lacks ExpoMediaLibraryNext.
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';

import type { PhotoLibrary } from '../PhotoLibrary';
import { deviceFileStore } from './deviceFileStore';

async function requestWriteAccess(): Promise<boolean> {
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async saveFile(path) {
    if (!(await requestWriteAccess())) return 'denied';
    const file = new File(deviceFileStore.getUri(path));
    const originalName = file.name;
    // Android derives the media type from the name, and fails on many characters in it.
    file.rename(`Chalkline-${Date.now()}${file.extension}`);
    try {
      await saveToLibraryAsync(file.uri);
    } finally {
      file.rename(originalName);
    }
    return 'saved';
  },
};
