import * as fc from 'fast-check';

import { getDistance } from '@/domain/geometry';
import { LIMBS } from '@/domain/types';
import { limbColors, wallColors } from '@/theme/colors';
import {
  buildClimb,
  buildHold,
  buildMove,
  buildMoves,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';

import { offsetOverlappingMarkers } from '../shapes/markerLayout';
import { buildPoseSequence, getPoseFrame, getPoseTransition } from '../shapes/poseFrames';
import { buildPoseShapes } from '../shapes/poseShapes';
import { solveSkeleton } from '../skeleton/solveSkeleton';
import { solveTorso } from '../skeleton/solveTorso';

const WALL = buildClimb({
  photoWidth: 1000,
  photoHeight: 1000,
  holds: [buildHold({ id: 'jug', x: 0.5, y: 0.1 })],
  protection: [buildProtection({ id: 'bolt', x: 0.7, y: 0.4 })],
});
const START = {
  LH: onFreePoint(0.4, 0.3),
  RH: onFreePoint(0.6, 0.3),
  LF: onFreePoint(0.4, 0.7),
  RF: onFreePoint(0.6, 0.7),
};
const STYLE = { canvasPixelsPerScreenPoint: 1, isSkeletonVisible: true };

function getLastFrame(...limbsByMove) {
  return getPoseFrame(buildPoseSequence(WALL, buildMoves(...limbsByMove)), limbsByMove.length - 1);
}

function buildShapesAfter(moveFields) {
  const sequence = buildPoseSequence(WALL, [buildMove({ limbs: START }), buildMove(moveFields)]);
  return buildPoseShapes(getPoseTransition(sequence, 1), 1, STYLE);
}

describe('markers', () => {
  test('only a changed limb has a previous position marker', () => {
    const letters = buildShapesAfter({ limbs: { RH: onHold('jug') } }).filter(
      ({ kind }) => kind === 'text',
    );

    expect(letters.map(({ text }) => text)).toEqual(['RH', 'LH', 'RH', 'LF', 'RF']);
  });

  test('a hold in use is highlighted', () => {
    const highlights = buildShapesAfter({ limbs: { RH: onHold('jug') } }).filter(
      ({ stroke }) => stroke === wallColors.highlight,
    );

    expect(highlights).toMatchObject([{ kind: 'circle', x: 500, y: 100, radius: 30 }]);
  });

  test('a released limb has no filled marker', () => {
    expect(
      buildShapesAfter({ limbs: { LF: RELEASED } }).filter(({ fill }) => fill === limbColors.LF),
    ).toMatchObject([{ kind: 'text' }]);
  });

  test('matched hands lie side by side, the left one on the left', () => {
    const { LH, RH } = offsetOverlappingMarkers(
      getLastFrame({ LH: onHold('jug'), RH: onHold('jug') }),
      1,
    );

    expect([LH.x, RH.x]).toEqual([expect.closeTo(487), expect.closeTo(513)]);
  });

  test('four limbs on one hold do not overlap', () => {
    const frame = getLastFrame(Object.fromEntries(LIMBS.map((limb) => [limb, onHold('jug')])));

    const points = Object.values(offsetOverlappingMarkers(frame, 1));

    const distances = points.flatMap((point, index) =>
      points.slice(index + 1).map((other) => getDistance(point, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(24);
  });
});

test('the rope runs through a clipped bolt', () => {
  const rope = buildShapesAfter({ protectionId: 'bolt' }).find(
    ({ stroke }) => stroke === wallColors.protection,
  );

  expect(rope.lines[0]).toContainEqual({ x: 700, y: 400 });
});

describe('the skeleton', () => {
  const pixelPoint = fc.record({ x: fc.nat(1000), y: fc.nat(1000) });
  const anyContacts = fc.record({ LH: pixelPoint, RH: pixelPoint, LF: pixelPoint, RF: pixelPoint });
  const SQUAT = {
    LH: { x: 450, y: 300 },
    RH: { x: 550, y: 300 },
    LF: { x: 450, y: 580 },
    RF: { x: 550, y: 580 },
  };
  const solveFor = (contacts) =>
    solveSkeleton(solveTorso(contacts, 400), contacts, 400, { width: 1000, height: 1000 });

  test('ends every limb exactly on its contact, with finite joints', () => {
    const property = fc.property(anyContacts, (contacts) => {
      const skeleton = solveFor(contacts);
      return LIMBS.every(
        (limb) =>
          getDistance(skeleton[limb].end, contacts[limb]) === 0 &&
          Number.isFinite(skeleton[limb].joint.x + skeleton[limb].joint.y),
      );
    });

    fc.assert(property, { seed: 1 });
  });

  test('bends the knees outwards in a squat', () => {
    const { LF, RF } = solveFor(SQUAT);

    expect(LF.joint.x).toBeLessThan(450);
    expect(RF.joint.x).toBeGreaterThan(550);
  });

  test('positions a released hand below its shoulder', () => {
    const { root, end } = getLastFrame(START, { LH: RELEASED }).skeleton.LH;

    expect(end.y - root.y).toBeGreaterThan(100);
  });

  test('keeps a released foot on the canvas near the ground', () => {
    const sitStart = { LH: onFreePoint(0.3, 0.7), RH: onFreePoint(0.7, 0.7), LF: RELEASED };

    expect(
      getLastFrame({ ...sitStart, RF: onFreePoint(0.6, 0.98) }).skeleton.LF.end.y,
    ).toBeLessThan(1000);
  });

  test('keeps its torso when all four limbs let go', () => {
    const airborne = getLastFrame(START, Object.fromEntries(LIMBS.map((limb) => [limb, RELEASED])));

    expect(airborne.skeleton.pelvis).toEqual(getLastFrame(START).skeleton.pelvis);
  });

  test('starts a move where the previous move left it', () => {
    const sequence = buildPoseSequence(
      WALL,
      buildMoves(START, { RH: onHold('jug') }, { LF: RELEASED }),
    );

    expect(getPoseTransition(sequence, 2).from.skeleton).toEqual(
      getPoseTransition(sequence, 1).to.skeleton,
    );
  });

  test('scales with the size correction of the climb', () => {
    const moves = buildMoves({ LH: onFreePoint(0.5, 0.1), LF: onFreePoint(0.5, 0.64) });

    expect(buildPoseSequence({ ...WALL, skeletonScale: 1.5 }, moves).bodyHeight).toBeCloseTo(750);
  });
});
