import { formatCount } from './formatCount';

export const exportScreen = {
  title: 'Export',
  formatGroup: 'Format',
  formats: {
    pdf: {
      name: 'PDF',
      description: (moveCount: number): string =>
        `A guide to print: the wall, your notes and ${formatCount(moveCount, 'move')} in pictures.`,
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
      name: 'Card',
      description: (moveCount: number): string =>
        `One picture for a chat or your lock screen, with ${formatCount(moveCount, 'move')} numbered.`,
      preview: 'Preview of the card',
      start: 'Export card',
      running: 'Making the card…',
      ready: 'Your card is ready',
      saved: 'Card saved to your photos',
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
    sections: 'Sections',
    legend: 'Key',
    legendNotes: {
      numbers: 'The numbers on the wall are moves.',
      clips: 'White ones are clips.',
      releases: 'Black ones let go.',
      markers: 'Beside each move, the limbs that change are filled in.',
    },
    moveRange: (first: number, last: number): string =>
      first === last ? `move ${first}` : `moves ${first}–${last}`,
    limbStates: { freePoint: 'On the wall', released: 'Let go', unset: 'Not placed' },
  },
  clip: 'Clip',
  nextMove: (description: string): string => `Next: ${description}`,
};
