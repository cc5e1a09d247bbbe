/** The index of the frame that is displayed at `timeMs`. `frameTimesMs` is ascending and rounded. */
export function getFrameIndex(frameTimesMs: number[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = frameTimesMs.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (frameTimesMs[middleIndex] <= Math.round(timeMs)) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
