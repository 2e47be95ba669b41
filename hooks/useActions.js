import { useEffect, useLayoutEffect, useRef } from 'react';
import { listen } from './actions/listen';
import { handlers } from './actions/stack.js';

listen();

/**
 * Hears the actions of `play/input/actions.js` while `enabled`, as `handler(action, source, {shift, repeated})`. `source` is
 * keyboard, gamepad, remote or system (Android's Back). The handler enabled last is asked first, and returning false
 * passes the action down. A `lowest` handler is asked after all the others.
 */
export function useActions(handler, enabled = true, { lowest = false } = {}) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  useEffect(() => {
    if (!enabled) return undefined;
    const entry = (...heard) => latest.current(...heard);
    handlers.splice(lowest ? 0 : handlers.length, 0, entry);
    return () => handlers.splice(handlers.indexOf(entry), 1);
  }, [enabled, lowest]);
}
