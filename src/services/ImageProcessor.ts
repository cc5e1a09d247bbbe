import { AppError } from '@/domain/errors';
import type { Rect, Size } from '@/domain/types';

export const JPEG_QUALITY = 0.88;

export interface ImageOperations {
  /** Clockwise; applied first. */
  quarterTurns?: number;
  /** Normalised against the rotated image. */
  crop?: Rect;
  /** The longer side is reduced to this many pixels; a smaller image keeps its size. */
  maxSide: number;
}

export interface EncodedImage extends Size {
  /** A temporary file for FileStore.moveFromUri. */
  uri: string;
}

export interface ImageProcessor {
  /** Encodes an upright JPEG with no metadata. Throws an AppError if decoding fails. */
  encodeJpeg(sourceUri: string, operations: ImageOperations): Promise<EncodedImage>;
}

/** Null if the source is damaged or is not an image. */
export async function encodeJpegIfDecodable(
  imageProcessor: ImageProcessor,
  sourceUri: string,
  operations: ImageOperations,
): Promise<EncodedImage | null> {
  try {
    return await imageProcessor.encodeJpeg(sourceUri, operations);
  } catch (error) {
    if (error instanceof AppError && error.code === 'imageUndecodable') return null;
    throw error;
  }
}

export function limitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

export interface ImageGeometry {
  rotatedSize: Size;
  /** Whole pixels of the rotated image. */
  pixelCrop: Rect;
  outputSize: Size;
}

export function getImageGeometry(sourceSize: Size, operations: ImageOperations): ImageGeometry {
  const { quarterTurns = 0, crop = { x: 0, y: 0, width: 1, height: 1 }, maxSide } = operations;
  const rotatedSize = rotateSize(sourceSize, quarterTurns);
  const x = Math.round(crop.x * rotatedSize.width);
  const y = Math.round(crop.y * rotatedSize.height);
  const pixelCrop = {
    x,
    y,
    width: Math.round((crop.x + crop.width) * rotatedSize.width) - x,
    height: Math.round((crop.y + crop.height) * rotatedSize.height) - y,
  };
  return { rotatedSize, pixelCrop, outputSize: limitSize(pixelCrop, maxSide) };
}
