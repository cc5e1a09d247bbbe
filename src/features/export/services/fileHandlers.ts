import type { AppServices } from '@/services/AppServices';

import type { Exporter, ExportFormat } from '../types';
import { exportCard } from './exportCard';
import { exportPdf } from './exportPdf';
import { exportVideo } from './exportVideo';

type SaveOutcome = 'saved' | 'denied' | 'cancelled';

interface FileHandler {
  mimeType: string;
  exportBeta: Exporter;
  saveFile: (services: AppServices, path: string) => Promise<SaveOutcome>;
}

async function saveToDirectory({ sharing }: AppServices, path: string): Promise<SaveOutcome> {
  const directory = await sharing.pickDirectory();
  if (!directory) return 'cancelled';
  await directory.saveFile(path);
  return 'saved';
}

function saveToPhotoLibrary({ photoLibrary }: AppServices, path: string): Promise<SaveOutcome> {
  return photoLibrary.saveFile(path);
}

export const FILE_HANDLERS: Record<ExportFormat, FileHandler> = {
  // The photo library does not take a PDF.
  pdf: { mimeType: 'application/pdf', exportBeta: exportPdf, saveFile: saveToDirectory },
  video: { mimeType: 'video/mp4', exportBeta: exportVideo, saveFile: saveToPhotoLibrary },
  card: { mimeType: 'image/jpeg', exportBeta: exportCard, saveFile: saveToPhotoLibrary },
};
