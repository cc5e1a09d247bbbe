import { buildAnnotationShapes } from '@/canvas/shapes/annotationShapes';
import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Contact } from '@/canvas/shapes/poseFrames';
import { getSymbolBounds } from '@/canvas/shapes/symbols';
import { layOutText } from '@/canvas/shapes/textLayout';
import { buildTopoShapes } from '@/canvas/shapes/topoShapes';
import type { Shape } from '@/canvas/shapes/types';
import { clamp, getBounds, getRectBetween } from '@/domain/geometry';
import { getUsedHoldIds, isHand } from '@/domain/pose';
import { type Climb, LIMBS, type Rect, type Size } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';
import { wallColors } from '@/theme/colors';

import { placeLabels } from './labelPlacement';
import { createNumberLabel, createTagLabel, NUMBER_SIZE } from './labelShapes';
import { groupMoveNumbers, listTopoTags, omitsFootMoves } from './moveLabels';
import { getCrop, intersectPixels } from '../rules/cropGeometry';
import { includeNearbyLabels, type RouteGeometry } from '../rules/routeGeometry';
import type { WallView } from '../rules/wallViews';

// In points.
const RING_RADIUS_RANGE = { min: 4.5, max: 30 };
const RING_WIDTH = 2;
const LINE_CLEARANCE = 1.5;

/** Around the holds, for their numbers. A fraction of the route's longer side. */
const MARGIN_FRACTION = 0.06;
const MIN_MARGIN_BODY_HEIGHTS = 0.25;
/** Darkens the photo, so that the marks stand out from a busy wall. */
const SCRIM_OPACITY = 0.2;
const UNNUMBERED_RING_OPACITY = 0.55;
/** The labels shrink through these until each has room. */
const LABEL_SCALES = [1.15, 1, 0.85, 0.72, 0.6, 0.5, 0.4];
/** How many numbers fit side by side along the route, counting both of its sides. */
const NUMBERS_PER_ROW = 2.6;

/** In points. The route's shape decides the height. */
export interface TopoLimits {
  width: number;
  minHeight: number;
  maxHeight: number;
}

function getTopoBounds(climb: Climb, route: RouteGeometry): Rect {
  const clipPoints = route.clipPointsByMove.filter((point) => point !== undefined);
  const points = [
    ...route.contactsByMove.flatMap((contacts) => Object.values(contacts)),
    ...clipPoints,
  ];
  if (points.length === 0) return route.bounds;
  const { width, height } = getBounds(points, 0);
  const margin = Math.max(
    MARGIN_FRACTION * Math.max(width, height),
    MIN_MARGIN_BODY_HEIGHTS * route.bodyHeight,
  );
  const bounds = includeNearbyLabels(climb, getBounds(points, margin), route.bodyHeight);
  return intersectPixels(bounds, { x: 0, y: 0, ...route.canvasSize });
}

function getRingRadius({ holdRadius }: Contact, scale: number): number {
  return clamp(holdRadius, RING_RADIUS_RANGE.min * scale, RING_RADIUS_RANGE.max * scale);
}

/** A ring on each hold and free point in use. One that gets no number is faint. */
function buildRings(route: RouteGeometry, scale: number): Shape[] {
  const isHandsOnly = omitsFootMoves(route);
  const rings = new Map<string, { contact: Contact; isFaint: boolean }>();
  for (const contacts of route.contactsByMove) {
    for (const limb of LIMBS) {
      const contact = contacts[limb];
      if (!contact) continue;
      const key = `${contact.x} ${contact.y}`;
      const isFaint = isHandsOnly && !isHand(limb) && (rings.get(key)?.isFaint ?? true);
      rings.set(key, { contact, isFaint });
    }
  }
  return [...rings.values()].flatMap(({ contact, isFaint }) =>
    strokeWithOutline(
      {
        kind: 'circle',
        x: contact.x,
        y: contact.y,
        radius: getRingRadius(contact, scale),
        opacity: isFaint ? UNNUMBERED_RING_OPACITY : 1,
      },
      wallColors.foreground,
      isFaint ? RING_WIDTH / 2 : RING_WIDTH,
      scale,
    ),
  );
}

/** A photo shows the holds itself, so there it keeps only the names of those in use. */
function buildWallShapes(climb: Climb, route: RouteGeometry, scale: number): Shape[] {
  const usedIds = getUsedHoldIds(route.steps.map(({ pose }) => ({ limbs: pose })));
  const holds = climb.holds.map((hold) => ({ ...hold, role: null }));
  const wall = { ...climb, holds, protection: [], media: [] };
  if (climb.canvasType === 'blank') return buildAnnotationShapes(wall, scale, usedIds);
  const usedHolds = holds.filter(({ id }) => usedIds.has(id));
  return buildAnnotationShapes({ ...wall, holds: usedHolds }, scale).filter(
    ({ kind }) => kind === 'paragraph',
  );
}

/** What a label must not cover. A path is a glyph, which lies in a ring or a badge if it matters. */
function getObstacles(shape: Shape, canvasSize: Size, scale: number): Rect[] {
  switch (shape.kind) {
    case 'circle':
      return [getRectBetween(shape, shape, shape.radius)];
    case 'symbol':
      return [getSymbolBounds(shape, 0)];
    case 'polylines':
      return shape.lines
        .flat()
        .map((point) => getRectBetween(point, point, LINE_CLEARANCE * scale));
    case 'text':
    case 'paragraph': {
      const { x, y, width, height } = layOutText(shape.text, shape, shape.fontSize, canvasSize);
      return [{ x: x - width / 2, y: y - height / 2, width, height }];
    }
    default:
      return [];
  }
}

/** The view's shapes, between the labels' leaders and their bodies. */
async function addLabels(
  route: RouteGeometry,
  view: WallView,
  checkpoint: Checkpoint,
): Promise<Shape[]> {
  const { crop, canvasPixelsPerScreenPoint: scale } = view;
  const groups = groupMoveNumbers(route);
  const tags = listTopoTags(route);
  const obstacles = view.shapes.flatMap((shape) => getObstacles(shape, route.canvasSize, scale));
  const numberCount = groups.flatMap(({ numbers }) => numbers).length;
  const fittingSize = (NUMBERS_PER_ROW * Math.max(crop.width, crop.height)) / scale / numberCount;
  const fittingScales = LABEL_SCALES.filter(
    (labelScale) => labelScale * NUMBER_SIZE <= fittingSize,
  );

  let parts: { leader: Shape[]; body: Shape[] }[] = [];
  for (const labelScale of fittingScales.length > 0 ? fittingScales : LABEL_SCALES.slice(-1)) {
    const labels = [
      ...groups.map((group) =>
        createNumberLabel(group, getRingRadius(group.contact, scale), labelScale * scale),
      ),
      ...tags.map((tag) => createTagLabel(tag, crop, Math.sqrt(labelScale) * scale)),
    ];
    const space = { area: crop, obstacles, gapUnit: NUMBER_SIZE * labelScale * scale };
    const rects = await placeLabels(labels, space, checkpoint);
    parts = rects.flatMap((rect, index) => (rect ? labels[index].buildShapes(rect) : []));
    if (parts.length === labels.length) break;
  }
  return [
    ...parts.flatMap(({ leader }) => leader),
    ...view.shapes,
    ...parts.flatMap(({ body }) => body),
  ];
}

/** The route as a guidebook draws it, with the number of each move beside its hold. */
export async function buildTopo(
  climb: Climb,
  route: RouteGeometry,
  { width, minHeight, maxHeight }: TopoLimits,
  checkpoint: Checkpoint,
): Promise<WallView> {
  const bounds = getTopoBounds(climb, route);
  // The topo may be shorter than `minHeight` where that avoids bars above and below the canvas.
  const canvasHeight = (width * route.canvasSize.height) / bounds.width;
  const height = clamp(
    (width * bounds.height) / bounds.width,
    clamp(canvasHeight, minHeight / 2, minHeight),
    maxHeight,
  );
  const crop = getCrop(bounds, route, { width, height });
  const scale = crop.width / width;
  const marks = [
    ...buildWallShapes(climb, route, scale),
    ...buildTopoShapes(climb, route, scale, { omitSectionNames: true }),
    ...buildRings(route, scale),
  ];
  const view = { crop, canvasPixelsPerScreenPoint: scale, shapes: marks };
  const scrim: Shape = {
    kind: 'rect',
    ...crop,
    cornerRadius: 0,
    fill: wallColors.outline,
    opacity: SCRIM_OPACITY,
  };
  return { ...view, scrim, shapes: await addLabels(route, view, checkpoint) };
}
