import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/domain/types';
import { drawInRects } from '@/services/drawInBands';
import type { Checkpoint } from '@/services/longTask';
import { copyToOpaqueImage, createSurface, readRgbaPixels } from '@/services/offscreen';
import type { VideoFrame, VideoSource } from '@/services/VideoEncoder';

import { drawCaption } from './drawCaption';
import { drawViewShapes, getCropTransform } from './drawWall';
import { buildMovingLayer, drawStaticLayer, type VideoScene } from './videoScene';
import { createShapeChangeTracker } from '../rules/changedShapes';
import { getCoveredRects } from '../rules/coveredRects';
import { intersectPixels } from '../rules/cropGeometry';
import { FRAME_RATE, getMotionProgress, MOTION_FRAME_COUNT } from '../rules/videoLayout';
import type { WallView } from '../rules/wallViews';

export interface VideoRenderer extends VideoSource {
  dispose(): void;
}

/** The frame pixels that the view's shapes cover when it is drawn into `area`. */
function getFrameRects({ crop, shapes }: WallView, area: Rect): Rect[] {
  const { scale, x, y } = getCropTransform(crop, area);
  return shapes
    .flatMap((shape) => getCoveredRects(shape, crop, 1 / scale))
    .map((rect) => ({
      x: rect.x * scale + x,
      y: rect.y * scale + y,
      width: rect.width * scale,
      height: rect.height * scale,
    }))
    .map((rect) => intersectPixels(rect, area));
}

/** Draws every frame on one surface, over a static layer that is drawn once for each cut. */
export function createVideoRenderer(scene: VideoScene): VideoRenderer {
  const { drawing, layout, cropsByMove } = scene;
  const surface = createSurface(drawing.skia, layout.size);
  const canvas = surface.getCanvas();
  let staticLayer: SkImage | undefined;
  let findChangedShapes = createShapeChangeTracker();

  async function cutToMove(moveIndex: number, checkpoint: Checkpoint): Promise<void> {
    await drawStaticLayer(canvas, scene, moveIndex, checkpoint);
    const previousLayer = staticLayer;
    staticLayer = copyToOpaqueImage(drawing.skia, canvas, layout.size);
    previousLayer?.dispose();
    findChangedShapes = createShapeChangeTracker();
    await checkpoint(1);
  }

  /** Returns the areas that changed: where each shape that moved was, and where it is now. */
  async function redrawClimber(
    moveIndex: number,
    progress: number,
    checkpoint: Checkpoint,
  ): Promise<Rect[]> {
    const view = buildMovingLayer(scene, moveIndex, progress);
    const dirtyRects = getFrameRects(
      { ...view, shapes: findChangedShapes(view.shapes) },
      layout.wall,
    );
    const draw = (): void => {
      if (staticLayer) canvas.drawImage(staticLayer, 0, 0);
      drawViewShapes(canvas, drawing, view, layout.wall);
    };
    await drawInRects(drawing.skia, canvas, dirtyRects, draw, checkpoint);
    return dirtyRects;
  }

  async function renderFrame(frameIndex: number, checkpoint: Checkpoint): Promise<VideoFrame> {
    const moveIndex = Math.floor(frameIndex / FRAME_RATE);
    const frameInMove = frameIndex % FRAME_RATE;
    const isSceneCut = frameInMove === 0 && cropsByMove[moveIndex] !== cropsByMove[moveIndex - 1];
    if (isSceneCut) await cutToMove(moveIndex, checkpoint);

    let dirtyRects: Rect[] = [];
    const { isStart } = scene.route.transitions[moveIndex];
    if (isStart && frameInMove === 0) {
      dirtyRects = await redrawClimber(0, 1, checkpoint);
    } else if (!isStart && frameInMove < MOTION_FRAME_COUNT) {
      dirtyRects = await redrawClimber(moveIndex, getMotionProgress(frameInMove), checkpoint);
    }
    if (frameInMove === 0) {
      drawCaption(canvas, scene, moveIndex);
      dirtyRects.push(layout.caption);
      if (layout.moveList) dirtyRects.push(layout.moveList);
    }
    return { isSceneCut, dirtyRects, readPixels: (area) => readRgbaPixels(canvas, area) };
  }

  return {
    size: layout.size,
    frameRate: FRAME_RATE,
    frameCount: cropsByMove.length * FRAME_RATE,
    renderFrame,
    dispose() {
      staticLayer?.dispose();
      surface.dispose();
    },
  };
}
