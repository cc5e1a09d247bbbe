import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every field that a call omits, and mutes audio unless `playsInSilentMode` is set. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: mode === 'recording' });
}
