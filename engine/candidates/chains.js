import { lowestBitIndex } from '../bits.js';
import { times } from '../lists.js';
import { emptyCells, STRIDE, UNWRITTEN } from './board.js';
import { explainChain } from './chainEvidence.js';
import { ANY_UNIT } from './layout.js';
import { CELL, cellOf, digitOf, KIND_SPAN, linksOf, nodeOf } from './links.js';

/**
 * @typedef {object} Shape The chains that a technique accepts, read from either end. Wings are short chains of a fixed shape.
 * @property {number[]} links The kinds that each strong link may be, in order.
 * @property {boolean} [mayStopShort] Fewer links will do.
 * @property {boolean} [mixed] The chain may change digit inside any cell, and its ends may differ.
 */

/** One of the two ends is true, so whatever clashes with both is false. */
function strikeBetween(board, links, start, end) {
  const { clashes, clashesWithStartIn, searches } = links;
  if (links.markedIn !== searches) {
    links.markedIn = searches;
    for (let i = links.firstClashOf(board, start); clashes[i] >= 0; i++) clashesWithStartIn[clashes[i]] = searches;
  }
  for (let i = links.firstClashOf(board, end), node = clashes[i]; node >= 0; node = clashes[++i]) {
    if (clashesWithStartIn[node] === searches) board.strike(cellOf(node), 1 << digitOf(node));
  }
  return board.pendingCount > 0 && board.step(start, end);
}

/**
 * Breadth first from "start is false", so each end is reached by its shortest chain. A true node in the queue makes its
 * clashes false, and their partners true. The loops are in one function because calls are slow on Hermes.
 */
function searchFrom(board, links, start, shape) {
  const { queue, clashes, clashesFrom, kinds, partners, trueIn, falseIn } = links;
  const mixed = shape.mixed === true;
  const longest = shape.links.length;
  const shortest = shape.mayStopShort === true && longest > 1 ? 2 : longest;
  const search = links.beginSearch(start);
  for (let depth = 0, from = 0, length = 1; from < length; depth++) {
    const wanted = depth < longest ? shape.links[depth] : 0;
    for (const to = length; from < to; from++) {
      const node = queue[from];
      const mayEnd = depth >= shortest && (mixed || ((node ^ start) & (STRIDE - 1)) === 0);
      if (mayEnd && strikeBetween(board, links, start, node)) return true;
      if (wanted === 0) continue;
      let i = clashesFrom[node];
      if (i < 0) i = links.firstClashOf(board, node);
      for (let next = clashes[i]; next >= 0; next = clashes[++i]) {
        let rest = kinds[next] & wanted;
        if (rest === 0 || falseIn[next] === search) continue;
        // The other candidates of the node's own cell come last.
        if (!mixed && depth > 0 && (next ^ node) < STRIDE) break;
        falseIn[next] = search;
        for (; rest !== 0; rest &= rest - 1) {
          const partner = partners[next * KIND_SPAN + (rest & -rest)];
          if (trueIn[partner] === search || falseIn[partner] === search) continue;
          trueIn[partner] = search;
          links.falseFrom[next] = node;
          links.trueFrom[partner] = next;
          links.trueBy[partner] = rest & -rest;
          queue[length++] = partner;
        }
      }
    }
  }
  return false;
}

/** @param {{shapes: Shape[]}} fields A chain that has no fixed shape is too long to describe, so its hint letters the cells. */
export function chain({ shapes, ...fields }) {
  const firstKinds = shapes.reduce((kinds, shape) => kinds | shape.links[0], 0);
  const isOneDigit = shapes.every((shape) => shape.links.every((kinds) => (kinds & CELL) === 0) && !shape.mixed);
  const isLettered = shapes[0].mayStopShort === true;

  function findFrom(board, links, start) {
    const fruitless = isOneDigit ? board.fruitlessFor(fields.id) : null;
    const version = isOneDigit ? board.versionOfDigit(digitOf(start)) : 0;
    if (isOneDigit && fruitless[start] === version) return false;
    for (let i = 0; i < shapes.length; i++) {
      if ((links.kinds[start] & shapes[i].links[0]) !== 0 && searchFrom(board, links, start, shapes[i])) return true;
    }
    // A listener may pass over what was found.
    if (isOneDigit && board.listener === null) fruitless[start] = version;
    return false;
  }

  return {
    scope: emptyCells,
    find(board, cell) {
      const links = linksOf(board);
      // One end of every chain is true, so a generator that knows the solution starts only there.
      const starts = board.slots[cell] & ~UNWRITTEN & (board.truth === null ? ~0 : board.truth[cell]);
      for (let rest = starts; rest !== 0; rest &= rest - 1) {
        const start = nodeOf(cell, lowestBitIndex(rest));
        if ((links.kinds[start] & firstKinds) !== 0 && findFrom(board, links, start)) return true;
      }
      return false;
    },
    explain: (board, cell, start, end) => explainChain(board, start, end, isLettered),
    ...fields,
  };
}

const upTo = (longest, kinds, mixed) => [{ links: times(longest, () => kinds), mayStopShort: true, mixed }];

export const xyWing = (fields) => chain({ id: 'xy-wing', shapes: [{ links: [CELL, CELL, CELL] }], ...fields });

export const wWing = (fields) => chain({ id: 'w-wing', shapes: [{ links: [CELL, ANY_UNIT, CELL] }], ...fields });

/** `longest` counts strong links. */
export const xChain = ({ longest, ...fields }) => chain({ id: 'x-chain', shapes: upTo(longest, ANY_UNIT), ...fields });

export const xyChain = ({ longest, ...fields }) => chain({ id: 'xy-chain', shapes: upTo(longest, CELL), ...fields });

export const alternatingChain = ({ longest, ...fields }) =>
  chain({ id: 'alternating-chain', shapes: upTo(longest, ANY_UNIT | CELL, true), ...fields });
