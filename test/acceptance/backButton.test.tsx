import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildBeta, buildClimb, buildHold, buildMoves, onHold } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { layOutWall, tapWall } from '@test/support/wall';

const handlers = new Set<() => boolean>();

/** As Android does: the newest handler first, until one returns true. */
async function pressBackButton() {
  await act(async () => [...handlers].reverse().some((handler) => handler()));
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const betas = [buildBeta({ moves: buildMoves({ LH: onHold('hold') }) })];
  await startAppWithClimb(buildClimb({ holds: [buildHold({ id: 'hold' })], betas }));
  await pressControl('Edit Wall');
  await layOutWall();
  await pressControl('Select', 'radio');
  await tapWall(0.5, 0.5);
});

test('the back button closes a dialog and leaves the sheet under it open', async () => {
  await pressControl('Delete hold');

  await pressBackButton();

  expect(screen.queryByText('Delete this hold?')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Type' })).toBeVisible();
});

test('the back button closes a sheet and stays in the editor', async () => {
  await pressBackButton();

  expect(screen.queryByRole('tab', { name: 'Type' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Holds' })).toBeVisible();
});

test('with nothing open, the back button navigates to Climb Detail', async () => {
  await pressControl('Close');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Edit Wall' })).toBeVisible();
});
