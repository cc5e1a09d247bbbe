import { screen } from '@testing-library/react-native';

import { createFakePrinter } from '@dev/fakes/fakePrinter';
import { createFakeVideoEncoder } from '@dev/fakes/fakeVideoEncoder';

import { buildFiveMoveClimb } from './exportFixtures';
import { openClimb, pressControl, startApp } from './renderApp';
import { createTestDevice } from './testDevice';

/** Starts the app with a fake printer and encoder, and opens Export for the first beta. */
export async function openExportScreen(climb = buildFiveMoveClimb()) {
  const device = await createTestDevice();
  device.services.printer = createFakePrinter(device.services);
  device.services.videoEncoder = createFakeVideoEncoder(device.services.files);
  await device.addPhotoClimb(climb);
  await startApp(device);
  await openClimb(climb.name);
  await pressControl(`More actions for ${climb.betas[0].name}`);
  await pressControl('Export');
  await screen.findByLabelText('Preview of the PDF');
  return device;
}
