function isScrollLocked(target: EventTarget): boolean {
  return target instanceof Element && getComputedStyle(target).touchAction === 'none';
}

/**
 * On a phone, `scrollEnabled={false}` also applies to a touch that has already started, such as a long press. A browser
 * reads the resulting `touch-action` only when a touch starts, so this applies it to each move.
 */
export function emulateScrollLock(): void {
  const preventLockedScroll = (event: TouchEvent): void => {
    if (event.cancelable && event.composedPath().some(isScrollLocked)) event.preventDefault();
  };
  document.addEventListener('touchmove', preventLockedScroll, { passive: false });
}
