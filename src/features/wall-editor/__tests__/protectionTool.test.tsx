import { screen } from '@testing-library/react-native';

import { buildClimb } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { layOutWall, tapWall } from '@test/support/wall';

async function placeTwoBolts() {
  const device = await startAppWithClimb(buildClimb({ discipline: 'sport' }));
  await pressControl('Edit Wall');
  await layOutWall();
  await pressControl('Protection', 'radio');
  await tapWall(0.5, 0.8);
  await tapWall(0.5, 0.5);
  return device;
}

test('the hint names the piece that a pick would change', async () => {
  await placeTwoBolts();

  expect(screen.getByText('Tap the next piece, or pick to change bolt 2.')).toBeVisible();
});

test('the hint names the piece that a pick has changed', async () => {
  await placeTwoBolts();

  await pressControl('Anchor', 'radio');

  expect(screen.getByText(/^Changed bolt 2 to anchor/)).toBeVisible();
});

test('after a pick that came too early, Undo keeps the bolt and the anchor can follow', async () => {
  const device = await placeTwoBolts();
  await pressControl('Anchor', 'radio');

  await pressControl('Undo');
  await tapWall(0.5, 0.2);
  await pressControl('Anchor', 'radio');

  const { protection } = await device.loadLatestClimb();
  expect(protection.map(({ kind }) => kind)).toEqual(['bolt', 'bolt', 'anchor']);
});
