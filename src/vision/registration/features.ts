import { createRandom } from '@/domain/random';
import type { Point } from '@/domain/types';

import type { GrayImage } from './grayImage';

const PATCH_RADIUS = 12;
const WORD_BIT_COUNT = 16;
const DESCRIPTOR_WORD_COUNT = 16;

/** 64 bits as four words. Without a JIT, a field costs a third of an array element. */
export interface DescriptorPart {
  a: number;
  b: number;
  c: number;
  d: number;
}

/** A point in pixels of the source image. */
export interface Feature extends Point {
  /** BRIEF: each bit compares the luma of two pixels near the point. */
  descriptor: DescriptorPart[];
}

/** The byte offsets of the two pixels that one bit compares. */
interface SamplePair {
  first: number;
  second: number;
}

/** By word and bit. It is the same for every image, apart from the rotation. */
function createPattern(width: number, degrees: number): SamplePair[][] {
  const random = createRandom(1);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  function createOffset(): number {
    const x = PATCH_RADIUS * (random() + random() - 1);
    const y = PATCH_RADIUS * (random() + random() - 1);
    return (Math.round(x * sin + y * cos) * width + Math.round(x * cos - y * sin)) * 4;
  }
  return Array.from({ length: DESCRIPTOR_WORD_COUNT }, () =>
    Array.from({ length: WORD_BIT_COUNT }, () => ({
      first: createOffset(),
      second: createOffset(),
    })),
  );
}

function compareSamples(bytes: Uint8Array, offset: number, pairs: SamplePair[]): number {
  let word = 0;
  for (let bit = pairs.length - 1; bit >= 0; bit -= 1) {
    const pair = pairs[bit];
    if (bytes[offset + pair.first] < bytes[offset + pair.second]) word |= 1 << bit;
  }
  return word;
}

/** `degrees` rotates each patch, to match an image that was taken with the camera at an angle. */
export function describeKeypoints(image: GrayImage, keypoints: Point[], degrees = 0): Feature[] {
  const { bytes, width, scale } = image;
  const pattern = createPattern(width, degrees);
  return keypoints.map(({ x, y }) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    const descriptor: DescriptorPart[] = [];
    for (let wordIndex = 0; wordIndex < DESCRIPTOR_WORD_COUNT; wordIndex += 4) {
      descriptor.push({
        a: compareSamples(bytes, offset, pattern[wordIndex]),
        b: compareSamples(bytes, offset, pattern[wordIndex + 1]),
        c: compareSamples(bytes, offset, pattern[wordIndex + 2]),
        d: compareSamples(bytes, offset, pattern[wordIndex + 3]),
      });
    }
    return { x: x / scale, y: y / scale, descriptor };
  });
}
