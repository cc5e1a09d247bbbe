import { screen } from '@testing-library/react-native';

import { deleteHold } from '@/domain/edits/holds';
import { buildBeta, buildClimb, buildFullClimb } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { layOutWall, tapWall } from '@test/support/wall';

import { findChange } from '../rules/findChange';

async function openBetaEditor(name) {
  await pressControl(`More actions for ${name}`);
  await pressControl(/^Edit/);
  await layOutWall();
}

describe('with two betas', () => {
  beforeEach(() =>
    startAppWithClimb(
      buildClimb({ betas: [buildBeta({ name: 'Dyno' }), buildBeta({ name: 'Static' })] }),
    ),
  );

  test('undo in one beta opens the other, which it changed', async () => {
    await openBetaEditor('Dyno');
    await tapWall(0.5, 0.5);
    await pressControl('Back');
    await openBetaEditor('Static');

    await pressControl('Undo');

    expect(await screen.findByRole('heading', { name: 'Dyno' })).toBeVisible();
  });

  test('undo of a hold opens the Wall Editor', async () => {
    await pressControl('Edit Wall');
    await layOutWall();
    await tapWall(0.5, 0.5);
    await pressControl('Moves', 'tab');

    await pressControl('Undo');

    expect(await screen.findByRole('tab', { name: 'Holds', selected: true })).toBeVisible();
  });
});

test('Redo survives undoing the first beta and opening Moves again', async () => {
  await startAppWithClimb(buildClimb());
  await pressControl('Edit Wall');
  await pressControl('Moves', 'tab');
  await layOutWall();
  await tapWall(0.5, 0.5);
  await pressControl('Undo');

  await pressControl('Holds', 'tab');
  await pressControl('Moves', 'tab');

  expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
});

describe('the deletion of a hold that a beta uses', () => {
  const climb = buildFullClimb();
  const editedClimb = deleteHold(climb, climb.holds[1].id);

  test('shows in that beta if it is open', () => {
    const [{ id, moves }] = climb.betas;

    expect(findChange(climb, editedClimb, id)).toEqual({
      type: 'beta',
      betaId: id,
      moveId: moves[1].id,
    });
  });

  test('shows at the hold otherwise', () => {
    expect(findChange(climb, editedClimb)).toEqual({ type: 'wall', point: climb.holds[1] });
  });
});
