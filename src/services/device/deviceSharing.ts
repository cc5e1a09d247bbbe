import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutputDirectory, Sharing } from '../Sharing';
import { deviceFileStore } from './deviceFileStore';

function toOutputDirectory(directory: Directory): OutputDirectory {
  return {
    saveFile: (path) => new File(deviceFileStore.getUri(path)).copy(directory),
    createSubdirectory: async (name) => toOutputDirectory(directory.createDirectory(name)),
  };
}

export const deviceSharing: Sharing = {
  shareFile: (path, mimeType) => shareAsync(deviceFileStore.getUri(path), { mimeType }),

  async pickDirectory() {
    try {
      return toOutputDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      // Cancelling rejects, with a different code on each platform.
      if (/cancelled/i.test(String(error))) return null;
      throw error;
    }
  },
};
