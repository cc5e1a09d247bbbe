import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { Asset } from 'expo-asset';

import { encodeBase64 } from '@/services/base64';
import type { Printer } from '@/services/Printer';

async function fetchFontAsBase64(fontModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(fontModule).uri);
  return encodeBase64(new Uint8Array(await response.arrayBuffer()));
}

/** A page cannot make a PDF, so the file holds the HTML for `openPrintDialog`. */
export const browserPrinter: Printer = {
  loadFonts: async () => ({
    regular: await fetchFontAsBase64(Assistant_400Regular),
    bold: await fetchFontAsBase64(Assistant_700Bold),
  }),
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

/** Substitutes for saving or sharing a file of `browserPrinter`: the dialog can save it as a PDF. */
export function openPrintDialog(fileUri: string): void {
  document.querySelector('iframe[name=print]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { name: 'print', src: fileUri });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.addEventListener('load', async () => {
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
