import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { renderJpeg } from '@/services/offscreen';
import { drawTexturedWall } from '@dev/fakes/drawTexturedWall';
import { buildClimb, buildHold } from '@test/support/builders';
import { openClimb, pressControl, startApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

const SIZE = { width: 360, height: 360 };

function renderWall(offsetX) {
  return renderJpeg(Skia, SIZE, 0.9, (canvas) => {
    canvas.translate(offsetX, 0);
    drawTexturedWall(Skia, canvas, SIZE, 1);
  });
}

/** Picks a photo in which the wall lies a tenth of the width further right. */
async function pickShiftedPhoto(action) {
  const device = await createTestDevice();
  const climb = await device.addPhotoClimb(buildClimb({ holds: [buildHold({ x: 0.5 })] }), SIZE);
  await device.services.files.writeBytes(climb.photoUri, renderWall(0));
  device.setPickedMedia(renderWall(36));
  await startApp(device);
  await openClimb(climb.name);
  for (const name of ['Edit Wall', 'Add/Replace Photo', action, 'Library']) {
    await pressControl(name);
  }
  return device;
}

test('a replacement lines itself up', async () => {
  const device = await pickShiftedPhoto('Replace Photo');

  await pressControl('Apply');
  await screen.findByRole('tab', { name: 'Holds' });

  expect((await device.loadLatestClimb()).holds[0].x).toBeCloseTo(0.6);
});

test('Cancel leads to the two dragged points', async () => {
  await pickShiftedPhoto('Replace Photo');

  await pressControl('Cancel');

  expect(await screen.findByText('New: drag each point to the same spot')).toBeVisible();
});

test('a wide detail photo lines itself up', async () => {
  const device = await pickShiftedPhoto('Add photo');

  await screen.findByText(/lined itself up/);
  await pressControl('Place photo');
  await screen.findByRole('tab', { name: 'Holds' });

  expect((await device.loadLatestClimb()).detailPhotos[0].corners[0].x).toBeCloseTo(-0.1);
});
