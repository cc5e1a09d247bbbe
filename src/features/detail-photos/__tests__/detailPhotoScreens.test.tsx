import { fireEvent, screen } from '@testing-library/react-native';

import { buildClimb, buildDetailPhoto, buildHold } from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { createJpeg } from '@test/support/testDevice';
import { dragOnWall, layOutWall } from '@test/support/wall';

// Its file is missing, which must not keep it from being moved or deleted.
const photo = buildDetailPhoto({ x: 0.4, y: 0.4, width: 0.2, height: 0.2 });
const hold = buildHold({ x: 0.45, y: 0.45 });

let device;

beforeEach(async () => {
  device = await startAppWithClimb(buildClimb({ detailPhotos: [photo], holds: [hold] }));
  device.setPickedMedia(createJpeg({ width: 4096, height: 64 }));
  await pressControl('Edit Wall');
  await pressControl('Add/Replace Photo');
});

async function closeEditorAndLoadClimb() {
  await screen.findByRole('tab', { name: 'Holds' });
  await pressControl('Back');
  return device.loadLatestClimb();
}

test('an added photo is stored at most 2048 pixels long', async () => {
  await pressControl('Add photo');
  await pressControl('Library');
  await pressControl('Place photo');

  const { detailPhotos } = await closeEditorAndLoadClimb();

  expect(detailPhotos[1]).toMatchObject({ width: 2048, height: 32 });
  expect(device.listFiles()).toContain(detailPhotos[1].uri);
});

test('closing the sheet cancels a photo that is being encoded', async () => {
  await pressControl('Add photo');

  // pressControl would wait for the encoding.
  fireEvent.press(screen.getByRole('button', { name: 'Library' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText(/^The photo was not used/)).toBeVisible();
  expect(device.listFiles()).toEqual([]);
});

test.each([
  ['Move the marks too', 0.4],
  ['Move only the photo', 0.45],
])('"%s" leaves the hold at %d', async (choice, expectedCoordinate) => {
  await pressControl('Detail photo 1');
  await layOutWall();
  await dragOnWall({ x: 0.4, y: 0.4 }, { x: 0.3, y: 0.3 });
  await pressControl('Place photo');
  await pressControl(choice);

  const { holds, detailPhotos } = await closeEditorAndLoadClimb();

  expect(detailPhotos[0].corners[0]).toMatchObject(pointCloseTo(0.3, 0.3));
  expect(holds).toMatchObject([pointCloseTo(expectedCoordinate, expectedCoordinate)]);
});

test('going back from a moved photo asks first', async () => {
  await pressControl('Detail photo 1');
  await layOutWall();
  await dragOnWall({ x: 0.4, y: 0.4 }, { x: 0.3, y: 0.3 });

  await pressControl('Back');

  expect(await screen.findByText('Discard the new position?')).toBeVisible();
});

test('deleting a photo leaves its hold', async () => {
  await pressControl('Detail photo 1');
  await pressControl('Delete photo');

  expect(await closeEditorAndLoadClimb()).toMatchObject({ detailPhotos: [], holds: [hold] });
});

test('undo restores a deleted photo', async () => {
  await pressControl('Detail photo 1');
  await pressControl('Delete photo');

  fireEvent.press((await screen.findAllByRole('button', { name: 'Undo' }))[0]);

  expect((await closeEditorAndLoadClimb()).detailPhotos).toEqual([photo]);
});
