// From a macroblock's pixels to its levels and its reconstruction: ITU-T H.264, clause 8.5.

import * as colorConversion from './colorConversion';
import * as intraPrediction from './intraPrediction';
import {
  type Block,
  BLOCK_OFFSETS,
  type BlockOffset,
  createBlock,
  type Picture,
  type Plane,
  type SourceMacroblock,
  type Vector,
} from './picture';
import {
  type BlockLevels,
  createBlockLevels,
  createChromaQuantizer,
  createLumaQuantizer,
  quantizeChromaDc,
  type Quantizer,
} from './quantization';
import * as transform from './transform';

// Read once, as each use of an imported name calls a getter.
const { readChromaResiduals, readLumaRows } = colorConversion;
const { predictChromaBlocks, predictLumaBlock } = intraPrediction;
const { quantizeBlock, quantizeChromaAc, reconstructBlock, reconstructFlatBlock } = transform;

/** CodedBlockPatternChroma (Table 7-15). */
export const CHROMA_PATTERNS = { none: 0, dcOnly: 1, dcAndAc: 2 };

interface BlockState extends BlockOffset {
  /** From the macroblock's first sample in the plane to the block's. */
  sampleOffset: number;
  /** The mask of the luma blocks in the same area: one for luma, and four for chroma. */
  coveredBlocks: number;
  /** The rows of a chroma block. */
  residual: Vector[];
  /** The scaled levels after the first pass of the inverse transform. */
  columns: Block;
  levels: BlockLevels;
}

interface Component {
  plane: Plane;
  quantizer: Quantizer;
  blocks: BlockState[];
}

interface ChromaComponent extends Component {
  dcCoefficients: Int32Array;
  dcLevels: BlockLevels;
}

/** Its buffers hold the latest macroblock, so coding allocates nothing. */
export interface ResidualCoder {
  luma: Component;
  blue: ChromaComponent;
  red: ChromaComponent;
}

function createBlockStates({ width }: Plane, blockCount: number): BlockState[] {
  return BLOCK_OFFSETS.slice(0, blockCount).map(({ left, top }, index) => ({
    left,
    top,
    sampleOffset: top * width + left,
    coveredBlocks: blockCount === 16 ? 1 << index : 0xf << (index * 4),
    residual: Object.values(createBlock()),
    columns: createBlock(),
    levels: createBlockLevels(),
  }));
}

function createChromaComponent(plane: Plane, qp: number): ChromaComponent {
  return {
    plane,
    quantizer: createChromaQuantizer(qp),
    blocks: createBlockStates(plane, 4),
    dcCoefficients: new Int32Array(4),
    dcLevels: createBlockLevels(),
  };
}

export function createResidualCoder([luma, blue, red]: Picture, qp: number): ResidualCoder {
  return {
    luma: { plane: luma, quantizer: createLumaQuantizer(qp), blocks: createBlockStates(luma, 16) },
    blue: createChromaComponent(blue, qp),
    red: createChromaComponent(red, qp),
  };
}

const lumaRows = createBlock();

/** Returns CodedBlockPatternLuma: a bit for each 8 × 8 quadrant that has a level. */
function codeLuma(
  { plane, quantizer, blocks }: Component,
  { x, y, pixels, blockMask, isIntra, isSolid }: SourceMacroblock,
): number {
  const origin = y * plane.width + x;
  let pattern = 0;
  // In a solid macroblock, a prediction that needed no level once needs none again.
  let sufficientPrediction = -1;
  for (let blockIndex = 0; blockIndex < 16; blockIndex += 1) {
    const block = blocks[blockIndex];
    block.levels.mask = 0;
    if (!(blockMask & block.coveredBlocks)) continue;
    const { sampleOffset, columns, levels } = block;
    const offset = origin + sampleOffset;
    const prediction = isIntra ? predictLumaBlock(plane, x + block.left, y + block.top) : 0;
    if (prediction === sufficientPrediction) continue;
    readLumaRows(lumaRows, pixels, x + sampleOffset, plane, offset);
    quantizeBlock(lumaRows, quantizer, levels, columns);
    if (levels.mask) {
      reconstructBlock(columns, 0, plane, offset);
      pattern |= 1 << (blockIndex >> 2);
    } else if (isSolid) {
      sufficientPrediction = prediction;
    }
  }
  return pattern;
}

/** Codes the residuals in the component's blocks, and returns one of CHROMA_PATTERNS. */
function codeChroma(
  { plane, quantizer, blocks, dcCoefficients, dcLevels }: ChromaComponent,
  origin: number,
  blockMask: number,
): number {
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { coveredBlocks, residual, levels, columns } = blocks[quadrant];
    levels.mask = 0;
    dcCoefficients[quadrant] =
      blockMask & coveredBlocks ? quantizeChromaAc(residual, quantizer, levels, columns) : 0;
  }
  quantizeChromaDc(dcCoefficients, quantizer, dcLevels);

  let pattern = dcLevels.mask === 0 ? CHROMA_PATTERNS.none : CHROMA_PATTERNS.dcOnly;
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { sampleOffset, columns, levels } = blocks[quadrant];
    const dcCoefficient = dcCoefficients[quadrant];
    if (levels.mask !== 0) {
      reconstructBlock(columns, dcCoefficient, plane, origin + sampleOffset);
      pattern = CHROMA_PATTERNS.dcAndAc;
    } else if (dcCoefficient !== 0) {
      reconstructFlatBlock(dcCoefficient, plane, origin + sampleOffset);
    }
  }
  return pattern;
}

/** Updates the coder's levels and the picture. Returns coded_block_pattern (clause 7.4.5). */
export function codeResidual(
  { luma, blue, red }: ResidualCoder,
  macroblock: SourceMacroblock,
): number {
  const { x, y, pixels, blockMask, isIntra } = macroblock;
  const origin = (y >> 1) * blue.plane.width + (x >> 1);
  if (isIntra) {
    predictChromaBlocks(blue.plane, x >> 1, y >> 1);
    predictChromaBlocks(red.plane, x >> 1, y >> 1);
  }
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { left, top, coveredBlocks, sampleOffset, residual } = blue.blocks[quadrant];
    if (!(blockMask & coveredBlocks)) continue;
    readChromaResiduals(
      residual,
      red.blocks[quadrant].residual,
      pixels,
      x + (top * luma.plane.width + left) * 2,
      blue.plane,
      red.plane,
      origin + sampleOffset,
    );
  }
  const chromaPattern = Math.max(
    codeChroma(blue, origin, blockMask),
    codeChroma(red, origin, blockMask),
  );
  return (chromaPattern << 4) | codeLuma(luma, macroblock);
}
