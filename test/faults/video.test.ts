import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { createFakeVideoFrames } from '@dev/fakes/fakeClimbingVideo';
import { buildClimb } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { openClimb, pressControl, typeText } from '@test/support/renderApp';
import { addVideoClimb, buildVideoBeta, stubVideoFrames } from '@test/support/videoClimb';

import { testFaults } from './testFaults';

const seed = (device) => addVideoClimb(device, [buildVideoBeta([null, null], { videoId: null })]);

testFaults('linking a video', {
  seed,
  stubServices: stubVideoFrames,
  async navigate() {
    await openClimb('Roof');
    await pressControl('More actions for Beta 1');
    await pressControl('Link a video');
  },
  buttons: ['Send'],
});

testFaults('creating a climb from a frame', {
  seed,
  stubServices: stubVideoFrames,
  async navigate() {
    await openClimb('Roof');
    await pressControl(/^Media/);
    await pressControl(/^Play Send/);
    await pressControl('More actions for Send');
    await pressControl('New climb from this frame');
    await typeText('Name', 'Arete');
  },
  buttons: ['Save'],
});

const seedEmptyClimb = (device) => device.repository.putClimb(buildClimb({ name: 'Roof' }));

function stubPickedVideo(device) {
  device.setPickedMedia(buildVideoFile(), 'mp4');
  device.services.videoFrames = createFakeVideoFrames(Skia, 1000, () => null, 0.1);
}

testFaults('saving a new climb with a beta and its video', {
  seed: seedEmptyClimb,
  stubServices: stubPickedVideo,
  async navigate() {
    await pressControl('New climb');
    await pressControl('Video', 'radio');
    await screen.findByText('Tap your back');
  },
  buttons: ['Map by hand'],
});

testFaults('adding a beta and its video to a climb', {
  seed: seedEmptyClimb,
  stubServices: stubPickedVideo,
  async navigate() {
    await openClimb('Roof');
    await pressControl('New Beta');
    await pressControl('From a video');
    await screen.findByText('Tap your back');
  },
  buttons: ['Map by hand'],
});
