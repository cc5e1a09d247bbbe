import { getPixelCorners } from '@/domain/detailPhotos';
import type { DetailPhoto, Size } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { strokeWithOutline } from './outline';
import type { PolylinesShape, Shape } from './types';

// In screen points.
const EDGE_WIDTH = 1;
const MISSING_EDGE_WIDTH = 2;
const MISSING_DASH_LENGTH = 6;

const EDGE_OPACITY = 0.6;

/** A faint edge, or a dashed one if the photo's file is missing or damaged. */
export function buildDetailPhotoOutline(
  photo: DetailPhoto,
  isMissing: boolean,
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const corners = getPixelCorners(photo, canvasSize);
  const edge: PolylinesShape = { kind: 'polylines', lines: [[...corners, corners[0]]] };
  const style = isMissing
    ? { dashLength: MISSING_DASH_LENGTH * canvasPixelsPerScreenPoint }
    : { opacity: EDGE_OPACITY };
  const width = isMissing ? MISSING_EDGE_WIDTH : EDGE_WIDTH;
  return strokeWithOutline(
    { ...edge, ...style },
    wallColors.foreground,
    width,
    canvasPixelsPerScreenPoint,
  );
}
