// RGB to limited-range Y'CbCr with the BT.709 matrix: ITU-T H.264, Annex E.
// A converted colour has Y', Cb and Cr in 10 bits each, so four of them can be summed.

import { PAIR_OF_ONES } from './pairs';
import { BLOCK_POSITIONS, type Picture, type Plane, type SourceMacroblock } from './picture';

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

/** Converts four pixels from the index `top` and four from `bottom`: half of a luma block. */
function convertLines(
  pixels: Int32Array,
  top: number,
  bottom: number,
  luma: Int32Array,
  lumaOffset: number,
  blue: Int32Array,
  red: Int32Array,
  chromaOffset: number,
): void {
  const redGreenTerms = RED_GREEN_TERMS;
  const blueTerms = BLUE_TERMS;
  let a = pixels[top];
  let b = pixels[top + 1];
  let c = pixels[top + 2];
  let d = pixels[top + 3];
  let e = pixels[bottom];
  let f = pixels[bottom + 1];
  let g = pixels[bottom + 2];
  let h = pixels[bottom + 3];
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

  const leftSum = a + b + e + f + MEAN_ROUNDING;
  const rightSum = c + d + g + h + MEAN_ROUNDING;
  const isRightHalf = chromaOffset & 4;
  const outerSum = isRightHalf ? rightSum : leftSum;
  const innerSum = isRightHalf ? leftSum : rightSum;
  blue[chromaOffset] = ((outerSum >> 12) & 0xff) | ((innerSum << 4) & 0xff_0000);
  red[chromaOffset] = (outerSum >> 22) | ((innerSum >> 6) & 0xff_0000);
}

/** Fills a macroblock that is `size` blocks wide in `plane`. */
function fillSource(plane: Plane, macroblock: SourceMacroblock, size: number, value: number): void {
  const pair = (value & 0xff) * PAIR_OF_ONES;
  const rowLength = plane.columnCount * 8;
  const start = (macroblock.row * rowLength + macroblock.column * 8) * size;
  for (let offset = start; offset < start + size * rowLength; offset += rowLength) {
    plane.source.fill(pair, offset, offset + size * 8);
  }
}

/** Sets the source samples of the blocks in the macroblock's `blockMask`. */
export function convertMacroblock(picture: Picture, macroblock: SourceMacroblock): void {
  const { pixels, blockMask } = macroblock;
  const x = macroblock.column * 16;
  if (macroblock.isSolid) {
    const color = RED_GREEN_TERMS[pixels[x] & 0xffff] + BLUE_TERMS[pixels[x] >>> 16];
    fillSource(picture.luma, macroblock, 4, color);
    fillSource(picture.blue, macroblock, 2, color >> 10);
    fillSource(picture.red, macroblock, 2, color >> 20);
    return;
  }

  const { source: luma, columnCount } = picture.luma;
  const blue = picture.blue.source;
  const red = picture.red.source;
  const positions = BLOCK_POSITIONS;
  const stride = columnCount * 4;
  const firstRow = macroblock.row * 4;
  const firstColumn = macroblock.column * 4;
  for (let index = 0, mask = blockMask; mask; index += 1, mask >>= 1) {
    if (!(mask & 1)) continue;
    const position = positions[index];
    const row = firstRow + position.row;
    const column = firstColumn + position.column;
    const lumaOffset = (row * columnCount + column) * 8;
    // A luma block covers two rows of one half of a chroma block.
    const chromaOffset = (row >> 1) * stride + column * 4 + (row & 1) * 2;
    const line0 = (position.row * stride + column) * 4;
    const line1 = line0 + stride;
    const line2 = line1 + stride;
    convertLines(pixels, line0, line1, luma, lumaOffset, blue, red, chromaOffset);
    convertLines(pixels, line2, line2 + stride, luma, lumaOffset + 2, blue, red, chromaOffset + 1);
  }
}
