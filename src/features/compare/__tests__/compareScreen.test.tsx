import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBeta, buildClimb, buildMoves, onFreePoint } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

const START = { LH: onFreePoint(0.4, 0.6), RH: onFreePoint(0.6, 0.6), RF: onFreePoint(0.6, 0.9) };
const LEFT_HAND = { LH: onFreePoint(0.4, 0.4) };
const RIGHT_HAND = { RH: onFreePoint(0.6, 0.3) };
const FOOT = { RF: onFreePoint(0.6, 0.8) };

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
}

beforeEach(async () => {
  setWindowSize(390, 844);
  const betas = [
    buildBeta({ name: 'Tall', moves: buildMoves(START, LEFT_HAND, RIGHT_HAND) }),
    buildBeta({ name: 'Short', moves: buildMoves(START, FOOT, LEFT_HAND, RIGHT_HAND) }),
    buildBeta({ name: 'Twin', moves: buildMoves(START, LEFT_HAND, RIGHT_HAND) }),
  ];
  await startAppWithClimb(buildClimb({ betas }));
  await pressControl('Compare');
});

test('the strip shows a dash where a beta is shorter', async () => {
  expect(await screen.findByRole('radio', { name: 'Step 4, different' })).toHaveTextContent(/^—/);
});

test('Next difference describes the difference at that step', async () => {
  await pressControl('Next difference');

  expect(screen.getByText('A moves left hand, B right foot')).toBeVisible();
});

test('Next difference wraps round after the last one', async () => {
  await pressControl('Step 4, different', 'radio');

  await pressControl('Next difference');

  expect(screen.getByText(/^Step 2 of 4/)).toBeVisible();
});

test('Line up leaves only the extra move marked', async () => {
  await pressControl('Line up', 'checkbox');

  expect(screen.getByRole('radio', { name: /different/ })).toHaveAccessibleName(
    'Step 2, different',
  );
});

test('Line up stays on the move of A', async () => {
  await pressControl('Next move');

  await pressControl('Line up', 'checkbox');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Step 3, same');
});

test('Line up off and on again returns to a move that only B has', async () => {
  await pressControl('Line up', 'checkbox');
  await pressControl('Step 2, different', 'radio');

  await pressControl('Line up', 'checkbox');
  await pressControl('Line up', 'checkbox');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Step 2, different');
});

test('a tap on a stretch lines the betas up and plays it', async () => {
  await pressControl(/^Stretches: hands 0, feet 1/);

  await pressControl(/^B goes on for one more foot move/);

  expect(screen.getByRole('checkbox', { name: 'Line up' })).toBeChecked();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Step 2, different');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('Overlay shows both betas on one wall', async () => {
  await pressControl('Overlay');

  expect(screen.getByRole('slider')).toHaveAccessibleName('Wall with both betas');
});

test('another beta can be chosen at a step beyond its end', async () => {
  await pressControl('Step 4, different', 'radio');

  await pressControl('Beta B: Short');
  await pressControl('Twin', 'radio');

  expect(await screen.findByText('Step 1 of 3')).toBeVisible();
});

test('choosing the beta of the other side swaps the sides', async () => {
  await pressControl('Beta A: Tall');
  await pressControl('Short', 'radio');

  expect(await screen.findByRole('button', { name: 'Beta B: Tall' })).toBeVisible();
});

test('each wall describes its own move to a screen reader', async () => {
  await pressControl('Next move');

  expect(screen.getByRole('slider', { name: 'Wall of beta B' })).toHaveAccessibilityValue({
    text: 'Right foot up',
  });
});

test('a small window still describes the move of each side', async () => {
  await act(async () => setWindowSize(320, 568));

  await pressControl('Next move');

  expect(screen.getByText('A: Left hand up')).toBeVisible();
  expect(screen.getByText('B: Right foot up')).toBeVisible();
});
