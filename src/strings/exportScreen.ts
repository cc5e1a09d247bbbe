import { formatCount } from './formatCount';

export const exportScreen = {
  title: 'Export',
  formatGroup: 'Format',
  sectionGroup: 'Section',
  emptyTitle: 'Nothing to export yet',
  shareSheet: {
    heading: 'One beta, for anyone',
    hint: 'These open on any phone, with no app.',
    noBeta: 'Map a beta first, to send it as a picture, a video or a PDF.',
    betaGroup: 'Beta',
  },
  formats: {
    pdf: {
      name: 'PDF',
      description: (moveCount: number): string =>
        `A guide to print: a pocket map, then ${formatCount(moveCount, 'move')} in pictures.`,
      preview: 'Preview of the PDF',
      start: 'Export PDF',
      running: 'Making the PDF…',
      ready: 'Your PDF is ready',
      saved: 'PDF saved',
    },
    video: {
      name: 'Video',
      description: (moveCount: number): string =>
        `A 720p video of ${formatCount(moveCount, 'second')}, with a caption for each move.`,
      preview: 'Preview of the video',
      start: 'Export video',
      running: 'Making the video…',
      ready: 'Your video is ready',
      saved: 'Video saved to your photos',
    },
    card: {
      name: 'Picture',
      description: (moveCount: number): string =>
        `A topo of ${formatCount(moveCount, 'move')}, for a chat or your lock screen.`,
      preview: 'Preview of the picture',
      start: 'Export picture',
      running: 'Making the picture…',
      ready: 'Your picture is ready',
      saved: 'Picture saved to your photos',
    },
  },
  saveToDevice: 'Save to device',
  share: 'Share',
  photoAccessDenied: 'Chalkline may not add to your photos. Allow it in Settings, or use Share.',
  previewFailed: 'The preview could not be drawn.',
  moreMoves: (count: number): string => `and ${formatCount(count, 'more move')}`,
  guide: {
    approach: 'Approach',
    conditions: 'Conditions',
    cues: 'Cues',
    moreCues: (count: number): string => `and ${count} more on the next pages`,
    moveRange: (first: number, last: number): string =>
      first === last ? `move ${first}` : `moves ${first}–${last}`,
    limbStates: { freePoint: 'On the wall', released: 'Let go', unset: 'Not placed' },
  },
  topo: {
    handsOnly: 'Only hand moves are numbered',
    rest: (moveNumber: number): string => `Rest at ${moveNumber}`,
    clipActions: {
      clip: (moveNumber: number): string => `Clip at ${moveNumber}`,
      place: (moveNumber: number): string => `Place at ${moveNumber}`,
    },
  },
  nextMove: (description: string): string => `Next: ${description}`,
};
