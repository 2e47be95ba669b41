import { times } from '../../engine/lists.js';

/**
 * Everything that a keyboard, a game controller or a TV remote can ask for.
 * `keys` are characters or key names. `button` is a controller's button: its place in the web's standard layout, and
 * its name on Android. `remote` lists a TV's events. Its Select comes from the grid, and its Back from the system.
 */
export const ACTIONS = {
  up: { keys: ['ArrowUp'], button: [12], remote: ['up', 'swipeUp'] },
  right: { keys: ['ArrowRight'], button: [15], remote: ['right', 'swipeRight'] },
  down: { keys: ['ArrowDown'], button: [13], remote: ['down', 'swipeDown'] },
  left: { keys: ['ArrowLeft'], button: [14], remote: ['left', 'swipeLeft'] },
  select: { keys: ['Space', 'Enter'], button: [0, 'ButtonA'] },
  back: { keys: ['Escape'], button: [1, 'ButtonB'] },
  other: { keys: ['X'], button: [2, 'ButtonX'] },
  tool: { keys: ['N'], button: [10, 'ButtonThumbL'] },
  erase: { keys: ['Backspace', 'Delete'], button: [6, 'ButtonL2'] },
  undo: { keys: ['Z', 'Ctrl+Z'], button: [4, 'ButtonL1'], remote: ['rewind'] },
  redo: { keys: ['Y', 'Ctrl+Y', 'Ctrl+Shift+Z'], button: [5, 'ButtonR1'], remote: ['fastForward'] },
  restart: { keys: ['R'] },
  tools: { keys: ['O'], button: [7, 'ButtonR2'] },
  fill: { keys: ['F'] },
  deselect: { keys: ['V'] },
  pencil: { keys: ['W'] },
  tint: { keys: ['C'] },
  try: { keys: ['A'] },
  keep: { keys: ['K'] },
  discard: { keys: ['D'] },
  hint: { keys: ['H'], button: [3, 'ButtonY'] },
  pause: { keys: ['P'], button: [9, 'ButtonStart'], remote: ['playPause'] },
  timer: { keys: ['T'] },
  guide: { keys: ['G', '?', 'F1'], button: [8, 'ButtonSelect'] },
  settings: { keys: ['S', ','] },
  leave: { keys: ['Q'] },
  ...Object.fromEntries(times(10, (digit) => [`digit${digit}`, { keys: [String(digit)] }])),
};

/** The actions that lead to another screen. They work everywhere, sheets included. */
export const SHORTCUTS = ['guide', 'settings', 'leave'];

/** In the order of the engine's directions. */
export const DIRECTIONS = ['up', 'right', 'down', 'left'];

const lookupBy = (field) =>
  new Map(Object.entries(ACTIONS).flatMap(([action, entry]) => (entry[field] ?? []).map((name) => [name, action])));
const BY_KEY = lookupBy('keys');
const BY_BUTTON = lookupBy('button');
const BY_REMOTE = lookupBy('remote');

export const actionOfButton = (button) => BY_BUTTON.get(button);

export const actionOfRemote = (eventType) => BY_REMOTE.get(eventType);

/** The digit of an action such as `digit7`, or null. */
export const digitOf = (action) => (action.startsWith('digit') ? Number(action.slice(-1)) : null);

/** Whether holding the key or button down repeats the action. */
export const repeats = (action) => DIRECTIONS.includes(action) || action === 'undo' || action === 'redo';

/**
 * Letters go by the character typed, so that they follow the layout. The digit row, and layouts with no Latin letters,
 * go by the key's position (`code`). Shift does not count where the layout needs it to type a digit.
 * @returns {{action: string, shift: boolean} | null}
 */
export function actionOfKey({ code, character, shiftKey, ctrlKey, metaKey, altKey }) {
  if (altKey) return null;
  // A phone gives a key that has no name as its number, and Android's Back is 4.
  const position = code.replace(/^(Key|Digit|Numpad(?=Enter)|\d+$)/, '');
  const typed = /^[!-~]$/.test(character) ? character.toUpperCase() : null;
  const name = code.startsWith('Digit') ? position : (typed ?? (BY_KEY.has(character) ? character : position));
  const action = BY_KEY.get(ctrlKey || metaKey ? `Ctrl+${shiftKey ? 'Shift+' : ''}${name}` : name);
  return action ? { action, shift: Boolean(shiftKey) && !/\d/.test(typed) } : null;
}
