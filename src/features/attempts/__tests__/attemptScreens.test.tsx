import { act, fireEvent, screen } from '@testing-library/react-native';

import { strings } from '@/strings';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildMoves,
  onFreePoint,
} from '@test/support/builders';
import { createFakeClock } from '@test/support/fakeClock';
import { pointCloseTo } from '@test/support/matchers';
import { openClimb, pressControl, startApp, typeText } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';
import { layOutWall, tapWall } from '@test/support/wall';

const NOW = new Date(2027, 0, 8, 12);
const MOVES = buildMoves(...[0.8, 0.5, 0.2].map((y) => ({ LH: onFreePoint(0.5, y) })));
const BETA = buildBeta({ moves: MOVES });
const FALL = buildAttempt({
  betaId: BETA.id,
  outcome: 'fell',
  moveId: MOVES[1].id,
  createdAt: NOW.toISOString(),
});

let device;

async function openProject(fields) {
  device = await createTestDevice();
  device.services.clock = createFakeClock(NOW);
  await device.repository.putClimb(buildClimb({ name: 'Roof', ...fields }));
  await startApp(device);
  await openClimb('Roof');
}

async function loadAttemptsAfter(toastText) {
  await screen.findByText(toastText);
  return (await device.loadLatestClimb()).attempts;
}

const getDayName = (dayNumber) => strings.attempts.formatFullDay(new Date(2027, 0, dayNumber));

describe('logging on a climb with no beta', () => {
  beforeEach(async () => {
    await openProject({});
    await pressControl('Log attempt');
  });

  test('a first-try send is a flash', async () => {
    await pressControl('Sent');

    expect(await screen.findByText('Flashed')).toBeVisible();
  });

  test('a fall is stored with the tapped point', async () => {
    await layOutWall();
    await tapWall(0.3, 0.4);
    await pressControl('Fell');

    expect(await loadAttemptsAfter('Logged: fell')).toMatchObject([
      { betaId: null, fallPoint: pointCloseTo(0.3, 0.4) },
    ]);
  });

  test('Undo in the toast removes the attempt', async () => {
    await pressControl('Sent');
    await screen.findByText('Flashed');

    await pressControl('Undo');

    expect(await screen.findByText('Not tried')).toBeVisible();
  });

  test('a double tap logs one attempt', async () => {
    const button = await screen.findByRole('button', { name: 'Sent' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await loadAttemptsAfter(/^Flash logged/)).toHaveLength(1);
  });

  test('a failed write keeps the note on the screen', async () => {
    await typeText('Note (optional)', 'Cold at last');
    const database = await device.services.openDatabase();
    jest
      .spyOn(database, 'runStatement')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl('Sent');

    expect(await screen.findByText('Not enough space')).toBeVisible();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Cold at last');
  });

  test('going back with a note requires confirmation, and Discard saves no attempt', async () => {
    await typeText('Note (optional)', 'Foot slipped');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByText('Not tried')).toBeVisible();
  });
});

describe('logging on a beta', () => {
  beforeEach(async () => {
    await openProject({ betas: [BETA] });
    await pressControl('Log attempt');
    await layOutWall();
  });

  test('a fall is stored with the move nearest to the tap, and its trimmed note', async () => {
    await typeText('Note (optional)', ' Foot slipped ');
    await tapWall(0.55, 0.25);
    await pressControl('Fell');

    expect(await loadAttemptsAfter('Logged: fell at move 3')).toMatchObject([
      { outcome: 'fell', moveId: MOVES[2].id, note: 'Foot slipped' },
    ]);
  });

  test('the taps of a link give its start, then its fall', async () => {
    await pressControl('Link', 'checkbox');
    await tapWall(0.5, 0.5);
    await tapWall(0.5, 0.2);
    await pressControl('Fell');

    expect(await loadAttemptsAfter(/^Logged/)).toMatchObject([
      { startMoveId: MOVES[1].id, moveId: MOVES[2].id },
    ]);
  });

  test('a link to the top leaves the climb a project', async () => {
    await pressControl('Link', 'checkbox');
    await pressControl('Topped');

    expect(await screen.findByText('Project')).toBeVisible();
  });
});

describe('a logged fall', () => {
  beforeEach(() => openProject({ betas: [BETA, buildBeta({ name: 'Beta 2' })], attempts: [FALL] }));

  async function openFall() {
    await pressControl('Project');
    await pressControl('Fell at move 2 · Today');
  }

  test('is the high point in the row of its beta', () => {
    expect(screen.getByText(/1 attempt High point: move 2/)).toBeVisible();
  });

  test('has its move number in the chart', async () => {
    await pressControl('Project');

    expect(await screen.findByRole('img', { name: 'How far each attempt got' })).toHaveTextContent(
      /^Top2/,
    );
  });

  test('is marked in Compare', async () => {
    await pressControl('Compare');

    expect(await screen.findByRole('radio', { name: /1 fall in A/ })).toBeVisible();
  });

  test('is dated yesterday after midnight', async () => {
    await pressControl('Project');

    await act(async () => device.services.clock.advanceTime(12 * 60 * 60 * 1000));

    expect(await screen.findByText('Fell at move 2 · Yesterday')).toBeVisible();
  });

  test('stays in the log when its beta is deleted', async () => {
    for (const name of ['More actions for Beta 1', 'Delete', 'Delete beta', 'Project']) {
      await pressControl(name);
    }

    expect(await screen.findByText('Fell · Today')).toBeVisible();
  });

  test('can get another move, note and day', async () => {
    await openFall();

    await pressControl('Fell a move later');
    await typeText('Note (optional)', 'Wet');
    await pressControl('Day: Today');
    await pressControl(getDayName(5), 'radio');
    await pressControl('Save');

    expect(await loadAttemptsAfter('Attempt updated')).toEqual([
      {
        ...FALL,
        moveId: MOVES[2].id,
        note: 'Wet',
        createdAt: new Date(2027, 0, 5, 12).toISOString(),
      },
    ]);
  });

  test('cannot get a future day', async () => {
    await openFall();

    await pressControl('Day: Today');

    expect(await screen.findByRole('radio', { name: getDayName(9) })).toBeDisabled();
  });

  test('can become a send', async () => {
    await openFall();

    await pressControl('Sent', 'radio');
    await pressControl('Save');

    expect(await loadAttemptsAfter('Attempt updated')).toEqual([
      { ...FALL, outcome: 'sent', moveId: null },
    ]);
  });

  test('comes back when its deletion is undone', async () => {
    await openFall();
    await pressControl('Delete attempt');
    await screen.findByText('No attempts yet');

    await pressControl('Undo');

    expect(await screen.findByText('Fell at move 2 · Today')).toBeVisible();
  });
});
