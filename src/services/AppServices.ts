import type { StateStorage } from 'zustand/middleware';

import type { DrawingContext } from './DrawingContext';
import type { ExportServices } from './ExportServices';
import type { FileStore } from './FileStore';
import type { ImageProcessor } from './ImageProcessor';
import type { MediaPicker } from './MediaPicker';
import type { MediaServices } from './MediaServices';
import type { Sharing } from './Sharing';
import type { SqlExecutor } from './SqlExecutor';
import type { TransferServices } from './TransferServices';

/** Everything that the app needs from the phone. Each entry point hands in its own. */
export interface AppServices extends MediaServices, TransferServices, ExportServices {
  createId: () => string;
  openDatabase: () => Promise<SqlExecutor>;
  loadDrawingContext: () => Promise<DrawingContext>;
  openSystemSettings: () => Promise<void>;
  settingsStorage: StateStorage;
  files: FileStore;
  imageProcessor: ImageProcessor;
  mediaPicker: MediaPicker;
  sharing: Sharing;
}
