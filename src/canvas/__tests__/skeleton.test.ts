import * as fc from 'fast-check';

import { getDistance } from '@/domain/geometry';
import { LIMBS, TECHNIQUES } from '@/domain/types';
import { buildMove, buildMoves, onFreePoint, RELEASED } from '@test/support/builders';
import {
  FOOT_MOVE,
  HAND_MOVE,
  listPoints,
  solveMove,
  START,
  WALL,
} from '@test/support/skeletonFixtures';

import { buildPoseSequence, getPoseFrame, getPoseTransition } from '../shapes/poseFrames';
import { getJoints, moveJoint } from '../skeleton/joints';
import { solveSkeleton } from '../skeleton/solveSkeleton';

function listBodyHeights(moves, wall = WALL) {
  const sequence = buildPoseSequence(wall, moves);
  return moves.map((_move, index) => getPoseFrame(sequence, index).bodyHeight);
}

describe('contacts', () => {
  const point = fc.tuple(fc.nat(8), fc.nat(8)).map(([x, y]) => onFreePoint(x / 8, y / 8));
  const anyMove = fc.record({
    limbs: fc.record({ LH: point, RH: point, LF: point, RF: point }),
    technique: fc.constantFrom(null, ...TECHNIQUES),
  });

  test('every limb ends exactly on its contact, with finite joints', () => {
    const property = fc.property(anyMove, (move) => {
      const { skeleton, contacts } = solveMove(move);
      return LIMBS.every(
        (limb) =>
          getDistance(skeleton[limb].end, contacts[limb]) === 0 &&
          listPoints(skeleton[limb]).every(({ x, y }) => Number.isFinite(x + y)),
      );
    });

    fc.assert(property, { seed: 1 });
  });

  test('a released hand hangs below its shoulder', () => {
    const { root, end } = solveMove({ limbs: { LH: RELEASED } }).skeleton.LH;

    expect(end.y - root.y).toBeGreaterThan(100);
  });

  test('a released foot stays on the canvas near the ground', () => {
    const limbs = {
      LH: onFreePoint(0.4, 0.8),
      RH: onFreePoint(0.6, 0.8),
      LF: RELEASED,
      RF: RELEASED,
    };

    expect(solveMove({ limbs }).skeleton.LF.end.y).toBeLessThan(1000);
  });

  describe.each([0.7, 0.8, 0.95])('with only the hands mapped, at y = %d', (y) => {
    const limbs = {
      LH: onFreePoint(0.44, y),
      RH: onFreePoint(0.56, y),
      LF: RELEASED,
      RF: RELEASED,
    };
    const { pelvis, LF, RF } = solveMove({ limbs }).skeleton;

    test('the climber sits above the ground', () => {
      expect(pelvis.y).toBeLessThan(970);
    });

    test('the feet are less than half a body height apart', () => {
      expect(RF.end.x - LF.end.x).toBeLessThan(200);
    });

    test('the knees are above the hips', () => {
      expect(Math.max(LF.joint.y, RF.joint.y)).toBeLessThan(pelvis.y);
    });
  });

  test('the torso stays in position when all four limbs let go', () => {
    const releasedLimbs = Object.fromEntries(LIMBS.map((limb) => [limb, RELEASED]));

    const { from, to } = getPoseTransition(
      buildPoseSequence(WALL, buildMoves(START, releasedLimbs)),
      1,
    );

    expect(getDistance(from.skeleton.pelvis, to.skeleton.pelvis)).toBeCloseTo(0);
  });

  test('a foot that is left out of reach trails', () => {
    const limbs = { LH: onFreePoint(0.44, 0.02), RH: onFreePoint(0.56, 0.02) };

    expect(Object.keys(solveMove({ limbs }).contacts)).toEqual(['LH', 'RH']);
  });
});

describe('stored joints', () => {
  test.each([
    ['pelvis', { x: 0.55, y: 0.5 }, { x: 550, y: 500 }],
    ['rightKnee', { x: 0.5, y: 0.55 }, { x: 500, y: 550 }],
  ])('a %s within reach is used', (name, point, expected) => {
    expect(getJoints(solveMove({ joints: { [name]: point } }).skeleton)[name]).toEqual(expected);
  });

  test.each(['pelvis', 'rightKnee'])('a %s out of reach is ignored', (name) => {
    expect(solveMove({ joints: { [name]: { x: 0.95, y: 0.9 } } }).skeleton).toEqual(
      solveMove({}).skeleton,
    );
  });

  test.each(['neck', 'pelvis', 'leftElbow', 'rightKnee'])(
    'a %s that is dragged too far stops within reach',
    (name) => {
      const frame = solveMove({});

      const jointHints = moveJoint(frame, frame.skeleton, name, { x: 1000, y: 500 });

      expect(getJoints(solveSkeleton({ ...frame, jointHints }, frame.skeleton))[name]).toEqual(
        jointHints[name],
      );
    },
  );
});

describe('size', () => {
  test('a new beta takes its size from the first one', () => {
    const moves = buildMoves(START, HAND_MOVE, FOOT_MOVE, START, HAND_MOVE);
    const start = buildMove({ id: 'new', limbs: { ...START, LH: onFreePoint(0.44, 0.35) } });

    const [height] = listBodyHeights([start], { ...WALL, betas: [{ moves }] });

    expect(height).toBeCloseTo(listBodyHeights(moves)[0]);
  });

  test('feet that are left unmapped do not enlarge the climber', () => {
    const start = {
      LH: onFreePoint(0.5, 0.85),
      RH: onFreePoint(0.5, 0.85),
      LF: onFreePoint(0.5, 0.95),
    };
    const handMoves = Array.from({ length: 20 }, (_, index) => ({
      [LIMBS[index % 2]]: onFreePoint(0.5, 0.82 - 0.03 * index),
    }));

    expect(listBodyHeights(buildMoves(start, ...handMoves))[0]).toBeLessThanOrEqual(
      listBodyHeights(buildMoves(start))[0],
    );
  });

  test('a complete set of joints gives the size', () => {
    const point = { x: 0.5, y: 0.4 };
    const joints = {
      neck: point,
      pelvis: { x: 0.5, y: 0.49 },
      leftElbow: point,
      rightElbow: point,
      leftKnee: point,
      rightKnee: point,
    };

    expect(listBodyHeights([buildMove({ limbs: START, joints })])[0]).toBeCloseTo(300);
  });

  test('the size correction of the climb multiplies the size', () => {
    expect(listBodyHeights(buildMoves({}), { ...WALL, skeletonScale: 1.5 })).toEqual([450]);
  });
});
