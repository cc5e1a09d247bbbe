import { yieldToEventLoop } from '@/services/longTask';
import { createFakeVideoPlayer } from '@dev/fakes/fakeVideoPlayer';

import { createVideoController } from '../videoController';

let videoPlayer;
let controller;

async function openPlayer(path = 'send.mp4') {
  const releasePlayer = controller.openPlayer(path);
  await yieldToEventLoop();
  return releasePlayer;
}

beforeEach(() => {
  videoPlayer = createFakeVideoPlayer({
    getSize: async (path) => (path === 'send.mp4' ? 1 : null),
  });
  controller = createVideoController(videoPlayer);
});

test('stepFrames goes from the middle of a frame to the start of the next', async () => {
  await openPlayer();
  controller.seekToTime(1030);

  controller.stepFrames(1);

  expect(videoPlayer.players[0].timeMs).toBe(1040);
});

test('stepFrames visits each frame of a variable-rate video once', async () => {
  videoPlayer.readTrack = async () => ({ frameTimesMs: [0, 17, 33, 100, 140] });
  await openPlayer();

  const timesMs = [1, 1, 1, -1].map((frameCount) => {
    controller.stepFrames(frameCount);
    return videoPlayer.players[0].timeMs;
  });

  expect(timesMs).toEqual([17, 33, 100, 33]);
});

test('a seek beyond the end stops at the last frame', async () => {
  await openPlayer();

  controller.seekToTime(99_000);

  expect(videoPlayer.players[0].timeMs).toBe(59_960);
});

test('playUntilTime pauses on the end frame after an event that overshoots it', async () => {
  await openPlayer();
  controller.playUntilTime(1000);

  videoPlayer.advanceTime(1100);

  expect(videoPlayer.players[0]).toMatchObject({ timeMs: 1000, rate: 0 });
});

test('togglePlaying restarts a video that has ended', async () => {
  await openPlayer();
  controller.togglePlaying();
  videoPlayer.advanceTime(61_000);

  controller.togglePlaying();

  expect(videoPlayer.players[0]).toMatchObject({ timeMs: 0, rate: 1 });
});

test('setRate does not start a paused video', async () => {
  await openPlayer();

  controller.setRate(0.5);

  expect(videoPlayer.players[0].rate).toBe(0);
});

test('a new player resumes at the position and with the sound of the released one', async () => {
  const releasePlayer = await openPlayer();
  controller.seekToTime(2000);
  controller.setIsMuted(false);
  releasePlayer();

  await openPlayer();

  expect(videoPlayer.players).toMatchObject([{ timeMs: 2000, isMuted: false }]);
});

test('a release during loading creates no player', async () => {
  controller.openPlayer('send.mp4')();
  await yieldToEventLoop();

  expect(videoPlayer.players).toEqual([]);
});

test('a missing file fails', async () => {
  await openPlayer('missing.mp4');

  expect(controller.stateStore.getState().status).toBe('failed');
});
