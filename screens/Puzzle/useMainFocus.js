import { useEffect, useRef } from 'react';
import { takeFocus } from '../../components/board/takeFocus.js';

/** A ref for the control that takes the focus from a player who is using keys: when it appears, and when `moment` changes. */
export function useMainFocus(session, moment) {
  const ref = useRef(null);
  useEffect(() => {
    if (session.getState().keyed) takeFocus(ref.current);
  }, [session, moment]);
  return ref;
}
