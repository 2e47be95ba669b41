import { times } from '../engine/lists.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { coursesOf, difficultiesOf } from './courses.js';
import { ladderId } from './puzzleIds.js';
import { isRanked, isSolved } from './records.js';

export const LADDER_LEVELS = difficultiesOf().length;
export const LEVELS = times(LADDER_LEVELS, (index) => index + 1);

export const difficultyOfLevel = (level, course) => difficultiesOf(course)[level - 1];

// Enough to pass a blocker or a dull stretch.
const OPEN_AT_ONCE = 3;

/**
 * @typedef {object} Level
 * @property {number} level
 * @property {string} difficulty
 * @property {'locked' | 'open' | 'begun' | 'solved' | 'hinted'} state
 * @property {number} [playedAt] When it was solved or last moved in, if it has been.
 */

/** @returns {Level[]} The first few unsolved levels of each difficulty are open. `games` is the index of open games. */
export function levelsOfCourse({ type, course }, records, games = {}) {
  const unsolved = Object.fromEntries(DIFFICULTIES.map((difficulty) => [difficulty, 0]));
  return difficultiesOf(course).map((difficulty, index) => {
    const level = index + 1;
    const id = ladderId(type, level, course);
    const [record, game] = [records[id], games[id]];
    if (isSolved(record))
      return { level, difficulty, state: isRanked(record) ? 'solved' : 'hinted', playedAt: record.closedAt ?? 0 };
    const isOpen = unsolved[difficulty]++ < OPEN_AT_ONCE;
    if (game?.moves > 0) return { level, difficulty, state: 'begun', playedAt: game.updatedAt };
    return { level, difficulty, state: isOpen ? 'open' : 'locked' };
  });
}

export const isDone = ({ state }) => state === 'solved' || state === 'hinted';

const lastPlayed = (list) =>
  list.reduce((last, item) => (item.playedAt >= (last?.playedAt ?? 0) ? item : last), undefined);

/** The first of `levels` that can be played from number `from` on, or else the first that was passed over. */
export function firstOpen(levels, from) {
  const open = levels.filter(({ state }) => state === 'open' || state === 'begun');
  return open.find(({ level }) => level >= from) ?? open[0];
}

/** Where to go on among `levels`: the one that was last played, or the next open one if that is solved. */
export const currentOf = (levels) => firstOpen(levels, lastPlayed(levels)?.level ?? 0);

/** The course to show, as `{course, levels}`: of those with levels left, the one that was played last, or else the first. */
export function leadingCourse(type, records, games) {
  const all = coursesOf(type).map((course) => ({ course, levels: levelsOfCourse({ type, course }, records, games) }));
  const unfinished = all.filter(({ levels }) => !levels.every(isDone));
  const choices = (unfinished.length > 0 ? unfinished : all).map((choice) => ({
    ...choice,
    playedAt: lastPlayed(choice.levels)?.playedAt,
  }));
  return lastPlayed(choices) ?? choices[0];
}
