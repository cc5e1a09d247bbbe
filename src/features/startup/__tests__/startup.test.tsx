import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { buildClimb } from '@test/support/builders';
import { pressControl } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

test('Retry opens the same climbs after the database failed to open', async () => {
  const { services, repository } = await createTestDevice();
  await repository.putClimb(buildClimb({ name: 'Roof' }));
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
  render(<App services={services} />);
  await screen.findByText('Your climbs could not be opened');

  await pressControl('Retry');

  expect(await screen.findByText('Roof')).toBeVisible();
});

test('a database from a newer release asks for an update', async () => {
  const { services } = await createTestDevice();
  await (await services.openDatabase()).executeScript('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText(/Update the app to open them/)).toBeVisible();
});
