import { buildMove, buildProtection } from '@test/support/builders';

import { getGearList } from '../gearList';

const protection = [
  buildProtection({ id: 'bolt1' }),
  buildProtection({ id: 'bolt2' }),
  buildProtection({ id: 'rustyBolt', note: 'Rusty' }),
  buildProtection({ id: 'smallCam', kind: 'cam', note: '0.5' }),
  buildProtection({ id: 'largeCam', kind: 'cam', note: '2' }),
];

function listGearFor(protectionIds) {
  return getGearList(
    protection,
    protectionIds.map((protectionId) => buildMove({ protectionId })),
  );
}

test('gear is listed in the order of first use, with counts', () => {
  expect(listGearFor(['largeCam', 'bolt1', null, 'smallCam', 'bolt2'])).toEqual([
    { kind: 'cam', note: '2', count: 1 },
    { kind: 'quickdraw', note: '', count: 2 },
    { kind: 'cam', note: '0.5', count: 1 },
  ]);
});

test('protection clipped twice counts once', () => {
  expect(listGearFor(['bolt1', 'bolt1'])).toMatchObject([{ count: 1 }]);
});

test('a bolt with a note takes the same quickdraw as any other', () => {
  expect(listGearFor(['bolt1', 'rustyBolt'])).toEqual([{ kind: 'quickdraw', note: '', count: 2 }]);
});
