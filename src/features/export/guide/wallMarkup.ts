import { buildSvgMarkup } from '@/canvas/renderers/svgMarkup';
import { buildGridShapes } from '@/canvas/shapes/gridShapes';
import type { Size } from '@/domain/types';

import type { WallView } from '../rules/wallViews';
import type { CroppedPhoto } from '../services/cropPhoto';

/** The grid is shared by views at several zooms, so its lines scale with the canvas. */
const GRID_WIDTH_IN_POINTS = 400;

function buildPhotoMarkup({ content, area }: CroppedPhoto<string>): string {
  return `<image href="${content}" x="${area.x}" y="${area.y}" width="${area.width}" height="${area.height}" preserveAspectRatio="none"/>`;
}

/** Defines the photo, or the grid if there is none, once for every view in the document. */
export function buildBackgroundDefinition(
  photo: CroppedPhoto<string> | null,
  canvasSize: Size,
): string {
  const background = photo
    ? buildPhotoMarkup(photo)
    : buildSvgMarkup(buildGridShapes(canvasSize, canvasSize.width / GRID_WIDTH_IN_POINTS));
  return `<svg class="definitions"><defs><g id="background">${background}</g></defs></svg>`;
}

export function buildWallMarkup({ crop, shapes }: WallView): string {
  const viewBox = [crop.x, crop.y, crop.width, crop.height].map((value) => value.toFixed(2));
  return `<svg class="wall" viewBox="${viewBox.join(' ')}"><use href="#background"/>${buildSvgMarkup(shapes)}</svg>`;
}
