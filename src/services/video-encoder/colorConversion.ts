// RGB to limited-range Y'CbCr with the BT.709 matrix: ITU-T H.264, Annex E.
// A converted colour has Y', Cb and Cr in 10 bits each, so four of them can be summed.

import { PAIR_OF_ONES } from './pairs';
import { BLOCK_POSITIONS, type Macroblock, type Picture, type Plane } from './picture';

/** The terms are in 256ths. */
function joinTerms(luma: number, blue: number, red: number): number {
  return ((luma + 128) >> 8) + (((blue + 128) >> 8) << 10) + (((red + 128) >> 8) << 20);
}

const BLACK = joinTerms(16 * 256, 128 * 256, 128 * 256);
/** Rounds the division of a sum of four colours. */
const MEAN_ROUNDING = joinTerms(0, 2 * 256, 2 * 256);

/** By a pixel's low 16 bits: the converted colour of its red and green. */
const RED_GREEN_TERMS = new Int32Array(2 ** 16).map((_, bits) => {
  const red = bits & 0xff;
  const green = bits >> 8;
  return BLACK + joinTerms(red * 47 + green * 157, red * -26 - green * 86, red * 112 - green * 102);
});

/** By a pixel's high 16 bits: what its blue adds. Ties round down, so that a grey has no chroma. */
const BLUE_TERMS = new Int32Array(2 ** 16).map((_, bits) => {
  const blue = bits & 0xff;
  return joinTerms(blue * 16, blue * 112 - 1, blue * -10 - 1);
});

/** Fills a macroblock that is `size` blocks wide in `plane`. */
function fillSource(plane: Plane, macroblock: Macroblock, size: number, value: number): void {
  const pair = (value & 0xff) * PAIR_OF_ONES;
  const rowLength = plane.columnCount * 8;
  const start = (macroblock.row * rowLength + macroblock.column * 8) * size;
  for (let offset = start; offset < start + size * rowLength; offset += rowLength) {
    plane.source.fill(pair, offset, offset + size * 8);
  }
}

/** Sets the source samples of a macroblock whose pixels are all `pixel`. */
export function convertSolidMacroblock(
  picture: Picture,
  macroblock: Macroblock,
  pixel: number,
): void {
  const color = RED_GREEN_TERMS[pixel & 0xffff] + BLUE_TERMS[pixel >>> 16];
  fillSource(picture.luma, macroblock, 4, color);
  fillSource(picture.blue, macroblock, 2, color >> 10);
  fillSource(picture.red, macroblock, 2, color >> 20);
}

/** Sets the source samples of the macroblock's changed blocks from the pixels of its row. */
export function convertChangedBlocks(
  picture: Picture,
  macroblock: Macroblock,
  pixels: Int32Array,
): void {
  const { source: luma, columnCount } = picture.luma;
  const blue = picture.blue.source;
  const red = picture.red.source;
  const redGreenTerms = RED_GREEN_TERMS;
  const blueTerms = BLUE_TERMS;
  const positions = BLOCK_POSITIONS;
  const rounding = MEAN_ROUNDING;
  const stride = columnCount * 4;
  const lineGap = stride - 3;
  const x = macroblock.column * 16;
  const lumaOrigin = macroblock.row * stride * 8 + x * 2;
  const chromaOrigin = macroblock.row * stride * 2 + x;
  for (let blockIndex = 0, mask = macroblock.changedMask; mask; blockIndex += 1, mask >>= 1) {
    if (!(mask & 1)) continue;
    const { column, row } = positions[blockIndex];
    let index = x + (row * stride + column) * 4 - lineGap;
    let lumaOffset = lumaOrigin + (row * columnCount + column) * 8;
    // A luma block covers two rows of one half of a chroma block.
    let chromaOffset = chromaOrigin + (row >> 1) * stride + column * 4 + (row & 1) * 2;
    const isRightHalf = column & 1;
    for (let linePairCount = 2; linePairCount; linePairCount -= 1) {
      let a = pixels[(index += lineGap)];
      let b = pixels[++index];
      let c = pixels[++index];
      let d = pixels[++index];
      let e = pixels[(index += lineGap)];
      let f = pixels[++index];
      let g = pixels[++index];
      let h = pixels[++index];
      a = redGreenTerms[a & 0xffff] + blueTerms[a >>> 16];
      b = redGreenTerms[b & 0xffff] + blueTerms[b >>> 16];
      c = redGreenTerms[c & 0xffff] + blueTerms[c >>> 16];
      d = redGreenTerms[d & 0xffff] + blueTerms[d >>> 16];
      e = redGreenTerms[e & 0xffff] + blueTerms[e >>> 16];
      f = redGreenTerms[f & 0xffff] + blueTerms[f >>> 16];
      g = redGreenTerms[g & 0xffff] + blueTerms[g >>> 16];
      h = redGreenTerms[h & 0xffff] + blueTerms[h >>> 16];
      luma[lumaOffset] = (a & 0xff) | ((b & 0xff) << 16);
      luma[lumaOffset + 1] = (e & 0xff) | ((f & 0xff) << 16);
      luma[lumaOffset + 4] = (d & 0xff) | ((c & 0xff) << 16);
      luma[lumaOffset + 5] = (h & 0xff) | ((g & 0xff) << 16);
      lumaOffset += 2;

      const leftSum = a + b + e + f + rounding;
      const rightSum = c + d + g + h + rounding;
      const outerSum = isRightHalf ? rightSum : leftSum;
      const innerSum = isRightHalf ? leftSum : rightSum;
      blue[chromaOffset] = ((outerSum >> 12) & 0xff) | ((innerSum << 4) & 0xff_0000);
      red[chromaOffset] = (outerSum >> 22) | ((innerSum >> 6) & 0xff_0000);
      chromaOffset += 1;
    }
  }
}
