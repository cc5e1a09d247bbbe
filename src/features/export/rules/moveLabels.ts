import { buildMarkerOutline } from '@/canvas/shapes/markerShapes';
import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Shape } from '@/canvas/shapes/types';
import { getDistance } from '@/domain/geometry';
import type { Limb, Point, Rect } from '@/domain/types';
import { limbColors, wallColors } from '@/theme/colors';

import { placeLabels } from './labelPlacement';
import type { RouteGeometry } from './routeGeometry';

/** A label is designed at this size in points, with a gap around its marker, and then scaled. */
const LABEL_SIZE = 26;
const MARKER_RADIUS = 11.5;
/** By the number's count of digits, less one. */
const FONT_SIZES = [16, 14.5, 11.5];

export const CLIP_COLOR = wallColors.foreground;

export interface MoveLabel {
  moveNumber: number;
  /** Null for a clip. */
  limb: Limb | null;
  isRelease: boolean;
  /** In canvas pixels: where the limb goes, what it lets go of, or the protection. */
  target: Point;
}

/** A release is labelled only if its move does nothing else. */
export function getMoveLabels({ transitions, clipPointsByMove }: RouteGeometry): MoveLabel[] {
  return transitions.flatMap(({ from, to }, moveIndex) => {
    const moveNumber = moveIndex + 1;
    const labels = to.changedLimbs.flatMap((limb): MoveLabel[] => {
      const target = to.contacts[limb] ?? from.contacts[limb];
      return target ? [{ moveNumber, limb, isRelease: !to.contacts[limb], target }] : [];
    });
    const clipPoint = clipPointsByMove[moveIndex];
    if (clipPoint) labels.push({ moveNumber, limb: null, isRelease: false, target: clipPoint });
    const placements = labels.filter(({ isRelease }) => !isRelease);
    return placements.length > 0 ? placements : labels;
  });
}

function getLabelColor({ limb }: MoveLabel): string {
  return limb ? limbColors[limb] : CLIP_COLOR;
}

/** A release is hollow, as its marker is on the wall. */
function buildNumberShapes(label: MoveLabel, center: Point, scale: number): Shape[] {
  const { limb, isRelease } = label;
  const text = String(label.moveNumber);
  const radius = MARKER_RADIUS * scale;
  const fill = isRelease ? wallColors.outline : getLabelColor(label);
  const stroke = isRelease ? getLabelColor(label) : wallColors.outline;
  const style = { fill, stroke, strokeWidth: 2.5 * scale };
  return [
    limb
      ? buildMarkerOutline(limb, center, radius, style)
      : { kind: 'circle', ...center, radius, ...style },
    { kind: 'text', text, ...center, fontSize: FONT_SIZES[text.length - 1] * scale, fill: stroke },
  ];
}

/** Joins a label to its target, unless it covers it. */
function buildLeaderShapes(label: MoveLabel, center: Point, scale: number): Shape[] {
  const { x, y } = label.target;
  if (getDistance(center, label.target) <= MARKER_RADIUS * scale) return [];
  const color = getLabelColor(label);
  return [
    ...strokeWithOutline({ kind: 'polylines', lines: [[{ x, y }, center]] }, color, 1.75, scale),
    { kind: 'circle', x, y, radius: 2.5 * scale, fill: color },
  ];
}

/** The number of each move, on or beside its hold, inside `crop`. */
export function buildMoveLabelShapes(
  route: RouteGeometry,
  crop: Rect,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const labels = getMoveLabels(route);
  const targets = labels.map(({ target }) => target);
  const { centers, labelSize } = placeLabels(
    targets,
    crop,
    LABEL_SIZE * canvasPixelsPerScreenPoint,
  );
  const scale = labelSize / LABEL_SIZE;
  return [
    ...labels.flatMap((label, index) => buildLeaderShapes(label, centers[index], scale)),
    ...labels.flatMap((label, index) => buildNumberShapes(label, centers[index], scale)),
  ];
}
