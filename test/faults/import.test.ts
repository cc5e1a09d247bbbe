import { addFullClimb, exportClimb, setPickedFiles } from '@test/support/betaFiles';

import { testFaults } from './testFaults';

testFaults('importing over an existing climb', {
  async seed(device) {
    const climb = await addFullClimb(device, { name: 'Old' });
    setPickedFiles(device, { 'climb.beta': await exportClimb(device, { ...climb, name: 'New' }) });
  },
  buttons: ['Import a .beta file', 'Replace', 'Replace anyway'],
});

testFaults('adding a file to an existing climb', {
  async seed(device) {
    const climb = await addFullClimb(device);
    const media = [...climb.media, { ...climb.media[0], id: 'second close-up' }];
    const file = await exportClimb(device, { ...climb, media, approachNotes: 'By the gate' });
    setPickedFiles(device, { 'climb.beta': file });
  },
  buttons: ['Import a .beta file', 'Add to mine'],
});
