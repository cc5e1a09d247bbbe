import { readFileSync } from 'node:fs';

import { createTaskContext } from '@/services/longTask';
import { registerImages } from '@/vision/registration/registerImages';

import { resolveArgumentPath } from './resolveArgumentPath';
import { loadNodeSkia } from '../node/nodeDrawingContext';

async function printHomography(imagePaths: string[]): Promise<void> {
  if (imagePaths.length !== 2) {
    throw new Error('Usage: npm run eval:registration -- <first image> <second image>');
  }
  const skia = await loadNodeSkia();
  const [first, second] = imagePaths.map((imagePath) => {
    const bytes = new Uint8Array(readFileSync(resolveArgumentPath(imagePath)));
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
    if (!image) throw new Error(`${imagePath} is not a JPEG, PNG or WebP image`);
    return image;
  });
  const projection = (await registerImages(skia, first, second, createTaskContext()))?.projection;
  console.log(
    JSON.stringify({ homography: projection?.map((value) => value / projection[8]) ?? null }),
  );
}

printHomography(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
