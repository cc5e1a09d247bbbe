import { getTint, type HoldColor } from './holdColor';
import { getChroma, type Oklab } from './oklab';

// Each tolerance is the deviation that gives a distance of 1.
const HUE_TOLERANCE_DEGREES = 20;
/** Divided by the chroma and added to that: light shifts the hue of a pale colour further. */
const HUE_NOISE = 0.8;
const CHROMA_LOSS_TOLERANCE = 0.6;
const LIGHTNESS_TOLERANCE = 0.8;
const NEUTRAL_TOLERANCES = {
  black: { lightness: 0.2, tint: 1.2 },
  white: { lightness: 0.25, tint: 0.7 },
};

/** Yellow and lime are close in Oklab, so the hue scale is stretched between them. */
const YELLOW_LIMIT_DEGREES = 106;
const LIME_STRETCH_DEGREES = 10;

/** 0 for the hold's own colour, and 1 at the limit of what shade and chalk can make of it. */
export type DistanceMeasure = (color: Oklab) => number;

function getHueDegrees({ a, b }: Oklab): number {
  const degrees = (Math.atan2(b, a) * 180) / Math.PI;
  if (degrees <= YELLOW_LIMIT_DEGREES) return degrees;
  // The stretch fades out towards 180°, where the scale wraps round.
  return (
    degrees + Math.min(degrees - YELLOW_LIMIT_DEGREES, LIME_STRETCH_DEGREES, (180 - degrees) / 6)
  );
}

function createChromaticMeasure(hold: Oklab): DistanceMeasure {
  const holdHue = getHueDegrees(hold);
  const holdChroma = getChroma(hold);
  const hueTolerance = HUE_TOLERANCE_DEGREES + HUE_NOISE / holdChroma;
  return (color) => {
    const hueDifference = Math.abs(getHueDegrees(color) - holdHue);
    // Shade lowers chroma along with lightness.
    const shadeCorrection = Math.sqrt(Math.max(1, hold.lightness / color.lightness));
    const chromaLoss = Math.max(0, 1 - (shadeCorrection * getChroma(color)) / holdChroma);
    const hueTerm = (hueDifference > 180 ? 360 - hueDifference : hueDifference) / hueTolerance;
    const chromaTerm = chromaLoss / CHROMA_LOSS_TOLERANCE;
    const lightnessTerm = (color.lightness - hold.lightness) / LIGHTNESS_TOLERANCE;
    // Math.hypot is several times slower, and this runs for each colour of the photo.
    return Math.sqrt(hueTerm * hueTerm + chromaTerm * chromaTerm + lightnessTerm * lightnessTerm);
  };
}

export function createDistanceMeasure(hold: HoldColor): DistanceMeasure {
  if (hold.family === 'chromatic') return createChromaticMeasure(hold);
  // Lightness beyond the sampled black or white adds no distance.
  const directionOfGray = hold.family === 'black' ? 1 : -1;
  const tolerance = NEUTRAL_TOLERANCES[hold.family];
  return ({ lightness, a, b }) =>
    Math.hypot(
      Math.max(0, (lightness - hold.lightness) * directionOfGray) / tolerance.lightness,
      getTint(a - hold.a, b - hold.b) / tolerance.tint,
    );
}
