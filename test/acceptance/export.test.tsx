import { screen } from '@testing-library/react-native';

import { openExportScreen } from '@test/support/exportScreen';
import { pressControl } from '@test/support/renderApp';

test('acceptance 11: a beta of 5 moves is saved to the device as a guide of 5 rows', async () => {
  const { services } = await openExportScreen();

  await pressControl('Export PDF');
  await pressControl('Save to device');
  await screen.findByText('PDF saved');

  const guide = Buffer.from(await services.files.readBytes('external/saved/Test climb Beta 1.pdf'));
  expect(guide.toString().match(/Move \d+/g)).toEqual([
    'Move 1',
    'Move 2',
    'Move 3',
    'Move 4',
    'Move 5',
  ]);
});
