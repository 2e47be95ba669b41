import { bitIndexes } from '../bits.js';
import { agree, asStop, given } from '../walk.js';
import { drawingOf, explainPlaces, whyOnly } from './evidence.js';
import { KIND_NAMES } from './layout.js';

/** A hint is often read without notes, so its walk first shows where the candidates that it uses come from. */

/** @typedef {Map<number, number>} Absences By empty cell, the digits that a proof needs it to lack and that no written digit rules out. */

/** @returns {Absences} */
function absencesIn(board, premises) {
  const absences = new Map();
  for (const premise of premises) {
    const [cell, mask] = typeof premise === 'number' ? [premise, board.slots[premise]] : premise;
    const digits = board.unseenDigitsAt(cell) & ~mask;
    if (digits !== 0) absences.set(cell, (absences.get(cell) ?? 0) | digits);
  }
  return absences;
}

/** What the player's notes already lack is shown by those notes, uncovered. The rest was struck on the hint's earlier pages. */
function stopsOfStruck(board, targets, notes) {
  const partOf = (digitsOf) =>
    targets
      .map((target) => ({ ...target, struck: target.struck & digitsOf(notes[target.cell] || ~0) }))
      .filter(({ struck }) => struck !== 0);
  const stopsOf = (key, part, draw) => {
    const values = { count: part.length, struck: bitIndexes(part.reduce((all, { struck }) => all | struck, 0)) };
    return part.length > 0 ? [given(key, { values, at: part.map(({ cell }) => board.grid.placeOf(cell)), draw })] : [];
  };
  const onPages = partOf((noted) => noted);
  const inNotes = partOf((noted) => ~noted);
  return [...stopsOf('noted', inNotes), ...stopsOf('earlier', onPages, drawingOf(board, { targets: onPages }))];
}

/** The stops that show why empty cells lack what `premises` say that they lack: first by the clues, and then by earlier steps. */
export function groundsOf(board, premises) {
  const absences = absencesIn(board, premises);
  const isShownWhole = (cell) =>
    premises.some((premise) => premise === cell || (premise[0] === cell && premise[1] > 0));
  const targets = [...absences]
    .map(([cell, digits]) => ({
      cell,
      kept: isShownWhole(cell) ? board.candidatesAt(cell) : 0,
      struck: digits & board.candidatesByRules(cell),
    }))
    .filter(({ struck }) => struck !== 0);
  const forNotes = (notes) => stopsOfStruck(board, targets, notes);
  return [...board.walkAbsences(absences), ...forNotes([]).map((stop) => ({ ...stop, forNotes }))];
}

/** The stop that shows where a unit can put a digit. */
export function placesStop(board, unit, digit) {
  const { values, isCrossed, struckEarlier, ...evidence } = explainPlaces(board, unit, digit);
  const kind = KIND_NAMES[board.units[unit].kind];
  const key = isCrossed ? 'placesCrossed' : `places.${kind}`;
  return given(struckEarlier ? `${isCrossed ? key : 'places'}Struck` : key, {
    ...evidence,
    values: { ...values, type: board.type.id, kind },
  });
}

/** The stop that shows which written digits leave a cell its candidates, if any do. */
export function candidatesStops(board, cell) {
  const kept = board.candidatesAt(cell);
  const { premises, values, sightLines, drawn, key } = whyOnly(board, cell, kept);
  if (premises.length === 0) return [];
  const stop = given(`candidates.${key}`, {
    premises,
    values: { ...values, digits: bitIndexes(kept) },
    at: [board.placeOfSlot(cell)],
    draw: drawingOf(board, { targets: [{ cell, kept, struck: drawn }], sightLines }),
  });
  return [stop];
}

/** The last stop of a walk whose argument is one paragraph: the step's own sentence and picture. */
export const restated = (technique, { key = 'text', values = {}, clues = [], area = [], ...told }) =>
  asStop('agree', { ...told, technique, key, values, clues, area, conclusions: [] });

/** The last stop of a walk, with the step's conclusions and a sentence that names what they strike. */
export const struckOut = (key, struck, fields) => agree(key, { values: { struck, count: struck.length }, ...fields });

/** Gives a technique that has no cases a walk whenever its candidates need showing. `more(board, premises)` adds stops to it. */
export const withGrounds = (technique, more = () => []) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    const walk = () => {
      const grounds = [...groundsOf(board, told.premises), ...more(board, told.premises)];
      return grounds.length > 0 ? [...grounds, restated(technique.id, told)] : [];
    };
    return { ...told, walk };
  },
});
