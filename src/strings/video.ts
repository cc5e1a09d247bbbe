import { formatCount } from './formatCount';

export const video = {
  surface: 'Video',
  unplayable: 'This video can’t be played',
  play: 'Play video',
  pause: 'Pause video',
  previousFrame: 'Previous frame',
  nextFrame: 'Next frame',
  timeline: 'Position in the video',
  sound: 'Sound',
  mute: 'Turn sound off',
  unmute: 'Turn sound on',

  enlargeVideo: 'Enlarge the video',
  enlargeWall: 'Enlarge the wall',
  layoutTitle: 'Figure or video',
  layouts: { wall: 'Figure', wallWithVideo: 'Both', video: 'Video' },

  newClimbFromFrame: 'New climb from this frame',
  videoIsCopied: 'The new climb gets its own copy of the video.',
  frameAsPhoto: 'Use this frame as the wall photo',

  linkVideo: 'Link a video',
  linkedVideo: 'Linked video',
  linkVideoMessage: 'Pick a video of this beta, and see each move in it beside the figure.',
  linkBeta: 'Link to a beta',
  linkBetaMessage: 'Pick the beta that this video shows, or map a new one while you watch.',
  mapNewBeta: 'Map a new beta',
  isLinked: 'Linked',
  hasOtherVideo: 'Linked to another video',
  timedCount: (timedCount: number, moveCount: number): string =>
    `${timedCount} of ${formatCount(moveCount, 'move')} timed`,
  unlink: 'Unlink',
  confirmUnlink: 'Unlink video',
  unlinkTitle: 'Unlink this video?',
  relink: 'Change video',
  relinkTitle: (betaName: string): string => `Change the video of “${betaName}”?`,
  timesLost: 'The moves stay, but lose their times.',

  setMoveTime: (moveNumber: number): string => `Set move ${moveNumber} to this frame`,
  moveTimeSet: (moveNumber: number, time: string, clearedCount: number): string =>
    clearedCount === 0
      ? `Move ${moveNumber} lands at ${time}.`
      : `Move ${moveNumber} lands at ${time}, so ${formatCount(clearedCount, 'other move')} must be timed again.`,
  outOfOrder: (moveNumber: number, otherNumber: number): string =>
    `Move ${moveNumber} can’t land ${otherNumber < moveNumber ? 'before' : 'after'} move ${otherNumber}.`,

  timing: {
    title: 'Time the moves',
    startHint: 'Go to where you are on the start holds.',
    moveHint: 'Tap as this move lands.',
    markStart: 'Start here',
    markMove: 'Landed',
    stepBack: 'Step back',
    finished: 'Every move is timed',
    watch: 'Watch it',
  },
};
