import { fileURLToPath } from 'node:url';

import { Skia } from '@shopify/react-native-skia';

import { SAMPLE_INTERVAL_MS } from '@/features/video-analysis/tracking/types';
import { createFakeVideoFrames, fakePoseModel } from '@dev/fakes/fakeClimbingVideo';
import { addBetaFromVideo, parseSeed } from '@dev/node/analyzeVideoCommand';

import { createRunningDevice, createSourceFile } from './support/betaFiles';
import { buildVideoFile } from './support/buildVideoFile';
import { runClimbingScript } from './support/climbingScript';

const MARKERS = runClimbingScript([4, {}], [5, { RH: [260, 300] }]);

test('a video adds its beta to a stored climb, on the same holds', async () => {
  const device = await createRunningDevice();
  device.services.poseModel = fakePoseModel;
  device.services.videoFrames = createFakeVideoFrames(
    Skia,
    MARKERS.length * SAMPLE_INTERVAL_MS,
    (timeMs) => MARKERS[timeMs / SAMPLE_INTERVAL_MS],
  );
  const videoPath = fileURLToPath(
    (await createSourceFile(device, buildVideoFile(), 'try.mp4')).uri,
  );
  const seed = parseSeed('0.5,0.7', '0');
  const storedClimb = await addBetaFromVideo(device.runtime, videoPath, seed);
  await device.runtime.openClimbStore.getState().closeClimb(storedClimb.id);

  const { holds, betas } = await addBetaFromVideo(device.runtime, videoPath, seed, storedClimb);

  expect([holds, betas.length]).toEqual([storedClimb.holds, 2]);
});

test.each(['0.5', '1.5,0.5', '0.5,', 'a,b'])('--tap %s is refused', (tap) => {
  expect(() => parseSeed(tap, '0')).toThrow('--tap');
});
