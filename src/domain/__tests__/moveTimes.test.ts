import * as fc from 'fast-check';

import { buildBeta, buildMove, onFreePoint } from '@test/support/builders';

import { insertMove, setLimbPosition } from '../edits/moves';
import { linkVideo, setMoveTime, timeAddedMove } from '../edits/video';
import { getFrameIndex } from '../frameTimes';
import { getMoveIndexAtTime, getMoveTimes, getVideoFocusRect } from '../moveTimes';

const buildTimedMoves = (timesMs) => timesMs.map((videoTimeMs) => buildMove({ videoTimeMs }));
const buildTimedBeta = (timesMs) => buildBeta({ videoId: 'send', moves: buildTimedMoves(timesMs) });
const listStoredTimes = ({ moves }) => moves.map(({ videoTimeMs }) => videoTimeMs);

describe('getMoveTimes', () => {
  test.each([
    [
      'spaces untimed moves between their neighbours',
      [1000, null, null, 4000],
      [1000, 2000, 3000, 4000],
    ],
    ['spreads an untimed beta over the video', [null, null, null], [0, 5000, 10_000]],
    ['puts untimed ends two seconds from the timed moves', [null, 5000, null], [3000, 5000, 7000]],
    [
      'fits untimed ends into the video',
      [null, 500, 9000, null, null],
      [0, 500, 9000, 9500, 10_000],
    ],
    [
      'ignores the time of a move that was dragged earlier',
      [0, 8000, 2000, 4000],
      [0, 1000, 2000, 4000],
    ],
    [
      'ignores the time of a move that was dragged later',
      [0, 4000, 6000, 2000, 8000],
      [0, 4000, 6000, 7000, 8000],
    ],
    ['limits a time beyond the video', [0, 99_000], [0, 10_000]],
    ['keeps the time of an only move', [3000], [3000]],
  ])('%s', (_rule, storedTimesMs, expectedTimesMs) => {
    expect(getMoveTimes(buildTimedMoves(storedTimesMs), 10_000)).toEqual(expectedTimesMs);
  });

  test('never runs backwards, whatever times are stored', () => {
    const storedTimes = fc.array(fc.option(fc.nat(20_000)), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(storedTimes, (storedTimesMs) => {
        const timesMs = [0, ...getMoveTimes(buildTimedMoves(storedTimesMs), 10_000), 10_000];

        expect(timesMs).toHaveLength(storedTimesMs.length + 2);
        expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b));
      }),
    );
  });
});

test.each([
  [0, 0],
  [1001, 1],
  [2000, 1],
  [9000, 2],
])('getMoveIndexAtTime gives the move in progress at %i ms', (timeMs, expectedIndex) => {
  expect(getMoveIndexAtTime([1000, 2000, 3000], timeMs)).toBe(expectedIndex);
});

test.each([
  [0, 0],
  [66, 1],
  [66.7, 2],
  [199, 2],
  [9000, 3],
])('getFrameIndex gives the frame that is displayed at %d ms', (timeMs, expectedIndex) => {
  expect(getFrameIndex([17, 33, 67, 200], timeMs)).toBe(expectedIndex);
});

describe('getVideoFocusRect', () => {
  const moves = [
    buildMove({ videoRect: { x: 0.25, y: 0.5, width: 0.5, height: 0.25 } }),
    buildMove(),
    buildMove({ videoRect: { x: 0.25, y: 0.25, width: 0.5, height: 0.25 } }),
    buildMove(),
  ];

  test('covers the nearest rects before and after the move, with padding', () => {
    expect(getVideoFocusRect(moves, 1)).toEqual({ x: 0.15, y: 0.15, width: 0.7, height: 0.7 });
  });

  test('is null after the last rect', () => {
    expect(getVideoFocusRect(moves, 3)).toBeNull();
  });
});

test('setMoveTime removes the times that would be out of order', () => {
  const beta = buildTimedBeta([1000, 2000, 3000, 5000]);

  expect(listStoredTimes(setMoveTime(beta, beta.moves[1].id, 4000))).toEqual([
    1000,
    4000,
    null,
    5000,
  ]);
});

describe('timeAddedMove', () => {
  test.each([
    ['times an inserted move', 2000, 2000],
    ['leaves it untimed after the next move', 4000, null],
    ['leaves it untimed if the video is still at the start', 1000, null],
  ])('%s', (_rule, timeMs, expectedTimeMs) => {
    const beta = buildTimedBeta([1000, 3000]);
    const move = buildMove();

    const result = timeAddedMove(beta, insertMove(beta, 1, move), move.id, timeMs);

    expect(listStoredTimes(result)).toEqual([1000, expectedTimeMs, 3000]);
  });

  test('keeps the time of a move that is corrected', () => {
    const move = buildMove({ limbs: { LH: onFreePoint(0.1, 0.1) }, videoTimeMs: 1000 });
    const beta = buildBeta({ moves: [move] });
    const correctedBeta = setLimbPosition(beta, move.id, 'RH', onFreePoint(0.2, 0.2));

    expect(listStoredTimes(timeAddedMove(beta, correctedBeta, move.id, 2000))).toEqual([1000]);
  });
});

test('linkVideo removes the times that belong to another video', () => {
  expect(listStoredTimes(linkVideo(buildTimedBeta([1000]), 'other'))).toEqual([null]);
});
