export const LIMITS = {
  holdCount: 300,
  protectionCount: 300,
  labelCount: 300,
  moveCount: 200,
  betaCount: 20,
  detailPhotoCount: 12,
  mediaCount: 5000,
} as const;

export type LimitName = keyof typeof LIMITS;

/** Maximum lengths in code points. */
export const TEXT_LIMITS = {
  climbName: 80,
  grade: 12,
  labelText: 60,
  betaName: 40,
  moveNote: 280,
  sectionName: 40,
  attemptNote: 280,
} as const;

/** The unit of every limit and of every size that is shown. */
export const BYTES_PER_MEGABYTE = 2 ** 20;
export const MAX_VIDEO_MEGABYTES = 200;
export const MAX_VIDEO_BYTES = MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE;
/** Of an imported photo, whose pixels take four bytes each while it is reduced. */
export const MAX_PHOTO_MEGAPIXELS = 110;
export const MAX_VOICE_NOTE_MS = 120_000;

export const SKELETON_SCALE_RANGE = { min: 0.5, max: 2 } as const;

export class LimitError extends Error {
  constructor(
    readonly limitName: LimitName,
    count: number,
  ) {
    super(`${limitName} ${count} exceeds the maximum of ${LIMITS[limitName]}`);
  }
}

export class VideoSizeError extends Error {
  constructor(readonly byteCount: number) {
    super(`byteCount ${byteCount} exceeds MAX_VIDEO_BYTES ${MAX_VIDEO_BYTES}`);
  }
}

export function assertWithinLimit(limitName: LimitName, count: number): void {
  if (count > LIMITS[limitName]) throw new LimitError(limitName, count);
}
