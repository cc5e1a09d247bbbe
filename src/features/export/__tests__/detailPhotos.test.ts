import { Skia } from '@shopify/react-native-skia';

import { createTaskContext } from '@/services/longTask';
import {
  buildBeta,
  buildClimb,
  buildDetailPhoto,
  buildMoves,
  onFreePoint,
} from '@test/support/builders';
import { toExportSource } from '@test/support/exportFixtures';
import { createJpeg, createTestDevice } from '@test/support/testDevice';

import { renderCard } from '../drawing/renderCard';
import { buildGuideHtml } from '../guide/buildGuideHtml';
import { getPageLayout } from '../rules/pageLayout';
import { buildRouteGeometry } from '../rules/routeGeometry';
import { cutToDetailPhotos } from '../rules/videoCrops';

const detailPhoto = buildDetailPhoto({ x: 0.425, y: 0.45, width: 0.15, height: 0.1 });
const moves = buildMoves(...[0.6, 0.501, 0.499, 0.4].map((y) => ({ LH: onFreePoint(0.5, y) })));
const source = toExportSource(
  buildClimb({ detailPhotos: [detailPhoto], skeletonScale: 0.5, betas: [buildBeta({ moves })] }),
);

async function createRuntime(photoBytes = createJpeg({ width: 60, height: 60 }, 'magenta')) {
  const { services } = await createTestDevice();
  await services.files.writeBytes(detailPhoto.uri, photoBytes);
  return { services, drawing: await services.loadDrawingContext() };
}

const buildHtml = (runtime) =>
  buildGuideHtml(runtime, source, getPageLayout('US'), createTaskContext());

test('the video cuts to a detail photo for the moves on it', () => {
  const crops = moves.map(() => ({ x: 0, y: 0, width: 1000, height: 1000 }));

  const result = cutToDetailPhotos(crops, buildRouteGeometry(source), { width: 100, height: 100 });

  expect(result.map(({ width }) => Math.round(width))).toEqual([1000, 150, 150, 1000]);
});

test('the card shows a detail photo', async () => {
  const bytes = await renderCard(await createRuntime(), source, 180, createTaskContext());

  const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).readPixels();
  const isMagenta = (red, index) =>
    index % 4 === 0 && red > 190 && pixels[index + 1] < 15 && pixels[index + 2] > 190;
  expect(pixels.some(isMagenta)).toBe(true);
});

test('the PDF embeds a detail photo once', async () => {
  const html = await buildHtml(await createRuntime());

  expect(html.match(/<image /g)).toHaveLength(1);
});

test('the PDF shows a damaged detail photo as a dashed outline', async () => {
  const html = await buildHtml(await createRuntime(Uint8Array.of(1, 2, 3)));

  expect(html).not.toContain('<image ');
  expect(html).toMatch(/id="background">.*stroke-dasharray.*<\/defs>/);
});
