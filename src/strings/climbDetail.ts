import { formatCount } from './formatCount';

export const climbDetail = {
  editWall: 'Edit Wall',
  editClimb: 'Edit Climb',
  share: 'Share',
  menu: 'Climb menu',
  expandWall: 'Enlarge wall',
  collapseWall: 'Shrink wall',
  newClimbOnWall: 'New climb on this wall',
  tabs: { Betas: 'Betas', Media: 'Media', Notes: 'Notes' },

  newBeta: 'New Beta',
  compare: 'Compare',
  noBetasTitle: 'No betas yet',
  noBetasMessage: 'Map the moves limb by limb, then play them back.',
  playBeta: (name: string): string => `Play ${name}`,
  editBeta: 'Edit',
  duplicateBeta: 'Duplicate',
  copySuffix: (copyNumber: number): string => (copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`),
  exportBeta: 'Export',
  betaName: 'Beta name',
  betaNameInUse: 'Another beta has this name.',
  deleteBeta: 'Delete beta',
  deleteBetaTitle: (name: string): string => `Delete “${name}”?`,
  deleteBetaMessage: (attemptCount: number): string =>
    attemptCount === 0
      ? 'Its moves go with it. This can’t be undone.'
      : `Its moves go with it. This can’t be undone. The climb’s log keeps its ${formatCount(attemptCount, 'attempt')}.`,

  noNotesTitle: 'No notes yet',
  noNotesMessage: 'Write down how to get there, and when the rock is at its best.',
  addNotes: 'Add notes',
  approach: 'Approach',
  approachPlaceholder: 'Parking, the walk in, the landing…',
  conditions: 'Conditions',
  conditionsPlaceholder: 'Sun and shade, seepage, the best season…',
  notesAutosave: 'Notes are saved as you type.',
};
