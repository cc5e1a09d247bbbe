import { getDistance, getSignedArea, isOnCanvas, toPixelPoint } from '@/domain/geometry';
import { invertProjection, projectNormalizedPoint, solveProjection } from '@/domain/projection';
import type { Hold, PhotoAlignment, Point, Size } from '@/domain/types';

// As fractions of the photo's diagonal.
const MIN_POINT_DISTANCE = 0.05;
const MIN_TRIANGLE_HEIGHT = 0.02;

// Normalised.
const MIN_INITIAL_SPAN = 0.3;
const GRID_MARGIN = 0.1;

const GRID_SIZE = 7;

const TRIANGLES = [
  [0, 1, 2],
  [0, 1, 3],
  [0, 2, 3],
  [1, 2, 3],
];

interface PointPair {
  from: Point;
  to: Point;
}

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

/** The triangle's smallest height, negative if its corners run anticlockwise. */
function getSignedHeight([a, b, c]: Point[]): number {
  const base = Math.max(getDistance(a, b), getDistance(b, c), getDistance(c, a));
  return base === 0 ? 0 : getSignedArea(a, b, c) / base;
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

function listGridPoints(): Point[] {
  const coordinates = Array.from(
    { length: GRID_SIZE },
    (_, index) => GRID_MARGIN + (index * (1 - 2 * GRID_MARGIN)) / (GRID_SIZE - 1),
  );
  return coordinates.flatMap((y) => coordinates.map((x) => ({ x, y })));
}

/** Pairs on a grid over each photo that `alignment` maps to each other, and that are inside both. */
function listCandidatePairs(alignment: PhotoAlignment, fromSize: Size, toSize: Size): PointPair[] {
  const gridPoints = listGridPoints();
  const projection = solveProjection(alignment, fromSize, toSize);
  const inverse = invertProjection(projection);
  const pairs = [
    ...gridPoints.map((from) => ({
      from,
      to: projectNormalizedPoint(projection, from, fromSize, toSize),
    })),
    ...gridPoints.map((to) => ({
      from: projectNormalizedPoint(inverse, to, toSize, fromSize),
      to,
    })),
  ].filter(({ from, to }) => isOnCanvas(from) && isOnCanvas(to));
  // There are none if the first two points coincide, or leave the photos no overlap.
  return pairs.length > 0 ? pairs : gridPoints.map((point) => ({ from: point, to: point }));
}

/** Adds two well-spread pairs that agree with the first two, so that the projection is unchanged. */
export function addPerspectivePoints(
  alignment: PhotoAlignment,
  fromSize: Size,
  toSize: Size,
): PhotoAlignment {
  const candidates = listCandidatePairs(alignment, fromSize, toSize);
  const fromPoints = [...alignment.fromPoints];
  const toPoints = [...alignment.toPoints];
  while (fromPoints.length < 4) {
    const edges = fromPoints.flatMap((a, index) => fromPoints.slice(index + 1).map((b) => [a, b]));
    const minHeights = candidates.map(({ from }) =>
      Math.min(
        ...edges.map((edge) =>
          Math.abs(getSignedHeight(toDiagonalUnits([...edge, from], fromSize))),
        ),
      ),
    );
    const { from, to } = candidates[minHeights.indexOf(Math.max(...minHeights))];
    fromPoints.push(from);
    toPoints.push(to);
  }
  return { fromPoints, toPoints };
}

export function removePerspectivePoints({ fromPoints, toPoints }: PhotoAlignment): PhotoAlignment {
  return { fromPoints: fromPoints.slice(0, 2), toPoints: toPoints.slice(0, 2) };
}
