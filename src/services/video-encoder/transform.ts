// The integer transforms of ITU-T H.264, clause 8.5. A block is 4 × 4 values, row by row, and
// `offset` is the index of its top left sample in the plane.

import type { Plane } from './picture';

/** Replaces the source samples in `block` with the transform of their difference from `plane`. */
export function transformResidual(block: Int32Array, plane: Plane, offset: number): void {
  const { samples, width } = plane;
  for (let row = 0, line = offset; row < 16; row += 4, line += width) {
    const a = block[row] - samples[line];
    const b = block[row + 1] - samples[line + 1];
    const c = block[row + 2] - samples[line + 2];
    const d = block[row + 3] - samples[line + 3];
    block[row] = a + b + c + d;
    block[row + 1] = (a - d) * 2 + b - c;
    block[row + 2] = a - b - c + d;
    block[row + 3] = (c - b) * 2 + a - d;
  }
  for (let column = 0; column < 4; column += 1) {
    const a = block[column];
    const b = block[column + 4];
    const c = block[column + 8];
    const d = block[column + 12];
    block[column] = a + b + c + d;
    block[column + 4] = (a - d) * 2 + b - c;
    block[column + 8] = a - b - c + d;
    block[column + 12] = (c - b) * 2 + a - d;
  }
}

/** Clauses 8.5.12.2 and 8.5.14: adds the residual of the scaled coefficients to `plane`. */
export function addInverseTransform(block: Int32Array, plane: Plane, offset: number): void {
  const { samples, width } = plane;
  for (let row = 0; row < 16; row += 4) {
    const a = block[row];
    const b = block[row + 1];
    const c = block[row + 2];
    const d = block[row + 3];
    const outer = b + (d >> 1);
    const inner = (b >> 1) - d;
    block[row] = a + c + outer;
    block[row + 1] = a - c + inner;
    block[row + 2] = a - c - inner;
    block[row + 3] = a + c - outer;
  }
  for (let column = 0; column < 4; column += 1) {
    const a = block[column] + 32; // Rounds the division by 64.
    const b = block[column + 4];
    const c = block[column + 8];
    const d = block[column + 12];
    const outer = b + (d >> 1);
    const inner = (b >> 1) - d;
    const top = offset + column;
    samples[top] += (a + c + outer) >> 6;
    samples[top + width] += (a - c + inner) >> 6;
    samples[top + width * 2] += (a - c - inner) >> 6;
    samples[top + width * 3] += (a + c - outer) >> 6;
  }
}

/** The 2 × 2 transform of clause 8.5.11.1, which serves in both directions. */
export function transformChromaDc(values: Int32Array): void {
  const a = values[0];
  const b = values[1];
  const c = values[2];
  const d = values[3];
  values[0] = a + b + c + d;
  values[1] = a - b + c - d;
  values[2] = a + b - c - d;
  values[3] = a - b - c + d;
}
