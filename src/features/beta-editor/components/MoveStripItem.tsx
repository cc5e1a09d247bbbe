import { memo, type ReactElement } from 'react';

import { Touchable } from '@/components/ui';
import { countFallsAtMove } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import type { Section } from '@/domain/sections';

import { MoveCard } from './MoveCard';
import { SectionHeading } from './SectionHeading';
import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { getMoveLabel } from '../rules/getMoveLabel';

/** The length of the section that starts at `moveIndex`, or 0. Null if there are no sections. */
function getSectionMoveCount(sections: Section[], moveIndex: number): number | null {
  if (sections.length === 0) return null;
  const section = sections.find(({ firstMoveIndex }) => firstMoveIndex === moveIndex);
  return section ? section.lastMoveIndex - moveIndex + 1 : 0;
}

interface MoveStripItemProps {
  step: MoveStep;
}

/** An edit derives every later step again. The label changes with all that a card displays. */
function arePropsEqual(
  { step: previous }: MoveStripItemProps,
  { step }: MoveStripItemProps,
): boolean {
  if (step === previous) return true;
  return step.move === previous.move && getMoveLabel(step, 0) === getMoveLabel(previous, 0);
}

export const MoveStripItem = memo(function MoveStripItem({
  step,
}: MoveStripItemProps): ReactElement {
  const { move, moveIndex } = step;
  const actions = useMoveActions();
  const isSelected = useEditedBeta(({ selection }) => selection.moveId === move.id);
  const fallCount = useEditedBeta(({ climb }) => countFallsAtMove(climb.attempts, move.id));
  const sectionMoveCount = useEditedBeta(({ sections }) =>
    getSectionMoveCount(sections, moveIndex),
  );
  return (
    <Touchable
      role="radio"
      aria-label={getMoveLabel(step, fallCount)}
      aria-checked={isSelected}
      onPress={() => actions.selectMove(moveIndex)}
    >
      {sectionMoveCount !== null && (
        <SectionHeading sectionName={move.sectionName} moveCount={sectionMoveCount} />
      )}
      <MoveCard step={step} fallCount={fallCount} isSelected={isSelected} />
    </Touchable>
  );
}, arePropsEqual);
