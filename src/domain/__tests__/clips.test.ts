import { buildProtection } from '@test/support/builders';

import { getClip } from '../clips';

function listClipNumbers(rows, canvas = { photoWidth: 1000, photoHeight: 1500 }) {
  const protection = rows.map(([x, y, kind = 'bolt'], index) =>
    buildProtection({ id: `protection${index}`, x, y, kind }),
  );
  return protection.map((item) => getClip({ ...canvas, protection }, item).clipNumber);
}

// prettier-ignore
test.each([
  ['a rising traverse', [[0.1, 0.6], [0.3, 0.5], [0.5, 0.55], [0.7, 0.55]]],
  ['a traverse that descends first', [[0.9, 0.6], [0.7, 0.63], [0.5, 0.55], [0.3, 0.4]]],
  ['a zigzag', [[0.4, 0.9], [0.6, 0.8], [0.4, 0.7], [0.6, 0.6]]],
])('the bolts of %s count along the route, in any order of marking', (_description, rows) => {
  expect(listClipNumbers(rows)).toEqual([1, 2, 3, 4]);
  expect(listClipNumbers(rows.toReversed())).toEqual([4, 3, 2, 1]);
});

test('a zigzag keeps its numbers on a photo that is cropped to the route', () => {
  // prettier-ignore
  const rows = [[0.35, 0.74], [0.8, 0.66], [0.54, 0.58], [0.61, 0.5], [0.35, 0.42]];

  expect(listClipNumbers(rows, { photoWidth: 560, photoHeight: 1127 })).toEqual([1, 2, 3, 4, 5]);
});

test('bolts and quickdraws share one sequence, which skips other protection', () => {
  const rows = [
    [0.5, 0.9, 'bolt'],
    [0.5, 0.7, 'cam'],
    [0.5, 0.5, 'quickdraw'],
    [0.5, 0.3, 'bolt'],
  ];

  expect(listClipNumbers(rows)).toEqual([1, null, 2, 3]);
});
