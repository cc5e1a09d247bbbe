import { STRIP_LONG_PRESS_MS } from '@/features/beta-editor/rules/stripLayout';

const MOVE_SELECTOR = "[role='radio'][aria-label^='Move ']";

/**
 * A browser scrolls the move strip under a finger that is dragging a move, and cancels the drag.
 * On a phone, the active gesture cancels the scroll.
 */
export function preventScrollAfterLongPress(): void {
  let touchStartTime = 0;
  let firstMoveTime: number | undefined;
  addEventListener(
    'touchstart',
    ({ timeStamp }) => {
      touchStartTime = timeStamp;
      firstMoveTime = undefined;
    },
    true,
  );
  addEventListener(
    'touchmove',
    (event) => {
      firstMoveTime ??= event.timeStamp;
      const isLongPress = firstMoveTime - touchStartTime >= STRIP_LONG_PRESS_MS;
      const isOnMove = event.target instanceof Element && event.target.closest(MOVE_SELECTOR);
      if (isLongPress && isOnMove && event.cancelable) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
