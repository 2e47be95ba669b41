import { DIRECTIONS } from '../../play/input/actions.js';
import { nearestToward } from './nearestToward.js';

const CONTROLS = ':is(button, input, [tabindex="0"]):not([disabled], [role="none"], [aria-hidden="true"] *)';
const PRESSED_BY_SPACE = '[role="radio"], [role="switch"], [role="tab"]';
const SCROLL_SHARES = { up: -0.7, down: 0.7 };
// Less than a line of text is only the list's padding.
const SLIGHT_SCROLL = 24;

let pointing = false;
let visited = [];

addEventListener('pointerdown', () => (pointing = true), true);
addEventListener('keydown', () => (pointing = false), true);
addEventListener('focusin', ({ target }) => {
  visited = [...visited.filter((control) => control !== target && control.isConnected), target];
});
// React Native Web lets Space press buttons only.
addEventListener('keydown', (event) => {
  if (event.key !== ' ' || event.defaultPrevented || !event.target.matches(PRESSED_BY_SPACE)) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
});

/** A tap or click also takes the focus, and should leave no ring. */
export const isFocusVisible = () => !pointing;

/** Props for the control that takes the focus when its screen opens. */
export const FIRST_FOCUS = { dataSet: { firstFocus: true } };

function controlsInReach() {
  const scope = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  return [...scope.querySelectorAll(CONTROLS)].filter((control) => control.getClientRects().length > 0);
}

function scrollerOf(element) {
  const parent = element.parentElement;
  return !parent || getComputedStyle(parent).overflowY === 'auto' ? parent : scrollerOf(parent);
}

function isInView(control) {
  const window = scrollerOf(control)?.getBoundingClientRect();
  const box = control.getBoundingClientRect();
  return !window || (box.bottom > window.top && box.top < window.bottom);
}

function isInLongList(element) {
  const scroller = scrollerOf(element);
  return Boolean(scroller) && (scroller.scrollHeight > scroller.clientHeight || isInLongList(scroller));
}

function focus(control) {
  control?.focus({ preventScroll: true });
  // A browser also scrolls boxes that only clip, which would shift a sheet.
  if (control && isInLongList(control)) control.scrollIntoView({ block: 'nearest' });
}

/** Shows more of what lies past a list's first or last control. False when there is no more. */
function scrollOn(scroller, direction) {
  if (!scroller) return false;
  const before = scroller.scrollTop;
  scroller.scrollTop += (SCROLL_SHARES[direction] ?? 0) * scroller.clientHeight;
  return Math.abs(scroller.scrollTop - before) > SLIGHT_SCROLL;
}

function focusLastOrFirst(controls) {
  const last = visited.findLast((control) => controls.includes(control));
  focus(last ?? controls.find((control) => control.dataset.firstFocus) ?? controls[0]);
}

/** Moves the focus up, down, left or right: within the list that it is in, and then out of it. */
function moveFocus(direction) {
  const from = document.activeElement;
  pointing = false;
  const controls = controlsInReach();
  if (from === document.body || from.getClientRects().length === 0) {
    focusLastOrFirst(controls);
    return true;
  }
  const nearest = (among) =>
    among[
      nearestToward(
        direction,
        from.getBoundingClientRect(),
        among.map((control) => control.getBoundingClientRect()),
      )
    ];
  const scroller = scrollerOf(from);
  const inList = nearest(controls.filter((control) => scroller?.contains(control)));
  if (inList) focus(inList);
  else if (!scrollOn(scroller, direction)) focus(nearest(controls.filter(isInView)));
  return true;
}

function pressFocused() {
  pointing = false;
  const controls = controlsInReach();
  if (controls.includes(document.activeElement)) document.activeElement.click();
  else focusLastOrFirst(controls);
  return true;
}

/** Answers the directions and Select. Returns false for any other action. */
export function steerFocus(action) {
  if (action === 'select') return pressFocused();
  return DIRECTIONS.includes(action) && moveFocus(action);
}

/** After a change of screen, puts the focus back where it last was on this one, or on its main action. */
export function recoverFocus() {
  if (!pointing && (document.activeElement === document.body || document.activeElement.getClientRects().length === 0)) {
    focusLastOrFirst(controlsInReach());
  }
}
