import type { Section } from '@/domain/sections';

export const playback = {
  play: 'Play',
  pause: 'Pause',
  previousMove: 'Previous move',
  nextMove: 'Next move',
  scrubber: 'Go to move',
  speed: (speed: number): string => `${speed}×`,
  speedLabel: (speed: number): string => `Speed ${speed}×`,
  singleMoveHint: 'Nothing to play yet. Edit this beta to add moves.',
  loop: 'Loop',
  wholeBeta: 'Whole beta',
  sectionOption: ({ name, firstMoveIndex, lastMoveIndex }: Section): string =>
    firstMoveIndex === lastMoveIndex
      ? `${name} (move ${firstMoveIndex + 1})`
      : `${name} (moves ${firstMoveIndex + 1}–${lastMoveIndex + 1})`,
  narration: {
    /** The ISO 639-1 code of the language that moves are described in. */
    language: 'en',
    start: 'Listen',
    stop: 'Stop listening',
    noVoice: 'This phone has no English voice. Add one in its text-to-speech settings to listen.',
    failed: 'The phone’s voice isn’t working, so Listen is off.',
  },
  export: 'Export',
  followClimber: 'Follow climber',
  frameRoute: 'Frame route',
};
