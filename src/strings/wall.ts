export const wall = {
  canvas: 'Wall',
  resetView: 'Reset view',
  hideMarks: 'Hide marks',
  showMarks: 'Show marks',
  photoMissing: 'The wall photo is missing',
  undo: 'Undo',
  redo: 'Redo',
  modes: { holds: 'Holds', moves: 'Moves' },
};
