import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { Speech } from '../Speech';
import { setAudioMode } from './deviceAudioMode';

export const deviceSpeech: Speech = {
  async hasVoice(language) {
    const voices = await getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.startsWith(language));
  },

  async speakText(text, language, signal) {
    // On iOS speech shares the app's audio session, which the silent switch mutes by default.
    await setAudioMode('playback');
    // `speak` queues behind any utterance that is still running.
    await stop();
    if (signal.aborted) return;

    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => void stop().then(resolve, reject));
      speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
    });
  },
};
