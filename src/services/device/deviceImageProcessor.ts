import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { AppError } from '@/domain/errors';
import { createTaskQueue } from '@/domain/taskQueue';

import {
  type EncodedImage,
  getImageGeometry,
  type ImageOperations,
  type ImageProcessor,
  JPEG_QUALITY,
} from '../ImageProcessor';

/**
 * Android's decoder skips pixels only to halve the size. This is just under half of the long side of
 * a photo of 48 or 50 megapixels.
 */
const MAX_DECODED_SIDE = 4000;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Given a URI, ImageManipulator would decode at full size. */
async function decodeImage(
  sourceUri: string,
  { crop, maxSide }: ImageOperations,
): Promise<ImageRef> {
  const side = crop ? MAX_DECODED_SIDE : Math.min(maxSide, MAX_DECODED_SIDE);
  const image = await Image.loadAsync(sourceUri, { maxWidth: side, maxHeight: side }).catch(
    (cause: unknown) => {
      throw new AppError('imageUndecodable', `Decoding sourceUri ${sourceUri} failed`, { cause });
    },
  );
  try {
    // The cache would keep a copy of each photo, with its location.
    await Image.clearDiskCache();
    return await renderImage(ImageManipulator.manipulate(image));
  } finally {
    image.release();
  }
}

function applyOperations(source: ImageRef, operations: ImageOperations): Promise<ImageRef> {
  const { pixelCrop, outputSize } = getImageGeometry(source, operations);
  const { x: originX, y: originY, width, height } = pixelCrop;
  const context = ImageManipulator.manipulate(source);
  if (operations.quarterTurns) context.rotate(operations.quarterTurns * 90);
  if (operations.crop) context.crop({ originX, originY, width, height });
  if (Math.max(width, height) > operations.maxSide) {
    // Given one side, the library keeps the aspect ratio.
    context.resize(width > height ? { width: outputSize.width } : { height: outputSize.height });
  }
  return renderImage(context);
}

async function encodeJpeg(sourceUri: string, operations: ImageOperations): Promise<EncodedImage> {
  const source = await decodeImage(sourceUri, operations);
  let output: ImageRef | undefined;
  try {
    output = await applyOperations(source, operations);
    return await output.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    output?.release();
    source.release();
  }
}

// Only one image is in memory at a time.
const enqueueTask = createTaskQueue();

export const deviceImageProcessor: ImageProcessor = {
  encodeJpeg: (sourceUri, operations) => enqueueTask(() => encodeJpeg(sourceUri, operations)),
};
