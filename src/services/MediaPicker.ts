import type { MediaSource } from '@/domain/types';

export type PickResult =
  /** `uri` is a temporary copy for FileStore.moveFromUri. */
  | { status: 'picked'; uri: string; durationMs: number | null }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface MediaPicker {
  /** Asks for the source's permission first. */
  pickMedia(kind: 'photo' | 'video', source: MediaSource): Promise<PickResult>;
}
