import { screen } from '@testing-library/react-native';

import { buildBeta, buildClimb, buildMove, buildProtection } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

test('the gear list has counts, in the order of first use', async () => {
  const protection = [
    buildProtection({ kind: 'cam', note: '0.5 purple' }),
    buildProtection(),
    buildProtection(),
  ];
  const moves = protection.map(({ id }) => buildMove({ protectionId: id }));
  await startAppWithClimb(buildClimb({ protection, betas: [buildBeta({ moves })] }));

  await pressControl('More actions for Beta 1');
  await pressControl('Rack');

  const items = await screen.findAllByText(/^\d (cam|quickdraw)/);
  expect(items.map(({ props }) => props.children)).toEqual(['1 cam (0.5 purple)', '2 quickdraws']);
});

test('a climb without protection offers no gear list', async () => {
  await startAppWithClimb(buildClimb({ betas: [buildBeta()] }));

  await pressControl('More actions for Beta 1');
  await screen.findByRole('button', { name: 'Rename' });

  expect(screen.queryByRole('button', { name: 'Rack' })).toBeNull();
});
