import type { Point } from '@/domain/types';

import type { GrayImage } from './grayImage';

// In pixels.
const CELL_SIDE = 20;
/** A rotated descriptor patch must fit inside the image. */
const BORDER = 18;

const MIN_RESPONSE = 64;

/**
 * 16 times the determinant of the Hessian at the byte `offset`, from neighbours 2 pixels away. A
 * result of `threshold` or less is only an upper bound, which takes half of the reads.
 */
function getResponse(
  bytes: Uint8Array,
  offset: number,
  rowBytes: number,
  threshold = -Infinity,
): number {
  const above = offset - 2 * rowBytes;
  const below = offset + 2 * rowBytes;
  const doubleCenter = 2 * bytes[offset];
  const upperBound =
    (bytes[offset - 8] + bytes[offset + 8] - doubleCenter) *
    (bytes[above] + bytes[below] - doubleCenter) *
    16;
  if (upperBound <= threshold) return upperBound;
  const xy = bytes[above - 8] + bytes[below + 8] - bytes[above + 8] - bytes[below - 8];
  return upperBound - xy * xy;
}

/** The pixel with the highest response in a square, sampled every `step` pixels. */
function findMaximum(
  { bytes, width, height }: GrayImage,
  left: number,
  top: number,
  side: number,
  step: number,
): Point | null {
  const right = Math.min(left + side, width - BORDER);
  const bottom = Math.min(top + side, height - BORDER);
  let maxResponse = MIN_RESPONSE;
  let maximum: Point | null = null;
  for (let y = top; y < bottom; y += step) {
    for (let x = left; x < right; x += step) {
      const response = getResponse(bytes, (y * width + x) * 4, width * 4, maxResponse);
      if (response <= maxResponse) continue;
      maxResponse = response;
      maximum = { x, y };
    }
  }
  return maximum;
}

/** Fits a parabola along each axis. Null if the pixel is not a local maximum. */
function refineMaximum({ bytes, width }: GrayImage, { x, y }: Point): Point | null {
  const rowBytes = width * 4;
  const offset = y * rowBytes + x * 4;
  const center = getResponse(bytes, offset, rowBytes);
  const [shiftX, shiftY] = [4, rowBytes].map((stride) => {
    const before = getResponse(bytes, offset - stride, rowBytes);
    const after = getResponse(bytes, offset + stride, rowBytes);
    return before >= center || after > center
      ? null
      : (after - before) / (4 * center - 2 * before - 2 * after);
  });
  return shiftX === null || shiftY === null ? null : { x: x + 0.5 + shiftX, y: y + 0.5 + shiftY };
}

/** The centre of the strongest blob in each grid cell, in pixels of `image`. */
export function detectKeypoints(image: GrayImage): Point[] {
  const keypoints: Point[] = [];
  for (let top = BORDER; top < image.height - BORDER; top += CELL_SIDE) {
    for (let left = BORDER; left < image.width - BORDER; left += CELL_SIDE) {
      const coarse = findMaximum(image, left, top, CELL_SIDE, 2);
      const fine = coarse && findMaximum(image, coarse.x - 1, coarse.y - 1, 3, 1);
      // A maximum outside the cell belongs to the neighbouring cell.
      const keypoint = fine && fine.x >= left && fine.y >= top && refineMaximum(image, fine);
      if (keypoint) keypoints.push(keypoint);
    }
  }
  return keypoints;
}
