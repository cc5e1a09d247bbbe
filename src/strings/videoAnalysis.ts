import { LIMITS, MAX_VIDEO_BYTES } from '@/domain/limits';

import { formatByteCount } from './formatByteCount';
import { formatCount } from './formatCount';

export const videoAnalysis = {
  title: 'Beta from a video',
  source: 'Video',
  wall: 'Wall',
  fromVideo: 'From a video',
  mapByHand: 'Map by hand',
  scrubStep: 'Scrub to your start position',
  tapStep: 'Tap your back',
  noRuntime: 'Expo Go can’t track a climber. Scrub to a clear view of the wall and map by hand.',
  unplayableMessage:
    'It is damaged, or in a format that this phone can’t read. Pick another clip, or map by hand without it.',
  tracking: 'Following your moves…',
  seedProblems: {
    noClimber: 'No one is at that spot. Tap your back, on a frame that shows your whole body.',
    noMoves: 'No climbing was found from there. Scrub to where your hands are on the start holds.',
  },
  unmatchedTitle: 'Is this the same wall?',
  unmatchedMessage:
    'Your moves were found, but the video doesn’t line up with this climb’s wall. It may show another wall, or another angle.',
  alignByHand: 'Line up by hand',
  makeNewClimb: 'Make it a new climb',
  draftTitle: 'Your draft is ready',
  newHoldCount: (count: number): string => formatCount(count, 'new hold'),
  reviewCount: (count: number): string => `${count} to check`,
  openDraft: 'Open the draft',
  singleFrame: 'Use a single frame',
  warnings: {
    climberLost: 'The video lost sight of you, so the draft stops there. Map the rest by hand.',
    durationExceeded: 'Only the first 10 minutes were read. Map the rest by hand.',
    moveCountExceeded: `A beta can have up to ${LIMITS.moveCount} moves, so the draft stops there.`,
    mostlyUncertain:
      'Most of these moves are guesses. Film from behind with a steady phone, and keep your whole body in view. Roofs hide too much.',
    alignmentUncertain:
      'The video only just lines up with this wall. Check that the rings are on your holds.',
  },
  notAttached: (byteCount: number): string =>
    `This video is ${formatByteCount(byteCount)}, over the ${formatByteCount(MAX_VIDEO_BYTES)} limit, so it won’t be attached. It stays beside the draft until you close the editor.`,
  discardDialog: {
    title: 'Discard this draft?',
    message: 'It has not been saved. Your video stays in your photo library.',
    confirmLabel: 'Discard',
  },
  review: {
    next: (count: number): string => `Draft · ${count} to check`,
    flag: 'to check',
    confirm: 'Looks right',
    delete: 'Not a move',
  },
};
