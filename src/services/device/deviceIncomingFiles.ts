import { Linking } from 'react-native';

import type { IncomingFiles } from '../TransferServices';

const FILE_URL_PATTERN = /^(file|content):/;

export function createDeviceIncomingFiles(): IncomingFiles {
  let isInitialUrlRead = false;
  return {
    subscribe(listener) {
      function handleUrl(url: string | null): void {
        if (url && FILE_URL_PATTERN.test(url)) listener([{ uri: url }]);
      }

      if (!isInitialUrlRead) void Linking.getInitialURL().then(handleUrl);
      isInitialUrlRead = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
