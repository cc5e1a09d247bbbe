import { getMoveSteps } from '@/domain/moveSteps';
import { buildClimb, buildMove, buildProtection } from '@test/support/builders';

import { estimateCaptionHeight, getDescriptionVariant } from '../rules/captionLayout';

const WIDTH = 358;

test.each([
  ['Left hand up to crimp', 'display'],
  ['Left hand up and left to undercling, right foot up to edge, place cam (0.5 purple)', 'heading'],
])('"%s" is set as %s', (description, expectedVariant) => {
  expect(getDescriptionVariant(description, WIDTH)).toBe(expectedVariant);
});

test('a description of five lines gets the height for all of them', () => {
  const cam = buildProtection({ kind: 'cam', note: 'x'.repeat(150) });
  const [step] = getMoveSteps(buildClimb({ protection: [cam] }), {
    moves: [buildMove({ protectionId: cam.id })],
  });

  expect(estimateCaptionHeight(step, WIDTH)).toBeCloseTo(150.8);
});
