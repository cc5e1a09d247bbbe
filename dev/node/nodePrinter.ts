import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStore } from '@/services/FileStore';
import type { Printer } from '@/services/Printer';
import { createStagingPath } from '@/storage/mediaFiles';

const FONTS_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/assistant/package.json'));

function readFontAsBase64(weight: string): Promise<string> {
  return readFile(path.join(FONTS_DIRECTORY, weight, `Assistant_${weight}.ttf`), 'base64');
}

/** Prints with Chromium, which is also what prints on Android. */
export function createNodePrinter(files: FileStore): Printer {
  return {
    loadFonts: async () => ({
      regular: await readFontAsBase64('400Regular'),
      bold: await readFontAsBase64('700Bold'),
    }),

    async printToFile(html) {
      // Imported here, so that tests and scripts that print nothing do not load Playwright.
      const { launchChromium } = await import('./launchChromium');
      const browser = await launchChromium();
      try {
        const page = await browser.newPage();
        await page.setContent(html);
        const pdfPath = createStagingPath({ createId: randomUUID }, '.pdf');
        await files.writeBytes(pdfPath, await page.pdf({ preferCSSPageSize: true }));
        return files.getUri(pdfPath);
      } finally {
        await browser.close();
      }
    },
  };
}
