import { openClimb, pressControl } from '@test/support/renderApp';
import { layOutWall, tapWall } from '@test/support/wall';

import { seedClimb } from './seedClimb';
import { testFaults } from './testFaults';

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
  seed: seedClimb,
  navigate: openWallEditor,
  buttons: ['Add/Replace Photo', 'Replace Photo', 'Library', 'Apply'],
});

testFaults('adding a detail photo', {
  seed: seedClimb,
  navigate: openWallEditor,
  buttons: ['Add/Replace Photo', 'Add photo', 'Library', 'Place photo'],
});
