import { clampToCircle, getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { type JointName, type Joints, LIMBS, type Point } from '@/domain/types';

import { constrainTorso } from './constrainTorso';
import { getBoneLengths } from './proportions';
import { LIMB_JOINT_NAMES } from './solveLimb';
import type { Skeleton, Stance } from './types';

const ITERATION_COUNT = 6;

export function getJoints({ neck, pelvis, LH, RH, LF, RF }: Skeleton): Required<Joints> {
  'worklet';
  return {
    neck,
    pelvis,
    leftElbow: LH.joint,
    rightElbow: RH.joint,
    leftKnee: LF.joint,
    rightKnee: RF.joint,
  };
}

/** The stance's hints once the joint is as near to `target` as the limbs allow. In pixels. */
export function moveJoint(
  stance: Stance,
  skeleton: Skeleton,
  name: JointName,
  target: Point,
): Joints {
  'worklet';
  const limb = LIMBS.find((candidate) => LIMB_JOINT_NAMES[candidate] === name);
  if (!limb) {
    const { neck, pelvis } = skeleton;
    const length = getDistance(neck, pelvis);
    const otherEnd = translatePoint(
      target,
      getDirection(target, name === 'neck' ? pelvis : neck),
      length,
    );
    const torso =
      name === 'neck' ? { neck: target, pelvis: otherEnd } : { neck: otherEnd, pelvis: target };
    return { ...stance.jointHints, ...constrainTorso(torso, length, stance) };
  }

  const { upper, lower } = getBoneLengths(limb, stance.bodyHeight);
  const { root, base } = skeleton[limb];
  let joint = target;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    if (stance.contacts[limb]) joint = clampToCircle(joint, base, lower);
    joint = clampToCircle(joint, root, upper);
  }
  return { ...stance.jointHints, [name]: joint };
}
