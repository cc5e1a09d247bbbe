import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { openHoldMedia, startAppWithHold } from '@test/support/holdMedia';
import { pressControl, restartApp, typeText } from '@test/support/renderApp';
import { createJpeg } from '@test/support/testDevice';

let device;

beforeEach(async () => {
  device = await startAppWithHold();
  device.setPickedMedia(createJpeg());
});

async function fillNewClimb() {
  await pressControl('Back');
  await pressControl('New climb');
  await typeText('Name', 'Slab');
}

/** Opens the camera, and destroys the app before the pick returns. */
async function interruptPick() {
  const { mediaPicker } = device.services;
  mediaPicker.takePendingPick = mediaPicker.pickMedia;
  mediaPicker.pickMedia = jest.fn(() => new Promise(() => undefined));
  fireEvent.press(await screen.findByRole(/radio|button/, { name: 'Camera' }));
  await waitFor(() => expect(mediaPicker.pickMedia).toHaveBeenCalled());
  await screen.unmountAsync();
}

const renderApp = () => render(<App services={device.services} />);

test('New Climb returns with its text and its photo', async () => {
  await fillNewClimb();
  await interruptPick();

  renderApp();

  expect(await screen.findByLabelText('Chosen wall photo')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slab');
});

test('a close-up is attached to its hold', async () => {
  await openHoldMedia();
  await interruptPick();

  renderApp();

  await screen.findByText('Close-up added');
  expect((await device.loadLatestClimb()).media).toMatchObject([{ ownerType: 'hold' }]);
});

test('a replacement photo opens for alignment', async () => {
  await pressControl('Edit Wall');
  await pressControl('Add/Replace Photo');
  await pressControl('Replace Photo');
  await interruptPick();

  renderApp();

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeVisible();
});

describe('a video', () => {
  beforeEach(async () => {
    device.setPickedMedia(buildVideoFile(), 'mp4');
    await pressControl(/^Media/);
    await pressControl('Add video');
    await interruptPick();
  });

  test('is attached to its climb', async () => {
    renderApp();

    await screen.findByText('Video added');
    expect((await device.loadLatestClimb()).media).toMatchObject([{ kind: 'video' }]);
  });

  test('is attached even if the picker has written it but has no result', async () => {
    const { mediaPicker } = device.services;
    await mediaPicker.takePendingPick();
    mediaPicker.takePendingPick = async () => ({ status: 'cancelled' });

    renderApp();

    expect(await screen.findByText('Video added')).toBeVisible();
  });
});

test('a pick that returned is not resumed at the next start', async () => {
  const takePendingPick = jest.spyOn(device.services.mediaPicker, 'takePendingPick');
  await fillNewClimb();
  await pressControl('Camera', 'radio');
  await screen.findByLabelText('Chosen wall photo');

  await restartApp(device);
  await pressControl('New climb');

  expect(takePendingPick).not.toHaveBeenCalled();
});

test('a capture that an earlier run left goes to the photo library', async () => {
  await device.services.files.writeBytes('captures/send.mp4', buildVideoFile());

  await restartApp(device);

  await screen.findByText(/is now in your photo library/);
  expect(device.listFiles()).toEqual(['external/photos/send.mp4']);
});
