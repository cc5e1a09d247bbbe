import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallow } from 'zustand/shallow';

import { Touchable } from '@/components/ui';

import { MoveCard, type MoveCardProps } from './MoveCard';
import { SectionHeading } from './SectionHeading';

const LONG_PRESS_MS = 300;

interface MoveStripItemProps extends MoveCardProps {
  label: string;
  hasSectionHeading: boolean;
  /** The length of the section that the move starts, or 0. */
  sectionMoveCount: number;
  dragDistance: SharedValue<number>;
  onSelect: (moveIndex: number) => void;
  onDragStart: (moveIndex: number) => void;
  onDragEnd: (isSuccessful: boolean) => void;
}

/** Every edit derives new steps. `label` changes with whatever a step takes from other moves. */
function arePropsEqual(previous: MoveStripItemProps, next: MoveStripItemProps): boolean {
  return shallow({ ...previous, step: previous.step.move }, { ...next, step: next.step.move });
}

/** A tap selects the move, and a long press starts to drag it. */
export const MoveStripItem = memo(function MoveStripItem({
  label,
  hasSectionHeading,
  sectionMoveCount,
  dragDistance,
  onSelect,
  onDragStart,
  onDragEnd,
  ...cardProps
}: MoveStripItemProps): ReactElement {
  const { move, moveIndex } = cardProps.step;

  const dragGesture = Gesture.Pan()
    .withTestId(`move-drag-${moveIndex}`)
    .enabled(moveIndex > 0)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      dragDistance.set(0);
      scheduleOnRN(onDragStart, moveIndex);
    })
    .onUpdate(({ translationX }) => dragDistance.set(translationX))
    .onEnd((_event, isSuccessful) => scheduleOnRN(onDragEnd, isSuccessful));

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <Touchable
          role="radio"
          aria-label={label}
          aria-checked={cardProps.isSelected}
          onPress={() => onSelect(moveIndex)}
        >
          {hasSectionHeading && (
            <SectionHeading sectionName={move.sectionName} moveCount={sectionMoveCount} />
          )}
          <MoveCard {...cardProps} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}, arePropsEqual);
