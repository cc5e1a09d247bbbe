import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { AppServices } from '../AppServices';
import { openDeviceDatabase } from './deviceDatabase';
import { loadDeviceDrawingContext } from './deviceDrawingContext';
import { createDeviceExportServices } from './deviceExportServices';
import { deviceFileStore } from './deviceFileStore';
import { deviceImageProcessor } from './deviceImageProcessor';
import { deviceMediaPicker } from './deviceMediaPicker';
import { createDeviceMediaServices } from './deviceMediaServices';
import { deviceSharing } from './deviceSharing';
import { createDeviceTransferServices } from './deviceTransferServices';

export function createDeviceServices(): AppServices {
  return {
    createId: randomUUID,
    openDatabase: openDeviceDatabase,
    loadDrawingContext: loadDeviceDrawingContext,
    openSystemSettings: () => Linking.openSettings(),
    settingsStorage: AsyncStorage,
    files: deviceFileStore,
    imageProcessor: deviceImageProcessor,
    mediaPicker: deviceMediaPicker,
    ...createDeviceMediaServices(),
    ...createDeviceTransferServices(),
    ...createDeviceExportServices(),
    sharing: deviceSharing,
  };
}
