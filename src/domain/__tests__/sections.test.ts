import { buildMove } from '@test/support/builders';

import { getSections } from '../sections';

test('a section ends before the next one, and the last at the end of the beta', () => {
  const moves = [null, 'Crux', null, 'Top', null].map((sectionName) => buildMove({ sectionName }));

  expect(getSections(moves)).toEqual([
    { name: 'Crux', firstMoveIndex: 1, lastMoveIndex: 2 },
    { name: 'Top', firstMoveIndex: 3, lastMoveIndex: 4 },
  ]);
});
