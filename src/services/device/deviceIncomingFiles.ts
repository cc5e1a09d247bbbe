import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import type { IncomingFiles, SourceFile } from '../TransferServices';

/** expo-sharing announces Android's SEND intent with this URL. */
const SHARE_URL = 'chalkline://expo-sharing';

function takeSourceFiles(url: string): SourceFile[] {
  if (Platform.OS === 'ios') return url.startsWith('file:') ? [{ uri: url }] : [];
  if (url !== SHARE_URL) return url.startsWith('content:') ? [{ uri: url }] : [];
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map(({ value }) => ({ uri: value }));
}

export function createDeviceIncomingFiles(): IncomingFiles {
  let isInitialUrlRead = false;
  return {
    subscribe(listener) {
      function handleUrl(url: string | null): void {
        const sourceFiles = url ? takeSourceFiles(url) : [];
        if (sourceFiles.length > 0) listener(sourceFiles);
      }

      if (!isInitialUrlRead) void Linking.getInitialURL().then(handleUrl);
      isInitialUrlRead = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => {
        subscription.remove();
        // JavaScript outlives a destroyed Android activity, and the next one has its own URL.
        if (AppState.currentState === 'background') isInitialUrlRead = false;
      };
    },
  };
}
