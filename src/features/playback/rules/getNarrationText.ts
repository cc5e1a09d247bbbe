import type { MoveStep } from '@/domain/moveSteps';
import { describeMove, describeTechnique } from '@/strings/describeMove';

/** Contains no text that the user typed, because some Android voices send it to a server. */
export function getNarrationText(step: MoveStep): string {
  const description = describeMove(step, { omitUserText: true });
  return step.move.technique ? `${description}. ${describeTechnique(step)}` : description;
}
