import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { changeAppState } from '@test/support/appState';
import { addCloseUp, addVoiceNote, openHoldMedia, startAppWithHold } from '@test/support/holdMedia';
import { pressControl } from '@test/support/renderApp';

let device;

beforeEach(async () => {
  device = await startAppWithHold();
  await openHoldMedia();
});

async function waitForStoredMedia(expected) {
  await waitFor(async () => expect((await device.loadLatestClimb()).media).toMatchObject(expected));
}

test('undoing the deletion of a hold restores a readable close-up', async () => {
  await addCloseUp(device);
  await pressControl('Delete hold');
  await pressControl('Delete hold');
  await waitForStoredMedia([]);

  await pressControl('Undo');
  await pressControl('Back');
  await openHoldMedia();
  await pressControl('Open Close-up 1');

  expect(await screen.findByRole('img', { name: 'Close-up' })).toBeVisible();
});

describe('after a voice note is deleted', () => {
  beforeEach(async () => {
    await addVoiceNote();
    await pressControl('Delete Voice note 1');
    await screen.findByText('Deleted Voice note 1');
    await waitForStoredMedia([]);
  });

  test('Undo in the message restores it', async () => {
    await fireEventAsync.press(within(screen.getByTestId('toast')).getByText('Undo'));

    await waitForStoredMedia([{ kind: 'voice' }]);
  });

  test('another edit dismisses the message, whose Undo would revert that edit', async () => {
    await pressControl('Delete hold');

    expect(screen.queryByText('Deleted Voice note 1')).toBeNull();
  });
});

describe('a recording', () => {
  test('shows its time and the limit', async () => {
    await pressControl('Record');

    expect(await screen.findByRole('timer')).toHaveTextContent('Recording 0:03 of 2:00');
  });

  test('that reaches the limit is saved with a duration of 2 minutes', async () => {
    const { audioRecorder } = device.services;
    const { recordAudio } = audioRecorder;
    const controller = new AbortController();
    controller.abort();
    audioRecorder.recordAudio = async (maxDurationMs, options) => ({
      ...(await recordAudio(maxDurationMs, { ...options, signal: controller.signal })),
      durationMs: maxDurationMs + 80,
    });

    await pressControl('Record');

    await waitForStoredMedia([{ durationMs: 120_000 }]);
  });

  test.each([
    ['the sheet closes', () => pressControl('Close')],
    ['the editor closes', () => pressControl('Back')],
    ['the app goes to the background', () => changeAppState('background')],
  ])('is kept when %s', async (_cause, interrupt) => {
    await pressControl('Record');
    await screen.findByRole('timer');

    await interrupt();

    await waitForStoredMedia([{ kind: 'voice', ownerType: 'hold', durationMs: 3000 }]);
  });

  test('is attached to the climb when its hold is deleted', async () => {
    await pressControl('Record');
    await screen.findByRole('timer');

    await pressControl('Delete hold');

    await waitForStoredMedia([{ kind: 'voice', ownerType: 'climb' }]);
  });

  test('on a full disk shows "Not enough space"', async () => {
    jest.spyOn(device.services.files, 'moveFromUri').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Record');
    await pressControl('Stop');

    expect(await screen.findByText('Not enough space')).toBeVisible();
  });

  test('stops the note that is playing', async () => {
    const playAudio = jest.spyOn(device.services.audioPlayer, 'playAudio');
    await addVoiceNote();
    await pressControl(/^Play Voice note 1/);

    await pressControl('Record');

    expect(playAudio.mock.lastCall[1].signal.aborted).toBe(true);
  });
});

test('a voice note that cannot be decoded is marked as unavailable', async () => {
  jest.spyOn(device.services.audioPlayer, 'playAudio').mockRejectedValue(new Error('Source error'));
  await addVoiceNote();

  await pressControl(/^Play Voice note 1/);

  expect(await screen.findByText('Unavailable')).toBeVisible();
});

describe('after the microphone is denied', () => {
  beforeEach(async () => {
    await addVoiceNote();
    device.services.audioRecorder.requestPermission = async () => false;
    await pressControl('Record');
    await screen.findByRole('button', { name: 'Record', disabled: true });
  });

  test('an existing note still plays', async () => {
    await pressControl(/^Play Voice note 1/);

    expect(await screen.findByRole('button', { name: /^Stop Voice note 1/ })).toBeVisible();
  });

  test('allowing it in the system settings enables Record', async () => {
    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
  });
});
