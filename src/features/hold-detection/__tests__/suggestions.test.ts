import { buildClimb, buildHold } from '@test/support/builders';

import {
  listSuggestions,
  NO_CORRECTIONS,
  removeArea,
  toggleSuggestion,
} from '../rules/suggestions';

// The canvas is 1000 pixels wide and is shown at one pixel a point.
const CLIMB = buildClimb();
const DETECTED_HOLDS = [{ x: 0.5, y: 0.5, size: 0.008 }];

function listSuggestionsAfterTaps(...xValues) {
  let corrections = NO_CORRECTIONS;
  for (const x of xValues) {
    const touch = { point: { x, y: 0.5 }, canvasPixelsPerScreenPoint: 1 };
    corrections = toggleSuggestion(CLIMB, DETECTED_HOLDS, corrections, touch);
  }
  return listSuggestions(CLIMB, DETECTED_HOLDS, corrections);
}

test('a tap just outside a small ring drops it', () => {
  expect(listSuggestionsAfterTaps(0.512)).toEqual([]);
});

test('a second tap restores a dropped suggestion with its centre and size', () => {
  expect(listSuggestionsAfterTaps(0.505, 0.505)).toEqual([{ x: 0.5, y: 0.5, size: 0.008 }]);
});

test('a tap on a missed hold 20 points from a suggestion adds it', () => {
  expect(listSuggestionsAfterTaps(0.52).map(({ x }) => x)).toEqual([0.5, 0.52]);
});

test('a second tap drops an added suggestion', () => {
  expect(listSuggestionsAfterTaps(0.8, 0.8).map(({ x }) => x)).toEqual([0.5]);
});

test('a tap inside a large suggestion, away from its centre, adds a hold', () => {
  const volume = { x: 0.5, y: 0.5, size: 0.04 };
  const touch = { point: { x: 0.53, y: 0.5 }, canvasPixelsPerScreenPoint: 1 };

  const corrections = toggleSuggestion(CLIMB, [volume], NO_CORRECTIONS, touch);

  expect(listSuggestions(CLIMB, [volume], corrections).map(({ x }) => x)).toEqual([0.5, 0.53]);
});

test('a small hold inside a large marked ring is suggested', () => {
  const climb = buildClimb({ holds: [buildHold({ x: 0.55, y: 0.5, size: 0.1 })] });

  expect(listSuggestions(climb, DETECTED_HOLDS, NO_CORRECTIONS)).toEqual(DETECTED_HOLDS);
});

test('removeArea drops the suggestions inside the area', () => {
  const detectedHolds = [0.2, 0.7, 0.9].map((x) => ({ x, y: 0.5, size: 0.008 }));

  const corrections = removeArea(NO_CORRECTIONS, { x: 0.6, y: 0, width: 0.4, height: 1 });

  expect(listSuggestions(CLIMB, detectedHolds, corrections).map(({ x }) => x)).toEqual([0.2]);
});
