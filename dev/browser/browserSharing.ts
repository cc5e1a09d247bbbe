import type { FileStore } from '@/services/FileStore';
import type { OutputDirectory, Sharing } from '@/services/Sharing';

import { openPrintDialog } from './browserPrinter';

/** Sharing and saving both download the file. For a PDF, they open the print dialog. */
export function createBrowserSharing(files: FileStore): Sharing {
  async function downloadFile(path: string): Promise<void> {
    if (path.endsWith('.pdf')) return openPrintDialog(files.getUri(path));
    const link = document.createElement('a');
    link.href = files.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  const downloads: OutputDirectory = {
    saveFile: downloadFile,
    createSubdirectory: async () => downloads,
  };
  return { shareFile: downloadFile, pickDirectory: async () => downloads };
}
