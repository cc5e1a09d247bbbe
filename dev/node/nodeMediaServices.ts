import type { FileStore } from '@/services/FileStore';
import type { MediaServices } from '@/services/MediaServices';

import { createFakeAudioRecorder, playFakeAudio } from './fakeAudio';

export function createNodeMediaServices(files: FileStore): MediaServices {
  return {
    audioRecorder: createFakeAudioRecorder(files),
    speech: { hasVoice: async () => true, speakText: async () => undefined },
    playAudio: playFakeAudio,
    VideoPlayer: () => null,
    takePendingPick: async () => ({ status: 'cancelled' }),
    openLink: async () => undefined,

    async captureVideoFrame(videoUri) {
      throw new Error(`Node has no video decoder for videoUri ${videoUri}`);
    },
  };
}
