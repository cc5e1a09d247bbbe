import type { AudioRecorder } from '@/services/AudioRecorder';

const POLL_INTERVAL_MS = 100;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const browserAudioRecorder: AudioRecorder = {
  async isPermissionDenied() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'denied';
  },

  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
      throw error;
    }
  },

  async recordAudio(maxDurationMs, { signal, onProgress }) {
    const stream = await openMicrophone();
    const isMp4 = MediaRecorder.isTypeSupported('audio/mp4');
    const recorder = new MediaRecorder(stream, { mimeType: isMp4 ? 'audio/mp4' : 'audio/webm' });
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedMs = Date.now() - startTime;
      if (signal.aborted || elapsedMs >= maxDurationMs) recorder.stop();
      else onProgress(elapsedMs);
    }, POLL_INTERVAL_MS);

    const { data } = await new Promise<BlobEvent>((resolve) => {
      recorder.ondataavailable = resolve;
      recorder.start();
    });
    clearInterval(timer);
    closeMicrophone(stream);
    return {
      uri: URL.createObjectURL(data),
      extension: isMp4 ? 'm4a' : 'webm',
      durationMs: Date.now() - startTime,
    };
  },
};
