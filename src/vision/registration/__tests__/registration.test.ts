import { Skia } from '@shopify/react-native-skia';

import { getDistance } from '@/domain/geometry';
import { createScaling, projectPixelPoint } from '@/domain/projection';
import { createTaskContext, TaskCancelledError } from '@/services/longTask';
import { renderImage } from '@/services/offscreen';
import { drawTexturedWall } from '@dev/fakes/drawTexturedWall';

import { createStabilizer } from '../createStabilizer';
import { registerImages } from '../registerImages';

const SIZE = { width: 360, height: 640 };
const POINT = { x: 200, y: 300 };

function renderWall(projection = createScaling(1), seed = 1) {
  return renderImage(Skia, SIZE, (canvas) => {
    canvas.concat(projection);
    drawTexturedWall(Skia, canvas, SIZE, seed);
  });
}

test.each([
  ['another viewpoint', [0.95, 0.05, 10, -0.03, 1.05, -20, 0.0002, 0.0001, 1]],
  ['a rotated close-up', [1.88, -0.68, 60, 0.68, 1.88, -400, 0, 0, 1]],
])('registerImages recovers the homography of %s to 2 pixels', async (_, expectedProjection) => {
  const { projection } = await registerImages(
    Skia,
    renderWall(),
    renderWall(expectedProjection),
    createTaskContext(),
  );

  expect(
    getDistance(projectPixelPoint(projection, POINT), projectPixelPoint(expectedProjection, POINT)),
  ).toBeLessThan(2);
});

test('registerImages returns null for another wall', async () => {
  expect(
    await registerImages(Skia, renderWall(), renderWall(undefined, 2), createTaskContext()),
  ).toBeNull();
});

test('registerImages rejects when it is cancelled', async () => {
  const controller = new AbortController();
  const result = registerImages(Skia, renderWall(), renderWall(), createTaskContext(controller));

  controller.abort();

  await expect(result).rejects.toThrow(TaskCancelledError);
});

test('a stabilizer follows a pan over half of the frame to 2 pixels', async () => {
  const stabilizeFrame = await createStabilizer(Skia, renderWall(), async () => undefined);

  const projections = [];
  for (const step of [1, 2, 3, 4, 5, 6]) {
    const frame = renderWall(createScaling(1, { x: 0, y: 55 * step }));
    projections.push(await stabilizeFrame(frame));
  }

  expect(
    getDistance(projectPixelPoint(projections.at(-1), { x: 200, y: 500 }), { x: 200, y: 170 }),
  ).toBeLessThan(2);
});
