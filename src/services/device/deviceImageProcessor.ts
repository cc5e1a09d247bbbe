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

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new AppError('imageUndecodable', 'ImageManipulator could not render the image', {
      cause,
    });
  } finally {
    context.release();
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
  const source = await renderImage(ImageManipulator.manipulate(sourceUri));
  let output: ImageRef | undefined;
  try {
    output = await applyOperations(source, operations);
    return await output.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    output?.release();
    source.release();
  }
}

// The library decodes at full size, so only one image is in memory at a time.
const enqueueTask = createTaskQueue();

export const deviceImageProcessor: ImageProcessor = {
  encodeJpeg: (sourceUri, operations) => enqueueTask(() => encodeJpeg(sourceUri, operations)),
};
