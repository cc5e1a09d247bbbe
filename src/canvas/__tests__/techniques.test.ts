import { getDistance } from '@/domain/geometry';
import { LIMBS } from '@/domain/types';
import { onFreePoint, RELEASED } from '@test/support/builders';
import { FOOT_MOVE, HAND_MOVE, listPoints, solveMove } from '@test/support/skeletonFixtures';

import { buildTechniqueShapes } from '../shapes/techniqueShapes';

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

  expect(getDistance(corner, end)).toBeLessThan(10);
});

test('a toe hook pulls the toes back over the hold', () => {
  const { tip, corner, end } = solveMove({ limbs: FOOT_MOVE, technique: 'toeHook' }).skeleton.RF;

  expect(tip.y).toBeLessThan(corner.y);
  expect(tip.x).toBeGreaterThan(end.x);
});

test('a flag balances the leg against the shoulders', () => {
  const { neck, pelvis, RF } = solveMove({ limbs: { RF: RELEASED }, technique: 'flag' }).skeleton;

  expect(RF.end.x - pelvis.x).toBeGreaterThan(160);
  expect(neck.x - pelvis.x).toBeLessThan(-40);
});

test('a kneebar has the knee straight above the foot', () => {
  const { joint, end } = solveMove({ limbs: FOOT_MOVE, technique: 'kneebar' }).skeleton.RF;

  expect(end.y - joint.y).toBeGreaterThan(3 * Math.abs(end.x - joint.x));
});

test('a rock-over has the knee beyond the toe', () => {
  const { joint, end } = solveMove({ limbs: FOOT_MOVE, technique: 'rockOver' }).skeleton.RF;

  expect(joint.x).toBeGreaterThan(end.x);
});

test('a stem takes both legs', () => {
  const { LF, RF } = solveMove({ limbs: FOOT_MOVE, technique: 'stem' }).skeleton;

  expect([LF.technique, RF.technique]).toEqual(['stem', 'stem']);
});

test('a mantle has the elbow above the hand', () => {
  const { joint, end } = solveMove({ limbs: HAND_MOVE, technique: 'mantle' }).skeleton.RH;

  expect(end.y - joint.y).toBeGreaterThan(40);
});

test('a lock-off has the elbow below both the shoulder and the hand', () => {
  const { root, joint, end } = solveMove({ limbs: HAND_MOVE, technique: 'lockOff' }).skeleton.RH;

  expect(joint.y - Math.max(root.y, end.y)).toBeGreaterThan(40);
});

test('a gaston has the elbow out and the thumb down', () => {
  const { joint, corner, tip } = solveMove({ limbs: HAND_MOVE, technique: 'gaston' }).skeleton.RH;

  expect(joint.x - tip.x).toBeGreaterThan(40);
  expect(corner.y).toBeGreaterThan(tip.y);
});

test('an undercling cups the hold from below', () => {
  const { grip, tip, end } = solveMove({ limbs: HAND_MOVE, technique: 'undercling' }).skeleton.RH;

  expect(grip).toBe('cupped');
  expect(tip.y).toBeGreaterThan(end.y);
});

test('a rest hangs from a straight arm', () => {
  const { root, end } = solveMove({ limbs: { RH: RELEASED }, technique: 'rest' }).skeleton.LH;

  expect(getDistance(root, end)).toBeGreaterThan(150);
});

test.each([
  ['LH', 0.35, 1],
  ['RH', 0.65, -1],
])('the legs trail behind a dyno with %s', (limb, x, expectedSide) => {
  const { pelvis, LF, RF } = solveMove({
    limbs: { [limb]: onFreePoint(x, 0.15) },
    technique: 'dyno',
  }).skeleton;

  expect(Math.sign((LF.end.x + RF.end.x) / 2 - pelvis.x)).toBe(expectedSide);
});

test('the feet leave the wall in a dyno', () => {
  expect(Object.keys(solveMove({ limbs: HAND_MOVE, technique: 'dyno' }).contacts)).toEqual([
    'LH',
    'RH',
  ]);
});

test('the later of two lasting techniques keeps the torso in position', () => {
  const moves = [
    { limbs: HAND_MOVE, technique: 'gaston' },
    { limbs: { LH: onFreePoint(0.44, 0.32) }, technique: 'lockOff' },
  ];

  expect(solveMove(...moves, {}).skeleton.neck).toEqual(solveMove(...moves).skeleton.neck);
});

test('a stem shows the rock beside each foot', () => {
  const frame = solveMove({ limbs: { RF: onFreePoint(0.56, 0.62) }, technique: 'stem' });

  expect(buildTechniqueShapes({ from: frame, to: frame }, frame.skeleton, 1, 1)).toHaveLength(2);
});
