import { buildClimb, buildHold, buildMove, buildMoves, onHold } from '@test/support/builders';

import { getMoveSteps } from '../moveSteps';

function getSteps(moves) {
  return getMoveSteps(buildClimb(), { moves });
}

test('a limb carries over until a later move sets it', () => {
  const steps = getSteps(buildMoves({ LH: onHold('a') }, { RH: onHold('b') }, { LH: onHold('c') }));

  expect(steps.map(({ pose }) => pose.LH)).toEqual([onHold('a'), onHold('a'), onHold('c')]);
});

test('changedLimbs omits a limb that is set to its previous position', () => {
  const steps = getSteps(buildMoves({ LH: onHold('a') }, { LH: onHold('a'), RF: onHold('b') }));

  expect(steps[1].changedLimbs).toEqual(['RF']);
});

test('sectionName carries over until the next section', () => {
  const steps = getSteps(
    [null, 'Crux', null, 'Top'].map((sectionName) => buildMove({ sectionName })),
  );

  expect(steps.map(({ sectionName }) => sectionName)).toEqual([null, 'Crux', 'Crux', 'Top']);
});

test('a technique is active until its limb moves again', () => {
  const steps = getSteps([
    buildMove({ limbs: { RF: onHold('a') }, technique: 'dropKnee' }),
    buildMove({ limbs: { LH: onHold('b') }, technique: 'deadpoint' }),
    buildMove({ limbs: { RF: onHold('c') } }),
  ]);

  expect(steps.map(({ activeTechniques }) => activeTechniques)).toEqual([
    { RF: 'dropKnee' },
    { RF: 'dropKnee' },
    {},
  ]);
});

test('a foot technique on a hand move applies to the foot that moved last', () => {
  const steps = getSteps([
    ...buildMoves({ RF: onHold('a') }, { LF: onHold('b') }),
    buildMove({ limbs: { RH: onHold('c') }, technique: 'heelHook' }),
  ]);

  expect(steps[2].activeTechniques).toEqual({ LF: 'heelHook' });
});

describe('after an earlier derivation', () => {
  const hold = buildHold({ id: 'b', label: 'old' });
  const climb = buildClimb({ holds: [hold] });
  const moves = buildMoves({ LH: onHold('a') }, { RH: onHold('b') }, { LF: onHold('c') });
  const editedMoves = moves.with(1, buildMove({ limbs: { RH: onHold('d') } }));

  test('the step before an edited move is the same object', () => {
    const [firstStep] = getMoveSteps(climb, { moves });

    expect(getMoveSteps(climb, { moves: editedMoves })[0]).toBe(firstStep);
  });

  test('an edit flows into the steps of unchanged later moves', () => {
    getMoveSteps(climb, { moves });

    expect(getMoveSteps(climb, { moves: editedMoves })[2].pose.RH).toEqual(onHold('d'));
  });

  test('a deleted last move has no step', () => {
    getMoveSteps(climb, { moves });

    expect(getMoveSteps(climb, { moves: moves.slice(0, 2) })).toHaveLength(2);
  });

  test('a phrase has the edited version of its hold', () => {
    getMoveSteps(climb, { moves });

    const steps = getMoveSteps({ ...climb, holds: [{ ...hold, label: 'new' }] }, { moves });

    expect(steps[1].listPhrases()[0].hold.label).toBe('new');
  });
});
