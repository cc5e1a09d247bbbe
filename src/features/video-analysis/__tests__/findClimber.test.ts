import { findTrackedClimber } from '../tracking/findClimber';

const REGION = { x: 500, y: 500, side: 400, radians: 0 };
const WHITE = { lightness: 0.9, a: 0, b: 0 };
const RED = { lightness: 0.6, a: 0.2, b: 0.1 };

test.each([
  ['a small shift', true, { y: 470 }, RED],
  ['a large shift in the same clothes', true, { y: 380 }, WHITE],
  ['a large shift in other clothes', false, { y: 380 }, RED],
  ['a much larger person in other clothes', false, { side: 700 }, RED],
  ['a distant person in the same clothes', false, { x: 750 }, WHITE],
])('for %s, acceptance is %s', async (_, expected, regionChanges, torsoColor) => {
  const estimate = async () => ({
    score: 0.8,
    region: { ...REGION, ...regionChanges },
    torsoColor,
  });

  expect((await findTrackedClimber(estimate, REGION, WHITE)) !== null).toBe(expected);
});
