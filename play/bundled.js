import { puzzleOf, unpackBlock } from '../puzzles/common/packing.js';
import { DAILIES } from '../puzzles/packed/dailies.js';
import { LADDERS } from '../puzzles/packed/ladders.js';
import { identityOfDaily } from './daily.js';
import { blockOfLevel, difficultyOfLevel, LEVELS_PER_DIFFICULTY } from './ladder.js';
import { ladderId } from './puzzleIds.js';

/** A level is one of many candidates, each generated from the seed of its number. */
export const seedOfCandidate = (number) => `ladder-${number}`;

/** @returns {import('../puzzles/common/puzzle.js').PuzzleDef} */
export function ladderPuzzle(type, level) {
  const [candidate, ...entry] = unpackBlock(LADDERS[type].blocks[blockOfLevel(level)])[
    (level - 1) % LEVELS_PER_DIFFICULTY
  ];
  const difficulty = difficultyOfLevel(level);
  return puzzleOf(
    { id: ladderId(type, level), type, difficulty, source: 'ladder', seed: seedOfCandidate(candidate) },
    entry,
  );
}

/** The techniques that no earlier level needs. */
export const newTechniquesAt = (type, level) =>
  Object.entries(LADDERS[type].techniques).flatMap(([id, { firstLevel }]) => (firstLevel === level ? [id] : []));

/** Dailies are packed in one block for each type and year, under their month and day. */
export const shelfOf = (date) => ({ year: date.slice(0, 4), day: date.slice(5) });

/** A Daily that was derived ahead, or null for a date that is not bundled. */
export function bundledDaily(date, slot) {
  const identity = identityOfDaily(date, slot);
  const { year, day } = shelfOf(date);
  const block = DAILIES[year]?.[identity.type];
  return block ? puzzleOf(identity, unpackBlock(block)[day]) : null;
}
