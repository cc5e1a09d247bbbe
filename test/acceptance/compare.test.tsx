import { screen } from '@testing-library/react-native';

import { buildBeta, buildClimb, buildMoves, onFreePoint } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

function buildLeftHandBeta(name, yValues) {
  return buildBeta({
    name,
    moves: buildMoves(...yValues.map((y) => ({ LH: onFreePoint(0.5, y) }))),
  });
}

test('acceptance 7: Compare highlights move 4, where two betas differ', async () => {
  const betas = [
    buildLeftHandBeta('Static', [0.9, 0.8, 0.7, 0.6, 0.3]),
    buildLeftHandBeta('Reachy', [0.9, 0.8, 0.7, 0.4, 0.3]),
  ];
  await startAppWithClimb(buildClimb({ betas }));

  await pressControl('Compare');

  const highlightedStep = await screen.findByRole('radio', { name: /different/ });
  expect(highlightedStep).toHaveAccessibleName('Step 4, different');
  expect(highlightedStep).toHaveTextContent(/≠/);
});
