import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/renderApp';
import { buildVideoBeta, startAppWithVideo } from '@test/support/videoClimb';

import { getStepDurations, getStepTimes } from '../rules/stepTimes';

test('getStepTimes holds a video at a step where its beta has no move', () => {
  const steps = [{ A: 0 }, { A: null }, { A: 1 }];

  expect(getStepTimes(steps, 'A', [1000, 3000])).toEqual([1000, 1000, 3000]);
});

test('getStepDurations takes the mean of the videos that move in each step', () => {
  const stepTimesByVideo = [
    [0, 1000, 1000],
    [0, 3000, 7000],
  ];

  expect(getStepDurations(3, stepTimesByVideo)).toEqual([null, 2000, 4000]);
});

describe('two videos', () => {
  let device;

  beforeEach(async () => {
    device = await startAppWithVideo([
      buildVideoBeta([1000, 2000, 5000]),
      buildVideoBeta([10_000, 13_000, 14_000], { name: 'Slow' }),
    ]);
    await pressControl('Compare');
    await device.waitForPlayers(2);
  });

  test('are at the same fraction of a step', async () => {
    await pressControl('Play');

    await device.advanceTime(2000);
    await device.advanceTime(1000);

    expect(device.players).toMatchObject([{ timeMs: 3500 }, { timeMs: 13_500 }]);
  });

  test('one that lags makes up for it in the next step', async () => {
    await pressControl('Play');
    device.players[0].timeMs -= 200;

    await device.advanceTime(2000);

    expect(device.players[0]).toMatchObject({ timeMs: 1800, rate: 1.6 });
  });

  test('beside a figure, a video keeps its own pace', async () => {
    await pressControl('Show the figure of beta A');

    await pressControl('Play');

    expect(device.players).toMatchObject([{ timeMs: 10_000, rate: 1 }]);
  });

  test('one that fails gives its pane to the figure', async () => {
    await act(async () => device.players[0].events.onError());

    expect(screen.getByText('This video can’t be played')).toBeVisible();
    expect(screen.getByRole('slider', { name: 'Wall of beta A' })).toBeVisible();
  });
});
