import { Skia } from '@shopify/react-native-skia';
import { act, render, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { renderImage } from '@/services/offscreen';

import { buildBeta, buildClimb, buildMediaItem, buildMove, onFreePoint } from './builders';
import { buildVideoFile } from './buildVideoFile';
import { createFakeClock } from './fakeClock';
import { openClimb } from './renderApp';
import { createTestDevice, type TestDevice } from './testDevice';

const VIDEO_PATH = 'climbs/roof/send.mp4';

/** A beta of the video "Send", with one move for each time. */
export function buildVideoBeta(timesMs: (number | null)[], fields = {}) {
  const moves = timesMs.map((videoTimeMs, index) =>
    buildMove({ limbs: { LH: onFreePoint(0.5, 0.8 - index / 10) }, videoTimeMs }),
  );
  return buildBeta({ videoId: 'send', moves, ...fields });
}

export function stubVideoFrames(device: TestDevice) {
  device.services.videoFrames.openVideo = async () => ({
    durationMs: 60_000,
    // The height of a frame tells its time.
    readFrames: async ([timeMs]) => [
      renderImage(Skia, { width: 30, height: 100 + timeMs }, jest.fn()),
    ],
    close: async () => undefined,
  });
}

/** Stores the climb "Roof", which has the video "Send". */
export async function addVideoClimb(device: TestDevice, betas) {
  const video = { id: 'send', kind: 'video', title: 'Send', uri: VIDEO_PATH };
  const media = [buildMediaItem({ ownerType: 'climb', ownerId: 'roof', ...video })];
  await device.services.files.writeBytes(VIDEO_PATH, buildVideoFile());
  stubVideoFrames(device);
  await device.repository.putClimb(
    buildClimb({ id: 'roof', name: 'Roof', mediaDirectory: 'climbs/roof', betas, media }),
  );
}

/** Opens that climb on a device whose clock and videos move only in `advanceTime`. */
export async function startAppWithVideo(betas) {
  const device = await createTestDevice();
  const clock = createFakeClock();
  const { videoPlayer } = Object.assign(device.services, { clock });
  await addVideoClimb(device, betas);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={device.services} />
    </Profiler>,
  );
  await openClimb('Roof');

  return {
    ...device,
    onRender,
    players: videoPlayer.players,

    async waitForPlayers(count = 1) {
      await waitFor(() => expect(videoPlayer.players).toHaveLength(count));
      await act(async () => undefined);
    },

    advanceTime: (durationMs: number) =>
      act(async () => {
        videoPlayer.advanceTime(durationMs);
        clock.advanceTime(durationMs);
      }),

    /** Waits until the first beta is stored with these times. */
    waitForMoveTimes: (expectedTimesMs: (number | null)[]) =>
      waitFor(async () => {
        const [{ moves }] = (await device.loadLatestClimb()).betas;
        expect(moves.map(({ videoTimeMs }) => videoTimeMs)).toEqual(expectedTimesMs);
      }),
  };
}
