export const LONG_PRESS_MS = 400;
/** A finger that has moved fewer pixels than this has only rolled. */
export const ROLL = 10;
// Fingers that land within this time of each other may be one pinch. An older one is just holding the phone.
const TOGETHER_MS = 500;

/** @typedef {{id: number, x: number, y: number, absoluteX: number, absoluteY: number}} Touch As the gesture handler reports it. */

const onScreen = ({ absoluteX, absoluteY }) => ({ x: absoluteX, y: absoluteY });
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** A finger, with where and when it landed. `from` and `point` are on the screen. */
const landed = (touch) => ({ from: onScreen(touch), point: onScreen(touch), at: performance.now() });
const hasMoved = ({ from, point }) => distance(from, point) > ROLL;

function follow(fingers, touches) {
  for (const touch of touches) if (fingers.has(touch.id)) fingers.get(touch.id).point = onScreen(touch);
}

/**
 * Turns fingers into one stroke or one pinch. `board` has `begin(point, other)`, `extend(point)`, `hold()`, `lift()`,
 * `cancel()`, `interrupt()`, `beginPinch(points)`, `pinch(points)` and `endPinch()`, with points in pixels from its corner.
 * `onBoard` takes the Touches that land on the board. `anywhere` takes all on the screen, since a pinch may have one
 * finger beside the board.
 */
export function trackTouches(board) {
  const onBoard = new Map();
  const anywhere = new Map();
  let corner;
  let stroking = null;
  let pinching = null;
  let holdTimer;

  const pointOf = ({ point }) => ({ x: point.x - corner.x, y: point.y - corner.y });

  function stop(endOfStroke) {
    clearTimeout(holdTimer);
    const ending = stroking ? endOfStroke : pinching && 'endPinch';
    [stroking, pinching] = [null, null];
    if (ending) board[ending]();
  }

  function beginPinch(pair) {
    stop('cancel');
    pinching = pair;
    board.beginPinch(pair.map(pointOf));
  }

  /** A finger beside the board that pinches with this one. One that only presses a key or rests does not. */
  const partnerOf = (finger) =>
    [...anywhere.values()].find(
      (other) =>
        distance(other.from, finger.from) > ROLL &&
        (hasMoved(other) || (hasMoved(finger) && Math.abs(other.at - finger.at) < TOGETHER_MS)),
    );

  function afterMove() {
    const [finger] = onBoard.values();
    if (pinching) return board.pinch(pinching.map(pointOf));
    const partner = finger && partnerOf(finger);
    if (partner) return beginPinch([finger, partner]);
    return stroking && board.extend(pointOf(stroking));
  }

  const moveOn = (fingers) => (touches) => {
    follow(fingers, touches);
    afterMove();
  };

  return {
    onBoard: {
      /** Also takes all the fingers that are down, so that one whose lift was never reported is forgotten. */
      down(touches, all = touches) {
        stop('cancel');
        onBoard.clear();
        for (const touch of all) onBoard.set(touch.id, landed(touch));
        const [{ x, y, absoluteX, absoluteY }] = all;
        corner = { x: absoluteX - x, y: absoluteY - y };
        // What the other fingers did before is no part of this gesture.
        for (const other of anywhere.values()) other.from = other.point;
        if (onBoard.size > 1) return beginPinch([...onBoard.values()].slice(0, 2));
        [stroking] = onBoard.values();
        board.begin(pointOf(stroking), false);
        holdTimer = setTimeout(board.hold, LONG_PRESS_MS);
      },
      move: moveOn(onBoard),
      up(touches) {
        moveOn(onBoard)(touches);
        for (const { id } of touches) onBoard.delete(id);
        stop('lift');
        if (onBoard.size > 1) beginPinch([...onBoard.values()].slice(0, 2));
      },
      cancel() {
        onBoard.clear();
        stop('interrupt');
      },
    },
    anywhere: {
      down: (touches) => touches.forEach((touch) => anywhere.set(touch.id, landed(touch))),
      move: moveOn(anywhere),
      up(touches) {
        if (touches.some(({ id }) => pinching?.includes(anywhere.get(id)))) stop();
        for (const { id } of touches) anywhere.delete(id);
      },
      cancel: () => anywhere.clear(),
    },
    /** The stroke that has just begun is the right mouse button's. */
    rightClick() {
      clearTimeout(holdTimer);
      if (stroking) board.begin(pointOf(stroking), true);
    },
  };
}
