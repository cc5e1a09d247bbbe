import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { changeAppState } from '@test/support/appState';
import { buildBeta, buildClimb, buildMoves, onFreePoint, RELEASED } from '@test/support/builders';
import { pressControl, startAppWithClimb, typeText } from '@test/support/renderApp';

import { getCopyName } from '../rules/getCopyName';

const LIMBS_BY_MOVE = [
  { LH: onFreePoint(0.4, 0.6) },
  { RH: onFreePoint(0.5, 0.3) },
  { LH: RELEASED },
];

let device;

async function chooseBetaAction(label) {
  await pressControl('More actions for Static');
  await pressControl(label);
}

async function chooseClimbAction(label) {
  await pressControl('Climb menu');
  await pressControl(label);
}

describe('a climb with one beta', () => {
  beforeEach(async () => {
    const beta = buildBeta({ name: 'Static', moves: buildMoves(...LIMBS_BY_MOVE) });
    device = await startAppWithClimb(buildClimb({ name: 'Roof', betas: [beta] }));
  });

  test('cannot be compared', () => {
    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('has a plain row, with no project actions', () => {
    expect(screen.queryByText('Test me')).toBeNull();
  });

  test('Enlarge wall hides the tabs', async () => {
    await pressControl('Enlarge wall');

    expect(screen.queryByRole('button', { name: 'Play Static' })).toBeNull();
  });

  test('Shrink wall restores the tabs', async () => {
    await pressControl('Enlarge wall');

    await pressControl('Shrink wall');

    expect(screen.getByRole('button', { name: 'Play Static' })).toBeVisible();
  });

  test('Duplicate adds a beta with the same moves', async () => {
    await chooseBetaAction('Duplicate');

    await waitFor(async () => {
      const [, copy] = (await device.loadLatestClimb()).betas;
      expect(copy.moves.map(({ limbs }) => limbs)).toEqual(LIMBS_BY_MOVE);
    });
  });

  test('Rename changes the name of the beta', async () => {
    await chooseBetaAction('Rename');
    await typeText('Beta name', ' Tall beta ');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Play Tall beta' })).toBeVisible();
  });

  test('Rename refuses the name of another beta', async () => {
    await chooseBetaAction('Duplicate');
    await chooseBetaAction('Rename');

    await typeText('Beta name', 'static COPY');

    expect(await screen.findByRole('alert')).toHaveTextContent('Another beta has this name.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Duplicate scrolls to the copy', async () => {
    await chooseBetaAction('Duplicate');
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    fireEvent(await screen.findByText('Static copy'), 'contentSizeChange', 390, 900);

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 900 });
  });

  test('New Beta then Back stores no beta', async () => {
    await pressControl('New Beta');
    await pressControl('Back');
    await screen.findByRole('button', { name: 'Edit Wall' });

    expect((await device.loadLatestClimb()).betas).toHaveLength(1);
  });

  test('shows its name once', () => {
    expect(screen.getAllByText('Roof')).toHaveLength(1);
  });

  test('is archived from its menu', async () => {
    await chooseClimbAction('Archive');
    await screen.findByText('Archived “Roof”');

    expect((await device.loadLatestClimb()).isArchived).toBe(true);
  });

  test('is deleted from its menu after confirmation', async () => {
    await chooseClimbAction('Delete');
    await pressControl('Delete climb');

    expect(await screen.findByText('No climbs yet')).toBeVisible();
  });

  test('Delete removes the beta after confirmation', async () => {
    await chooseBetaAction('Delete');
    await pressControl('Delete beta');

    expect(await screen.findByText('No betas yet')).toBeVisible();
  });

  test('notes typed just before the app goes to the background are saved', async () => {
    await pressControl(/^Notes/);
    await pressControl('Add notes');

    await typeText('Conditions', 'Shade after 3');
    await changeAppState('background');

    expect(await device.loadLatestClimb()).toMatchObject({ conditionsNotes: 'Shade after 3' });
  });

  test('Edit Climb saves the details', async () => {
    await pressControl('Edit Climb');
    await typeText('Name', 'Big roof');
    await pressControl('Trad', 'radio');
    await typeText('Grade', 'E5 6b');
    await typeText('Location', 'Stanage');
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'Big roof' });

    expect(await device.loadLatestClimb()).toMatchObject({
      name: 'Big roof',
      discipline: 'trad',
      grade: 'E5 6b',
      location: 'Stanage',
    });
  });

  test('Edit Climb keeps the form when the write fails', async () => {
    await pressControl('Edit Climb');
    await typeText('Name', 'Big roof');
    const database = await device.services.openDatabase();
    jest
      .spyOn(database, 'runStatement')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl('Save');

    expect(await screen.findByText('Not enough space')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Big roof');
  });
});

test('a second copy of a beta gets a number', () => {
  expect(getCopyName('Static', [buildBeta({ name: 'Static copy' })])).toBe('Static copy 2');
});

test('the name of a copy stays within 40 characters', () => {
  expect(getCopyName('x'.repeat(40), [])).toBe(`${'x'.repeat(35)} copy`);
});
