import { createScaling } from '@/domain/projection';
import { buildClimb, buildHold, onHold } from '@test/support/builders';

import { buildSamples } from './buildSamples';
import { createDraft } from '../draft/createDraft';

/** The canvas is 1000 × 1000, in pixels of the reference frame. */
function draftSteps(steps, { holds = [], candidates = [], endReason = 'climbEnded' } = {}) {
  const wall = buildClimb({ photoHeight: 1000, holds });
  const target = { wall, projection: createScaling(1), createId: () => crypto.randomUUID() };
  return createDraft(
    { samples: buildSamples([10, {}], ...steps), endReason },
    candidates,
    target,
    async () => undefined,
  );
}

/** Each move after the start, as "RH 300,300". */
function formatMoves({ holds, moves }) {
  return moves.slice(1).map(({ limbs, technique }) => {
    const parts = Object.entries(limbs).map(([limb, position]) => {
      if (position.state === 'released') return `${limb} released`;
      const { x, y } = holds.find(({ id }) => id === position.holdId) ?? position;
      return `${limb} ${Math.round(x * 100) * 10},${Math.round(y * 100) * 10}`;
    });
    return [...parts.sort(), technique].filter(Boolean).join(' ');
  });
}

test('the start has every limb that is on the wall', async () => {
  const { moves } = await draftSteps([]);

  expect(moves.map(({ limbs }) => Object.keys(limbs))).toEqual([['LH', 'RH', 'LF', 'RF']]);
});

test('a traverse that descends has a move for each limb', async () => {
  const draft = await draftSteps([
    [5, { RH: [310, 400] }],
    [5, { RF: [310, 620], pelvis: [230, 510] }],
    [10, { LF: [220, 620] }],
  ]);

  expect(formatMoves(draft)).toEqual(['RH 310,400', 'RF 310,630', 'LF 220,630']);
});

test('a match uses the hold of the other hand', async () => {
  const { moves } = await draftSteps([[8, { LH: [212, 380] }]]);

  expect(moves[1].limbs.LH).toEqual(moves[0].limbs.RH);
});

test('a foot swap puts the second foot on the same hold', async () => {
  const candidates = [{ x: 220, y: 610, radius: 8, logOdds: 1.5 }];

  const { moves } = await draftSteps(
    [
      [2, { LF: [220, 600] }],
      [10, { RF: [310, 600] }],
    ],
    { candidates },
  );

  expect(moves[1].limbs.LF).toEqual(onHold(moves[0].limbs.RF.holdId));
});

test('a dyno is one move that places both hands and releases both feet', async () => {
  const swing = [60, -60, 30, -30, 70, -70, 20, -50].map((offset) => [
    1,
    { LF: [150 + offset, 450], RF: [200 + offset, 450] },
  ]);

  const draft = await draftSteps([
    [1, { LH: [140, 300], RH: [220, 300], LF: [150, 530], RF: [210, 530], pelvis: [180, 420] }],
    [0, { LH: [140, 220], RH: [220, 220], pelvis: [180, 350] }],
    ...swing,
  ]);

  expect(formatMoves(draft)).toEqual(['LF released LH 140,220 RF released RH 220,220 dyno']);
});

test('a hand at the height of the hips is a contact, as in a mantle', async () => {
  expect(formatMoves(await draftSteps([[8, { RH: [260, 490] }]]))).toEqual(['RH 260,490']);
});

test('a foot that pauses in the air for a second is not a contact', async () => {
  const draft = await draftSteps([
    [3, { RF: [310, 580] }],
    [10, { RF: [230, 520] }],
  ]);

  expect(formatMoves(draft)).toEqual(['RF 230,530']);
});

test('a hand that the body hides stays on its hold', async () => {
  const draft = await draftSteps([
    [6, { RH: [190, 450, 0.3], pelvis: [210, 470] }],
    [5, { RH: [220, 380] }],
  ]);

  expect(formatMoves(draft)).toEqual([]);
});

test('a long stop between two moves is a rest', async () => {
  const draft = await draftSteps([
    [30, { RH: [240, 300] }],
    [6, { LH: [120, 300] }],
  ]);

  expect(formatMoves(draft)).toEqual(['RH 240,300', 'rest', 'LH 120,300']);
});

test('a foot on no hold is a free point', async () => {
  expect((await draftSteps([])).moves[0].limbs.LF.state).toBe('freePoint');
});

test('a limb near a marked hold uses it', async () => {
  const holds = [buildHold({ id: 'marked', x: 0.25, y: 0.31, size: 0.012 })];

  const { moves } = await draftSteps([[8, { RH: [240, 300] }]], { holds });

  expect(moves[1].limbs.RH).toEqual(onHold('marked'));
});

test('a move whose hand is hardly visible needs review', async () => {
  const candidates = [{ x: 260, y: 280, radius: 8, logOdds: 1.5 }];

  const { moves } = await draftSteps([[8, { RH: [260, 280, 0.4] }]], { candidates });

  expect(moves.map(({ needsReview }) => needsReview)).toEqual([false, true]);
});

test.each([
  ['climbEnded', ['start', 'start', 'finish']],
  ['fall', ['start', 'start', null]],
])('after endReason %s the roles of the holds are %j', async (endReason, expectedRoles) => {
  const { holds } = await draftSteps([[8, { RH: [240, 300] }]], { endReason });

  expect(holds.map(({ role }) => role)).toEqual(expectedRoles);
});

test('a climb of more than 200 moves keeps the first 200, with a warning', async () => {
  const steps = Array.from({ length: 210 }, (_, index) => [
    9,
    { RH: [240 + 80 * (index % 3), 300] },
  ]);

  expect(await draftSteps(steps)).toMatchObject({
    moves: { length: 200 },
    warnings: ['moveCountExceeded'],
  });
});
