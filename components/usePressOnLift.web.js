import { useRef } from 'react';

/**
 * A browser sends no click while another finger is down, as it is with two thumbs. These handlers press at the lift,
 * as a phone does. A finger that has moved is left to the browser, which knows a scroll from a tap.
 */
export function usePressOnLift({ onPress, onLongPress, onTouchStart, onTouchEnd }, disabled) {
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
      if (isTap.current && !disabled && event.cancelable && !event.isDefaultPrevented()) {
        event.preventDefault();
        onPress?.(event);
      }
      isTap.current = false;
      onTouchEnd?.();
    },
  };
}
