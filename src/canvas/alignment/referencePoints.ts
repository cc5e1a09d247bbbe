import {
  clamp,
  getDirection,
  getDistance,
  interpolatePoint,
  toNormalizedPoint,
  toPixelPoint,
  translatePoint,
} from '@/domain/geometry';
import { projectPixelPoint, solveProjection } from '@/domain/projection';
import type { Hold, PhotoAlignment, Point, Size } from '@/domain/types';

// As fractions of the photo's diagonal.
const MIN_POINT_DISTANCE = 0.05;
const MIN_TRIANGLE_HEIGHT = 0.02;

// Normalised.
const MIN_INITIAL_SPAN = 0.3;
const INITIAL_MARGIN = 0.06;
const SIDE_POINT_DISTANCE = 0.3;

const TRIANGLES = [
  [0, 1, 2],
  [0, 1, 3],
  [0, 2, 3],
  [1, 2, 3],
];

export type AlignmentProblem = 'tooClose' | 'collinear' | 'crossed';

/** Starts on the highest and lowest holds, which are easy to find again on the new photo. */
export function createInitialAlignment(holds: Hold[]): PhotoAlignment {
  const points = holds.map(({ x, y }) => ({ x, y })).sort((a, b) => a.y - b.y);
  const [highest, lowest] = [points.at(0), points.at(-1)];
  const fromPoints =
    highest && lowest && getDistance(highest, lowest) >= MIN_INITIAL_SPAN
      ? [highest, lowest]
      : [
          { x: 0.5, y: 0.1 },
          { x: 0.5, y: 0.9 },
        ];
  return { fromPoints, toPoints: fromPoints };
}

function clampToMargin({ x, y }: Point): Point {
  return {
    x: clamp(x, INITIAL_MARGIN, 1 - INITIAL_MARGIN),
    y: clamp(y, INITIAL_MARGIN, 1 - INITIAL_MARGIN),
  };
}

/** The triangle's smallest height, negative if its corners run anticlockwise. */
function getSignedHeight([a, b, c]: Point[]): number {
  const doubleArea = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  return doubleArea / Math.max(getDistance(a, b), getDistance(b, c), getDistance(c, a));
}

function toDiagonalUnits(points: Point[], { width, height }: Size): Point[] {
  const diagonal = Math.hypot(width, height);
  return points.map((point) =>
    toPixelPoint(point, { width: width / diagonal, height: height / diagonal }),
  );
}

function hasClosePair(points: Point[]): boolean {
  return points.some((point, index) =>
    points.slice(index + 1).some((other) => getDistance(point, other) < MIN_POINT_DISTANCE),
  );
}

export function findAlignmentProblem(
  alignment: PhotoAlignment,
  fromSize: Size,
  toSize: Size,
): AlignmentProblem | null {
  const pointSets = [
    toDiagonalUnits(alignment.fromPoints, fromSize),
    toDiagonalUnits(alignment.toPoints, toSize),
  ];
  if (pointSets.some(hasClosePair)) return 'tooClose';
  if (alignment.fromPoints.length === 2) return null;

  const [fromHeights, toHeights] = pointSets.map((points) =>
    TRIANGLES.map((corners) => getSignedHeight(corners.map((index) => points[index]))),
  );
  if ([...fromHeights, ...toHeights].some((height) => Math.abs(height) < MIN_TRIANGLE_HEIGHT)) {
    return 'collinear';
  }
  // No viewpoint in front of the wall can mirror a triangle on it.
  return fromHeights.some((height, index) => height * toHeights[index] < 0) ? 'crossed' : null;
}

/** Adds a pair on each side of the first two, at the position that their similarity transform predicts. */
export function addPerspectivePoints(
  alignment: PhotoAlignment,
  fromSize: Size,
  toSize: Size,
): PhotoAlignment {
  const [first, second] = alignment.fromPoints;
  const { x, y } = getDirection(first, second);
  const sidePoints = [1, -1].map((side) =>
    clampToMargin(
      translatePoint(
        interpolatePoint(first, second, 0.5),
        { x: -y, y: x },
        side * SIDE_POINT_DISTANCE,
      ),
    ),
  );
  const projection = solveProjection(alignment, fromSize, toSize);
  const projectedPoints = findAlignmentProblem(alignment, fromSize, toSize)
    ? sidePoints
    : sidePoints.map((point) =>
        clampToMargin(
          toNormalizedPoint(projectPixelPoint(projection, toPixelPoint(point, fromSize)), toSize),
        ),
      );
  return {
    fromPoints: [first, second, ...sidePoints],
    toPoints: [...alignment.toPoints, ...projectedPoints],
  };
}

export function removePerspectivePoints({ fromPoints, toPoints }: PhotoAlignment): PhotoAlignment {
  return { fromPoints: fromPoints.slice(0, 2), toPoints: toPoints.slice(0, 2) };
}
