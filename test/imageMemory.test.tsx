import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildClimb } from './support/builders';
import { openClimb, pressControl, restartApp, startApp, typeText } from './support/renderApp';
import { createTestDevice } from './support/testDevice';
import { layOutWall } from './support/wall';

afterEach(() => jest.restoreAllMocks());

async function startListWithLargePhoto() {
  const device = await createTestDevice();
  await device.addPhotoClimb(buildClimb(), { width: 1500, height: 2000 });
  await startApp(device);
  return device;
}

const findListImageUri = () => waitFor(() => screen.UNSAFE_getByType(Image).props.source);

test('the list shows a reduced copy of the photo', async () => {
  await startListWithLargePhoto();

  const bytes = new Uint8Array(readFileSync(fileURLToPath(await findListImageUri())));

  expect(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).height()).toBe(960);
});

test('the list decodes no photo once its thumbnail exists', async () => {
  const device = await startListWithLargePhoto();
  await findListImageUri();
  const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

  await restartApp(device);
  await findListImageUri();

  expect(decodeImage).not.toHaveBeenCalled();
});

// React's development build enumerates a changed prop, and a CanvasKit image refers to its whole heap.
test('no component has a Skia image as a prop, which would freeze the preview', async () => {
  const device = await createTestDevice();
  await device.addPhotoClimb(buildClimb({ name: 'Roof' }), { width: 30, height: 40 });
  await startApp(device);
  await openClimb('Roof');

  await layOutWall();

  const hasImageProp = ({ props }) =>
    Object.values(props).some((value) => value?.__typename__ === 'Image');
  expect(screen.UNSAFE_root.findAll(hasImageProp).map(({ type }) => type.name)).toEqual([]);
});

test('opening and closing 50 climbs keeps no Skia image alive', async () => {
  const device = await createTestDevice();
  const names = Array.from({ length: 50 }, (_, index) => `Climb${index + 10}`);
  for (const name of names) {
    await device.addPhotoClimb(buildClimb({ name }), { width: 30, height: 40 });
  }
  const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  const surfacePrototype = Object.getPrototypeOf(Skia.Surface.Make(1, 1));
  const rasterizeImage = jest.spyOn(surfacePrototype, 'makeImageSnapshot');
  await startApp(device);

  for (const name of names) {
    await typeText('Search climbs', name);
    await openClimb(name);
    await pressControl('Back');
  }

  const images = [...decodeImage.mock.results, ...rasterizeImage.mock.results].map(
    ({ value }) => value,
  );
  expect(images.length).toBeGreaterThanOrEqual(100);
  await waitFor(() => expect(images.filter(({ ref }) => !ref.isDeleted()).length).toBe(0));
});
