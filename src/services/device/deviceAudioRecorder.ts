import {
  AudioModule,
  type AudioRecorder as NativeRecorder,
  getRecordingPermissionsAsync,
  type NativeAudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioOptions } from '../AudioPlayer';
import type { AudioRecorder } from '../AudioRecorder';
import { setAudioMode } from './deviceAudioMode';

const nativeModule: NativeAudioModule = AudioModule;

const POLL_INTERVAL_MS = 200;

// AAC on both platforms. LOW_QUALITY is AMR on Android, which an iPhone cannot play.
const PRESET = RecordingPresets.HIGH_QUALITY;
// The native constructor reads the platform's options from the top level.
const NATIVE_OPTIONS = { ...PRESET, ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android) };

/** Resolves to the duration in milliseconds, which the recorder resets to 0 when it stops. */
function waitForRecordingEnd(
  recorder: NativeRecorder,
  { signal, onProgress }: AudioOptions,
): Promise<number> {
  return new Promise((resolve, reject) => {
    let durationMs = 0;
    // A phone call pauses the recorder with no event, so its status is polled.
    const timer = setInterval(checkStatus, POLL_INTERVAL_MS);
    // Timers do not run in the background, so an abort cannot wait for the next poll.
    signal.addEventListener('abort', checkStatus);
    const subscription = recorder.addListener('recordingStatusUpdate', ({ hasError, error }) => {
      if (!hasError) return;
      removeListeners();
      reject(new Error(`The recorder failed: ${error}`));
    });

    function removeListeners(): void {
      clearInterval(timer);
      signal.removeEventListener('abort', checkStatus);
      subscription.remove();
    }

    function checkStatus(): void {
      const { isRecording, durationMillis } = recorder.getStatus();
      durationMs = Math.max(durationMs, durationMillis);
      if (isRecording && !signal.aborted) return onProgress(durationMs);
      removeListeners();
      resolve(durationMs);
    }
  });
}

export const deviceAudioRecorder: AudioRecorder = {
  async isPermissionDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async requestPermission() {
    const { granted } = await requestRecordingPermissionsAsync();
    return granted;
  },

  async recordAudio(maxDurationMs, options) {
    await setAudioMode('recording');
    // useAudioRecorder would release the recorder on unmount, before the note is saved.
    const recorder = new nativeModule.AudioRecorder(NATIVE_OPTIONS);
    try {
      await recorder.prepareToRecordAsync(PRESET);
      recorder.record({ forDuration: maxDurationMs / 1000 });
      const durationMs = await waitForRecordingEnd(recorder, options);
      await recorder.stop();
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
      return { uri: recorder.uri, extension: 'm4a', durationMs };
    } finally {
      recorder.release();
      await setAudioMode('playback');
    }
  },
};
