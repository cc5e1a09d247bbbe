import { addFullClimb, exportClimb, setPickedFiles } from '@test/support/betaFiles';

import { testFaults } from './testFaults';

testFaults('importing over an existing climb', {
  async seed(device) {
    const climb = await addFullClimb(device, { name: 'Old' });
    setPickedFiles(device, { 'climb.beta': await exportClimb(device, { ...climb, name: 'New' }) });
  },
  buttons: ['Import a .beta file', 'Replace'],
});
