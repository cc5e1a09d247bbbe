import type { StateStorage } from 'zustand/middleware';

import type { DrawingContext } from './DrawingContext';
import type { FileStore } from './FileStore';
import type { ImageProcessor } from './ImageProcessor';
import type { MediaPicker } from './MediaPicker';
import type { Sharing } from './Sharing';
import type { SqlExecutor } from './SqlExecutor';

/** Everything that the app needs from the phone. Each entry point hands in its own. */
export interface AppServices {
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
