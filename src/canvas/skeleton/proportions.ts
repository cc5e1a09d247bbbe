/** Lengths as fractions of the body's height. Arms end at the grip and legs at the toe. */
export const BODY = {
  torsoLength: 0.3,
  armLength: 0.37,
  legLength: 0.5,
  shoulderHalfWidth: 0.09,
  hipHalfWidth: 0.055,
  headRadius: 0.058,
  neckToHeadCenter: 0.095,
};
