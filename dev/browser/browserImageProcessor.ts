import { AppError } from '@/domain/errors';
import { getImageGeometry, type ImageProcessor, JPEG_QUALITY } from '@/services/ImageProcessor';

import { showPreviewNotice } from './showPreviewNotice';

const HEIC_BRAND_PATTERN = /ftyp(hei[cx]|mif1)/;

async function decodeImage(sourceUri: string): Promise<ImageBitmap> {
  const blob = await (await fetch(sourceUri)).blob();
  try {
    return await createImageBitmap(blob);
  } catch (cause) {
    const isHeic = HEIC_BRAND_PATTERN.test(await blob.slice(0, 12).text());
    if (isHeic) showPreviewNotice('HEIC photos can’t be read in a browser. Choose a JPEG or PNG.');
    throw new AppError('imageUndecodable', `createImageBitmap failed for ${sourceUri}`, { cause });
  }
}

export const browserImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, operations) {
    const image = await decodeImage(sourceUri);
    const { rotatedSize, pixelCrop, outputSize } = getImageGeometry(image, operations);
    const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');

    context.imageSmoothingQuality = 'high';
    context.scale(outputSize.width / pixelCrop.width, outputSize.height / pixelCrop.height);
    context.translate(rotatedSize.width / 2 - pixelCrop.x, rotatedSize.height / 2 - pixelCrop.y);
    context.rotate(((operations.quarterTurns ?? 0) * Math.PI) / 2);
    context.drawImage(image, -image.width / 2, -image.height / 2);
    image.close();

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(blob), ...outputSize };
  },
};
