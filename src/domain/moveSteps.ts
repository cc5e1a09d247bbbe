import { type Clip, getClip } from './clips';
import { getById } from './collections';
import { getCanvasSize } from './geometry';
import { findPoint, getLimbPhrase, type MovePhrase, type PhraseContext } from './movePhrases';
import { isHand, isSamePosition, type Pose } from './pose';
import {
  type Beta,
  type Climb,
  type ClimbCanvas,
  type Limb,
  LIMBS,
  type Move,
  type Technique,
} from './types';

export type LimbKind = 'hand' | 'foot';

/** A technique that is not listed applies to the whole body, and only during its move. */
export const TECHNIQUE_LIMB_KINDS: Partial<Record<Technique, LimbKind>> = {
  mantle: 'hand',
  gaston: 'hand',
  undercling: 'hand',
  lockOff: 'hand',
  jam: 'hand',
  heelHook: 'foot',
  toeHook: 'foot',
  flag: 'foot',
  dropKnee: 'foot',
  smear: 'foot',
  rockOver: 'foot',
  kneebar: 'foot',
  stem: 'foot',
};

export type StepWall = ClimbCanvas & Pick<Climb, 'holds' | 'protection'>;

/** A move with everything that is derived from the moves before it. */
export interface MoveStep {
  move: Move;
  moveIndex: number;
  pose: Pose;
  /** The limbs whose position differs from the previous step's. */
  changedLimbs: Limb[];
  /** The section that contains the move. */
  sectionName: string | null;
  clip: Clip | null;
  /** A limb's technique lasts until that limb moves again. */
  activeTechniques: Partial<Record<Limb, Technique>>;
  /** Empty if the move changes no limb and has no clip. */
  phrases: MovePhrase[];
}

/** Sorts the likeliest owner of `technique` last: the highest limb, or for a flag the lowest. */
function rankLimbs(
  context: PhraseContext,
  limbs: Limb[],
  pose: Pose,
  technique: Technique | null,
): Limb[] {
  // A released limb counts as below the canvas.
  const getY = (limb: Limb): number => findPoint(context, pose[limb])?.y ?? 2;
  const order = technique === 'flag' ? 1 : -1;
  return [...limbs].sort((a, b) => order * (getY(a) - getY(b)));
}

export function getMoveSteps(wall: StepWall, { moves }: Pick<Beta, 'moves'>): MoveStep[] {
  const context: PhraseContext = {
    lastPoints: {},
    canvasSize: getCanvasSize(wall),
    holdsById: new Map(wall.holds.map((hold) => [hold.id, hold])),
  };
  const lastMovedLimbs: { hand?: Limb; foot?: Limb } = {};
  let previousStep: MoveStep | undefined;

  return moves.map((move, moveIndex) => {
    const { technique, protectionId } = move;
    const previousPose = previousStep?.pose ?? {};
    const pose = { ...previousPose, ...move.limbs };
    const changedLimbs = LIMBS.filter((limb) => !isSamePosition(previousPose[limb], pose[limb]));

    const activeTechniques = { ...previousStep?.activeTechniques };
    const rankedLimbs = rankLimbs(context, changedLimbs, pose, technique);
    const movedLimb = rankedLimbs.at(-1);
    for (const limb of rankedLimbs) {
      delete activeTechniques[limb];
      lastMovedLimbs[isHand(limb) ? 'hand' : 'foot'] = limb;
    }
    const limbKind = technique && TECHNIQUE_LIMB_KINDS[technique];
    const techniqueLimb = limbKind && lastMovedLimbs[limbKind];
    if (techniqueLimb) activeTechniques[techniqueLimb] = technique;

    const clip = protectionId ? getClip(wall, getById(wall.protection, protectionId)) : null;
    const phrases: MovePhrase[] =
      moveIndex === 0
        ? [{ kind: 'start' }]
        : changedLimbs.map((limb) =>
            getLimbPhrase(
              context,
              limb,
              previousPose,
              pose,
              technique === 'bump' && limb === movedLimb,
            ),
          );
    if (clip) phrases.push({ kind: 'clip', clip });
    for (const limb of changedLimbs) {
      context.lastPoints[limb] = findPoint(context, pose[limb]) ?? context.lastPoints[limb];
    }

    const sectionName = move.sectionName ?? previousStep?.sectionName ?? null;
    previousStep = {
      move,
      moveIndex,
      pose,
      changedLimbs,
      sectionName,
      clip,
      activeTechniques,
      phrases,
    };
    return previousStep;
  });
}
