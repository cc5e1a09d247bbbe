import type { HoldType, Point, ProtectionKind } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { getPlacementMatrix } from './symbols';
import { CURRENT_COLOR, type PathShape, type SymbolDefinition, type SymbolShape } from './types';

/** Glyphs are drawn within this distance of the origin. */
export const GLYPH_RADIUS = 10;
const BADGE_RADIUS = 13;
const LINE_WIDTH = 1.7;

/** SVG path data. */
interface Glyph {
  /** Filled with the foreground colour. */
  body: string;
  /** Filled with the background colour, over the body. */
  cutout?: string;
  /** Stroked with the foreground colour. */
  lines?: string;
}

export type GlyphName = HoldType | ProtectionKind;

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const GLYPHS: Record<GlyphName, Glyph> = {
  crimp: {
    body: 'M-9.5 2Q0 0 9.5 2L8 5Q0 6.5 -8 5Z',
    lines: 'M-5.2 -4.5V-1.6M-1.8 -6V-2M1.8 -6V-2M5.2 -4.5V-1.6',
  },
  jug: {
    body: 'M-9 -4.5Q0 -10 9 -4.5Q9 8 0 8.5Q-9 8 -9 -4.5Z',
    cutout: 'M-6.4 -3.6Q0 -7 6.4 -3.6Q0 3.5 -6.4 -3.6Z',
  },
  sloper: {
    body: 'M-10 4.5Q-8 -7 0 -7Q8 -7 10 4.5Q0 8 -10 4.5Z',
    cutout: 'M-6.4 1Q-5 -5 1.5 -4.6Q-3.6 -3 -6.4 1Z',
  },
  pinch: {
    body: 'M0 -10Q4 -8 3.2 0Q4 8 0 10Q-4 8 -3.2 0Q-4 -8 0 -10Z',
    lines: 'M-9 -3L-6 0L-9 3M9 -3L6 0L9 3',
  },
  pocket: {
    body: buildCirclePath(0, 0, 8.6),
    cutout: 'M-2 -4H2A3 3 0 0 1 2 2H-2A3 3 0 0 1 -2 -4Z',
  },
  edge: {
    body: 'M-7 -5H7L9.5 -1V4.5H-9.5V-1Z',
    cutout: 'M-6.2 -3.6H6.2L7.6 -1.2H-7.6Z',
  },
  undercling: {
    body: 'M-9.5 2Q-9 -8.5 0 -8.5Q9 -8.5 9.5 2Q0 -6 -9.5 2Z',
    lines: 'M0 9V2M-3 5L0 2L3 5',
  },
  sidepull: {
    body: 'M2 -9.5Q-8 -9 -8 0Q-8 9 2 9.5Q-6 0 2 -9.5Z',
    lines: 'M9 0H2M5 -3L2 0L5 3',
  },
  volume: {
    body: 'M-0.7 -9V1L-9.4 6.2ZM0.7 -9V1L9.4 6.2ZM0 2.3L8.6 7.5H-8.6Z',
  },
  foothold: {
    body: 'M-5.5 -2L-1 -4.4L5.4 -2.8L4.4 3L-2.6 4.4Z',
    cutout: buildCirclePath(0.2, 0, 1.4),
  },
  bolt: {
    body: 'M-5.5 -6Q-5 -9.5 -1 -9.5Q2.5 -9.5 3.5 -6L7.5 4Q8 9.5 1 9.5Q-6 9.5 -6 4Z',
    cutout: `M-1 -7.4L1 -6.2V-4L-1 -2.8L-3 -4V-6.2Z${buildCirclePath(0.6, 3.8, 3.4)}`,
  },
  cam: {
    body: 'M-0.6 -9.5Q-8 -9 -8.5 -1.5L-0.6 -4ZM0.6 -9.5Q8 -9 8.5 -1.5L0.6 -4Z',
    lines: `M0 -5V5M-3.6 1.6H3.6${buildCirclePath(0, 7.2, 2.2)}`,
  },
  nut: {
    body: 'M-5.4 -9.5H5.4L3.2 -1.5H-3.2Z',
    lines: 'M-0.8 -2V3Q-4 9.4 0 9.4Q4 9.4 0.8 3V-2',
  },
  quickdraw: {
    body: 'M-1.8 -3.4H1.8V3.4H-1.8Z',
    lines: 'M0 -3L-3 -7.4Q-3 -9.6 0 -9.6Q3.6 -9.6 3 -7ZM0 3L3 7.4Q3 9.6 0 9.6Q-3.6 9.6 -3 7Z',
  },
  anchor: {
    body: buildCirclePath(-6, -6, 2.8) + buildCirclePath(6, -6, 2.8),
    lines: `M-6 -6L0 2.6L6 -6${buildCirclePath(0, 5.8, 3.1)}`,
  },
};

export interface GlyphPlacement extends Point {
  radius: number;
  rotation?: number;
  foreground: string;
  background: string;
}

export function buildGlyphShapes(name: GlyphName, placement: GlyphPlacement): PathShape[] {
  const { x, y, radius, rotation = 0, foreground, background } = placement;
  const { body, cutout, lines } = GLYPHS[name];
  const scale = radius / GLYPH_RADIUS;
  const path = { kind: 'path', x, y, scale, rotation } as const;

  const shapes: PathShape[] = [{ ...path, pathData: body, fill: foreground }];
  if (cutout) shapes.push({ ...path, pathData: cutout, fill: background });
  if (lines) {
    shapes.push({ ...path, pathData: lines, stroke: foreground, strokeWidth: LINE_WIDTH * scale });
  }
  return shapes;
}

function defineBadge(name: GlyphName): SymbolDefinition {
  const background = wallColors.outline;
  return {
    id: `${name}Badge`,
    radius: BADGE_RADIUS,
    shapes: [
      { kind: 'circle', x: 0, y: 0, radius: BADGE_RADIUS, fill: background, opacity: 0.85 },
      ...buildGlyphShapes(name, {
        x: 0,
        y: 0,
        radius: GLYPH_RADIUS,
        foreground: CURRENT_COLOR,
        background,
      }),
    ],
  };
}

const badgeDefinitions: Partial<Record<GlyphName, SymbolDefinition>> = {};

/** The glyph on a dark disc of `radius`. */
export function buildGlyphBadge(
  name: GlyphName,
  center: Point,
  radius: number,
  { rotation = 0, foreground }: Pick<GlyphPlacement, 'rotation' | 'foreground'>,
): SymbolShape {
  badgeDefinitions[name] ??= defineBadge(name);
  return {
    kind: 'symbol',
    definition: badgeDefinitions[name],
    matrix: getPlacementMatrix(center, radius / BADGE_RADIUS, rotation),
    color: foreground,
  };
}
