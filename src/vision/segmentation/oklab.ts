/** Björn Ottosson's Oklab. `a` runs from green to red, and `b` from blue to yellow. */
export interface Oklab {
  lightness: number;
  a: number;
  b: number;
}

const LINEAR_VALUES = Float64Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** The channels are sRGB bytes. */
export function convertToOklab(redByte: number, greenByte: number, blueByte: number): Oklab {
  const red = LINEAR_VALUES[redByte];
  const green = LINEAR_VALUES[greenByte];
  const blue = LINEAR_VALUES[blueByte];
  const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  return {
    lightness: 0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    a: 1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    b: 0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  };
}

/** Lightness counts for less than colour, since shadows and chalk change it most. */
const LIGHTNESS_WEIGHT = 0.2;

export function getColorDifference(first: Oklab, second: Oklab): number {
  return Math.hypot(
    (first.lightness - second.lightness) * LIGHTNESS_WEIGHT,
    first.a - second.a,
    first.b - second.b,
  );
}

export function getMedianColor(colors: Oklab[]): Oklab {
  const getMedian = (channel: keyof Oklab): number =>
    new Float64Array(colors.map((color) => color[channel])).sort()[colors.length >> 1];
  return { lightness: getMedian('lightness'), a: getMedian('a'), b: getMedian('b') };
}

export function getChroma({ a, b }: Oklab): number {
  return Math.sqrt(a * a + b * b);
}
