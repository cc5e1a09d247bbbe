import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildHold,
  buildMoves,
  buildProtection,
  onFreePoint,
  onHold,
} from '@test/support/builders';
import { pressControl, startAppWithClimb, typeText } from '@test/support/renderApp';
import { dragOnWall, layOutWall, tapWall } from '@test/support/wall';

const START = {
  LH: onFreePoint(0.3, 0.5),
  RH: onFreePoint(0.6, 0.5),
  LF: onFreePoint(0.3, 0.9),
  RF: onFreePoint(0.6, 0.9),
};
const CRIMP = buildHold({ id: 'crimp', type: 'crimp', x: 0.3, y: 0.2 });

async function openEditor(betaFields = {}, climbFields = {}) {
  const beta = buildBeta({
    moves: buildMoves(START, { RH: onHold('crimp') }, { LF: onFreePoint(0.3, 0.7) }),
    ...betaFields,
  });
  const device = await startAppWithClimb(
    buildClimb({ holds: [CRIMP], betas: [beta], ...climbFields }),
  );
  await pressControl('Edit Wall');
  await pressControl('Moves', 'tab');
  await layOutWall();
  return device;
}

async function loadMoves(device) {
  return (await device.loadLatestClimb()).betas.at(-1).moves;
}

function listStripLabels() {
  return screen
    .getAllByRole('radio', { name: /^Move \d/ })
    .map(({ props }) => props.accessibilityLabel)
    .sort();
}

test('dragging a limb near a hold adds a move to that hold', async () => {
  const device = await openEditor({ moves: buildMoves(START) });

  await dragOnWall(START.LH, { x: 0.33, y: 0.21 });

  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([
    START,
    { LH: onHold('crimp') },
  ]);
});

test('an interrupted drag changes nothing', async () => {
  const device = await openEditor({ moves: buildMoves(START) });

  await dragOnWall(START.LH, CRIMP, State.CANCELLED);

  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([START]);
});

test('Move earlier swaps the move with the one before it', async () => {
  await openEditor();

  await pressControl('Edit move');
  await pressControl('Move earlier');

  expect(listStripLabels()).toEqual([
    'Move 1: Start',
    'Move 2: Left foot up',
    'Move 3: Right hand up and left to crimp',
  ]);
});

test('dragging a strip item by one width moves it by one index', async () => {
  await openEditor();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('move-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, x: 80, translationX: 0 },
      { translationX: 60 },
      { state: State.END, translationX: 60 },
    ]),
  );

  expect(listStripLabels()).toEqual([
    'Move 1: Start',
    'Move 2: Left foot up',
    'Move 3: Right hand up and left to crimp',
  ]);
});

test('"Same as before" removes the change of the selected limb', async () => {
  await openEditor();

  await pressControl('Same as before');

  expect(listStripLabels()[2]).toBe('Move 3: Stay in position');
});

test('a technique chip sets the technique of the selected move', async () => {
  const device = await openEditor();

  await pressControl('Heel hook', 'checkbox');

  expect((await loadMoves(device)).map(({ technique }) => technique)).toEqual([
    null,
    null,
    'heelHook',
  ]);
});

test('a note stops at 280 characters and is saved on leaving the screen', async () => {
  const device = await openEditor();
  await pressControl('Note');

  await typeText('Move note', '🧗'.repeat(281));
  await pressControl('Back');

  expect((await loadMoves(device))[2].note).toBe('🧗'.repeat(280));
});

test('"New beta from here" copies the beta up to the selected move', async () => {
  const device = await openEditor();
  await pressControl(/^Move 2/, 'radio');

  await pressControl('Edit move');
  await pressControl('New beta from here');

  expect(await screen.findByRole('heading', { name: 'Beta 2' })).toBeVisible();
  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([
    START,
    { RH: onHold('crimp') },
  ]);
});

test('New Beta and Back store no beta', async () => {
  const device = await startAppWithClimb(buildClimb());

  await pressControl('New Beta');
  await pressControl(/^Right hand:/, 'radio');
  await pressControl('Back');

  expect((await device.loadLatestClimb()).betas).toEqual([]);
});

test('a new beta can be edited again after its first edit is undone', async () => {
  const device = await openEditor({}, { betas: [] });
  await tapWall(0.8, 0.8);

  await pressControl('Undo');
  await tapWall(CRIMP.x, CRIMP.y);

  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([{ LH: onHold('crimp') }]);
});

test('one tap corrects the limb of a tapped move', async () => {
  const device = await openEditor({ moves: buildMoves(START) });
  await tapWall(CRIMP.x, CRIMP.y);

  await pressControl('RH: use right hand instead');

  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([
    START,
    { RH: onHold('crimp') },
  ]);
});

test('after Hands only, a tap beside the hands adds a hand move', async () => {
  await openEditor({ moves: buildMoves({ LH: START.LH, RH: START.RH }) });

  await pressControl('Hands only');
  await tapWall(0.8, 0.51);

  expect(listStripLabels()).toEqual(['Move 1: Start', 'Move 2: Right hand right']);
});

test('Holds and then Moves returns to the same beta and move', async () => {
  const moves = buildMoves(START, { RH: onFreePoint(0.6, 0.3) }, { LF: onFreePoint(0.3, 0.7) });
  const newerBeta = buildBeta({ name: 'Beta 2', updatedAt: '2030-01-01T00:00:00.000Z' });
  await startAppWithClimb(buildClimb({ betas: [buildBeta({ moves }), newerBeta] }));
  await pressControl(/^Beta 1/);
  await pressControl(/^Move 2/, 'radio');

  await pressControl('Holds', 'tab');
  await pressControl('Moves', 'tab');

  expect(await screen.findByRole('heading', { name: 'Beta 1' })).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Move 2/ })).toBeChecked();
});

test('a drag while the note is open keeps the note', async () => {
  await openEditor({ moves: buildMoves(START) });
  await pressControl('Note');
  await typeText('Move note', 'Hips in');

  await dragOnWall(START.LH, CRIMP);

  expect(screen.getByDisplayValue('Hips in')).toBeVisible();
});

test('undoing "New beta from here" shows the original beta', async () => {
  await openEditor();
  await pressControl('Edit move');
  await pressControl('New beta from here');
  await screen.findByRole('heading', { name: 'Beta 2' });

  await pressControl('Undo');

  expect(await screen.findByRole('heading', { name: 'Beta 1' })).toBeVisible();
});

test('each undo selects the move that it changes', async () => {
  await openEditor();
  await pressControl('Dyno', 'checkbox');
  await pressControl(/^Move 2/, 'radio');
  await pressControl('Flag', 'checkbox');

  await pressControl('Undo');
  await pressControl('Undo');

  expect(screen.getByRole('radio', { name: /^Move 3/ })).toBeChecked();
});

test('a tap on the wall while the note is open moves no limb', async () => {
  const device = await openEditor({ moves: buildMoves(START) });
  await pressControl('Note');

  await tapWall(0.9, 0.1);

  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([START]);
});

test('the 201st move is refused with a message that names the limit', async () => {
  await openEditor({ moves: buildMoves(...Array(200).fill({})) });

  await pressControl('Add move');

  expect(await screen.findByText('A beta can have up to 200 moves.')).toBeVisible();
});

test('a move can start a named section', async () => {
  const device = await openEditor();

  await pressControl('Edit move');
  await pressControl('Start a section here');
  await typeText('Section name', ' Crux ');
  await pressControl('Save');

  expect((await loadMoves(device))[2].sectionName).toBe('Crux');
});

test('Clip and a tap on a bolt make the selected move clip it', async () => {
  await openEditor({}, { protection: [buildProtection({ x: 0.8, y: 0.3 })] });

  await pressControl('Clip', 'radio');
  await tapWall(0.8, 0.3);

  expect(listStripLabels()[2]).toBe('Move 3: Left foot up, clip bolt 1');
});

test('a wall with no protection has no Clip tool', async () => {
  await openEditor();

  expect(screen.queryByRole('radio', { name: 'Clip' })).toBeNull();
});

test('the strip counts the falls at a move', async () => {
  const moves = buildMoves(START, { RH: onHold('crimp') });

  await openEditor(
    { id: 'beta', moves },
    { attempts: [buildAttempt({ betaId: 'beta', outcome: 'fell', moveId: moves[1].id })] },
  );

  expect(listStripLabels()[1]).toBe('Move 2: Right hand up and left to crimp, 1 fall');
});

describe('with the Figure panel open', () => {
  const pelvis = { x: 0.45, y: 0.72 };

  async function openPosedStart() {
    const device = await openEditor({ moves: [{ ...buildMoves(START)[0], joints: { pelvis } }] });
    await pressControl('Figure');
    return device;
  }

  test('dragging the hips stores their position', async () => {
    const device = await openPosedStart();

    await dragOnWall(pelvis, { x: 0.55, y: 0.72 });

    expect((await loadMoves(device))[0].joints.pelvis.x).toBeCloseTo(0.55);
  });

  test('Reset removes the stored joints', async () => {
    const device = await openPosedStart();

    await pressControl('Reset');

    expect((await loadMoves(device))[0].joints).toBeNull();
  });
});
