import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '@/components/ui';

import { MoveCard, type MoveCardProps } from './MoveCard';
import { SectionHeading } from './SectionHeading';
import { getStripItemLabel } from '../rules/stripItems';

const LONG_PRESS_MS = 300;

interface MoveStripItemProps extends MoveCardProps {
  hasSectionHeading: boolean;
  dragDistance: SharedValue<number>;
  onSelect: (moveIndex: number) => void;
  onDragStart: (moveIndex: number) => void;
  onDragEnd: (isSuccessful: boolean) => void;
}

/** A tap selects the move, and a long press starts to drag it. */
export const MoveStripItem = memo(function MoveStripItem({
  hasSectionHeading,
  dragDistance,
  onSelect,
  onDragStart,
  onDragEnd,
  ...cardProps
}: MoveStripItemProps): ReactElement {
  const { moveIndex, isSelected, sectionName } = cardProps;

  const dragGesture = Gesture.Pan()
    .withTestId(`move-drag-${moveIndex}`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      dragDistance.set(0);
      scheduleOnRN(onDragStart, moveIndex);
    })
    .onUpdate(({ translationX }) => dragDistance.set(translationX))
    .onEnd((_event, isSuccessful) => scheduleOnRN(onDragEnd, isSuccessful));

  // A browser decides at touch down whether a touch scrolls, so there only the selected item drags.
  return (
    <GestureDetector gesture={dragGesture} touchAction={isSelected ? 'none' : 'pan-x'}>
      <View collapsable={false}>
        <Touchable
          role="radio"
          aria-label={getStripItemLabel(moveIndex, cardProps)}
          aria-checked={isSelected}
          onPress={() => onSelect(moveIndex)}
        >
          {hasSectionHeading && <SectionHeading sectionName={sectionName} />}
          <MoveCard {...cardProps} />
        </Touchable>
      </View>
    </GestureDetector>
  );
});
