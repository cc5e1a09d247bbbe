import { buildMove } from '@test/support/builders';

import { getGridLines } from '../rules/chartLayout';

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
