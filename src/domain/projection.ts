import { toNormalizedPoint, toPixelPoint } from './geometry';
import type { PhotoAlignment, Point, Size } from './types';

/** A row-major 3 × 3 matrix from the old photo's pixels to the new photo's. */
export type Projection = number[];

/** Keeps a point beyond the horizon finite and on its own side of the photo. */
const MIN_HOMOGENEOUS_WEIGHT = 1e-9;

function solveSimilarity([from0, from1]: Point[], [to0, to1]: Point[]): Projection {
  'worklet';
  const from = { x: from1.x - from0.x, y: from1.y - from0.y };
  const to = { x: to1.x - to0.x, y: to1.y - to0.y };
  const squaredLength = from.x ** 2 + from.y ** 2;
  const scaledCos = (from.x * to.x + from.y * to.y) / squaredLength;
  const scaledSin = (from.x * to.y - from.y * to.x) / squaredLength;
  // prettier-ignore
  return [
    scaledCos, -scaledSin, to0.x - scaledCos * from0.x + scaledSin * from0.y,
    scaledSin, scaledCos, to0.y - scaledSin * from0.x - scaledCos * from0.y,
    0, 0, 1,
  ];
}

/** Gauss-Jordan elimination with partial pivoting. Each row ends with its right-hand side. */
export function solveLinearSystem(augmentedRows: number[][]): number[] {
  'worklet';
  let rows = augmentedRows;
  for (let column = 0; column < rows.length; column += 1) {
    const unsolvedRows = rows
      .slice(column)
      .sort((a, b) => Math.abs(b[column]) - Math.abs(a[column]));
    const pivotRow = unsolvedRows[0].map((value) => value / unsolvedRows[0][column]);
    rows = [...rows.slice(0, column), ...unsolvedRows].map((row, rowIndex) =>
      rowIndex === column
        ? pivotRow
        : row.map((value, index) => value - row[column] * pivotRow[index]),
    );
  }
  return rows.map((row) => row[rows.length]);
}

/**
 * The direct linear transform for four point pairs. The weight is fixed at 1 at the first
 * reference point, which is on the wall; the photo's origin could lie beyond the horizon.
 */
function solveHomography(fromPoints: Point[], toPoints: Point[]): Projection {
  'worklet';
  const pairRows = fromPoints.flatMap(({ x, y }, index) => {
    const to = toPoints[index];
    return [
      [x, y, 1, 0, 0, 0, -to.x * x, -to.x * y, -to.x, 0],
      [0, 0, 0, x, y, 1, -to.y * x, -to.y * y, -to.y, 0],
    ];
  });
  const weightRow = [0, 0, 0, 0, 0, 0, fromPoints[0].x, fromPoints[0].y, 1, 1];
  return solveLinearSystem([...pairRows, weightRow]);
}

/** Solves in pixels: in normalised coordinates, a change of aspect ratio would shear the wall. */
export function solveProjection(
  alignment: PhotoAlignment,
  fromSize: Size,
  toSize: Size,
): Projection {
  'worklet';
  const fromPoints = alignment.fromPoints.map((point) => toPixelPoint(point, fromSize));
  const toPoints = alignment.toPoints.map((point) => toPixelPoint(point, toSize));
  return fromPoints.length === 2
    ? solveSimilarity(fromPoints, toPoints)
    : solveHomography(fromPoints, toPoints);
}

export function projectPixelPoint(matrix: Projection, { x, y }: Point): Point {
  'worklet';
  const weight = Math.max(matrix[6] * x + matrix[7] * y + matrix[8], MIN_HOMOGENEOUS_WEIGHT);
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

export function projectNormalizedPoint(
  projection: Projection,
  point: Point,
  fromSize: Size,
  toSize: Size,
): Point {
  return toNormalizedPoint(projectPixelPoint(projection, toPixelPoint(point, fromSize)), toSize);
}

/** The scale and clockwise rotation of the similarity closest to the projection at one pixel. */
export function getLocalSimilarity(
  projection: Projection,
  { x, y }: Point,
): { scale: number; degrees: number } {
  'worklet';
  const center = projectPixelPoint(projection, { x, y });
  const right = projectPixelPoint(projection, { x: x + 1, y });
  const below = projectPixelPoint(projection, { x, y: y + 1 });
  const scaledCos = (right.x - center.x + below.y - center.y) / 2;
  const scaledSin = (right.y - center.y - (below.x - center.x)) / 2;
  return {
    scale: Math.hypot(scaledCos, scaledSin),
    degrees: (Math.atan2(scaledSin, scaledCos) * 180) / Math.PI,
  };
}

/** Scales about the origin, then translates by `offset`. */
export function createScaling(scale: number, offset: Point = { x: 0, y: 0 }): Projection {
  return [scale, 0, offset.x, 0, scale, offset.y, 0, 0, 1];
}

/** The projection that applies each of `projections` in turn. */
export function composeProjections(...projections: Projection[]): Projection {
  return projections.reduce((first, second) =>
    first.map((_, index) => {
      const column = index % 3;
      const [a, b, c] = second.slice(index - column);
      return a * first[column] + b * first[column + 3] + c * first[column + 6];
    }),
  );
}

export function invertProjection([a, b, c, d, e, f, g, h, i]: Projection): Projection {
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}
