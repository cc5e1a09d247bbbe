import { buildBeta, buildMoves, onHold } from '@test/support/builders';

import {
  deleteSelectedMove,
  dropLimb,
  placeSelectedLimb,
  resolveSelection,
  selectMove,
} from '../rules/moveEditing';

const START = { LH: onHold('a'), RH: onHold('b'), LF: onHold('c'), RF: onHold('d') };

function startEditing(moveIndex, ...limbsByMove) {
  return selectMove(buildBeta({ moves: buildMoves(...limbsByMove) }), moveIndex);
}

const listLimbs = ({ beta }) => beta.moves.map(({ limbs }) => limbs);

test('four taps place the four limbs of the start', () => {
  const state = ['a', 'b', 'c', 'd'].map(onHold).reduce(placeSelectedLimb, startEditing(0, {}));

  expect(listLimbs(state)).toEqual([START]);
});

test('a tap corrects the limb that the selected move changes', () => {
  const state = placeSelectedLimb(startEditing(1, START, { RH: onHold('e') }), onHold('f'));

  expect(listLimbs(state)).toEqual([START, { RH: onHold('f') }]);
});

test('a drop inserts a move after the selected one', () => {
  const state = dropLimb(startEditing(0, START, { RH: onHold('e') }), 'LF', onHold('f'), 'new');

  expect(listLimbs(state)).toEqual([START, { LF: onHold('f') }, { RH: onHold('e') }]);
});

test('a drop selects its move and limb', () => {
  expect(dropLimb(startEditing(0, START), 'LF', onHold('f'), 'new').selection).toEqual({
    moveId: 'new',
    moveIndex: 1,
    limb: 'LF',
  });
});

test('a drop fills a selected move that changes no limb', () => {
  expect(listLimbs(dropLimb(startEditing(1, START, {}), 'LF', onHold('f'), 'new'))).toEqual([
    START,
    { LF: onHold('f') },
  ]);
});

test('a drop on the hold that the limb is on adds no move', () => {
  expect(listLimbs(dropLimb(startEditing(0, START), 'LH', onHold('a'), 'new'))).toEqual([START]);
});

test('deleting a move selects the previous move with the limb that it changes', () => {
  const state = startEditing(2, START, { RH: onHold('e') }, { LF: onHold('f') }, {});

  expect(deleteSelectedMove(state).selection).toMatchObject({ moveIndex: 1, limb: 'RH' });
});

test('deleting the only move selects the first limb again', () => {
  const state = ['a', 'b', 'c', 'd'].map(onHold).reduce(placeSelectedLimb, startEditing(0, {}));

  expect(deleteSelectedMove(state).selection.limb).toBe('LH');
});

test('undoing the placement of a start limb selects that limb again', () => {
  const before = startEditing(0, { LH: onHold('a') });
  const after = placeSelectedLimb(before, onHold('b'));

  expect(resolveSelection(after, before.beta).limb).toBe('RH');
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
