import { screen } from '@testing-library/react-native';

import { pressControl, startApp, typeText } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

test.each([
  ['a NUL', 'Roof\0 left 🧗'],
  ['a lone surrogate', 'Roof\ud83e left 🧗'],
])('a pasted name with %s keeps the text after it', async (_character, name) => {
  const device = await createTestDevice();
  await startApp(device);
  await pressControl(/^Create/);

  await typeText('Name', name);
  await pressControl('Save');
  await screen.findByRole('tab', { name: 'Holds' });

  expect((await device.loadLatestClimb()).name).toBe('Roof\ufffd left 🧗');
});
