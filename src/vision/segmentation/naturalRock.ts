import type { IndexedImage } from './indexedImage';
import { getChroma, type Oklab } from './oklab';

/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STEP = 97;
const TEXTURE_DISTANCE = 4;
/** Most of a gym wall varies by less lightness than this over TEXTURE_DISTANCE pixels. */
const MIN_TEXTURE_CONTRAST = 0.025;
const MIN_PLASTIC_CHROMA = 0.15;
const MIN_PLASTIC_FRACTION = 0.002;
/** A boulder's shadows are smooth, so less texture is enough where no sample looks like plastic. */
const MIN_TEXTURED_FRACTIONS = { noPlastic: 0.4, littlePlastic: 0.5 };

/** Only foliage is as vivid outdoors, and it is yellowish green. */
function isPlasticColor(color: Oklab): boolean {
  const isFoliage = color.a < -0.04 && color.b > 0;
  return getChroma(color) >= MIN_PLASTIC_CHROMA && !isFoliage;
}

/** Rock is textured nearly all over, and has no vivid plastic on it. */
export function isNaturalRock({ paletteIndices, palette }: IndexedImage): boolean {
  let [sampleCount, texturedCount, plasticCount] = [0, 0, 0];
  for (let offset = TEXTURE_DISTANCE; offset < paletteIndices.length; offset += SAMPLE_STEP) {
    const color = palette[paletteIndices[offset]];
    const neighbor = palette[paletteIndices[offset - TEXTURE_DISTANCE]];
    sampleCount += 1;
    if (Math.abs(color.lightness - neighbor.lightness) >= MIN_TEXTURE_CONTRAST) texturedCount += 1;
    if (isPlasticColor(color)) plasticCount += 1;
  }
  const { noPlastic, littlePlastic } = MIN_TEXTURED_FRACTIONS;
  const isTextured = texturedCount / sampleCount > (plasticCount === 0 ? noPlastic : littlePlastic);
  return isTextured && plasticCount < MIN_PLASTIC_FRACTION * sampleCount;
}
