// From a macroblock's pixels to its levels and its reconstruction: ITU-T H.264, clause 8.5.

import { convertChromaBlocks, convertLumaBlock } from './colorConversion';
import { predictChromaBlocks, predictLumaBlock } from './intraPrediction';
import { BLOCK_X, BLOCK_Y, type Picture, type Plane, type SourceMacroblock } from './picture';
import {
  createLevelList,
  createQuantizer,
  getChromaQp,
  type LevelList,
  quantizeBlock,
  quantizeChromaDc,
  type Quantizer,
  scaleChromaDc,
} from './quantization';
import { addInverseTransform, transformChromaDc, transformResidual } from './transform';

/** CodedBlockPatternChroma (Table 7-15). */
export const CHROMA_PATTERNS = { none: 0, dcOnly: 1, dcAndAc: 2 };

interface ChromaComponent {
  plane: Plane;
  blocks: Int32Array[];
  dcValues: Int32Array;
  dcLevels: LevelList;
  acLevels: LevelList[];
}

/** The state of one slice. Its buffers hold the latest macroblock, so coding allocates nothing. */
export interface ResidualCoder {
  isIntra: boolean;
  lumaQuantizer: Quantizer;
  chromaQuantizer: Quantizer;
  luma: { plane: Plane; block: Int32Array; levels: LevelList[] };
  chroma: ChromaComponent[];
}

export function createResidualCoder(picture: Picture, qp: number, isIntra: boolean): ResidualCoder {
  const [lumaPlane, ...chromaPlanes] = picture;
  return {
    isIntra,
    lumaQuantizer: createQuantizer(qp),
    chromaQuantizer: createQuantizer(getChromaQp(qp)),
    luma: {
      plane: lumaPlane,
      block: new Int32Array(16),
      levels: Array.from({ length: 16 }, createLevelList),
    },
    chroma: chromaPlanes.map((plane) => ({
      plane,
      blocks: Array.from({ length: 4 }, () => new Int32Array(16)),
      dcValues: new Int32Array(4),
      dcLevels: createLevelList(),
      acLevels: Array.from({ length: 4 }, createLevelList),
    })),
  };
}

/** Returns CodedBlockPatternLuma: a bit for each 8 × 8 quadrant that has a level. */
function codeLuma(coder: ResidualCoder, { x, y, pixels, blockMask }: SourceMacroblock): number {
  const { plane, block, levels } = coder.luma;
  const { width } = plane;
  let pattern = 0;
  for (let blockIndex = 0; blockIndex < 16; blockIndex += 1) {
    const list = levels[blockIndex];
    list.count = 0;
    if (((blockMask >> blockIndex) & 1) === 0) continue;
    const blockX = x + BLOCK_X[blockIndex];
    const lineIndex = BLOCK_Y[blockIndex];
    const offset = (y + lineIndex) * width + blockX;
    if (coder.isIntra) predictLumaBlock(plane, blockX, y + lineIndex);
    convertLumaBlock(pixels, lineIndex * width + blockX, width, block);
    transformResidual(block, plane, offset);
    quantizeBlock(block, 0, coder.lumaQuantizer, list);
    if (list.count === 0) continue;
    addInverseTransform(block, plane, offset);
    pattern |= 1 << (blockIndex >> 2);
  }
  return pattern;
}

/** A chroma block covers the four luma blocks of one quadrant. */
function hasQuadrant(blockMask: number, quadrant: number): boolean {
  return ((blockMask >> (quadrant * 4)) & 0xf) !== 0;
}

/** Codes the source samples in `component.blocks`, and returns one of CHROMA_PATTERNS. */
function codeChromaComponent(
  { isIntra, chromaQuantizer }: ResidualCoder,
  { plane, blocks, dcValues, dcLevels, acLevels }: ChromaComponent,
  { x, y, blockMask }: SourceMacroblock,
): number {
  const origin = (y >> 1) * plane.width + (x >> 1);
  const offsets = [origin, origin + 4, origin + plane.width * 4, origin + plane.width * 4 + 4];
  if (isIntra) predictChromaBlocks(plane, x >> 1, y >> 1);
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const block = blocks[quadrant];
    if (hasQuadrant(blockMask, quadrant)) {
      transformResidual(block, plane, offsets[quadrant]);
      quantizeBlock(block, 1, chromaQuantizer, acLevels[quadrant]);
    } else {
      block.fill(0);
      acLevels[quadrant].count = 0;
    }
    dcValues[quadrant] = block[0];
  }

  transformChromaDc(dcValues);
  quantizeChromaDc(dcValues, chromaQuantizer, dcLevels);
  transformChromaDc(dcValues);

  let pattern = dcLevels.count > 0 ? CHROMA_PATTERNS.dcOnly : CHROMA_PATTERNS.none;
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const block = blocks[quadrant];
    const hasAcLevels = acLevels[quadrant].count > 0;
    if (hasAcLevels) pattern = CHROMA_PATTERNS.dcAndAc;
    block[0] = scaleChromaDc(dcValues[quadrant], chromaQuantizer);
    if (hasAcLevels || block[0] !== 0) addInverseTransform(block, plane, offsets[quadrant]);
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
    const offset = x + (BLOCK_Y[quadrant] * width + BLOCK_X[quadrant]) * 2;
    convertChromaBlocks(pixels, offset, width, blue.blocks[quadrant], red.blocks[quadrant]);
  }
  const chromaPattern = Math.max(
    codeChromaComponent(coder, blue, macroblock),
    codeChromaComponent(coder, red, macroblock),
  );
  return (chromaPattern << 4) | codeLuma(coder, macroblock);
}
