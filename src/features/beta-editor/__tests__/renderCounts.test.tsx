import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';

import { App } from '@/App';
import { buildBeta, buildClimb, buildMoves, onFreePoint } from '@test/support/builders';
import { clearSettledRenders } from '@test/support/clearSettledRenders';
import { openClimb, pressControl } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';
import { emitWallGestureFrames, getWallGesture, layOutWall, tapWall } from '@test/support/wall';

import { MoveCard } from '../components/MoveCard';

jest.mock('../components/MoveCard', () => ({
  MoveCard: jest.fn(jest.requireActual('../components/MoveCard').MoveCard),
}));

const onCommit = jest.fn();

beforeEach(async () => {
  const device = await createTestDevice();
  const moves = buildMoves(
    { LH: onFreePoint(0.5, 0.5) },
    { RH: onFreePoint(0.7, 0.3) },
    { RH: onFreePoint(0.7, 0.2) },
  );
  await device.repository.putClimb(buildClimb({ name: 'Roof', betas: [buildBeta({ moves })] }));
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={device.services} />
    </Profiler>,
  );
  await openClimb('Roof');
  await pressControl('Edit Wall');
  await pressControl('Moves', 'tab');
  await layOutWall({ width: 400, height: 600 });
  await screen.findByRole('radio', { name: /^Move 3/ });
});

test.each([
  ['a pan', 'pan', (frame) => ({ x: 20 + frame, y: 20, translationX: frame, translationY: 0 })],
  ['a zoom', 'pinch', (frame) => ({ scale: 1 + frame / 10, focalX: 20, focalY: 20 })],
  [
    'a limb drag',
    'pan',
    (frame) => ({ x: 200 - frame * 5, y: 300, translationX: -frame * 5, translationY: 0 }),
  ],
])('the frames of %s cause no React render', async (_gesture, gestureName, getEvent) => {
  await clearSettledRenders(onCommit);

  const endGesture = await emitWallGestureFrames(gestureName, 20, getEvent);

  expect(onCommit).not.toHaveBeenCalled();
  await endGesture(State.END);
  expect(onCommit).toHaveBeenCalled();
});

test('an edit re-renders only the strip item that changed', async () => {
  await pressControl(/^Move 2/, 'radio');
  MoveCard.mockClear();

  await pressControl('Dyno', 'checkbox');

  expect(MoveCard.mock.calls.map(([{ step }]) => step.moveIndex)).toEqual([1]);
});

test('placing a limb keeps the gesture of the wall', async () => {
  const gesture = getWallGesture('pan');

  await tapWall(0.4, 0.1);

  await screen.findByRole('radio', { name: /^Move 4/ });
  expect(getWallGesture('pan')).toBe(gesture);
});
