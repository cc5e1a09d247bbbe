import type { LimbKind } from '@/domain/moveSteps';
import type { Technique } from '@/domain/types';

import { formatCount } from './formatCount';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

function formatExtraMoves(count: number, limbKind: LimbKind): string {
  return `${NUMBER_WORDS.at(count - 1) ?? count} more ${limbKind} ${count === 1 ? 'move' : 'moves'}`;
}

export const compare = {
  title: 'Compare',
  chooseBeta: (side: string): string => `Choose beta ${side}`,
  chosenBeta: (side: string, name: string): string => `Beta ${side}: ${name}`,
  wall: (side: string): string => `Wall of beta ${side}`,
  showFigure: (side: string): string => `Show the figure of beta ${side}`,
  showVideo: (side: string): string => `Show the video of beta ${side}`,
  sideMove: (side: string, description: string): string => `${side}: ${description}`,
  noMove: '—',
  differenceSign: '≠',
  lineUp: 'Line up',
  nextDifference: 'Next difference',
  stepOfTotal: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  stepLabel: (stepNumber: number, isDifferent: boolean): string =>
    `Step ${stepNumber}, ${isDifferent ? 'different' : 'same'}`,
  fallCount: (side: string, count: number): string => `${formatCount(count, 'fall')} in ${side}`,
  noDifferences: 'No differences',
  noHunks: 'Same hand and foot sequence',
  overlay: 'Overlay',
  sideBySide: 'Side by side',
  overlayWall: 'Wall with both betas',
  onlySide: (side: string): string => `Only ${side}`,
  overlayLegend: 'Both\n○ Hands\n□ Feet',

  hunkCounts: (handCount: number, footCount: number): string =>
    `Stretches: hands ${handCount}, feet ${footCount}`,
  hunksTitle: 'Where they part ways',
  hunkHeading: (limbKind: LimbKind, count: number): string =>
    `${limbKind === 'hand' ? 'Hands' : 'Feet'}: ${count === 0 ? 'the same' : formatCount(count, 'stretch', 'stretches')}`,
  sideMoves: (side: string, first: number, last: number): string =>
    first === last ? `${side}: move ${first}` : `${side}: moves ${first}–${last}`,
  hunkSentences: {
    actions: (actionA: string, actionB: string): string => `A ${actionA} where B ${actionB}`,
    soleAction: (side: string, action: string): string => `Only ${side} ${action}`,
    releases: (limb: string): string => `lets go with the ${limb}`,
    extraMoves: (side: string, count: number, limbKind: LimbKind): string =>
      `${side} takes ${formatExtraMoves(count, limbKind)} to reach the same hold`,
    continues: (side: string, count: number, limbKind: LimbKind): string =>
      `${side} goes on for ${formatExtraMoves(count, limbKind)}`,
    otherStart: (limbKind: LimbKind): string => `A and B start on different ${limbKind}holds`,
    otherFinish: (limbKind: LimbKind): string => `A and B finish on different ${limbKind}holds`,
    otherOrder: (limbKind: LimbKind): string =>
      `A and B make the same ${limbKind} moves in another order`,
    otherLimb: (limbKind: LimbKind): string => `B takes the same holds with the other ${limbKind}`,
    otherTarget: (limb: string): string => `A and B put the ${limb} on different holds`,
    otherHolds: (limbKind: LimbKind): string => `A and B use different ${limbKind}holds`,
  },
  techniqueVerbs: {
    dyno: 'dynos',
    mantle: 'mantles',
    heelHook: 'heel hooks',
    toeHook: 'toe hooks',
    flag: 'flags',
    dropKnee: 'drops a knee',
    gaston: 'gastons',
    undercling: 'underclings',
    lockOff: 'locks off',
    match: 'matches',
    smear: 'smears',
    rest: 'rests',
    deadpoint: 'deadpoints',
    bump: 'bumps',
    cross: 'crosses',
    rockOver: 'rocks over',
    kneebar: 'uses a kneebar',
    jam: 'jams',
    stem: 'stems',
  } satisfies Record<Technique, string>,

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
