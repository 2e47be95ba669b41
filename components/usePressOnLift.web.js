import { useRef } from 'react';

/**
 * A browser clicks only after acting out a mouse, some frames after the finger has lifted. These handlers press at the
 * lift instead. A finger that has moved is left to the browser, which knows a scroll from a tap.
 */
export function usePressOnLift({ onPress, onLongPress, onTouchStart }, disabled) {
  const isTap = useRef(false);
  return {
    onLongPress:
      onLongPress &&
      (() => {
        isTap.current = false;
        onLongPress();
      }),
    onTouchStart() {
      isTap.current = true;
      onTouchStart?.();
    },
    onTouchMove: () => (isTap.current = false),
    onTouchEnd(event) {
      if (!isTap.current || disabled || !event.cancelable || event.isDefaultPrevented()) return;
      isTap.current = false;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
