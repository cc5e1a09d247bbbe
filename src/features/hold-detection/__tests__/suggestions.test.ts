import { buildClimb } from '@test/support/builders';

import { listSuggestions, NO_CORRECTIONS, toggleSuggestion } from '../rules/suggestions';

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
