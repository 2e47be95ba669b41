import { times } from '../../engine/lists.js';
import { LEVELS_PER_DIFFICULTY } from '../../play/courses.js';

/**
 * @typedef {object} Candidate
 * @property {number} number Its seed.
 * @property {import('../../puzzles/common/puzzle.js').PuzzleDef} puzzle
 * @property {number} score
 * @property {string} shape The same for puzzles whose solutions look alike.
 * @property {boolean} [isSpare] One of the many small puzzles that widen the choice for the first levels.
 * @property {string[]} needs Its techniques.
 */

const BEAM_WIDTH = 150;
const PRACTICE_LEVELS = 3;
const REMEMBERED_SHAPES = 10;
// The hardest few of a tier would be a cliff just before the next tier's gentle start.
const KEPT_SHARE = 0.98;
const COST = {
  extraNewTechnique: 40,
  introducedTooSoon: 8,
  noPractice: 3,
  smallerBoard: 2,
  sameShape: 6,
  overdue: 2,
  neverUsed: 10_000,
};

const areaOf = ({ puzzle }) => puzzle.width * puzzle.height;

/** Sorted by score and cut into one band a level, so that any choice of one from each band rises. Spares do not move the cuts. */
function bandsOf(candidates, mustKeep) {
  const sorted = candidates.filter(({ isSpare }) => !isSpare).sort((a, b) => a.score - b.score || a.number - b.number);
  const kept = sorted.filter((candidate, rank) => rank < sorted.length * KEPT_SHARE || mustKeep(candidate));
  const edge = (level) => Math.floor((kept.length * level) / LEVELS_PER_DIFFICULTY);
  const spares = candidates.filter(({ isSpare }) => isSpare);
  return times(LEVELS_PER_DIFFICULTY, (level) => {
    const band = kept.slice(edge(level), edge(level + 1));
    const lowest = level === 0 ? 0 : kept[edge(level) - 1].score;
    return [...band, ...spares.filter(({ score }) => score > lowest && score <= band.at(-1).score)];
  });
}

function repeatsShape(course, { shape }) {
  for (let back = 0, at = course; back < REMEMBERED_SHAPES && at.last !== null; back++, at = at.previous) {
    if (at.last.shape === shape) return true;
  }
  return false;
}

function extend(course, candidate, due) {
  const needed = candidate.needs;
  const fresh = needed.filter((id) => !course.known.includes(id));
  const known = fresh.length > 0 ? [...course.known, ...fresh].sort() : course.known;
  const practising = course.sinceNew < PRACTICE_LEVELS;
  const cost =
    course.cost +
    COST.extraNewTechnique * Math.max(0, fresh.length - 1) ** 2 +
    COST.introducedTooSoon * (fresh.length > 0 ? Math.max(0, PRACTICE_LEVELS - course.sinceNew) : 0) +
    COST.noPractice * Number(practising && !course.newest.some((id) => needed.includes(id))) +
    COST.smallerBoard * Number(course.last !== null && areaOf(candidate) < areaOf(course.last)) +
    COST.sameShape * Number(repeatsShape(course, candidate)) +
    COST.overdue * due.filter((id) => !known.includes(id)).length;
  const newest = fresh.length > 0 ? fresh : course.newest;
  const sinceNew = fresh.length > 0 ? 0 : Math.min(course.sinceNew + 1, PRACTICE_LEVELS);
  return { previous: course, last: candidate, known, newest, sinceNew, cost };
}

/**
 * Chooses a Ladder from each tier's candidates by beam search. It rises in score, brings in one technique at a time with a few
 * levels to practise it, seldom shrinks the board or repeats a solution, and uses every technique that the candidates do.
 */
export function chooseCourse(candidatesByTier) {
  const usesOf = (id) => candidatesByTier.flat().filter(({ needs }) => needs.includes(id)).length;
  const all = [...new Set(candidatesByTier.flat().flatMap(({ needs }) => needs))];
  const rare = all.filter((id) => usesOf(id) < 10);
  const bands = candidatesByTier.flatMap((candidates) =>
    bandsOf(candidates, ({ needs }) => rare.some((id) => needs.includes(id))),
  );
  const bandsWith = (id) =>
    bands.flatMap((band, level) => (band.some(({ needs }) => needs.includes(id)) ? [level] : []));
  const spans = all.map((id) => ({ id, first: bandsWith(id)[0], last: bandsWith(id).pop() }));

  let beam = [{ previous: null, last: null, known: [], newest: [], sinceNew: PRACTICE_LEVELS, cost: 0 }];
  bands.forEach((band, level) => {
    const due = spans.filter(({ first }) => level > first + LEVELS_PER_DIFFICULTY / 2).map(({ id }) => id);
    const lastChances = spans.filter(({ last }) => last === level);
    const bestByState = new Map();
    for (const course of beam) {
      for (const candidate of band) {
        const next = extend(course, candidate, due);
        next.cost += COST.neverUsed * lastChances.filter(({ id }) => !next.known.includes(id)).length;
        const state = `${next.known} ${next.sinceNew < PRACTICE_LEVELS && next.newest} ${next.sinceNew} ${areaOf(candidate)}`;
        if (!(bestByState.get(state)?.cost <= next.cost)) bestByState.set(state, next);
      }
    }
    beam = [...bestByState.values()].sort((a, b) => a.cost - b.cost).slice(0, BEAM_WIDTH);
  });

  const levels = [];
  for (let course = beam[0]; course.last !== null; course = course.previous) levels.unshift(course.last);
  return levels;
}
