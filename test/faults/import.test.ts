import { fireEventAsync, screen } from '@testing-library/react-native';

import { addFullClimb, exportClimb } from '@test/support/betaFiles';
import { buildBeta, buildClimb } from '@test/support/builders';
import { pressControl } from '@test/support/renderApp';

import { testFaults } from './testFaults';

const PICKED_PATH = 'external/received/climb.beta';

function stubServices({ services }) {
  const uri = services.files.getUri(PICKED_PATH);
  services.documentPicker.pickFiles = async () => [{ uri, name: 'climb.beta' }];
}

testFaults('importing over an existing climb', {
  async seed(device) {
    const climb = await addFullClimb(device, { name: 'Old' });
    const file = await exportClimb(device, { ...climb, name: 'New' });
    await device.services.files.writeBytes(PICKED_PATH, file);
  },
  stubServices,
  buttons: ['Import a .beta file', 'Replace', 'Replace anyway'],
});

testFaults('adding a file to an existing climb', {
  async seed(device) {
    const climb = await addFullClimb(device);
    const media = [...climb.media, { ...climb.media[0], id: 'second close-up' }];
    const file = await exportClimb(device, { ...climb, media, approachNotes: 'By the gate' });
    await device.services.files.writeBytes(PICKED_PATH, file);
  },
  stubServices,
  buttons: ['Import a .beta file', 'Add to mine'],
});

testFaults('naming the first sender of a batch', {
  async seed(device) {
    const file = await exportClimb(device, buildClimb({ betas: [buildBeta()] }));
    await device.services.files.writeBytes(PICKED_PATH, file);
  },
  stubServices({ services }) {
    const uri = services.files.getUri(PICKED_PATH);
    services.documentPicker.pickFiles = async () =>
      ['a.beta', 'b.beta'].map((name) => ({ uri, name }));
  },
  async navigate() {
    await pressControl('Import a .beta file');
    const [firstField] = await screen.findAllByLabelText('From (optional)');
    await fireEventAsync.changeText(firstField, 'Coach');
  },
  buttons: ['Add to mine'],
});
