export const wall = {
  canvas: 'Wall',
  resetView: 'Reset view',
  hideAnnotations: 'Hide marks',
  showAnnotations: 'Show marks',
  photoMissing: 'The wall photo is missing',
  undo: 'Undo',
  redo: 'Redo',
  modes: { holds: 'Holds', moves: 'Moves' },
};
