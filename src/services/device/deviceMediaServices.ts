import { getThumbnailAsync } from 'expo-video-thumbnails';
import { openBrowserAsync } from 'expo-web-browser';

import { JPEG_QUALITY } from '../ImageProcessor';
import type { MediaServices } from '../MediaServices';
import { playDeviceAudio } from './deviceAudioPlayer';
import { deviceAudioRecorder } from './deviceAudioRecorder';
import { takePendingDevicePick } from './deviceMediaPicker';
import { deviceSpeech } from './deviceSpeech';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';

export function createDeviceMediaServices(): MediaServices {
  return {
    audioRecorder: deviceAudioRecorder,
    speech: deviceSpeech,
    playAudio: playDeviceAudio,
    VideoPlayer: DeviceVideoPlayer,
    takePendingPick: takePendingDevicePick,

    async captureVideoFrame(videoUri) {
      const { uri } = await getThumbnailAsync(videoUri, { quality: JPEG_QUALITY });
      return uri;
    },

    async openLink(url) {
      await openBrowserAsync(url);
    },
  };
}
