import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { clearSettledRenders } from '@test/support/clearSettledRenders';
import { pressControl, typeText } from '@test/support/renderApp';
import { buildVideoBeta, startAppWithVideo } from '@test/support/videoClimb';

let device;

describe('the player', () => {
  beforeEach(async () => {
    device = await startAppWithVideo([]);
    await pressControl(/^Media/);
    await pressControl(/^Play Send/);
    await pressControl('Pause video');
  });

  test('plays at a quarter of the speed', async () => {
    await pressControl('Speed 1×');
    await pressControl('Speed 0.5×');

    await pressControl('Play video');

    expect(device.players[0].rate).toBe(0.25);
  });

  test('turns the sound off', async () => {
    await pressControl('Turn sound off');

    expect(device.players[0].isMuted).toBe(true);
  });

  test('scrubs and steps with no React render', async () => {
    const dragEvents = [{ x: 0 }, { x: 0 }, { x: 500 }];
    await clearSettledRenders(device.onRender);

    await act(async () => fireGestureHandler(getByGestureTestId('video-timeline'), dragEvents));
    await pressControl('Previous frame');

    expect(device.players[0].timeMs).toBe(59_920);
    expect(device.onRender).not.toHaveBeenCalled();
  });

  test('makes the displayed frame the wall photo', async () => {
    await pressControl('Next frame');
    await pressControl('More actions for Send');

    await pressControl('Use this frame as the wall photo');

    await waitFor(async () =>
      expect(await device.loadLatestClimb()).toMatchObject({ name: 'Roof', photoHeight: 140 }),
    );
  });

  test('starts a new climb with the displayed frame and the video', async () => {
    await pressControl('More actions for Send');
    await pressControl('New climb from this frame');
    await typeText('Name', 'Arete');

    await pressControl('Save');

    await waitFor(async () =>
      expect(await device.loadLatestClimb()).toMatchObject({
        name: 'Arete',
        photoHeight: 100,
        media: [{ title: 'Send' }],
      }),
    );
  });
});

describe('timing a mapped beta', () => {
  beforeEach(async () => {
    device = await startAppWithVideo([buildVideoBeta([null, null, null], { videoId: null })]);
    await pressControl('More actions for Beta 1');
    await pressControl('Link a video');
    await pressControl('Send');
    await pressControl('Next frame');
    await pressControl('Start here');
    await device.advanceTime(10_000);
    await pressControl('Landed');
  });

  test('each tap times one move, at half speed', async () => {
    await device.advanceTime(2000);

    await pressControl('Landed');
    await pressControl('Watch it');

    await device.waitForMoveTimes([40, 5040, 6040]);
  });

  test('Step back replays the two seconds before the tap', async () => {
    await pressControl('Step back');

    expect(device.players).toMatchObject([{ timeMs: 3040, rate: 0.5 }]);
  });

  test('Step back removes the time of the tap', async () => {
    await pressControl('Step back');
    await pressControl('Back');

    await device.waitForMoveTimes([40, null, null]);
  });

  test('a tap before the previous move is refused', async () => {
    await pressControl('Previous frame');

    await pressControl('Landed');

    expect(screen.getByText('Move 3 can’t land before move 2.')).toBeVisible();
  });
});

describe('a linked beta', () => {
  beforeEach(async () => {
    device = await startAppWithVideo([buildVideoBeta([1000, 2000])]);
    await pressControl('More actions for Beta 1');
  });

  test('keeps its video in a duplicate', async () => {
    await pressControl('Duplicate');

    await waitFor(async () => {
      const { betas } = await device.loadLatestClimb();
      expect(betas.map(({ videoId }) => videoId)).toEqual(['send', 'send']);
    });
  });

  test('keeps its moves when it is unlinked', async () => {
    await pressControl('Linked video');
    await pressControl('Unlink');

    await pressControl('Unlink video');

    await device.waitForMoveTimes([null, null]);
  });
});
