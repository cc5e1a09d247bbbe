import type { AppServices } from '@/services/AppServices';
import type { Printer } from '@/services/Printer';
import { createStagingPath } from '@/storage/mediaFiles';

/** For tests without Chromium: the printed file holds the HTML itself. */
export function createFakePrinter(services: Pick<AppServices, 'createId' | 'files'>): Printer {
  return {
    loadFonts: async () => ({ regular: '', bold: '' }),

    async printToFile(html) {
      const path = createStagingPath(services, '.pdf');
      await services.files.writeBytes(path, new TextEncoder().encode(html));
      return services.files.getUri(path);
    },
  };
}
