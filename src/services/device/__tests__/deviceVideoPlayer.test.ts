import { Platform } from 'react-native';

import { createDeviceVideoPlayer } from '../deviceVideoPlayer';

const mockListeners = {};
const mockNativePlayer = {
  addListener: (name, listener) => (mockListeners[name] = listener),
  play: jest.fn(),
};
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockNativePlayer }));

function createPlayer(events = {}) {
  const videoPlayer = createDeviceVideoPlayer({ getUri: (path) => `file:///${path}` });
  return videoPlayer.createPlayer('send.mp4', { frameTimesMs: [0, 1000, 1040] }, events);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 1.002],
  ['android', 0.998],
])('on %s, the frame at 1000 ms is sought at %d seconds', (platformName, expectedSeconds) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  createPlayer().seekToFrame(1);

  expect(mockNativePlayer.currentTime).toBe(expectedSeconds);
});

test('a time event from before a seek is dropped', () => {
  const onTime = jest.fn();
  const player = createPlayer({ onTime });
  player.seekToFrame(1);
  player.playAtRate(1);

  mockListeners.timeUpdate({ currentTime: 8 });
  mockListeners.timeUpdate({ currentTime: 1.05 });

  expect(onTime.mock.calls).toEqual([[1050]]);
});

test('buffering after a seek does not report the player as ready again', () => {
  const onReady = jest.fn();
  createPlayer({ onReady });

  for (const status of ['readyToPlay', 'loading', 'readyToPlay']) {
    mockListeners.statusChange({ status });
  }

  expect(onReady).toHaveBeenCalledTimes(1);
});
