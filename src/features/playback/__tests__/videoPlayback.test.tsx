import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { clearSettledRenders } from '@test/support/clearSettledRenders';
import { pressControl } from '@test/support/renderApp';
import { buildVideoBeta, startAppWithVideo } from '@test/support/videoClimb';

let device;

async function chooseLayout(name) {
  await pressControl('Figure or video');
  await pressControl(name, 'radio');
}

beforeEach(async () => {
  const beta = buildVideoBeta([1000, 3000, 8000, 9000]);
  beta.moves[2].sectionName = 'Crux';
  beta.moves[3].sectionName = 'Top';
  device = await startAppWithVideo([beta]);
  await pressControl('Play Beta 1');
  await device.waitForPlayers();
});

test('the scrubber shows the frame at which a move lands', async () => {
  await fireEventAsync(screen.getByLabelText('Go to move'), 'valueChange', 3);

  expect(device.players).toMatchObject([{ timeMs: 8000, rate: 0 }]);
});

test('Next plays just that move', async () => {
  await pressControl('Next move');
  expect(device.players).toMatchObject([{ timeMs: 1000, rate: 1 }]);

  await device.advanceTime(2500);

  expect(device.players).toMatchObject([{ timeMs: 3000, rate: 0 }]);
});

test('the caption follows the video', async () => {
  await pressControl('Play');

  await device.advanceTime(6000);

  expect(screen.getByText('Move 3 of 4')).toBeVisible();
});

test('Play continues from a pause in the middle of a move', async () => {
  await pressControl('Play');
  await device.advanceTime(4000);
  await pressControl('Pause');

  await pressControl('Play');

  expect(device.players).toMatchObject([{ timeMs: 5000, rate: 1 }]);
});

test('a section loops in the video', async () => {
  await pressControl('Loop', 'checkbox');
  await pressControl(/^Crux/);

  await device.advanceTime(5000);

  expect(device.players).toMatchObject([{ timeMs: 3000, rate: 1 }]);
});

test('with Listen, the video waits at a move until it has been spoken', async () => {
  device.services.speech.speakText = jest
    .fn()
    .mockResolvedValueOnce()
    .mockReturnValue(new Promise(() => undefined));
  await pressControl('Listen');

  await device.advanceTime(4000);

  expect(device.players).toMatchObject([{ timeMs: 3000, rate: 0 }]);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('the frames of a move cause no React render', async () => {
  await pressControl('Play');
  await clearSettledRenders(device.onRender);

  for (let frame = 0; frame < 10; frame += 1) await device.advanceTime(40);

  expect(device.onRender).not.toHaveBeenCalled();
});

test('Figure releases the player, and Both returns to the same move', async () => {
  await pressControl('Next move');
  await chooseLayout('Figure');
  expect(device.players).toEqual([]);

  await chooseLayout('Both');
  await device.waitForPlayers();

  expect(device.players).toMatchObject([{ timeMs: 3000, rate: 0 }]);
});

test('a covered screen holds no player', async () => {
  await pressControl('More actions for Beta 1');

  await pressControl('Log attempt');

  expect(device.players).toEqual([]);
});

test('a player error is displayed, and the figure continues to play', async () => {
  await pressControl('Play');

  await act(async () => device.players[0].events.onError());
  await device.advanceTime(1000);

  expect(screen.getByText('This video can’t be played')).toBeVisible();
  expect(screen.getByText('Move 3 of 4')).toBeVisible();
});
