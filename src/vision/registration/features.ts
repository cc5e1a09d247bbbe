import { createRandom } from '@/domain/random';
import type { Point } from '@/domain/types';

import type { GrayImage } from './grayImage';

const PATCH_RADIUS = 12;
const WORD_BIT_COUNT = 16;
const DESCRIPTOR_WORD_COUNT = 16;

/** A point in pixels of the source image. */
export interface Feature extends Point {
  /** BRIEF: each bit compares the luma of two pixels near the point. */
  descriptor: Uint16Array;
}

/** Two byte offsets for each bit. They are the same for every image, apart from the rotation. */
function createPattern(width: number, degrees: number): Int32Array {
  const random = createRandom(1);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return new Int32Array(2 * WORD_BIT_COUNT * DESCRIPTOR_WORD_COUNT).map(() => {
    const x = PATCH_RADIUS * (random() + random() - 1);
    const y = PATCH_RADIUS * (random() + random() - 1);
    return (Math.round(x * sin + y * cos) * width + Math.round(x * cos - y * sin)) * 4;
  });
}

/** `degrees` rotates each patch, to match an image that was taken with the camera at an angle. */
export function describeKeypoints(image: GrayImage, keypoints: Point[], degrees = 0): Feature[] {
  const { bytes, width, scale } = image;
  const pattern = createPattern(width, degrees);
  return keypoints.map(({ x, y }) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    const descriptor = new Uint16Array(DESCRIPTOR_WORD_COUNT);
    let patternIndex = 0;
    for (let wordIndex = 0; wordIndex < DESCRIPTOR_WORD_COUNT; wordIndex += 1) {
      let word = 0;
      for (let bit = 0; bit < WORD_BIT_COUNT; bit += 1, patternIndex += 2) {
        if (bytes[offset + pattern[patternIndex]] < bytes[offset + pattern[patternIndex + 1]]) {
          word |= 1 << bit;
        }
      }
      descriptor[wordIndex] = word;
    }
    return { x: x / scale, y: y / scale, descriptor };
  });
}
