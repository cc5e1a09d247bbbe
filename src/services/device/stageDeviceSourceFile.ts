import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { SourceFile } from '../SourceFile';
import { deviceFileStore, prepareOutputFile } from './deviceFileStore';

export async function stageDeviceSourceFile({ uri }: SourceFile, path: string): Promise<void> {
  // iOS hands over a copy inside the app's container, which the app has to remove.
  if (Platform.OS === 'ios') return deviceFileStore.moveFromUri(uri, path);

  const output = prepareOutputFile(path);
  await new File(uri).copy(output);
  // File.copy() writes an empty file if the content provider is backed by a pipe. copyAsync can read
  // one, but until it ends it blocks the calls of every Expo module, even after Cancel.
  if (output.exists && output.size === 0) await copyAsync({ from: uri, to: output.uri });
}
