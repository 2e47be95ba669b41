import { cheapest, sum, times } from '../../engine/lists.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { plainestWayAt } from '../../play/practice/exercise.js';
import { momentsOf } from '../../play/practice/moments.js';
import { positionCount, positionOf, POSITIONS_A_TECHNIQUE, techniquesOf } from '../../play/practice/positions.js';
import { generate, SizeError } from '../../puzzles/common/puzzle.js';
import { dailiesOfType, levelsOf } from './bundled.js';
import { fingerprintOf } from './fingerprint.js';

// A technique's positions are chosen from this many, if that takes no more than the rounds below.
const CHOICE = 24;
const ROUNDS_FOR_CHOICE = 12;
const MOST_TRIES_A_PUZZLE = 3;
const LEAST_OPEN_SHARE = 0.25;

const areaOf = ({ width, height }) => width * height;

/** How far a position is from plain, or null if it will not do. */
function clutterOf(position) {
  const way = plainestWayAt(position);
  if (!way) return null;
  const { view, steps, own, rivals } = way;
  // Groundwork that nobody can write down cannot be filled in.
  if (steps[0] !== own) return null;
  const order = view.type.techniques.map(({ id }) => id);
  const isEarlier = ({ technique }) => order.indexOf(technique) < order.indexOf(own.technique);
  const ofRivals = sum(rivals.map((rival) => (isEarlier(rival) ? 12 : 1)));
  const nearlyDone = view.board.openShare() < LEAST_OPEN_SHARE ? 25 : 0;
  const evidence = own.premises.length + own.clues.length + own.conclusions.length / 2;
  return 30 * (steps.length - 1) + 15 * own.tier + Math.min(ofRivals, 60) + nearlyDone + evidence;
}

/** Solves a puzzle, and gives its plainest position for each of the `wanted` techniques that it needs. */
function harvest(puzzle, wanted) {
  const found = new Map();
  const tries = {};
  for (const { technique, cells } of momentsOf(puzzle)) {
    tries[technique] = (tries[technique] ?? 0) + 1;
    if (!wanted.includes(technique) || tries[technique] > MOST_TRIES_A_PUZZLE) continue;
    const position = { technique, puzzle, cells: cells() };
    const clutter = clutterOf(position) ?? Infinity;
    if (clutter < (found.get(technique)?.clutter ?? Infinity)) found.set(technique, { ...position, clutter });
  }
  return [...found.values()];
}

function generated(type, tier, size, seed) {
  try {
    return [generate(type, { difficulty: DIFFICULTIES[tier - 1], seed, size })];
  } catch (error) {
    if (error instanceof SizeError) return [];
    throw error;
  }
}

/** One puzzle in each Ladder size of a tier. */
const roundOf = (type, tier, round) =>
  type.generator.ladderSizes[tier - 1].flatMap((size, i) => generated(type, tier, size, `practice-${round}-${i}`));

/** Adds to `kept` from `pool`, aiming at sizes from the smallest to the Ladder's largest. A puzzle that is `used` costs no more bytes. */
function choose(type, { tier }, kept, pool, used) {
  const [width, height] = type.generator.ladderSizes[tier - 1].at(-1);
  const smallest = Math.sqrt(Math.min(...[...kept, ...pool].map(({ puzzle }) => areaOf(puzzle))));
  const sideAt = (place) => smallest + ((Math.sqrt(width * height) - smallest) * place) / (POSITIONS_A_TECHNIQUE - 1);
  const chosen = [...kept];
  for (let place = kept.length; place < POSITIONS_A_TECHNIQUE; place++) {
    const best = cheapest(
      pool.filter((position) => !chosen.includes(position)),
      ({ puzzle, clutter }) =>
        clutter + 20 * Math.abs(Math.sqrt(areaOf(puzzle)) - sideAt(place)) - (place > 0 && used.has(puzzle) ? 12 : 0),
    );
    if (!best) break;
    chosen.push(best);
    used.add(best.puzzle);
  }
  return chosen.sort((a, b) => areaOf(a.puzzle) - areaOf(b.puzzle) || a.clutter - b.clutter);
}

const stillValid = (type, id) =>
  times(positionCount(type.id, id), (number) => positionOf(type.id, id, number))
    .map((position) => ({ ...position, clutter: clutterOf(position) }))
    .filter(({ clutter }) => clutter !== null);

/** A type's positions: those already packed that are still valid, unless `afresh`, and new ones from up to `rounds` of puzzles. */
export function buildPractice(type, { rounds, afresh }) {
  const lists = techniquesOf(type.id).map((technique) => ({
    technique,
    kept: afresh ? [] : stillValid(type, technique.id),
    pool: [],
  }));
  const lacking = lists.filter(({ kept }) => kept.length < POSITIONS_A_TECHNIQUE);
  const others = lacking.length > 0 ? [...levelsOf(type.id), ...dailiesOfType(type.id)] : [];
  const taken = new Set(
    [...others, ...lacking.flatMap(({ kept }) => kept.map((one) => one.puzzle))].map(fingerprintOf),
  );
  const isNew = (puzzle) => !taken.has(fingerprintOf(puzzle)) && taken.add(fingerprintOf(puzzle));

  for (let round = 0; round < rounds; round++) {
    const enough = round < ROUNDS_FOR_CHOICE ? CHOICE : POSITIONS_A_TECHNIQUE;
    const wanted = lacking.filter(({ kept, pool }) => kept.length + pool.length < enough);
    const ids = wanted.map(({ technique }) => technique.id);
    // A technique that is rare at its own tier turns up in harder puzzles too.
    const tiersOf = ({ id, tier }) => [
      ...type.techniques.filter((listed) => listed.id === id).map((listed) => listed.tier),
      round < ROUNDS_FOR_CHOICE ? tier : Math.min(tier + 1, DIFFICULTIES.length),
    ];
    for (const tier of new Set(wanted.flatMap(({ technique }) => tiersOf(technique)))) {
      const open = lacking.filter((list) => list.technique.tier === tier || ids.includes(list.technique.id));
      const sought = open.map(({ technique }) => technique.id);
      for (const position of roundOf(type, tier, round)
        .filter(isNew)
        .flatMap((one) => harvest(one, sought))) {
        open[sought.indexOf(position.technique)].pool.push(position);
      }
    }
  }
  const used = new Set();
  // Hard techniques have the fewest puzzles to choose from, so they choose first.
  return lists
    .reverse()
    .map(({ technique, kept, pool }) => choose(type, technique, kept, pool, used))
    .reverse()
    .flat();
}
