import { openClimb, pressControl, typeText } from '@test/support/renderApp';
import { addVideoClimb, buildVideoBeta } from '@test/support/videoClimb';

import { testFaults } from './testFaults';

const seed = (device) => addVideoClimb(device, [buildVideoBeta([null, null], { videoId: null })]);

testFaults('linking a video', {
  seed,
  async navigate() {
    await openClimb('Roof');
    await pressControl('More actions for Beta 1');
    await pressControl('Link a video');
  },
  buttons: ['Send'],
});

testFaults('creating a climb from a frame', {
  seed,
  async navigate() {
    await openClimb('Roof');
    await pressControl(/^Media/);
    await pressControl('Play Send');
    await pressControl('More actions for Send');
    await pressControl('New climb from this frame');
    await typeText('Name', 'Arete');
  },
  buttons: ['Save'],
});
