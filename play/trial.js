import { LAYERS, MARKS, play, TRIAL, withEdits } from './game.js';

/**
 * A try: what the player writes until they keep it or discard it. Its layer starts with a head, and then has an entry for
 * each place of each other layer, in their order: 0, or 1 + what the place held before the try.
 */

const HEAD = 0;
// The head is 0 outside a try, then BEGUN, then FIRST_MARK + the spot that was marked first.
const BEGUN = 1;
const FIRST_MARK = 2;

export const isTrying = ({ trial }) => trial[HEAD] !== 0;

const entryOf = (cells, layer, index) =>
  LAYERS.slice(0, layer).reduce((entry, name) => entry + cells[name].length, 1 + index);

/** The `[layer, index]` that an entry after the head stands for. */
export function placeOfEntry(cells, entry) {
  let [layer, index] = [0, entry - 1];
  while (index >= cells[LAYERS[layer]].length) index -= cells[LAYERS[layer++]].length;
  return [layer, index];
}

/** Whether the try has changed a spot's mark. */
export function isTried(cells, spot) {
  const entry = cells.trial[entryOf(cells, MARKS, spot)];
  return entry !== 0 && entry - 1 !== cells.marks[spot];
}

/** The spot of the mark that the try supposes, or -1. */
export function firstTried(cells) {
  const spot = cells.trial[HEAD] - FIRST_MARK;
  return spot >= 0 && cells.marks[spot] !== 0 && isTried(cells, spot) ? spot : -1;
}

/** The edits, with what a try must remember of them. */
export function withTryNoted(cells, edits) {
  if (!isTrying(cells)) return edits;
  const changes = edits.filter(([layer, index, value]) => cells[LAYERS[layer]][index] !== value);
  const entries = changes.map(([layer, index]) => {
    const entry = entryOf(cells, layer, index);
    return [TRIAL, entry, cells.trial[entry] || cells[LAYERS[layer]][index] + 1];
  });
  const noted = [...edits, ...entries];
  const mark = changes.find(([layer, , value]) => layer === MARKS && value !== 0);
  return mark && firstTried(withEdits(cells, noted)) < 0 ? [...noted, [TRIAL, HEAD, FIRST_MARK + mark[1]]] : noted;
}

const forgetting = ({ trial }) => trial.flatMap((value, entry) => (value === 0 ? [] : [[TRIAL, entry, 0]]));

const discarding = (cells) => [
  ...cells.trial.flatMap((value, entry) =>
    value === 0 || entry === HEAD ? [] : [[...placeOfEntry(cells, entry), value - 1]],
  ),
  ...forgetting(cells),
];

export const cellsBeforeTry = (cells) => (isTrying(cells) ? withEdits(cells, discarding(cells)) : cells);

export const beginTry = (game) => (isTrying(game.cells) ? game : play(game, [[TRIAL, HEAD, BEGUN]]));

export const keepTry = (game) => play(game, forgetting(game.cells));

/** Outside a try it gives the same game, so this is also all that the player can be said to know. */
export const discardTry = (game) => play(game, discarding(game.cells));

/** What a move's changes do to a try: 'begun', 'kept', 'discarded' or nothing. */
export function turnOfTry(changes) {
  const [, , before, after] = changes.find(([layer, index]) => layer === TRIAL && index === HEAD) ?? [];
  if (before === 0) return 'begun';
  if (after !== 0) return null;
  return changes.every(([layer]) => layer === TRIAL) ? 'kept' : 'discarded';
}
