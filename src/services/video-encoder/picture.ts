// Pictures, macroblocks and blocks: ITU-T H.264, clause 6.

import type { Size } from '@/domain/types';

export const MACROBLOCK_SIZE = 16;

/** In a block mask, bit N stands for luma block N of a macroblock. */
export const ALL_BLOCKS = 0xffff;

/** Where a 4 × 4 block is in its macroblock, in blocks. */
export interface BlockPosition {
  column: number;
  row: number;
}

/** In coding order: by quadrant, and likewise within each (clause 6.4.3). Chroma has the first four. */
export const BLOCK_POSITIONS: BlockPosition[] = [0, 1, 2, 3].flatMap((quadrant) =>
  [0, 1, 2, 3].map((block) => ({
    column: (quadrant & 1) * 2 + (block & 1),
    row: (quadrant >> 1) * 2 + (block >> 1),
  })),
);

/**
 * Its blocks are in raster order. A block's samples are eight pairs, from the offset `index * 8`:
 * the four rows of its left half, then those of its right half. The outer sample is the low value.
 */
export interface Plane {
  /** In blocks. */
  columnCount: number;
  /** The samples to be encoded. */
  source: Int32Array;
  /** The samples that a decoder has. */
  decoded: Int32Array;
  /** TotalCoeff of each block in the current slice. */
  levelCounts: Uint8Array;
}

export interface Macroblock {
  /** Its index in raster order. */
  address: number;
  /** Its position in the picture, in macroblocks. */
  column: number;
  row: number;
  /** The blocks that changed in the latest frame that changed any. */
  changedMask: number;
  /** True if all its pixels are the same. */
  isSolid: boolean;
}

/** A 4:2:0 picture. Each frame updates it in place, and is predicted from what it held. */
export interface Picture {
  luma: Plane;
  blue: Plane;
  red: Plane;
  macroblocks: Macroblock[];
}

function createPlane(columnCount: number, rowCount: number): Plane {
  const blockCount = columnCount * rowCount;
  return {
    columnCount,
    source: new Int32Array(blockCount * 8),
    decoded: new Int32Array(blockCount * 8),
    levelCounts: new Uint8Array(blockCount),
  };
}

export function createPicture({ width, height }: Size): Picture {
  if (width % MACROBLOCK_SIZE !== 0 || height % MACROBLOCK_SIZE !== 0) {
    throw new Error(`size ${width} × ${height} is not a multiple of ${MACROBLOCK_SIZE}`);
  }
  const columnCount = width / MACROBLOCK_SIZE;
  const macroblockCount = (columnCount * height) / MACROBLOCK_SIZE;
  return {
    luma: createPlane(width >> 2, height >> 2),
    blue: createPlane(width >> 3, height >> 3),
    red: createPlane(width >> 3, height >> 3),
    macroblocks: Array.from({ length: macroblockCount }, (_, address) => ({
      address,
      column: address % columnCount,
      row: Math.floor(address / columnCount),
      changedMask: 0,
      isSolid: false,
    })),
  };
}
