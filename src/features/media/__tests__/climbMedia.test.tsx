import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildClimb, buildMediaItem } from '@test/support/builders';
import { buildVideoFile, LOCATION } from '@test/support/buildVideoFile';
import { pressControl, startAppWithClimb, typeText } from '@test/support/renderApp';

let device;

async function openMediaTab(...itemFields) {
  const media = itemFields.map((fields) =>
    buildMediaItem({ ownerType: 'climb', ownerId: 'roof', ...fields }),
  );
  device = await startAppWithClimb(buildClimb({ id: 'roof', media }));
  device.setPickedMedia(buildVideoFile(), 'mp4');
  await pressControl(/^Media/);
}

async function pickVideo() {
  await pressControl('Add video');
  await pressControl('Library');
}

async function addLink(address, title = '') {
  await pressControl('Add link');
  await typeText('Web address', address);
  await typeText('Title', title);
  await pressControl('Save');
}

async function loadMedia() {
  return (await device.loadLatestClimb()).media;
}

describe('a picked video', () => {
  beforeEach(() => openMediaTab());

  test('shows its duration', async () => {
    await pickVideo();

    expect(await screen.findByText('1:15')).toBeVisible();
  });

  test('is stored without its location', async () => {
    await pickVideo();
    await screen.findByText('Video 1');

    const [{ uri }] = await loadMedia();
    expect(Buffer.from(await device.services.files.readBytes(uri)).includes(LOCATION)).toBe(false);
  });

  test('over 200 MB is refused with its size, and leaves no file', async () => {
    const { files, mediaPicker } = device.services;
    const sparseFile = await files.openForWriting('cache/large.mp4');
    await sparseFile.write(0, buildVideoFile());
    await sparseFile.write(200 * 2 ** 20, new Uint8Array(1));
    await sparseFile.close();
    mediaPicker.pickMedia = async () => ({
      status: 'picked',
      uri: files.getUri('cache/large.mp4'),
    });

    await pickVideo();

    expect(await screen.findByText(/This video is 201 MB, and the limit is 200 MB/)).toBeVisible();
    await waitFor(() => expect(device.listFiles()).toEqual([]));
  });

  test('in another format is refused', async () => {
    device.setPickedMedia(Buffer.from('RIFF....AVI LIST'), 'avi');

    await pickVideo();

    expect(await screen.findByText(/not an MP4 or MOV file/)).toBeVisible();
  });

  test('on a full disk leaves neither row nor file', async () => {
    jest.spyOn(device.services.files, 'openForWriting').mockRejectedValue(new Error('ENOSPC'));

    await pickVideo();

    expect(await screen.findByText('Not enough space')).toBeVisible();
    expect([await loadMedia(), device.listFiles()]).toEqual([[], []]);
  });

  test('has its file removed on deletion', async () => {
    await pickVideo();

    await pressControl('More actions for Video 1');
    await pressControl('Delete');
    await pressControl('Delete video');

    await waitFor(() => expect(device.listFiles()).toEqual([]));
  });

  test('that the player cannot decode shows a placeholder', async () => {
    const { players } = device.services.videoPlayer;
    await pickVideo();
    await pressControl(/^Play Video 1/);
    await waitFor(() => expect(players).toHaveLength(1));

    await act(async () => players[0].events.onError());

    expect(screen.getByText('This video can’t be played')).toBeVisible();
  });
});

test('deleting Video 1 leaves Video 2 its title, and the next video is Video 3', async () => {
  await openMediaTab({ kind: 'video' }, { kind: 'video' });

  for (const name of ['More actions for Video 1', 'Delete', 'Delete video']) {
    await pressControl(name);
  }
  await pickVideo();

  await screen.findByText('1:15');
  expect(screen.getAllByText(/^Video \d/).map(({ props }) => props.children)).toEqual([
    'Video 3',
    'Video 2',
  ]);
});

test('a video with no file opens as a placeholder', async () => {
  await openMediaTab({ kind: 'video', title: 'Send' });

  await pressControl('Play Send, Unavailable');

  expect(await screen.findByText('This video can’t be played')).toBeVisible();
});

test('a climb with 3,000 links renders only the first of them', async () => {
  await openMediaTab(...Array(3000).fill({ kind: 'link', uri: 'https://example.com/' }));

  expect((await screen.findAllByText('https://example.com/')).length).toBeLessThan(50);
});

describe('a link', () => {
  beforeEach(() => openMediaTab());

  test('opens in the browser', async () => {
    const openLink = jest.spyOn(device.services, 'openLink');
    await addLink('youtu.be/x', 'First ascent');

    await pressControl('First ascent');

    expect(openLink).toHaveBeenCalledWith('https://youtu.be/x');
  });

  test('keeps its text after a tap beside the dialog', async () => {
    await pressControl('Add link');
    await typeText('Web address', 'youtu.be/x');

    await fireEventAsync.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

    expect(screen.getByDisplayValue('youtu.be/x')).toBeVisible();
  });

  test('with another scheme is refused beside the field', async () => {
    await addLink('javascript:alert(1)');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a web address/);
  });

  test('that cannot open shows an error', async () => {
    jest.spyOn(device.services, 'openLink').mockRejectedValue(new Error('No browser'));
    await addLink('example.com');

    await pressControl('example.com');

    expect(await screen.findByText('This link could not be opened.')).toBeVisible();
  });

  test('is scrolled into view', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await addLink('example.com');

    await addLink('example.org');
    fireEvent(await screen.findByText('example.org'), 'contentSizeChange', 390, 900);

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 });
  });

  test('can be renamed', async () => {
    await addLink('example.com');

    await pressControl('More actions for example.com');
    await pressControl('Rename');
    await typeText('Title', 'Topo');
    await pressControl('Save');

    await waitFor(async () => expect(await loadMedia()).toMatchObject([{ title: 'Topo' }]));
  });
});
