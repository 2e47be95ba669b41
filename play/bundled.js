import { tierOf } from '../engine/solve.js';
import { puzzleOf, unpackBlock } from '../puzzles/common/packing.js';
import { PACKED_COURSES } from '../puzzles/packed/courses.js';
import { DAILIES } from '../puzzles/packed/dailies.js';
import { LADDERS } from '../puzzles/packed/ladders.js';
import { difficultiesOf } from './courses.js';
import { identityOfDaily } from './daily.js';
import { difficultyOfLevel } from './ladder.js';
import { ladderId } from './puzzleIds.js';

/** A level is one of many candidates, each generated from the seed of its number. */
export const seedOfCandidate = (number) => `ladder-${number}`;

const packOf = (type, course) => (course ? PACKED_COURSES[course] : LADDERS[type]);

/** @returns {import('../puzzles/common/puzzle.js').PuzzleDef} */
export function ladderPuzzle(type, level, course) {
  const difficulty = difficultyOfLevel(level, course);
  const block = unpackBlock(packOf(type, course).blocks[tierOf(difficulty) - 1]);
  const [origin, ...entry] = block[level - 1 - difficultiesOf(course).indexOf(difficulty)];
  const seed = course ? origin : seedOfCandidate(origin);
  return puzzleOf({ id: ladderId(type, level, course), type, difficulty, source: 'ladder', seed }, entry);
}

/** The techniques that no earlier level of the course needs. */
export const newTechniquesAt = (type, level, course) =>
  Object.entries(packOf(type, course).techniques).flatMap(([id, { firstLevel }]) => (firstLevel === level ? [id] : []));

/** Dailies are packed in one block for each type and year, under their month and day. */
export const yearAndDayOf = (date) => ({ year: date.slice(0, 4), day: date.slice(5) });

/** A Daily that was derived ahead, or null for a date that is not bundled. */
export function bundledDaily(date, slot) {
  const identity = identityOfDaily(date, slot);
  const { year, day } = yearAndDayOf(date);
  const block = DAILIES[year]?.[identity.type];
  return block ? puzzleOf(identity, unpackBlock(block)[day]) : null;
}
