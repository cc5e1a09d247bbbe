import { doRectsOverlap } from '@/domain/geometry';
import { buildClimb, buildDetailPhoto, buildHold, buildProtection } from '@test/support/builders';

import { buildAnnotationShapes } from '../shapes/annotationShapes';
import { layOutLabel, layOutText } from '../shapes/textLayout';

const CANVAS_SIZE = { width: 1000, height: 1500 };

test('a long label wraps at spaces', () => {
  const { lines } = layOutText(
    'Shake out here before the long move left',
    { x: 500, y: 500 },
    40,
    CANVAS_SIZE,
  );

  expect(lines).toEqual(['Shake out here', 'before the long', 'move left']);
});

test.each([
  ['words', 'Shake out here before the long move left', 40],
  ['no spaces', '休'.repeat(60), 40],
  ['a huge font', 'Crux', 1000],
])('a label with %s stays on the canvas', (_description, text, fontSize) => {
  const { x, y, width, height } = layOutText(text, { x: 1000, y: 0 }, fontSize, CANVAS_SIZE);

  expect(x + width / 2).toBeCloseTo(1000);
  expect(y - height / 2).toBeCloseTo(0);
  expect(width).toBeLessThan(1001);
});

test.each([
  [10, 11],
  [2, 20],
  [0.1, 32],
])('at %d pixels per point, a label of 40 pixels measures %d points', (scale, expectedSize) => {
  const label = { id: 'label', text: 'Crux', x: 0.5, y: 0.5, fontSize: 40 };

  const { fontSize } = layOutLabel(buildClimb({ photoWidth: 1000 }), label, scale);

  expect(fontSize / scale).toBeCloseTo(expectedSize);
});

test('a start hold carries a tag', () => {
  const shapes = buildAnnotationShapes(buildClimb({ holds: [buildHold({ role: 'start' })] }), 1);

  expect(shapes).toContainEqual(expect.objectContaining({ text: 'START' }));
});

test('the tags of two close start holds do not overlap', () => {
  const holds = [0.5, 0.52].map((x) => buildHold({ id: `hold${x}`, role: 'start', x, size: 0.01 }));

  const shapes = buildAnnotationShapes(buildClimb({ holds, photoWidth: 1000 }), 1);

  const [firstTag, secondTag] = shapes.filter(({ kind }) => kind === 'rect');
  expect(doRectsOverlap(firstTag, secondTag)).toBe(false);
});

test('a ring that the beta does not use fades', () => {
  const holds = ['used', 'unused'].map((id) => buildHold({ id, type: null }));

  const shapes = buildAnnotationShapes(buildClimb({ holds }), 1, new Set(['used']));

  expect(shapes.filter(({ stroke }) => stroke === '#FFFFFF').map(({ opacity }) => opacity)).toEqual(
    [undefined, 0.55],
  );
});

test('on a blank canvas, a hold on a detail photo is drawn as on a wall photo', () => {
  const holds = [buildHold({ type: 'jug' })];
  const detailPhotos = [buildDetailPhoto({ x: 0, y: 0, width: 1, height: 1 })];

  const shapes = buildAnnotationShapes(buildClimb({ canvasType: 'blank', holds, detailPhotos }), 1);

  expect(shapes).toEqual(buildAnnotationShapes(buildClimb({ canvasType: 'photo', holds }), 1));
});

test('a bolt that is added below another renumbers it on the wall', () => {
  const climb = buildClimb({ protection: [buildProtection({ kind: 'bolt', y: 0.3 })] });
  buildAnnotationShapes(climb, 1);
  const protection = [...climb.protection, buildProtection({ kind: 'bolt', y: 0.6 })];

  const shapes = buildAnnotationShapes({ ...climb, protection }, 1);

  expect(shapes.filter(({ kind }) => kind === 'text').map(({ text }) => text)).toEqual(['2', '1']);
});
