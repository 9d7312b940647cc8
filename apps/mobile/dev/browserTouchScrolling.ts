/** Pressable's default, after which a row is lifted. */
const LONG_PRESS_DELAY_MS = 500;
const DRAG_HANDLE_SELECTOR = "[aria-label^='Drag ']";
const GESTURE_LIST_SELECTOR = "[style*='touch-action: none']:has([role='button'])";

/**
 * In a browser, gesture-handler sets `touch-action: none` on a reorderable list, so a finger cannot scroll
 * it. This allows vertical scrolling, except for a touch that drags a row, as on a phone.
 */
export function enableListTouchScrolling(): void {
  const style = document.createElement('style');
  style.textContent = `${GESTURE_LIST_SELECTOR} { touch-action: pan-y !important; }`;
  document.head.append(style);

  let touchStartTime = 0;

  function preventScrollDuringDrag(event: TouchEvent): void {
    const { target, cancelable, timeStamp } = event;
    if (!cancelable || !(target instanceof Element) || !target.closest(GESTURE_LIST_SELECTOR)) return;
    const isLongPress = timeStamp - touchStartTime >= LONG_PRESS_DELAY_MS;
    if (isLongPress || target.closest(DRAG_HANDLE_SELECTOR)) event.preventDefault();
  }

  document.addEventListener('touchstart', (event) => {
    touchStartTime = event.timeStamp;
  });
  document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
}
