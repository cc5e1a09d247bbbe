import { buildClimb, buildMove, buildProtection } from '@test/support/builders';

import { buildPoseSequence } from '../shapes/poseFrames';
import { buildTopoShapes } from '../shapes/topoShapes';

const climb = buildClimb({
  photoWidth: 1000,
  photoHeight: 1000,
  protection: [0.8, 0.4].map((y, index) => buildProtection({ id: `bolt${index + 1}`, x: 0.7, y })),
});

function buildHandsMove(y, fields = {}) {
  const limbs = { LH: { state: 'freePoint', x: 0.4, y }, RH: { state: 'freePoint', x: 0.6, y } };
  return buildMove({ limbs, ...fields });
}

const buildShapes = (moves) => buildTopoShapes(climb, buildPoseSequence(climb, moves), 1);

test('the line runs between the hands', () => {
  const shapes = buildShapes([buildHandsMove(0.9), buildHandsMove(0.5)]);

  expect(shapes.at(-1).lines).toEqual([
    [
      { x: 500, y: 900 },
      { x: 500, y: 500 },
    ],
  ]);
});

test('a match bends the line by less than half of its distance', () => {
  const hold = { state: 'freePoint', x: 0.4, y: 0.7 };
  const match = buildMove({ limbs: { LH: hold, RH: hold } });

  const [line] = buildShapes([buildHandsMove(0.9), match, buildHandsMove(0.5)]).at(-1).lines;

  expect(Math.min(...line.map(({ x }) => x))).toBeGreaterThan(450);
});

test.each([
  ['a section', { sectionName: 'Crux' }, 'Crux'],
  ['a rest', { technique: 'rest' }, 'R'],
  ['a clip', { protectionId: 'bolt2' }, '2'],
])('the line labels %s', (_description, fields, expectedText) => {
  const shapes = buildShapes([buildHandsMove(0.9), buildHandsMove(0.5, fields)]);

  expect(shapes.flatMap(({ text }) => text ?? [])).toEqual([expectedText]);
});

test('a beta that sets no limb has no line', () => {
  expect(buildShapes([buildMove({ limbs: {} })])).toEqual([]);
});
