import { fireEvent, screen } from '@testing-library/react-native';

import { buildBeta, buildClimb, buildMove, onFreePoint } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

async function startReview(reviewFlags = [false, true, false]) {
  const moves = reviewFlags.map((needsReview, index) =>
    buildMove({ limbs: { LH: onFreePoint(0.5, 0.8 - index / 10) }, needsReview }),
  );
  await startAppWithClimb(buildClimb({ betas: [buildBeta({ moves })] }));
  await pressControl(/^Beta 1/);
  await pressControl(/^Draft/);
}

test('the draft button selects the next move that needs review', async () => {
  await startReview();

  expect(screen.getByRole('radio', { name: /^Move 2/ })).toBeChecked();
});

test.each(['Looks right', 'Not a move', 'RH: use right hand instead'])(
  '%s ends the review of a move',
  async (controlName) => {
    await startReview();

    await pressControl(controlName);

    expect(screen.queryByText(/to check/)).toBeNull();
  },
);

test('a double tap on Not a move deletes one move', async () => {
  await startReview([false, true, true, true]);
  await pressControl(/^Draft/);

  for (const timestamp of [1000, 1150]) {
    const nativeEvent = { pageX: 100, pageY: 700, timestamp };
    fireEvent.press(screen.getByLabelText('Not a move'), { nativeEvent });
  }

  expect(await screen.findByText(/^Draft/)).toHaveTextContent('Draft · 2 to check');
});
