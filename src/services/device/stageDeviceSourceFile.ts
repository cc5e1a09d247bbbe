import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { SourceFile } from '../SourceFile';
import { deviceFileStore, prepareOutputFile } from './deviceFileStore';

export async function stageDeviceSourceFile({ uri }: SourceFile, path: string): Promise<void> {
  if (Platform.OS === 'ios') {
    // iOS hands over a copy inside the app's container, which the app has to remove.
    await deviceFileStore.moveFromUri(uri, path);
  } else {
    // File.copy() writes an empty file if the content provider is backed by a pipe.
    await copyAsync({ from: uri, to: prepareOutputFile(path).uri });
  }
}
