import { fireEvent, screen } from '@testing-library/react-native';

import { addFullClimb } from '@test/support/betaFiles';
import { openClimb, pressControl, typeText } from '@test/support/renderApp';
import { createJpeg } from '@test/support/testDevice';
import { layOutWall, tapWall } from '@test/support/wall';

import { testFaults } from './testFaults';

async function seed(device) {
  await addFullClimb(device, { name: 'Roof' });
  device.setPickedMedia(createJpeg({ width: 40, height: 40 }));
}

async function openWallEditor() {
  await openClimb('Roof');
  await pressControl('Edit Wall');
  await layOutWall();
}

testFaults('creating a climb', {
  seed,
  async navigate() {
    await pressControl('New climb');
    await typeText('Name', 'Slab');
  },
  buttons: ['Library', 'Save'],
});

testFaults('deleting a hold', {
  seed,
  async navigate() {
    await openWallEditor();
    await pressControl('Select', 'radio');
    await tapWall(1 / 3, 0.5);
    await pressControl('Delete hold');
  },
  buttons: ['Delete hold', 'Back', 'Back'],
});

testFaults('replacing the photo', {
  seed,
  navigate: openWallEditor,
  buttons: ['Photos', 'Replace Photo', 'Library', 'Apply'],
});

testFaults('deleting a climb', {
  seed,
  navigate: async () => fireEvent(await screen.findByText('Roof'), 'longPress'),
  buttons: ['Delete', 'Delete climb'],
});

testFaults('archiving a climb', {
  seed,
  navigate: async () => fireEvent(await screen.findByText('Roof'), 'longPress'),
  buttons: ['Archive'],
});

testFaults('correcting an attempt', {
  seed,
  async navigate() {
    await openClimb('Roof');
    await pressControl('Project');
    await pressControl(/^Fell at move 2/);
    await pressControl('Sent', 'radio');
  },
  buttons: ['Save'],
});

testFaults('adding a detail photo', {
  seed,
  navigate: openWallEditor,
  buttons: ['Photos', 'Add photo', 'Library', 'Place photo'],
});

testFaults('creating a climb on the same wall', {
  seed,
  async navigate() {
    await openClimb('Roof');
    for (const name of ['Climb menu', 'New climb on this wall', 'Keep all', 'Next']) {
      await pressControl(name);
    }
  },
  buttons: ['Save'],
});
