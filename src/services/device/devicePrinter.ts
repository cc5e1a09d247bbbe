import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../Printer';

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
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes the margins from the HTML's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. Without it, the text follows the phone's text size.
      textZoom: 100,
    });
    return uri;
  },
};
