import { bitCount, bitIndexes } from '../../engine/bits.js';
import { maskOf } from '../../engine/candidates/board.js';
import { drawingOf } from '../../engine/candidates/evidence.js';
import { cheapest, times } from '../../engine/lists.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { asSum } from './combinations.js';
import { aboutRun } from './evidence.js';

/** The walk that rules out some of a run's combinations, one reason a stop. */

/** The subsets of a list that are not empty. */
const subsetsOf = (items) => times((1 << items.length) - 1, (picks) => items.filter((_, i) => ((picks + 1) >> i) & 1));

/** Some digits have too few cells between them. */
function crowding(board, cells, digits) {
  const mask = maskOf(digits);
  const places = cells.filter((cell) => (board.slots[cell] & mask) !== 0);
  if (places.length >= digits.length) return [];
  const others = cells.filter((cell) => !places.includes(cell));
  const spots = places.flatMap((cell) => bitIndexes(board.slots[cell] & mask).map((digit) => [cell, digit]));
  return {
    size: digits.length,
    rulesOut: (combination) => (combination & mask) === mask,
    tell: () => ({
      values: { reason: places.length === 0 ? 'noCell' : 'fewCells', digits, count: places.length },
      premises: others.map((cell) => [cell, ~mask]),
      focus: [],
      spots,
      culprits: places.length === 0 ? cells : places,
    }),
  };
}

/** Some cells have too few of a combination's digits between them. */
function starving(board, cells, combination) {
  const candidates = cells.reduce((digits, cell) => digits | board.candidatesAt(cell), 0);
  const usable = candidates & combination;
  if (bitCount(usable) >= cells.length) return [];
  return {
    size: cells.length,
    rulesOut: (other) => (other & candidates & ~usable) === 0,
    tell(used) {
      const lacking = used & ~usable;
      const reason = cells.length === 1 ? 'noDigit' : 'fewDigits';
      return {
        values: { reason, digits: bitIndexes(usable), lacking: bitIndexes(lacking), cells: cells.length },
        premises: cells.map((cell) => [cell, ~lacking]),
        focus: cells,
        culprits: cells,
      };
    },
  };
}

/** A combination that cannot be shared out among the cells always fails in one of the two ways. The smallest reasons are kept. */
function reasonsAgainst(board, cells, combination) {
  const reasons = [
    ...subsetsOf(cells).flatMap((some) => starving(board, some, combination)),
    ...subsetsOf(bitIndexes(combination)).flatMap((digits) => crowding(board, cells, digits)),
  ];
  const smallest = Math.min(...reasons.map(({ size }) => size));
  return reasons.filter(({ size }) => size === smallest);
}

/**
 * A case that leaves `cells` only `combinations`, none of which fits them. `key` and `fields` make its first stop.
 * @returns {import('../../engine/walk.js').Stop[]}
 */
export function ruleOut(board, run, cells, combinations, key, { values, facts = [] }) {
  const { area } = board.units[run];
  const about = aboutRun(board, run, { ...values, combinations: combinations.map(asSum), count: combinations.length });
  const stops = [
    suppose(combinations.length > 0 ? 'ways' : 'noWays', {
      ...about,
      values: { ...about.values, supposed: key },
      facts,
      focus: [],
    }),
  ];
  const reasons = combinations.flatMap((combination) => reasonsAgainst(board, cells, combination));
  for (let left = combinations; left.length > 0;) {
    const useful = reasons.filter((reason) => left.some(reason.rulesOut));
    // The reason that rules out most, where a simpler one is worth a little more than one combination.
    const reason = cheapest(useful, ({ size, rulesOut }) => size - left.filter(rulesOut).length * 0.9);
    const out = left.filter(reason.rulesOut);
    left = left.filter((combination) => !out.includes(combination));
    const { spots, culprits, ...told } = reason.tell(out.reduce((used, digits) => used | digits));
    const fields = {
      ...told,
      values: { ...told.values, out: out.map(asSum), left: left.map(asSum) },
      area,
      clues: about.clues,
      draw: drawingOf(board, { spots, struck: told.premises.map(([cell, mask]) => [cell, ~mask]) }),
    };
    stops.push(
      left.length > 0
        ? follow('ruleOut', fields)
        : clash('ruleOutLast', { ...fields, at: culprits.map((cell) => board.placeOfSlot(cell)) }),
    );
  }
  return stops;
}
