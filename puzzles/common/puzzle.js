import { Random } from '../../engine/random.js';
import { searchForPuzzle } from '../../engine/search.js';
import { finish } from '../../engine/slices.js';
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
// The app's own sizes are known to hold their tier, so an unlucky seed gets far longer before it is given up.
const KNOWN_SIZE_PATIENCE = 100;
const STRICT_PATIENCE = 10;

export const SIZE_NAMES = ['small', 'standard', 'large'];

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

/** The sizes that Free Play offers of a type at a difficulty, from small to large. */
export const sizesOffered = (type, difficulty) =>
  Object.entries(type.generator.freePlaySizes)
    .map(([name, sizes]) => ({ name, sides: sizes[tierOf(difficulty) - 1] }))
    .filter(({ sides }) => sides);

function sidesOf(type, difficulty, size) {
  if (typeof size !== 'string') return size ?? type.generator.dailySizes[tierOf(difficulty) - 1];
  const offered = sizesOffered(type, difficulty);
  const chosen = offered.find(({ name }) => name === size);
  if (chosen) return chosen.sides;
  throw new SizeError(`No ${size} ${difficulty} ${type.id}: choose ${offered.map(({ name }) => name).join(' or ')}.`);
}

/**
 * Generates a puzzle, yielding between solves. `size` is one of `SIZE_NAMES` or `[width, height]`, and a Daily's by default.
 * Free Play's stricter gate applies from its smallest size up, but not to a Daily's default or a `plain` request.
 */
export function* generateInSlices(type, { difficulty, seed, size, plain = size === undefined }) {
  const tier = tierOf(difficulty);
  const { refuse, attempt, attempts = DEFAULT_ATTEMPTS } = type.generator;
  const [width, height] = sidesOf(type, difficulty, size);
  const refusal = (reason) => new SizeError(`No ${difficulty} ${type.id} at ${width}x${height}: ${reason}.`);
  const reason = refuse(width, height, tier);
  if (reason) throw refusal(reason);

  const offered = sizesOffered(type, difficulty).map(({ sides }) => sides);
  const isStrict = !plain && Math.min(width, height) >= Math.min(...offered[0]);
  const isKnown = size === undefined || offered.some((sides) => sides[0] === width && sides[1] === height);
  const patience = isKnown ? KNOWN_SIZE_PATIENCE : isStrict ? STRICT_PATIENCE : 1;
  const board = takeBoard(type, width, height);
  const random = new Random(`${type.id} ${tier} ${width} ${height} ${seed}`);
  const clues = yield* searchForPuzzle({ board, random, tier, isStrict, attempt: 0 }, attempt, attempts * patience);
  spareBoards.set(type, board);
  if (!clues) throw refusal(`none was found, so try one of ${offered.map((sides) => sides.join('x')).join(', ')}`);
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

/** @returns {PuzzleDef} */
export const generate = (type, request) => finish(generateInSlices(type, request));

/** A side of null stands for a size that is not offered. */
export const squares = (...sides) => sides.map((side) => side && [side, side]);

/** A generator's `refuse` for sides from `shortest[tier - 1]` to `longest`. */
export const refuseSidesOutside = (shortest, longest) => (width, height, tier) =>
  Math.min(width, height) < shortest[tier - 1] || Math.max(width, height) > longest
    ? `each side must be from ${shortest[tier - 1]} to ${longest}`
    : null;
