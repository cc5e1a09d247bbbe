import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { strings } from '@/strings';
import { buildClimb } from '@test/support/builders';
import { pressControl, startApp } from '@test/support/renderApp';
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

test('a database from a newer release shows the update message', async () => {
  const { services } = await createTestDevice();
  await (await services.openDatabase()).executeScript('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText(/Update the app to open them/)).toBeVisible();
});

test('Retry after a render error shows the climbs without a second startup', async () => {
  const device = await createTestDevice();
  await device.repository.putClimb(buildClimb({ name: 'Roof' }));
  const openDatabase = jest.spyOn(device.services, 'openDatabase');
  await startApp(device);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(strings.climbList, 'deleteTitle').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await fireEventAsync(await screen.findByText('Roof'), 'longPress');
  await pressControl('Delete');

  await pressControl('Retry');

  expect(await screen.findByText('Roof')).toBeVisible();
  expect(openDatabase).toHaveBeenCalledTimes(1);
});
