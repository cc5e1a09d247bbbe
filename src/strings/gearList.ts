export const gearList = {
  totals: 'What to take',
  order: 'Move by move',
};
