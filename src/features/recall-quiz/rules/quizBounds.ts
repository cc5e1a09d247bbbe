import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import { getBounds } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';

import type { Question } from './questions';

/** In body heights. */
const MIN_REACH = 0.6;
const MARGIN = 0.25;

function getCenter(points: Point[]): Point {
  const { x, y, width, height } = getBounds(points, 0);
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * The pixel area to show for each question, by move index. So that it gives no answer away, each
 * area is centred on the pose before the move, and all have the one size that fits every answer.
 * A move that starts with no limb on the wall has no entry.
 */
export function getQuestionBounds(
  sequence: PoseSequence,
  questions: Question[],
): Map<number, Rect> {
  const { contactsByMove, clipPointsByMove, bodyHeight } = sequence;
  const reach = { x: MIN_REACH * bodyHeight, y: MIN_REACH * bodyHeight };
  const centers = new Map<number, Point>();

  for (const { moveIndex } of questions) {
    const knownPoints = Object.values(contactsByMove[moveIndex - 1]);
    if (knownPoints.length === 0) continue;
    const center = getCenter(knownPoints);
    const answerPoints = [
      ...Object.values(contactsByMove[moveIndex]),
      clipPointsByMove[moveIndex] ?? center,
    ];
    for (const { x, y } of [...knownPoints, ...answerPoints]) {
      reach.x = Math.max(reach.x, Math.abs(x - center.x));
      reach.y = Math.max(reach.y, Math.abs(y - center.y));
    }
    centers.set(moveIndex, center);
  }

  const boundsByMove = new Map<number, Rect>();
  for (const [moveIndex, { x, y }] of centers) {
    const corners = [
      { x: x - reach.x, y: y - reach.y },
      { x: x + reach.x, y: y + reach.y },
    ];
    boundsByMove.set(moveIndex, getBounds(corners, MARGIN * bodyHeight));
  }
  return boundsByMove;
}
