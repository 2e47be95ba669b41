import { bitIndexes, highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { digitsUpTo, maskOf, UNWRITTEN } from '../../engine/candidates/board.js';
import { drawingOf, struckDigits, targetsOf } from '../../engine/candidates/evidence.js';
import { groundsOf, struckOut } from '../../engine/candidates/grounds.js';
import { sum } from '../../engine/lists.js';
import { agree } from '../../engine/walk.js';
import { longerRuns, runsOfTwo } from './board.js';
import { ALL_DIGITS, HIGHEST } from './combinations.js';
import { aboutRun } from './evidence.js';
import { ruleOut } from './ruleOut.js';

/** Techniques that hold a run's sum against the candidates of its cells. */

const MOST_CASES = 6;

/** Lists a run's empty cells in `board.empty` and returns how many there are, or 0 if its sum is missing or out of reach. */
function listEmpty(board, run) {
  if (board.combinationCount[run] === 0) return 0;
  const { cells } = board.units[run];
  const { slots, empty } = board;
  let count = 0;
  for (let i = 0, end = cells.length; i < end; i++) if ((slots[cells[i]] & UNWRITTEN) !== 0) empty[count++] = cells[i];
  return count;
}

const aboutCandidates = (board, run, values) => aboutRun(board, run, values, board.units[run].cells);

const emptyIn = (board, run, except) =>
  board.units[run].cells.filter((cell) => cell !== except && !board.isDecided(cell));

/** Puts before some stops the grounds for the candidates that they use. */
const grounded = (board, stops) => [
  ...groundsOf(
    board,
    stops.flatMap(({ premises }) => premises),
  ),
  ...stops,
];

/** As `aboutCandidates`, for a step that does not rest on its own cell. */
function aboutOthers(board, run, cell, values) {
  const others = board.units[run].cells.filter((other) => other !== cell);
  return aboutRun(board, run, values, others);
}

export const partners = {
  id: 'partners',
  tier: 2,
  scope: runsOfTwo,
  find(board, run) {
    if (board.emptyCounts[run] !== 2 || listEmpty(board, run) !== 2) return false;
    const rest = board.restOf(run);
    for (let i = 0; i < 2; i++) {
      let kept = UNWRITTEN;
      for (let digits = board.candidatesAt(board.empty[1 - i]); digits !== 0; digits &= digits - 1) {
        const partner = rest - lowestBitIndex(digits);
        if (partner >= 1 && partner <= HIGHEST && 2 * partner !== rest) kept |= 1 << partner;
      }
      board.conclude(board.empty[i], kept);
      if (board.step(board.empty[i], board.empty[1 - i], kept)) return true;
    }
    return false;
  },
  explain: (board, run, cell, other, kept) => ({
    ...aboutOthers(board, run, cell, {
      digits: bitIndexes(board.candidatesAt(other)),
      kept: bitIndexes(kept ^ UNWRITTEN).reverse(),
    }),
    key: kept === UNWRITTEN ? 'none' : 'text',
  }),
};

export const sumLimits = {
  id: 'sum-limits',
  tier: 3,
  simple: true,
  scope: longerRuns,
  find(board, run) {
    const count = listEmpty(board, run);
    if (count < 3) return false;
    const { empty } = board;
    const rest = board.restOf(run);
    let least = 0;
    let most = 0;
    for (let i = 0; i < count; i++) {
      const digits = board.candidatesAt(empty[i]);
      if (digits === 0) return false;
      least += lowestBitIndex(digits);
      most += highestBitIndex(digits);
    }
    for (let i = 0; i < count; i++) {
      const digits = board.candidatesAt(empty[i]);
      const ceiling = rest - least + lowestBitIndex(digits);
      const floor = rest - most + highestBitIndex(digits);
      if (ceiling >= HIGHEST && floor <= 1) continue;
      if (ceiling < HIGHEST) board.strike(empty[i], -2 << Math.max(ceiling, 0));
      if (board.step(empty[i], true)) return true;
      if (floor > 1) board.strike(empty[i], ~(-1 << Math.min(floor, HIGHEST + 1)));
      if (board.step(empty[i], false)) return true;
    }
    return false;
  },
  explain(board, run, cell, isCeiling) {
    const extremeOf = isCeiling ? lowestBitIndex : highestBitIndex;
    const spots = emptyIn(board, run, cell).map((other) => [other, extremeOf(board.candidatesAt(other))]);
    const terms = spots.map(([, digit]) => digit);
    const limit = board.restOf(run) - sum(terms);
    const values = { terms: terms.join('+'), others: sum(terms), limit, struck: struckDigits(board) };
    const bounds = spots.map(([other, digit]) => [
      other,
      ~(isCeiling ? digitsUpTo(digit - 1) : ALL_DIGITS & ~digitsUpTo(digit)),
    ]);
    return {
      ...aboutRun(board, run, values, [...board.writtenIn(run), ...bounds]),
      key: isCeiling ? 'high' : 'low',
      focus: [],
      draw: drawingOf(board, { spots }),
    };
  },
};

/** Lists in `board.fitting` the combinations that have a digit for each empty cell and a cell for each digit. Returns how many. */
function listFitting(board, run, emptyCount) {
  const { slots, empty, fitting } = board;
  const placed = board.placed[run];
  const combinations = board.combinationsFor(run);
  let housed = 0;
  for (let i = 0; i < emptyCount; i++) housed |= slots[empty[i]];
  let count = 0;
  for (let c = 0, end = combinations.length; c < end; c++) {
    const digits = combinations[c] ^ placed;
    if ((digits & (placed | ~housed)) !== 0) continue;
    let i = 0;
    while (i < emptyCount && (slots[empty[i]] & digits) !== 0) i++;
    if (i === emptyCount) fitting[count++] = digits;
  }
  return count;
}

export const cannotFit = {
  id: 'cannot-fit',
  tier: 3,
  simple: true,
  scope: longerRuns,
  find(board, run) {
    const emptyCount = board.combinationCount[run] > 1 ? listEmpty(board, run) : 0;
    const count = emptyCount > 2 ? listFitting(board, run, emptyCount) : 0;
    if (count === 0 || count > MOST_CASES) return false;
    let used = 0;
    for (let i = 0; i < count; i++) used |= board.fitting[i];
    for (let i = 0; i < emptyCount; i++)
      board.conclude(board.empty[i], board.slots[board.empty[i]] & (used | UNWRITTEN));
    return board.step(used);
  },
  explain(board, run, used) {
    const cells = emptyIn(board, run);
    const struck = bitIndexes(cells.reduce((digits, cell) => digits | board.candidatesAt(cell), 0) & ~used);
    const values = { struck, count: struck.length };
    const told = { ...aboutCandidates(board, run, values), draw: drawingOf(board, { targets: targetsOf(board) }) };
    const walk = () => {
      const combinations = board.combinationsLeft(run).filter((digits) => (digits & maskOf(struck)) !== 0);
      return grounded(board, [
        ...ruleOut(board, run, cells, combinations, 'used', { values }),
        struckOut('unused', struck, { area: told.area, draw: told.draw }),
      ]);
    };
    return { ...told, walk };
  },
};

export const everyCombination = {
  id: 'every-combination',
  tier: 3,
  simple: true,
  scope: longerRuns,
  find(board, run) {
    const emptyCount = board.combinationCount[run] > 1 ? listEmpty(board, run) : 0;
    const count = emptyCount > 2 ? listFitting(board, run, emptyCount) : 0;
    if (count === 0 || count > MOST_CASES) return false;
    const { slots, empty } = board;
    let needed = ALL_DIGITS;
    for (let i = 0; i < count; i++) needed &= board.fitting[i];
    for (let i = 0, seen = 0; i < emptyCount; seen |= slots[empty[i++]]) needed &= ~(seen & slots[empty[i]]);
    for (let i = 0; i < emptyCount && needed !== 0; i++) {
      const digits = slots[empty[i]] & needed;
      if (digits === 0) continue;
      board.conclude(empty[i], digits & -digits);
      if (board.step(empty[i], lowestBitIndex(digits))) return true;
    }
    return false;
  },
  explain(board, run, cell, digit) {
    // The step rests on the target's own candidates too, so they show round its digit.
    const spots = [[cell, digit]];
    const targets = [{ cell, kept: board.candidatesAt(cell), struck: 0 }];
    const told = aboutCandidates(board, run, { digit });
    const walk = () => {
      const combinations = board.combinationsLeft(run).filter((digits) => ((digits >> digit) & 1) === 0);
      const struck = emptyIn(board, run, cell).map((other) => [other, 1 << digit]);
      const premises = struck.map(([other, bit]) => [other, ~bit]);
      return grounded(board, [
        ...ruleOut(board, run, emptyIn(board, run), combinations, 'lacking', { values: { digit } }),
        agree('needed', { ...told, premises, focus: [], draw: drawingOf(board, { struck }) }),
      ]);
    };
    return { ...told, draw: drawingOf(board, { spots, ends: spots, targets }), walk };
  },
};

const POSSIBLE = 1;
const IMPOSSIBLE = -1;

/** Whether the empty cells from the `index`th on can share out `digits`. Adds what each can take to `board.support`. */
function canShareOut(board, index, digits) {
  const { verdicts } = board;
  let taken = 0;
  for (let rest = board.slots[board.empty[index]] & digits; rest !== 0; rest &= rest - 1) {
    const bit = rest & -rest;
    const verdict = digits === bit ? POSSIBLE : verdicts[(digits ^ bit) >> 1];
    if (verdict === POSSIBLE || (verdict === 0 && canShareOut(board, index + 1, digits ^ bit))) taken |= bit;
  }
  board.support[index] |= taken;
  verdicts[digits >> 1] = taken === 0 ? IMPOSSIBLE : POSSIBLE;
  return taken !== 0;
}

/** The digits that some empty cell has as a candidate and has no support for yet. */
function unsupportedDigits({ slots, empty, support }, emptyCount) {
  let digits = 0;
  for (let i = 0; i < emptyCount; i++) digits |= slots[empty[i]] & ~support[i];
  return digits & ALL_DIGITS;
}

export const fewCombinations = {
  id: 'few-combinations',
  tier: 4,
  simple: true,
  scope: longerRuns,
  find(board, run) {
    const emptyCount = listEmpty(board, run);
    const count = emptyCount > 2 ? listFitting(board, run, emptyCount) : 0;
    if (count === 0) return false;
    const { empty, fitting, support } = board;
    board.verdicts.fill(0);
    support.fill(0);
    for (let i = 0, doubted = ALL_DIGITS; i < count; i++) {
      if ((fitting[i] & doubted) === 0 || !canShareOut(board, 0, fitting[i])) continue;
      doubted = unsupportedDigits(board, emptyCount);
      if (doubted === 0) return false;
    }
    for (let i = 0; i < emptyCount; i++) {
      const unsupported = board.candidatesAt(empty[i]) & ~support[i];
      if (unsupported === 0) continue;
      let cases = 0;
      for (let c = 0; c < count; c++) if ((fitting[c] & unsupported) !== 0) cases++;
      // A step is about one digit, to keep its proof short.
      for (let rest = cases <= MOST_CASES ? unsupported : 0; rest !== 0; rest &= rest - 1) {
        board.strike(empty[i], rest & -rest);
        if (board.step(empty[i], lowestBitIndex(rest))) return true;
      }
    }
    return false;
  },
  explain(board, run, cell, digit) {
    const told = aboutCandidates(board, run, { digit });
    const walk = () => {
      const bit = 1 << digit;
      const combinations = board.combinationsLeft(run).flatMap((digits) => (digits & bit ? [digits ^ bit] : []));
      const values = { digit, others: board.restOf(run) - digit, cells: board.emptyCounts[run] - 1 };
      return grounded(board, [
        ...ruleOut(board, run, emptyIn(board, run, cell), combinations, 'here', { values, facts: [[cell, bit]] }),
        agree('notHere', { values, area: told.area }),
      ]);
    };
    return { ...told, walk };
  },
};
