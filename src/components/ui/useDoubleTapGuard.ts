import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { getDistance } from '@/domain/geometry';
import type { Point } from '@/domain/types';

import { useStableCallback } from './useStableCallback';

/** From one release to the next. */
const DOUBLE_TAP_MS = 400;
/** In screen points. It is less than the distance between the centres of adjacent controls. */
const DOUBLE_TAP_DISTANCE = 28;

interface Tap {
  targetKey: string;
  screenPoint: Point;
  /** On the clock of touch events. */
  timeMs: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

// Shared by all controls, since the second tap can land on another screen.
let lastTap: (Tap & { epochMs: number }) | undefined;

function isDoubleTap(firstTap: Tap, screenPoint: Point, intervalMs: number): boolean {
  return (
    intervalMs < DOUBLE_TAP_MS &&
    getDistance(firstTap.screenPoint, screenPoint) < DOUBLE_TAP_DISTANCE
  );
}

/** Returns false for the second tap of a double tap whose first tap had another target. */
function acceptTap(tap: Tap): boolean {
  const isRedirected =
    lastTap !== undefined &&
    lastTap.targetKey !== tap.targetKey &&
    isDoubleTap(lastTap, tap.screenPoint, tap.timeMs - lastTap.timeMs);
  if (!isRedirected) lastTap = { ...tap, epochMs: Date.now() };
  return !isRedirected;
}

/**
 * Whether a tap gesture ends a double tap that began on a control. A gesture has no timestamp, so
 * read `epochMs` on the UI thread, where the render that the first tap started cannot delay it.
 */
export function isSecondTapOfControl(screenPoint: Point, epochMs: number): boolean {
  return lastTap !== undefined && isDoubleTap(lastTap, screenPoint, epochMs - lastTap.epochMs);
}

/**
 * Wraps `onPress`, so that a control ignores the second tap of a double tap if it appeared, moved
 * or changed its `label` under the finger. Repeated taps on one control all count.
 */
export function useDoubleTapGuard(
  onPress?: PressHandler | null,
  label = '',
  controlKey?: string,
): PressHandler {
  const instanceId = useId();
  const targetKey = controlKey ?? `${instanceId} ${label}`;
  return useStableCallback((event) => {
    // A press from a keyboard or a screen reader has no position.
    if (event?.nativeEvent?.pageX) {
      // The native timestamp is not delayed by the render that the first tap started.
      const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
      const timeMs = timestamp ?? event.timeStamp;
      if (!acceptTap({ targetKey, screenPoint: { x, y }, timeMs })) return undefined;
    }
    return onPress?.(event);
  });
}
