import { randomUUID } from 'node:crypto';

import { deleteHold } from '@/domain/edits/holds';
import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import { getTargetPoint } from '@/domain/pose';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildHold,
  buildMediaItem,
  buildMoves,
  onFreePoint,
  onHold,
} from '@test/support/builders';

import { alignSharedPoints, guessAlignment, IDENTITY_ALIGNMENT } from '../merge/canvasAlignment';
import { diffClimbs } from '../merge/diffClimbs';
import { getDefaultMergeOptions, listExceededLimits, mergeClimbs } from '../merge/mergeClimbs';

const LATER = '2026-06-01T10:00:00.000Z';
const POINTS = [
  [0.3, 0.8],
  [0.6, 0.7],
  [0.4, 0.55],
  [0.7, 0.45],
  [0.35, 0.35],
  [0.55, 0.25],
  [0.05, 0.05],
];
const holds = POINTS.map(([x, y]) => buildHold({ x, y }));
const beta = buildBeta({ moves: buildMoves(...holds.map(({ id }) => ({ LH: onHold(id) }))) });
const climb = buildClimb({ holds, betas: [beta] });
const bareRockClimb = buildClimb({
  betas: [buildBeta({ moves: buildMoves(...POINTS.map(([x, y]) => ({ LH: onFreePoint(x, y) }))) })],
});

function merge(local, incoming, options = {}, alignment = alignSharedPoints(local, incoming)) {
  const diff = diffClimbs(local, incoming, alignment);
  return mergeClimbs(diff, { ...getDefaultMergeOptions(diff), ...options }, randomUUID);
}

function addBetaAt(source, position, name = 'Theirs') {
  const added = buildBeta({ name, moves: buildMoves({ RH: position }) });
  return { ...source, betas: [...source.betas, added] };
}

function toPoints(...pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

function changePhoto(source, [photoWidth, photoHeight], fromPoints, toPoints) {
  const canvas = { canvasType: 'photo', photoUri: 'wall.jpg', photoWidth, photoHeight };
  return reprojectClimb(source, canvas, { fromPoints, toPoints }).climb;
}

const keep = (source) => source;
const crop = (source) =>
  changePhoto(
    source,
    [source.photoWidth * 0.85, source.photoHeight * 0.8],
    toPoints([0.1, 0.1], [0.95, 0.9]),
    toPoints([0, 0], [1, 1]),
  );
const rotate = (source) =>
  changePhoto(
    source,
    [source.photoHeight, source.photoWidth],
    toPoints([0, 1], [1, 0]),
    toPoints([0, 0], [1, 1]),
  );
const skew = (source) =>
  changePhoto(
    source,
    [3000, 4000],
    toPoints([0, 0], [1, 0], [1, 1], [0, 1]),
    toPoints([0.2, 0.1], [0.8, 0.05], [0.95, 0.9], [0.05, 0.95]),
  );
const listBetaNames = ({ betas }) => betas.map(({ name }) => name);
const getLastTarget = (source) =>
  getTargetPoint(source.holds, source.betas.at(-1).moves[0].limbs.RH);

describe.each([
  ['with holds', climb],
  ['on bare rock', bareRockClimb],
])('%s', (_kind, original) => {
  describe.each([
    ['they cropped', keep, crop],
    ['I cropped', crop, keep],
    ['they cropped twice and rotated', keep, (source) => rotate(crop(crop(source)))],
    ['I cropped and they replaced the photo twice', crop, (source) => skew(skew(source))],
    [
      'both changed the photo twice',
      (source) => rotate(skew(source)),
      (source) => crop(rotate(source)),
    ],
  ])('after %s', (_history, changeMine, changeTheirs) => {
    const withBeta = addBetaAt(original, onFreePoint(0.5, 0.4));
    const merged = merge(changeMine(original), changeTheirs(withBeta));

    test('only their new beta is added', () => {
      expect(listBetaNames(merged)).toEqual(['Beta 1', 'Theirs']);
    });

    test('their beta is on the same rock', () => {
      const { x, y } = getLastTarget(changeMine(withBeta));

      expect(getLastTarget(merged)).toMatchObject({
        x: expect.closeTo(x, 5),
        y: expect.closeTo(y, 5),
      });
    });
  });
});

test('a hold that they moved stays where I have it, and takes their beta', () => {
  const moved = { ...climb, holds: holds.with(0, { ...holds[0], x: 0.8 }) };

  const merged = merge(climb, crop(addBetaAt(moved, onHold(holds[0].id))));

  expect(getLastTarget(merged)).toBe(holds[0]);
});

test('a beta equals mine although they deleted one of its holds', () => {
  expect(merge(climb, deleteHold(climb, holds[0].id))).toEqual(climb);
});

test('a new hold that coincides with one of mine becomes mine', () => {
  const [mine, theirs] = [buildHold({ x: 0.9 }), buildHold({ x: 0.91 })];
  const incoming = addBetaAt({ ...climb, holds: [...holds, theirs] }, onHold(theirs.id));

  expect(getLastTarget(merge({ ...climb, holds: [...holds, mine] }, incoming))).toBe(mine);
});

test('a new hold with the id of another hold of mine keeps its own position', () => {
  const [mine, theirs] = [buildHold({ id: 'new', x: 0.1 }), buildHold({ id: 'new', x: 0.9 })];
  const incoming = addBetaAt({ ...climb, holds: [...holds, theirs] }, onHold('new'));

  expect(getLastTarget(merge({ ...climb, holds: [...holds, mine] }, incoming)).x).toBe(0.9);
});

describe('a beta of mine with other moves', () => {
  const changed = { ...climb, betas: [{ ...beta, moves: beta.moves.slice(1), updatedAt: LATER }] };

  test('comes as a second beta, named after the sender', () => {
    expect(listBetaNames(merge(climb, changed, { senderName: ' Club ' }))).toEqual([
      'Beta 1',
      'Beta 1 (Club)',
    ]);
  });

  test('is left out by default if it is the older version', () => {
    expect(merge(changed, climb)).toEqual(changed);
  });
});

test('a beta that I have without its video is added with its timing', () => {
  const video = buildMediaItem({ kind: 'video', ownerType: 'climb', ownerId: climb.id });
  const moves = beta.moves.map((move, index) => ({ ...move, videoTimeMs: 1000 * index }));
  const backup = { ...climb, betas: [{ ...beta, moves, videoId: video.id }], media: [video] };

  const [, addedBeta] = merge(climb, backup).betas;

  expect([addedBeta.videoId, addedBeta.moves[2].videoTimeMs]).toEqual([video.id, 2000]);
});

test('an added beta keeps its video', () => {
  const video = buildMediaItem({ kind: 'video', ownerType: 'climb', ownerId: 'copy' });
  const betas = [buildBeta({ videoId: video.id })];

  const merged = merge(climb, { ...climb, id: 'copy', originId: climb.id, betas, media: [video] });

  expect(merged.media).toMatchObject([{ id: merged.betas[1].videoId, ownerId: climb.id }]);
});

test('the attempts of a skipped beta go to my beta with the same moves', () => {
  const twin = buildBeta({ moves: buildMoves(...beta.moves.map(({ limbs }) => limbs)) });
  const fall = buildAttempt({ outcome: 'fell', betaId: twin.id, moveId: twin.moves[2].id });

  const merged = merge(climb, { ...climb, betas: [twin], attempts: [fall] });

  expect(merged.attempts).toMatchObject([{ betaId: beta.id, moveId: beta.moves[2].id }]);
});

test('only the lines of their notes that I lack are appended', () => {
  const merged = merge(
    { ...climb, approachNotes: 'Park at the gate, on the left' },
    { ...climb, approachNotes: 'Park at the gate\nBring two pads' },
  );

  expect(merged.approachNotes).toBe('Park at the gate, on the left\n\nBring two pads');
});

test('a merge that would make 21 betas names that limit', () => {
  const local = { ...climb, betas: Array.from({ length: 20 }, () => buildBeta()) };
  const diff = diffClimbs(local, climb, IDENTITY_ALIGNMENT);

  expect(listExceededLimits(diff, getDefaultMergeOptions(diff))).toEqual([
    { limitName: 'betaCount', count: 21 },
  ]);
});

test.each([
  ['one crop is certain', crop, true],
  ['two crops are uncertain', (source) => crop(crop(source)), false],
])('with no shared point, %s', (_name, change, isCertain) => {
  const empty = buildClimb();

  expect(guessAlignment(empty, change(empty))).toMatchObject({ isCertain });
});
