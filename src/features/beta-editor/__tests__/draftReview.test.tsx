import { screen } from '@testing-library/react-native';

import { buildBeta, buildClimb, buildMove, onFreePoint } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

beforeEach(async () => {
  const moves = [false, true, false].map((needsReview, index) =>
    buildMove({ limbs: { LH: onFreePoint(0.5, 0.8 - index / 10) }, needsReview }),
  );
  await startAppWithClimb(buildClimb({ betas: [buildBeta({ moves })] }));
  await pressControl(/^Beta 1/);
  await pressControl('Draft · 1 to check');
});

test('the draft button selects the next move that needs review', () => {
  expect(screen.getByRole('radio', { name: /^Move 2/ })).toBeChecked();
});

test.each(['Looks right', 'Not a move', 'RH: use right hand instead'])(
  '%s ends the review of a move',
  async (controlName) => {
    await pressControl(controlName);

    expect(screen.queryByText(/to check/)).toBeNull();
  },
);
