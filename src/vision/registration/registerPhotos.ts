import type { SkImage } from '@shopify/react-native-skia';

import { clampToCanvas, getDistance, getSignedArea, toNormalizedPoint } from '@/domain/geometry';
import { projectPixelPoint } from '@/domain/projection';
import type { PhotoAlignment, Point } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { assertNotCancelled, type TaskContext } from '@/services/longTask';
import type { PhotoServices } from '@/storage/photos';
import { loadReducedImage } from '@/storage/readProcessedPhoto';

import { registerImages, REGISTRATION_SIDE } from './registerImages';

export interface PhotoRegistration {
  /** Four pairs of points that are inside both photos. */
  alignment: PhotoAlignment;
  /** If false, the user should confirm the result. */
  isCertain: boolean;
}

/** Two points that are far apart, and the farthest point on each side of the line through them. */
function selectQuadrilateral(points: Point[]): Point[] {
  const findMaximum = (getValue: (point: Point) => number): Point =>
    points.reduce((best, point) => (getValue(point) > getValue(best) ? point : best));
  const first = findMaximum((point) => getDistance(point, points[0]));
  const second = findMaximum((point) => getDistance(point, first));
  return [
    first,
    second,
    ...[1, -1].map((sign) => findMaximum((point) => sign * getSignedArea(first, second, point))),
  ];
}

function toImageFractions(pixelPoints: Point[], image: SkImage): Point[] {
  const size = { width: image.width(), height: image.height() };
  return pixelPoints.map((point) => clampToCanvas(toNormalizedPoint(point, size)));
}

/** Registers two FileStore photos. Null if they do not match, or if one is missing. */
export async function registerPhotos(
  skia: SkiaApi,
  services: PhotoServices,
  fromPath: string,
  toPath: string,
  task: TaskContext,
): Promise<PhotoRegistration | null> {
  const fromImage = await loadReducedImage(skia, services, fromPath, REGISTRATION_SIDE);
  let toImage: SkImage | null = null;
  try {
    assertNotCancelled(task.signal);
    toImage = await loadReducedImage(skia, services, toPath, REGISTRATION_SIDE);
    if (!fromImage || !toImage) return null;
    const registration = await registerImages(skia, fromImage, toImage, task);
    if (!registration) return null;
    const { inliers, projection, isCertain } = registration;
    const fromPoints = selectQuadrilateral(inliers.map(({ from }) => from));
    const toPoints = fromPoints.map((point) => projectPixelPoint(projection, point));
    return {
      alignment: {
        fromPoints: toImageFractions(fromPoints, fromImage),
        toPoints: toImageFractions(toPoints, toImage),
      },
      isCertain,
    };
  } finally {
    fromImage?.dispose();
    toImage?.dispose();
  }
}
