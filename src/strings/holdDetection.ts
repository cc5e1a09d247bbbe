import { formatCount } from './formatCount';

export const holdDetection = {
  title: 'Find by colour',
  hints: {
    tapHold: 'Tap one hold of your route.',
    searching: 'Looking for holds of that colour…',
    nothingFound: 'Found no holds of that colour. Tap another hold.',
    allMarked: 'Nothing to add. Tap any hold that was missed.',
    review: 'Tap a ring to drop it, or a missed hold to add it.',
  },
  tolerance: 'Fewer or more',
  anotherColor: 'Another colour',
  addHolds: (count: number): string =>
    count === 0 ? 'Add holds' : `Add ${formatCount(count, 'hold')}`,
};
