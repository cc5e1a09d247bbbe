// From a macroblock's pixels to its levels and its reconstruction: ITU-T H.264, clause 8.5.

import { readChromaResiduals, readLumaResidual } from './colorConversion';
import { predictChromaBlocks, predictLumaBlock } from './intraPrediction';
import {
  type Block,
  BLOCK_OFFSETS,
  type BlockOffset,
  createBlock,
  type Picture,
  type Plane,
  type SourceMacroblock,
} from './picture';
import {
  type BlockLevels,
  createBlockLevels,
  createChromaQuantizer,
  createLumaQuantizer,
  getDcCoefficient,
  isFlatResidual,
  quantizeChromaDc,
  type Quantizer,
} from './quantization';
import { quantizeBlock, reconstructBlock, reconstructFlatBlock } from './transform';

/** CodedBlockPatternChroma (Table 7-15). */
export const CHROMA_PATTERNS = { none: 0, dcOnly: 1, dcAndAc: 2 };

interface BlockState extends BlockOffset {
  /** From the macroblock's first sample in the plane to the block's. */
  sampleOffset: number;
  residual: Block;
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
  return BLOCK_OFFSETS.slice(0, blockCount).map(({ left, top }) => ({
    left,
    top,
    sampleOffset: top * width + left,
    residual: createBlock(),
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

/** Returns CodedBlockPatternLuma: a bit for each 8 × 8 quadrant that has a level. */
function codeLuma(
  { plane, quantizer, blocks }: Component,
  { x, y, pixels, blockMask, isIntra }: SourceMacroblock,
): number {
  const origin = y * plane.width + x;
  let pattern = 0;
  for (let blockIndex = 0; blockIndex < 16; blockIndex += 1) {
    const block = blocks[blockIndex];
    if (((blockMask >> blockIndex) & 1) === 0) {
      block.levels.mask = 0;
      continue;
    }
    const { sampleOffset, residual, levels } = block;
    const offset = origin + sampleOffset;
    if (isIntra) predictLumaBlock(plane, x + block.left, y + block.top);
    readLumaResidual(residual, pixels, x + sampleOffset, plane, offset);
    quantizeBlock(residual, quantizer, levels);
    if (levels.mask === 0) continue;
    reconstructBlock(residual, 0, plane, offset);
    pattern |= 1 << (blockIndex >> 2);
  }
  return pattern;
}

/** A chroma block covers the four luma blocks of one quadrant. */
function hasQuadrant(blockMask: number, quadrant: number): boolean {
  return ((blockMask >> (quadrant * 4)) & 0xf) !== 0;
}

/** Codes the residuals in the component's blocks, and returns one of CHROMA_PATTERNS. */
function codeChroma(
  { plane, quantizer, blocks, dcCoefficients, dcLevels }: ChromaComponent,
  origin: number,
  blockMask: number,
): number {
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { residual, levels } = blocks[quadrant];
    const isCoded = hasQuadrant(blockMask, quadrant);
    const dcCoefficient = isCoded ? getDcCoefficient(residual) : 0;
    dcCoefficients[quadrant] = dcCoefficient;
    if (!isCoded || isFlatResidual(residual, dcCoefficient, quantizer)) levels.mask = 0;
    else quantizeBlock(residual, quantizer, levels);
  }
  quantizeChromaDc(dcCoefficients, quantizer, dcLevels);

  let pattern = dcLevels.mask === 0 ? CHROMA_PATTERNS.none : CHROMA_PATTERNS.dcOnly;
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { sampleOffset, residual, levels } = blocks[quadrant];
    const dcCoefficient = dcCoefficients[quadrant];
    if (levels.mask !== 0) {
      reconstructBlock(residual, dcCoefficient, plane, origin + sampleOffset);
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
    if (!hasQuadrant(blockMask, quadrant)) continue;
    const { left, top, sampleOffset, residual } = blue.blocks[quadrant];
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
