import { useRef } from 'react';
import { takeFocus } from '../../components/board/takeFocus.js';
import { useActions } from '../../hooks/useActions.js';
import { stopAfter } from '../../play/hints/reading.js';
import { ACTIONS, DIRECTIONS, SHORTCUTS } from '../../play/input/actions.js';
import { nodeToward } from '../../play/input/hand.js';

const AT_THE_BOARD = { keyed: true, inGrid: true };

const steers = (action) => action === 'select' || DIRECTIONS.includes(action);

/** Up and Down scroll the words while there are more. A keyboard turns the pages, and a D-pad moves between the buttons. */
function inHint(session, words, action, source) {
  const { reading } = session.getState();
  if (action === 'up' || action === 'down') return Boolean(words?.scrollOn(action));
  if (source !== 'keyboard') return false;
  const stop = stopAfter(reading, action === 'left' ? -1 : 1);
  if (stop) session.turnTo(stop);
  else if (action === 'select') session.applyHint();
  return true;
}

/** A D-pad leaves the grid by its border, unless it is held down or in the middle of something. */
export function staysInGrid({ view, hand }, direction) {
  return Boolean(hand.picker || hand.pen) || hand.anchor !== null || nodeToward(view, hand, direction) >= 0;
}

/**
 * Routes the actions of the keyboard, the controller and the remote. `toolsRef` is where Back takes the focus.
 * Returns the ref for the hint's words.
 */
export function useKeys(session, commands, toolsRef, enabled) {
  const wordsRef = useRef(null);

  function back(source) {
    const { reading, inGrid, keyed, paused, result } = session.getState();
    // Android takes a stroke from near the screen's edge for its back gesture.
    if (source === 'system' && session.strokes.wasJustInterrupted()) return true;
    if (reading) return session.closeHint();
    if (session.press('back')) return true;
    const hasDPad = source === 'gamepad' || source === 'remote' || (source === 'system' && keyed);
    if (!hasDPad || !inGrid || paused || result) return commands.leave();
    session.setState({ inGrid: false });
    return takeFocus(toolsRef.current);
  }

  useActions((action, source, how) => {
    const state = session.getState();
    session.clock.noteInput();
    if (state.sheet && !SHORTCUTS.includes(action)) return false;
    if (action === 'back') return back(source);
    if (!state.keyed) session.setState({ keyed: true });
    if (action in commands && action in ACTIONS) return void commands[action]();
    // Keep and Discard come with the Tools button, which a practice board lacks.
    if (action === 'try' && !commands.tools) return false;
    // A key meant for the board must not skip the result.
    if (state.celebrating) return true;
    if (state.reading && steers(action)) return inHint(session, wordsRef.current, action, source);
    if (source !== 'keyboard' && steers(action)) {
      if (!state.inGrid || (action !== 'select' && !how.repeated && !staysInGrid(state, action))) return false;
    }
    return session.press(action, { ...how, typedAt: performance.now() }, state.reading ? {} : AT_THE_BOARD);
  }, enabled);
  return wordsRef;
}
