import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAttempt, buildClimb } from '@test/support/builders';
import { createFakeClock } from '@test/support/fakeClock';
import { openClimb, pressControl, restartApp, startApp, typeText } from '@test/support/renderApp';
import { createJpeg, createTestDevice } from '@test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.services.clock = createFakeClock(new Date(2027, 0, 8));
});

function listCardNames() {
  return screen.queryAllByText(/^(Roof|Slab)$/).map(({ props }) => props.children);
}

describe('Climb List', () => {
  beforeEach(async () => {
    await device.repository.putClimb(
      buildClimb({
        name: 'Roof',
        grade: 'V10',
        location: 'Albarracín',
        attempts: [buildAttempt({ outcome: 'fell' })],
      }),
    );
    await device.repository.putClimb(
      buildClimb({
        name: 'Slab',
        grade: 'V2',
        location: 'Albarracín',
        updatedAt: '2020-01-01T00:00:00.000Z',
      }),
    );
    await startApp(device);
  });

  test('a search hides the climbs that do not match', async () => {
    await typeText('Search climbs', 'roof');

    expect(await screen.findByText('Roof')).toBeVisible();
    expect(screen.queryByText('Slab')).toBeNull();
  });

  test('two taps in the filter sheet show the projects at one location', async () => {
    await pressControl('Filter');

    await pressControl('Project', 'checkbox');
    await pressControl('Albarracín', 'checkbox');
    await pressControl('Show 1 climb');

    expect(listCardNames()).toEqual(['Roof']);
  });

  test('sorting by grade puts V2 before V10', async () => {
    await pressControl('Sort: Last edited');
    await pressControl('Grade');

    expect(screen.UNSAFE_getByProps({ numColumns: 4 }).props.data).toMatchObject([
      { grade: 'V2' },
      { grade: 'V10' },
    ]);
  });

  test('an archived climb is listed only by the Archived filter', async () => {
    fireEvent(await screen.findByText('Roof'), 'longPress');
    await pressControl('Archive');
    await waitFor(() => expect(listCardNames()).toEqual(['Slab']));

    await pressControl('Filter');
    await pressControl('Archived', 'checkbox');
    await pressControl('Close');

    expect(listCardNames()).toEqual(['Roof']);
  });

  test('Archive keeps what an import wrote after the climb was closed', async () => {
    await openClimb('Roof');
    await pressControl('Back');
    await device.repository.putClimb({
      ...(await device.loadLatestClimb()),
      approachNotes: 'Imported',
    });

    fireEvent(await screen.findByText('Roof'), 'longPress');
    await pressControl('Archive');
    await screen.findByText('Archived “Roof”');

    expect((await device.loadLatestClimb()).approachNotes).toBe('Imported');
  });

  test('a new climb is not hidden by an earlier search', async () => {
    await typeText('Search climbs', 'roof');
    await pressControl('New climb');
    await pressControl('Save');
    await screen.findByRole('tab', { name: 'Holds' });

    await pressControl('Back');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Boulder, 8 Jan/ })).toBeVisible();
  });

  test('New Climb offers the locations of the list', async () => {
    await pressControl('New climb');

    await pressControl('Albarracín', 'checkbox');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Albarracín');
  });

  test('a long press deletes the climb after confirmation', async () => {
    fireEvent(await screen.findByText('Roof'), 'longPress');
    await pressControl('Delete');
    await pressControl('Delete climb');

    await waitFor(() => expect(screen.queryByText('Roof')).toBeNull());
    expect(await device.repository.listClimbs()).toMatchObject([{ name: 'Slab' }]);
  });

  test('cancelling the confirmation keeps the climb', async () => {
    fireEvent(await screen.findByText('Roof'), 'longPress');
    await pressControl('Delete');
    await pressControl('Cancel');

    // Opening a climb waits for every queued write.
    await openClimb('Slab');
    expect(await device.repository.listClimbs()).toHaveLength(2);
  });
});

describe('New Climb', () => {
  beforeEach(async () => {
    await startApp(device);
    await pressControl('Create a climb');
  });

  async function saveWithPhoto() {
    device.setPickedMedia(createJpeg({ width: 640, height: 480 }));
    await typeText('Name', 'Roof');
    await pressControl('Library', 'radio');
    await screen.findByLabelText('Chosen wall photo');
    await pressControl('Save');
  }

  test('a name of only spaces is refused', async () => {
    await typeText('Name', '   ');
    await pressControl('Save');

    expect(await screen.findByText('Give the climb a name.')).toBeVisible();
  });

  test('the next climb gets the last discipline and a name of its own', async () => {
    await pressControl('Sport', 'radio');
    await pressControl('Save');
    await screen.findByRole('tab', { name: 'Holds' });
    await restartApp(device);

    await pressControl('New climb');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sport, 8 Jan (2)');
  });

  test('a typed name stays when the discipline changes', async () => {
    await typeText('Name', 'Roof');

    await pressControl('Sport', 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof');
  });

  test('a picked photo becomes the canvas', async () => {
    await saveWithPhoto();
    await screen.findByRole('tab', { name: 'Holds' });

    expect(await device.loadLatestClimb()).toMatchObject({
      canvasType: 'photo',
      photoWidth: 640,
      photoHeight: 480,
    });
  });

  test('a failed save shows the cause and keeps the form', async () => {
    jest.spyOn(device.services.files, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await saveWithPhoto();

    expect(await screen.findByText('Not enough space')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof');
  });

  test('a file that is not an image is refused with a message', async () => {
    device.setPickedMedia(new Uint8Array([1, 2, 3]));

    await pressControl('Library', 'radio');

    expect(await screen.findByText(/This photo could not be read/)).toBeVisible();
  });

  test('a denied camera offers the system settings', async () => {
    device.services.mediaPicker.pickMedia = async () => ({ status: 'denied' });
    device.services.openSystemSettings = jest.fn(async () => undefined);

    await pressControl('Camera', 'radio');
    await pressControl('Open Settings');

    expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a blank canvas still works after a denial', async () => {
    device.services.mediaPicker.pickMedia = async () => ({ status: 'denied' });
    await pressControl('Library', 'radio');
    await screen.findByText(/no access to your photos/);

    await typeText('Name', 'Roof');
    await pressControl('Save');

    expect(await screen.findByRole('tab', { name: 'Holds' })).toBeVisible();
  });

  test('going back with typed text requires confirmation', async () => {
    await typeText('Name', 'Roof');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByText('No climbs yet')).toBeVisible();
  });
});
