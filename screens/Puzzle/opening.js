import { bundledDaily, ladderPuzzle } from '../../play/bundled.js';
import { dailyInSlices, dailyPlan } from '../../play/daily.js';
import { newGame } from '../../play/game.js';
import { difficultyOfLevel, firstOpen, levelsOfCourse } from '../../play/ladder.js';
import { dailyId, ladderId } from '../../play/puzzleIds.js';
import { isSolved } from '../../play/records.js';
import { prepareFreePuzzle, takeFreePuzzle } from '../../services/freePlay.js';
import { runInSlices } from '../../services/slices.js';
import { openFreeGameId, useGames } from '../../stores/index.js';

/**
 * @typedef {{source: 'ladder', type, level, course?} | {source: 'daily', date, slot} | {source: 'free', type, difficulty, fresh?, id?}
 *   | {source: 'own', type, id}} Params
 * What the Puzzle route is opened with.
 */

const MOST_UNPACKED = 8;
const unpacked = new Map();

async function prepare(id, unpack) {
  const puzzle = !unpacked.has(id) && unpack();
  if (!puzzle) return;
  // The first game of a type builds its tables.
  newGame(puzzle);
  unpacked.set(id, puzzle);
  if (unpacked.size > MOST_UNPACKED) unpacked.delete(unpacked.keys().next().value);
}

const open = (id, makePuzzle) =>
  useGames.getState().open(id, async () => newGame(unpacked.get(id) ?? (await makePuzzle())));

async function openFree({ type, difficulty, size, fresh, id }, isWanted) {
  const choice = { type, difficulty, size };
  const { index } = useGames.getState();
  const resumed = !fresh && (index[id] ? id : openFreeGameId(index, choice));
  const puzzle = resumed ? null : await takeFreePuzzle(choice, isWanted);
  // A player who gave up waiting has not started it.
  if (!resumed && !puzzle) return null;
  const game = await open(resumed || puzzle.id, () => puzzle ?? takeFreePuzzle(choice, isWanted));
  prepareFreePuzzle(choice);
  return game;
}

/**
 * For each source: the type and difficulty without making the puzzle, its game, and the Params of the next, if any.
 * Bundled puzzles can be unpacked ahead, with `prepare`.
 */
export const SOURCES = {
  ladder: {
    plan: ({ type, level, course }) => ({ type, difficulty: difficultyOfLevel(level, course) }),
    prepare: ({ type, level, course }) =>
      prepare(ladderId(type, level, course), () => ladderPuzzle(type, level, course)),
    open: ({ type, level, course }) => open(ladderId(type, level, course), () => ladderPuzzle(type, level, course)),
    next(params, records) {
      const levels = levelsOfCourse(params, records);
      // A finished course is replayed in order.
      const next = firstOpen(levels, params.level + 1) ?? levels[params.level];
      return next ? { ...params, level: next.level } : null;
    },
  },
  daily: {
    plan: ({ date, slot }) => dailyPlan(date)[slot - 1],
    prepare: ({ date, slot }) => prepare(dailyId(date, slot), () => bundledDaily(date, slot)),
    open: ({ date, slot }) =>
      open(dailyId(date, slot), () => bundledDaily(date, slot) ?? runInSlices(dailyInSlices(date, slot))),
    next(params, records) {
      const left = dailyPlan(params.date).filter(({ slot }) => !isSolved(records[dailyId(params.date, slot)]));
      const next = left.find(({ slot }) => slot > params.slot) ?? left[0];
      return next ? { ...params, slot: next.slot } : null;
    },
  },
  free: {
    plan: (params) => params,
    open: openFree,
    next: ({ source, type, difficulty, size }) => ({ source, type, difficulty, size, fresh: true }),
  },
  // The check saves the game, so there is none to make.
  own: {
    plan: (params) => params,
    open: ({ id }) => open(id, () => Promise.reject(new Error(`The game ${id} is not open`))),
    next: () => null,
  },
};
