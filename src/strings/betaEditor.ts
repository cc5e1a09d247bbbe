export const betaEditor = {
  tools: { move: 'Edit move', note: 'Note', figure: 'Figure', play: 'Play' },
  hints: {
    placeLimb: (limbName: string): string =>
      `Tap a hold or bare rock for the ${limbName.toLowerCase()}.`,
    editOrAdd: (limbName: string): string =>
      `Drag a limb for the next move. Tap to fix the ${limbName.toLowerCase()}.`,
  },
  limb: 'Limb',
  limbStates: { unset: 'Not set', freePoint: 'Rock', released: 'Let go' },
  releaseLimb: 'Let go',
  resetLimb: 'Same as before',
  technique: 'Technique',
  addMove: 'Add move',
  insertBefore: 'Insert move before',
  insertAfter: 'Insert move after',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  newBetaFromHere: 'New beta from here',
  betaCopied: (moveNumber: number): string =>
    `Copied up to move ${moveNumber}. Now try another finish.`,
  deleteMove: 'Delete move',
  moveNote: 'Move note',
  moveNotePlaceholder: 'Hips in, then go again',
  showFigure: 'Show figure',
  figureSize: 'Size',
};
