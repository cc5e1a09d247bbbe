import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';
import { pressControl, typeText } from '@test/support/renderApp';

// Only the native modules are replaced. The entry and the device services are the phone's own.
// As in Android's Expo Go, there is no ExpoMediaLibraryNext and no NitroModules.
jest.mock('expo-media-library', () => {
  throw new Error("Cannot find native module 'ExpoMediaLibraryNext'");
});
jest.mock('react-native-nitro-modules', () => {
  throw new Error('The native NitroModules module could not be found');
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
// jest-expo's mock of getSharedPayloads is asynchronous, and the native function is not.
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [], clearSharedPayloads: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = await jest.requireActual('@dev/node/nodeDatabase').openNodeDatabase();
    return {
      execAsync: database.executeScript,
      runAsync: async (sql, parameters) => ({
        changes: await database.runStatement(sql, parameters),
      }),
      getAllAsync: database.queryRows,
      isInTransactionAsync: database.isInTransaction,
    };
  },
}));

test('the phone entry starts and saves a climb without the optional native modules', async () => {
  const fontBytes = readFileSync(
    'node_modules/@expo-google-fonts/assistant/700Bold/Assistant_700Bold.ttf',
  );
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockResolvedValue(Skia.Data.fromBytes(new Uint8Array(fontBytes)));
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);

  await pressControl('Create a climb');
  await typeText('Name', 'Roof');
  await pressControl('Save');

  expect(await screen.findByText('0 holds')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});
