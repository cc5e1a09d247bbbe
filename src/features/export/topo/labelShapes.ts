import { buildMarkerOutline } from '@/canvas/shapes/markerShapes';
import { strokeWithOutline } from '@/canvas/shapes/outline';
import { layOutText } from '@/canvas/shapes/textLayout';
import { buildUserText } from '@/canvas/shapes/textShapes';
import type { Shape } from '@/canvas/shapes/types';
import { clamp, getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { getLimbSide } from '@/domain/pose';
import { findMinimum } from '@/domain/statistics';
import type { Point, Rect } from '@/domain/types';
import { limbColors, wallColors } from '@/theme/colors';

import type { LabelRequest } from './labelPlacement';
import type { MoveNumber, NumberGroup, TopoTag } from './moveLabels';

// Labels are designed in these points. A `scale` is canvas pixels per such point.
export const NUMBER_SIZE = 26;
const MARKER_RADIUS = 11.5;
/** By the number's count of digits, less one. */
const FONT_SIZES = [17, 15.5, 12.5];
const MAX_COLUMN_COUNT = 4;
const LEADER_WIDTH = 2;
const TAG_FONT_SIZE = 13;
const TAG_PADDING = { width: 8, height: 7 };
const TAG_TARGET_RADIUS = 11;
/** A section's name stands clear of the numbers, at the end of a dashed line. */
const SECTION_DISTANCE = 110;

export interface Label extends LabelRequest {
  /** `leader` ties the label to its target, and is drawn under every label. */
  buildShapes: (rect: Rect) => { leader: Shape[]; body: Shape[] };
}

/** A left limb has a white rim, which tells it apart without colour. A release is hollow. */
export function buildNumberMarker(
  { limb, isRelease }: Omit<MoveNumber, 'moveNumber'>,
  center: Point,
  radius: number,
): Shape {
  const rimColor = getLimbSide(limb) < 0 ? wallColors.foreground : wallColors.outline;
  const [fill, stroke] = isRelease
    ? [wallColors.outline, limbColors[limb]]
    : [limbColors[limb], rimColor];
  return buildMarkerOutline(limb, center, radius, { fill, stroke, strokeWidth: radius / 4 });
}

function buildNumberShapes(number: MoveNumber, center: Point, scale: number): Shape[] {
  const text = String(number.moveNumber);
  const fill = number.isRelease ? limbColors[number.limb] : wallColors.outline;
  return [
    buildNumberMarker(number, center, MARKER_RADIUS * scale),
    { kind: 'text', text, ...center, fontSize: FONT_SIZES[text.length - 1] * scale, fill },
  ];
}

export function createNumberLabel(
  { contact, numbers, direction }: NumberGroup,
  ringRadius: number,
  scale: number,
): Label {
  const size = NUMBER_SIZE * scale;
  const columnCount = Math.min(numbers.length, MAX_COLUMN_COUNT);
  return {
    target: { ...contact, radius: ringRadius },
    direction,
    width: columnCount * size,
    height: Math.ceil(numbers.length / columnCount) * size,
    buildShapes({ x, y }) {
      const centers = numbers.map((_, index) => ({
        x: x + ((index % columnCount) + 0.5) * size,
        y: y + (Math.floor(index / columnCount) + 0.5) * size,
      }));
      const end = findMinimum(centers, (center) => getDistance(center, contact)) ?? contact;
      const lines = [[translatePoint(contact, getDirection(contact, end), ringRadius), end]];
      return {
        leader: strokeWithOutline(
          { kind: 'polylines', lines },
          wallColors.foreground,
          LEADER_WIDTH,
          scale,
        ),
        body: numbers.flatMap((number, index) => buildNumberShapes(number, centers[index], scale)),
      };
    },
  };
}

export function createTagLabel(
  { text, color, point, isSection }: TopoTag,
  crop: Rect,
  scale: number,
): Label {
  const block = layOutText(text, point, TAG_FONT_SIZE * scale, crop);
  const width = block.width + TAG_PADDING.width * scale;
  const height = block.height + TAG_PADDING.height * scale;
  const radius = (isSection ? SECTION_DISTANCE : TAG_TARGET_RADIUS) * scale;
  const [fill, textColor] = isSection ? [wallColors.outline, color] : [color, wallColors.outline];
  return {
    target: { ...point, radius },
    direction: { x: isSection ? -1 : 1, y: 0 },
    width,
    height,
    buildShapes(rect) {
      const center = { x: rect.x + width / 2, y: rect.y + height / 2 };
      const end = {
        x: clamp(point.x, rect.x + height / 4, rect.x + width - height / 4),
        y: center.y,
      };
      const start = isSection
        ? point
        : translatePoint(point, getDirection(point, end), radius * 0.7);
      const dashLength = isSection ? 4 * scale : undefined;
      return {
        leader: strokeWithOutline(
          { kind: 'polylines', lines: [[start, end]], dashLength },
          color,
          1.25,
          scale,
        ),
        body: [
          {
            kind: 'rect',
            ...rect,
            cornerRadius: 6 * scale,
            fill,
            stroke: textColor,
            strokeWidth: 2 * scale,
          },
          ...buildUserText({ ...block, ...center }).map((line) => ({
            ...line,
            fill: textColor,
            stroke: undefined,
          })),
        ],
      };
    },
  };
}
