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
  return videoPlayer.createPlayer('send.mp4', { frameRate: 25 }, events);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 1.01],
  ['android', 0.99],
])('on %s, frame 25 is sought at %d seconds', (platformName, expectedSeconds) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  createPlayer().seekToFrame(25);

  expect(mockNativePlayer.currentTime).toBe(expectedSeconds);
});

test('a time event from before a seek is dropped', () => {
  const onTime = jest.fn();
  const player = createPlayer({ onTime });
  player.seekToFrame(25);
  player.playAtRate(1);

  mockListeners.timeUpdate({ currentTime: 8 });
  mockListeners.timeUpdate({ currentTime: 1.05 });

  expect(onTime.mock.calls).toEqual([[1050]]);
});

test('buffering after a seek does not report the player as ready again', () => {
  const onReady = jest.fn();
  createPlayer({ onReady });

  for (const status of ['readyToPlay', 'loading', 'readyToPlay'])
    mockListeners.statusChange({ status });

  expect(onReady).toHaveBeenCalledTimes(1);
});
