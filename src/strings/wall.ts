export const wall = {
  canvas: 'Wall',
  resetView: 'Reset view',
  hideAnnotations: 'Hide marks',
  showAnnotations: 'Show marks',
  photoMissing: 'The wall photo is missing',
  shownLine: 'Line on the wall',
  lineOf: (betaName: string): string => `Line: ${betaName}`,
  undo: 'Undo',
  betaRemoved: (name: string): string => `Removed “${name}”`,
  redo: 'Redo',
  modes: { holds: 'Holds', moves: 'Moves' },
};
