import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/components/ui';
import { isSecondTapOfControl } from '@/components/ui/useDoubleTapGuard';
import { isOnCanvas, toNormalizedPoint } from '@/domain/geometry';
import type { TouchTarget, WallTouch } from '@/domain/snapping';
import type { Point } from '@/domain/types';
import { fromScreenPoint, panViewport, zoomViewport } from '@/domain/viewport';

import { moveDrag, startDrag } from './dragState';
import type { DragController } from './useDrag';
import type { ViewportController } from './useViewport';

/** A finger that travels further than this many screen points pans or drags instead of tapping. */
const TAP_TOLERANCE = 8;
const NO_TARGETS: TouchTarget[] = [];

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
}

type GestureViewport = Pick<
  ViewportController,
  'layout' | 'liveViewport' | 'liveTransform' | 'setSettledViewport'
>;

function createWallGesture(
  { layout, liveViewport, liveTransform, setSettledViewport }: GestureViewport,
  { touchDownPoint, isMultiTouch }: TouchState,
  { onTap, drag, onViewportGesture }: Omit<WallGestureOptions, 'viewport'>,
): ComposedGesture {
  const {
    activeDrag,
    handles = NO_TARGETS,
    pixelBox,
    onDrop,
    snapTargets = NO_TARGETS,
    isCenteredOnFinger = false,
  } = drag ?? {};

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

  function handleTap(touch: WallTouch, { windowPoint, epochMs }: WindowTap): void {
    if (!isSecondTapOfControl(windowPoint, epochMs)) onTap?.(touch);
  }

  const tap = Gesture.Tap()
    .withTestId('wall-tap')
    .maxDistance(TAP_TOLERANCE)
    .onEnd((event, isSuccessful) => {
      const touch = toWallTouch(fromScreenPoint(event, liveTransform.get()));
      if (isSuccessful && !isMultiTouch.get() && isOnCanvas(touch.point)) {
        scheduleOnRN(handleTap, touch, createWindowTap(event.absoluteX, event.absoluteY));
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
        : startDrag(
            handles,
            touchDownPoint.get(),
            liveTransform.get(),
            isCenteredOnFinger,
            pixelBox,
          );
      activeDrag?.set(startedDrag);
      if (startedDrag) scheduleOnRN(playLightHaptic);
      else if (onViewportGesture) scheduleOnRN(onViewportGesture);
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
        snapTargets,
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
      if (isSuccessful && onDrop) {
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
    .onStart(() => {
      if (onViewportGesture) scheduleOnRN(onViewportGesture);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, layout),
      );
    })
    .onEnd(settleViewport);

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

function useTouchState(): TouchState {
  const touchDownPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isMultiTouch = useSharedValue(false);
  return { touchDownPoint, isMultiTouch };
}

/** Two fingers pan and zoom. One finger taps, drags a handle, or pans. */
export function useWallGesture({
  viewport: { layout, liveViewport, liveTransform, setSettledViewport },
  onTap,
  drag,
  onViewportGesture,
}: WallGestureOptions): ComposedGesture {
  const touchState = useTouchState();
  // A new gesture sends all of its worklets to the UI thread again.
  return useMemo(
    () =>
      createWallGesture({ layout, liveViewport, liveTransform, setSettledViewport }, touchState, {
        onTap,
        drag,
        onViewportGesture,
      }),
    [
      layout,
      liveViewport,
      liveTransform,
      setSettledViewport,
      touchState,
      onTap,
      drag,
      onViewportGesture,
    ],
  );
}
