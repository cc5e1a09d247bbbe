import * as fc from 'fast-check';

import { getDistance } from '@/domain/geometry';
import { LIMBS, TECHNIQUES } from '@/domain/types';
import { buildClimb, buildMove, buildMoves, onFreePoint, RELEASED } from '@test/support/builders';

import { buildPoseSequence, getPoseFrame, getPoseTransition } from '../shapes/poseFrames';
import { getJoints, moveJoint } from '../skeleton/joints';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const WALL = buildClimb({ canvasType: 'blank', photoWidth: 1000, photoHeight: 1000 });
const START = {
  LH: onFreePoint(0.44, 0.3),
  RH: onFreePoint(0.56, 0.3),
  LF: onFreePoint(0.43, 0.63),
  RF: onFreePoint(0.57, 0.63),
};
const FOOT_MOVE = { RF: onFreePoint(0.64, 0.54) };
const HAND_MOVE = { RH: onFreePoint(0.58, 0.34) };

/** The second move of a climber who is 400 pixels tall. */
function solveMove(fields) {
  const moves = [buildMove({ limbs: START }), buildMove(fields)];
  return getPoseFrame({ ...buildPoseSequence(WALL, moves), bodyHeight: 400 }, 1);
}

function listPoints({ root, joint, base, corner, tip, end }) {
  return [root, joint, base, corner, tip, end];
}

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

describe('techniques', () => {
  test.each([
    [FOOT_MOVE, ['dropKnee', 'heelHook', 'toeHook', 'flag', 'kneebar', 'rockOver', 'stem']],
    [HAND_MOVE, ['mantle', 'lockOff', 'gaston', 'undercling', 'dyno', 'rest']],
  ])('on the same contacts, each gives a different pose (%#)', (limbs, techniques) => {
    const poses = [null, ...techniques].map((technique) => {
      const { skeleton } = solveMove({ limbs, technique });
      return LIMBS.flatMap((limb) => listPoints(skeleton[limb]));
    });

    const differences = poses.flatMap((pose, index) =>
      poses
        .slice(index + 1)
        .map((other) =>
          Math.max(...pose.map((point, pointIndex) => getDistance(point, other[pointIndex]))),
        ),
    );
    expect(Math.min(...differences)).toBeGreaterThan(20);
  });

  test('a drop knee points below its ankle', () => {
    const { joint, base } = solveMove({ limbs: FOOT_MOVE, technique: 'dropKnee' }).skeleton.RF;

    expect(joint.y).toBeGreaterThan(base.y);
  });

  test('a heel hook has the heel on the hold', () => {
    const { corner, end } = solveMove({ limbs: FOOT_MOVE, technique: 'heelHook' }).skeleton.RF;

    expect(getDistance(corner, end)).toBeLessThan(5);
  });

  test('the feet leave the wall in a dyno', () => {
    expect(Object.keys(solveMove({ limbs: HAND_MOVE, technique: 'dyno' }).contacts)).toEqual([
      'LH',
      'RH',
    ]);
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
  test('a sit start keeps its size within a quarter as it gains moves', () => {
    const sitStart = { ...START, LH: onFreePoint(0.44, 0.43), RH: onFreePoint(0.56, 0.43) };
    const moves = buildMoves(
      sitStart,
      { RH: onFreePoint(0.56, 0.33) },
      { LH: onFreePoint(0.44, 0.23) },
    );

    expect(listBodyHeights(moves)[0] / listBodyHeights([moves[0]])[0]).toBeLessThan(1.25);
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

    expect(listBodyHeights(buildMoves(start, ...handMoves))[0]).toBeLessThan(170);
  });

  test('on a photo, the climber shrinks with the spans towards the top', () => {
    const limbsByMove = Array.from({ length: 20 }, (_, index) => ({
      LH: onFreePoint(0.5, 0.78 - 0.04 * index),
      LF: onFreePoint(0.5, 0.98 - 0.045 * index),
    }));

    const heights = listBodyHeights(buildMoves(...limbsByMove), { ...WALL, canvasType: 'photo' });

    expect(heights[19] / heights[0]).toBeCloseTo(0.53, 1);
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
