import { buildClimb, buildMove, buildProtection } from '@test/support/builders';

import { listGearNotes } from '../listGearNotes';

test('the notes name the protection that the beta skips', () => {
  const protection = [
    buildProtection({ kind: 'cam', note: '0.5', y: 0.95 }),
    ...[0.3, 0.6, 0.9].map((y) => buildProtection({ id: `bolt at ${y}`, y })),
  ];

  expect(
    listGearNotes(buildClimb({ protection }), [buildMove({ protectionId: 'bolt at 0.6' })]),
  ).toEqual(['Counted, but this beta skips: bolt 1, bolt 3, cam (0.5).']);
});

test('an anchor gets a reminder', () => {
  expect(
    listGearNotes(buildClimb({ protection: [buildProtection({ kind: 'anchor' })] }), []),
  ).toEqual(['Add your gear for the anchor.']);
});
