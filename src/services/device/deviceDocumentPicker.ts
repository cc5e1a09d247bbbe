import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../DocumentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({
      // Providers report all kinds of MIME types for a `.beta` file.
      type: '*/*',
      multiple: true,
      // Android would copy on the UI thread.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
