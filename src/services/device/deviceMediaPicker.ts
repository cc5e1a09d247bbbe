import * as ImagePicker from 'expo-image-picker';

import type { MediaPicker, PickResult } from '../MediaPicker';

const SOURCES = {
  camera: {
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    launchPicker: ImagePicker.launchCameraAsync,
  },
  library: {
    requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
};

function toPickResult(result: ImagePicker.ImagePickerResult | null): PickResult {
  return result?.assets ? { status: 'picked', uri: result.assets[0].uri } : { status: 'cancelled' };
}

export const deviceMediaPicker: MediaPicker = {
  async pickMedia(kind, source) {
    const { requestPermission, launchPicker } = SOURCES[source];
    const permission = await requestPermission();
    if (!permission.granted) return { status: 'denied' };
    const result = await launchPicker({
      mediaTypes: kind === 'photo' ? 'images' : 'videos',
      // Without it, picking fails for a video that iOS has offloaded to iCloud Photos.
      shouldDownloadFromNetwork: true,
    });
    return toPickResult(result);
  },

  async takePendingPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`The pending pick failed with code ${result.code}: ${result.message}`);
    }
    return toPickResult(result);
  },
};
