import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClimb } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { addCloseUp, addVoiceNote, openHoldMedia, startAppWithHold } from '@test/support/holdMedia';
import { pressControl } from '@test/support/renderApp';

test('acceptance 8: with the microphone denied, Record is disabled and the rest of the sheet works', async () => {
  const device = await startAppWithHold();
  device.services.audioRecorder.isPermissionDenied = async () => true;

  await openHoldMedia();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  await addCloseUp(device);
  expect(screen.getByRole('button', { name: 'Open Close-up 1' })).toBeEnabled();
});

test('acceptance 12: deleting a climb removes its files and one entry from the list', async () => {
  const device = await startAppWithHold();
  await device.repository.putClimb(buildClimb({ name: 'Slab' }));
  await openHoldMedia();
  await addCloseUp(device);
  await addVoiceNote();
  await pressControl('Back');
  // A bottom tab has the role "button" on iOS and "tab" on Android.
  fireEvent.press(await screen.findByText('Media'));
  device.setPickedMedia(buildVideoFile(), 'mp4');
  await pressControl('Add video');
  await pressControl('Library');
  await screen.findByText('Video 1');
  await pressControl('Back');
  // The close-up, its thumbnail, the voice note and the video.
  await waitFor(() => expect(device.listFiles()).toHaveLength(4));

  fireEvent(await screen.findByText('Roof'), 'longPress');
  await pressControl('Delete');
  await pressControl('Delete climb');

  await waitFor(() => expect(device.listFiles()).toEqual([]));
  expect(screen.getAllByRole('button', { name: /0 betas/ })).toHaveLength(1);
});
