// From a macroblock's samples to its levels and its reconstruction: ITU-T H.264, clause 8.5.

import * as intraPrediction from './intraPrediction';
import * as pairs from './pairs';
import {
  ALL_BLOCKS,
  BLOCK_POSITIONS,
  type BlockPosition,
  type Macroblock,
  type Picture,
  type Plane,
} from './picture';
import * as quantization from './quantization';
import * as reconstruction from './reconstruction';
import * as transform from './transform';

// Read once, as each use of an imported name calls a getter.
const { predictChromaBlocks, predictLumaBlock } = intraPrediction;
const { PAIR_OF_ONES, sumPair } = pairs;
const { quantizeChromaDc } = quantization;
const { reconstructHalf } = reconstruction;
const { codeBlock } = transform;

/** CodedBlockPatternChroma (Table 7-15). */
export const CHROMA_PATTERNS = { none: 0, dcOnly: 1, dcAndAc: 2 };

/** A chroma residual whose samples are within this of their mean gets no AC levels. */
const FLAT_TOLERANCE = 4;
const OUT_OF_TOLERANCE_BITS = ~((2 * FLAT_TOLERANCE - 1) * PAIR_OF_ONES);

interface BlockState extends BlockPosition {
  /** From the offset of the macroblock's first block in the plane to this block's. */
  relativeOffset: number;
  levels: quantization.BlockLevels;
}

interface Component {
  plane: Plane;
  quantizer: quantization.Quantizer;
  blocks: BlockState[];
}

interface ChromaComponent extends Component {
  dcCoefficients: Int32Array;
  dcLevels: quantization.BlockLevels;
}

/** Its buffers hold the latest macroblock, so coding allocates nothing. */
export interface ResidualCoder {
  luma: Component;
  blue: ChromaComponent;
  red: ChromaComponent;
}

function createBlockStates({ columnCount }: Plane, blockCount: number): BlockState[] {
  return BLOCK_POSITIONS.slice(0, blockCount).map(({ column, row }) => ({
    column,
    row,
    relativeOffset: (row * columnCount + column) * 8,
    levels: quantization.createBlockLevels(),
  }));
}

function createChromaComponent(plane: Plane, qp: number): ChromaComponent {
  return {
    plane,
    quantizer: quantization.createChromaQuantizer(qp),
    blocks: createBlockStates(plane, 4),
    dcCoefficients: new Int32Array(4),
    dcLevels: quantization.createBlockLevels(),
  };
}

export function createResidualCoder({ luma, blue, red }: Picture, qp: number): ResidualCoder {
  return {
    luma: {
      plane: luma,
      quantizer: quantization.createLumaQuantizer(qp),
      blocks: createBlockStates(luma, 16),
    },
    blue: createChromaComponent(blue, qp),
    red: createChromaComponent(red, qp),
  };
}

/** Returns CodedBlockPatternLuma: a bit for each 8 × 8 quadrant that has a level. */
function codeLuma(
  { plane, quantizer, blocks }: Component,
  { column, row, isSolid }: Macroblock,
  blockMask: number,
  isIntra: boolean,
): number {
  const firstColumn = column * 4;
  const firstRow = row * 4;
  const origin = (firstRow * plane.columnCount + firstColumn) * 8;
  let pattern = 0;
  // In a solid macroblock, a prediction that needed no level once needs none again.
  let sufficientPrediction = -1;
  for (let blockIndex = 0; blockIndex < 16; blockIndex += 1) {
    const block = blocks[blockIndex];
    const { levels } = block;
    levels.mask = 0;
    if (!((blockMask >> blockIndex) & 1)) continue;
    let prediction = 0;
    if (isIntra) {
      prediction = predictLumaBlock(plane, firstColumn + block.column, firstRow + block.row);
      if (prediction === sufficientPrediction) continue;
    }
    levels.mask = codeBlock(plane, origin + block.relativeOffset, quantizer, levels.values, 0);
    if (levels.mask) {
      pattern |= 1 << (blockIndex >> 2);
    } else if (isSolid) {
      sufficientPrediction = prediction;
    }
  }
  return pattern;
}

/** Sets `sums[index]` to the sum of the residual at `offset`. Returns false if that is flat. */
function measureResidual(
  { source, decoded }: Plane,
  offset: number,
  sums: Int32Array,
  index: number,
): boolean {
  const a = source[offset] - decoded[offset];
  const b = source[++offset] - decoded[offset];
  const c = source[++offset] - decoded[offset];
  const d = source[++offset] - decoded[offset];
  const e = source[++offset] - decoded[offset];
  const f = source[++offset] - decoded[offset];
  const g = source[++offset] - decoded[offset];
  const h = source[++offset] - decoded[offset];
  const sum = sumPair(a + b + c + d + e + f + g + h);
  sums[index] = sum;
  // With this added, a sample within the tolerance is from 0 to 2 × FLAT_TOLERANCE - 1.
  const bias = (FLAT_TOLERANCE - 1 - (sum >> 4)) * PAIR_OF_ONES;
  const leftBits = (a + bias) | (b + bias) | (c + bias) | (d + bias);
  const rightBits = (e + bias) | (f + bias) | (g + bias) | (h + bias);
  return ((leftBits | rightBits) & OUT_OF_TOLERANCE_BITS) !== 0;
}

/** Returns one of CHROMA_PATTERNS. */
function codeChroma(
  { plane, quantizer, blocks, dcCoefficients, dcLevels }: ChromaComponent,
  { column, row }: Macroblock,
  blockMask: number,
  isIntra: boolean,
): number {
  if (isIntra) predictChromaBlocks(plane, column * 2, row * 2);
  const origin = (row * plane.columnCount + column) * 16;
  let unevenQuadrants = 0;
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { relativeOffset, levels } = blocks[quadrant];
    levels.mask = 0;
    if (!((blockMask >> (quadrant * 4)) & 0xf)) {
      dcCoefficients[quadrant] = 0;
    } else if (measureResidual(plane, origin + relativeOffset, dcCoefficients, quadrant)) {
      unevenQuadrants |= 1 << quadrant;
    }
  }
  quantizeChromaDc(dcCoefficients, quantizer, dcLevels);
  let pattern = dcLevels.mask ? CHROMA_PATTERNS.dcOnly : CHROMA_PATTERNS.none;
  if (!unevenQuadrants && !dcLevels.mask) return pattern;

  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { relativeOffset, levels } = blocks[quadrant];
    const offset = origin + relativeOffset;
    const dcPair = dcCoefficients[quadrant] * PAIR_OF_ONES;
    if ((unevenQuadrants >> quadrant) & 1) {
      levels.mask = codeBlock(plane, offset, quantizer, levels.values, dcPair);
    }
    if (levels.mask) {
      pattern = CHROMA_PATTERNS.dcAndAc;
    } else if (dcPair) {
      reconstructHalf(plane.decoded, offset, dcPair, 0, 0, 0);
      reconstructHalf(plane.decoded, offset + 4, dcPair, 0, 0, 0);
    }
  }
  return pattern;
}

/** Updates the coder's levels and the picture. Returns coded_block_pattern (clause 7.4.5). */
export function codeResidual(
  { luma, blue, red }: ResidualCoder,
  macroblock: Macroblock,
  isIntra: boolean,
): number {
  const blockMask = isIntra ? ALL_BLOCKS : macroblock.changedMask;
  const chromaPattern = Math.max(
    codeChroma(blue, macroblock, blockMask, isIntra),
    codeChroma(red, macroblock, blockMask, isIntra),
  );
  return (chromaPattern << 4) | codeLuma(luma, macroblock, blockMask, isIntra);
}
