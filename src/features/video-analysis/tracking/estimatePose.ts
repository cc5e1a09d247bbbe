import type { SkImage } from '@shopify/react-native-skia';

import { clamp, getDistance, interpolatePoint } from '@/domain/geometry';
import { invertProjection, type Projection, projectPixelPoint } from '@/domain/projection';
import type { Point } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { createSurface, readRgbaPixels } from '@/services/offscreen';
import type { RunModel } from '@/services/PoseModel';
import { drawProjectedImage } from '@/vision/drawProjectedImage';
import { convertToOklab, getMedianColor, type Oklab } from '@/vision/segmentation/oklab';

import { decodeModelOutput, INPUT_SIDE } from './decodeModelOutput';
import { type Landmarks, mapLandmarks } from './landmarks';

/** The model was trained on crops of this size, relative to the body's radius. */
const REGION_SIDE_RADII = 2.5;
const INPUT_BOUNDS = { x: 0, y: 0, width: INPUT_SIDE, height: INPUT_SIDE };

/** A square of a frame in pixels, rotated clockwise about its centre (x, y). */
export interface Region extends Point {
  side: number;
  radians: number;
}

/** In pixels of the frame. */
export interface PoseEstimate {
  landmarks: Landmarks;
  /** From 0 to 1. It is near 0 if the region has no person. */
  score: number;
  /** The region that fits this pose. */
  region: Region;
  torsoColor: Oklab;
}

function getCropToFrame({ x, y, side, radians }: Region): Projection {
  const cos = (Math.cos(radians) * side) / INPUT_SIDE;
  const sin = (Math.sin(radians) * side) / INPUT_SIDE;
  const center = INPUT_SIDE / 2;
  return [cos, -sin, x - center * (cos - sin), sin, cos, y - center * (sin + cos), 0, 0, 1];
}

function readCrop(skia: SkiaApi, frame: SkImage, cropToFrame: Projection): Uint8Array {
  const surface = createSurface(skia, INPUT_BOUNDS);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('black'));
    drawProjectedImage(canvas, frame, invertProjection(cropToFrame));
    return readRgbaPixels(canvas, INPUT_BOUNDS);
  } finally {
    surface.dispose();
  }
}

/** The bits of the float byte / 255. Without a JIT, copying them is faster than dividing. */
const FLOAT_BITS_BY_BYTE = new Int32Array(
  new Float32Array(256).map((_, byte) => byte / 255).buffer,
);

function toInputTensor({ buffer, byteOffset }: Uint8Array): Float32Array<ArrayBuffer> {
  const pixelCount = INPUT_SIDE * INPUT_SIDE;
  const pixels = new Int32Array(buffer, byteOffset, pixelCount);
  const tensor = new Float32Array(pixelCount * 3);
  const tensorBits = new Int32Array(tensor.buffer);
  const floatBits = FLOAT_BITS_BY_BYTE;
  for (let index = 0, offset = 0; index < pixelCount; index += 1, offset += 3) {
    const pixel = pixels[index];
    tensorBits[offset] = floatBits[pixel & 0xff];
    tensorBits[offset + 1] = floatBits[(pixel >> 8) & 0xff];
    tensorBits[offset + 2] = floatBits[(pixel >> 16) & 0xff];
  }
  return tensor;
}

function sampleTorsoColor(crop: Uint8Array, { neck, pelvis }: Landmarks): Oklab {
  const toPixelIndex = (value: number): number => clamp(Math.floor(value), 0, INPUT_SIDE - 1);
  return getMedianColor(
    [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7].map((fraction) => {
      const { x, y } = interpolatePoint(neck, pelvis, fraction);
      const offset = (toPixelIndex(y) * INPUT_SIDE + toPixelIndex(x)) * 4;
      return convertToOklab(crop[offset], crop[offset + 1], crop[offset + 2]);
    }),
  );
}

export async function estimatePose(
  skia: SkiaApi,
  runModel: RunModel,
  frame: SkImage,
  region: Region,
): Promise<PoseEstimate> {
  const cropToFrame = getCropToFrame(region);
  const crop = readCrop(skia, frame, cropToFrame);
  const { landmarks, score, bodyCenter, bodyTop } = decodeModelOutput(
    await runModel(toInputTensor(crop)),
  );
  const center = projectPixelPoint(cropToFrame, bodyCenter);
  const top = projectPixelPoint(cropToFrame, bodyTop);
  return {
    landmarks: mapLandmarks(landmarks, (landmark) => ({
      ...landmark,
      ...projectPixelPoint(cropToFrame, landmark),
    })),
    score,
    region: {
      ...center,
      side: REGION_SIDE_RADII * getDistance(center, top),
      radians: Math.atan2(top.x - center.x, center.y - top.y),
    },
    torsoColor: sampleTorsoColor(crop, landmarks),
  };
}
