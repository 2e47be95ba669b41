import { times } from '../engine/lists.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { ladderId } from './puzzleIds.js';
import { isRanked, isSolved } from './records.js';

export const LEVELS_PER_DIFFICULTY = 60;
export const LADDER_LEVELS = LEVELS_PER_DIFFICULTY * DIFFICULTIES.length;
export const LEVELS = times(LADDER_LEVELS, (index) => index + 1);

export const blockOfLevel = (level) => Math.floor((level - 1) / LEVELS_PER_DIFFICULTY);

export const difficultyOfLevel = (level) => DIFFICULTIES[blockOfLevel(level)];

/** Solving a level opens the next, and the first level of each difficulty is always open. */
export function levelState(records, type, level) {
  const record = records[ladderId(type, level)];
  if (isSolved(record)) return isRanked(record) ? 'solved' : 'hinted';
  const startsDifficulty = (level - 1) % LEVELS_PER_DIFFICULTY === 0;
  return startsDifficulty || isSolved(records[ladderId(type, level - 1)]) ? 'open' : 'locked';
}

/** `next` follows the highest level solved. At the top it is the lowest one left, and then null. */
export function ladderProgress(records, type) {
  const solved = LEVELS.filter((level) => isSolved(records[ladderId(type, level)]));
  const highest = solved[solved.length - 1] ?? 0;
  const next = highest < LADDER_LEVELS ? highest + 1 : LEVELS.find((level, index) => solved[index] !== level);
  return { solved: solved.length, next: next ?? null };
}
