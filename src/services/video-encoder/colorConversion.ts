// RGB to limited-range Y'CbCr with the BT.709 matrix (ITU-T H.264, Annex E), in 256ths.
// `offset` is the index of an area's top left pixel, and `stride` is the length of a line.

/** Writes the luma of 4 × 4 pixels to `block`. */
export function convertLumaBlock(
  pixels: Int32Array,
  offset: number,
  stride: number,
  block: Int32Array,
): void {
  for (let index = 0; index < 16; index += 1) {
    const pixel = pixels[offset + (index >> 2) * stride + (index & 3)];
    const weightedSum =
      (pixel & 0xff) * 47 + ((pixel >> 8) & 0xff) * 157 + ((pixel >> 16) & 0xff) * 16;
    block[index] = ((weightedSum + 128) >> 8) + 16;
  }
}

/** Writes the chroma of 8 × 8 pixels to two 4 × 4 blocks. A sample is the mean of 2 × 2 pixels. */
export function convertChromaBlocks(
  pixels: Int32Array,
  offset: number,
  stride: number,
  blueBlock: Int32Array,
  redBlock: Int32Array,
): void {
  for (let index = 0; index < 16; index += 1) {
    const top = offset + ((index >> 2) * stride + (index & 3)) * 2;
    const a = pixels[top];
    const b = pixels[top + 1];
    const c = pixels[top + stride];
    const d = pixels[top + stride + 1];
    // Red and blue are 16 bits apart, so one addition sums both.
    const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
    const red = redAndBlue & 0xffff;
    const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
    const blue = redAndBlue >> 16;
    blueBlock[index] = ((blue * 112 - red * 26 - green * 86 + 512) >> 10) + 128;
    redBlock[index] = ((red * 112 - green * 102 - blue * 10 + 512) >> 10) + 128;
  }
}
