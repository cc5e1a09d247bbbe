import type { MediaSource } from '@/domain/types';

export type PickKind = 'photo' | 'video';

export type PickResult =
  /** `uri` is a temporary copy for FileStore.moveFromUri. */
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface MediaPicker {
  /** Asks for the source's permission first. */
  pickMedia(kind: PickKind, source: MediaSource): Promise<PickResult>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  takePendingPick(): Promise<PickResult>;
}
