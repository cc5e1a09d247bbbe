import { createAudioPlayer } from 'expo-audio';

import type { AudioOptions } from '../AudioPlayer';
import { setAudioMode } from './deviceAudioMode';

export async function playDeviceAudio(
  uri: string,
  { signal, onProgress }: AudioOptions,
): Promise<void> {
  await setAudioMode('playback');
  if (signal.aborted) return;

  // By default iOS deactivates the session 100 ms after a pause, which would stop a new recording.
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  let hasStarted = false;
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', (status) => {
        const { error, didJustFinish, playing, isBuffering, currentTime } = status;
        // The system pauses the player for a call, and when headphones are unplugged.
        const isPaused = hasStarted && !playing && !isBuffering;
        hasStarted ||= playing;
        if (error) reject(new Error(`Playing uri ${uri} failed: ${error}`));
        else if (didJustFinish || isPaused) resolve();
        else onProgress(currentTime * 1000);
      });
      player.play();
    });
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
  }
}
