import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../Touchable';
import { isSecondTapOfControl } from '../useDoubleTapGuard';

jest.useFakeTimers();

let timestamp = 0;
let pressedLabels;

function Controls({ firstLabel = 'Export' }) {
  return [firstLabel, 'Cancel'].map((label, index) => (
    <Touchable key={index} aria-label={label} onPress={() => pressedLabels.push(label)} />
  ));
}

function tapControl(name, { delayMs = 150, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 700, timestamp } });
}

beforeEach(() => {
  pressedLabels = [];
  render(<Controls />);
  tapControl('Export', { delayMs: 10_000 });
});

test('a second tap that lands on another control is ignored', () => {
  tapControl('Cancel', { pageX: 110 });

  expect(pressedLabels).toEqual(['Export']);
});

test('a second tap on a control whose label has changed is ignored', () => {
  screen.rerender(<Controls firstLabel="Stop" />);

  tapControl('Stop');

  expect(pressedLabels).toEqual(['Export']);
});

test('a second tap on the same control counts', () => {
  tapControl('Export');

  expect(pressedLabels).toEqual(['Export', 'Export']);
});

test('a second tap counts on a control that remounts with the same controlKey', () => {
  for (const key of ['holds', 'moves']) {
    render(
      <Touchable
        key={key}
        controlKey="undo"
        aria-label="Undo"
        onPress={() => pressedLabels.push(key)}
      />,
    );
    tapControl('Undo', { pageX: 300 });
  }

  expect(pressedLabels).toEqual(['Export', 'holds', 'moves']);
});

test.each([
  ['later', { delayMs: 400 }],
  ['one control further on', { pageX: 144 }],
])('a tap on another control counts if it is %s', (_name, tap) => {
  tapControl('Cancel', tap);

  expect(pressedLabels).toEqual(['Export', 'Cancel']);
});

test('a press from a screen reader counts', () => {
  fireEvent.press(screen.getByLabelText('Cancel'), { nativeEvent: {} });

  expect(pressedLabels).toEqual(['Export', 'Cancel']);
});

test.each([
  [150, true],
  [400, false],
])('for a tap on the wall %i ms later, isSecondTapOfControl is %p', (delayMs, expected) => {
  jest.advanceTimersByTime(delayMs);

  expect(isSecondTapOfControl({ x: 105, y: 700 }, Date.now())).toBe(expected);
});

test('a second tap on the wall is recognised when a slow render delays its handler', () => {
  const tapEpochMs = Date.now() + 150;

  jest.advanceTimersByTime(2000);

  expect(isSecondTapOfControl({ x: 105, y: 700 }, tapEpochMs)).toBe(true);
});
