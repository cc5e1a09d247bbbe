import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { changeAppState } from '@test/support/appState';
import {
  buildBeta,
  buildClimb,
  buildHold,
  buildMove,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';
import { createFakeClock } from '@test/support/fakeClock';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

const HOLD = buildHold({ type: 'crimp', label: 'the tooth' });
const CAM = buildProtection({ kind: 'cam', note: '0.5 purple' });
const MOVES = [
  buildMove({ limbs: { LH: onFreePoint(0.4, 0.6), RF: onFreePoint(0.6, 0.8) } }),
  buildMove({
    limbs: { LH: onHold(HOLD.id) },
    technique: 'dyno',
    note: 'Commit',
    sectionName: 'Crux',
    protectionId: CAM.id,
  }),
  buildMove({ limbs: { RF: onFreePoint(0.6, 0.7) } }),
  buildMove({ limbs: { RF: RELEASED }, sectionName: 'Finish' }),
];

const MOVE_DURATION_MS = 1000;

let clock;
let speech;
let utterances;

beforeEach(async () => {
  const { services } = await startAppWithClimb(
    buildClimb({ holds: [HOLD], protection: [CAM], betas: [buildBeta({ moves: MOVES })] }),
  );
  utterances = [];
  clock = createFakeClock();
  services.clock = clock;
  speech = services.speech;
  speech.speakText = (text, _language, signal) =>
    new Promise((resolve, reject) => utterances.push({ text, signal, resolve, reject }));
  await pressControl('Play Beta 1');
  await screen.findByText('Move 1 of 4');
});

/** Lets pending promises and effects start their timers first. */
async function advanceTime(durationMs) {
  await act(async () => undefined);
  await act(async () => clock.advanceTime(durationMs));
}

describe('sections', () => {
  test('the caption joins the scrubber in naming the current section', async () => {
    await pressControl('Next move');

    expect(screen.getAllByText('Crux', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('a looped section returns to its first move', async () => {
    await pressControl('Loop', 'checkbox');
    await pressControl('Crux (moves 2–3)');
    await advanceTime(MOVE_DURATION_MS);
    await screen.findByText('Move 3 of 4');

    await advanceTime(MOVE_DURATION_MS);
    expect(await screen.findByText('Move 2 of 4')).toBeVisible();
  });

  test('a looped section of one move repeats it', async () => {
    await pressControl('Loop', 'checkbox');
    await pressControl('Finish (move 4)');
    await pressControl('Listen');

    utterances[0].resolve();
    await advanceTime(MOVE_DURATION_MS);

    await waitFor(() => expect(utterances[1]?.text).toBe('Right foot lets go'));
  });
});

describe('narration', () => {
  beforeEach(() => pressControl('Listen'));

  test('speaks the limb, hold type and technique, and no user text', async () => {
    await pressControl('Next move');

    expect(utterances.at(-1).text).toBe('Left hand up and right to crimp, place cam. Dyno');
  });

  test('advances once the utterance ends', async () => {
    utterances[0].resolve();

    await advanceTime(MOVE_DURATION_MS);
    expect(await screen.findByText('Move 2 of 4')).toBeVisible();
  });

  test.each(['Pause', 'Next move', 'Stop listening', 'Back'])(
    '"%s" stops the utterance',
    async (label) => {
      await pressControl(label);

      expect(utterances[0].signal.aborted).toBe(true);
    },
  );

  test('repeats a move that a pause cut short', async () => {
    await pressControl('Pause');

    await pressControl('Play');

    expect(utterances.map(({ text }) => text)).toEqual(['Start', 'Start']);
  });

  test('stops when the app goes to the background', async () => {
    await changeAppState('background');

    expect(utterances[0].signal.aborted).toBe(true);
  });

  test('reports a speech error, and playback continues', async () => {
    utterances[0].reject(new Error('synthesis failed'));

    expect(await screen.findByText(/voice isn’t working/)).toBeVisible();
    await advanceTime(MOVE_DURATION_MS);
    expect(await screen.findByText('Move 2 of 4')).toBeVisible();
  });

  test('reports an utterance that never ends, and playback continues', async () => {
    await advanceTime(10_000);

    expect(await screen.findByText(/voice isn’t working/)).toBeVisible();
    await advanceTime(MOVE_DURATION_MS);
    expect(await screen.findByText('Move 2 of 4')).toBeVisible();
  });
});

test('narration that is enabled at the last move begins at the start', async () => {
  await fireEventAsync(screen.getByLabelText('Go to move'), 'valueChange', 4);
  await screen.findByText('Move 4 of 4');

  await pressControl('Listen');

  expect(utterances.map(({ text }) => text)).toEqual(['Start']);
});

test('with no voice, narration shows a warning and playback continues', async () => {
  speech.hasVoice = async () => false;

  await pressControl('Listen');

  expect(await screen.findByText(/has no English voice/)).toBeVisible();
  await advanceTime(MOVE_DURATION_MS);
  expect(await screen.findByText('Move 2 of 4')).toBeVisible();
});

test('the next move is not scheduled while one is spoken', async () => {
  await pressControl('Listen');

  await advanceTime(5000);

  expect(screen.getByText('Move 1 of 4')).toBeVisible();
});
