import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { pressControl, restartApp, startApp, typeText } from '@test/support/renderApp';
import { createJpeg, createTestDevice } from '@test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.setPickedMedia(createJpeg());
  await startApp(device);
  await pressControl('Create a climb');
  await typeText('Name', 'Roof');
});

test('the form and its photo return after the app is destroyed with the camera open', async () => {
  const { services } = device;
  services.mediaPicker.takePendingPick = services.mediaPicker.pickMedia;
  services.mediaPicker.pickMedia = jest.fn(() => new Promise(() => undefined));
  fireEvent.press(screen.getByRole('radio', { name: 'Camera' }));
  await waitFor(() => expect(services.mediaPicker.pickMedia).toHaveBeenCalled());

  await screen.unmountAsync();
  render(<App services={services} />);

  expect(await screen.findByLabelText('Chosen wall photo')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof');
});

test('a pick that returns leaves no draft for the next start', async () => {
  await pressControl('Camera', 'radio');
  await screen.findByLabelText('Chosen wall photo');

  await restartApp(device);
  await pressControl('Create a climb');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
