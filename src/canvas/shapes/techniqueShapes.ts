import { getRectBetween, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import { LIMBS, type Point, type Technique } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { strokeWithOutline } from './outline';
import type { PoseTransition } from './poseFrames';
import type { Shape } from './types';
import type { Skeleton, Stance } from '../skeleton/types';

// Path data in hundredths of the body's height, within SYMBOL_EXTENT of the origin.
const SYMBOL_EXTENT = 45;
const SPEED_LINES = 'M-24 2L-33 24M-31 -6L-38 11M24 22L17 42M30 10L25 25';
const SHAKE_LINES = 'M-6 -4Q-8 0 -6 4M-10 -6Q-13 0 -10 6M6 -4Q8 0 6 4M10 -6Q13 0 10 6';
const SLEEP_SIGN = 'M22 0H27L22 6H27M31 -10H38L31 -2H38';
const ROCK_EDGE = 'M-9 -7H9M-6 -7L-3 -11M0 -7L3 -11M6 -7L9 -11';
const PADLOCK = 'M-2.5 0H2.5V4H-2.5ZM-1.5 0C-1.5 -4 1.5 -4 1.5 0';
const FORCE_ARROW = 'M0 4V-4M-2.5 -1.5L0 -4L2.5 -1.5';

interface TechniqueSymbol extends Point {
  pathData: string;
  rotation: number;
}

/** For a right limb: the symbol's offset from the elbow or knee, in body heights. */
const LIMB_SYMBOLS: Partial<Record<Technique, TechniqueSymbol>> = {
  kneebar: { pathData: ROCK_EDGE, x: 0, y: 0, rotation: 0 },
  gaston: { pathData: FORCE_ARROW, x: 0.09, y: 0, rotation: 90 },
  mantle: { pathData: FORCE_ARROW, x: 0.08, y: 0.03, rotation: 180 },
  undercling: { pathData: FORCE_ARROW, x: 0.24, y: 0.05, rotation: 0 },
  lockOff: { pathData: PADLOCK, x: 0.08, y: 0.02, rotation: 0 },
};

function listSymbols(
  { technique, limbTechniques, contacts }: Stance,
  skeleton: Skeleton,
): TechniqueSymbol[] {
  'worklet';
  const { neck, pelvis, bodyHeight } = skeleton;
  const symbols: TechniqueSymbol[] = [];
  const addSymbol = (pathData: string, { x, y }: Point, rotation: number): void => {
    symbols.push({ pathData, x, y, rotation });
  };
  if (technique === 'dyno') addSymbol(SPEED_LINES, pelvis, 0);
  if (technique === 'rest') addSymbol(SLEEP_SIGN, neck, 0);
  for (const limb of LIMBS) {
    const side = getLimbSide(limb);
    const limbTechnique = limbTechniques[limb];
    const symbol = contacts[limb] && limbTechnique && LIMB_SYMBOLS[limbTechnique];
    if (symbol) {
      const point = translatePoint(
        skeleton[limb].joint,
        { x: side * symbol.x, y: symbol.y },
        bodyHeight,
      );
      addSymbol(symbol.pathData, point, side * symbol.rotation);
    }
    if (technique === 'rest' && isHand(limb) && !contacts[limb]) {
      addSymbol(SHAKE_LINES, skeleton[limb].base, 0);
    }
  }
  return symbols;
}

/** Symbols for what a still pose cannot show: speed, rest, and the direction of a push or a pull. */
export function buildTechniqueShapes(
  { from, to }: PoseTransition,
  skeleton: Skeleton,
  progress: number,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const scale = skeleton.bodyHeight / 100;
  const previousSymbols = listSymbols(from, skeleton);
  return listSymbols(to, skeleton).map((symbol) => ({
    kind: 'layer',
    bounds: getRectBetween(symbol, symbol, SYMBOL_EXTENT * scale + 2 * canvasPixelsPerScreenPoint),
    opacity: previousSymbols.some(({ pathData }) => pathData === symbol.pathData) ? 1 : progress,
    shapes: strokeWithOutline(
      { kind: 'path', ...symbol, scale },
      wallColors.foreground,
      1.5,
      canvasPixelsPerScreenPoint,
    ),
  }));
}
