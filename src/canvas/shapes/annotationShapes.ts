import { getClipNumbers, type ProtectionWall } from '@/domain/clips';
import { isOnDetailPhoto } from '@/domain/detailPhotos';
import { clamp, getCanvasSize, toPixelPoint } from '@/domain/geometry';
import type { Climb, ClimbCanvas, Hold, Point, Protection, Rect, TextLabel } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { buildGlyphBadge, buildGlyphShapes } from './glyphs';
import { createItemCache } from './itemCache';
import { strokeWithOutline } from './outline';
import { buildRoleTag, layOutRoleTags } from './roleTags';
import { layOutLabel } from './textLayout';
import { buildHoldLabel, buildUserText } from './textShapes';
import type { Shape } from './types';

// In screen points.
const RING_WIDTH = 2;
const MAX_BADGE_RADIUS = 8;
export const PROTECTION_RADIUS = 12;
const MIN_PROTECTION_RADIUS = 5;
const CLIP_NUMBER_FONT_SIZE = 13;

const UNUSED_HOLD_OPACITY = 0.55;

/** Of the canvas's height, so that protection does not cover a route that is shown small. */
const MAX_PROTECTION_FRACTION = 0.028;

/** Where the type badge sits on the ring of an unrotated hold, clockwise from the top. */
const TYPE_BADGE_DEGREES = 45;

export type Annotations = ClimbCanvas &
  Pick<Climb, 'holds' | 'protection' | 'labels' | 'media'> &
  Partial<Pick<Climb, 'detailPhotos'>>;

function getRimPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

function buildHoldShapes(
  canvas: ClimbCanvas,
  hold: Hold,
  canvasPixelsPerScreenPoint: number,
  { hasMedia, isOnPhoto, tagRect }: { hasMedia: boolean; isOnPhoto: boolean; tagRect?: Rect },
): Shape[] {
  const center = toPixelPoint(hold, getCanvasSize(canvas));
  const radius = hold.size * canvas.photoWidth;
  const badgeRadius = Math.min(MAX_BADGE_RADIUS * canvasPixelsPerScreenPoint, radius * 0.5);
  const glyphStyle = { rotation: hold.rotation, foreground: wallColors.foreground };
  const badgeDegrees = TYPE_BADGE_DEGREES + hold.rotation;

  const shapes: Shape[] =
    !isOnPhoto && hold.type
      ? buildGlyphShapes(hold.type, {
          ...center,
          ...glyphStyle,
          radius,
          background: wallColors.blankCanvas,
        })
      : strokeWithOutline(
          { kind: 'circle', ...center, radius },
          wallColors.foreground,
          RING_WIDTH,
          canvasPixelsPerScreenPoint,
        );
  if (isOnPhoto && hold.type) {
    const badgeCenter = getRimPoint(center, radius + badgeRadius / 3, badgeDegrees);
    shapes.push(buildGlyphBadge(hold.type, badgeCenter, badgeRadius, glyphStyle));
  }
  if (hasMedia) {
    const badgeCenter = getRimPoint(center, radius, badgeDegrees + 180);
    shapes.push(
      {
        kind: 'circle',
        ...badgeCenter,
        radius: badgeRadius * 0.7,
        fill: wallColors.highlight,
        stroke: wallColors.outline,
        strokeWidth: 2 * canvasPixelsPerScreenPoint,
      },
      {
        kind: 'path',
        pathData: 'M-3 -5L5 0L-3 5Z',
        ...badgeCenter,
        scale: badgeRadius / 13,
        rotation: 0,
        fill: wallColors.outline,
      },
    );
  }
  if (hold.role && tagRect) shapes.push(...buildRoleTag(hold.role, tagRect));
  return shapes.concat(buildHoldLabel(canvas, hold, canvasPixelsPerScreenPoint, tagRect));
}

/** The badge of one item of `wall.protection`, with its clip number beside it. */
export function buildProtectionShapes(
  wall: ProtectionWall,
  protection: Protection,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const center = toPixelPoint(protection, getCanvasSize(wall));
  const radius = clamp(
    MAX_PROTECTION_FRACTION * wall.photoHeight,
    MIN_PROTECTION_RADIUS * canvasPixelsPerScreenPoint,
    PROTECTION_RADIUS * canvasPixelsPerScreenPoint,
  );
  const badge = buildGlyphBadge(protection.kind, center, radius, {
    foreground: wallColors.protection,
  });
  const text = getClipNumbers(wall).get(protection.id)?.toString();
  if (!text) return [badge];

  const fontSize = CLIP_NUMBER_FONT_SIZE * canvasPixelsPerScreenPoint;
  const offset = radius + fontSize * (0.2 + 0.3 * text.length);
  const fitsOnRight = center.x + offset + fontSize <= wall.photoWidth;
  const x = center.x + (fitsOnRight ? offset : -offset);
  const style = {
    fill: wallColors.protection,
    stroke: wallColors.outline,
    strokeWidth: 0.3 * fontSize,
  };
  return [badge, { kind: 'text', text, x, y: center.y, fontSize, ...style }];
}

function fadeShape(shape: Shape): Shape {
  return { ...shape, opacity: (shape.opacity ?? 1) * UNUSED_HOLD_OPACITY };
}

const getCachedShapes = createItemCache<Shape[]>();

/**
 * The holds, protection and labels of a climb. If `usedHoldIds` has any, the other holds fade. An
 * unchanged item gets the same shape objects, which lets the static layer reuse its recording.
 */
export function buildAnnotationShapes(
  annotations: Annotations,
  canvasPixelsPerScreenPoint: number,
  usedHoldIds?: ReadonlySet<string>,
): Shape[] {
  const { canvasType, photoWidth, photoHeight, holds, protection, labels, media } = annotations;
  const detailPhotos = annotations.detailPhotos ?? [];
  const mediaOwnerIds = new Set(media.map(({ ownerId }) => ownerId));
  const sharedInputs = [canvasType, photoWidth, photoHeight, canvasPixelsPerScreenPoint].join();
  const tagRects = layOutRoleTags(holds, getCanvasSize(annotations), canvasPixelsPerScreenPoint);

  function getHoldShapes(hold: Hold): Shape[] {
    const hasMedia = mediaOwnerIds.has(hold.id);
    const isFaded = Boolean(usedHoldIds?.size && !usedHoldIds.has(hold.id) && !hold.role);
    const isOnPhoto =
      canvasType === 'photo' || detailPhotos.some((photo) => isOnDetailPhoto(photo, hold));
    const tagRect = tagRects.get(hold.id);
    const inputs = [sharedInputs, hasMedia, isFaded, isOnPhoto, tagRect?.x, tagRect?.y].join();
    return getCachedShapes(hold, inputs, () => {
      const shapes = buildHoldShapes(annotations, hold, canvasPixelsPerScreenPoint, {
        hasMedia,
        isOnPhoto,
        tagRect,
      });
      return isFaded ? shapes.map(fadeShape) : shapes;
    });
  }

  function getProtectionShapes(item: Protection): Shape[] {
    const inputs = [sharedInputs, getClipNumbers(annotations).get(item.id)].join();
    return getCachedShapes(item, inputs, () =>
      buildProtectionShapes(annotations, item, canvasPixelsPerScreenPoint),
    );
  }

  function getLabelShapes(label: TextLabel): Shape[] {
    const block = layOutLabel(annotations, label, canvasPixelsPerScreenPoint);
    return getCachedShapes(block, '', () => buildUserText(block));
  }

  return holds.flatMap(getHoldShapes).concat(
    getCachedShapes(protection, sharedInputs, () => protection.flatMap(getProtectionShapes)),
    getCachedShapes(labels, sharedInputs, () => labels.flatMap(getLabelShapes)),
  );
}
