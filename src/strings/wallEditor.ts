export const wallEditor = {
  hints: {
    firstHold: 'Tap the wall to mark a hold. Pinch to zoom.',
    nextHold: 'Pick its type, or tap the next hold.',
  },
  tools: { hold: 'Hold' },
  holdType: 'Hold type',
};
