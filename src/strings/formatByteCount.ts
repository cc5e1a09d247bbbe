const UNITS = ['KB', 'MB', 'GB'];

/** "1 KB", "2.4 MB", "204 MB". Units are decimal, as in the file managers of both phones. */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
