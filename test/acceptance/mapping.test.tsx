import { screen, waitFor } from '@testing-library/react-native';

import {
  buildBeta,
  buildClimb,
  buildHold,
  buildMoves,
  onFreePoint,
  onHold,
} from '@test/support/builders';
import { createFakeClock } from '@test/support/fakeClock';
import {
  openClimb,
  pressControl,
  restartApp,
  startApp,
  startAppWithClimb,
  typeText,
} from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';
import { layOutWall, readMarkerColor, tapWall } from '@test/support/wall';

const LEFT_HAND_COLOR = '#FF4444FF';

test('acceptance 2: saving a name with a blank canvas opens the Wall Editor and lists the climb', async () => {
  await startApp(await createTestDevice());

  await pressControl('Create a climb');
  await typeText('Name', 'Arete Project');
  await pressControl('Blank', 'radio');
  await pressControl('Save');

  expect(await screen.findByRole('tab', { name: 'Holds' })).toBeSelected();
  await pressControl('Back');
  await screen.findByRole('button', { name: 'Edit Wall' });
  await pressControl('Back');
  expect(
    await screen.findByRole('button', { name: 'Arete Project, Boulder, 0 betas, Today' }),
  ).toBeVisible();
});

test('acceptance 3: a placed crimp is at the same point after reopening the climb', async () => {
  const device = await createTestDevice();
  await device.addPhotoClimb(buildClimb({ name: 'Roof' }));
  await startApp(device);
  await openClimb('Roof');
  await pressControl('Edit Wall');
  await layOutWall();

  await tapWall(0.25, 0.75);
  await pressControl('Crimp', 'radio');
  await restartApp(device);
  await openClimb('Roof');
  await pressControl('Edit Wall');

  expect(await screen.findByText('1 hold')).toBeVisible();
  const { holds } = await device.loadLatestClimb();
  expect(holds).toMatchObject([
    { type: 'crimp', x: expect.closeTo(0.25, 9), y: expect.closeTo(0.75, 9) },
  ]);
});

test('acceptance 4: playback shows the left hand released at the move that releases it', async () => {
  const hold = buildHold({ x: 0.3, y: 0.2 });
  const start = { RH: onFreePoint(0.6, 0.3), LF: onFreePoint(0.4, 0.8), RF: onFreePoint(0.6, 0.8) };
  const { services } = await startAppWithClimb(
    buildClimb({
      holds: [hold],
      betas: [buildBeta({ moves: buildMoves(start, { LH: onHold(hold.id) }) })],
    }),
  );
  services.clock = createFakeClock();
  await pressControl('Edit Wall');
  await pressControl('Moves', 'tab');

  await pressControl('Add move');
  await pressControl(/^Left hand:/, 'radio');
  await pressControl('Let go');
  await pressControl('Play');
  await layOutWall();

  await pressControl('Next move');
  await waitFor(() => expect(readMarkerColor(hold)).toBe(LEFT_HAND_COLOR));
  await pressControl('Next move');
  expect(await screen.findByText('Move 3 of 3')).toBeVisible();
  expect(screen.getByText('Left hand lets go')).toBeVisible();
  await waitFor(() => expect(readMarkerColor(hold)).not.toBe(LEFT_HAND_COLOR));
});

test('acceptance 5: three moves tapped on a bare photo are saved and play back', async () => {
  const device = await createTestDevice();
  await device.addPhotoClimb(buildClimb({ name: 'Slab' }));
  await startApp(device);
  await openClimb('Slab');
  await pressControl('New Beta');
  await layOutWall();

  await tapWall(0.5, 0.8);
  for (const y of [0.5, 0.2]) {
    await pressControl('Add move');
    await pressControl(/^Left hand:/, 'radio');
    await tapWall(0.5, y);
  }
  await restartApp(device);
  await openClimb('Slab');
  await pressControl('Play Beta 1');
  await layOutWall();

  await waitFor(() => expect(readMarkerColor({ x: 0.5, y: 0.8 })).toBe(LEFT_HAND_COLOR));
  await pressControl('Play');
  expect(await screen.findByText('Move 3 of 3')).toBeVisible();
  await waitFor(() => expect(readMarkerColor({ x: 0.5, y: 0.2 })).toBe(LEFT_HAND_COLOR));
});
