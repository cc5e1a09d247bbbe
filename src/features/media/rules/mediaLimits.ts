export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_MEGABYTES = 200;
export const MAX_VOICE_NOTE_MS = 120_000;
/** Android's recorder writes no valid file when it is stopped at once. */
export const MIN_VOICE_NOTE_MS = 300;
