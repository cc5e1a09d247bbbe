import { formatCount } from './formatCount';
import { formatList } from './formatList';

export const merge = {
  addToMine: 'Add to mine',
  addToClimb: 'Add to a climb…',
  chooseClimb: 'Add to which climb?',
  searchClimbs: 'Find a climb',
  addTo: (name: string): string => `Add to “${name}”`,
  change: 'Change',
  keepsMine: 'Nothing of yours is changed or removed.',
  batchHint: 'Add the betas, holds, media, notes and attempts that you lack?',
  doesNotFit: 'It doesn’t fit in your climb',
  nothingNew: 'You already have everything in this file.',
  aligning: 'Lining up the walls…',
  alignByHand: 'Line up by hand',
  theirs: 'Theirs',
  yours: 'Yours',
  unaligned: 'Their wall doesn’t match yours. Line the two up to add their beta.',
  uncertain: 'Check that their holds sit in the right places on your wall.',
  outsidePhoto: (count: number): string =>
    `${formatCount(count, 'of their marks is', 'of their marks are')} outside your wall, and will sit on its edge.`,
  betaStatuses: {
    new: 'New',
    changed: 'Their version of your beta',
    older: 'An older version of your beta',
    withVideo: 'You have these moves, but not timed to a video',
  },
  alreadyHave: (names: string[]): string => `You already have ${formatList(names)}.`,
  alsoAdds: (names: string[]): string => `Adds ${formatList(names)}.`,
  from: 'From (optional)',
  fromPlaceholder: 'Their name, for the new betas',
  overLimit: (count: number): string => `This would make ${count}.`,
  untickBetas: 'Untick some of theirs.',
  deleteSome: 'Delete some of yours first, or import it as a separate climb.',
  merged: (name: string): string => `Added to “${name}”`,
  mergedContents: (names: string[]): string => `Added to yours: ${formatList(names)}`,

  protectionCount: (count: number): string =>
    formatCount(count, 'piece of protection', 'pieces of protection'),
  labelCount: (count: number): string => formatCount(count, 'label'),
  detailPhotoCount: (count: number): string => formatCount(count, 'detail photo'),
  missingFileCount: (count: number): string =>
    formatCount(count, 'missing photo or video', 'missing photos or videos'),
  editedMarkCount: (count: number): string => `changes to ${formatCount(count, 'mark')}`,
  versionOf: (name: string): string => `version of ${name}`,
  fields: {
    name: 'name for the climb',
    grade: 'grade',
    location: 'location',
    wallPhoto: 'wall photo',
    approachNotes: 'approach notes',
    conditionsNotes: 'conditions notes',
  },
};
