export const LONG_PRESS_MS = 400;

/**
 * Turns the fingers on a board into one stroke or one pinch. `board` has `begin(point, other)`, `extend(point)`,
 * `hold()`, `lift()`, `cancel()`, `beginPinch(fingers)` and `pinch(fingers)`. Points are in the window's pixels.
 */
export function trackTouches(board) {
  const fingers = new Map();
  let doing = null;
  let holdTimer;

  const firstTwo = () => [...fingers.values()].slice(0, 2);

  function stopStroke(how) {
    clearTimeout(holdTimer);
    const wasStroke = doing === 'stroke';
    doing = null;
    if (wasStroke) board[how]();
  }

  function move(touches) {
    for (const { id, x, y } of touches) if (fingers.has(id)) fingers.set(id, { x, y });
    if (doing === 'stroke') board.extend(firstTwo()[0]);
    else if (doing === 'pinch' && fingers.size > 1) board.pinch(firstTwo());
  }

  return {
    /** Takes all the fingers that are down, so that one whose lift was never reported is forgotten. */
    down(touches) {
      fingers.clear();
      for (const { id, x, y } of touches) fingers.set(id, { x, y });
      stopStroke('cancel');
      doing = fingers.size === 1 ? 'stroke' : 'pinch';
      if (doing === 'pinch') return board.beginPinch(firstTwo());
      board.begin(firstTwo()[0], false);
      holdTimer = setTimeout(board.hold, LONG_PRESS_MS);
    },
    /** The stroke that has just begun is the right mouse button's. */
    rightClick() {
      clearTimeout(holdTimer);
      if (doing === 'stroke') board.begin(firstTwo()[0], true);
    },
    move,
    up(touches) {
      move(touches);
      for (const { id } of touches) fingers.delete(id);
      if (doing === 'stroke' && fingers.size === 0) stopStroke('lift');
      else if (fingers.size > 1) board.beginPinch(firstTwo());
    },
    cancel() {
      fingers.clear();
      stopStroke('cancel');
    },
  };
}
