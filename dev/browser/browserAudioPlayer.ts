import type { AudioOptions } from '@/services/AudioPlayer';

export async function playBrowserAudio(
  uri: string,
  { signal, onProgress }: AudioOptions,
): Promise<void> {
  const audio = new Audio(uri);
  audio.addEventListener('timeupdate', () => onProgress(audio.currentTime * 1000), { signal });
  await new Promise((resolve, reject) => {
    signal.addEventListener('abort', resolve);
    audio.onended = resolve;
    audio.onerror = () => reject(new Error(`Playing uri ${uri} failed: ${audio.error?.message}`));
    audio.play().catch(reject);
  });
  audio.pause();
}
