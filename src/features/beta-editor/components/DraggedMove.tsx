import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { StripScroll } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import { radii, type Theme, useStyles } from '@/theme';

import { getDropIndex, getOverflow, STRIP_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

const AUTO_SCROLL_INTERVAL_MS = 16;
/** Points scrolled per interval for each point by which the dragged item overflows the strip. */
const AUTO_SCROLL_GAIN = 0.2;

interface DraggedMoveProps extends PropsWithChildren {
  /** The move's left edge within the strip when the drag started. */
  startX: number;
  dragDistance: SharedValue<number>;
  moveCount: number;
  stripScroll: StripScroll<MoveStep>;
}

/** The children follow the finger above the drop position, and scroll the strip at its ends. */
export function DraggedMove({
  startX,
  dragDistance,
  moveCount,
  stripScroll: { stripWidth, scrollOffset, scrollBy },
  children,
}: DraggedMoveProps): ReactElement {
  const styles = useStyles(createStyles);
  const draggedX = useDerivedValue(() => startX + dragDistance.get());
  const draggedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: draggedX.get() }] }));
  const dropSlotStyle = useAnimatedStyle(() => {
    const dropIndex = getDropIndex(draggedX.get() + scrollOffset.get(), moveCount);
    return { transform: [{ translateX: dropIndex * STRIP_ITEM_WIDTH - scrollOffset.get() }] };
  });

  useEffect(() => {
    const timer = setInterval(() => {
      const overflow = getOverflow(draggedX.get(), stripWidth);
      // An item that starts partly out of view must not scroll the strip until it moves outwards.
      if (overflow * dragDistance.get() > 0) scrollBy(overflow * AUTO_SCROLL_GAIN);
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedX, dragDistance, scrollBy, stripWidth]);

  return (
    <>
      <Animated.View style={[styles.dropSlot, dropSlotStyle]} />
      <Animated.View style={[styles.draggedCard, draggedStyle]}>{children}</Animated.View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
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
  });
