import { buildPoseSequence } from '@/canvas/shapes/poseFrames';
import { getMoveSteps } from '@/domain/moveSteps';
import {
  buildClimb,
  buildHold,
  buildMove,
  buildMoves,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';

import { listQuestions } from '../rules/questions';
import { getQuestionBounds } from '../rules/quizBounds';
import { createQuizState, reduceQuizState } from '../rules/quizState';
import { isTouchOnTarget } from '../rules/quizTouches';
import { getVisibleSequence } from '../rules/visibleSequence';

const START = { LH: onFreePoint(0.4, 0.6), RH: onFreePoint(0.6, 0.6) };

describe('listQuestions', () => {
  const moves = buildMoves(START, {}, { LH: onFreePoint(0.4, 0.5) }, { RH: RELEASED });
  const steps = getMoveSteps(buildClimb(), { moves });

  test('skips the start and a move that changes nothing', () => {
    expect(listQuestions(steps, null).map(({ moveIndex }) => moveIndex)).toEqual([2, 3]);
  });

  test('asks the first move of a later section', () => {
    expect(listQuestions(steps, { firstMoveIndex: 3, lastMoveIndex: 3 })).toEqual([steps[3]]);
  });
});

describe('getVisibleSequence', () => {
  const climb = buildClimb({ protection: [buildProtection({ id: 'bolt' })] });
  const limbs = { LH: RELEASED, RH: onFreePoint(0.6, 0.4) };
  const moves = [buildMove({ limbs: START }), buildMove({ limbs, protectionId: 'bolt' })];
  const sequence = buildPoseSequence(climb, moves);

  test('ends before a move of which nothing is answered', () => {
    expect(getVisibleSequence(sequence, 1, []).steps).toEqual([sequence.steps[0]]);
  });

  test('hides the parts that are not answered yet', () => {
    const { steps, contactsByMove, clipPointsByMove } = getVisibleSequence(sequence, 1, ['LH']);

    expect(steps[1].pose).toEqual({ LH: RELEASED, RH: START.RH });
    expect(contactsByMove[1]).toEqual({ RH: contactsByMove[0].RH });
    expect(clipPointsByMove[1]).toBeUndefined();
  });

  test('shows the whole move once every part is answered', () => {
    expect(getVisibleSequence(sequence, 1, ['clip', 'RH', 'LH'])).toEqual(sequence);
  });
});

test('a revealed move counts as one miss, whatever follows', () => {
  const actions = [
    { type: 'skip' },
    { type: 'skip' },
    { type: 'answer', part: 'RH', isOnTarget: false },
  ];

  const state = actions.reduce(
    reduceQuizState,
    createQuizState([{ moveIndex: 1, changedLimbs: ['LH'] }]),
  );

  expect(state.missedQuestions).toHaveLength(1);
});

describe('isTouchOnTarget', () => {
  const BODY_HEIGHT = 600;
  const climb = buildClimb({
    holds: [buildHold({ id: 'expected', x: 0.5 }), buildHold({ x: 0.56 })],
  });

  test.each([
    ['accepts bare rock just beside the hold', onHold('expected'), 0.44, true],
    ['refuses a neighbouring hold', onHold('expected'), 0.56, false],
    ['accepts a touch near a free point', onFreePoint(0.2, 0.5), 0.28, true],
    ['refuses a touch far from a free point', onFreePoint(0.2, 0.5), 0.3, false],
    ['refuses a hold beside a free point', onFreePoint(0.45, 0.5), 0.5, false],
    ['accepts a free point inside a ring', onFreePoint(0.48, 0.5), 0.485, true],
    ['refuses any touch for a released limb', RELEASED, 0.5, false],
  ])('%s', (_name, position, x, expected) => {
    const touch = { point: { x, y: 0.5 }, canvasPixelsPerScreenPoint: 1 };

    expect(isTouchOnTarget(climb, touch, { to: position }, BODY_HEIGHT)).toBe(expected);
  });

  test.each([
    ['accepts a drop in its direction', { x: 0.25, y: 0.51 }, true],
    ['refuses a drop in the opposite direction', { x: 0.16, y: 0.5 }, false],
    ['refuses a drop straight up', { x: 0.225, y: 0.45 }, false],
  ])('a short move to the right %s', (_name, point, expected) => {
    const movement = { from: onFreePoint(0.2, 0.5), to: onFreePoint(0.24, 0.5) };
    const touch = { point, canvasPixelsPerScreenPoint: 1 };

    expect(isTouchOnTarget(climb, touch, movement, BODY_HEIGHT)).toBe(expected);
  });
});

describe('getQuestionBounds', () => {
  function getBoundsByMove(...limbsByMove) {
    const moves = buildMoves(...limbsByMove);
    const sequence = { ...buildPoseSequence(buildClimb(), moves), bodyHeight: 200 };
    return getQuestionBounds(sequence, listQuestions(sequence.steps, null));
  }

  test('centres on the known pose, and extends equally far on both sides to fit the answer', () => {
    const bounds = getBoundsByMove(START, { RH: onFreePoint(0.9, 0.4) }).get(1);

    expect(bounds).toMatchObject({ x: 60, width: 880 });
  });

  test('gives a short move the same size as a long one', () => {
    const boundsByMove = getBoundsByMove(
      START,
      { LH: onFreePoint(0.4, 0.58) },
      { RH: onFreePoint(0.6, 0.2) },
    );

    expect(boundsByMove.get(1).height).toBeCloseTo(boundsByMove.get(2).height);
  });

  test('has no area for a move that starts with no limb on the wall', () => {
    expect(getBoundsByMove({}, START).has(1)).toBe(false);
  });
});
