import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { drawShapes } from '@/canvas/renderers/drawShapes';
import { buildGridShapes } from '@/canvas/shapes/gridShapes';
import type { Rect, Size } from '@/domain/types';
import type { ViewTransform } from '@/domain/viewport';
import { drawClipped, drawInBands } from '@/services/drawInBands';
import type { DrawingContext } from '@/services/DrawingContext';
import type { Checkpoint } from '@/services/longTask';
import { drawImage } from '@/storage/loadImage';
import { wallColors } from '@/theme/colors';

import { drawBrand } from './drawBrand';
import { fillRect } from './drawText';
import type { WallView } from '../rules/wallViews';
import type { CroppedPhoto } from '../services/cropPhoto';

// Drawing blocks the JS thread, so shapes are drawn in batches.
const SHAPE_BATCH_SIZE = 40;

export interface WallResources {
  drawing: DrawingContext;
  canvasSize: Size;
  /** Null draws the grid. */
  photo: CroppedPhoto<SkImage> | null;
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

/** Fills `area` with the background, the app's mark and the view's shapes. */
export async function drawWall(
  canvas: SkCanvas,
  { drawing, canvasSize, photo }: WallResources,
  view: WallView,
  area: Rect,
  checkpoint: Checkpoint,
): Promise<void> {
  const { crop, canvasPixelsPerScreenPoint, shapes } = view;
  const drawBackground = (): void =>
    photo
      ? drawImage(canvas, photo.content, photo.area)
      : drawShapes(canvas, drawing, buildGridShapes(canvasSize, canvasPixelsPerScreenPoint));

  fillRect(canvas, drawing, area, wallColors.background);
  await drawInBands(
    canvas,
    area,
    () => drawInCanvasPixels(canvas, crop, area, drawBackground),
    checkpoint,
  );
  drawBrand(canvas, drawing, area);
  for (let start = 0; start < shapes.length; start += SHAPE_BATCH_SIZE) {
    await checkpoint(1);
    const batch = shapes.slice(start, start + SHAPE_BATCH_SIZE);
    drawViewShapes(canvas, drawing, { ...view, shapes: batch }, area);
  }
}
