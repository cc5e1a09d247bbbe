import { openClimb, pressControl } from '@test/support/renderApp';
import { createJpeg } from '@test/support/testDevice';
import { layOutWall, tapWall } from '@test/support/wall';

import { seedClimb } from './seedClimb';
import { testFaults } from './testFaults';

// Each run registers the two photos at a fixed height, so narrow ones take less time.
const NARROW_SIZE = { width: 8, height: 40 };

async function seedNarrowClimb(device) {
  await device.addPhotoClimb(await seedClimb(device), NARROW_SIZE);
}

function stubNarrowPhoto(device) {
  device.setPickedMedia(createJpeg(NARROW_SIZE));
}

async function openWallEditor() {
  await openClimb('Roof');
  await pressControl('Edit Wall');
  await layOutWall();
}

testFaults('deleting a hold', {
  seed: seedClimb,
  async navigate() {
    await openWallEditor();
    await pressControl('Select', 'radio');
    await tapWall(1 / 3, 0.5);
    await pressControl('Delete hold');
  },
  buttons: ['Delete hold', 'Back', 'Back'],
});

testFaults('replacing the photo', {
  seed: seedNarrowClimb,
  stubServices: stubNarrowPhoto,
  navigate: openWallEditor,
  buttons: ['Add/Replace Photo', 'Replace Photo', 'Library', 'Apply'],
});

testFaults('adding a detail photo', {
  seed: seedNarrowClimb,
  stubServices: stubNarrowPhoto,
  navigate: openWallEditor,
  buttons: ['Add/Replace Photo', 'Add photo', 'Library', 'Place photo'],
});
