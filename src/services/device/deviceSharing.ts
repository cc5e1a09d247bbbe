import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getNumberedName, type OutputDirectory, type Sharing } from '../Sharing';
import { deviceFileStore } from './deviceFileStore';

/** Reliable on iOS only: on Android a name comes from the URI, which may be an opaque id. */
function listNames(directory: Directory): Set<string> {
  return new Set(directory.list().map(({ name }) => toComparableName(name)));
}

/** File providers may ignore case and change the Unicode normalisation. */
function toComparableName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Returns false if Android reports that the name is taken. */
async function copyUnderName(file: File, directory: Directory, name: string): Promise<boolean> {
  // A copy into a picked directory always gets the name of its source.
  const originalName = file.name;
  if (name !== originalName) file.rename(name);
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (/already exists/i.test(String(error))) return false;
    throw error;
  } finally {
    if (name !== originalName) file.rename(originalName);
  }
}

function toOutputDirectory(directory: Directory): OutputDirectory {
  return {
    async saveFile(path) {
      const file = new File(deviceFileStore.getUri(path));
      const takenNames = listNames(directory);
      for (let copyNumber = 1; ; copyNumber += 1) {
        const name = getNumberedName(file.name, copyNumber);
        if (takenNames.has(toComparableName(name))) continue;
        if (await copyUnderName(file, directory, name)) return;
      }
    },

    // Android's document providers number a directory's name themselves.
    async createSubdirectory(name) {
      const takenNames = listNames(directory);
      let copyNumber = 1;
      while (takenNames.has(toComparableName(getNumberedName(name, copyNumber)))) copyNumber += 1;
      return toOutputDirectory(directory.createDirectory(getNumberedName(name, copyNumber)));
    },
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
