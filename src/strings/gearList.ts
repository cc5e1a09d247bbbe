export const gearList = {
  totals: 'What to take',
  order: 'Move by move',
  anchorNote: 'Add your gear for the anchor.',
  skippedNote: (names: string[]): string => `Counted, but this beta skips: ${names.join(', ')}.`,
  noClipsNote: 'This beta has no clips yet. All marked protection is counted.',
};
