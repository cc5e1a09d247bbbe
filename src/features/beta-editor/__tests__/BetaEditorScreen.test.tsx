import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CRIMP, listStripLabels, loadMoves, openEditor, START } from '@test/support/betaEditor';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildMoves,
  onFreePoint,
  onHold,
} from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { dragOnWall, tapWall } from '@test/support/wall';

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

async function openOlderBeta() {
  const moves = buildMoves(START, { RH: onFreePoint(0.6, 0.3) }, { LF: onFreePoint(0.3, 0.7) });
  const newerBeta = buildBeta({ name: 'Beta 2', updatedAt: '2026-06-01T00:00:00.000Z' });
  await startAppWithClimb(buildClimb({ betas: [buildBeta({ moves }), newerBeta] }));
  await pressControl(/^Beta 1/);
}

async function copyBeta() {
  await pressControl('Edit move');
  await pressControl('New beta from here');
  await screen.findByRole('heading', { name: 'Beta 3' });
}

test('Holds and then Moves returns to the same beta and move', async () => {
  await openOlderBeta();
  await pressControl(/^Move 2/, 'radio');

  await pressControl('Holds', 'tab');
  await pressControl('Moves', 'tab');

  expect(await screen.findByRole('heading', { name: 'Beta 1' })).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Move 2/ })).toBeChecked();
});

test('undoing "New beta from here" shows the original beta', async () => {
  await openOlderBeta();
  await copyBeta();

  await pressControl('Undo');

  expect(screen.getByRole('heading')).toHaveTextContent('Beta 1');
});

test('after undoing a new beta, the next undo stays on the beta that it changes', async () => {
  await openOlderBeta();
  await pressControl('Dyno', 'checkbox');
  await copyBeta();
  for (const name of ['Undo', 'Redo', 'Undo']) await pressControl(name);

  await pressControl('Undo');

  expect(screen.getByRole('heading')).toHaveTextContent('Beta 1');
});

test('an undo shows the hidden annotations again', async () => {
  await openEditor();
  await pressControl('Dyno', 'checkbox');
  await pressControl('Hide marks');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Hide marks' })).toBeVisible();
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

test('the 201st move is refused with a message that names the limit', async () => {
  await openEditor({ moves: buildMoves(...Array(200).fill({})) });

  await pressControl('Add move');

  expect(await screen.findByText('A beta can have up to 200 moves.')).toBeVisible();
});

test('the strip counts the falls at a move', async () => {
  const moves = buildMoves(START, { RH: onHold('crimp') });

  await openEditor(
    { id: 'beta', moves },
    { attempts: [buildAttempt({ betaId: 'beta', outcome: 'fell', moveId: moves[1].id })] },
  );

  expect(listStripLabels()[1]).toBe('Move 2: Right hand up and left to crimp, 1 fall');
});
