import { containsPoint } from '@/domain/geometry';
import { buildClimb, buildMove, buildProtection, onFreePoint } from '@test/support/builders';

import { buildPoseSequence } from '../shapes/poseFrames';
import { getRouteBounds, getStepBounds } from '../stepBounds';

test('the bounds of a step contain the protection that it clips', () => {
  const bolt = buildProtection({ x: 0.9, y: 0.1 });
  const move = buildMove({
    limbs: { LH: onFreePoint(0.2, 0.6), LF: onFreePoint(0.2, 0.7) },
    protectionId: bolt.id,
  });
  const sequence = buildPoseSequence(buildClimb({ protection: [bolt] }), [move]);

  expect(containsPoint(getStepBounds(sequence, 0), { x: 900, y: 150 })).toBe(true);
});

test('the bounds of a long route contain a contact that only one move has', () => {
  const moves = Array.from({ length: 200 }, (_, index) =>
    buildMove({
      limbs: { LH: onFreePoint(index === 105 ? 0.9 : 0.2, 0.6), LF: onFreePoint(0.2, 0.7) },
    }),
  );

  const bounds = getRouteBounds([buildPoseSequence(buildClimb(), moves)]);

  expect(containsPoint(bounds, { x: 900, y: 900 })).toBe(true);
});
