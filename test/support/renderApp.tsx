import { configure, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { Climb } from '@/domain/types';

import { SHORT_WAIT } from './shortWait';
import { createTestDevice, type TestDevice } from './testDevice';

configure({ asyncUtilTimeout: 20_000 });

// Real SQLite and file calls finish between a test's steps, where act() cannot wrap their updates.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export async function startApp(device: TestDevice) {
  render(<App services={device.services} />);
  await screen.findByRole('heading', { name: 'Chalkline' }, SHORT_WAIT);
}

export async function restartApp(device: TestDevice) {
  await screen.unmountAsync();
  await startApp(device);
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name: string | RegExp, role: string | RegExp = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** From the list to Climb Detail. */
export async function openClimb(name: string) {
  await pressControl(name);
  await screen.findByRole('button', { name: 'Edit Wall' }, SHORT_WAIT);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull(), SHORT_WAIT);
}

/** Starts the app on a new device that has only `climb`, and opens its Climb Detail. */
export async function startAppWithClimb(climb: Climb) {
  const device = await createTestDevice();
  await device.repository.putClimb(climb);
  await startApp(device);
  await openClimb(climb.name);
  return device;
}
