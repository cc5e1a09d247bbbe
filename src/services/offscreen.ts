import type {
  AlphaType,
  ColorType,
  ImageFormat,
  SkCanvas,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '@/domain/types';

import type { SkiaApi } from './DrawingContext';
import { yieldToEventLoop } from './longTask';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const RGBA_COLOR_TYPE: ColorType.RGBA_8888 = 4;
const OPAQUE_ALPHA: AlphaType.Opaque = 1;

/** A CPU surface. The caller disposes it. */
export function createSurface(skia: SkiaApi, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make(${width}, ${height}) returned null`);
  return surface;
}

/** For an opaque canvas. Unlike reading an image, it needs no snapshot and no GPU context. */
export function readRgbaPixels(canvas: SkCanvas, { x, y, width, height }: Rect): Uint8Array {
  const imageInfo = { width, height, colorType: RGBA_COLOR_TYPE, alphaType: OPAQUE_ALPHA };
  const pixels = canvas.readPixels(x, y, imageInfo);
  if (!pixels) throw new Error(`readPixels returned null for ${width} × ${height} at (${x}, ${y})`);
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

/** Draws on a CPU surface. The caller disposes the image. */
export function renderImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(skia, size);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** The caller disposes the image. */
export function createOpaqueImage(skia: SkiaApi, rgbaBytes: Uint8Array, size: Size): SkImage {
  const data = skia.Data.fromBytes(rgbaBytes);
  const imageInfo = { ...size, colorType: RGBA_COLOR_TYPE, alphaType: OPAQUE_ALPHA };
  const image = skia.Image.MakeImage(imageInfo, data, size.width * 4);
  data.dispose();
  if (!image) throw new Error(`MakeImage returned null for ${size.width} × ${size.height}`);
  return image;
}

/** Copies an opaque canvas. Skia draws the result by copying memory, where a snapshot is blended. */
export function copyToOpaqueImage(skia: SkiaApi, canvas: SkCanvas, size: Size): SkImage {
  return createOpaqueImage(skia, readRgbaPixels(canvas, { x: 0, y: 0, ...size }), size);
}

/** `quality` runs from 0 to 1. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  return image.encodeToBytes(JPEG_FORMAT, Math.round(quality * 100));
}

function encodeAndDispose(image: SkImage, quality: number): Uint8Array {
  try {
    return encodeJpeg(image, quality);
  } finally {
    image.dispose();
  }
}

/** `quality` runs from 0 to 1. */
export function renderJpeg(
  skia: SkiaApi,
  size: Size,
  quality: number,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  return encodeAndDispose(renderImage(skia, size, draw), quality);
}

/** `renderJpeg` for drawing that yields to the event loop. */
export async function renderJpegAsync(
  skia: SkiaApi,
  size: Size,
  quality: number,
  draw: (canvas: SkCanvas) => Promise<void>,
): Promise<Uint8Array> {
  const surface = createSurface(skia, size);
  try {
    await draw(surface.getCanvas());
    // Encoding is one long call, so no drawing adds to the time for which it blocks.
    await yieldToEventLoop();
    return encodeAndDispose(surface.makeImageSnapshot(), quality);
  } finally {
    surface.dispose();
  }
}
