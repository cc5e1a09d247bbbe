/**
 * A browser rejects `play()` if a pause follows before the first frame, and expo-video leaves that
 * promise unhandled. On a phone the same sequence is not an error.
 */
export function ignoreInterruptedPlay(): void {
  const { play } = HTMLVideoElement.prototype;
  HTMLVideoElement.prototype.play = async function playUnlessInterrupted(): Promise<void> {
    try {
      await play.call(this);
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    }
  };
}
