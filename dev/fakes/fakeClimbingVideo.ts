// A video in which coloured discs mark a climber's pelvis and limbs, and a model that locates them.

import type { SkImage } from '@shopify/react-native-skia';

import { interpolatePoint } from '@/domain/geometry';
import type { Limb, Point } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { copyToOpaqueImage, createSurface, renderImage } from '@/services/offscreen';
import type { PoseModel } from '@/services/PoseModel';
import type { VideoFrames } from '@/services/VideoFrames';

import { drawTexturedWall } from './drawTexturedWall';

export const FAKE_FRAME_SIZE = { width: 360, height: 640 };
const MARKER_RADIUS = 9;
const INPUT_SIDE = 256;
const LANDMARK_COUNT = 39;
/** A flat heatmap leaves each landmark within a pixel or two of its position. */
const HEATMAPS = new Float32Array(64 * 64 * LANDMARK_COUNT).fill(1.5);

/** The bits of index + 1 are the marker's red, green and blue. */
const MARKER_NAMES = ['LH', 'RH', 'LF', 'RF', 'pelvis', 'neck'] as const;

/** In pixels of a frame of FAKE_FRAME_SIZE. */
export type Markers = Record<Limb | 'pelvis' | 'neck', Point>;

/** `getMarkers` returns null for a frame with no climber. Frames are enlarged by `scale`. */
export function createFakeVideoFrames(
  skia: SkiaApi,
  durationMs: number,
  getMarkers: (timeMs: number) => Markers | null,
  scale = 1,
): VideoFrames {
  const size = { width: FAKE_FRAME_SIZE.width * scale, height: FAKE_FRAME_SIZE.height * scale };
  const paint = skia.Paint();

  function renderWall(): SkImage {
    const surface = createSurface(skia, size);
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);
    drawTexturedWall(skia, canvas, FAKE_FRAME_SIZE, 1);
    const wall = copyToOpaqueImage(skia, canvas, size);
    surface.dispose();
    return wall;
  }

  function renderFrame(wall: SkImage, markers: Markers | null): SkImage {
    return renderImage(skia, size, (canvas) => {
      canvas.drawImage(wall, 0, 0);
      if (!markers) return;
      canvas.scale(scale, scale);
      MARKER_NAMES.forEach((name, index) => {
        const [red, green, blue] = [0, 1, 2].map((bit) => ((index + 1) >> bit) & 1);
        paint.setColor(Float32Array.of(red, green, blue, 1));
        canvas.drawCircle(markers[name].x, markers[name].y, MARKER_RADIUS, paint);
      });
    });
  }

  return {
    async openVideo() {
      const wall = renderWall();
      return {
        durationMs,
        close: async () => wall.dispose(),
        readFrames: async (timesMs) =>
          timesMs.map((timeMs) => renderFrame(wall, getMarkers(timeMs))),
      };
    },
  };
}

function locateMarkers(input: Float32Array): Point[] {
  const sums = MARKER_NAMES.map(() => ({ x: 0, y: 0, count: 0 }));
  for (let index = 0; index < INPUT_SIDE * INPUT_SIDE; index += 1) {
    const offset = 3 * index;
    const bits =
      (input[offset] > 0.95 ? 1 : 0) +
      (input[offset + 1] > 0.95 ? 2 : 0) +
      (input[offset + 2] > 0.95 ? 4 : 0);
    if (bits === 0 || bits > sums.length) continue;
    sums[bits - 1].x += index % INPUT_SIDE;
    sums[bits - 1].y += index / INPUT_SIDE;
    sums[bits - 1].count += 1;
  }
  return sums.map(({ x, y, count }) => ({ x: x / count, y: y / count }));
}

export const fakePoseModel: PoseModel = {
  async runModel(input) {
    const markers = locateMarkers(input);
    const [LH, RH, LF, RF, pelvis, neck] = markers;
    const isPresent = markers.every(({ x }) => Number.isFinite(x));
    const shoulderOffset = 0.3 * (pelvis.y - neck.y);
    const landmarks = [
      ...new Array<Point>(11).fill(neck),
      ...[-1, 1].map((side) => ({ x: neck.x + side * shoulderOffset, y: neck.y })),
      ...[LH, RH].map((hand) => interpolatePoint(neck, hand, 0.5)),
      ...[LH, RH, LH, RH, LH, RH, LH, RH, pelvis, pelvis],
      ...[LF, RF].map((foot) => interpolatePoint(pelvis, foot, 0.5)),
      ...[LF, RF, LF, RF, LF, RF, pelvis, interpolatePoint(pelvis, neck, 2.4)],
    ];
    const values = new Float32Array(5 * LANDMARK_COUNT);
    if (isPresent) landmarks.forEach(({ x, y }, index) => values.set([x, y], 5 * index));
    return [values, Float32Array.of(isPresent ? 1 : 0), new Float32Array(), HEATMAPS];
  },
};
