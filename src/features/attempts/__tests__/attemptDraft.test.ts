import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildMoves,
  onFreePoint,
} from '@test/support/builders';

import {
  createAttemptDraft,
  getMovePath,
  placeEndpoint,
  setBeta,
  setDay,
} from '../rules/attemptDraft';
import { listCalendarWeeks } from '../rules/listCalendarWeeks';

const [LOW, MIDDLE, HIGH] = [0.8, 0.5, 0.2].map((y) => onFreePoint(0.5, y));
const MOVES = buildMoves({ LH: LOW }, { RF: MIDDLE }, { RH: MIDDLE }, { LH: HIGH });
const BETA = buildBeta({ moves: MOVES });
const DYNO = buildBeta({ moves: buildMoves({ LH: LOW }, { LH: HIGH }) });
const CLIMB = buildClimb({ betas: [BETA, DYNO] });
const PATH = getMovePath(CLIMB, BETA);
const DRAFT = buildAttempt({ betaId: BETA.id, outcome: 'fell' });

test('a tap near a hold chooses the hand move to it', () => {
  expect(placeEndpoint(DRAFT, 'fall', { x: 0.6, y: 0.45 }, PATH).moveId).toBe(MOVES[2].id);
});

test('a second tap chooses the other move to that hold', () => {
  expect(placeEndpoint({ ...DRAFT, moveId: MOVES[2].id }, 'fall', MIDDLE, PATH).moveId).toBe(
    MOVES[1].id,
  );
});

test('a fall is never before the start of its link', () => {
  expect(placeEndpoint({ ...DRAFT, startMoveId: MOVES[2].id }, 'fall', LOW, PATH).moveId).toBe(
    MOVES[2].id,
  );
});

test('a start after the fall clears the fall', () => {
  expect(placeEndpoint({ ...DRAFT, moveId: MOVES[1].id }, 'start', HIGH, PATH).moveId).toBeNull();
});

test('a fall keeps its hold when the beta changes', () => {
  expect(setBeta({ ...DRAFT, moveId: MOVES[3].id }, CLIMB, DYNO)).toMatchObject({
    betaId: DYNO.id,
    moveId: DYNO.moves[1].id,
    fallPoint: null,
  });
});

test('a new attempt starts as the latest fall on the last beta tried', () => {
  const climb = { ...CLIMB, attempts: [{ ...DRAFT, moveId: MOVES[2].id }] };

  expect(createAttemptDraft(climb, { id: 'new' }, {})).toMatchObject({
    betaId: BETA.id,
    moveId: MOVES[2].id,
  });
});

test('setDay never dates an attempt after now', () => {
  const now = new Date(2027, 0, 8, 9);
  const evening = { ...DRAFT, createdAt: new Date(2027, 0, 7, 20).toISOString() };

  expect(setDay(evening, new Date(2027, 0, 8), now).createdAt).toBe(now.toISOString());
});

test.each([
  ['Sunday', 0, new Date(2026, 11, 27)],
  ['Monday', 1, new Date(2026, 11, 28)],
  ['Friday', 5, new Date(2027, 0, 1)],
])('a calendar can start on the %s on or before the first', (_name, firstWeekday, expected) => {
  expect(listCalendarWeeks(new Date(2027, 0, 8), firstWeekday)[0][0]).toEqual(expected);
});
