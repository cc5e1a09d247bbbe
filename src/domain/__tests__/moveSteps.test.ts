import { buildClimb, buildMove, buildMoves, onHold } from '@test/support/builders';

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
