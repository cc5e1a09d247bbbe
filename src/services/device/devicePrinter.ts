import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { isRunningInExpoGo } from 'expo';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { CACHE_PREFIX } from '../FileStore';
import type { Printer } from '../Printer';
import { prepareOutputFile } from './deviceFileStore';

/** WebKit would add the margins of the HTML's @page rule to those of the `margins` option. */
const NO_PAGE_MARGIN_STYLE = '<style>@page { margin: 0 }</style>';

async function readFontAsBase64(fontModule: number): Promise<string> {
  const asset = await Asset.fromModule(fontModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

export const devicePrinter: Printer = {
  loadFonts: async () => ({
    regular: await readFontAsBase64(Assistant_400Regular),
    bold: await readFontAsBase64(Assistant_700Bold),
  }),

  async printToFile(html, { width, height, margin }) {
    const { uri, base64 } = await printToFileAsync({
      html: Platform.OS === 'ios' ? html + NO_PAGE_MARGIN_STYLE : html,
      width,
      height,
      // iOS only. Android takes the margins from the HTML's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. Without it, the text follows the phone's text size.
      textZoom: 100,
      // Android's Expo Go writes the file to a directory that the app may not read.
      base64: Platform.OS === 'android' && isRunningInExpoGo(),
    });
    if (!base64) return uri;
    const file = prepareOutputFile(`${CACHE_PREFIX}Print/${Date.now()}.pdf`);
    await file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
