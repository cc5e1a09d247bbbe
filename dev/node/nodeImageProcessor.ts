import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { AppError } from '@/domain/errors';
import type { SkiaApi } from '@/services/DrawingContext';
import type { FileStore } from '@/services/FileStore';
import { getImageGeometry, type ImageProcessor, JPEG_QUALITY } from '@/services/ImageProcessor';
import { renderJpeg } from '@/services/offscreen';
import { drawImage } from '@/storage/loadImage';
import { createStagingPath } from '@/storage/mediaFiles';

export function createNodeImageProcessor(skia: SkiaApi, files: FileStore): ImageProcessor {
  return {
    async encodeJpeg(sourceUri, operations) {
      const sourceBytes = new Uint8Array(await readFile(fileURLToPath(sourceUri)));
      const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(sourceBytes));
      if (!image) throw new AppError('imageUndecodable', `Skia could not decode ${sourceUri}`);

      const size = { width: image.width(), height: image.height() };
      const { rotatedSize, pixelCrop, outputSize } = getImageGeometry(size, operations);
      const bytes = renderJpeg(skia, outputSize, JPEG_QUALITY, (canvas) => {
        canvas.scale(outputSize.width / pixelCrop.width, outputSize.height / pixelCrop.height);
        canvas.translate(rotatedSize.width / 2 - pixelCrop.x, rotatedSize.height / 2 - pixelCrop.y);
        canvas.rotate((operations.quarterTurns ?? 0) * 90, 0, 0);
        drawImage(canvas, image, { x: -size.width / 2, y: -size.height / 2, ...size });
      });
      image.dispose();

      const path = createStagingPath({ createId: randomUUID }, '.jpg');
      await files.writeBytes(path, bytes);
      return { uri: files.getUri(path), ...outputSize };
    },
  };
}
