import { fireEvent, screen } from '@testing-library/react-native';

import { buildBeta, buildClimb, buildMoves } from '@test/support/builders';
import { pressControl, startAppWithClimb, typeText } from '@test/support/renderApp';

const MOVES = buildMoves({}, {}, {});

let device;

async function chooseBetaAction(label) {
  await pressControl('More actions for Beta 1');
  await pressControl(label);
}

async function loadAttempts() {
  await screen.findByRole('button', { name: 'Edit Wall' });
  return (await device.loadLatestClimb()).attempts;
}

beforeEach(async () => {
  const betas = [buildBeta({ moves: MOVES }), buildBeta({ name: 'Beta 2' })];
  device = await startAppWithClimb(buildClimb({ betas }));
  await chooseBetaAction('Log attempt');
});

test('the third tap logs a fall, and the row shows the high point', async () => {
  await pressControl(/^Fell at move 2:/);

  expect(await screen.findByText(/1 attempt High point: move 2/)).toBeVisible();
});

test('the third tap logs a send, and the row shows it', async () => {
  await pressControl('Sent');

  expect(await screen.findByText(/1 attempt Sent/)).toBeVisible();
});

test('once a beta has an attempt, its row logs another in two taps', async () => {
  await pressControl(/^Fell at move 2:/);

  await pressControl('Log attempt: Beta 1');
  await pressControl('Sent');

  expect(await screen.findByText(/2 attempts Sent/)).toBeVisible();
});

test('deleting a beta warns that its attempts are lost', async () => {
  await pressControl('Sent');

  await chooseBetaAction('Delete');

  expect(await screen.findByText(/^Its moves and 1 logged attempt go with it/)).toBeVisible();
});

test('a fall is stored with its move and its trimmed note', async () => {
  await typeText('Note (optional)', ' Foot slipped ');
  await pressControl(/^Fell at move 3:/);

  expect(await loadAttempts()).toMatchObject([
    { outcome: 'fell', moveId: MOVES[2].id, note: 'Foot slipped' },
  ]);
});

test('a double tap logs one attempt', async () => {
  const button = await screen.findByRole('button', { name: 'Sent' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await loadAttempts()).toHaveLength(1);
});

test('a failed write keeps the note on the screen', async () => {
  await typeText('Note (optional)', 'Cold at last');
  const database = await device.services.openDatabase();
  jest.spyOn(database, 'runStatement').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressControl('Sent');

  expect(await screen.findByText('Not enough space')).toBeVisible();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Cold at last');
});

test('going back with a note requires confirmation, and Discard saves no attempt', async () => {
  await typeText('Note (optional)', 'Foot slipped');

  await pressControl('Back');
  await pressControl('Discard');

  expect(await loadAttempts()).toEqual([]);
});

test('the chart labels a fall with its move number', async () => {
  await pressControl(/^Fell at move 2:/);

  await chooseBetaAction('Attempts');

  expect(await screen.findByRole('img', { name: 'How far each attempt got' })).toHaveTextContent(
    /^Top2/,
  );
});

test('an attempt is deleted after confirmation', async () => {
  await pressControl('Sent');
  await chooseBetaAction('Attempts');

  await pressControl('Delete attempt 1');
  await pressControl('Delete attempt');

  expect(await screen.findByText('No attempts yet')).toBeVisible();
});

test('Compare marks the step of a fall', async () => {
  await pressControl(/^Fell at move 2:/);

  await pressControl('Compare');

  expect(
    await screen.findByRole('radio', { name: 'Step 2, different, 1 fall in A' }),
  ).toBeVisible();
});
