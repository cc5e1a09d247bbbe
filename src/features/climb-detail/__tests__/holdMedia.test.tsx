import { screen } from '@testing-library/react-native';

import { addVoiceNote, openHoldMedia, startAppWithHold } from '@test/support/holdMedia';
import { pressControl } from '@test/support/renderApp';
import { layOutWall, tapWall } from '@test/support/wall';

let device;

beforeEach(async () => {
  device = await startAppWithHold();
  await openHoldMedia();
  await addVoiceNote();
  await pressControl('Back');
});

test('a tap on a hold plays its voice note', async () => {
  const playAudio = jest.spyOn(device.services.audioPlayer, 'playAudio');
  const [{ uri }] = (await device.loadLatestClimb()).media;
  await layOutWall();

  await tapWall(0.5, 0.5);

  expect(playAudio).toHaveBeenCalledWith(device.services.files.getUri(uri), expect.anything());
});

test('the Media tab lists the voice note of a hold', async () => {
  await pressControl(/^Media/);

  expect(await screen.findByRole('button', { name: /^Play Voice note 1/ })).toBeVisible();
});
