import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import { getStepBounds } from '@/canvas/stepBounds';
import { getBounds } from '@/domain/geometry';
import type { MoveStep } from '@/domain/moveSteps';
import type { Point, Rect } from '@/domain/types';

const MIN_REACH_BODY_HEIGHTS = 0.85;

function getCenter(points: Point[]): Point {
  const { x, y, width, height } = getBounds(points, 0);
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * The pixel area to show for each question, by move index. So that it does not reveal the answer, each
 * area is centred on the pose before the move, and all have the one size that fits every answer.
 * A move that starts with no limb on the wall has no entry.
 */
export function getQuestionBounds(
  sequence: PoseSequence,
  questions: MoveStep[],
): Map<number, Rect> {
  const { contactsByMove, bodyHeight } = sequence;
  const reach = { x: MIN_REACH_BODY_HEIGHTS * bodyHeight, y: MIN_REACH_BODY_HEIGHTS * bodyHeight };
  const centers = new Map<number, Point>();

  for (const { moveIndex } of questions) {
    const knownPoints = Object.values(contactsByMove[moveIndex - 1]);
    const bounds = getStepBounds(sequence, moveIndex);
    if (!bounds || knownPoints.length === 0) continue;
    const center = getCenter(knownPoints);
    reach.x = Math.max(reach.x, center.x - bounds.x, bounds.x + bounds.width - center.x);
    reach.y = Math.max(reach.y, center.y - bounds.y, bounds.y + bounds.height - center.y);
    centers.set(moveIndex, center);
  }

  const boundsByMove = new Map<number, Rect>();
  for (const [moveIndex, { x, y }] of centers) {
    const corners = [
      { x: x - reach.x, y: y - reach.y },
      { x: x + reach.x, y: y + reach.y },
    ];
    boundsByMove.set(moveIndex, getBounds(corners, 0));
  }
  return boundsByMove;
}
