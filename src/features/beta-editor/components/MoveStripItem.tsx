import { memo, type ReactElement } from 'react';

import { Touchable } from '@/components/ui';
import { countFallsAtMove } from '@/domain/attempts';
import type { Move } from '@/domain/types';

import { MoveCard, type MoveCardProps } from './MoveCard';
import { SectionHeading } from './SectionHeading';
import { useEditedBeta } from '../hooks/useEditedBeta';
import { getMoveLabel } from '../rules/getMoveLabel';

interface MoveButtonProps extends MoveCardProps {
  label: string;
  /** The length of the section that the move starts, or 0. Null if the beta has no sections. */
  sectionMoveCount: number | null;
  onSelect: (moveIndex: number) => void;
}

/** Every edit derives new steps. `label` changes with `fallCount` and with what a step derives. */
function arePropsEqual(previous: MoveButtonProps, next: MoveButtonProps): boolean {
  return (
    previous.step.move === next.step.move &&
    previous.label === next.label &&
    previous.isSelected === next.isSelected &&
    previous.sectionMoveCount === next.sectionMoveCount &&
    previous.onSelect === next.onSelect
  );
}

const MoveButton = memo(function MoveButton({
  step,
  label,
  fallCount,
  isSelected,
  sectionMoveCount,
  onSelect,
}: MoveButtonProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(step.moveIndex)}
    >
      {sectionMoveCount !== null && (
        <SectionHeading sectionName={step.move.sectionName} moveCount={sectionMoveCount} />
      )}
      <MoveCard step={step} fallCount={fallCount} isSelected={isSelected} />
    </Touchable>
  );
}, arePropsEqual);

export function MoveStripItem({ move }: { move: Move }): ReactElement {
  const { climb, beta, sequence, sections, selection, actions } = useEditedBeta();
  const moveIndex = beta.moves.indexOf(move);
  const step = sequence.steps[moveIndex];
  const fallCount = countFallsAtMove(climb.attempts, move.id);
  const section = sections.find(({ firstMoveIndex }) => firstMoveIndex === moveIndex);
  const sectionMoveCount = section ? section.lastMoveIndex - moveIndex + 1 : 0;
  return (
    <MoveButton
      step={step}
      fallCount={fallCount}
      label={getMoveLabel(step, fallCount)}
      isSelected={moveIndex === selection.moveIndex}
      sectionMoveCount={sections.length > 0 ? sectionMoveCount : null}
      onSelect={actions.selectMove}
    />
  );
}
