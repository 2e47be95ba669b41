import { cheapest } from '../engine/lists.js';
import { tierOf } from '../engine/solve.js';
import { sizesOffered } from '../puzzles/common/puzzle.js';
import { TYPE_IDS, typeById } from '../puzzles/index.js';
import { parsePuzzleId } from './puzzleIds.js';
import { sizeInId } from './records.js';

/** @typedef {{type: string, difficulty: string, size: 'small' | 'standard' | 'large'}} Choice */

export const FIRST_CHOICE = { type: TYPE_IDS[0], difficulty: 'easy', size: 'standard' };

const dailySides = ({ type, difficulty }) => typeById(type).generator.dailySizes[tierOf(difficulty) - 1];

/** The `{name, sides}` that a choice plays. Every type has a standard size, which stands in for one that it lacks. */
export function sizeOf({ type, difficulty, size }) {
  const offered = sizesOffered(typeById(type), difficulty);
  const named = (wanted) => offered.find(({ name }) => name === wanted);
  return named(size) ?? named(FIRST_CHOICE.size);
}

export const isSameChoice = (a, b) =>
  a.type === b.type && a.difficulty === b.difficulty && sizeOf(a).name === sizeOf(b).name;

/** What to ask the generator for. The seed, and so the id, starts with the size unless that is a Daily's. */
export function requestOf(choice, randomText) {
  const { type, difficulty } = choice;
  const { sides } = sizeOf(choice);
  const isDailySize = String(sides) === String(dailySides(choice));
  return { type, difficulty, size: sides, seed: isDailySize ? randomText : `${sides.join('x')}.${randomText}` };
}

/** The choice that a Free Play game is listed under: the size nearest to its own. Null for a type from a newer release. */
export function choiceOfId(id) {
  const { type, difficulty } = parsePuzzleId(id);
  if (!TYPE_IDS.includes(type)) return null;
  const [width, height] = sizeInId(id)?.split('x') ?? dailySides({ type, difficulty });
  const distance = ({ sides }) => Math.abs(sides[0] * sides[1] - width * height);
  return { type, difficulty, size: cheapest(sizesOffered(typeById(type), difficulty), distance).name };
}
