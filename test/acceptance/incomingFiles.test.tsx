import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import {
  addFullClimb,
  createBetaFile,
  createSourceFile,
  exportClimb,
} from '@test/support/betaFiles';
import { openClimb, pressControl, startApp, typeText } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';
import { layOutWall, tapWall } from '@test/support/wall';

/** Returns a function that opens a file in the running app, as another app would. */
function connectIncomingFiles(device) {
  const subscribe = jest.spyOn(device.services.incomingFiles, 'subscribe');
  return async (bytes) => {
    const sourceFile = await createSourceFile(device, bytes);
    await act(async () => subscribe.mock.lastCall[0]([sourceFile]));
  };
}

test('a file that launches the app opens the preview', async () => {
  const device = await createTestDevice();
  const sourceFile = await createSourceFile(device, await createBetaFile({ name: 'Roof' }));
  device.services.incomingFiles.subscribe = (listener) => {
    listener([sourceFile]);
    return () => undefined;
  };

  render(<App services={device.services} />);

  expect(await screen.findByRole('heading', { name: 'Roof' })).toBeVisible();
});

test('Replace on the open climb closes its editor and shows the new content', async () => {
  const device = await createTestDevice();
  const openFile = connectIncomingFiles(device);
  const climb = await addFullClimb(device, { name: 'Old' });
  const file = await exportClimb(device, { ...climb, name: 'New' });
  await startApp(device);
  await openClimb('Old');
  await pressControl('Edit Wall');
  await layOutWall();
  await tapWall(0.8, 0.8);

  await openFile(file);
  await pressControl('Replace');
  await screen.findByText(/^Your 1 hold and name for the climb are not in this file/);
  await pressControl('Replace anyway');
  await pressControl('Edit Wall');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
  expect(await device.loadLatestClimb()).toMatchObject({ name: 'New', holds: climb.holds });
});

test('importing over the New Climb form keeps what was typed', async () => {
  const device = await createTestDevice();
  const openFile = connectIncomingFiles(device);
  const file = await createBetaFile();
  await startApp(device);
  await pressControl('Create a climb');
  await typeText('Name', 'Slab');

  await openFile(file);
  await pressControl('Import');

  expect(await screen.findByDisplayValue('Slab')).toBeVisible();
});

test.each([
  ['Edit Climb', 'Replace', ['Edit Climb'], 'Name'],
  ['Log attempt', 'Keep both', ['More actions for Beta 1', 'Log attempt'], 'Note (optional)'],
  ['Add link', 'Keep both', [/^Media/, 'Add link'], 'Title'],
])('importing over %s with %s keeps what was typed', async (_form, action, controls, label) => {
  const device = await createTestDevice();
  const openFile = connectIncomingFiles(device);
  const file = await exportClimb(device, await addFullClimb(device, { name: 'Roof' }));
  await startApp(device);
  await openClimb('Roof');
  for (const name of controls) await pressControl(name, /button|tab/);
  await typeText(label, 'Slab');

  await openFile(file);
  await pressControl(action);

  expect(await screen.findByDisplayValue('Slab')).toBeVisible();
});
