import type { Speech } from '@/services/Speech';

/** In a browser with no voice, expo-speech waits forever for the list of voices. */
export function createBrowserSpeech(): Speech {
  // The first call starts to load the voices.
  speechSynthesis.getVoices();

  return {
    async hasVoice(language) {
      return speechSynthesis.getVoices().some(({ lang }) => lang.startsWith(language));
    },

    speakText(text, language, signal) {
      return new Promise((resolve, reject) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        utterance.onend = () => resolve();
        utterance.onerror = ({ error }) => reject(new Error(`Speaking "${text}" failed: ${error}`));
        signal.addEventListener('abort', () => {
          resolve();
          speechSynthesis.cancel();
        });
        speechSynthesis.speak(utterance);
      });
    },
  };
}
