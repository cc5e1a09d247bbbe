// A pair holds two signed 16-bit values in one integer, as `low + high * 2 ** 16`. Adding,
// subtracting or scaling pairs does so to both values, which halves the interpreter's operations.

/** Multiplying a value by this gives the pair that has it twice. */
export const PAIR_OF_ONES = 0x1_0001;

export function createPair(low: number, high: number): number {
  return low + (high << 16);
}

export function getLowValue(pair: number): number {
  return (pair << 16) >> 16;
}

export function getHighValue(pair: number): number {
  return (pair + 0x8000) >> 16;
}

export function sumPair(pair: number): number {
  return (pair + (pair << 16) + 0x8000) >> 16;
}
