import { copyAsync } from 'expo-file-system/legacy';

import type { SourceFile } from '../TransferServices';
import { deviceFileStore, prepareOutputFile } from './deviceFileStore';

export async function stageDeviceSourceFile({ uri }: SourceFile, path: string): Promise<void> {
  if (uri.startsWith('content:')) {
    // File.copy() writes an empty file if Android's provider is backed by a pipe.
    await copyAsync({ from: uri, to: prepareOutputFile(path).uri });
  } else {
    // iOS hands over a copy inside the app's container, which the app has to remove.
    await deviceFileStore.moveFromUri(uri, path);
  }
}
