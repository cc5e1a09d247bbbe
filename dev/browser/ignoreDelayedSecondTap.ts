import { isSecondTapOfControl } from '@/components/ui/useDoubleTapGuard';

/**
 * A phone times a tap on the wall on its UI thread. A browser has one thread, where a slow render
 * delays the second tap of a double tap until it counts as a new one.
 */
export function ignoreDelayedSecondTap(): void {
  addEventListener(
    'pointerdown',
    (event) => {
      const epochMs = Date.now() - (performance.now() - event.timeStamp);
      const isOnWall =
        event.target instanceof Element && event.target.closest("[data-testid='wall']");
      if (isOnWall && isSecondTapOfControl(event, epochMs)) event.stopPropagation();
    },
    true,
  );
}
