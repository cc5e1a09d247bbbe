export const gearList = {
  totals: 'What to take',
  order: 'Move by move',
  protection: (description: string): string => description[0].toUpperCase() + description.slice(1),
};
