import { type LimbKind, type MoveStep, TECHNIQUE_LIMB_KINDS } from '@/domain/moveSteps';
import { isHand } from '@/domain/pose';
import { type Technique, TECHNIQUES } from '@/domain/types';

/** Null for the start, and for a move that changes no limb. */
export function findMovedLimbKind({ moveIndex, changedLimbs }: MoveStep): LimbKind | null {
  if (moveIndex === 0 || changedLimbs.length === 0) return null;
  return changedLimbs.some(isHand) ? 'hand' : 'foot';
}

/** The techniques that suit `limbKind` come first. Whole-body techniques suit a hand move. */
export function listTechniques(limbKind: LimbKind | null): Technique[] {
  const isSuitable = (technique: Technique): boolean =>
    (TECHNIQUE_LIMB_KINDS[technique] ?? 'hand') === limbKind;
  return [
    ...TECHNIQUES.filter(isSuitable),
    ...TECHNIQUES.filter((technique) => !isSuitable(technique)),
  ];
}
