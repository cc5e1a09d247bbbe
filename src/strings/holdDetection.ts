import { formatCount } from './formatCount';

export const holdDetection = {
  title: 'Find by colour',
  hints: {
    tapHold: 'On a gym wall, tap one hold of your route.',
    searching: 'Looking for holds of that colour…',
    nothingFound: 'Found no holds of that colour. Tap another hold.',
    naturalRock: 'This is for gym holds. On rock, use the Hold tool.',
    allMarked: 'Nothing to add. Tap any hold that was missed.',
    review: 'Tap a ring or drag a box to drop. Tap a hold to add.',
  },
  tolerance: 'Fewer or more',
  anotherColor: 'Another colour',
  addHolds: (count: number): string =>
    count === 0 ? 'Add holds' : `Add ${formatCount(count, 'hold')}`,
};
