import { fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  buildBeta,
  buildClimb,
  buildHold,
  buildLabel,
  buildMove,
  buildMoves,
  buildProtection,
  onHold,
} from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';
import { pressControl, startAppWithClimb, typeText } from '@test/support/renderApp';
import { dragOnWall, fireWallGesture, layOutWall, tapWall } from '@test/support/wall';

// The 1000 × 1500 canvas exactly fills this view.
const VIEW_SIZE = { width: 400, height: 600 };

async function openEditor(toolName, climbFields = {}) {
  const device = await startAppWithClimb(buildClimb(climbFields));
  await pressControl('Edit Wall');
  await layOutWall(VIEW_SIZE);
  await pressControl(toolName, 'radio');
  return device;
}

test('a picked type applies to the hold just placed and to the following ones', async () => {
  const device = await openEditor('Hold');

  await tapWall(0.2, 0.2);
  await tapWall(0.4, 0.4);
  await pressControl('Crimp', 'radio');
  await tapWall(0.6, 0.6);

  expect((await device.loadLatestClimb()).holds.map(({ type }) => type)).toEqual([
    null,
    'crimp',
    'crimp',
  ]);
});

test.each([
  ['Hold', 'holds'],
  ['Protection', 'protection'],
])('a double tap with the %s tool places one annotation', async (toolName, field) => {
  const device = await openEditor(toolName);

  await tapWall(0.2, 0.2);
  await tapWall(0.21, 0.2);

  expect((await device.loadLatestClimb())[field]).toHaveLength(1);
});

test('the catalogue shows the type that an undo restores', async () => {
  await openEditor('Hold');
  await tapWall(0.2, 0.2);
  await pressControl('Jug', 'radio');
  await pressControl('Crimp', 'radio');

  await pressControl('Undo');

  expect(screen.getByRole('radio', { name: 'Jug' })).toBeChecked();
});

test('Start marks only the hold just placed', async () => {
  const device = await openEditor('Hold');

  await tapWall(0.2, 0.8);
  await pressControl('Start', 'checkbox');
  await tapWall(0.4, 0.4);

  expect((await device.loadLatestClimb()).holds.map(({ role }) => role)).toEqual(['start', null]);
});

test('the 301st hold is refused with a message that names the limit', async () => {
  await openEditor('Hold', { holds: Array.from({ length: 300 }, () => buildHold()) });

  await tapWall(0.2, 0.2);

  expect(await screen.findByText('A climb can have up to 300 holds.')).toBeVisible();
});

test('the Protection tool places the picked kind', async () => {
  const device = await openEditor('Protection');

  await tapWall(0.2, 0.4);
  await pressControl('Nut', 'radio');

  expect((await device.loadLatestClimb()).protection).toMatchObject([
    { kind: 'nut', ...pointCloseTo(0.2, 0.4) },
  ]);
});

test('the Text tool places what is typed', async () => {
  const device = await openEditor('Text');

  await tapWall(0.2, 0.4);
  await typeText('Text on the wall', 'Rest 休');
  await pressControl('Save');

  expect((await device.loadLatestClimb()).labels).toMatchObject([
    { text: 'Rest 休', ...pointCloseTo(0.2, 0.4) },
  ]);
});

test('a tap beside the text prompt keeps what is typed', async () => {
  await openEditor('Text');
  await tapWall(0.2, 0.4);
  await typeText('Text on the wall', 'Rest');

  await fireEventAsync.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(screen.getByLabelText('Text on the wall')).toHaveDisplayValue('Rest');
});

test('a label left empty cannot be saved', async () => {
  await openEditor('Text');

  await tapWall(0.2, 0.4);

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('clearing the text of a label and closing its sheet keeps the label', async () => {
  const device = await openEditor('Select', {
    labels: [buildLabel({ text: 'Crux', x: 0.5, y: 0.5 })],
  });
  await tapWall(0.5, 0.5);

  for (const text of ['Cr', '']) await typeText('Text on the wall', text);
  await pressControl('Close');

  expect((await device.loadLatestClimb()).labels).toMatchObject([{ text: 'Crux' }]);
});

test('a dragged hold keeps its offset from the finger', async () => {
  const device = await openEditor('Select', { holds: [buildHold({ x: 0.5, y: 0.5 })] });

  await dragOnWall({ x: 0.52, y: 0.5 }, { x: 0.72, y: 0.3 });

  expect((await device.loadLatestClimb()).holds).toMatchObject([pointCloseTo(0.7, 0.3)]);
});

test('one slide of the rotation slider is one undo step', async () => {
  const device = await openEditor('Select', { holds: [buildHold({ rotation: 10 })] });
  await tapWall(0.5, 0.5);
  await pressControl('Size', 'tab');
  for (const rotation of [45, 90]) {
    await fireEventAsync(screen.getByLabelText('Rotation'), 'valueChange', rotation);
  }

  await pressControl('Undo');

  expect((await device.loadLatestClimb()).holds).toMatchObject([{ rotation: 10 }]);
});

test('deleting a hold shows how many limb positions use it', async () => {
  const moves = buildMoves({ LH: onHold('hold') }, { RH: onHold('hold') });
  await openEditor('Select', { holds: [buildHold({ id: 'hold' })], betas: [buildBeta({ moves })] });
  await tapWall(0.5, 0.5);

  await pressControl('Delete hold');

  expect(await screen.findByText(/^2 limb positions use it/)).toBeVisible();
});

test('deleting protection shows how many moves use it', async () => {
  const betas = [buildBeta({ moves: [buildMove({ protectionId: 'bolt' })] })];
  await openEditor('Select', {
    protection: [buildProtection({ id: 'bolt', x: 0.5, y: 0.5 })],
    betas,
  });
  await tapWall(0.5, 0.5);

  await pressControl('Delete piece');

  expect(await screen.findByText(/^It is clipped in 1 move\./)).toBeVisible();
});

describe('a tap at a screen point', () => {
  // At 1× they are at (200, 300) and (210, 300).
  const holds = [
    buildHold({ type: 'crimp', x: 0.5, size: 0.005 }),
    buildHold({ type: 'pinch', x: 0.525, size: 0.005 }),
  ];

  async function getSelectedTypeAfterTap(x, y) {
    await fireWallGesture('tap', [{ x, y }]);
    return screen.getByRole('radio', { name: /Crimp|Pinch/, checked: true }).props
      .accessibilityLabel;
  }

  function fireContinuousGesture(name, startEvent, endEvent) {
    return fireWallGesture(name, [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      endEvent,
      { state: State.END },
    ]);
  }

  const zoomToMaximum = () =>
    fireContinuousGesture('pinch', { scale: 1 }, { scale: 8, focalX: 200, focalY: 300 });

  beforeEach(() => openEditor('Select', { holds }));

  test('selects the nearest hold at 1×', async () => {
    expect(await getSelectedTypeAfterTap(207, 300)).toBe('Pinch');
  });

  test('selects the nearest hold at 8×', async () => {
    await zoomToMaximum();

    expect([
      await getSelectedTypeAfterTap(210, 300),
      await getSelectedTypeAfterTap(280, 300),
    ]).toEqual(['Crimp', 'Pinch']);
  });

  test('follows a pan', async () => {
    await zoomToMaximum();
    await fireContinuousGesture('pan', { x: 300, y: 50, translationX: 0 }, { translationX: -80 });

    expect(await getSelectedTypeAfterTap(200, 300)).toBe('Pinch');
  });

  test('follows a rotation of the screen', async () => {
    await zoomToMaximum();
    await layOutWall({ width: 600, height: 300 });

    expect([
      await getSelectedTypeAfterTap(300, 150),
      await getSelectedTypeAfterTap(340, 150),
    ]).toEqual(['Crimp', 'Pinch']);
  });

  test('finds the same zoom after a visit to the Beta Editor', async () => {
    await zoomToMaximum();
    await pressControl('Moves', 'tab');
    await pressControl('Holds', 'tab');
    await layOutWall(VIEW_SIZE);
    await pressControl('Select', 'radio');

    expect(await getSelectedTypeAfterTap(280, 300)).toBe('Pinch');
  });
});
