import { BYTES_PER_MEGABYTE } from '@/domain/limits';

const UNITS = ['KB', 'MB', 'GB'];
const UNIT_RATIO = Math.sqrt(BYTES_PER_MEGABYTE);

/** "1 KB", "2.4 MB", "204 MB". */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / UNIT_RATIO);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= UNIT_RATIO;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
