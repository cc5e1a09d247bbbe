import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { countFallsAtMove } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import { getSections } from '@/domain/sections';
import type { Beta, Climb, Move } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { MoveCard } from './MoveCard';
import { MoveStripItem } from './MoveStripItem';
import type { MoveActions } from '../hooks/useMoveEditor';
import { useStripReorder } from '../hooks/useStripReorder';
import { getMoveLabel } from '../rules/getMoveLabel';
import {
  clampScrollOffset,
  getDropIndex,
  SECTION_HEADING_HEIGHT,
  STRIP_HEIGHT,
  STRIP_ITEM_WIDTH,
} from '../rules/stripLayout';

/** How many moves are rendered before the selected one when the strip opens. */
const LEADING_MOVE_COUNT = 3;

interface MoveStripProps {
  climb: Climb;
  beta: Beta;
  steps: MoveStep[];
  selectedIndex: number;
  actions: MoveActions;
}

export function MoveStrip({
  climb,
  beta,
  steps,
  selectedIndex,
  actions,
}: MoveStripProps): ReactElement {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlashListRef<Move>>(null);
  const scrollOffset = useSharedValue(0);
  const [stripWidth, setStripWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [initialScrollIndex] = useState(Math.max(0, selectedIndex - LEADING_MOVE_COUNT));
  const moveCount = beta.moves.length;
  const sectionMoveCounts = new Map(
    getSections(beta.moves).map(({ firstMoveIndex, lastMoveIndex }) => [
      firstMoveIndex,
      lastMoveIndex - firstMoveIndex + 1,
    ]),
  );
  const hasSections = sectionMoveCounts.size > 0;
  const countFalls = (moveIndex: number): number =>
    countFallsAtMove(climb.attempts, beta.moves[moveIndex].id);

  const scrollTo = useCallback(
    (offset: number, animated: boolean) =>
      listRef.current?.scrollToOffset({
        offset: clampScrollOffset(offset, moveCount, stripWidth),
        animated,
      }),
    [moveCount, stripWidth],
  );
  // A new last move can only be scrolled to once the content has grown, hence `contentWidth`.
  useEffect(() => {
    const offset = (selectedIndex + 0.5) * STRIP_ITEM_WIDTH - stripWidth / 2;
    // Animating a long scroll would render every move on the way.
    scrollTo(offset, Math.abs(offset - scrollOffset.get()) <= stripWidth);
  }, [scrollTo, scrollOffset, selectedIndex, stripWidth, contentWidth]);

  const { draggedIndex, dragDistance, draggedX, startDrag, endDrag } = useStripReorder({
    moveCount,
    stripWidth,
    scrollOffset,
    scrollTo,
    onReorder: actions.reorderMove,
  });
  const draggedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: draggedX.get() }] }));
  const dropSlotStyle = useAnimatedStyle(() => {
    const dropIndex = getDropIndex(draggedX.get() + scrollOffset.get(), moveCount);
    return { transform: [{ translateX: dropIndex * STRIP_ITEM_WIDTH - scrollOffset.get() }] };
  });

  return (
    <View style={styles.row}>
      <View
        style={[styles.strip, hasSections && styles.stripWithSections]}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      >
        <FlashList
          ref={listRef}
          horizontal
          data={beta.moves}
          initialScrollIndex={initialScrollIndex}
          drawDistance={STRIP_ITEM_WIDTH}
          keyExtractor={({ id }) => id}
          renderItem={({ index }) => (
            <MoveStripItem
              step={steps[index]}
              fallCount={countFalls(index)}
              label={getMoveLabel(steps[index], countFalls(index))}
              isSelected={index === selectedIndex}
              hasSectionHeading={hasSections}
              sectionMoveCount={sectionMoveCounts.get(index) ?? 0}
              dragDistance={dragDistance}
              onSelect={actions.selectMove}
              onDragStart={startDrag}
              onDragEnd={endDrag}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.x)}
          onContentSizeChange={(width) => setContentWidth(width)}
        />
        {draggedIndex !== null && draggedIndex < moveCount && (
          <>
            <Animated.View style={[styles.dropSlot, dropSlotStyle]} />
            <Animated.View style={[styles.draggedCard, draggedStyle]}>
              <MoveCard
                step={steps[draggedIndex]}
                fallCount={countFalls(draggedIndex)}
                isSelected
              />
            </Animated.View>
          </>
        )}
      </View>
      <IconButton
        icon="add"
        label={strings.betaEditor.addMove}
        onPress={() => actions.insertMove(moveCount)}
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
    dropSlot: {
      position: 'absolute',
      bottom: 0,
      width: STRIP_ITEM_WIDTH,
      height: STRIP_HEIGHT,
      borderRadius: radii.md,
      backgroundColor: colors.accent,
      opacity: 0.35,
      pointerEvents: 'none',
    },
    draggedCard: { position: 'absolute', top: -STRIP_HEIGHT * 0.7, pointerEvents: 'none' },
    addButton: {
      alignSelf: 'flex-end',
      height: STRIP_HEIGHT,
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.border,
    },
  });
