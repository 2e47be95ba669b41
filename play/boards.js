import { ANY_DIFFICULTY, ANY_TYPE, parsePuzzleId } from './puzzleIds.js';
import { bestKey } from './records.js';

// A leaderboard's name starts with its family, which says how a player's results add up and which way is better.
const FAMILIES = {
  daily: { total: 'min', timed: true },
  time: { total: 'min', timed: true },
  ladder: { total: 'count', timed: false },
  streak: { total: 'max', timed: false },
};

export const STREAK_BOARD = 'streak';
export const ladderBoard = (type) => `ladder-${type}`;
export const timeBoard = (type, difficulty) => `time-${bestKey(type, difficulty)}`;
export const familyOf = (board) => FAMILIES[board.split('-')[0]];

const NAMED_BOARD = new RegExp(`^(${STREAK_BOARD}|${ladderBoard(ANY_TYPE)}|${timeBoard(ANY_TYPE, ANY_DIFFICULTY)})$`);

/** A Daily puzzle's board has that puzzle's id. */
export const isBoard = (board) => NAMED_BOARD.test(board) || parsePuzzleId(board)?.source === 'daily';

/** The boards that a ranked result counts on, as `{board, value}`. */
export function boardValuesOf({ puzzleId, type, difficulty, timeMs, streak }) {
  const bySource = {
    daily: [
      { board: puzzleId, value: timeMs },
      { board: STREAK_BOARD, value: streak },
    ],
    ladder: [{ board: ladderBoard(type), value: 1 }],
    free: [],
  };
  return [{ board: timeBoard(type, difficulty), value: timeMs }, ...bySource[parsePuzzleId(puzzleId).source]];
}
