import { createRunningDevice, exportClimb, importBytes } from '@test/support/betaFiles';
import { createTestDevice } from '@test/support/testDevice';
import { addVideoClimb, buildVideoBeta } from '@test/support/videoClimb';

import { omitVideos } from '../rules/outgoingClimb';

const UNLINKED_BETA = { videoId: null, moves: [{ videoTimeMs: null }, { videoTimeMs: null }] };

let sender;
let climb;

async function transferBeta(outgoingClimb) {
  const receiver = await createRunningDevice();
  await importBytes(receiver, await exportClimb(sender, outgoingClimb));
  return (await receiver.loadLatestClimb()).betas[0];
}

beforeEach(async () => {
  sender = await createTestDevice();
  await addVideoClimb(sender, [buildVideoBeta([1000, 2000])]);
  climb = await sender.loadLatestClimb();
});

test('a beta arrives with its video and its times', async () => {
  expect(await transferBeta(climb)).toMatchObject({
    videoId: 'send',
    moves: [{ videoTimeMs: 1000 }, { videoTimeMs: 2000 }],
  });
});

test('a beta that is shared without videos arrives unlinked', async () => {
  expect(await transferBeta(omitVideos(climb))).toMatchObject(UNLINKED_BETA);
});

test('a beta whose video is a placeholder arrives unlinked', async () => {
  await sender.services.files.removePath(climb.media[0].uri);

  expect(await transferBeta(climb)).toMatchObject(UNLINKED_BETA);
});
