import * as ImagePicker from 'expo-image-picker';

import type { MediaPicker } from '../MediaPicker';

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

export const deviceMediaPicker: MediaPicker = {
  async pickMedia(kind, source) {
    const { requestPermission, launchPicker } = SOURCES[source];
    const permission = await requestPermission();
    if (!permission.granted) return { status: 'denied' };

    const result = await launchPicker({ mediaTypes: kind === 'photo' ? 'images' : 'videos' });
    if (result.canceled) return { status: 'cancelled' };
    const [{ uri, duration }] = result.assets;
    return { status: 'picked', uri, durationMs: duration ? Math.round(duration) : null };
  },
};
