import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClimb, buildHold } from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';
import { openClimb, pressControl, startApp } from '@test/support/renderApp';
import { createJpeg, createTestDevice } from '@test/support/testDevice';
import { dragOnWall, layOutWall } from '@test/support/wall';

const HOLDS = [
  buildHold({ x: 0.5, y: 0.1 }),
  buildHold({ x: 0.5, y: 0.9 }),
  buildHold({ x: 0.9, y: 0.5 }),
];

let device;
let originalClimb;

beforeEach(async () => {
  device = await createTestDevice();
  originalClimb = await device.addPhotoClimb(buildClimb({ name: 'Roof', holds: HOLDS }), {
    width: 400,
    height: 400,
  });
  device.setPickedMedia(createJpeg({ width: 800, height: 400 }));
  await startApp(device);
  await openClimb('Roof');
  await pressControl('Edit Wall');
  await pressControl('Add/Replace Photo');
});

/** The reference points start on the first two holds. */
async function alignNewPhoto(firstPoint, secondPoint) {
  await pressControl('Replace Photo');
  await pressControl('Library');
  await screen.findByRole('heading', { name: 'Line Up the Photos' });
  await layOutWall();
  await dragOnWall(HOLDS[0], firstPoint);
  await dragOnWall(HOLDS[1], secondPoint);
}

async function applyAndLoadClimb() {
  await pressControl('Apply');
  await screen.findByRole('tab', { name: 'Holds' });
  return device.loadLatestClimb();
}

test('acceptance 6: holds keep their positions relative to the two aligned points', async () => {
  await alignNewPhoto({ x: 0.25, y: 0.3 }, { x: 0.25, y: 0.7 });

  const climb = await applyAndLoadClimb();

  expect(climb).toMatchObject({
    photoWidth: 800,
    holds: [pointCloseTo(0.25, 0.3), pointCloseTo(0.25, 0.7), pointCloseTo(0.35, 0.5)],
  });
});

test('a replacement warns with the count of clamped annotations', async () => {
  await alignNewPhoto({ x: 0.95, y: 0.1 }, { x: 0.95, y: 0.9 });

  await applyAndLoadClimb();

  expect(screen.getByText('1 mark was outside the photo and moved to its edge.')).toBeVisible();
});

test('reference points that are too close cannot be applied', async () => {
  await alignNewPhoto({ x: 0.5, y: 0.5 }, { x: 0.5, y: 0.55 });

  expect(screen.getByText('Move the points further apart.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a reference point can be dragged by its number', async () => {
  await alignNewPhoto(HOLDS[0], HOLDS[1]);

  // 0.07 of the width is 27 screen points, which is beyond the snap distance.
  await dragOnWall({ x: 0.43, y: 0.1 }, { x: 0.43, y: 0.3 });

  expect((await applyAndLoadClimb()).holds[0]).toMatchObject(pointCloseTo(0.5, 0.3));
});

test('one undo restores the old photo and the old positions', async () => {
  await alignNewPhoto({ x: 0.25, y: 0.3 }, { x: 0.25, y: 0.7 });
  await applyAndLoadClimb();

  await pressControl('Undo');
  await layOutWall();

  expect(await device.loadLatestClimb()).toEqual({
    ...originalClimb,
    updatedAt: expect.any(String),
  });
  expect(device.listFiles()).toContain(originalClimb.photoUri);
});

test('a crop and a rotation keep the holds on the rock', async () => {
  await pressControl('Crop and rotate');
  await layOutWall();
  await dragOnWall({ x: 0, y: 0 }, { x: 0.5, y: 0 });
  await pressControl('Rotate right');

  const climb = await applyAndLoadClimb();

  expect(climb).toMatchObject({
    photoWidth: 400,
    photoHeight: 200,
    holds: [pointCloseTo(0.9, 0), pointCloseTo(0.1, 0), pointCloseTo(0.5, 0.8)],
  });
});

test('leaving the screen while a crop is encoded keeps the photo', async () => {
  await pressControl('Crop and rotate');
  await layOutWall();
  await dragOnWall({ x: 0, y: 0 }, { x: 0.5, y: 0 });
  let finishEncoding;
  const encoding = new Promise((resolve) => (finishEncoding = resolve));
  const { files, imageProcessor } = device.services;
  const encodedImage = await imageProcessor.encodeJpeg(files.getUri(originalClimb.photoUri), {
    maxSide: 200,
  });
  jest.spyOn(imageProcessor, 'encodeJpeg').mockReturnValueOnce(encoding);
  // pressControl would wait for the encoding.
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

  await pressControl('Back');
  finishEncoding(encodedImage);
  await waitFor(() => expect(device.listFiles().map(files.getUri)).not.toContain(encodedImage.uri));
  await pressControl('Back');

  expect((await device.loadLatestClimb()).photoUri).toBe(originalClimb.photoUri);
});

const listStagedFiles = () =>
  device.listFiles().filter((path) => path.startsWith('cache/staging/'));

test('leaving the crop screen removes the rotated previews', async () => {
  await pressControl('Crop and rotate');
  await pressControl('Rotate right');
  await pressControl('Rotate right');

  await pressControl('Back');

  await waitFor(() => expect(listStagedFiles()).toEqual([]));
});

test('leaving the alignment screen removes the picked photo', async () => {
  await alignNewPhoto(HOLDS[0], HOLDS[1]);

  await pressControl('Back');

  await waitFor(() => expect(listStagedFiles()).toEqual([]));
});
