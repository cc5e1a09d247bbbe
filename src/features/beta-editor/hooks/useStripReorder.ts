import { useCallback, useEffect, useRef, useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { playLightHaptic } from '@/components/ui';

import { getDropIndex, getOverflow, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

const AUTO_SCROLL_INTERVAL_MS = 16;
/** Points scrolled per interval for each point by which the dragged item overflows the strip. */
const AUTO_SCROLL_GAIN = 0.2;

interface StripReorderOptions {
  moveCount: number;
  stripWidth: number;
  scrollOffset: SharedValue<number>;
  scrollTo: (offset: number, isAnimated: boolean) => void;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

interface StripReorder {
  draggedIndex: number | null;
  dragDistance: SharedValue<number>;
  /** The dragged item's left edge within the strip. */
  draggedX: DerivedValue<number>;
  startDrag: (moveIndex: number) => void;
  endDrag: (isSuccessful: boolean) => void;
}

export function useStripReorder({
  moveCount,
  stripWidth,
  scrollOffset,
  scrollTo,
  onReorder,
}: StripReorderOptions): StripReorder {
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const startX = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const draggedX = useDerivedValue(() => startX.get() + dragDistance.get());

  // Read through refs, so that the callbacks stay the same and strip items skip renders.
  const draggedIndexRef = useRef(0);
  const moveCountRef = useRef(moveCount);
  useEffect(() => {
    moveCountRef.current = moveCount;
  }, [moveCount]);

  const startDrag = useCallback(
    (moveIndex: number) => {
      playLightHaptic();
      startX.set(moveIndex * STRIP_ITEM_WIDTH - scrollOffset.get());
      draggedIndexRef.current = moveIndex;
      setDraggedIndex(moveIndex);
    },
    [startX, scrollOffset],
  );

  const endDrag = useCallback(
    (isSuccessful: boolean) => {
      setDraggedIndex(null);
      const contentX = startX.get() + dragDistance.get() + scrollOffset.get();
      if (isSuccessful) {
        onReorder(draggedIndexRef.current, getDropIndex(contentX, moveCountRef.current));
      }
    },
    [startX, dragDistance, scrollOffset, onReorder],
  );

  useEffect(() => {
    if (draggedIndex === null) return undefined;
    const timer = setInterval(() => {
      const overflow = getOverflow(draggedX.get(), stripWidth);
      // An item that starts partly out of view must not scroll the strip until it moves outwards.
      if (overflow * dragDistance.get() > 0) {
        scrollTo(scrollOffset.get() + overflow * AUTO_SCROLL_GAIN, false);
      }
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedIndex, draggedX, dragDistance, scrollOffset, scrollTo, stripWidth]);

  return { draggedIndex, dragDistance, draggedX, startDrag, endDrag };
}
