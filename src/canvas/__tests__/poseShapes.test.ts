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
import { resolveSymbolShapes } from '../shapes/symbols';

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
    const dashedRings = buildShapesAfter({ limbs: { RH: onHold('jug') } }).filter(
      ({ kind, stroke }) => kind === 'path' && stroke !== wallColors.outline,
    );

    expect(dashedRings).toMatchObject([{ x: 600, y: 300, stroke: limbColors.RH }]);
  });

  test('the ring of a hold in use has the colour of its limb', () => {
    expect(buildShapesAfter({ limbs: { RH: onHold('jug') } })).toContainEqual({
      kind: 'circle',
      x: 500,
      y: 100,
      radius: 30,
      stroke: limbColors.RH,
      strokeWidth: 4,
    });
  });

  test('a tag lies outside the ring of its hold', () => {
    const { RH } = offsetOverlappingMarkers(getLastFrame({ RH: onHold('jug') }), 1);

    expect(getDistance(RH, { x: 500, y: 100 })).toBeCloseTo(39.5);
  });

  test('a released limb has no filled marker', () => {
    const markerShapes = buildShapesAfter({ limbs: { LF: RELEASED } })
      .filter(({ kind }) => kind === 'symbol')
      .flatMap(resolveSymbolShapes);

    expect(markerShapes.filter(({ fill }) => fill === limbColors.LF)).toMatchObject([
      { kind: 'text' },
    ]);
  });

  test('matched hands lie side by side, the left one on the left', () => {
    const { LH, RH } = offsetOverlappingMarkers(
      getLastFrame({ LH: onHold('jug'), RH: onHold('jug') }),
      1,
    );

    expect(LH.x).toBeLessThan(480);
    expect(RH.x).toBeGreaterThan(520);
  });

  test('the tag of a crossed hand is not between the two holds', () => {
    const frame = getLastFrame({ LH: onFreePoint(0.52, 0.3), RH: onFreePoint(0.5, 0.3) });

    expect(offsetOverlappingMarkers(frame, 1).LH.x).toBeGreaterThan(520);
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

describe('a tag near text', () => {
  function getTagY(limb, holds) {
    const moves = buildMoves({ ...START, [limb]: onHold('chip') });
    const frame = getPoseFrame(buildPoseSequence({ ...WALL, holds }, moves), 0);
    return offsetOverlappingMarkers(frame, 1)[limb].y;
  }

  const buildChip = (fields) => buildHold({ id: 'chip', x: 0.5, y: 0.5, size: 0.01, ...fields });

  test('is below a foothold that has none', () => {
    expect(getTagY('RF', [buildChip()])).toBeGreaterThan(500);
  });

  test.each([
    ['label', { label: 'the tooth' }],
    ['start tag', { role: 'start' }],
  ])('moves up from the %s of its hold', (_name, fields) => {
    expect(getTagY('RF', [buildChip(fields)])).toBeLessThan(500);
  });

  test('moves down from the label of the hold above', () => {
    const upperHold = buildHold({ x: 0.52, y: 0.465, size: 0.01, label: 'the tooth' });

    expect(getTagY('RH', [buildChip(), upperHold])).toBeGreaterThan(500);
  });

  test('keeps its usual direction where every direction has text', () => {
    const upperHold = buildHold({ x: 0.52, y: 0.465, size: 0.01, label: 'the tooth' });

    expect(getTagY('RF', [buildChip({ label: 'the chip' }), upperHold])).toBeGreaterThan(500);
  });
});

test('the rope runs through a clipped bolt', () => {
  const rope = buildShapesAfter({ protectionId: 'bolt' }).find(
    ({ stroke }) => stroke === wallColors.protection,
  );

  expect(rope.lines[0]).toContainEqual({ x: 700, y: 400 });
});
