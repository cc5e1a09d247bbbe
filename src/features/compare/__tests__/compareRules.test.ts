import { getMoveSteps } from '@/domain/moveSteps';
import { createRandom } from '@/domain/random';
import {
  buildClimb,
  buildMove,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';

import { alignMoveSequences, pairMovesByIndex } from '../rules/alignMoveSequences';
import { describeDifference } from '../rules/describeDifference';
import { createTargetMatcher } from '../rules/targetMatcher';

const matcher = createTargetMatcher([], {
  canvasSize: { width: 1000, height: 2000 },
  bodyHeight: 100,
});
const { isSameTarget } = matcher;
const CLIMB = buildClimb({ protection: ['bolt1', 'bolt2'].map((id) => buildProtection({ id })) });
const START = { limbs: { LH: onHold('start'), RH: onHold('start') } };

function moveTo(limb, holdId, fields = {}) {
  return { limbs: { [limb]: onHold(holdId) }, ...fields };
}

function buildSteps(...moveFields) {
  const moves = [START, ...moveFields].map(buildMove);
  return getMoveSteps(CLIMB, { moves });
}

function formatSteps(steps) {
  return steps
    .map(({ A, B, isDifferent }) => `${A ?? '-'}${isDifferent ? '≠' : '='}${B ?? '-'}`)
    .join(' ');
}

describe('two moves', () => {
  const freeMove = (x, y) => ({ limbs: { LH: onFreePoint(x, y) } });

  test.each([
    ['their notes differ', moveTo('LH', 'a', { note: 'Hard' }), moveTo('LH', 'a')],
    [
      'one sets a limb where it already is',
      { limbs: { LH: onHold('a'), RH: onHold('start') } },
      moveTo('LH', 'a'),
    ],
    [
      'free points are under a tenth of the body height apart',
      freeMove(0.5, 0.5),
      freeMove(0.509, 0.5),
    ],
  ])('are the same when %s', (_case, moveA, moveB) => {
    expect(formatSteps(pairMovesByIndex(buildSteps(moveA), buildSteps(moveB), isSameTarget))).toBe(
      '0=0 1=1',
    );
  });

  describe.each([
    ['A moves left hand, B right hand', moveTo('LH', 'a'), moveTo('RH', 'a')],
    ['Only B moves right hand', {}, moveTo('RH', 'a')],
    ['Left foot goes to a different place', moveTo('LF', 'a'), moveTo('LF', 'b')],
    ['Left hand goes to a different place', freeMove(0.5, 0.5), freeMove(0.5, 0.509)],
    ['Left hand lets go only in B', moveTo('LH', 'a'), { limbs: { LH: RELEASED } }],
    ['Only B clips here', {}, { protectionId: 'bolt1' }],
    ['A and B clip different pieces', { protectionId: 'bolt1' }, { protectionId: 'bolt2' }],
    ['Dyno in A, no technique in B', moveTo('LH', 'a', { technique: 'dyno' }), moveTo('LH', 'a')],
  ])('where "%s"', (expected, moveA, moveB) => {
    const stepsA = buildSteps(moveA);
    const stepsB = buildSteps(moveB);

    test('differ', () => {
      expect(formatSteps(pairMovesByIndex(stepsA, stepsB, isSameTarget))).toBe('0=0 1≠1');
    });

    test('are described so', () => {
      expect(describeDifference(stepsA[1], stepsB[1], isSameTarget)).toBe(expected);
    });
  });
});

describe('with one extra foot move', () => {
  const short = buildSteps(moveTo('LH', 'a'), moveTo('RH', 'b'));
  const long = buildSteps(moveTo('RF', 'foot'), moveTo('LH', 'a'), moveTo('RH', 'b'));

  test('pairing by index marks every later step', () => {
    expect(formatSteps(pairMovesByIndex(short, long, isSameTarget))).toBe('0=0 1≠1 2≠2 -≠3');
  });

  test('in B, the alignment marks one step', () => {
    expect(formatSteps(alignMoveSequences(short, long, matcher))).toBe('0=0 -≠1 1=2 2=3');
  });

  test('in A, the alignment marks one step', () => {
    expect(formatSteps(alignMoveSequences(long, short, matcher))).toBe('0=0 1≠- 2=1 3=2');
  });
});

test('the alignment pairs differing moves of the same limb', () => {
  const stepsA = buildSteps(moveTo('LH', 'a'));
  const stepsB = buildSteps(moveTo('RF', 'foot'), moveTo('LH', 'b'));

  expect(formatSteps(alignMoveSequences(stepsA, stepsB, matcher))).toBe('0=0 -≠1 1≠2');
});

test('a beta of only its start aligns with a longer one', () => {
  const steps = alignMoveSequences(buildSteps(moveTo('LH', 'a')), buildSteps(), matcher);

  expect(formatSteps(steps)).toBe('0=0 1≠-');
});

test('matchTargets finds the pairs that isSameTarget accepts', () => {
  const random = createRandom(1);
  const points = Array.from({ length: 60 }, () => onFreePoint(random(0, 0.05), random(0, 0.02)));
  const positions = [...points, onHold('a'), { state: 'released' }, undefined];
  const expectedIndices = positions.map((position) =>
    [...positions.keys()].filter((index) => isSameTarget(position, positions[index])),
  );

  const matches = matcher.matchTargets(positions, positions);

  expect(matches.map((indices) => indices.sort((a, b) => a - b))).toEqual(expectedIndices);
});
