import { useLayoutEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic, useStableCallback } from '@/components/ui';
import { isSecondTapOfControl } from '@/components/ui/useDoubleTapGuard';
import { isOnCanvas, toNormalizedPoint } from '@/domain/geometry';
import type { WallTouch } from '@/domain/snapping';
import type { Point } from '@/domain/types';
import { fromScreenPoint, panViewport, zoomViewport } from '@/domain/viewport';

import { moveDrag, startDrag } from './dragState';
import type { DragController, DragTargets } from './useDrag';
import type { ViewportController } from './useViewport';

/** A finger that travels further than this many screen points pans or drags instead of tapping. */
const TAP_TOLERANCE = 8;
const NO_DRAG_TARGETS: DragTargets = { handles: [] };

export interface WallGestureOptions {
  viewport: ViewportController;
  /** Not called for a tap beside the canvas. */
  onTap?: (touch: WallTouch) => void;
  drag?: DragController;
  /** Called when the user starts to pan or zoom. */
  onViewportGesture?: () => void;
}

interface WindowTap {
  windowPoint: Point;
  epochMs: number;
}

function createWindowTap(x: number, y: number): WindowTap {
  'worklet';
  return { windowPoint: { x, y }, epochMs: Date.now() };
}

interface TouchState {
  touchDownPoint: SharedValue<Point>;
  isMultiTouch: SharedValue<boolean>;
  dragTargets: SharedValue<DragTargets>;
  activeDrag: DragController['activeDrag'] | undefined;
}

interface GestureCallbacks {
  onTap: (touch: WallTouch, windowTap: WindowTap) => void;
  onDrop: DragController['onDrop'];
  onViewportGesture: () => void;
}

type GestureViewport = Pick<
  ViewportController,
  'layout' | 'liveViewport' | 'liveTransform' | 'setSettledViewport'
>;

function createWallGesture(
  { layout, liveViewport, liveTransform, setSettledViewport }: GestureViewport,
  { touchDownPoint, isMultiTouch, dragTargets, activeDrag }: TouchState,
  { onTap, onDrop, onViewportGesture }: GestureCallbacks,
): ComposedGesture {
  const toWallTouch = (pixelPoint: Point): WallTouch => {
    'worklet';
    return {
      point: toNormalizedPoint(pixelPoint, layout.canvasSize),
      canvasPixelsPerScreenPoint: 1 / liveTransform.get().scale,
    };
  };

  const settleViewport = (): void => {
    'worklet';
    scheduleOnRN(setSettledViewport, { ...liveViewport.get() });
  };

  const tap = Gesture.Tap()
    .withTestId('wall-tap')
    .maxDistance(TAP_TOLERANCE)
    .onEnd((event, isSuccessful) => {
      const touch = toWallTouch(fromScreenPoint(event, liveTransform.get()));
      if (isSuccessful && !isMultiTouch.get() && isOnCanvas(touch.point)) {
        scheduleOnRN(onTap, touch, createWindowTap(event.absoluteX, event.absoluteY));
      }
    });

  const pan = Gesture.Pan()
    .withTestId('wall-pan')
    .minDistance(TAP_TOLERANCE)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }) => {
      isMultiTouch.set(numberOfTouches > 1);
      if (numberOfTouches > 1) activeDrag?.set(null);
    })
    .onBegin(({ x, y }) => touchDownPoint.set({ x, y }))
    .onStart(() => {
      const startedDrag = isMultiTouch.get()
        ? null
        : startDrag(dragTargets.get(), touchDownPoint.get(), liveTransform.get());
      activeDrag?.set(startedDrag);
      if (startedDrag) scheduleOnRN(playLightHaptic);
      else scheduleOnRN(onViewportGesture);
    })
    .onChange((event) => {
      const currentDrag = activeDrag?.get();
      if (!currentDrag) {
        liveViewport.set(
          panViewport(liveViewport.get(), { x: event.changeX, y: event.changeY }, layout),
        );
        return;
      }
      const movedDrag = moveDrag(
        currentDrag,
        event,
        liveTransform.get(),
        layout.canvasSize,
        dragTargets.get().snapTargets ?? [],
      );
      if (movedDrag.snapTarget && movedDrag.snapTarget !== currentDrag.snapTarget) {
        scheduleOnRN(playLightHaptic);
      }
      activeDrag?.set(movedDrag);
    })
    .onEnd((_event, isSuccessful) => {
      const endedDrag = activeDrag?.get();
      if (!endedDrag) return settleViewport();
      activeDrag?.set(isSuccessful ? { ...endedDrag, isDropped: true } : null);
      if (isSuccessful) {
        scheduleOnRN(
          onDrop,
          endedDrag.handleIndex,
          toWallTouch(endedDrag.pixelPoint),
          endedDrag.startPixelPoint,
        );
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('wall-pinch')
    .onStart(() => scheduleOnRN(onViewportGesture))
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, layout),
      );
    })
    .onEnd(settleViewport);

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

function useTouchState(drag: DragController | undefined): TouchState {
  const touchDownPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isMultiTouch = useSharedValue(false);
  const targets = drag?.targets ?? NO_DRAG_TARGETS;
  const dragTargets = useSharedValue(NO_DRAG_TARGETS);
  useLayoutEffect(() => dragTargets.set(targets), [dragTargets, targets]);
  return { touchDownPoint, isMultiTouch, dragTargets, activeDrag: drag?.activeDrag };
}

function useGestureCallbacks(options: WallGestureOptions): GestureCallbacks {
  const onTap = useStableCallback((touch: WallTouch, { windowPoint, epochMs }: WindowTap) => {
    if (!isSecondTapOfControl(windowPoint, epochMs)) options.onTap?.(touch);
  });
  const onDrop: DragController['onDrop'] = useStableCallback((...drop) =>
    options.drag?.onDrop(...drop),
  );
  const onViewportGesture = useStableCallback(() => options.onViewportGesture?.());
  return { onTap, onDrop, onViewportGesture };
}

/**
 * Two fingers pan and zoom. One finger taps, drags a handle, or pans. An edit keeps the gesture,
 * since a new one sends all of its worklets to the UI thread again.
 */
export function useWallGesture(options: WallGestureOptions): ComposedGesture {
  const { layout, liveViewport, liveTransform, setSettledViewport } = options.viewport;
  const touchState = useTouchState(options.drag);
  const callbacks = useGestureCallbacks(options);
  return useMemo(
    () =>
      createWallGesture(
        { layout, liveViewport, liveTransform, setSettledViewport },
        touchState,
        callbacks,
      ),
    [layout, liveViewport, liveTransform, setSettledViewport, touchState, callbacks],
  );
}
