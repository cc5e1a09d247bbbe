import { buildClimb, buildHold } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { openHoldMedia } from '@test/support/holdMedia';
import { openClimb, pressControl } from '@test/support/renderApp';

import { stubPhotoPicker } from './seedClimb';
import { testFaults } from './testFaults';

function seed(device) {
  return device.repository.putClimb(buildClimb({ name: 'Roof', holds: [buildHold()] }));
}

async function openHold() {
  await openClimb('Roof');
  await openHoldMedia();
}

testFaults('attaching a close-up', {
  seed,
  stubServices: stubPhotoPicker,
  navigate: openHold,
  buttons: ['Library'],
});

testFaults('attaching a voice note', { seed, navigate: openHold, buttons: ['Record', 'Stop'] });

testFaults('attaching a camera video', {
  seed,
  stubServices: (device) => device.setPickedMedia(buildVideoFile()),
  async navigate() {
    await openClimb('Roof');
    await pressControl(/^Media/);
  },
  buttons: ['Add video', 'Camera'],
});
