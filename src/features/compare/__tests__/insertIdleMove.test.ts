import { buildPoseSequence, getPoseFrame } from '@/canvas/shapes/poseFrames';
import { buildFullClimb } from '@test/support/builders';

import { insertIdleMove } from '../rules/insertIdleMove';

test('the inserted move has the same pose and rope, and no changed limb', () => {
  const climb = buildFullClimb();
  const sequence = buildPoseSequence(climb, climb.betas[0].moves);

  const frame = getPoseFrame(insertIdleMove(sequence, 1), 2);

  expect(frame).toEqual({ ...getPoseFrame(sequence, 1), changedLimbs: [] });
});
