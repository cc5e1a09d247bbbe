import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { createFakeVideoFrames } from '@dev/fakes/fakeClimbingVideo';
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

testFaults('saving a new climb with a beta and its video', {
  async seed(device) {
    device.setPickedMedia(buildVideoFile(), 'mp4');
    device.services.videoFrames = createFakeVideoFrames(Skia, 1000, () => null, 0.1);
  },
  async navigate() {
    await pressControl('Create a climb');
    await pressControl('Video', 'radio');
    await screen.findByText('Tap your back');
  },
  buttons: ['Map by hand'],
});
