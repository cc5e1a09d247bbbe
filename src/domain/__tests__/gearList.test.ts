import { buildMove, buildProtection } from '@test/support/builders';

import { getGearList } from '../gearList';

function listGear(protectionFields, clippedIds = []) {
  return getGearList(
    protectionFields.map(buildProtection),
    clippedIds.map((protectionId) => buildMove({ protectionId })),
  );
}

test('gear is listed in the order of first use, with counts', () => {
  const protection = [
    { id: 'bolt1' },
    { id: 'bolt2' },
    { id: 'smallCam', kind: 'cam', note: '0.5' },
    { id: 'largeCam', kind: 'cam', note: '2' },
  ];

  expect(listGear(protection, ['largeCam', 'bolt1', null, 'smallCam', 'bolt2'])).toEqual([
    { kind: 'cam', note: '2', count: 1 },
    { kind: 'quickdraw', note: '', count: 2 },
    { kind: 'cam', note: '0.5', count: 1 },
  ]);
});

test('eight bolts take eight quickdraws although only one clip is mapped', () => {
  const bolts = Array.from({ length: 8 }, (_, index) => ({ id: `bolt${index}` }));

  expect(listGear(bolts, ['bolt3'])).toEqual([{ kind: 'quickdraw', note: '', count: 8 }]);
});

test('an anchor is not listed as gear', () => {
  expect(listGear([{ id: 'anchor', kind: 'anchor' }], ['anchor'])).toEqual([]);
});

test('protection clipped twice counts once', () => {
  expect(listGear([{ id: 'bolt' }], ['bolt', 'bolt'])).toMatchObject([{ count: 1 }]);
});

test('a bolt with a note takes the same quickdraw as any other', () => {
  expect(listGear([{}, { note: 'Rusty' }])).toEqual([{ kind: 'quickdraw', note: '', count: 2 }]);
});
