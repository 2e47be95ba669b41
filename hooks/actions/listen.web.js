import { actionOfButton, actionOfKey, repeats } from '../../play/input/actions.js';
import { dispatchAction } from './stack.js';

const WHILE_TYPING = ['back', 'up', 'down'];
const PRESSED_BY_THE_BROWSER = 'button, a, [role="button"], [role="radio"], [role="switch"], [role="tab"]';
const FIRST_REPEAT_MS = 400;
const NEXT_REPEAT_MS = 110;
const STICK_TILT = 0.6;

function onKeyDown(event) {
  const { code = '', key: character, shiftKey, ctrlKey, metaKey, altKey, target } = event;
  const found = actionOfKey({ code, character, shiftKey, ctrlKey, metaKey, altKey });
  if (!found || (target.matches?.('input, textarea') && !WHILE_TYPING.includes(found.action))) return;
  if (found.action === 'select' && target.matches?.(PRESSED_BY_THE_BROWSER)) return;
  if (event.repeat && !repeats(found.action)) return;
  if (dispatchAction(found.action, 'keyboard', { shift: found.shift, repeated: event.repeat })) event.preventDefault();
}

function actionsHeldOn({ buttons, axes: [x, y] }) {
  const tilts = { left: -x, right: x, up: -y, down: y };
  return [
    ...buttons.map((button, index) => button.pressed && actionOfButton(index)),
    ...Object.keys(tilts).filter((direction) => tilts[direction] > STICK_TILT),
  ].filter(Boolean);
}

// Each held action, with the time at which it repeats.
let held = new Map();
let frame;

function pollGamepads(now) {
  const pads = [...navigator.getGamepads()].filter(Boolean);
  const before = held;
  held = new Map(pads.flatMap(actionsHeldOn).map((action) => [action, before.get(action)]));
  if (pads.length > 0) frame = requestAnimationFrame(pollGamepads);
  for (const [action, due] of held) {
    if (due !== undefined && (now < due || !repeats(action))) continue;
    held.set(action, now + (due === undefined ? FIRST_REPEAT_MS : NEXT_REPEAT_MS));
    dispatchAction(action, 'gamepad', { repeated: due !== undefined });
  }
}

/** Starts listening to the keyboard and to game controllers. */
export function listen() {
  addEventListener('keydown', onKeyDown, true);
  addEventListener('gamepadconnected', () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(pollGamepads);
  });
}
