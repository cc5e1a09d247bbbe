import { PROTECTION_RADIUS } from '@/canvas/shapes/annotationShapes';
import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Shape } from '@/canvas/shapes/types';
import { mergeChanges } from '@/domain/collections';
import { listHoldMedia } from '@/domain/edits/media';
import { toTouchTarget } from '@/domain/snapping';
import type { Climb } from '@/domain/types';
import { wallColors } from '@/theme/colors';

// In screen points.
const MIN_RING_RADIUS = 8;
const RING_WIDTH = 2;
const DASH_LENGTH = 5;

const OMITTED_RING_OPACITY = 0.8;

export type WallParts = Pick<
  Climb,
  'photoWidth' | 'photoHeight' | 'detailPhotos' | 'holds' | 'protection' | 'labels' | 'media'
>;

/**
 * What a new climb takes from `source`: the holds and protection in `keptIds`, and the media of
 * those holds. Only a variation, which keeps every hold, has the same start and finish.
 */
export function selectWallParts(source: Climb, keptIds: string[]): WallParts {
  const { photoWidth, photoHeight, detailPhotos } = source;
  const ids = new Set(keptIds);
  const holds = source.holds.filter(({ id }) => ids.has(id));
  const isVariation = holds.length === source.holds.length;
  return {
    photoWidth,
    photoHeight,
    detailPhotos,
    holds: isVariation ? holds : holds.map((hold) => mergeChanges(hold, { role: null })),
    protection: source.protection.filter(({ id }) => ids.has(id)),
    labels: [],
    media: listHoldMedia(source, keptIds),
  };
}

/** A ring for each hold and protection: highlighted if it is in `keptIds`, and otherwise faint. */
export function buildPickerRings(
  source: Climb,
  keptIds: string[],
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const ids = new Set(keptIds);
  const omittedStyle = {
    dashLength: DASH_LENGTH * canvasPixelsPerScreenPoint,
    opacity: OMITTED_RING_OPACITY,
  };
  return [...source.holds, ...source.protection].flatMap((item) => {
    const isKept = ids.has(item.id);
    const circle = toTouchTarget(source, item);
    const minRadius = 'kind' in item ? PROTECTION_RADIUS : MIN_RING_RADIUS;
    const radius = Math.max(circle.radius, minRadius * canvasPixelsPerScreenPoint);
    return strokeWithOutline(
      { kind: 'circle', ...circle, radius, ...(!isKept && omittedStyle) },
      isKept ? wallColors.highlight : wallColors.foreground,
      RING_WIDTH,
      canvasPixelsPerScreenPoint,
    );
  });
}
