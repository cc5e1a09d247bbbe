import { act, screen, waitFor } from '@testing-library/react-native';

import { ClimbDetailScreen } from '@/features/climb-detail';
import { pressControl } from '@test/support/renderApp';
import { buildVideoBeta, startAppWithVideo } from '@test/support/videoClimb';
import { layOutWall, tapWall } from '@test/support/wall';

let device;

describe('with a linked video', () => {
  beforeEach(async () => {
    device = await startAppWithVideo([buildVideoBeta([1000, 3000])]);
    await pressControl(/^Beta 1/);
    await device.waitForPlayers();
    await layOutWall();
  });

  test('selecting a move shows its frame', async () => {
    await pressControl(/^Move 1/, 'radio');

    expect(device.players[0].timeMs).toBe(1000);
  });

  test('a tap on the selected move returns to its frame', async () => {
    await pressControl('Next frame');

    await pressControl(/^Move 2/, 'radio');

    expect(device.players[0].timeMs).toBe(3000);
  });

  test('an added move takes the current time, and the video plays on', async () => {
    await pressControl('Play video');
    await device.advanceTime(2010);

    await tapWall(0.6, 0.5);

    await device.waitForMoveTimes([1000, 3000, 5000]);
    expect(device.players[0].rate).toBe(1);
  });

  test('one button sets the time of the selected move again', async () => {
    await pressControl('Next frame');

    await pressControl('Set move 2 to this frame');

    await device.waitForMoveTimes([1000, 3040]);
  });

  test('Play starts playing, with one player alive', async () => {
    await pressControl('Play');

    await waitFor(() => expect(device.players).toMatchObject([{ timeMs: 1000, rate: 1 }]));
  });
});

describe('with a staged video', () => {
  const stagedVideoPath = 'cache/staging/large.mp4';

  beforeEach(async () => {
    const beta = buildVideoBeta([1000, 3000], { videoId: null });
    device = await startAppWithVideo([beta]);
    await device.services.files.writeBytes(stagedVideoPath, new Uint8Array(1));
    const { navigation } = screen.UNSAFE_getByType(ClimbDetailScreen).props;
    await act(async () => navigation.navigate('BetaEditor', { betaId: beta.id, stagedVideoPath }));
    await pressControl('Holds', 'tab');
  });

  test('the clip survives a switch of editors', async () => {
    await pressControl('Moves', 'tab');

    await waitFor(() =>
      expect(device.players).toMatchObject([{ path: stagedVideoPath, timeMs: 3000 }]),
    );
  });

  test('the file is removed when the editors close', async () => {
    await pressControl('Back');

    await waitFor(() => expect(device.listFiles()).not.toContain(stagedVideoPath));
  });
});
