import { Skia } from '@shopify/react-native-skia';

import { containsPoint } from '@/domain/geometry';
import { systemClock } from '@/services/Clock';
import { createTaskContext } from '@/services/longTask';
import { createSurface, readRgbaPixels } from '@/services/offscreen';
import { createNodeDrawingContext } from '@dev/node/nodeDrawingContext';
import { buildFullClimb } from '@test/support/builders';
import { buildFiveMoveClimb, toExportSource } from '@test/support/exportFixtures';

import { drawCaption } from '../drawing/drawCaption';
import { drawViewShapes } from '../drawing/drawWall';
import { createVideoRenderer } from '../drawing/videoRenderer';
import { buildMovingLayer, drawStaticLayer, loadVideoScene } from '../drawing/videoScene';
import { createShapeChangeTracker } from '../rules/changedShapes';
import { getVideoCrops } from '../rules/videoCrops';

const VIEW_SIZE = { width: 100, height: 100 };

async function skipCheckpoint() {}

function loadScene(source) {
  const runtime = { services: { clock: systemClock }, drawing: createNodeDrawingContext(Skia) };
  return loadVideoScene(runtime, source, createTaskContext().signal);
}

/** A climber of 400 pixels who is at each of `tops` in turn. */
function buildRoute(tops) {
  const boundsByMove = tops.map((y) => ({ x: 1900, y, width: 200, height: 400 }));
  const bounds = { ...boundsByMove.at(-1), height: tops[0] - tops.at(-1) + 400 };
  return { canvasSize: { width: 4000, height: 4000 }, bodyHeight: 400, boundsByMove, bounds };
}

function getVerticalRanges(crops) {
  return crops.map(({ y, height }) => `${Math.round(y)}-${Math.round(y + height)}`);
}

test('a short route is framed once, closer than the whole canvas', () => {
  const crops = getVideoCrops(buildRoute([2000, 1600]), VIEW_SIZE);

  expect(getVerticalRanges(crops)).toEqual(['1600-2400', '1600-2400']);
});

test('a long route cuts at the move that would leave the frame', () => {
  const crops = getVideoCrops(buildRoute([3000, 2100, 2000, 1100]), VIEW_SIZE);

  expect(getVerticalRanges(crops)).toEqual(['2100-3400', '2100-3400', '1100-2400', '1100-2400']);
});

test.each([true, false])(
  'the skeleton is drawn according to isSkeletonVisible %s',
  async (isSkeletonVisible) => {
    const scene = await loadScene(toExportSource(buildFiveMoveClimb(), isSkeletonVisible));

    const { shapes } = buildMovingLayer(scene, 0, 1);

    expect(shapes.some(({ kind }) => kind === 'layer')).toBe(isSkeletonVisible);
  },
);

test('no pixel changes outside the dirty areas of a frame', async () => {
  const renderer = createVideoRenderer(await loadScene(toExportSource(buildFullClimb())));
  const { size, frameCount } = renderer;
  const unreportedPoints = [];
  let previousPixels;

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    const frame = await renderer.renderFrame(frameIndex, skipCheckpoint);
    const pixels = new Int32Array(frame.readPixels({ x: 0, y: 0, ...size }).buffer);
    for (let index = 0; index < pixels.length && !frame.isSceneCut; index += 1) {
      if (pixels[index] === previousPixels[index]) continue;
      const point = { x: (index % size.width) + 0.5, y: Math.floor(index / size.width) + 0.5 };
      if (!frame.dirtyRects.some((rect) => containsPoint(rect, point))) {
        unreportedPoints.push(point);
      }
    }
    previousPixels = pixels;
  }

  expect(unreportedPoints).toEqual([]);
});

/** The pixels at the end of the last move, drawn on a new surface. */
async function drawLastFrame(scene) {
  const { drawing, layout, cropsByMove } = scene;
  const moveIndex = cropsByMove.length - 1;
  const canvas = createSurface(Skia, layout.size).getCanvas();
  await drawStaticLayer(canvas, scene, moveIndex, skipCheckpoint);
  drawViewShapes(canvas, drawing, buildMovingLayer(scene, moveIndex, 1), layout.wall);
  drawCaption(canvas, scene, moveIndex);
  return readRgbaPixels(canvas, { x: 0, y: 0, ...layout.size });
}

test('redrawing only the dirty areas leaves no trace of earlier frames', async () => {
  const scene = await loadScene(toExportSource(buildFullClimb()));
  const renderer = createVideoRenderer(scene);
  const expectedBytes = await drawLastFrame(scene);
  let frame;

  for (let frameIndex = 0; frameIndex < renderer.frameCount; frameIndex += 1) {
    frame = await renderer.renderFrame(frameIndex, skipCheckpoint);
  }

  // Skia antialiases an edge a little differently where a clip crosses its path.
  const wrongBytes = frame
    .readPixels({ x: 0, y: 0, ...renderer.size })
    .filter(
      (value, index) =>
        value !== expectedBytes[index] && Math.abs(value - expectedBytes[index]) > 96,
    );
  expect(wrongBytes).toHaveLength(0);
});

test('a shape counts as changed only if it differs from the previous frame', () => {
  const [still, before, after] = [0, 10, 11].map((x) => ({ kind: 'circle', x, y: 0, radius: 5 }));
  const findChangedShapes = createShapeChangeTracker();
  findChangedShapes([still, before]);

  expect(findChangedShapes([{ ...still }, after])).toEqual([before, after]);
});
