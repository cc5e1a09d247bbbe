/** "0:07.24", "12:30.00" */
export function formatVideoTime(timeMs: number): string {
  'worklet';
  const centiseconds = Math.round(timeMs / 10);
  const seconds = ((centiseconds % 6000) / 100).toFixed(2);
  return `${Math.floor(centiseconds / 6000)}:${seconds.padStart(5, '0')}`;
}
