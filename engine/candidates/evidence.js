import { bitCount, bitIndexes, highestBitIndex, lowestBitIndex } from '../bits.js';
import { greatest, unique } from '../lists.js';
import { STRIDE } from './board.js';

/**
 * @typedef {object} Pattern What a hint draws besides its facts, through the look's `drawPattern`.
 * @property {[cell: number, digit: number][]} [spots] Circled candidates.
 * @property {number[][]} [ends] The spots at a chain's two ends, which are filled in.
 * @property {[cell: number, letter: string][]} [letters] The names by which the sentence calls cells.
 * @property {{cell: number, kept: number, struck: number}[]} [targets] Target cells that show more than what they lose.
 * @property {[cell: number, digits: number][]} [notes] Plain candidates.
 * @property {[cell: number, digits: number][]} [struck] Candidates that a case rules out.
 * @property {[cell: number, digit: number][]} [supposed] Digits that a case puts in.
 * @property {[from: number, to: number][]} [arrows] From a supposed digit to a cell that it rules out.
 * @property {number[][]} [frames] Groups of cells with a line round them.
 * @property {{from: number[], to: number[], strong: boolean}[]} [links] Between spots.
 * @property {[from: number, to: number][]} [beams] From a written digit to an empty cell that it rules out.
 * @property {[from: number, to: number][]} [sightLines] From a written digit to a cell that is too near to repeat it.
 * @property {number[]} [crosses] Empty cells that are ruled out, where beams would bury the pattern.
 */

export function drawingOf({ type, grid, highest }, pattern) {
  return (sketch) => type.look.drawPattern(sketch, { grid, highest }, pattern);
}

/** The cells of a unit whose bits are set in `positions`. */
export const cellsAt = (board, unit, positions) => board.units[unit].cells.filter((_, i) => (positions >> i) & 1);

export const placesOf = (board, unit, digit) => cellsAt(board, unit, board.places()[unit * STRIDE + digit]);

/** The digits that the pending step strikes. */
export function struckDigits({ pendingMasks, pendingCount }) {
  return bitIndexes(pendingMasks.slice(0, pendingCount).reduce((digits, mask) => digits | ~mask, 0));
}

/** The pending step's cells, for a pattern that also shows the candidates that they keep. */
export function targetsOf({ pendingSlots, pendingMasks, pendingCount, slots }) {
  const masks = new Map();
  for (let i = 0; i < pendingCount; i++)
    masks.set(pendingSlots[i], (masks.get(pendingSlots[i]) ?? ~0) & pendingMasks[i]);
  return [...masks].map(([cell, mask]) => ({ cell, kept: slots[cell] & mask, struck: slots[cell] & ~mask }));
}

/** The premise that a cell holds one of its candidates. */
export const candidatesFact = (board, cell) => [cell, board.slots[cell]];

/** The premises that a digit fits nowhere in a unit but where it is a candidate. */
export const confinedFacts = (board, unit, digit) =>
  board.units[unit].cells
    .filter((cell) => ((board.slots[cell] >> digit) & 1) === 0)
    .map((cell) => [cell, ~(1 << digit)]);

/** The empty cells of a unit that cannot hold a digit. */
export const barredCells = (board, unit, digit) =>
  board.units[unit].cells.filter((cell) => !board.isDecided(cell) && ((board.slots[cell] >> digit) & 1) === 0);

const isOnBoard = (board, cell) => board.marks === null || board.marks[cell] !== 0 || board.givenAt(cell) > 0;

/**
 * Why none of `cells` holds any of `digits`: it is full, one of as few written digits as possible sees it, or an earlier
 * step struck the candidate. `focus` leaves out the full cells, which speak for themselves.
 */
export function reasonsAgainst(board, cells, digits) {
  const reasons = { premises: [], focus: [], beams: [], struckEarlier: false };
  const cite = (fact) => {
    reasons.premises.push(fact);
    reasons.focus.push(fact[0]);
  };
  for (const digit of bitIndexes(digits)) {
    const bit = 1 << digit;
    const blockersOf = (cell) => board.peersOf(cell, digit).filter((peer) => board.slots[peer] === bit);
    // A cell that only a what-if has filled still looks empty, so it is crossed out if a digit on the board sees it.
    const looksFull = (cell) =>
      board.isDecided(cell) && (isOnBoard(board, cell) || !blockersOf(cell).some((peer) => isOnBoard(board, peer)));
    for (const cell of cells.filter(looksFull)) reasons.premises.push([cell, ~bit]);
    let left = cells.filter((cell) => !looksFull(cell) && (board.digitsOf(cell) & bit) !== 0);
    let blockers = unique(left.flatMap(blockersOf));
    const seenBy = (blocker) => left.filter((cell) => board.sees(blocker, cell, digit));
    while (blockers.length > 0) {
      const blocker = greatest(blockers, (other) => seenBy(other).length);
      const seen = seenBy(blocker);
      cite([blocker, bit]);
      for (const cell of seen) reasons.beams.push([blocker, cell]);
      left = left.filter((cell) => !seen.includes(cell));
      blockers = blockers.filter((other) => seenBy(other).length > 0);
    }
    for (const cell of left) cite([cell, ~bit]);
    if (left.length > 0) reasons.struckEarlier = true;
  }
  return reasons;
}

/** For a sentence: which of the written digits in `premises` share a unit with the cell, and which are only near it. */
export function digitsSeenFrom(board, cell, premises) {
  const written = premises.filter(([slot]) => slot !== cell);
  const digitsIf = (isShared) =>
    written
      .filter(([slot]) => board.sharedUnit(cell, slot, -1) >= 0 === isShared)
      .map(([, bit]) => lowestBitIndex(bit));
  const [shared, near] = [true, false].map(digitsIf);
  const seen = [
    ['none', 'near'],
    ['shared', 'both'],
  ][Math.sign(shared.length)][Math.sign(near.length)];
  return { shared, near, seen, highest: highestBitIndex(board.digitsOf(cell)) };
}

/** From each written digit in `premises` that is only near the cell. */
export const sightLinesTo = (board, cell, premises) =>
  premises.filter(([slot]) => slot !== cell && board.sharedUnit(cell, slot, -1) < 0).map(([slot]) => [slot, cell]);

// More digits than this in one cell are too small to read.
const MOST_DRAWN = 4;

/** Why a cell holds one of `kept`: written digits (`premises`) and those struck before, which are `drawn` if there is room. */
export function whyOnly(board, cell, kept) {
  const reasons = reasonsAgainst(board, [cell], board.digitsOf(cell) & ~kept).premises;
  const premises = reasons.filter(([slot]) => slot !== cell);
  const lost = reasons.reduce((digits, [slot, mask]) => (slot === cell ? digits | ~mask : digits), 0);
  const key = `cell${premises.length > 0 ? 'Seen' : ''}${lost !== 0 ? 'Struck' : ''}`;
  const values = { ...digitsSeenFrom(board, cell, premises), struck: bitIndexes(lost) };
  const sightLines = sightLinesTo(board, cell, premises);
  return { premises, values, sightLines, drawn: bitCount(lost | kept) <= MOST_DRAWN ? lost : 0, key };
}

/** The evidence that, in a unit, `digits` fit only in `kept`. */
export function confinement(board, unit, digits, kept) {
  const { cells, area } = board.units[unit];
  const others = cells.filter((cell) => !kept.includes(cell));
  const { premises, ...reasons } = reasonsAgainst(board, others, digits);
  const why = board.explainRequired(unit, digits);
  return { ...reasons, premises: [...premises, ...why.premises], clues: why.clues, area, home: area };
}

/** The evidence and picture of "in this unit the digit fits only in the circled cells". */
export function explainPlaces(board, unit, digit) {
  const places = placesOf(board, unit, digit);
  const { beams, ...evidence } = confinement(board, unit, 1 << digit, places);
  const spots = places.map((cell) => [cell, digit]);
  // An outline would make a struck candidate look like one of the written digits.
  const [focus, struck] = [true, false].map((is) => evidence.focus.filter((cell) => board.isDecided(cell) === is));
  const draw = drawingOf(board, { beams, spots, struck: struck.map((cell) => [cell, 1 << digit]) });
  return { ...evidence, focus, isCrossed: beams.length > 0, values: { digit }, draw };
}
