import { Skia } from '@shopify/react-native-skia';
import { act, screen, waitFor } from '@testing-library/react-native';

import { VideoSurface } from '@/canvas/video';
import { createFakeVideoFrames, fakePoseModel } from '@dev/fakes/fakeClimbingVideo';
import { buildClimb } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { runClimbingScript } from '@test/support/climbingScript';
import { openClimb, pressControl, startApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

import { SAMPLE_INTERVAL_MS } from '../tracking/types';

const MARKERS = runClimbingScript([4, {}], [5, { RH: [260, 300] }]);
const ON_CLIMBER = { x: 0.5, y: 0.7 };

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.setPickedMedia(buildVideoFile(), 'mp4');
  device.services.poseModel = fakePoseModel;
  device.services.videoFrames = createFakeVideoFrames(
    Skia,
    MARKERS.length * SAMPLE_INTERVAL_MS,
    (timeMs) => MARKERS[timeMs / SAMPLE_INTERVAL_MS],
  );
});

async function pickVideoForNewClimb() {
  await startApp(device);
  await pressControl('Create a climb');
  await pressControl('Video', 'radio');
  await screen.findByRole('button', { name: 'Map by hand' });
}

async function pickVideoForClimb(name) {
  await startApp(device);
  await openClimb(name);
  await pressControl('New Beta');
  await pressControl('From a video');
  await screen.findByText('Tap your back');
}

function tapVideo(point) {
  return act(async () => screen.UNSAFE_getAllByType(VideoSurface).at(-1).props.onTap(point));
}

async function openDraft() {
  await tapVideo(ON_CLIMBER);
  await pressControl('Open the draft');
  await screen.findByRole('radio', { name: /^Move 2: Right hand/ });
}

test('a tap on the climber makes a climb whose beta is linked to the video', async () => {
  await pickVideoForNewClimb();

  await openDraft();

  const { betas, media } = await device.loadLatestClimb();
  expect(betas).toMatchObject([
    { videoId: media[0].id, moves: [{ videoTimeMs: 0 }, { videoTimeMs: 1500 }] },
  ]);
});

test('one undo removes the beta and the holds of a draft', async () => {
  await pickVideoForNewClimb();
  await openDraft();

  await pressControl('Undo');

  await waitFor(async () =>
    expect(await device.loadLatestClimb()).toMatchObject({ betas: [], holds: [] }),
  );
});

describe('a video over the size limit', () => {
  beforeEach(async () => {
    const { files } = device.services;
    const { getSize } = files;
    files.getSize = async (path) => (path.endsWith('.mp4') ? 300e6 : getSize(path));
    await pickVideoForNewClimb();
  });

  test('is reported before the analysis', () => {
    expect(screen.getByText(/won’t be attached/)).toBeVisible();
  });

  test('gives a draft with no attached video', async () => {
    await openDraft();

    expect(await device.loadLatestClimb()).toMatchObject({ betas: [{ videoId: null }], media: [] });
  });
});

test('a tap on the wall reports that no climber is there', async () => {
  await pickVideoForNewClimb();

  await tapVideo({ x: 0.5, y: 0.1 });

  expect(await screen.findByText(/No one is at that spot/)).toBeVisible();
});

test('leaving after Cancel leaves no file', async () => {
  device.services.poseModel = { runModel: () => new Promise(() => undefined) };
  await pickVideoForNewClimb();
  await tapVideo(ON_CLIMBER);

  await pressControl('Cancel');
  await pressControl('Back');

  await waitFor(() => expect(device.listFiles()).toEqual([]));
});

test('without a runtime, Map by hand opens an empty beta beside the video', async () => {
  device.services.poseModel = null;
  await pickVideoForNewClimb();

  await pressControl('Map by hand');

  await screen.findByRole('radio', { name: /^Move 1/ });
  const { betas, media } = await device.loadLatestClimb();
  expect(betas).toMatchObject([{ videoId: media[0].id, moves: [{ limbs: {} }] }]);
});

test('for an unplayable video, Map by hand returns to New Climb', async () => {
  device.services.videoPlayer.readTrack = () => Promise.reject(new Error('Unknown codec'));
  await pickVideoForNewClimb();
  await screen.findByText(/Pick another clip/);

  await pressControl('Map by hand');

  expect(await screen.findByRole('radio', { name: 'Blank' })).toBeVisible();
});

describe('a video that does not match the wall', () => {
  beforeEach(async () => {
    await device.addPhotoClimb(buildClimb({ name: 'Roof' }));
    await pickVideoForClimb('Roof');
    await tapVideo(ON_CLIMBER);
    await screen.findByText('Is this the same wall?');
    await pressControl('Line up by hand');
  });

  test('is added after manual alignment', async () => {
    await pressControl('Apply');
    await pressControl('Open the draft');

    expect(await screen.findByRole('radio', { name: /^Move 2: Right hand/ })).toBeVisible();
  });

  test('keeps its analysis when Back closes the alignment', async () => {
    await pressControl('Back');

    expect(await screen.findByText('Is this the same wall?')).toBeVisible();
  });
});
