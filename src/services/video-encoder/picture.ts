// Pictures, macroblocks and blocks: ITU-T H.264, clause 6.

import type { Size } from '@/domain/types';

export const MACROBLOCK_SIZE = 16;

/** Where a 4 × 4 block starts in its macroblock, in samples. */
export interface BlockOffset {
  left: number;
  top: number;
}

/** In coding order: by quadrant, and likewise within each (clause 6.4.3). Chroma has the first four. */
export const BLOCK_OFFSETS: BlockOffset[] = [0, 1, 2, 3].flatMap((quadrant) =>
  [0, 1, 2, 3].map((block) => ({
    left: (quadrant & 1) * 8 + (block & 1) * 4,
    top: (quadrant >> 1) * 8 + (block >> 1) * 4,
  })),
);

/** One row or column of a block. Without a JIT, a field costs a third of an array element. */
export interface Vector<Element = number> {
  a: Element;
  b: Element;
  c: Element;
  d: Element;
}

export function createVector<Element>(createElement: (index: number) => Element): Vector<Element> {
  return { a: createElement(0), b: createElement(1), c: createElement(2), d: createElement(3) };
}

/** The four rows, or the four columns, of a 4 × 4 block. */
export type Block = Vector<Vector>;

export function createBlock(): Block {
  return createVector(() => ({ a: 0, b: 0, c: 0, d: 0 }));
}

export interface Plane {
  width: number;
  /** Row by row. Storing a value clamps it, which is the standard's Clip1. */
  samples: Uint8ClampedArray;
  /** TotalCoeff of each 4 × 4 block in the current slice, row by row. */
  levelCounts: Uint8Array;
}

/** The 4:2:0 picture that a decoder reconstructs, from which the next one is predicted. */
export type Picture = [luma: Plane, blueChroma: Plane, redChroma: Plane];

/** A macroblock of the frame that is being encoded. */
export interface SourceMacroblock {
  /** The position of its top left pixel in the frame. */
  x: number;
  y: number;
  /** The 16 lines of the frame that start at `y`. A pixel is 0xAABBGGRR. */
  pixels: Int32Array;
  /** Bit N is set if luma block N is to be coded. */
  blockMask: number;
  /** True to predict it from its neighbours, false to predict it from the previous picture. */
  isIntra: boolean;
  /** True if all its pixels are the same. */
  isSolid: boolean;
}

function createPlane(width: number, height: number): Plane {
  return {
    width,
    samples: new Uint8ClampedArray(width * height),
    levelCounts: new Uint8Array((width * height) / 16),
  };
}

export function createPicture({ width, height }: Size): Picture {
  if (width % MACROBLOCK_SIZE !== 0 || height % MACROBLOCK_SIZE !== 0) {
    throw new Error(`size ${width} × ${height} is not a multiple of ${MACROBLOCK_SIZE}`);
  }
  return [
    createPlane(width, height),
    createPlane(width / 2, height / 2),
    createPlane(width / 2, height / 2),
  ];
}
