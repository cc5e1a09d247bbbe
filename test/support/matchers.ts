/** For `toMatchObject`: a point that may differ by floating-point error. */
export function pointCloseTo(x: number, y: number) {
  return { x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) };
}
