import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { findUnusedName } from '@/domain/text';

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

/** Returns `name`, numbered if it is among `takenNames`, and adds the result to them. */
function reserveName(takenNames: Set<string>, name: string): string {
  const unusedName = findUnusedName(
    (copyNumber) => getNumberedName(name, copyNumber),
    (candidate) => takenNames.has(toComparableName(candidate)),
  );
  takenNames.add(toComparableName(unusedName));
  return unusedName;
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
    // A partial copy would pass for a saved file.
    directory
      .list()
      .find((entry) => entry.name === name)
      ?.delete();
    throw error;
  } finally {
    if (name !== originalName) file.rename(originalName);
  }
}

function toOutputDirectory(directory: Directory): OutputDirectory {
  // Listed once, since each entry blocks the JS thread for a native call.
  const takenNames = listNames(directory);
  return {
    async saveFile(path) {
      const file = new File(deviceFileStore.getUri(path));
      let name: string;
      do {
        name = reserveName(takenNames, file.name);
      } while (!(await copyUnderName(file, directory, name)));
    },

    // Android's document providers number a directory's name themselves.
    async createSubdirectory(name) {
      return toOutputDirectory(directory.createDirectory(reserveName(takenNames, name)));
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
