import { type LimbKind, type MoveStep, TECHNIQUE_LIMB_KINDS } from '@/domain/moveSteps';
import type { Limb, Technique } from '@/domain/types';

import type { Side } from './alignMoveSequences';
import type { TargetMatcher } from './targetMatcher';

export const LIMB_KINDS: LimbKind[] = ['hand', 'foot'];
export const LIMBS_BY_KIND: Record<LimbKind, [Limb, Limb]> = {
  hand: ['LH', 'RH'],
  foot: ['LF', 'RF'],
};

/**
 * A run of hand moves, or of foot moves, over which two betas differ. Each side has its moves from
 * the last shared stance, exclusive, to the next one, inclusive.
 */
export interface DiffHunk extends Record<Side, MoveStep[]> {
  limbKind: LimbKind;
  /** Each side's move to the last shared stance; undefined if there is none. */
  precedingSteps: Record<Side, MoveStep | undefined>;
  /** False if the betas share no later stance. */
  isClosed: boolean;
}

/** The step's technique, unless it belongs to the other kind of limb. */
export function getTechnique({ move }: MoveStep, limbKind: LimbKind): Technique | null {
  const { technique } = move;
  return technique && (TECHNIQUE_LIMB_KINDS[technique] ?? limbKind) === limbKind ? technique : null;
}

/** The index pairs of a longest common subsequence. `matches[A]` lists each B that equals A. */
function findCommonSubsequence(matches: number[][], countB: number): Record<Side, number>[] {
  // `lengths[A][B]` is for the items from those indices onward. Only a match makes a row differ.
  const lengths = new Array<Uint16Array>(matches.length + 1).fill(new Uint16Array(countB + 1));
  for (let A = matches.length - 1; A >= 0; A -= 1) {
    const nextRow = lengths[A + 1];
    const row = matches[A].length > 0 ? nextRow.slice() : nextRow;
    for (const matchedB of matches[A]) {
      const length = nextRow[matchedB + 1] + 1;
      for (let B = matchedB; B >= 0 && row[B] < length; B -= 1) row[B] = length;
    }
    lengths[A] = row;
  }

  const pairs = [];
  for (let A = 0, B = 0; A < matches.length && B < countB;) {
    if (matches[A].includes(B)) pairs.push({ A: A++, B: B++ });
    else if (lengths[A + 1][B] >= lengths[A][B + 1]) A += 1;
    else B += 1;
  }
  return pairs;
}

function hasDifference({ A, B, limbKind, isClosed }: DiffHunk): boolean {
  if (!isClosed) return A.length > 0 || B.length > 0;
  return (
    A.length > 1 || B.length > 1 || getTechnique(A[0], limbKind) !== getTechnique(B[0], limbKind)
  );
}

/** Compares where the two limbs of one kind are, so the moves of the other kind have no effect. */
export function findDiffHunks(
  allSteps: Record<Side, MoveStep[]>,
  limbKind: LimbKind,
  { isSameTarget, matchTargets }: TargetMatcher,
): DiffHunk[] {
  const [left, right] = LIMBS_BY_KIND[limbKind];
  const [stepsA, stepsB] = [allSteps.A, allSteps.B].map((steps) =>
    steps.filter(({ changedLimbs }) => changedLimbs.includes(left) || changedLimbs.includes(right)),
  );
  const [leftA, leftB] = [stepsA, stepsB].map((steps) => steps.map(({ pose }) => pose[left]));
  const matches = matchTargets(leftA, leftB).map((indices, A) =>
    indices.filter((B) => isSameTarget(stepsA[A].pose[right], stepsB[B].pose[right])),
  );
  const sharedStances = findCommonSubsequence(matches, stepsB.length);

  const ends = [
    ...sharedStances.map(({ A, B }) => ({ A: A + 1, B: B + 1 })),
    { A: stepsA.length, B: stepsB.length },
  ];
  const runs = ends.map((end, index): DiffHunk => {
    const start = index > 0 ? ends[index - 1] : { A: 0, B: 0 };
    return {
      limbKind,
      A: stepsA.slice(start.A, end.A),
      B: stepsB.slice(start.B, end.B),
      precedingSteps: { A: stepsA[start.A - 1], B: stepsB[start.B - 1] },
      isClosed: index < sharedStances.length,
    };
  });
  return runs.filter(hasDifference);
}
