import { getDirection } from '@/domain/geometry';
import type { Point } from '@/domain/types';

// These build closed contours of SVG path data, with integer coordinates.

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x)} ${Math.round(y)} `;
}

/** A cubic curve with control points at this multiple of the radius approximates a semicircle. */
const CAP_CONTROL = 4 / 3;

/** A tapered capsule. `radii` are those at `from`, at a control point near it, and at `to`. */
export function buildCapsule(from: Point, to: Point, radii: number[]): string {
  'worklet';
  const [start, middle, end] = radii;
  const { x, y } = getDirection(from, to);
  const center = { x: from.x * 0.65 + to.x * 0.35, y: from.y * 0.65 + to.y * 0.35 };
  const formatOffset = (origin: Point, along: number, across: number): string =>
    formatPoint(origin.x + x * along - y * across, origin.y + y * along + x * across);
  const first = formatOffset(from, 0, -start);
  return (
    `M${first}Q${formatOffset(center, 0, -middle)}${formatOffset(to, 0, -end)}` +
    `C${formatOffset(to, CAP_CONTROL * end, -end)}${formatOffset(to, CAP_CONTROL * end, end)}${formatOffset(to, 0, end)}` +
    `Q${formatOffset(center, 0, middle)}${formatOffset(from, 0, start)}` +
    `C${formatOffset(from, -CAP_CONTROL * start, start)}${formatOffset(from, -CAP_CONTROL * start, -start)}${first}Z`
  );
}
