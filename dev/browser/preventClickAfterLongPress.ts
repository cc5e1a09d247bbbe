const LONG_PRESS_MS = 400;

/**
 * A browser sends a click to whatever is under a lifted finger, which after a long press is the
 * dialog that the press opened. A phone ends the touch on the view where it began.
 */
export function preventClickAfterLongPress(): void {
  let touchStartTime = 0;
  addEventListener('touchstart', ({ timeStamp }) => (touchStartTime = timeStamp), true);
  addEventListener(
    'touchend',
    (event) => {
      const { clientX, clientY } = event.changedTouches[0];
      const isLongPress = event.timeStamp - touchStartTime >= LONG_PRESS_MS;
      const isCovered = document.elementFromPoint(clientX, clientY) !== event.target;
      if (isLongPress && isCovered && event.cancelable) event.preventDefault();
    },
    true,
  );
}
