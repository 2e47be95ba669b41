import { lowestBitIndex } from '../bits.js';
import { chainsOf } from '../chains.js';
import { times } from '../lists.js';
import { emptyCells, STRIDE, UNWRITTEN } from './board.js';
import { explainEnds } from './chainEvidence.js';
import { ANY_UNIT } from './layout.js';
import {
  CELL,
  cellOf,
  contradictsItself,
  denialOf,
  deniedBy,
  digitOf,
  graph,
  nodeOf,
  strongLinksOf,
  withinCell,
} from './links.js';

/** One of the two ends is true, so whatever clashes with both is false. */
function strikeBetween(board, denial, end, chains) {
  const start = deniedBy(board, denial);
  const first = cellOf(start);
  const last = cellOf(end);
  const digit = digitOf(start);
  const bit = 1 << digit;
  const lastBit = 1 << digitOf(end);
  const { slots } = board;
  if (start === end) return false;
  if (first === last) board.strike(first, ~(bit | lastBit));
  else if (bit === lastBit) {
    const peers = board.peersOf(last, digit);
    for (let i = 0, count = peers.length; i < count; i++) {
      if ((slots[peers[i]] & bit) !== 0 && board.sees(first, peers[i], digit)) board.strike(peers[i], bit);
    }
  } else {
    if ((slots[first] & lastBit) !== 0 && board.sees(first, last, digitOf(end))) board.strike(first, lastBit);
    if ((slots[last] & bit) !== 0 && board.sees(first, last, digit)) board.strike(last, bit);
  }
  if (board.pendingCount === 0) return false;
  const found = chains.chainTo(end);
  if (contradictsItself(board, found)) board.pendingCount = 0;
  return board.step(found);
}

const strikeIfAlike = (board, denial, end, chains) =>
  ((denial ^ end) & (STRIDE - 1)) === 0 && strikeBetween(board, denial, end, chains);

/**
 * A technique that finds chains, read from either end. Wings are short chains of a fixed shape.
 * @param {number[][]} shapes For each shape, the kinds that each of its strong links may be, in order.
 * @param {boolean} [mayStopShort] Two links or more will do.
 * @param {boolean} [mixed] The chain may change digit inside any cell, and its ends may differ.
 */
export function chain({ shapes, mayStopShort = false, mixed = false, ...fields }) {
  const searches = shapes.map((shape) => ({
    kinds: mixed ? shape.map((kinds) => kinds | withinCell(kinds)) : shape,
    shortest: mayStopShort ? 2 : shape.length,
    ends: mixed ? strikeBetween : strikeIfAlike,
  }));
  const firstKinds = shapes.reduce((kinds, shape) => kinds | shape[0], 0);
  const isOneDigit = !mixed && shapes.flat().every((kinds) => (kinds & CELL) === 0);

  function findFrom(board, start, startKinds) {
    const fruitless = isOneDigit ? board.fruitlessFor(fields.id) : null;
    const version = isOneDigit ? board.versionOfDigit(digitOf(start)) : 0;
    if (isOneDigit && fruitless[start] === version) return false;
    const chains = chainsOf(board, graph);
    for (let i = 0; i < searches.length; i++) {
      if ((startKinds & shapes[i][0]) !== 0 && chains.search(board, denialOf(board, start), searches[i])) return true;
    }
    // A listener may pass over what was found.
    if (isOneDigit && board.listener === null) fruitless[start] = version;
    return false;
  }

  return {
    scope: emptyCells,
    find(board, cell) {
      const { kinds } = strongLinksOf(board);
      // One end of every chain is true, so a generator that knows the solution starts only there.
      const starts = board.slots[cell] & ~UNWRITTEN & (board.truth === null ? ~0 : board.truth[cell]);
      for (let rest = starts; rest !== 0; rest &= rest - 1) {
        const start = nodeOf(cell, lowestBitIndex(rest));
        if ((kinds[start] & firstKinds) !== 0 && findFrom(board, start, kinds[start])) return true;
      }
      return false;
    },
    explain: (board, cell, found) => explainEnds(board, found),
    ...fields,
  };
}

/** `longest` counts strong links. */
const chainOfAny =
  (id, kinds, mixed) =>
  ({ longest, ...fields }) =>
    chain({ id, shapes: [times(longest, () => kinds)], mayStopShort: true, mixed, ...fields });

export const xyWing = (fields) => chain({ id: 'xy-wing', shapes: [[CELL, CELL, CELL]], ...fields });
export const wWing = (fields) => chain({ id: 'w-wing', shapes: [[CELL, ANY_UNIT, CELL]], ...fields });
export const xChain = chainOfAny('x-chain', ANY_UNIT);
export const xyChain = chainOfAny('xy-chain', CELL);
export const alternatingChain = chainOfAny('alternating-chain', ANY_UNIT | CELL, true);
