import {
  getBounds,
  getCanvasSize,
  getCorners,
  getDistance,
  getSignedArea,
  toPixelPoint,
  UNIT_RECT,
} from './geometry';
import { type Projection, solveProjection } from './projection';
import type { Climb, ClimbCanvas, DetailPhoto, Point, Rect, Size } from './types';
import { MAX_ZOOM } from './viewport';

/** In multiples of the zoom at which a detail photo about fills the view. */
const MAX_DETAIL_MAGNIFICATION = 5;
/** Of a placed photo's longest edge, as a fraction of the canvas's longer side. */
export const PLACED_FRACTION_RANGE = { min: 0.02, max: 2 } as const;

export type DetailWall = ClimbCanvas & Pick<Climb, 'detailPhotos'>;
type Placement = Pick<DetailPhoto, 'corners'>;

export function getPixelCorners({ corners }: Placement, canvasSize: Size): Point[] {
  'worklet';
  return corners.map((corner) => toPixelPoint(corner, canvasSize));
}

export function getPixelBounds(photo: Placement, canvasSize: Size): Rect {
  return getBounds(getPixelCorners(photo, canvasSize), 0);
}

/** The length of the photo's longest edge, in canvas pixels. */
export function getPlacedLength(photo: Placement, canvasSize: Size): number {
  'worklet';
  const corners = getPixelCorners(photo, canvasSize);
  return Math.max(...corners.map((corner, index) => getDistance(corner, corners[(index + 1) % 4])));
}

/** The same as a fraction of the canvas's longer side. */
export function getPlacedFraction(photo: Placement, canvasSize: Size): number {
  'worklet';
  return getPlacedLength(photo, canvasSize) / Math.max(canvasSize.width, canvasSize.height);
}

/** From the pixels of the photo, decoded at `imageSize`, to canvas pixels. */
export function getDetailProjection(
  { corners }: Placement,
  imageSize: Size,
  canvasSize: Size,
): Projection {
  'worklet';
  return solveProjection(
    { fromPoints: getCorners(UNIT_RECT), toPoints: corners },
    imageSize,
    canvasSize,
  );
}

export function isOnDetailPhoto({ corners }: Placement, point: Point): boolean {
  'worklet';
  return corners.every(
    (corner, index) => getSignedArea(corner, corners[(index + 1) % 4], point) > 0,
  );
}

/** In drawing order: a closer photo lies on top of a wider one. */
export function sortDetailPhotos(photos: DetailPhoto[], canvasSize: Size): DetailPhoto[] {
  return [...photos].sort(
    (a, b) => getPlacedLength(b, canvasSize) - getPlacedLength(a, canvasSize),
  );
}

/** The topmost photo at `point`. */
export function findDetailPhotoAt(wall: DetailWall, point: Point): DetailPhoto | undefined {
  return sortDetailPhotos(wall.detailPhotos, getCanvasSize(wall)).findLast((photo) =>
    isOnDetailPhoto(photo, point),
  );
}

export function getMaxZoom(photos: Placement[], canvasSize: Size): number {
  const zooms = photos.map((photo) => {
    const fraction = getPlacedFraction(photo, canvasSize);
    return MAX_DETAIL_MAGNIFICATION / Math.max(fraction, PLACED_FRACTION_RANGE.min);
  });
  return Math.max(MAX_ZOOM, ...zooms);
}
