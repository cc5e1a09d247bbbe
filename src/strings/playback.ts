export const playback = {
  play: 'Play',
  pause: 'Pause',
  previousMove: 'Previous move',
  nextMove: 'Next move',
  scrubber: 'Go to move',
  speed: (speed: number): string => `${speed}×`,
  speedLabel: (speed: number): string => `Speed ${speed}×`,
  loop: 'Loop',
  export: 'Export',
  followClimber: 'Follow climber',
  frameRoute: 'Frame route',
};
