import type { SkCanvas } from '@shopify/react-native-skia';

import { buildPoseShapes } from '@/canvas/shapes/poseShapes';
import { getUnion } from '@/domain/geometry';
import type { Rect } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import type { Checkpoint } from '@/services/longTask';

import { getMaxScale } from '../rules/cropGeometry';
import { buildRouteGeometry, type RouteGeometry } from '../rules/routeGeometry';
import { cutToDetailPhotos, getVideoCrops } from '../rules/videoCrops';
import { getVideoLayout, type VideoLayout } from '../rules/videoLayout';
import { buildStaticShapes, type WallView } from '../rules/wallViews';
import { type ImageBackground, loadImageBackground } from '../services/loadBackground';
import type { ExportRuntime, ExportSource } from '../types';
import { drawHeading } from './drawHeading';
import { drawWall } from './drawWall';

/** Markers in a video that fills a phone's width are about as large as in the app. */
const FRAME_PIXELS_PER_POINT = 1.6;

/** Everything that drawing a frame needs. */
export interface VideoScene {
  drawing: DrawingContext;
  source: ExportSource;
  route: RouteGeometry;
  layout: VideoLayout;
  cropsByMove: Rect[];
  background: ImageBackground;
}

/** The caller disposes the scene's background. */
export async function loadVideoScene(
  runtime: ExportRuntime,
  source: ExportSource,
  signal: AbortSignal,
): Promise<VideoScene> {
  const route = buildRouteGeometry(source);
  const layout = getVideoLayout(route.aspectRatio);
  const cropsByMove = cutToDetailPhotos(getVideoCrops(route, layout.wall), route, layout.wall);
  const crop = getUnion(cropsByMove);
  const scale = getMaxScale(cropsByMove, layout.wall.width);
  const maxSide = Math.ceil(Math.max(crop.width, crop.height) * scale);
  const request = { climb: source.climb, crop, maxSide, detailScale: scale };
  const background = await loadImageBackground(runtime, request, signal);
  return { drawing: runtime.drawing, source, route, layout, cropsByMove, background };
}

function getViewAtMove(
  { cropsByMove, layout }: VideoScene,
  moveIndex: number,
): Omit<WallView, 'shapes'> {
  const crop = cropsByMove[moveIndex];
  return {
    crop,
    canvasPixelsPerScreenPoint: (FRAME_PIXELS_PER_POINT * crop.width) / layout.wall.width,
  };
}

/** Draws what stays the same from one cut to the next: the heading and the wall. */
export async function drawStaticLayer(
  canvas: SkCanvas,
  scene: VideoScene,
  moveIndex: number,
  checkpoint: Checkpoint,
): Promise<void> {
  const { drawing, source, route, layout } = scene;
  const { crop, canvasPixelsPerScreenPoint } = getViewAtMove(scene, moveIndex);
  const view = {
    crop,
    canvasPixelsPerScreenPoint,
    shapes: buildStaticShapes(source.climb, route, canvasPixelsPerScreenPoint),
  };
  drawHeading(canvas, drawing, source, layout.heading);
  await drawWall(canvas, scene, view, layout.wall, checkpoint);
}

/** The climber at `progress` (0 to 1) through a move. */
export function buildMovingLayer(scene: VideoScene, moveIndex: number, progress: number): WallView {
  const { crop, canvasPixelsPerScreenPoint } = getViewAtMove(scene, moveIndex);
  const style = { canvasPixelsPerScreenPoint, isSkeletonVisible: scene.source.isSkeletonVisible };
  const shapes = buildPoseShapes(scene.route.transitions[moveIndex], progress, style);
  return { crop, canvasPixelsPerScreenPoint, shapes };
}
