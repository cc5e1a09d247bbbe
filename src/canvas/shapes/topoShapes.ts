import type { ProtectionWall } from '@/domain/clips';
import { getDistance, interpolatePoint } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';
import { climbing } from '@/strings/climbing';
import { wallColors } from '@/theme/colors';

import { buildProtectionShapes } from './annotationShapes';
import { strokeWithOutline } from './outline';
import type { PoseSequence } from './poseFrames';
import { layOutText } from './textLayout';
import { buildUserText } from './textShapes';
import type { Shape } from './types';

// In screen points.
const LINE_WIDTH = 3;
const CLIP_LINE_WIDTH = 1;
const REST_RADIUS = 7;
const SECTION_FONT_SIZE = 12;
const SECTION_TICK_LENGTH = 30;

const SMOOTHING_PASS_COUNT = 2;
/** Consecutive sections alternate between these. */
const LINE_COLORS = [wallColors.highlight, wallColors.foreground];
export const REST_COLOR = wallColors.completedStep;

/** Moves each point halfway to the middle of its neighbours. A point that lacks one stays. */
function averageWithNeighbors(points: (Point | undefined)[]): (Point | undefined)[] {
  return points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!point || !previous || !next) return point;
    return interpolatePoint(point, interpolatePoint(previous, next, 0.5), 0.5);
  });
}

/**
 * For each move, in canvas pixels: the point between the hands, or else between the feet.
 * Undefined for a move with no contact.
 */
export function getContactMidpoints({ contactsByMove }: PoseSequence): (Point | undefined)[] {
  return contactsByMove.map(({ LH, RH, LF, RF }) => {
    const [left, right] = LH || RH ? [LH, RH] : [LF, RF];
    return left && right ? interpolatePoint(left, right, 0.5) : (left ?? right);
  });
}

/** Where the line passes at each move. Without averaging, each match would draw a spike. */
export function getTopoPoints(sequence: PoseSequence): (Point | undefined)[] {
  return averageWithNeighbors(averageWithNeighbors(getContactMidpoints(sequence)));
}

/** Chaikin's corner cutting, which keeps both ends. */
function smoothLine(points: Point[]): Point[] {
  let line = points.filter((point, index) => !index || getDistance(points[index - 1], point) > 0);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT && line.length > 2; pass += 1) {
    const source = line;
    const innerPoints = source
      .slice(1)
      .flatMap((to, index) => [0.25, 0.75].map((t) => interpolatePoint(source[index], to, t)));
    line = [source[0], ...innerPoints, source[source.length - 1]];
  }
  return line;
}

function buildRestMarker({ x, y }: Point, canvasPixelsPerScreenPoint: number): Shape[] {
  const radius = REST_RADIUS * canvasPixelsPerScreenPoint;
  const style = { fill: REST_COLOR, stroke: wallColors.outline, strokeWidth: radius / 3 };
  const text = climbing.techniques.rest[0];
  return [
    { kind: 'circle', x, y, radius, ...style },
    { kind: 'text', text, x, y, fontSize: 1.6 * radius, fill: wallColors.outline },
  ];
}

interface SectionStart {
  name: string;
  point: Point;
}

/** Each name ends a tick on the line's left, or else on its right. It is omitted if neither has space. */
function buildSectionLabels(
  starts: SectionStart[],
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const fontSize = SECTION_FONT_SIZE * canvasPixelsPerScreenPoint;
  const tickLength = SECTION_TICK_LENGTH * canvasPixelsPerScreenPoint;
  let previousTop = Infinity;
  return [...starts]
    .sort((a, b) => b.point.y - a.point.y)
    .flatMap(({ name, point }) => {
      const { width, height } = layOutText(name, point, fontSize, canvasSize);
      const side = point.x > tickLength + width ? -1 : 1;
      if (side === 1 && point.x + tickLength + width / 2 > canvasSize.width) return [];
      // A name moves up to clear the one below it.
      const y = Math.min(point.y, previousTop - height / 2);
      previousTop = y - height / 2;
      const tickEnd = { x: point.x + side * tickLength, y };
      const center = { x: tickEnd.x + (side * (width + fontSize / 2)) / 2, y };
      return [
        ...strokeWithOutline(
          { kind: 'polylines', lines: [[point, tickEnd]] },
          wallColors.foreground,
          CLIP_LINE_WIDTH,
          canvasPixelsPerScreenPoint,
        ),
        ...buildUserText(layOutText(name, center, fontSize, canvasSize)),
      ];
    });
}

/** A beta as a guidebook draws it: its line, sections, rests and numbered clips. */
export function buildTopoShapes(
  wall: ProtectionWall,
  sequence: PoseSequence,
  canvasPixelsPerScreenPoint: number,
  { omitSectionNames = false } = {},
): Shape[] {
  const sectionLines: Point[][] = [[]];
  const sectionStarts: SectionStart[] = [];
  const clipLines: Point[][] = [];
  const restPoints: Point[] = [];
  let currentSectionName: string | null = null;
  getTopoPoints(sequence).forEach((point, moveIndex) => {
    if (!point) return;
    const { move, sectionName } = sequence.steps[moveIndex];
    const line = sectionLines[sectionLines.length - 1];
    line.push(point);
    if (sectionName !== null && (move.sectionName !== null || sectionName !== currentSectionName)) {
      sectionStarts.push({ name: sectionName, point });
      if (line.length > 1) sectionLines.push([point]);
    }
    currentSectionName = sectionName;
    const clipPoint = sequence.clipPointsByMove[moveIndex];
    if (clipPoint) clipLines.push([point, clipPoint]);
    if (move.technique === 'rest') restPoints.push(point);
  });

  const strokeLines = (lines: Point[][], color: string, width: number): Shape[] =>
    strokeWithOutline({ kind: 'polylines', lines }, color, width, canvasPixelsPerScreenPoint);
  const clippedProtection = new Set(sequence.steps.flatMap(({ clip }) => clip?.protection ?? []));
  return [
    ...clipLines.flatMap((line) => strokeLines([line], wallColors.protection, CLIP_LINE_WIDTH)),
    ...sectionLines
      .map(smoothLine)
      .filter((line) => line.length > 1)
      .flatMap((line, index) =>
        strokeLines([line], LINE_COLORS[index % LINE_COLORS.length], LINE_WIDTH),
      ),
    ...buildSectionLabels(
      omitSectionNames ? [] : sectionStarts,
      sequence.canvasSize,
      canvasPixelsPerScreenPoint,
    ),
    ...[...clippedProtection].flatMap((protection) =>
      buildProtectionShapes(wall, protection, canvasPixelsPerScreenPoint),
    ),
    ...restPoints.flatMap((point) => buildRestMarker(point, canvasPixelsPerScreenPoint)),
  ];
}
