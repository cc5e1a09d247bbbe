import { screen } from '@testing-library/react-native';

import { CRIMP, listStripLabels, loadMoves, openEditor, START } from '@test/support/betaEditor';
import { buildMoves, buildProtection } from '@test/support/builders';
import { pressControl, typeText } from '@test/support/renderApp';
import { dragOnWall, tapWall } from '@test/support/wall';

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

test('a drag while the note is open keeps the note', async () => {
  await openEditor({ moves: buildMoves(START) });
  await pressControl('Note');
  await typeText('Move note', 'Hips in');

  await dragOnWall(START.LH, CRIMP);

  expect(screen.getByDisplayValue('Hips in')).toBeVisible();
});

test('a tap on the wall while the note is open moves no limb', async () => {
  const device = await openEditor({ moves: buildMoves(START) });
  await pressControl('Note');

  await tapWall(0.9, 0.1);

  expect((await loadMoves(device)).map(({ limbs }) => limbs)).toEqual([START]);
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
