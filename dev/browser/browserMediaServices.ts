import { takePendingDevicePick } from '@/services/device/deviceMediaPicker';
import { DeviceVideoPlayer } from '@/services/device/DeviceVideoPlayer';
import type { FileStore } from '@/services/FileStore';
import type { MediaServices } from '@/services/MediaServices';

import { playBrowserAudio } from './browserAudioPlayer';
import { browserAudioRecorder } from './browserAudioRecorder';
import { createBrowserSpeech } from './browserSpeech';
import { captureBrowserVideoFrame } from './browserVideoFrame';

export function createBrowserMediaServices(_files: FileStore): MediaServices {
  return {
    audioRecorder: browserAudioRecorder,
    speech: createBrowserSpeech(),
    playAudio: playBrowserAudio,
    captureVideoFrame: captureBrowserVideoFrame,
    VideoPlayer: DeviceVideoPlayer,
    takePendingPick: takePendingDevicePick,

    async openLink(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
    },
  };
}
