import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import type { IncomingFiles } from '../IncomingFiles';
import type { SourceFile } from '../SourceFile';

function takeSourceFiles(url: string | null): SourceFile[] {
  if (Platform.OS === 'ios') return url?.startsWith('file:') ? [{ uri: url }] : [];
  if (url?.startsWith('content:')) return [{ uri: url }];
  // A SEND intent comes with expo-sharing's own URL, or with none if JavaScript had not started.
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map(({ value }) => ({ uri: value }));
}

export function createDeviceIncomingFiles(): IncomingFiles {
  let isInitialUrlRead = false;
  return {
    subscribe(listener) {
      function handleUrl(url: string | null): void {
        const sourceFiles = takeSourceFiles(url);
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
