import { Skia } from '@shopify/react-native-skia';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderJpeg } from '@/services/offscreen';
import { buildClimb, buildHold } from '@test/support/builders';
import { openClimb, pressControl, startApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';
import { dragOnWall, layOutWall, tapWall } from '@test/support/wall';

const PHOTO_SIZE = { width: 500, height: 500 };

function drawRedRoute(canvas) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('crimson'));
  canvas.clear(Skia.Color('tan'));
  for (const [x, y, radius] of [
    [100, 100, 20],
    [300, 200, 20],
    [200, 400, 6],
  ]) {
    canvas.drawCircle(x, y, radius, paint);
  }
}

function drawRock(canvas) {
  canvas.clear(Skia.Color('gray'));
  for (let x = 0; x < PHOTO_SIZE.width; x += 5) {
    canvas.drawRect({ x, y: 0, width: 2, height: PHOTO_SIZE.height }, Skia.Paint());
  }
}

function drawShadedRock(canvas) {
  drawRock(canvas);
  canvas.drawRect({ x: 0, y: 0.56 * PHOTO_SIZE.height, ...PHOTO_SIZE }, Skia.Paint());
}

async function findByColorAt(x, y, holds = [], drawWall = drawRedRoute) {
  const device = await createTestDevice();
  const { photoUri } = await device.addPhotoClimb(buildClimb({ name: 'Red', holds }), PHOTO_SIZE);
  await device.services.files.writeBytes(photoUri, renderJpeg(Skia, PHOTO_SIZE, 0.9, drawWall));
  await startApp(device);
  await openClimb('Red');
  await pressControl('Edit Wall');
  await pressControl('Pinch', 'radio');
  await pressControl('Find by colour');
  await layOutWall();
  await tapWall(x, y);
  await screen.findByText(/^Tap a ring|^Found no holds|^This is for gym/);
  return device;
}

test('nothing is placed before the confirmation', async () => {
  const device = await findByColorAt(0.2, 0.2);

  expect((await device.loadLatestClimb()).holds).toEqual([]);
});

test('small holds become footholds and the rest take the current type', async () => {
  const device = await findByColorAt(0.2, 0.2);

  await pressControl('Add 3 holds');

  expect((await device.loadLatestClimb()).holds.map(({ type }) => type)).toEqual([
    'pinch',
    'pinch',
    'foothold',
  ]);
});

test('adding the holds is one undo step', async () => {
  await findByColorAt(0.2, 0.2);
  await pressControl('Add 3 holds');

  await pressControl('Undo');

  expect(screen.getByText('0 holds')).toBeVisible();
});

test('a hold that is already marked is skipped', async () => {
  await findByColorAt(0.2, 0.2, [buildHold({ x: 0.61, y: 0.4 })]);

  expect(screen.getByRole('button', { name: 'Add 2 holds' })).toBeEnabled();
});

test('a tapped suggestion stays dropped after the slider moves', async () => {
  await findByColorAt(0.2, 0.2);

  await tapWall(0.6, 0.4);
  await fireEventAsync(screen.getByLabelText('Fewer or more'), 'slidingComplete', 1.3);
  await screen.findByText(/^Tap a ring/);

  expect(screen.getByRole('button', { name: 'Add 2 holds' })).toBeEnabled();
});

test('a tap on a missed hold adds a suggestion', async () => {
  await findByColorAt(0.2, 0.2);

  await tapWall(0.9, 0.9);

  expect(screen.getByRole('button', { name: 'Add 4 holds' })).toBeEnabled();
});

test('a tap on bare wall reports that no holds were found', async () => {
  await findByColorAt(0.9, 0.9);

  expect(screen.getByText('Found no holds of that colour. Tap another hold.')).toBeVisible();
});

test('suggestions that would pass 300 holds are refused with the limit', async () => {
  await findByColorAt(
    0.2,
    0.2,
    Array.from({ length: 298 }, () => buildHold({ x: 1, y: 1 })),
  );

  await pressControl('Add 3 holds');

  expect(screen.getByText('A climb can have up to 300 holds.')).toBeVisible();
});

test('a drag drops the suggestions inside its box', async () => {
  await findByColorAt(0.2, 0.2);

  await dragOnWall({ x: 0.3, y: 0.3 }, { x: 0.9, y: 0.9 });

  expect(screen.getByRole('button', { name: 'Add 1 hold' })).toBeEnabled();
});

test.each([
  ['rock', drawRock],
  ['rock that is partly in shadow', drawShadedRock],
])('a tap on %s says that the tool is for gyms', async (_name, drawWall) => {
  await findByColorAt(0.5, 0.3, [], drawWall);

  expect(screen.getByText(/^This is for gym holds/)).toBeVisible();
});
