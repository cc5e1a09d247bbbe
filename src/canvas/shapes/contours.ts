import { getDirection } from '@/domain/geometry';
import type { Point } from '@/domain/types';

import { PATH_VERBS, type PathCommand } from './types';

const [MOVE, QUADRATIC, CUBIC] = [...'MQC'].map((letter) => PATH_VERBS.indexOf(letter));

/** A cubic curve with control points at this multiple of the radius approximates a semicircle. */
const CAP_CONTROL = 4 / 3;

/** One side of a capsule and the cap after it. (x, y) is the unit vector along the capsule. */
function buildHalfCapsule(
  bulge: Point,
  bulgeRadius: number,
  end: Point,
  endRadius: number,
  { x, y }: Point,
): PathCommand[] {
  'worklet';
  const acrossX = y * endRadius;
  const acrossY = -x * endRadius;
  const capX = end.x + CAP_CONTROL * x * endRadius;
  const capY = end.y + CAP_CONTROL * y * endRadius;
  return [
    [
      QUADRATIC,
      bulge.x + y * bulgeRadius,
      bulge.y - x * bulgeRadius,
      end.x + acrossX,
      end.y + acrossY,
    ],
    [
      CUBIC,
      capX + acrossX,
      capY + acrossY,
      capX - acrossX,
      capY - acrossY,
      end.x - acrossX,
      end.y - acrossY,
    ],
  ];
}

/** A tapered capsule. `radii` are those at `from`, at a control point near it, and at `to`. */
export function buildCapsule(from: Point, to: Point, radii: number[]): PathCommand[] {
  'worklet';
  const [fromRadius, bulgeRadius, toRadius] = radii;
  const { x, y } = getDirection(from, to);
  const bulge = { x: from.x * 0.65 + to.x * 0.35, y: from.y * 0.65 + to.y * 0.35 };
  return [[MOVE, from.x + y * fromRadius, from.y - x * fromRadius]].concat(
    buildHalfCapsule(bulge, bulgeRadius, to, toRadius, { x, y }),
    buildHalfCapsule(bulge, bulgeRadius, from, fromRadius, { x: -x, y: -y }),
  );
}
