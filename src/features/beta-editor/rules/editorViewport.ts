import { getAutoViewport } from '@/canvas/autoViewport';
import { getPoseFrame, type PoseFrame, type PoseSequence } from '@/canvas/shapes/poseFrames';
import { combineBounds, getRouteBounds } from '@/canvas/stepBounds';
import { clamp, getBounds, toNormalizedPoint } from '@/domain/geometry';
import type { Rect } from '@/domain/types';
import {
  clampViewport,
  getViewTransform,
  revealPoint,
  type ViewLayout,
  type Viewport,
} from '@/domain/viewport';

/** The distance from a hand within which the next handhold usually lies. In body heights. */
const HAND_MARGIN = 0.5;
const FOOT_MARGIN = 0.12;
/** Beside a video inset, MoveHint's text and buttons cover these screen points at the wall's edges. */
const HINT_OVERLAY_MARGINS = { bottom: 48, right: 52 };

/** The pixel area of the pose and of the next move's likely targets; null with no contact. */
function getReachBounds(
  { contacts, skeleton, bodyHeight }: PoseFrame,
  handMargin = HAND_MARGIN,
): Rect | null {
  if (Object.keys(contacts).length === 0) return null;
  return combineBounds([
    getBounds([skeleton.LH.end, skeleton.RH.end], handMargin * bodyHeight),
    getBounds([skeleton.LF.end, skeleton.RF.end], FOOT_MARGIN * bodyHeight),
  ]);
}

/**
 * Pans to the climber if the next move's targets can lie out of view. At a zoom that is too high
 * to show them all, it keeps the pose in view, or else the moved limb. The zoom never changes.
 */
export function followClimber(
  viewport: Viewport,
  frame: PoseFrame,
  layout: ViewLayout,
  hasInset: boolean,
): Viewport {
  const reachBounds = getReachBounds(frame);
  if (!reachBounds) return viewport;
  const { canvasSize, viewSize } = layout;
  const { scale } = getViewTransform(viewport, layout);
  const coveredWidth = hasInset ? HINT_OVERLAY_MARGINS.right / scale : 0;
  const coveredHeight = hasInset ? HINT_OVERLAY_MARGINS.bottom / scale : 0;
  const visibleHeight = viewSize.height / scale - coveredHeight;
  const bounds = [reachBounds, getReachBounds(frame, FOOT_MARGIN)].find(
    (rect) => rect && rect.height <= visibleHeight,
  );
  if (!bounds) {
    const { end } = frame.skeleton[frame.changedLimbs.at(0) ?? 'LH'];
    return revealPoint(viewport, toNormalizedPoint(end, canvasSize), layout);
  }

  const maxOffset = toNormalizedPoint(
    {
      x: Math.abs(viewSize.width / scale - coveredWidth - bounds.width) / 2,
      y: (visibleHeight - bounds.height) / 2,
    },
    canvasSize,
  );
  const center = toNormalizedPoint(
    {
      x: bounds.x + (bounds.width + coveredWidth) / 2,
      y: bounds.y + (bounds.height + coveredHeight) / 2,
    },
    canvasSize,
  );
  // Centring vertically leaves room for several moves, so the wall shifts less often.
  const y = Math.abs(viewport.y - center.y) > maxOffset.y ? center.y : viewport.y;
  const x = clamp(viewport.x, center.x - maxOffset.x, center.x + maxOffset.x);
  return clampViewport({ zoom: viewport.zoom, x, y }, layout);
}

/** The whole route, or the climber where the route is long. Null while the move has no contact. */
export function getOpeningViewport(
  sequence: PoseSequence,
  moveIndex: number,
  layout: ViewLayout,
  hasInset: boolean,
): Viewport | null {
  const frame = getPoseFrame(sequence, moveIndex);
  const reachBounds = getReachBounds(frame);
  if (!reachBounds) return null;
  const routeBounds = combineBounds([getRouteBounds([sequence]), reachBounds]);
  const { zoom, x, y } = getAutoViewport(routeBounds, [{ sequence, moveIndex }], layout, hasInset);
  return followClimber({ zoom, x, y }, frame, layout, hasInset);
}
