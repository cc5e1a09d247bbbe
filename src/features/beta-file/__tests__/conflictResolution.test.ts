import { buildAttempt, buildBeta, buildClimb, buildMove } from '@test/support/builders';

import { carryOverAttempts, duplicateClimb } from '../rules/conflictResolution';

const moves = [buildMove(), buildMove()];
const beta = buildBeta({ moves });
const fall = buildAttempt({ betaId: beta.id, outcome: 'fell', moveId: moves[1].id });
const existingClimb = buildClimb({ betas: [beta], attempts: [fall] });

test('a beta that remains keeps its attempts', () => {
  const climb = carryOverAttempts(existingClimb, buildClimb({ betas: [beta] }));

  expect(climb.attempts).toEqual([fall]);
});

test('a fall at a move that the file lacks keeps the index of that move', () => {
  const climb = carryOverAttempts(
    existingClimb,
    buildClimb({ betas: [{ ...beta, moves: [moves[0]] }] }),
  );

  expect(climb.attempts).toMatchObject([{ moveId: moves[0].id }]);
});

test('the attempts of a backup join the stored ones', () => {
  const send = buildAttempt();

  const climb = carryOverAttempts(existingClimb, buildClimb({ betas: [beta], attempts: [send] }));

  expect(climb.attempts).toEqual([fall, send]);
});

test('the attempts of a beta that the file lacks stay with the climb', () => {
  const climb = carryOverAttempts(existingClimb, buildClimb({ betas: [buildBeta()] }));

  expect(climb.attempts).toMatchObject([{ id: fall.id, betaId: null }]);
});

test('a duplicate gets the first number that no name has', () => {
  const climb = duplicateClimb(buildClimb({ name: 'Roof' }), ['Roof', 'Roof (2)'], () => 'id');

  expect(climb.name).toBe('Roof (3)');
});

test('the name of a duplicate stays within the limit', () => {
  const climb = duplicateClimb(buildClimb({ name: 'x'.repeat(80) }), [], () => 'id');

  expect(climb.name).toBe(`${'x'.repeat(76)} (2)`);
});
