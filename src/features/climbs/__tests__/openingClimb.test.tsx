import { fireEvent, screen } from '@testing-library/react-native';

import { buildClimb } from '@test/support/builders';
import { pressControl, startApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

test('a tap on a card is ignored while another climb is opening', async () => {
  const device = await createTestDevice();
  for (const name of ['Roof', 'Slab']) await device.repository.putClimb(buildClimb({ name }));
  await startApp(device);
  const slabCard = await screen.findByRole('button', { name: 'Slab' });

  fireEvent.press(screen.getByRole('button', { name: 'Roof' }));
  fireEvent.press(slabCard);
  await pressControl('Edit Climb');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Roof');
});
