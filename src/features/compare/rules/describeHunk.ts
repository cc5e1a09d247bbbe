import type { MoveStep } from '@/domain/moveSteps';
import type { Limb } from '@/domain/types';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';

import { type Side, SIDES } from './alignMoveSequences';
import { type DiffHunk, getTechnique, LIMBS_BY_KIND } from './diffHunks';
import type { TargetTest } from './stepEquality';

const { climbing, compare } = strings;
const sentences = compare.hunkSentences;

function listMovedLimbs({ changedLimbs }: MoveStep, { limbKind }: DiffHunk): Limb[] {
  return changedLimbs.filter((limb) => LIMBS_BY_KIND[limbKind].includes(limb));
}

/** What is notable about a side's moves, as verb phrases: "matches", "bumps". */
function listActions(hunk: DiffHunk, side: Side): string[] {
  return hunk[side].flatMap((step, index, steps) => {
    const technique = getTechnique(step, hunk.limbKind);
    if (technique) return compare.techniqueVerbs[technique];
    const [limb] = listMovedLimbs(step, hunk);
    const phrase = step
      .listPhrases()
      .find((candidate) => 'limb' in candidate && candidate.limb === limb);
    if (phrase?.kind === 'match') return compare.techniqueVerbs.match;
    if (phrase?.kind === 'release') return sentences.releases(climbing.limbs[limb].toLowerCase());

    const previousStep = index > 0 ? steps[index - 1] : hunk.precedingSteps[side];
    const isBump =
      hunk.limbKind === 'hand' &&
      previousStep
        ?.listPhrases()
        .some((previous) => previous.kind === 'reach' && previous.limb === limb);
    return isBump ? compare.techniqueVerbs.bump : [];
  });
}

/** The limbs that A puts where B does not: with the same limb or, if not `isSameLimb`, with either. */
function listUnmatchedLimbs(hunk: DiffHunk, isSameLimb: boolean, isSameTarget: TargetTest): Limb[] {
  const [placementsA, placementsB] = SIDES.map((side) =>
    hunk[side].flatMap((step) =>
      listMovedLimbs(step, hunk).map((limb) => ({ limb, position: step.pose[limb] })),
    ),
  );
  const unmatchedPlacements = placementsA.filter(
    (a) =>
      !placementsB.some(
        (b) => (!isSameLimb || a.limb === b.limb) && isSameTarget(a.position, b.position),
      ),
  );
  return [...new Set(unmatchedPlacements.map(({ limb }) => limb))];
}

/** One sentence about the most telling difference in a hunk. */
export function describeHunk(hunk: DiffHunk, isSameTarget: TargetTest): string {
  const { limbKind, A, B, isClosed } = hunk;
  const [actionsA, actionsB] = SIDES.map((side) => listActions(hunk, side));
  const actionA = actionsA.find((action) => !actionsB.includes(action));
  const actionB = actionsB.find((action) => !actionsA.includes(action));
  if (actionA && actionB) return sentences.actions(actionA, actionB);

  const hasOtherStart =
    A.at(0)?.moveIndex === 0 &&
    B.at(0)?.moveIndex === 0 &&
    LIMBS_BY_KIND[limbKind].some((limb) => !isSameTarget(A[0].pose[limb], B[0].pose[limb]));
  if (hasOtherStart) return sentences.otherStart(limbKind);

  const extraCount = Math.abs(A.length - B.length);
  const longerSide = A.length > B.length ? 'A' : 'B';
  if (A.length === 0 || B.length === 0) {
    return sentences.continues(longerSide, extraCount, limbKind);
  }
  if (!isClosed) return sentences.otherFinish(limbKind);
  if (extraCount > 0) return sentences.extraMoves(longerSide, extraCount, limbKind);
  if (actionA) return sentences.soleAction('A', actionA);
  if (actionB) return sentences.soleAction('B', actionB);

  const limbs = listUnmatchedLimbs(hunk, true, isSameTarget);
  if (limbs.length === 0) return sentences.otherOrder(limbKind);
  if (listUnmatchedLimbs(hunk, false, isSameTarget).length === 0) {
    return sentences.otherLimb(limbKind);
  }
  if (limbs.length === 1) return sentences.otherTarget(climbing.limbs[limbs[0]].toLowerCase());
  return sentences.otherHolds(limbKind);
}

/** "A: moves 10–13 · B: move 8" */
export function describeHunkMoves(hunk: DiffHunk): string {
  return joinDetails(
    SIDES.map((side) => {
      const [first, last] = [hunk[side].at(0), hunk[side].at(-1)];
      return first && last && compare.sideMoves(side, first.moveIndex + 1, last.moveIndex + 1);
    }),
  );
}
