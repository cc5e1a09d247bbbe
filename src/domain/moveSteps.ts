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
  type Point,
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
  /** Each lasts until its limb moves again. The keys are in the order in which they began. */
  activeTechniques: Partial<Record<Limb, Technique>>;
  /** Empty if the move changes no limb and has no clip. A function, since few moves are shown. */
  listPhrases: () => MovePhrase[];
}

/** The likeliest of `limbs` to own the step's technique: the highest, or for a flag the lowest. */
function findMainLimb(context: PhraseContext, step: MoveStep, limbs: Limb[]): Limb | undefined {
  // A released limb counts as below the canvas.
  const getY = (limb: Limb): number => findPoint(context, step.pose[limb])?.y ?? 2;
  const order = step.move.technique === 'flag' ? 1 : -1;
  return [...limbs].sort((a, b) => order * (getY(a) - getY(b))).at(-1);
}

function findLastMovedLimb(
  context: PhraseContext,
  steps: MoveStep[],
  limbKind: LimbKind,
): Limb | undefined {
  const isOfKind = (limb: Limb): boolean => isHand(limb) === (limbKind === 'hand');
  const step = steps.findLast(({ changedLimbs }) => changedLimbs.some(isOfKind));
  return step && findMainLimb(context, step, step.changedLimbs.filter(isOfKind));
}

function listPhrases(context: PhraseContext, steps: MoveStep[], moveIndex: number): MovePhrase[] {
  const step = steps[moveIndex];
  const { move, pose, changedLimbs, clip } = step;
  const clipPhrases: MovePhrase[] = clip ? [{ kind: 'clip', clip }] : [];
  if (moveIndex === 0) return [{ kind: 'start' }, ...clipPhrases];

  function findLastContact(limb: Limb, index: number): Point | undefined {
    if (index < 0) return undefined;
    return findPoint(context, steps[index].pose[limb]) ?? findLastContact(limb, index - 1);
  }

  const bumpedLimb = move.technique === 'bump' && findMainLimb(context, step, changedLimbs);
  const limbPhrases = changedLimbs.map((limb) =>
    getLimbPhrase(context, {
      limb,
      pose,
      previousPose: steps[moveIndex - 1].pose,
      lastContact: findLastContact(limb, moveIndex - 1),
      isBump: limb === bumpedLimb,
    }),
  );
  return [...limbPhrases, ...clipPhrases];
}

interface Derivation {
  wall: StepWall;
  context: PhraseContext;
  steps: MoveStep[];
}

function appendStep({ wall, context, steps }: Derivation, move: Move): void {
  const moveIndex = steps.length;
  const { technique, protectionId } = move;
  const previousStep = steps.at(-1);
  const previousPose = previousStep?.pose ?? {};
  const pose = { ...previousPose, ...move.limbs };
  const changedLimbs = LIMBS.filter((limb) => !isSamePosition(previousPose[limb], pose[limb]));
  const activeTechniques: MoveStep['activeTechniques'] = {};
  for (const limb of Object.keys(previousStep?.activeTechniques ?? {}) as Limb[]) {
    const activeTechnique = previousStep?.activeTechniques[limb];
    if (activeTechnique && !changedLimbs.includes(limb)) activeTechniques[limb] = activeTechnique;
  }

  steps.push({
    move,
    moveIndex,
    pose,
    changedLimbs,
    sectionName: move.sectionName ?? previousStep?.sectionName ?? null,
    clip: protectionId ? getClip(wall, getById(wall.protection, protectionId)) : null,
    activeTechniques,
    listPhrases: () => listPhrases(context, steps, moveIndex),
  });

  const limbKind = technique && TECHNIQUE_LIMB_KINDS[technique];
  const techniqueLimb = limbKind && findLastMovedLimb(context, steps, limbKind);
  if (techniqueLimb) activeTechniques[techniqueLimb] = technique;
}

const WALL_FIELDS = ['holds', 'protection', 'photoWidth', 'photoHeight'] as const;

/** Starts with the steps of `previous` that come before the first changed move. */
function startDerivation(wall: StepWall, moves: Move[], previous?: Derivation): Derivation {
  if (previous && WALL_FIELDS.every((field) => wall[field] === previous.wall[field])) {
    const changedStep = previous.steps.find(({ move, moveIndex }) => move !== moves[moveIndex]);
    return { ...previous, wall, steps: previous.steps.slice(0, changedStep?.moveIndex) };
  }
  const holdsById = new Map(wall.holds.map((hold) => [hold.id, hold]));
  return { wall, context: { canvasSize: getCanvasSize(wall), holdsById }, steps: [] };
}

const derivationsByStart = new WeakMap<Move, Derivation>();

/** After an edit of a move, the steps before it are the same objects as in the previous result. */
export function getMoveSteps(wall: StepWall, { moves }: Pick<Beta, 'moves'>): MoveStep[] {
  if (moves.length === 0) return [];
  const derivation = startDerivation(wall, moves, derivationsByStart.get(moves[0]));
  for (const move of moves.slice(derivation.steps.length)) appendStep(derivation, move);
  derivationsByStart.set(moves[0], derivation);
  return derivation.steps;
}
