import {
  buildBeta,
  buildClimb,
  buildHold,
  buildMove,
  buildMoves,
  onFreePoint,
  onHold,
} from '@test/support/builders';

import { deleteSelectedMove, dropLimb, tapTarget } from '../rules/moveEditing';
import { findActiveLimb, resolveSelection, selectMove } from '../rules/moveSelection';
import { listTechniques } from '../rules/techniqueOrder';

const HANDS = { LH: onFreePoint(0.4, 0.6), RH: onFreePoint(0.6, 0.6) };
const START = { ...HANDS, LF: onFreePoint(0.4, 0.9), RF: onFreePoint(0.6, 0.9) };
const HIGH_LEFT = onFreePoint(0.35, 0.5);
const HIGH_RIGHT = onFreePoint(0.65, 0.5);
const LOW_LEFT = onFreePoint(0.35, 0.8);
const WALL = buildClimb({ holds: [buildHold({ id: 'chip', type: 'foothold', x: 0.8, y: 0.62 })] });

function startEditing(moveIndex, ...limbsByMove) {
  return selectMove(buildBeta({ moves: buildMoves(...limbsByMove) }), moveIndex);
}

const applyTap = (state, target) => tapTarget(state, WALL, target, 'new');
const pickLimb = (state, pickedLimb) => ({
  ...state,
  selection: { ...state.selection, pickedLimb },
});
const listLimbs = ({ beta }) => beta.moves.map(({ limbs }) => limbs);

test('four taps place the four limbs of the start', () => {
  expect(listLimbs(Object.values(START).reduce(applyTap, startEditing(0, {})))).toEqual([START]);
});

test.each([
  ['above the left hand', HIGH_LEFT, 'LH'],
  ['above the right hand', HIGH_RIGHT, 'RH'],
  ['above the left foot', LOW_LEFT, 'LF'],
  ['on the right hand', START.RH, 'LH'],
  ['on a high foothold', onHold('chip'), 'RF'],
])('a tap %s adds a move with the likeliest limb', (_description, target, limb) => {
  expect(listLimbs(applyTap(startEditing(0, START), target))).toEqual([START, { [limb]: target }]);
});

test('a tap above both hands moves the lower one', () => {
  const target = onFreePoint(0.6, 0.4);

  expect(listLimbs(applyTap(startEditing(1, START, { RH: HIGH_RIGHT }), target))[2]).toEqual({
    LH: target,
  });
});

test('a tap prefers a released limb', () => {
  const state = startEditing(1, START, { RF: { state: 'released' } });

  expect(listLimbs(applyTap(state, LOW_LEFT))[2]).toEqual({ RF: LOW_LEFT });
});

test('a tap above both hands ends a start on three limbs', () => {
  const start = { ...HANDS, LF: START.LF };

  expect(listLimbs(applyTap(startEditing(0, start), HIGH_RIGHT))).toEqual([
    start,
    { RH: HIGH_RIGHT },
  ]);
});

test('a tap with a picked limb edits the selected move', () => {
  const state = pickLimb(startEditing(1, START, { RH: HIGH_RIGHT }), 'RH');

  expect(listLimbs(applyTap(state, HIGH_LEFT))).toEqual([START, { RH: HIGH_LEFT }]);
});

test('a tap ends the pick', () => {
  expect(
    findActiveLimb(applyTap(pickLimb(startEditing(0, START), 'RH'), HIGH_LEFT)),
  ).toBeUndefined();
});

test('a drop adjusts a start that is being placed', () => {
  expect(listLimbs(dropLimb(startEditing(0, HANDS), 'LH', HIGH_LEFT, 'new'))).toEqual([
    { ...HANDS, LH: HIGH_LEFT },
  ]);
});

test('a drop inserts a move after the selected one, and selects it', () => {
  const state = dropLimb(startEditing(0, START, { RH: HIGH_RIGHT }), 'LF', LOW_LEFT, 'new');

  expect(listLimbs(state)).toEqual([START, { LF: LOW_LEFT }, { RH: HIGH_RIGHT }]);
  expect(state.selection).toMatchObject({ moveId: 'new', moveIndex: 1 });
});

test('a drop fills a selected move that is empty', () => {
  expect(listLimbs(dropLimb(startEditing(1, START, {}), 'LF', LOW_LEFT, 'new'))).toEqual([
    START,
    { LF: LOW_LEFT },
  ]);
});

test.each([{ technique: 'rest' }, { protectionId: 'bolt' }, { note: 'Chalk up' }])(
  'a drop keeps a move that has only %o',
  (fields) => {
    const beta = buildBeta({ moves: [buildMove({ limbs: START }), buildMove(fields)] });

    expect(listLimbs(dropLimb(selectMove(beta, 1), 'LF', LOW_LEFT, 'new'))).toEqual([
      START,
      {},
      { LF: LOW_LEFT },
    ]);
  },
);

test('a drop on the target that the limb is on adds no move', () => {
  expect(listLimbs(dropLimb(startEditing(0, START), 'LH', START.LH, 'new'))).toEqual([START]);
});

test('deleting a move selects the previous move', () => {
  expect(deleteSelectedMove(startEditing(2, START, {}, {}, {})).selection.moveIndex).toBe(1);
});

test('deleting the only move begins the start again', () => {
  expect(findActiveLimb(deleteSelectedMove(startEditing(0, START)))).toBe('LH');
});

test('undoing the placement of a start limb makes that limb the next again', () => {
  const { beta } = startEditing(0, { LH: START.LH });
  const state = applyTap(selectMove(beta, 0), START.RH);

  expect(findActiveLimb({ beta, selection: resolveSelection(state, beta) })).toBe('RH');
});

test('undoing a deletion selects the restored move', () => {
  const before = startEditing(2, START, {}, {}, {});

  expect(resolveSelection(deleteSelectedMove(before), before.beta).moveIndex).toBe(2);
});

test('undoing a reorder keeps the same move selected', () => {
  const state = startEditing(1, START, {}, {});
  const [first, second, third] = state.beta.moves;

  expect(resolveSelection(state, { ...state.beta, moves: [first, third, second] }).moveIndex).toBe(
    2,
  );
});

test.each([
  ['foot', ['heelHook', 'toeHook', 'flag']],
  ['hand', ['dyno', 'mantle', 'gaston']],
  [null, ['dyno', 'mantle', 'heelHook']],
])('the techniques for limb kind %s start with %j', (limbKind, expected) => {
  expect(listTechniques(limbKind).slice(0, 3)).toEqual(expected);
});
