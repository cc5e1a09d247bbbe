import { getUnion } from '@/domain/geometry';
import type { MoveStep } from '@/domain/moveSteps';
import { toJpegDataUri } from '@/services/base64';
import { JPEG_QUALITY } from '@/services/ImageProcessor';
import { createCheckpoint, type TaskContext } from '@/services/longTask';
import { renderJpegAsync } from '@/services/offscreen';

import { disposeBackground, loadSvgBackground, type SvgBackground } from './loadBackground';
import { drawCaption } from '../drawing/drawCaption';
import { drawViewShapes } from '../drawing/drawWall';
import { renderCard } from '../drawing/renderCard';
import { buildMovingLayer, drawStaticLayer, loadVideoScene } from '../drawing/videoScene';
import { buildRouteGeometry } from '../rules/routeGeometry';
import { buildSnapshot, type WallView } from '../rules/wallViews';
import type { ExportRuntime, ExportSource } from '../types';

const GUIDE_ROW_COUNT = 3;
const GUIDE_PHOTO_SIDE = 600;
const CARD_PIXEL_WIDTH = 720;

export type PreviewLoader<Preview> = (
  runtime: ExportRuntime,
  source: ExportSource,
  task: TaskContext,
) => Promise<Preview>;

export interface GuideExcerpt {
  background: SvgBackground;
  rows: { step: MoveStep; snapshot: WallView }[];
}

/** The first rows of the PDF. */
export const loadGuideExcerpt: PreviewLoader<GuideExcerpt> = async (runtime, source, task) => {
  const route = buildRouteGeometry(source);
  const rows = route.steps.slice(0, GUIDE_ROW_COUNT).map((step) => ({
    step,
    snapshot: buildSnapshot(source, route, step.moveIndex),
  }));
  const crop = getUnion(rows.map(({ snapshot }) => snapshot.crop));
  const request = {
    climb: source.climb,
    crop,
    maxSide: GUIDE_PHOTO_SIDE,
    detailScale: GUIDE_PHOTO_SIDE / crop.width,
  };
  return { background: await loadSvgBackground(runtime, request, task.signal), rows };
};

/** A data URI of the frame that ends the video's middle move. */
export const loadVideoPreview: PreviewLoader<string> = async (runtime, source, task) => {
  const scene = await loadVideoScene(runtime, source, task.signal);
  const { drawing, layout } = scene;
  const moveIndex = Math.floor(scene.route.steps.length / 2);
  try {
    const bytes = await renderJpegAsync(drawing.skia, layout.size, JPEG_QUALITY, async (canvas) => {
      await drawStaticLayer(canvas, scene, moveIndex, createCheckpoint(task));
      drawViewShapes(canvas, drawing, buildMovingLayer(scene, moveIndex, 1), layout.wall);
      drawCaption(canvas, scene, moveIndex);
    });
    return toJpegDataUri(bytes);
  } finally {
    disposeBackground(scene.background);
  }
};

/** A data URI of the card at a lower resolution. */
export const loadCardPreview: PreviewLoader<string> = async (runtime, source, task) =>
  toJpegDataUri(await renderCard(runtime, source, CARD_PIXEL_WIDTH, task));
