import { NO } from '../../engine/board.js';
import { explainPending } from '../../engine/steps.js';
import { distanceBetween, isSamePlace, uniquePlaces } from '../../puzzles/common/places.js';

/**
 * @typedef {object} Flag A broken rule, or something left to do. Its sentence is `mistakes.<technique>.<key>` with `values`.
 * @property {import('../../engine/grid.js').Place[]} places What is at fault.
 * @property {import('../../engine/grid.js').Place[]} context What shows why, and may well be right.
 * @property {boolean} [isCalm] It says why a board is not solved yet, and raises no alarm.
 */

// What follows from a mistake this near, in cells, is left out.
const KNOCK_ON_REACH = 2.5;

/** Where a step's or a broken rule's marks and clues lie. */
export const evidenceOf = (board, { premises, clues }) => [
  ...premises.map(([slot]) => board.placeOfSlot(slot)),
  ...clues.map((clue) => board.placeOfClue(clue)),
];

/** Unless a type says otherwise, the clues and the real marks are at fault, and dots and crosses are context. */
function blameMarks(board, broken) {
  const isReal = ([, mask]) => board.type.input.helperMark !== NO || mask !== NO;
  const places = evidenceOf(board, { ...broken, premises: broken.premises.filter(isReal) });
  return { places: places.length > 0 ? places : evidenceOf(board, broken) };
}

function flagOf(board, broken, site) {
  const blamed = (board.type.flags.blame?.[broken.technique] ?? blameMarks)(board, broken, site);
  if (!blamed) return null;
  const places = uniquePlaces(blamed.places);
  const context = uniquePlaces(blamed.context ?? evidenceOf(board, broken));
  const isInnocent = (place) => !places.some((other) => isSamePlace(place, other));
  return { ...broken, ...blamed, places, context: context.filter(isInnocent) };
}

const areNear = (first, second) =>
  first.places.some((place) => second.places.some((other) => distanceBetween(place, other) <= KNOCK_ON_REACH));

/**
 * The flags on `board`, which holds the player's marks and may have the blanks that they rule out filled in.
 * `written` holds the marks alone.
 * @returns {Flag[]}
 */
export function flagsOn(board, written) {
  const { blame = {}, impossible } = board.type.flags;
  const isShown = (rule) => !rule.hidden || rule.id in blame;
  const outright = [];
  const inferred = [];
  const isWritten = ([slot]) => board.slots[slot] === written.slots[slot];
  function note() {
    const { technique: rule, site } = board;
    const flag = isShown(rule) && flagOf(board, explainPending(board), site);
    if (flag) (!rule.hidden && flag.premises.every(isWritten) ? outright : inferred).push(flag);
    return false;
  }
  for (const stage of board.ruleStages) if (stage.techniques.some(isShown)) stage.survey(board, note);
  for (const broken of impossible?.(board) ?? []) inferred.push(flagOf(board, broken));
  return inferred.reduce(
    (flags, flag) => (flags.some((other) => areNear(flag, other)) ? flags : [...flags, flag]),
    outright,
  );
}

const nameOf = ({ technique, clues = [], places }) => JSON.stringify([technique, clues.length > 0 ? clues : places]);

/** The mistakes that are not among those `known`. A clue that is broken in the same way counts as known. */
export function freshAmong(mistakes, known) {
  const names = known.map(nameOf);
  return mistakes.filter((mistake) => !names.includes(nameOf(mistake)));
}
