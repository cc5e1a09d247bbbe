import { createFakePrinter } from '@dev/fakes/fakePrinter';
import { createFakeVideoEncoder } from '@dev/fakes/fakeVideoEncoder';
import { buildBeta, buildClimb, buildMoves, onFreePoint } from '@test/support/builders';
import { openClimb, pressControl } from '@test/support/renderApp';

import { testFaults } from './testFaults';

function stubServices(device) {
  device.services.printer = createFakePrinter(device.services);
  device.services.videoEncoder = createFakeVideoEncoder(device.services.files);
}

async function seed(device) {
  await device.addPhotoClimb(
    buildClimb({
      name: 'Roof',
      betas: [buildBeta({ moves: buildMoves({ LH: onFreePoint(0.5, 0.5) }) })],
    }),
    {
      width: 30,
      height: 40,
    },
  );
}

testFaults('backing up', {
  seed,
  navigate: () => pressControl('Settings'),
  buttons: [/^Back up all climbs/],
});

for (const formatName of ['PDF', 'Video', 'Picture']) {
  testFaults(`exporting a ${formatName}`, {
    seed,
    stubServices,
    async navigate() {
      await openClimb('Roof');
      await pressControl('More actions for Beta 1');
      await pressControl('Export');
      await pressControl(formatName, 'radio');
    },
    buttons: [/^Export /, 'Save to device'],
  });
}
