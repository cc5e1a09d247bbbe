import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, type ReactElement, use, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton, useStripScroll } from '@/components/ui';
import { countFallsAtMove } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { DraggedMove } from './DraggedMove';
import { MoveCard } from './MoveCard';
import { MoveStripItem } from './MoveStripItem';
import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { useStripDrag } from '../hooks/useStripDrag';
import { SECTION_HEADING_HEIGHT, STRIP_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

/** How many moves are rendered before the selected one when the strip opens. */
const LEADING_MOVE_COUNT = 3;

/** FlashList passes no props of ours to its scroll component. */
const DragGestureContext = createContext(Gesture.Pan());

function renderStep({ item }: ListRenderItemInfo<MoveStep>): ReactElement {
  return <MoveStripItem step={item} />;
}

/** One gesture around the content serves all moves. */
function StripScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const styles = useStyles(createStyles);
  const dragGesture = use(DragGestureContext);
  return (
    <ScrollView {...props}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

function MoveList(): ReactElement {
  const {
    climb,
    selection: { moveIndex: selectedIndex },
    sequence: { steps },
    sections,
  } = useEditedBeta((state) => state);
  const actions = useMoveActions();
  const styles = useStyles(createStyles);
  const moveCount = steps.length;
  const [initialScrollIndex] = useState(Math.max(0, selectedIndex - LEADING_MOVE_COUNT));
  const stripScroll = useStripScroll<MoveStep>(STRIP_ITEM_WIDTH, moveCount, selectedIndex);
  const { listProps, scrollOffset, onLayout } = stripScroll;
  const { gesture, dragStart, dragDistance } = useStripDrag(
    moveCount,
    scrollOffset,
    actions.reorderMove,
  );
  const draggedStep = dragStart && steps.at(dragStart.moveIndex);

  return (
    <View
      style={[styles.strip, sections.length > 0 && styles.stripWithSections]}
      onLayout={onLayout}
    >
      <DragGestureContext value={gesture}>
        <FlashList
          {...listProps}
          data={steps}
          initialScrollIndex={initialScrollIndex}
          drawDistance={STRIP_ITEM_WIDTH}
          keyExtractor={({ move }) => move.id}
          renderItem={renderStep}
          renderScrollComponent={StripScrollView}
        />
      </DragGestureContext>
      {draggedStep && (
        <DraggedMove
          startX={dragStart.x}
          dragDistance={dragDistance}
          moveCount={moveCount}
          stripScroll={stripScroll}
        >
          <MoveCard
            step={draggedStep}
            fallCount={countFallsAtMove(climb.attempts, draggedStep.move.id)}
            isSelected
          />
        </DraggedMove>
      )}
    </View>
  );
}

export function MoveStrip(): ReactElement {
  const styles = useStyles(createStyles);
  const actions = useMoveActions();
  return (
    <View style={styles.row}>
      <MoveList />
      <IconButton
        icon="add"
        label={strings.betaEditor.addMove}
        onPress={() => actions.insertMove()}
        style={styles.addButton}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs, paddingLeft: 6, paddingRight: spacing.sm },
    strip: { flex: 1, height: STRIP_HEIGHT },
    stripWithSections: { height: STRIP_HEIGHT + SECTION_HEADING_HEIGHT },
    content: { flexDirection: 'row' },
    addButton: {
      alignSelf: 'flex-end',
      height: STRIP_HEIGHT,
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.border,
    },
  });
