import { buildClimb, buildHold } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { openHoldMedia } from '@test/support/holdMedia';
import { openClimb, pressControl } from '@test/support/renderApp';
import { createJpeg } from '@test/support/testDevice';

import { testFaults } from './testFaults';

const seedWithPick = (createBytes) => async (device) => {
  await device.repository.putClimb(buildClimb({ name: 'Roof', holds: [buildHold()] }));
  device.setPickedMedia(createBytes());
};

async function openHold() {
  await openClimb('Roof');
  await openHoldMedia();
}

const seed = seedWithPick(() => createJpeg({ width: 40, height: 40 }));

testFaults('attaching a close-up', { seed, navigate: openHold, buttons: ['Library'] });

testFaults('attaching a voice note', { seed, navigate: openHold, buttons: ['Record', 'Stop'] });

testFaults('attaching a camera video', {
  seed: seedWithPick(buildVideoFile),
  async navigate() {
    await openClimb('Roof');
    await pressControl(/^Media/);
  },
  buttons: ['Add video', 'Camera'],
});
