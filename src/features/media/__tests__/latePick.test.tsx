import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildClimb } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { openClimb, pressControl, startAppWithClimb } from '@test/support/renderApp';

let device;
let finishPick;

// Starts a video pick in "Roof" and returns to the list before it has finished.
beforeEach(async () => {
  device = await startAppWithClimb(buildClimb({ id: 'roof', name: 'Roof' }));
  await device.repository.putClimb(buildClimb({ id: 'slab', name: 'Slab' }));
  device.setPickedMedia(buildVideoFile(), 'mp4');
  const { mediaPicker } = device.services;
  const pick = new Promise((resolve) => (finishPick = resolve)).then(mediaPicker.pickMedia);
  mediaPicker.pickMedia = () => pick;
  await pressControl(/^Media/);
  await pressControl('Add video');
  // pressControl would wait for the pick.
  fireEvent.press(await screen.findByRole('button', { name: 'Library' }));
  await pressControl('Back');
});

test('a video that arrives while another climb is open is attached to its own climb', async () => {
  await openClimb('Slab');

  finishPick();

  await waitFor(async () =>
    expect((await device.repository.loadClimb('roof')).media).toMatchObject([{ kind: 'video' }]),
  );
  expect((await device.repository.loadClimb('slab')).media).toEqual([]);
});

test('a video that arrives after its climb was deleted leaves no climb and no file', async () => {
  await fireEventAsync(await screen.findByText('Roof'), 'longPress');
  await pressControl('Delete');
  await pressControl('Delete climb');

  finishPick();

  await screen.findByText(/could not be saved/);
  expect(await device.repository.loadClimb('roof')).toBeNull();
  await waitFor(() => expect(device.listFiles()).toEqual([]));
});
