import { formatCount } from './formatCount';

export const compare = {
  title: 'Compare',
  chooseBeta: (side: string): string => `Choose beta ${side}`,
  chosenBeta: (side: string, name: string): string => `Beta ${side}: ${name}`,
  wall: (side: string): string => `Wall of beta ${side}`,
  showFigure: (side: string): string => `Show the figure of beta ${side}`,
  showVideo: (side: string): string => `Show the video of beta ${side}`,
  noMove: '—',
  differenceSign: '≠',
  lineUp: 'Line up',
  nextDifference: 'Next difference',
  stepOfTotal: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  stepLabel: (stepNumber: number, isDifferent: boolean): string =>
    `Step ${stepNumber}, ${isDifferent ? 'different' : 'same'}`,
  fallCount: (side: string, count: number): string => `${formatCount(count, 'fall')} in ${side}`,
  differenceCount: (count: number): string =>
    count === 0 ? 'No differences' : formatCount(count, 'difference'),

  sameMove: 'Same move in both',
  onlyOneMove: (side: string): string => `Only ${side} has a move here`,
  noTechnique: 'no technique',
  and: ' and ',
  differentLimbs: (limbsA: string, limbsB: string): string => `A moves ${limbsA}, B ${limbsB}`,
  movedOnly: (limbs: string, side: string): string => `only ${side} moves ${limbs}`,
  differentTargets: (limbs: string, limbCount: number): string =>
    `${limbs} ${limbCount === 1 ? 'goes to a different place' : 'go to different places'}`,
  releasedOnly: (limb: string, side: string): string => `${limb} lets go only in ${side}`,
  clippedOnly: (side: string): string => `only ${side} clips here`,
  differentProtection: 'A and B clip different pieces',
  differentTechniques: (techniqueA: string, techniqueB: string): string =>
    `${techniqueA} in A, ${techniqueB} in B`,
};
