export const climbDetail = {
  editWall: 'Edit Wall',
  betasTab: 'Betas',
  newBeta: 'New Beta',
  noBetasTitle: 'No betas yet',
  noBetasMessage: 'Map the moves limb by limb, then play them back.',
  playBeta: (name: string): string => `Play ${name}`,
};
