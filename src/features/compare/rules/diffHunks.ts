import { type LimbKind, type MoveStep, TECHNIQUE_LIMB_KINDS } from '@/domain/moveSteps';
import type { Limb, Technique } from '@/domain/types';

import type { Side } from './alignMoveSequences';
import type { TargetTest } from './stepEquality';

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

/** The index pairs of a longest common subsequence. */
function findCommonSubsequence<Item>(
  itemsA: Item[],
  itemsB: Item[],
  isEqual: (itemA: Item, itemB: Item) => boolean,
): Record<Side, number>[] {
  const lengths = Array.from(
    { length: itemsA.length + 1 },
    () => new Uint16Array(itemsB.length + 1),
  );
  for (let A = itemsA.length - 1; A >= 0; A -= 1) {
    const [row, nextRow] = [lengths[A], lengths[A + 1]];
    for (let B = itemsB.length - 1; B >= 0; B -= 1) {
      row[B] = isEqual(itemsA[A], itemsB[B])
        ? nextRow[B + 1] + 1
        : Math.max(nextRow[B], row[B + 1]);
    }
  }

  const pairs = [];
  for (let A = 0, B = 0; A < itemsA.length && B < itemsB.length;) {
    if (isEqual(itemsA[A], itemsB[B])) pairs.push({ A: A++, B: B++ });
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
  isSameTarget: TargetTest,
): DiffHunk[] {
  const [left, right] = LIMBS_BY_KIND[limbKind];
  const [stepsA, stepsB] = [allSteps.A, allSteps.B].map((steps) =>
    steps.filter(({ changedLimbs }) => changedLimbs.includes(left) || changedLimbs.includes(right)),
  );
  const [stancesA, stancesB] = [stepsA, stepsB].map((steps) =>
    steps.map(({ pose }) => ({ left: pose[left], right: pose[right] })),
  );
  const sharedStances = findCommonSubsequence(
    stancesA,
    stancesB,
    (a, b) => isSameTarget(a.left, b.left) && isSameTarget(a.right, b.right),
  );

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
