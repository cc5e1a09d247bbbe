import { screen } from '@testing-library/react-native';

import {
  buildBeta,
  buildClimb,
  buildMove,
  buildProtection,
  onFreePoint,
  RELEASED,
} from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { dragOnWall, layOutWall, tapWall } from '@test/support/wall';

const START = { LH: onFreePoint(0.3, 0.5), RH: onFreePoint(0.6, 0.5), RF: onFreePoint(0.6, 0.8) };
const HIGH_LEFT = onFreePoint(0.3, 0.3);
const HIGH_RIGHT = onFreePoint(0.6, 0.3);
const BOLT = buildProtection({ x: 0.8, y: 0.4 });

/** Each argument has the fields of one move after the start. */
async function startQuiz(...moveFields) {
  const moves = [{ limbs: START }, ...moveFields].map((fields) => buildMove(fields));
  await startAppWithClimb(buildClimb({ protection: [BOLT], betas: [buildBeta({ moves })] }));
  await pressControl('More actions for Beta 1');
  await pressControl('Test me');
}

describe('a beta with a move for each hand', () => {
  beforeEach(async () => {
    await startQuiz({ limbs: { LH: HIGH_LEFT } }, { limbs: { RH: HIGH_RIGHT } });
    await layOutWall();
  });

  test('a correct drag leads to the next question', async () => {
    await dragOnWall(START.LH, HIGH_LEFT);

    expect(await screen.findByText('What’s move 3?')).toBeVisible();
  });

  test.each([
    ['limb', START.RH, HIGH_LEFT],
    ['target', START.LH, HIGH_RIGHT],
  ])('a drag with an incorrect %s reveals the move', async (_name, from, to) => {
    await dragOnWall(from, to);

    expect(await screen.findByText('Left hand up')).toBeVisible();
  });

  test('a limb dropped at its previous position is not an answer', async () => {
    await dragOnWall(START.RH, { x: 0.62, y: 0.5 });

    expect(screen.getByText('What’s move 2?')).toBeVisible();
  });

  test('I knew it counts a revealed move as correct, with no touch on the wall', async () => {
    await pressControl('Show');
    await pressControl('Continue');
    await pressControl('Show');

    await pressControl('I knew it');

    expect(await screen.findByText('1 of 2 right')).toBeVisible();
  });

  describe('after Show and a correct answer', () => {
    beforeEach(async () => {
      await pressControl('Show');
      await pressControl('Continue');
      await dragOnWall(START.RH, HIGH_RIGHT);
    });

    test.each(['1 of 2 right', 'Left hand up'])('the result shows "%s"', async (text) => {
      expect(await screen.findByText(text)).toBeVisible();
    });

    test('Practise these asks only the missed move', async () => {
      await pressControl('Practise these');
      await layOutWall();

      await dragOnWall(START.LH, HIGH_LEFT);

      expect(await screen.findByText('1 of 1 right')).toBeVisible();
    });
  });
});

test('a move of two limbs needs both, in any order', async () => {
  await startQuiz({ limbs: { LH: HIGH_LEFT, RH: HIGH_RIGHT } });
  await layOutWall();

  await dragOnWall(START.RH, HIGH_RIGHT);
  await screen.findByText('Right so far. There’s more to this move.');
  await dragOnWall(START.LH, HIGH_LEFT);

  expect(await screen.findByText('1 of 1 right')).toBeVisible();
});

test('a release is answered with Let go', async () => {
  await startQuiz({ limbs: { RF: RELEASED } });

  await pressControl('Right foot', 'radio');
  await pressControl('Let go');

  expect(await screen.findByText('1 of 1 right')).toBeVisible();
});

test('an unset limb is placed with its button and a tap', async () => {
  await startQuiz({ limbs: { LF: onFreePoint(0.3, 0.8) } });
  await layOutWall();

  await pressControl('Left foot', 'radio');
  await tapWall(0.3, 0.8);

  expect(await screen.findByText('1 of 1 right')).toBeVisible();
});

test('a move that only clips is answered with a tap on the protection', async () => {
  await startQuiz({ protectionId: BOLT.id });
  await layOutWall();

  await tapWall(BOLT.x, BOLT.y);

  expect(await screen.findByText('1 of 1 right')).toBeVisible();
});

test('the right protection counts while a limb is picked', async () => {
  await startQuiz({ protectionId: BOLT.id });
  await layOutWall();
  await pressControl('Left hand', 'radio');

  await tapWall(BOLT.x, BOLT.y);

  expect(await screen.findByText('1 of 1 right')).toBeVisible();
});

test('a tap on a limb beside a bolt picks the limb, and is not a clip', async () => {
  const besideBolt = onFreePoint(BOLT.x - 0.02, BOLT.y);
  await startQuiz(
    { limbs: { RH: besideBolt } },
    { limbs: { RH: HIGH_RIGHT } },
    { protectionId: BOLT.id },
  );
  await layOutWall();
  await dragOnWall(START.RH, besideBolt);

  await tapWall(besideBolt.x, besideBolt.y);

  expect(await screen.findByRole('radio', { name: 'Right hand', checked: true })).toBeEnabled();
});

test('a quiz on a section starts at its first move', async () => {
  await startQuiz({ limbs: { LH: HIGH_LEFT } }, { limbs: { RH: HIGH_RIGHT }, sectionName: 'Crux' });

  await pressControl('Crux (move 3)');

  expect(await screen.findByText('What’s move 3?')).toBeVisible();
});

test('a beta with no question shows the empty state', async () => {
  await startQuiz({});

  expect(await screen.findByText('Nothing to test here')).toBeVisible();
});
