import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { createRandom } from '@/domain/random';
import type { AppServices } from '@/services/AppServices';
import { JPEG_QUALITY } from '@/services/ImageProcessor';
import { renderJpeg } from '@/services/offscreen';
import { initializeDatabase } from '@/storage/database';
import { createMediaDirectoryPath, createMediaFilePath } from '@/storage/mediaFiles';
import { toPhotoCanvas } from '@/storage/photos';
import { createSqliteClimbRepository } from '@/storage/sqliteClimbRepository';

import { addSampleDetailPhoto } from './addSampleDetailPhoto';
import { addSampleVideos } from './addSampleVideos';
import { buildSampleClimb } from './buildSampleClimb';
import { SAMPLE_BOULDER } from './sampleBoulder';
import { SAMPLE_ROUTE } from './sampleRoute';

/** Adds each sample climb that is not stored yet, so edits to a sample survive a reload. */
export async function addSampleClimbs(services: AppServices): Promise<void> {
  const repository = createSqliteClimbRepository(
    await initializeDatabase(await services.openDatabase()),
  );
  for (const sample of [SAMPLE_ROUTE, SAMPLE_BOULDER]) {
    if (await repository.loadClimb(sample.id)) continue;

    const { photoSize, holds, detailArea } = sample;
    const mediaDirectory = createMediaDirectoryPath(services);
    const path = createMediaFilePath(services, mediaDirectory, 'jpg');
    const drawWall = (canvas: SkCanvas): void =>
      sample.drawWall({ canvas, random: createRandom(7), ...photoSize }, Object.values(holds));
    await services.files.writeBytes(path, renderJpeg(Skia, photoSize, JPEG_QUALITY, drawWall));
    let climb = buildSampleClimb(sample, toPhotoCanvas({ path, ...photoSize }), mediaDirectory);
    if (detailArea) climb = await addSampleDetailPhoto(services, climb, detailArea, drawWall);
    if (sample.hasVideos) climb = await addSampleVideos(services, climb, drawWall);
    await repository.putClimb(climb);
  }
}
