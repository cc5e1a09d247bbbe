import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildHold,
  buildMove,
  buildMoves,
} from '@test/support/builders';

import { getBarRange, getGridLines } from '../rules/chartLayout';

function listLabels(sectionNamesByIndex) {
  const moves = Array.from({ length: 100 }, (_, index) =>
    buildMove({ sectionName: sectionNamesByIndex[index] ?? null }),
  );
  return getGridLines(moves).map(({ label }) => label);
}

test('a section too close to the one below has no grid line', () => {
  expect(listLabels({ 0: 'Slab', 8: 'Rest', 16: 'Crux' })).toEqual(['Slab', 'Crux', 'Top']);
});

test('a section too close to the top has no grid line', () => {
  expect(listLabels({ 97: 'Chains' })).toEqual(['Top']);
});

test('the bar of a link spans its moves', () => {
  const beta = buildBeta({ moves: buildMoves({}, {}, {}, {}) });
  const link = buildAttempt({ betaId: beta.id, startMoveId: beta.moves[2].id });

  expect(getBarRange(buildClimb({ betas: [beta] }), link)).toEqual({ bottom: 52, top: 130 });
});

test('the bar of a fall with no beta ends at its height among the holds', () => {
  const climb = buildClimb({ holds: [buildHold({ y: 0.75 }), buildHold({ y: 0.25 })] });
  const fall = buildAttempt({ outcome: 'fell', fallPoint: { x: 0.5, y: 0.25 } });

  expect(getBarRange(climb, fall).top).toBeCloseTo(118.18);
});
