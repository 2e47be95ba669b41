import { lowestBitIndex } from '../bits.js';
import { times, unique } from '../lists.js';
import { emptyCells, STRIDE, UNWRITTEN } from './board.js';
import { barredCells, candidatesFact, confinedFacts, drawingOf, struckDigits, targetsOf } from './evidence.js';
import { ANY_UNIT } from './layout.js';
import { CELL, cellOf, digitOf, KIND_SPAN, linksOf, nodeOf, ROOT } from './links.js';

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

function explainChain(board, site, start, end) {
  const { trueFrom, trueBy, falseFrom } = board.links;
  const nodes = [];
  for (let node = end; node !== ROOT; node = falseFrom[trueFrom[node]]) nodes.unshift(trueFrom[node], node);
  const spots = nodes.map((node) => [cellOf(node), digitOf(node)]);
  const told = { premises: [], clues: [], focus: [], area: [] };
  const confined = [];
  for (let i = 1; i < nodes.length; i += 2) {
    const [cell, digit] = spots[i];
    const unit = board.unitsOf[cell].find((own) => board.units[own].kind === trueBy[nodes[i]]);
    if (unit === undefined) {
      told.premises.push(candidatesFact(board, cell));
      told.focus.push(cell);
    } else {
      const why = board.explainRequired(unit, 1 << digit);
      told.premises.push(...confinedFacts(board, unit, digit), ...why.premises);
      confined.push([unit, digit]);
      told.clues.push(...why.clues);
      told.area.push(...board.units[unit].area);
    }
  }
  const links = times(spots.length - 1, (i) => ({ from: spots[i], to: spots[i + 1], strong: i % 2 === 0 }));
  const crowded = targetsOf(board).filter(({ cell }) => spots.some(([other]) => other === cell));
  const targets = crowded.map((target) => ({ ...target, kept: 0 }));
  // A cross names no digit, so it is drawn only where all the tinted units speak of the same one.
  const barred = unique(confined.map(([, digit]) => digit)).length === 1 ? confined : [];
  const taken = [...spots.map(([cell]) => cell), ...targetsOf(board).map(({ cell }) => cell)];
  const crosses = barred.flatMap((pair) => barredCells(board, ...pair)).filter((cell) => !taken.includes(cell));
  const [digit, second, , third] = nodes.map(digitOf);
  const last = digitOf(end);
  return {
    ...told,
    key: digit === last ? 'text' : cellOf(start) === cellOf(end) ? 'oneCell' : 'twoDigits',
    values: { ...board.grid.addressOf(cellOf(start)), digit, second, third, last, struck: struckDigits(board) },
    draw: drawingOf(board, { spots, links, targets, crosses, ends: [spots[0], spots[spots.length - 1]] }),
  };
}

/** @param {{shapes: Shape[]}} fields */
export function chain({ shapes, ...fields }) {
  const firstKinds = shapes.reduce((kinds, shape) => kinds | shape.links[0], 0);
  const isOneDigit = shapes.every((shape) => shape.links.every((kinds) => (kinds & CELL) === 0) && !shape.mixed);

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
    explain: explainChain,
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
