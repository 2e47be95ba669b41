import { EITHER } from './board.js';
import { cheapest, unique } from './lists.js';
import { applyStep, breaksRule, explainPending, History, offersOf } from './steps.js';
import { asStop, suppose } from './walk.js';

const WHAT_IF = 'what-if';
/** The most forced steps that a what-if may show, by tier. */
export const LONGEST_WALK = { 4: 4, 5: 10 };
// A supposition also forces steps that have no part in its contradiction, so the search follows more than it shows.
const FOLLOWED_STEPS = 48;
// Where every walk is too long, this many of the shortest are tried again in a thriftier order.
const MOST_RETRIED = 6;
// A walk of more steps than this is too long for pruning to help.
const LONGEST_PRUNED = 14;
// Bounds the search on huge boards, in the board's units of work.
const SEARCH_BUDGET = 2e7;

export const isOutOfWork = (board) => board.work() > SEARCH_BUDGET;

/** A thorough search takes the type's shortcuts, where it can. */
const stagesFollowed = (board, isThorough) => (isThorough ? [...board.shortcutStages, ...board.stages] : board.stages);

function findSimpleStep(board, stages = board.stages) {
  for (let i = 0; i < stages.length; i++) if (stages[i].simple && stages[i].next(board)) return true;
  return false;
}

/** Follows a supposition without explaining. If it ends quietly, what it forced is added to `harmless`. */
function leadsToContradiction(board, slot, bit, harmless, isThorough) {
  const start = board.trailLength;
  board.probeCount++;
  board.narrow(slot, bit);
  let followed = 0;
  while (board.clash < 0 && followed < FOLLOWED_STEPS && findSimpleStep(board)) {
    board.applyPending();
    followed++;
  }
  if (board.clash >= 0 || breaksRule(board, isThorough)) return true;
  if (followed === FOLLOWED_STEPS) return false;
  for (let i = start; i < board.trailLength; i++) {
    const forced = board.trail[i];
    if (board.isDecided(forced)) harmless[forced] |= board.slots[forced];
  }
  return false;
}

/** The ending in which a step needs a value that its slot can no longer take. */
const clashAt = (board, slot) => ({
  key: 'hints:clash',
  values: {},
  conclusions: [],
  premises: [[slot, board.slots[slot]]],
  clues: [],
  area: [],
});

const easiestStep = (board, stages) => (findSimpleStep(board, stages) ? explainPending(board) : undefined);

const simpleOffers = (board, stages) =>
  offersOf(
    board,
    stages.filter(({ simple }) => simple),
  );

/** The simple step that rests on the fewest others. It is costly to find, and gives shorter walks. */
const nearestStep = (board, stages, history) =>
  cheapest(simpleOffers(board, stages), (offer) => history.supportOf(offer).length);

/** Follows the supposition again, explaining as it goes, and keeps the steps that the contradiction rests on. */
function walkToContradiction(board, slot, bit, isThorough = false, nextStep = easiestStep) {
  const history = new History();
  const supposed = applyStep(board, { conclusions: [[slot, bit]], premises: [] });
  history.add(supposed);
  let last = supposed;
  while (board.clash < 0 && !breaksRule(board, isThorough)) {
    const step = history.steps.length <= FOLLOWED_STEPS && nextStep(board, stagesFollowed(board, isThorough), history);
    if (!step) return null;
    last = applyStep(board, step);
    history.add(last);
  }
  const clashed = board.clash >= 0 && !breaksRule(board, isThorough);
  const broken = clashed ? clashAt(board, board.clash) : explainPending(board);
  const support = history.supportOf(clashed ? { premises: [...last.premises, ...broken.premises] } : broken);
  const chain = unique(clashed ? [...support, last] : support).filter((step) => step !== supposed);
  return { supposition: [slot, bit], chain, broken };
}

/** A forced step may conclude several things. Its stop shows those that the walk goes on to use. */
function stopsOf({ supposition, chain, broken }) {
  const forced = chain.map((step, index) => {
    const later = [...chain.slice(index + 1), broken].flatMap(({ premises }) => premises.map(([slot]) => slot));
    const used = step.conclusions.filter(([slot]) => later.includes(slot));
    return { ...asStop('follow', step), ...(used.length > 0 && { facts: used }) };
  });
  return [suppose('hints:suppose', { facts: [supposition] }), ...forced, asStop('clash', broken)];
}

function stepOfWalk(board, walk) {
  const [slot, bit] = walk.supposition;
  const parts = [...walk.chain, walk.broken];
  const { key, values } = board.explainSupposition(slot, bit);
  const twoValued = board.slots[slot] === EITHER && board.unwritten === 0;
  // Of each premise, only the part that held before the supposition comes from the board.
  const premises = parts
    .flatMap((part) => part.premises)
    .map(([premise, mask]) => [premise, mask | board.slots[premise]])
    .filter(([, mask]) => (board.openMask & ~mask) !== 0);
  return {
    technique: WHAT_IF,
    tier: walk.chain.length <= LONGEST_WALK[4] ? 4 : 5,
    routine: false,
    ease: 1,
    key,
    values: { ...values, count: walk.chain.length + 1 },
    conclusions: [[slot, twoValued ? EITHER ^ bit : ~bit]],
    premises,
    clues: unique(parts.flatMap((part) => part.clues)),
    area: [],
    walk: stopsOf(walk),
    isWhatIf: true,
  };
}

/** The what-if that refutes one given supposition, or null if simple steps do not. Leaves the board as it was. */
export function refute(board, slot, bit) {
  if (breaksRule(board)) return null;
  board.save(0);
  const walk = walkToContradiction(board, slot, bit);
  board.restore(0);
  return walk && stepOfWalk(board, walk);
}

const fits = (walk) => walk.chain.length <= LONGEST_WALK[5];

/** Leaves out each step of a walk in turn, and keeps it out if the others can be reached for other reasons. */
function* prune(board, walk) {
  let best = walk;
  for (let left = best.chain.length - 1; left >= 0 && !fits(best) && !isOutOfWork(board); left--) {
    yield;
    const kept = best.chain.filter((step, index) => index !== left);
    const slots = kept.flatMap(({ conclusions }) => conclusions.map(([slot]) => slot));
    const isKept = ({ conclusions }) => conclusions.some(([slot]) => slots.includes(slot));
    const other = walkToContradiction(board, ...best.supposition, true, (_, stages) =>
      simpleOffers(board, stages).find(isKept),
    );
    board.restore(0);
    if (other !== null && other.chain.length <= best.chain.length) best = other;
  }
  return best;
}

/** The first of the shortest `walks` that comes within bounds when it is walked by the nearest steps, or pruned, or else null. */
function* shortenOne(board, walks, isThorough) {
  for (const first of walks.sort((a, b) => a.chain.length - b.chain.length).slice(0, MOST_RETRIED)) {
    yield;
    const second = walkToContradiction(board, ...first.supposition, isThorough, nearestStep) ?? first;
    board.restore(0);
    if (fits(second)) return second;
    for (const walk of isThorough ? unique([first, second]) : []) {
      const pruned = walk.chain.length <= LONGEST_PRUNED ? yield* prune(board, walk) : walk;
      if (fits(pruned)) return pruned;
    }
  }
  return null;
}

/**
 * The first walk of tier 4, or else the shortest one, or null. Once a solve has needed a longer one, its label is settled,
 * and the first of any length will do.
 */
function* findWalk(board, isThorough) {
  if (breaksRule(board, isThorough)) return null;
  const { slotCount, nextProbe } = board;
  const harmless = new Int32Array(slotCount);
  const enough = LONGEST_WALK[board.hadLongWalk ? 5 : 4];
  const tooLong = [];
  let best = null;
  let longest = LONGEST_WALK[5];
  board.save(0);
  for (let i = 0; i < slotCount && (best === null || best.chain.length > enough) && !isOutOfWork(board); i++) {
    const slot = (nextProbe + i) % slotCount;
    for (let rest = board.supposable(slot); rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      if ((harmless[slot] & bit) !== 0) continue;
      yield;
      const contradicts = leadsToContradiction(board, slot, bit, harmless, isThorough);
      board.restore(0);
      if (!contradicts) continue;
      const walk = walkToContradiction(board, slot, bit, isThorough);
      board.restore(0);
      if (walk === null) continue;
      if (walk.chain.length > longest) tooLong.push(walk);
      else [best, longest] = [walk, walk.chain.length - 1];
    }
  }
  return best ?? (yield* shortenOne(board, tooLong, isThorough));
}

/** A what-if, or null. Leaves the board as it was, and yields between suppositions. */
export function* findWhatIf(board) {
  let walk = yield* findWalk(board, false);
  const hasMore = board.shortcutStages.length > 0 || board.ruleStages.some(({ isLastResort }) => isLastResort);
  if (walk === null && hasMore) walk = yield* findWalk(board, true);
  if (walk === null) return null;
  if (walk.chain.length > LONGEST_WALK[4]) board.hadLongWalk = true;
  board.nextProbe = walk.supposition[0];
  return stepOfWalk(board, walk);
}
