import { Random } from '../../engine/random.js';
import { searchForPuzzle } from '../../engine/search.js';
import { tierOf } from '../../engine/solve.js';

/**
 * @typedef {object} PuzzleDef See docs/command-line.md for each type's `givens` and `solution`.
 * @property {string} id
 * @property {string} type
 * @property {'easy' | 'medium' | 'hard' | 'expert' | 'extreme'} difficulty
 * @property {'daily' | 'ladder' | 'free'} source
 * @property {string} seed
 * @property {number} width
 * @property {number} height
 * @property {object} givens
 * @property {object} solution
 * @property {number} stepCount
 */

/** A size that cannot hold the difficulty asked for. */
export class SizeError extends Error {}

const DEFAULT_ATTEMPTS = 2000;
// Free Play's size is known to hold its tier, so an unlucky seed gets far longer before it is given up.
const FREE_PLAY_PATIENCE = 100;

/** A new board that knows the puzzle's clues. */
export const boardOf = (type, { width, height, givens }) =>
  new type.Board(type, width, height).start(type.readGivens(givens, width, height));

// Building a board costs more than an easy puzzle does. A search takes the spare away, so that two never share one.
const spareBoards = new Map();

function takeBoard(type, width, height) {
  const spare = spareBoards.get(type);
  spareBoards.delete(type);
  return spare?.width === width && spare.height === height ? spare : new type.Board(type, width, height);
}

/** Generates a puzzle, yielding between solves. `size` is `[width, height]`, and Free Play's by default. */
export function* generateInSlices(type, { difficulty, seed, size }) {
  const tier = tierOf(difficulty);
  const { freePlaySizes, refuse, attempt, attempts = DEFAULT_ATTEMPTS } = type.generator;
  const [width, height] = size ?? freePlaySizes[tier - 1];
  const refusal = (reason) => new SizeError(`No ${difficulty} ${type.id} at ${width}x${height}: ${reason}.`);
  const reason = refuse(width, height, tier);
  if (reason) throw refusal(reason);

  const board = takeBoard(type, width, height);
  const random = new Random(`${type.id} ${tier} ${width} ${height} ${seed}`);
  const job = { board, random, tier, attempt: 0 };
  const clues = yield* searchForPuzzle(job, attempt, size ? attempts : attempts * FREE_PLAY_PATIENCE);
  spareBoards.set(type, board);
  if (!clues) throw refusal(`none was found, so try a size nearer to Free Play's ${freePlaySizes[tier - 1].join('x')}`);
  return {
    id: `free-${type.id}-${difficulty}-${seed}`,
    type: type.id,
    difficulty,
    source: 'free',
    seed,
    width,
    height,
    givens: type.writeGivens(board),
    solution: type.writeSolution(board),
    stepCount: board.stepCount,
  };
}

/** Runs sliced work to its end. */
export function finish(slices) {
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}

/** @returns {PuzzleDef} */
export const generate = (type, request) => finish(generateInSlices(type, request));

export const squares = (...sides) => sides.map((side) => [side, side]);

/** A generator's `refuse` for sides from `shortest[tier - 1]` to `longest`. */
export const refuseSidesOutside = (shortest, longest) => (width, height, tier) =>
  Math.min(width, height) < shortest[tier - 1] || Math.max(width, height) > longest
    ? `each side must be from ${shortest[tier - 1]} to ${longest}`
    : null;
