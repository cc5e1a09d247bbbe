// RGB to limited-range Y'CbCr with the BT.709 matrix (ITU-T H.264, Annex E), in 256ths.
// `pixelOffset` and `sampleOffset` are the indices of a block's top left corner.

import type { Block, Plane, Vector } from './picture';

/** By a pixel's low 16 bits: the terms of red and green, the black level and the rounding. */
const PARTIAL_LUMAS = new Uint16Array(2 ** 16).map(
  (_, pixel) => (pixel & 0xff) * 47 + (pixel >> 8) * 157 + 16 * 256 + 128,
);

function readLumaRow(
  row: Vector,
  pixels: Int32Array,
  pixelOffset: number,
  samples: Uint8ClampedArray,
  sampleOffset: number,
): void {
  const partialLumas = PARTIAL_LUMAS;
  let a = pixels[pixelOffset];
  let b = pixels[pixelOffset + 1];
  let c = pixels[pixelOffset + 2];
  let d = pixels[pixelOffset + 3];
  // The shift and mask give blue times its weight of 16.
  a = ((partialLumas[a & 0xffff] + ((a >> 12) & 0xff0)) >> 8) - samples[sampleOffset];
  b = ((partialLumas[b & 0xffff] + ((b >> 12) & 0xff0)) >> 8) - samples[sampleOffset + 1];
  c = ((partialLumas[c & 0xffff] + ((c >> 12) & 0xff0)) >> 8) - samples[sampleOffset + 2];
  d = ((partialLumas[d & 0xffff] + ((d >> 12) & 0xff0)) >> 8) - samples[sampleOffset + 3];
  row.a = a + b + c + d;
  row.b = (a - d) * 2 + b - c;
  row.c = a - b - c + d;
  row.d = (c - b) * 2 + a - d;
}

/** Sets `rows` to the row transform of the luma of 4 × 4 pixels minus the plane's samples. */
export function readLumaRows(
  rows: Block,
  pixels: Int32Array,
  pixelOffset: number,
  { samples, width }: Plane,
  sampleOffset: number,
): void {
  readLumaRow(rows.a, pixels, pixelOffset, samples, sampleOffset);
  readLumaRow(rows.b, pixels, pixelOffset + width, samples, sampleOffset + width);
  readLumaRow(rows.c, pixels, pixelOffset + width * 2, samples, sampleOffset + width * 2);
  readLumaRow(rows.d, pixels, pixelOffset + width * 3, samples, sampleOffset + width * 3);
}

// In 128ths. The high 16 bits are for Cb and the low ones for Cr, so one product serves both.
const RED_WEIGHTS = (-13 << 16) + 56;
const GREEN_WEIGHTS = (-43 << 16) - 51;
const BLUE_WEIGHTS = (56 << 16) - 5;
/** The rounding of both, and the zero level of Cr. That of Cb would overflow. */
const CHROMA_OFFSETS = 0x80_8080;

/**
 * The mean chroma of 2 × 2 pixels: Cb - 128 in the top byte, and Cr in the second lowest. `top` and
 * `bottom` index the left two pixels.
 */
function getChromaPair(pixels: Int32Array, top: number, bottom: number): number {
  const a = pixels[top];
  const b = pixels[top + 1];
  const c = pixels[bottom];
  const d = pixels[bottom + 1];
  // Red and blue are 16 bits apart, so one addition sums both.
  const mask = 0xff00ff;
  const redAndBlue = (a & mask) + (b & mask) + (c & mask) + (d & mask);
  return (
    ((redAndBlue >> 1) & 0x1ff) * RED_WEIGHTS +
    (((a + b + c + d - redAndBlue) >> 9) & 0x1ff) * GREEN_WEIGHTS +
    (redAndBlue >> 17) * BLUE_WEIGHTS +
    CHROMA_OFFSETS
  );
}

/** Sets both residuals to the chroma of 8 × 8 pixels minus the samples of their planes. */
export function readChromaResiduals(
  blueResidual: Vector[],
  redResidual: Vector[],
  pixels: Int32Array,
  pixelOffset: number,
  { samples: blueSamples, width }: Plane,
  { samples: redSamples }: Plane,
  sampleOffset: number,
): void {
  const stride = width * 2;
  for (let rowIndex = 0; rowIndex < 4; rowIndex += 1) {
    const bottom = pixelOffset + stride;
    const a = getChromaPair(pixels, pixelOffset, bottom);
    const b = getChromaPair(pixels, pixelOffset + 2, bottom + 2);
    const c = getChromaPair(pixels, pixelOffset + 4, bottom + 4);
    const d = getChromaPair(pixels, pixelOffset + 6, bottom + 6);
    const blueRow = blueResidual[rowIndex];
    blueRow.a = (a >> 24) + 128 - blueSamples[sampleOffset];
    blueRow.b = (b >> 24) + 128 - blueSamples[sampleOffset + 1];
    blueRow.c = (c >> 24) + 128 - blueSamples[sampleOffset + 2];
    blueRow.d = (d >> 24) + 128 - blueSamples[sampleOffset + 3];
    const redRow = redResidual[rowIndex];
    redRow.a = ((a >> 8) & 0xff) - redSamples[sampleOffset];
    redRow.b = ((b >> 8) & 0xff) - redSamples[sampleOffset + 1];
    redRow.c = ((c >> 8) & 0xff) - redSamples[sampleOffset + 2];
    redRow.d = ((d >> 8) & 0xff) - redSamples[sampleOffset + 3];
    pixelOffset = bottom + stride;
    sampleOffset += width;
  }
}
