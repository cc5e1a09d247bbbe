export const playback = {
  play: 'Play',
  pause: 'Pause',
  previousMove: 'Previous move',
  nextMove: 'Next move',
};
