import { clamp } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';

import { convertToOklab, type Oklab } from './oklab';

/** With a palette, colour maths runs once for each distinct colour rather than for each pixel. */
export interface IndexedImage extends Size {
  /** Row by row. */
  paletteIndices: Uint32Array;
  palette: Oklab[];
}

export interface ImageIndexer {
  image: IndexedImage;
  /** Fills the image's rows from `y` on. */
  addRows: (rgbaBytes: Uint8Array, y: number) => void;
}

/** Keeps the top 6 bits of each channel of RGBA pixels. */
function indexPixels(
  pixels: Int32Array,
  paletteIndices: Uint32Array,
  indexByKey: Int32Array,
  palette: Oklab[],
): void {
  const pixelCount = pixels.length;
  for (let offset = 0; offset < pixelCount; offset += 1) {
    const pixel = pixels[offset];
    const key = ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
    let paletteIndex = indexByKey[key];
    if (paletteIndex < 0) {
      paletteIndex = palette.length;
      indexByKey[key] = paletteIndex;
      palette.push(
        convertToOklab((pixel & 0xfc) + 2, ((pixel >> 8) & 0xfc) + 2, ((pixel >> 16) & 0xfc) + 2),
      );
    }
    paletteIndices[offset] = paletteIndex;
  }
}

export function createImageIndexer({ width, height }: Size): ImageIndexer {
  const paletteIndices = new Uint32Array(width * height);
  const indexByKey = new Int32Array(1 << 18).fill(-1);
  const palette: Oklab[] = [];
  return {
    image: { width, height, paletteIndices, palette },
    addRows({ buffer, byteOffset, byteLength }, y) {
      const pixels = new Int32Array(buffer, byteOffset, byteLength / 4);
      indexPixels(pixels, paletteIndices.subarray(y * width), indexByKey, palette);
    },
  };
}

/** Keeps one pixel in `step` along each axis. */
export function subsampleImage(image: IndexedImage, step: number): IndexedImage {
  const width = Math.ceil(image.width / step);
  const height = Math.ceil(image.height / step);
  const paletteIndices = new Uint32Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      paletteIndices[y * width + x] = image.paletteIndices[(y * image.width + x) * step];
    }
  }
  return { width, height, paletteIndices, palette: image.palette };
}

/** A point outside the image reads the nearest pixel. */
export function getColorAt(
  { width, height, paletteIndices, palette }: IndexedImage,
  x: number,
  y: number,
): Oklab {
  return palette[
    paletteIndices[clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1)]
  ];
}

/** The colours at `sampleCount` points of an ellipse. */
export function sampleEllipse(
  image: IndexedImage,
  center: Point,
  radiusX: number,
  radiusY: number,
  sampleCount: number,
): Oklab[] {
  return Array.from({ length: sampleCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / sampleCount;
    return getColorAt(
      image,
      center.x + radiusX * Math.cos(angle),
      center.y + radiusY * Math.sin(angle),
    );
  });
}
