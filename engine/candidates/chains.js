import { lowestBitIndex } from '../bits.js';
import { times, unique } from '../lists.js';
import { everyCell } from '../stage.js';
import { STRIDE, UNWRITTEN } from './board.js';
import { barredCells, candidatesFact, confinedFacts, drawingOf, struckDigits, targetsOf } from './evidence.js';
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
  for (let i = links.firstClashOf(board, end); clashes[i] >= 0; i++) {
    if (clashesWithStartIn[clashes[i]] === searches) board.strike(cellOf(clashes[i]), 1 << digitOf(clashes[i]));
  }
  return board.step(start, end);
}

/** Takes `node` as false because `cause` is true, and queues what that makes true. Returns the queue's new length. */
function crossLinks(links, node, cause, kinds, queued) {
  const { searches, trueIn, falseIn } = links;
  falseIn[node] = searches;
  links.falseFrom[node] = cause;
  let length = queued;
  for (let rest = links.kinds[node] & kinds; rest !== 0; rest &= rest - 1) {
    const partner = links.partners[node * KIND_SPAN + (rest & -rest)];
    if (trueIn[partner] === searches || falseIn[partner] === searches) continue;
    trueIn[partner] = searches;
    links.trueFrom[partner] = node;
    links.trueBy[partner] = rest & -rest;
    links.queue[length++] = partner;
  }
  return length;
}

function crossFrom(board, links, node, kinds, mixed, queued) {
  const { clashes, falseIn, searches, kinds: kindsOf } = links;
  let length = queued;
  for (let i = links.firstClashOf(board, node), next = clashes[i]; next >= 0; next = clashes[++i]) {
    // The other candidates of the node's own cell come last.
    if (!mixed && (next ^ node) < STRIDE) break;
    if ((kindsOf[next] & kinds) !== 0 && falseIn[next] !== searches)
      length = crossLinks(links, next, node, kinds, length);
  }
  return length;
}

/** Breadth first from "start is false", so each end is reached by its shortest chain. */
function searchFrom(board, links, start, shape) {
  const { queue, clashes } = links;
  const mixed = shape.mixed === true;
  links.searches++;
  for (let i = links.firstClashOf(board, start); clashes[i] >= 0; i++)
    links.clashesWithStartIn[clashes[i]] = links.searches;
  const digit = digitOf(start);
  let from = 0;
  let length = crossLinks(links, start, -1, shape.links[0], 0);
  for (let depth = 1; from < length; depth++) {
    const isLast = depth === shape.links.length;
    const mayEnd = isLast || (shape.mayStopShort === true && depth > 1);
    for (const to = length; from < to; from++) {
      if (mayEnd && (mixed || digitOf(queue[from]) === digit) && strikeBetween(board, links, start, queue[from]))
        return true;
      if (!isLast) length = crossFrom(board, links, queue[from], shape.links[depth], mixed, length);
    }
  }
  return false;
}

function explainChain(board, site, start, end) {
  const { trueFrom, trueBy, falseFrom } = board.links;
  const nodes = [];
  for (let node = end; node >= 0; node = falseFrom[trueFrom[node]]) nodes.unshift(trueFrom[node], node);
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
export const chain = ({ shapes, ...fields }) => ({
  scope: everyCell,
  find(board, cell) {
    if ((board.slots[cell] & UNWRITTEN) === 0) return false;
    const links = linksOf(board);
    // One end of every chain is true, so a generator that knows the solution starts only there.
    const starts = board.candidatesAt(cell) & (board.truth === null ? ~0 : board.truth[cell]);
    for (let rest = starts; rest !== 0; rest &= rest - 1) {
      const start = nodeOf(cell, lowestBitIndex(rest));
      for (let i = 0; i < shapes.length; i++) {
        if ((links.kinds[start] & shapes[i].links[0]) !== 0 && searchFrom(board, links, start, shapes[i])) return true;
      }
    }
    return false;
  },
  explain: explainChain,
  ...fields,
});

const upTo = (longest, kinds, mixed) => [{ links: times(longest, () => kinds), mayStopShort: true, mixed }];

export const xyWing = (fields) => chain({ id: 'xy-wing', shapes: [{ links: [CELL, CELL, CELL] }], ...fields });

export const wWing = (fields) => chain({ id: 'w-wing', shapes: [{ links: [CELL, ANY_UNIT, CELL] }], ...fields });

/** `longest` counts strong links. */
export const xChain = ({ longest, ...fields }) => chain({ id: 'x-chain', shapes: upTo(longest, ANY_UNIT), ...fields });

export const xyChain = ({ longest, ...fields }) => chain({ id: 'xy-chain', shapes: upTo(longest, CELL), ...fields });

export const alternatingChain = ({ longest, ...fields }) =>
  chain({ id: 'alternating-chain', shapes: upTo(longest, ANY_UNIT | CELL, true), ...fields });
