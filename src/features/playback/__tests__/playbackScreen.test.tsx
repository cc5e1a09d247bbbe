import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { App } from '@/App';
import { PlaybackCanvas, WallCanvas } from '@/canvas';
import {
  buildBeta,
  buildClimb,
  buildHold,
  buildMediaItem,
  buildMove,
  onFreePoint,
  onHold,
} from '@test/support/builders';
import { clearSettledRenders } from '@test/support/clearSettledRenders';
import { createFakeClock } from '@test/support/fakeClock';
import { openClimb, pressControl, restartApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';
import { fireWallGesture, layOutWall } from '@test/support/wall';

const mockReleaseWakeLock = jest.fn();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => jest.requireActual('react').useEffect(() => mockReleaseWakeLock, []),
}));

const HOLD = buildHold({ x: 0.4, y: 0.3 });
const MOVES = [
  buildMove({ limbs: { LH: onFreePoint(0.4, 0.5), RF: onFreePoint(0.6, 0.7) } }),
  buildMove({ limbs: { LH: onHold(HOLD.id) }, technique: 'dyno', note: 'Commit' }),
  buildMove({ limbs: { RF: onFreePoint(0.6, 0.6) } }),
];
const CLIMB = buildClimb({
  holds: [HOLD],
  betas: [buildBeta({ moves: MOVES })],
  media: [buildMediaItem({ ownerId: HOLD.id })],
});

let device;
let onRender;

async function openPlayback() {
  await openClimb(CLIMB.name);
  await pressControl('Play Beta 1');
  await layOutWall();
}

async function startPlayback(motionConfig = null) {
  device = await createTestDevice();
  onRender = jest.fn();
  await device.repository.putClimb(CLIMB);
  render(
    <Profiler id="app" onRender={onRender}>
      {motionConfig}
      <App services={device.services} />
    </Profiler>,
  );
  await openPlayback();
}

function getViewport() {
  return screen.UNSAFE_getAllByType(WallCanvas).at(-1).props.viewport.settledViewport;
}

function recordProgressValues() {
  const values = [];
  screen
    .UNSAFE_getByType(PlaybackCanvas)
    .props.moveProgress.addListener(-1, (value) => values.push(value));
  return values;
}

describe('Playback', () => {
  beforeEach(() => startPlayback());

  test.each(['Move 2 of 3', 'Left hand up to jug', 'Dyno', 'Commit'])(
    'shows "%s"',
    async (text) => {
      await pressControl('Next move');

      expect(screen.getByText(text)).toBeVisible();
    },
  );

  test('the scrubber selects a move', async () => {
    await fireEventAsync(screen.getByLabelText('Go to move'), 'valueChange', 3);

    expect(screen.getByText('Move 3 of 3')).toBeVisible();
  });

  test('a screen reader steps through the moves on the wall', async () => {
    const wall = screen.getByRole('slider', { name: 'Wall' });

    await fireEventAsync(wall, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(wall).toHaveAccessibilityValue({ now: 2, text: 'Left hand up to jug' });
  });

  test('the speed is remembered after a restart', async () => {
    await pressControl('Speed 1×');

    await restartApp(device);
    await openPlayback();

    expect(screen.getByRole('button', { name: 'Speed 2×' })).toBeVisible();
  });

  test('the close-up of a hold is offered only at the move that reaches it', async () => {
    await pressControl('Next move');
    expect(screen.getByRole('button', { name: /^Open Close-up 1/ })).toBeVisible();

    await pressControl('Next move');
    expect(screen.queryByRole('button', { name: /^Open Close-up 1/ })).toBeNull();
  });

  test('the screen may sleep once another screen covers it', async () => {
    mockReleaseWakeLock.mockClear();
    await pressControl('Next move');

    await pressControl(/^Open Close-up 1/);

    await waitFor(() => expect(mockReleaseWakeLock).toHaveBeenCalledTimes(1));
  });

  test('one button undoes a pinch', async () => {
    const routeViewport = getViewport();
    await fireWallGesture('pinch', [
      { scale: 1 },
      { scale: 2, focalX: 0, focalY: 0 },
      { scale: 3, focalX: 0, focalY: 0 },
    ]);
    await waitFor(() => expect(getViewport()).not.toEqual(routeViewport));

    await pressControl('Frame route');

    expect(getViewport()).toEqual(routeViewport);
  });

  test('a move is scheduled for half a second at 2×', async () => {
    await pressControl('Speed 1×');
    const clock = createFakeClock();
    device.services.clock = clock;
    await pressControl('Play');

    await act(async () => clock.advanceTime(500));

    expect(screen.getByText('Move 3 of 3')).toBeVisible();
  });

  test('it pauses at the end', async () => {
    await pressControl('Next move');

    await pressControl('Play');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
    expect(screen.getByText('Move 3 of 3')).toBeVisible();
  });

  test('Loop restarts after the last move', async () => {
    await pressControl('Loop', 'checkbox');
    await pressControl('Next move');

    await pressControl('Play');

    expect(await screen.findByText('Move 1 of 3')).toBeVisible();
  });

  test('the frames of a transition cause no React render', async () => {
    await pressControl('Next move');
    await screen.findByText('Unavailable');
    await clearSettledRenders(onRender);
    const progressValues = recordProgressValues();
    fireEvent.press(screen.getByRole('button', { name: 'Next move' }));
    onRender.mockClear();

    await waitFor(() => expect(progressValues.at(-1)).toBe(2));

    expect(progressValues.every(Number.isInteger)).toBe(false);
    expect(onRender).not.toHaveBeenCalled();
  });
});

test('with reduced motion, a move has no intermediate frame', async () => {
  // Reanimated warns that the system's setting is overridden.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await startPlayback(<ReducedMotionConfig mode={ReduceMotion.Always} />);
  const progressValues = recordProgressValues();

  await pressControl('Next move');
  await waitFor(() => expect(progressValues.at(-1)).toBe(1));

  expect(progressValues.every(Number.isInteger)).toBe(true);
});
