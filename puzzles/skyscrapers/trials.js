import { bitCount, bitIndexes } from '../../engine/bits.js';
import { digitsUpTo } from '../../engine/candidates/board.js';
import { cheapest, range, sum } from '../../engine/lists.js';
import { risingStretches, shortfallOf } from './sightLines.js';

/**
 * The short proof that one line cannot be finished. `heights` has a mask for each of its places, in reading order, and `clues`
 * has the `{view, wanted}` that count.
 *
 * @typedef {object} Trial
 * @property {number[]} heights
 * @property {object} [fault] Why they fail, with a `key`.
 * @property {{place?: number, height?: number, options: [place: number, height: number][]}} [choice] Or what one place, or one height, can do.
 * @property {Trial[]} [cases] One for each of the choice's options.
 * @property {number} length How many stops it takes.
 */

// How many of the most promising choices are followed to the end, at the first two levels.
const BREADTH = [4, 2];

export const withHeights = (heights, place, mask) =>
  heights.map((own, i) => (i === place ? mask : bitCount(mask) === 1 ? own & ~mask : own));

function faultOf(heights, clues) {
  const place = heights.indexOf(0);
  if (place >= 0) return { key: 'noHeight', place };
  const [height] = bitIndexes(heights.reduce((lacking, mask) => lacking & ~mask, digitsUpTo(heights.length)));
  if (height) return { key: 'noPlace', height };
  for (const { view, wanted } of clues) {
    const outwards = view & 1 ? [...heights].reverse() : heights;
    const rise = risingStretches(outwards);
    if (rise.stretches.length > wanted) return { key: 'tooMany', view, ...rise };
    const shortfall = shortfallOf(outwards, wanted);
    if (shortfall) return { key: 'tooFew', view, ...shortfall };
  }
  return null;
}

function choicesIn(heights) {
  const places = range(heights.length);
  const ofPlace = (place) => ({ place, options: bitIndexes(heights[place]).map((height) => [place, height]) });
  const ofHeight = (height) => ({
    height,
    options: places.filter((place) => (heights[place] >> height) & 1).map((place) => [place, height]),
  });
  const isSettled = ([place, height]) =>
    heights.every((mask, i) => (i === place ? mask === 1 << height : ((mask >> height) & 1) === 0));
  return [...places.map(ofPlace), ...places.map((i) => ofHeight(heights.length - i))].filter(
    ({ options }) => !isSettled(options[0]),
  );
}

/** @returns {Trial} Heights that fit the clues would leave no choice, so they must not. */
export function trialOf(heights, clues, depth = 0) {
  const fault = faultOf(heights, clues);
  if (fault) return { heights, fault, length: 1 };
  const outcomesOf = ({ options }) => options.map(([place, height]) => withHeights(heights, place, 1 << height));
  const guessAt = (outcome) => (faultOf(outcome, clues) ? 1 : 2 + sum(outcome.map((mask) => bitCount(mask) - 1)) / 8);
  const ranked = choicesIn(heights)
    .map((choice, order) => ({ choice, guess: sum(outcomesOf(choice).map(guessAt)) + order / 1000 }))
    .sort((a, b) => a.guess - b.guess);
  const trials = [];
  for (const { choice, guess } of ranked.slice(0, BREADTH[depth] ?? 1)) {
    if (trials.some(({ length }) => length <= guess + 1)) break;
    const cases = outcomesOf(choice).map((outcome) => trialOf(outcome, clues, depth + 1));
    trials.push({ heights, choice, cases, length: 1 + sum(cases.map(({ length }) => length)) });
  }
  return cheapest(trials, ({ length }) => length);
}
