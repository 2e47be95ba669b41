import { unique } from '../../engine/lists.js';
import { typeById } from '../../puzzles/index.js';
import { cellsBeforeTry } from '../trial.js';
import { undoWrongMarks } from './wrongMarks.js';

/**
 * One hint buys the way to the next real mark.
 * @typedef {object} Payment A game's `paid`.
 * @property {number[]} told The spots whose marks hints have given. These are never charged for again.
 * @property {number[]} awaited The last payment is spent while one of these spots holds its right mark.
 */

function unsolvedSpots(puzzle, marks) {
  const { input } = typeById(puzzle.type);
  return input
    .solutionMarks(puzzle)
    .flatMap((mark, spot) => ([0, input.helperMark, marks[spot]].includes(mark) ? [] : [spot]));
}

/** A payment that any new real mark spends. */
export const openPayment = (puzzle, marks) => ({ told: [], awaited: unsolvedSpots(puzzle, marks) });

/** Whether the last payment has yet to bring its mark. A tried mark does not count, or this would tell if it is right. */
export function hasCredit({ puzzle, cells, paid }) {
  if (!paid) return false;
  const solution = typeById(puzzle.type).input.solutionMarks(puzzle);
  const { marks } = cellsBeforeTry(cells);
  return paid.awaited.every((spot) => marks[spot] !== solution[spot]);
}

const wasTold = ({ paid }, hint) => hint.realSpots.some((spot) => paid?.told.includes(spot));

export const isFree = (game, hint) => hasCredit(game) || wasTold(game, hint);

/** The game's payment once a hint has been shown. */
export function paymentAfter(game, hint) {
  const { puzzle, cells, paid } = game;
  const { realSpots } = hint;
  const told = unique([...(paid?.told ?? []), ...realSpots]);
  if (hasCredit(game)) return { told, awaited: unique([...paid.awaited, ...realSpots]) };
  if (wasTold(game, hint)) return paid;
  if (realSpots.length > 0) return { told, awaited: realSpots };
  // A right mark that comes back by undoing a wrong one is not new.
  const undone = unsolvedSpots(puzzle, undoWrongMarks(game).cells.marks);
  return { told, awaited: unsolvedSpots(puzzle, cells.marks).filter((spot) => undone.includes(spot)) };
}
