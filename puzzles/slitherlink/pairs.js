import { EITHER, NO, YES } from '../../engine/board.js';

/** What may be known of a pair of open sides: that it holds exactly one line, both or neither, or at most one. */
export const ONE = 0;
export const EVEN = 1;
export const AT_MOST_ONE = 2;

/** What that tells a number, as the key of its sentence, or null. */
export function outcomeOf(board, cell, claim) {
  const needs = board.needs(cell);
  const others = board.openSides[cell] - 2;
  if (claim === EVEN) return needs === 1 ? 'neither' : needs > others ? 'both' : null;
  if (others === 0) return null;
  if (needs === others + 1) return claim === ONE ? 'restAfterOne' : 'restAfterMost';
  return needs === 1 && claim === ONE ? 'filled' : null;
}

/** Concludes what a claim about two of a number's open sides tells it. */
export function concludeFromPair(board, cell, first, second, claim) {
  const outcome = outcomeOf(board, cell, claim);
  if (outcome === null) return false;
  const mask = outcome === 'neither' || outcome === 'filled' ? NO : YES;
  for (let i = cell * 4; i < cell * 4 + 4; i++) {
    const side = board.sidesOf[i];
    const isOfPair = side === first || side === second;
    if (board.slots[side] === EITHER && isOfPair === (claim === EVEN)) board.conclude(side, mask);
  }
  return true;
}

/** A number as the evidence of a stop. */
export const tellNumber = (board, cell, values) => ({
  values: { clue: board.clues[cell], needs: board.needs(cell), count: board.openSides[cell] - 2, ...values },
  clues: [cell],
  premises: board.sides(cell),
});
