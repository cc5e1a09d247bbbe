import { getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import { type Limb, LIMBS, type Point } from '@/domain/types';
import { limbColors, wallColors } from '@/theme/colors';

import { MARKER_RADIUS } from './markerLayout';
import { strokeWithOutline } from './outline';
import { getPlacementMatrix } from './symbols';
import type { CircleShape, PlainShape, Shape, ShapeStyle, SymbolDefinition } from './types';

const ORIGIN = { x: 0, y: 0 };

// In screen points.
const MARKER_FONT_SIZE = 11;
const ARROW_HEAD_LENGTH = 7;

/** Straight dashes, since a dashed circle takes several kilobytes in a PDF. */
const DASHED_RING_PATH =
  'M99 -15L99 15M81 60L60 81M15 99L-15 99M-60 81L-81 60M-99 15L-99 -15M-81 -60L-60 -81M-15 -99L15 -99M60 -81L81 -60';
const DASHED_RING_RADIUS = 100;

/** A circle for a hand and a rounded square for a foot, so that colour is not the only cue. */
export function buildMarkerOutline(
  limb: Limb,
  { x, y }: Point,
  radius: number,
  style: ShapeStyle,
): PlainShape {
  'worklet';
  if (isHand(limb)) return { kind: 'circle', x, y, radius, ...style };
  const side = radius * 1.84;
  return {
    kind: 'rect',
    x: x - side / 2,
    y: y - side / 2,
    width: side,
    height: side,
    cornerRadius: radius * 0.42,
    ...style,
  };
}

function defineLimbMarker(limb: Limb, isReleased: boolean): SymbolDefinition {
  const fill = limbColors[limb];
  const letters = { kind: 'text', text: limb, ...ORIGIN, fontSize: MARKER_FONT_SIZE } as const;
  const outlinedFill = { fill, stroke: wallColors.outline, strokeWidth: 3 };
  const shapes = isReleased
    ? [
        ...strokeWithOutline(buildMarkerOutline(limb, ORIGIN, MARKER_RADIUS, {}), fill, 2, 1),
        { ...letters, ...outlinedFill },
      ]
    : [
        buildMarkerOutline(limb, ORIGIN, MARKER_RADIUS, outlinedFill),
        { ...letters, fill: wallColors.outline },
      ];
  return { id: `${limb}${isReleased ? 'Released' : ''}Marker`, radius: MARKER_RADIUS + 4, shapes };
}

// In the order of LIMBS.
const PLACED_MARKERS = LIMBS.map((limb) => defineLimbMarker(limb, false));
const RELEASED_MARKERS = LIMBS.map((limb) => defineLimbMarker(limb, true));

/** The tag with a limb's letters. A released limb's is hollow. */
export function buildLimbMarker(
  limb: Limb,
  center: Point,
  isReleased: boolean,
  canvasPixelsPerScreenPoint: number,
): Shape {
  'worklet';
  return {
    kind: 'symbol',
    definition: (isReleased ? RELEASED_MARKERS : PLACED_MARKERS)[LIMBS.indexOf(limb)],
    matrix: getPlacementMatrix(center, canvasPixelsPerScreenPoint, 0),
  };
}

export function buildSelectedLimbRing(
  limb: Limb,
  center: Point,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const ring = buildMarkerOutline(
    limb,
    center,
    (MARKER_RADIUS + 2.5) * canvasPixelsPerScreenPoint,
    {},
  );
  return strokeWithOutline(ring, wallColors.foreground, 2.5, canvasPixelsPerScreenPoint);
}

export function buildPreviousPositionMarker(
  limb: Limb,
  ring: CircleShape,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  return strokeWithOutline(
    {
      kind: 'path',
      pathData: DASHED_RING_PATH,
      x: ring.x,
      y: ring.y,
      scale: ring.radius / DASHED_RING_RADIUS,
      rotation: 0,
    },
    limbColors[limb],
    2,
    canvasPixelsPerScreenPoint,
  );
}

/** An arrow between the edges of two rings; nothing if they are too close for one. */
export function buildMoveArrow(
  limb: Limb,
  from: CircleShape,
  to: CircleShape,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const startGap = from.radius + 4 * canvasPixelsPerScreenPoint;
  const endGap = to.radius + 6 * canvasPixelsPerScreenPoint;
  const headLength = ARROW_HEAD_LENGTH * canvasPixelsPerScreenPoint;
  if (getDistance(from, to) < startGap + endGap + headLength) return [];

  const direction = getDirection(from, to);
  const normal = { x: -direction.y, y: direction.x };
  const tip = translatePoint(to, direction, -endGap);
  const headBase = translatePoint(tip, direction, -headLength);
  const lines = [
    [translatePoint(from, direction, startGap), tip],
    [
      translatePoint(headBase, normal, headLength * 0.7),
      tip,
      translatePoint(headBase, normal, -headLength * 0.7),
    ],
  ];
  return strokeWithOutline(
    { kind: 'polylines', lines },
    limbColors[limb],
    2.5,
    canvasPixelsPerScreenPoint,
  );
}
