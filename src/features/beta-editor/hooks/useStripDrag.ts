import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic, useStableCallback } from '@/components/ui';

import { getDropIndex, STRIP_ITEM_WIDTH, STRIP_LONG_PRESS_MS } from '../rules/stripLayout';

export interface DragStart {
  moveIndex: number;
  /** The move's left edge within the strip. */
  x: number;
}

interface StripDrag {
  /** For a view that spans the strip's content. */
  gesture: PanGesture;
  /** Null unless a move is being dragged. */
  dragStart: DragStart | null;
  dragDistance: SharedValue<number>;
}

/** A long press on a move other than the start drags it to another index. */
export function useStripDrag(
  moveCount: number,
  scrollOffset: SharedValue<number>,
  onReorder: (fromIndex: number, toIndex: number) => void,
): StripDrag {
  const [dragStart, setDragStart] = useState<DragStart | null>(null);
  const liveDragStart = useSharedValue<DragStart>({ moveIndex: 0, x: 0 });
  const dragDistance = useSharedValue(0);
  const isDraggable = ({ moveIndex }: DragStart): boolean => moveIndex > 0 && moveIndex < moveCount;

  const startDrag = useStableCallback((start: DragStart) => {
    if (!isDraggable(start)) return;
    playLightHaptic();
    setDragStart(start);
  });
  const endDrag = useStableCallback((isSuccessful: boolean) => {
    setDragStart(null);
    const start = liveDragStart.get();
    const contentX = start.x + dragDistance.get() + scrollOffset.get();
    if (isSuccessful && isDraggable(start)) {
      onReorder(start.moveIndex, getDropIndex(contentX, moveCount));
    }
  });

  const gesture = Gesture.Pan()
    .withTestId('move-drag')
    .activateAfterLongPress(STRIP_LONG_PRESS_MS)
    .onStart(({ x }) => {
      const moveIndex = Math.floor(x / STRIP_ITEM_WIDTH);
      const start = { moveIndex, x: moveIndex * STRIP_ITEM_WIDTH - scrollOffset.get() };
      liveDragStart.set(start);
      dragDistance.set(0);
      scheduleOnRN(startDrag, start);
    })
    .onUpdate(({ translationX }) => dragDistance.set(translationX))
    .onEnd((_event, isSuccessful) => scheduleOnRN(endDrag, isSuccessful));

  return { gesture, dragStart, dragDistance };
}
