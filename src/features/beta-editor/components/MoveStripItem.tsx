import { createContext, memo, type ReactElement, use } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import { Touchable } from '@/components/ui';
import { countFallsAtMove } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import type { Section } from '@/domain/sections';
import type { Attempt, Move } from '@/domain/types';

import { MoveCard, type MoveCardProps } from './MoveCard';
import { SectionHeading } from './SectionHeading';
import { getMoveLabel } from '../rules/getMoveLabel';

interface MoveStripState {
  moves: Move[];
  steps: MoveStep[];
  sections: Section[];
  attempts: Attempt[];
  selectedIndex: number;
  dragGesture: PanGesture;
  onSelect: (moveIndex: number) => void;
}

/** Not passed through `renderItem`, whose every change renders all of the list's cells. */
export const MoveStripContext = createContext<MoveStripState | null>(null);

export function useMoveStrip(): MoveStripState {
  const state = use(MoveStripContext);
  if (!state) throw new Error('useMoveStrip was called outside MoveStripContext');
  return state;
}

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
  const { moves, steps, sections, attempts, selectedIndex, onSelect } = useMoveStrip();
  const moveIndex = moves.indexOf(move);
  const step = steps[moveIndex];
  const fallCount = countFallsAtMove(attempts, move.id);
  const section = sections.find(({ firstMoveIndex }) => firstMoveIndex === moveIndex);
  const sectionMoveCount = section ? section.lastMoveIndex - moveIndex + 1 : 0;
  return (
    <MoveButton
      step={step}
      fallCount={fallCount}
      label={getMoveLabel(step, fallCount)}
      isSelected={moveIndex === selectedIndex}
      sectionMoveCount={sections.length > 0 ? sectionMoveCount : null}
      onSelect={onSelect}
    />
  );
}
