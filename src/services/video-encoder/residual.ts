// From a macroblock's pixels to its levels and its reconstruction: ITU-T H.264, clause 8.5.

import { convertChromaBlocks, convertLumaBlock } from './colorConversion';
import { predictChromaBlocks, predictLumaBlock } from './intraPrediction';
import {
  BLOCK_OFFSETS,
  type BlockOffset,
  type Picture,
  type Plane,
  type SourceMacroblock,
} from './picture';
import {
  createLevelList,
  createQuantizer,
  getChromaQp,
  type LevelList,
  quantizeBlock,
  quantizeChromaDc,
  type Quantizer,
} from './quantization';
import { addInverseTransform, transformResidual } from './transform';

/** CodedBlockPatternChroma (Table 7-15). */
export const CHROMA_PATTERNS = { none: 0, dcOnly: 1, dcAndAc: 2 };

interface Block extends BlockOffset {
  /** Source samples, which coding replaces with coefficients. */
  values: Int32Array;
  levelList: LevelList;
}

interface Component {
  plane: Plane;
  quantizer: Quantizer;
  blocks: Block[];
}

interface ChromaComponent extends Component {
  dcValues: Int32Array;
  dcLevelList: LevelList;
}

/** The state of one slice. Its buffers hold the latest macroblock, so coding allocates nothing. */
export interface ResidualCoder {
  luma: Component;
  chroma: ChromaComponent[];
}

function createComponent(plane: Plane, qp: number, blockCount: number): Component {
  const blocks = BLOCK_OFFSETS.slice(0, blockCount).map(({ left, top }) => ({
    left,
    top,
    values: new Int32Array(16),
    levelList: createLevelList(),
  }));
  return { plane, quantizer: createQuantizer(qp), blocks };
}

export function createResidualCoder(picture: Picture, qp: number): ResidualCoder {
  const [lumaPlane, ...chromaPlanes] = picture;
  return {
    luma: createComponent(lumaPlane, qp, 16),
    chroma: chromaPlanes.map((plane) => ({
      ...createComponent(plane, getChromaQp(qp), 4),
      dcValues: new Int32Array(4),
      dcLevelList: createLevelList(),
    })),
  };
}

/** Returns CodedBlockPatternLuma: a bit for each 8 × 8 quadrant that has a level. */
function codeLuma(
  { plane, quantizer, blocks }: Component,
  { x, y, pixels, blockMask, isIntra }: SourceMacroblock,
): number {
  const { width } = plane;
  let pattern = 0;
  for (let blockIndex = 0; blockIndex < 16; blockIndex += 1) {
    const { left, top, values, levelList } = blocks[blockIndex];
    levelList.count = 0;
    if (((blockMask >> blockIndex) & 1) === 0) continue;
    const offset = (y + top) * width + x + left;
    if (isIntra) predictLumaBlock(plane, x + left, y + top);
    convertLumaBlock(pixels, top * width + x + left, width, values);
    transformResidual(values, plane, offset);
    quantizeBlock(values, 0, quantizer, levelList);
    if (levelList.count === 0) continue;
    addInverseTransform(values, plane, offset);
    pattern |= 1 << (blockIndex >> 2);
  }
  return pattern;
}

/** A chroma block covers the four luma blocks of one quadrant. */
function hasQuadrant(blockMask: number, quadrant: number): boolean {
  return ((blockMask >> (quadrant * 4)) & 0xf) !== 0;
}

/** Codes the source samples in the component's blocks, and returns one of CHROMA_PATTERNS. */
function codeChroma(
  { plane, quantizer, blocks, dcValues, dcLevelList }: ChromaComponent,
  { x, y, blockMask, isIntra }: SourceMacroblock,
): number {
  const { width } = plane;
  const origin = (y >> 1) * width + (x >> 1);
  if (isIntra) predictChromaBlocks(plane, x >> 1, y >> 1);
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { left, top, values, levelList } = blocks[quadrant];
    if (hasQuadrant(blockMask, quadrant)) {
      transformResidual(values, plane, origin + top * width + left);
      quantizeBlock(values, 1, quantizer, levelList);
    } else {
      values.fill(0);
      levelList.count = 0;
    }
    dcValues[quadrant] = values[0];
  }
  quantizeChromaDc(dcValues, quantizer, dcLevelList);

  let pattern = dcLevelList.count > 0 ? CHROMA_PATTERNS.dcOnly : CHROMA_PATTERNS.none;
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const { left, top, values, levelList } = blocks[quadrant];
    if (levelList.count > 0) pattern = CHROMA_PATTERNS.dcAndAc;
    else if (dcValues[quadrant] === 0) continue;
    values[0] = dcValues[quadrant];
    addInverseTransform(values, plane, origin + top * width + left);
  }
  return pattern;
}

/** Updates the coder's levels and the picture. Returns coded_block_pattern (clause 7.4.5). */
export function codeResidual(coder: ResidualCoder, macroblock: SourceMacroblock): number {
  const { x, pixels, blockMask } = macroblock;
  const { width } = coder.luma.plane;
  const blue = coder.chroma[0];
  const red = coder.chroma[1];
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    if (!hasQuadrant(blockMask, quadrant)) continue;
    const { left, top, values } = blue.blocks[quadrant];
    const offset = x + (top * width + left) * 2;
    convertChromaBlocks(pixels, offset, width, values, red.blocks[quadrant].values);
  }
  const chromaPattern = Math.max(codeChroma(blue, macroblock), codeChroma(red, macroblock));
  return (chromaPattern << 4) | codeLuma(coder.luma, macroblock);
}
