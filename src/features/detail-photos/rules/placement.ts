import {
  getPixelCorners,
  getPlacedFraction,
  isOnDetailPhoto,
  PLACED_FRACTION_RANGE,
} from '@/domain/detailPhotos';
import {
  clamp,
  clampToCanvas,
  getCenter,
  getCorners,
  getDistance,
  interpolatePoint,
  toNormalizedPoint,
  toPixelPoint,
} from '@/domain/geometry';
import { projectPixelPoint, solveProjection } from '@/domain/projection';
import type { PhotoAlignment, Point, Rect, Size } from '@/domain/types';
import { getFitScale } from '@/domain/viewport';

/** Of the part of the canvas that is in view. */
const INITIAL_FRACTION = 0.5;
/** In screen points. */
const CORNER_TOUCH_RADIUS = 26;

/** What a finger moves: a corner scales and rotates the photo about its centre. */
export type PlacementTarget = 'corner' | 'photo' | 'wall';

/** Upright, in the middle of `visibleArea`, which is in canvas pixels. */
export function getInitialCorners(photoSize: Size, visibleArea: Rect, canvasSize: Size): Point[] {
  const scale =
    INITIAL_FRACTION *
    Math.min(getFitScale(photoSize, visibleArea), getFitScale(photoSize, canvasSize));
  const [width, height] = [photoSize.width * scale, photoSize.height * scale];
  const { x, y } = getCenter(visibleArea);
  return getCorners({ x: x - width / 2, y: y - height / 2, width, height }).map((corner) =>
    toNormalizedPoint(corner, canvasSize),
  );
}

/**
 * The corners of a photo that `alignment` maps the canvas to. Null if the photo is taken at such
 * an angle that a corner falls far from the canvas.
 */
export function getAlignedCorners(
  { fromPoints, toPoints }: PhotoAlignment,
  canvasSize: Size,
  photoSize: Size,
): Point[] | null {
  const projection = solveProjection(
    { fromPoints: toPoints, toPoints: fromPoints },
    photoSize,
    canvasSize,
  );
  const corners = getCorners({ x: 0, y: 0, ...photoSize }).map((corner) =>
    toNormalizedPoint(projectPixelPoint(projection, corner), canvasSize),
  );
  return getPlacedFraction({ corners }, canvasSize) <= PLACED_FRACTION_RANGE.max ? corners : null;
}

function getPlacementCenter(corners: Point[]): Point {
  'worklet';
  return interpolatePoint(corners[0], corners[2], 0.5);
}

export function findPlacementTarget(
  corners: Point[],
  pixelPoint: Point,
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): PlacementTarget {
  'worklet';
  const cornerDistance = Math.min(
    ...getPixelCorners({ corners }, canvasSize).map((corner) => getDistance(corner, pixelPoint)),
  );
  const centerDistance = getDistance(
    toPixelPoint(getPlacementCenter(corners), canvasSize),
    pixelPoint,
  );
  const touchRadius = CORNER_TOUCH_RADIUS * canvasPixelsPerScreenPoint;
  // A photo that is smaller than a fingertip can still be dragged.
  if (centerDistance <= touchRadius / 2) return 'photo';
  if (cornerDistance <= Math.min(touchRadius, centerDistance)) return 'corner';
  return isOnDetailPhoto({ corners }, toNormalizedPoint(pixelPoint, canvasSize)) ? 'photo' : 'wall';
}

/** `offset` is normalised. The photo's centre stays on the canvas. */
export function translateCorners(corners: Point[], offset: Point): Point[] {
  'worklet';
  const from = getPlacementCenter(corners);
  const to = clampToCanvas({ x: from.x + offset.x, y: from.y + offset.y });
  return corners.map(({ x, y }) => ({ x: x + to.x - from.x, y: y + to.y - from.y }));
}

/** Scales by `factor`, within PLACED_FRACTION_RANGE, and rotates clockwise about `pixelPivot`. */
export function transformCorners(
  corners: Point[],
  canvasSize: Size,
  pixelPivot: Point,
  factor: number,
  radians: number,
): Point[] {
  'worklet';
  const fraction = getPlacedFraction({ corners }, canvasSize);
  const scale =
    clamp(fraction * factor, PLACED_FRACTION_RANGE.min, PLACED_FRACTION_RANGE.max) / fraction;
  const scaledCos = scale * Math.cos(radians);
  const scaledSin = scale * Math.sin(radians);
  const transformedCorners = getPixelCorners({ corners }, canvasSize).map((corner) => {
    const x = corner.x - pixelPivot.x;
    const y = corner.y - pixelPivot.y;
    return toNormalizedPoint(
      {
        x: pixelPivot.x + x * scaledCos - y * scaledSin,
        y: pixelPivot.y + x * scaledSin + y * scaledCos,
      },
      canvasSize,
    );
  });
  return translateCorners(transformedCorners, { x: 0, y: 0 });
}

/** Scales and rotates about the centre, so that the canvas pixel `from` moves to `to`. */
export function dragCorner(corners: Point[], canvasSize: Size, from: Point, to: Point): Point[] {
  'worklet';
  const center = toPixelPoint(getPlacementCenter(corners), canvasSize);
  const fromDistance = getDistance(center, from);
  if (fromDistance === 0) return corners;
  const radians =
    Math.atan2(to.y - center.y, to.x - center.x) - Math.atan2(from.y - center.y, from.x - center.x);
  return transformCorners(
    corners,
    canvasSize,
    center,
    getDistance(center, to) / fromDistance,
    radians,
  );
}
