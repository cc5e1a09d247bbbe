import type { SkCanvas } from '@shopify/react-native-skia';

import { drawDetailPhoto } from '@/canvas/detail-photos/drawDetailPhoto';
import { drawShapes } from '@/canvas/renderers/drawShapes';
import { buildDetailPhotoOutline } from '@/canvas/shapes/detailPhotoShapes';
import { buildGridShapes } from '@/canvas/shapes/gridShapes';
import type { Rect } from '@/domain/types';
import type { ViewTransform } from '@/domain/viewport';
import { drawClipped, drawInBands } from '@/services/drawInBands';
import type { DrawingContext } from '@/services/DrawingContext';
import type { Checkpoint } from '@/services/longTask';
import { drawImage } from '@/storage/loadImage';
import { wallColors } from '@/theme/colors';

import { drawBrand } from './drawBrand';
import { fillRect } from './drawText';
import type { WallView } from '../rules/wallViews';
import type { ImageBackground } from '../services/loadBackground';

// Drawing blocks the JS thread, so shapes are drawn in batches.
const SHAPE_BATCH_SIZE = 40;

export interface WallResources {
  drawing: DrawingContext;
  background: ImageBackground;
}

/** Maps `crop`, in canvas pixels, onto `area`. */
export function getCropTransform(crop: Rect, area: Rect): ViewTransform {
  const scale = area.width / crop.width;
  return { scale, x: area.x - crop.x * scale, y: area.y - crop.y * scale };
}

function drawInCanvasPixels(canvas: SkCanvas, crop: Rect, area: Rect, draw: () => void): void {
  const { scale, x, y } = getCropTransform(crop, area);
  drawClipped(canvas, area, () => {
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    draw();
  });
}

/** Draws only the view's shapes into `area`. */
export function drawViewShapes(
  canvas: SkCanvas,
  drawing: DrawingContext,
  { crop, shapes }: WallView,
  area: Rect,
): void {
  drawInCanvasPixels(canvas, crop, area, () => drawShapes(canvas, drawing, shapes));
}

/** Draws the photo or the grid, then the detail photos, in canvas pixels. */
function drawBackground(
  canvas: SkCanvas,
  { drawing, background }: WallResources,
  canvasPixelsPerScreenPoint: number,
): void {
  const { canvasSize, photo: wallPhoto, details } = background;
  if (wallPhoto) drawImage(canvas, wallPhoto.content, wallPhoto.area);
  else drawShapes(canvas, drawing, buildGridShapes(canvasSize, canvasPixelsPerScreenPoint));
  for (const { photo, content } of details) {
    if (content) drawDetailPhoto(canvas, content, photo, canvasSize);
    drawShapes(
      canvas,
      drawing,
      buildDetailPhotoOutline(photo, !content, canvasSize, canvasPixelsPerScreenPoint),
    );
  }
}

/** Fills `area` with the background, the app's mark and the view's shapes. */
export async function drawWall(
  canvas: SkCanvas,
  resources: WallResources,
  view: WallView,
  area: Rect,
  checkpoint: Checkpoint,
): Promise<void> {
  const { crop, canvasPixelsPerScreenPoint, scrim, shapes } = view;
  const { drawing } = resources;
  const drawBand = (): void => {
    drawBackground(canvas, resources, canvasPixelsPerScreenPoint);
    if (scrim) drawShapes(canvas, drawing, [scrim]);
  };

  await checkpoint(0);
  fillRect(canvas, drawing, area, wallColors.background);
  await drawInBands(
    canvas,
    area,
    () => drawInCanvasPixels(canvas, crop, area, drawBand),
    checkpoint,
  );
  drawBrand(canvas, drawing, area);
  for (let start = 0; start < shapes.length; start += SHAPE_BATCH_SIZE) {
    await checkpoint(1);
    const batch = shapes.slice(start, start + SHAPE_BATCH_SIZE);
    drawViewShapes(canvas, drawing, { ...view, shapes: batch }, area);
  }
}
