import { buildPoseSequence } from '@/canvas/shapes/poseFrames';
import { buildClimb, buildHold, buildMove, onFreePoint, onHold } from '@test/support/builders';

import { describeHunk } from '../rules/describeHunk';
import { diffBetas } from '../rules/diffBetas';
import { listOverlayTargets } from '../rules/overlayShapes';

const holds = Array.from({ length: 10 }, (_, index) =>
  buildHold({ id: `${index}`, x: 0.45 + (index % 2) / 10, y: 0.9 - index / 12 }),
);
const climb = buildClimb({ holds });

/** "LH1 RH2:dyno" is a start with both hands on hold 0, then two moves. */
function parseSequence(text, toPosition = (hold) => onHold(hold.id)) {
  const moves = text.split(' ').map((word) => {
    const [[side, kind, holdIndex], technique = null] = word.split(':');
    return buildMove({ limbs: { [side + kind]: toPosition(holds[holdIndex]) }, technique });
  });
  const start = buildMove({ limbs: { LH: toPosition(holds[0]), RH: toPosition(holds[0]) } });
  return buildPoseSequence(climb, [start, ...moves]);
}

function describeHunks(textA, textB, limbKind = 'hand') {
  const { hunks, isSameTarget } = diffBetas(climb, parseSequence(textA), parseSequence(textB));
  return hunks[limbKind].map((hunk) => describeHunk(hunk, isSameTarget));
}

test.each([
  ['A takes two more hand moves to reach the same hold', 'LH1 RH2 LH2 RH3', 'LH2 RH3'],
  ['A matches where B bumps', 'RH1 LH2 RH3 LH3 RH4', 'RH1 RH2 LH3 RH4'],
  ['Only B dynos', 'LH1 RH2', 'LH1:dyno RH2'],
  ['A and B make the same hand moves in another order', 'LH1 RH2', 'RH2 LH1'],
  ['A and B put the left hand on different holds', 'LH1 RH3 LH4', 'LH2 RH3 LH4'],
  ['A and B use different handholds', 'LH1 RH3 LH5 RH6', 'LH2 RH4 LH5 RH6'],
  ['B takes the same holds with the other hand', 'LH1 RH2 LH5 RH6', 'RH1 LH2 RH6 LH5'],
  ['A and B finish on different handholds', 'LH1 RH2', 'LH1 RH3'],
  ['B goes on for one more hand move', 'LH1', 'LH1 RH2'],
])('one hunk is described as "%s"', (expected, textA, textB) => {
  expect(describeHunks(textA, textB)).toEqual([expected]);
});

test('a shared stance separates two hunks', () => {
  expect(describeHunks('LH1 RH3 LH4 RH5 LH7 RH8', 'LH2 RH3 LH4 RH6 LH7 RH8')).toHaveLength(2);
});

test.each(['hand', 'foot'])('the order of hand and foot moves makes no %s hunk', (limbKind) => {
  expect(describeHunks('LH3 LF0 RH4 RF1', 'LF0 RF1 LH3 RH4', limbKind)).toEqual([]);
});

test('two betas on bare rock, each touch 12 pixels off, differ at no step', () => {
  const sequenceA = parseSequence('LH1 RH2 LH3 LF0', ({ x, y }) => onFreePoint(x, y));
  const sequenceB = parseSequence('LH1 RH2 LH3 LF0', ({ x, y }) => onFreePoint(x + 0.012, y));

  const { indexSteps } = diffBetas(buildClimb(), sequenceA, sequenceB);

  expect(indexSteps.filter(({ isDifferent }) => isDifferent)).toEqual([]);
});

test('the overlay gives a hold to the side that alone uses it', () => {
  const sequences = { A: parseSequence('LH1 RH3'), B: parseSequence('LH2 RH3') };
  const { isSameTarget } = diffBetas(climb, sequences.A, sequences.B);

  const targets = listOverlayTargets(sequences, isSameTarget);

  expect(targets.map(({ position, owner }) => `${position.holdId} ${owner}`)).toEqual([
    '0 shared',
    '1 A',
    '3 shared',
    '2 B',
  ]);
});
