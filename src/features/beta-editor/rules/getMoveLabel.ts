import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';
import { describeMove, describeTechnique } from '@/strings/describeMove';

/** The accessibility label of a move in the strip. */
export function getMoveLabel(step: MoveStep, fallCount: number): string {
  const { climbing } = strings;
  const details = [
    describeMove(step),
    describeTechnique(step),
    step.move.sectionName,
    step.move.needsReview && strings.videoAnalysis.review.flag,
    fallCount > 0 && climbing.fallCount(fallCount),
  ];
  return `${climbing.moveNumber(step.moveIndex + 1)}: ${details.filter(Boolean).join(', ')}`;
}
