export const video = {
  surface: 'Video',
  unplayable: 'This video can’t be played',
  play: 'Play video',
  pause: 'Pause video',
  previousFrame: 'Previous frame',
  nextFrame: 'Next frame',
  timeline: 'Position in the video',
};
