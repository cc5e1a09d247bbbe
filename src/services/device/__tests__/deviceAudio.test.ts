import { AudioModule, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { playDeviceAudio } from '../deviceAudioPlayer';
import { deviceAudioRecorder } from '../deviceAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: {},
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.useFakeTimers();

/** Like the native recorder, it resets its duration when it stops, and pauses with no event. */
function createNativeRecorder() {
  let startTime = null;
  const recorder = {
    uri: 'file:///note.m4a',
    isPaused: false,
    prepareToRecordAsync: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    record({ forDuration }) {
      startTime = Date.now();
      setTimeout(recorder.stop, forDuration * 1000);
    },
    stop: async () => (startTime = null),
    getStatus: () => ({
      isRecording: startTime !== null && !recorder.isPaused,
      durationMillis: startTime === null ? 0 : Date.now() - startTime,
    }),
  };
  return recorder;
}

describe('a recording that has run for a second', () => {
  let recorder;
  let controller;
  let recording;

  beforeEach(async () => {
    recorder = createNativeRecorder();
    Object.assign(AudioModule, { AudioRecorder: jest.fn(() => recorder) });
    controller = new AbortController();
    recording = deviceAudioRecorder.recordAudio(5100, {
      signal: controller.signal,
      onProgress: jest.fn(),
    });
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('stops on abort with no timer, as in the background', async () => {
    controller.abort();

    expect(await recording).toEqual({
      uri: 'file:///note.m4a',
      extension: 'm4a',
      durationMs: 1000,
    });
  });

  test('keeps its duration when it stops at the limit', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(await recording).toMatchObject({ durationMs: 5000 });
  });

  test('ends when a call pauses it', async () => {
    recorder.isPaused = true;
    await jest.advanceTimersByTimeAsync(200);

    expect(await recording).toMatchObject({ durationMs: 1200 });
  });

  test('returns the audio session to playback after an error', async () => {
    recorder.addListener.mock.lastCall[1]({ hasError: true, error: 'Media server died' });

    await expect(recording).rejects.toThrow('Media server died');
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
    });
  });
});

test.each([
  ['ends when the system pauses it', [{ playing: true }, { playing: false }], 1],
  ['goes on while it loads', [{ playing: false }], 0],
  ['goes on while it buffers', [{ playing: true }, { playing: false, isBuffering: true }], 0],
])('playback %s', async (_name, statuses, endCount) => {
  const methodNames = ['addListener', 'removeAllListeners', 'play', 'pause', 'remove', 'release'];
  const player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  createAudioPlayer.mockReturnValue(player);
  const onEnd = jest.fn();
  void playDeviceAudio('file:///note.m4a', {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  }).then(onEnd);
  await jest.advanceTimersByTimeAsync(0);

  statuses.forEach(player.addListener.mock.lastCall[1]);
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnd).toHaveBeenCalledTimes(endCount);
});
