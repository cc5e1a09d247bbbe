import type { AppServices } from '@/services/AppServices';
import { openDeviceDatabase } from '@/services/device/deviceDatabase';
import { loadDeviceDrawingContext } from '@/services/device/deviceDrawingContext';
import { deviceMediaPicker } from '@/services/device/deviceMediaPicker';

import { createBrowserExportServices } from './browserExportServices';
import { createBrowserFileStore } from './browserFileStore';
import { browserImageProcessor } from './browserImageProcessor';
import { createBrowserMediaServices } from './browserMediaServices';
import { createBrowserSharing } from './browserSharing';
import { createBrowserTransferServices } from './browserTransferServices';

/** The phone's own services where their library also runs in a browser, and stand-ins elsewhere. */
export async function createBrowserServices(): Promise<AppServices> {
  const files = await createBrowserFileStore();
  return {
    createId: () => crypto.randomUUID(),
    openDatabase: openDeviceDatabase,
    loadDrawingContext: loadDeviceDrawingContext,
    openSystemSettings: async () => alert('Change this site’s permissions from the address bar.'),
    settingsStorage: localStorage,
    files,
    imageProcessor: browserImageProcessor,
    mediaPicker: deviceMediaPicker,
    ...createBrowserMediaServices(files),
    ...createBrowserTransferServices(files),
    ...createBrowserExportServices(files),
    sharing: createBrowserSharing(files),
  };
}
