import { bitIndexes } from '../bits.js';
import { agree, asStop, given } from '../walk.js';
import { drawingOf, explainPlaces } from './evidence.js';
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
  const earlier = given('earlier', {
    values: { count: targets.length, struck: bitIndexes(targets[0]?.struck ?? 0) },
    at: targets.map(({ cell }) => board.placeOfSlot(cell)),
    draw: drawingOf(board, { targets }),
  });
  return [...board.walkAbsences(absences), ...(targets.length > 0 ? [earlier] : [])];
}

/** The stop that shows where a unit can put a digit. */
export function placesStop(board, unit, digit) {
  const { values, isCrossed, ...evidence } = explainPlaces(board, unit, digit);
  const kind = KIND_NAMES[board.units[unit].kind];
  return given(isCrossed ? 'placesCrossed' : `places.${kind}`, {
    ...evidence,
    values: { ...values, type: board.type.id, kind },
  });
}

/** The last stop of a walk whose argument is one paragraph: the step's own sentence and picture. */
export const restated = (technique, { key = 'text', values = {}, clues = [], area = [], ...told }) =>
  asStop('agree', { ...told, technique, key, values, clues, area, conclusions: [] });

/** The last stop of a walk, with the step's conclusions and a sentence that names what they strike. */
export const struckOut = (key, struck, fields) => agree(key, { values: { struck, count: struck.length }, ...fields });

/** Gives a technique that has no cases a walk whenever its candidates need showing. */
export const withGrounds = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    const walk = () => {
      const grounds = groundsOf(board, told.premises);
      return grounds.length > 0 ? [...grounds, restated(technique.id, told)] : [];
    };
    return { ...told, walk };
  },
});
