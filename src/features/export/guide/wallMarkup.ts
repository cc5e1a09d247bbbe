import { buildSvgMarkup } from '@/canvas/renderers/svgMarkup';
import { buildDetailPhotoOutline } from '@/canvas/shapes/detailPhotoShapes';
import { buildGridShapes } from '@/canvas/shapes/gridShapes';
import { getPixelCorners, getPlacedLength } from '@/domain/detailPhotos';
import type { DetailPhoto, Size } from '@/domain/types';

import type { WallView } from '../rules/wallViews';
import type { CroppedPhoto, SvgBackground } from '../services/loadBackground';

// The background is shared by views at several zooms, so its lines scale with the canvas.
const GRID_WIDTH_IN_POINTS = 400;
const DETAIL_LENGTH_IN_POINTS = 200;

/** The `points` of an SVG polygon. */
export function formatCorners(photo: DetailPhoto, canvasSize: Size): string {
  return getPixelCorners(photo, canvasSize)
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
    .join(' ');
}

function buildPhotoMarkup({ content, area }: CroppedPhoto<string>): string {
  return `<image href="${content}" x="${area.x}" y="${area.y}" width="${area.width}" height="${area.height}" preserveAspectRatio="none"/>`;
}

function buildDetailsMarkup({ details, canvasSize }: SvgBackground): string {
  const markups = details.map(({ photo, content }, index) => {
    const outlineScale = getPlacedLength(photo, canvasSize) / DETAIL_LENGTH_IN_POINTS;
    const outline = buildSvgMarkup(
      buildDetailPhotoOutline(photo, !content, canvasSize, outlineScale),
    );
    if (!content) return outline;
    const clipPath = `<clipPath id="detail${index}"><polygon points="${formatCorners(photo, canvasSize)}"/></clipPath>`;
    return `${clipPath}<g clip-path="url(#detail${index})">${buildPhotoMarkup(content)}</g>${outline}`;
  });
  return markups.join('');
}

/** Defines the photo or the grid, and the detail photos, once for every view in the document. */
export function buildBackgroundDefinition(background: SvgBackground): string {
  const { photo, canvasSize } = background;
  const wall = photo
    ? buildPhotoMarkup(photo)
    : buildSvgMarkup(buildGridShapes(canvasSize, canvasSize.width / GRID_WIDTH_IN_POINTS));
  return `<svg class="definitions"><defs><g id="background">${wall}${buildDetailsMarkup(background)}</g></defs></svg>`;
}

export function buildWallMarkup({ crop, scrim, shapes }: WallView): string {
  const viewBox = [crop.x, crop.y, crop.width, crop.height].map((value) => value.toFixed(2));
  return `<svg class="wall" viewBox="${viewBox.join(' ')}"><use href="#background"/>${buildSvgMarkup(scrim ? [scrim, ...shapes] : shapes)}</svg>`;
}
