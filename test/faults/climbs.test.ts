import { fireEvent, screen } from '@testing-library/react-native';

import { openClimb, pressControl, typeText } from '@test/support/renderApp';

import { seedClimb, stubPhotoPicker } from './seedClimb';
import { testFaults } from './testFaults';

testFaults('creating a climb', {
  seed: seedClimb,
  stubServices: stubPhotoPicker,
  async navigate() {
    await pressControl('New climb');
    await typeText('Name', 'Slab');
  },
  buttons: ['Library', 'Save'],
});

testFaults('deleting a climb', {
  seed: seedClimb,
  navigate: async () => fireEvent(await screen.findByText('Roof'), 'longPress'),
  buttons: ['Delete', 'Delete climb'],
});

testFaults('archiving a climb', {
  seed: seedClimb,
  navigate: async () => fireEvent(await screen.findByText('Roof'), 'longPress'),
  buttons: ['Archive'],
});

testFaults('correcting an attempt', {
  seed: seedClimb,
  async navigate() {
    await openClimb('Roof');
    await pressControl('Project');
    await pressControl(/^Fell at move 2/);
    await pressControl('Sent', 'radio');
  },
  buttons: ['Save'],
});

testFaults('creating a climb on the same wall', {
  seed: seedClimb,
  async navigate() {
    await openClimb('Roof');
    for (const name of ['Climb menu', 'New climb on this wall', 'Keep all', 'Next']) {
      await pressControl(name);
    }
  },
  buttons: ['Save'],
});
