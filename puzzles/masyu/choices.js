import { EITHER, NO, NO_CLUE, YES } from '../../engine/board.js';
import { anyLinks, chainsOf, explainChain } from '../../engine/chains.js';
import { agree, clash, follow, suppose } from '../../engine/walk.js';
import { loopCloses } from '../common/forcedLoop.js';
import { drawHighlight, drawPointed, pointOf } from '../common/lineLook.js';
import { BARS_A_CELL, END_BAR, FIRST_BAR } from './bars.js';
import { WHITE } from './board.js';

/** Techniques that rule out one of a pearl's two bars, so that it takes the other. */

const LONGEST_CHAIN = 5;

const cellOf = (bar) => Math.floor(bar / BARS_A_CELL);

/** Whether a bar and its other choice both have their edges open where they leave the pearl. */
function isOpenChoice({ bars, slots }, bar) {
  for (let i = (bar & ~1) * 2; i < (bar & ~1) * 2 + 4; i++) {
    if (bars.lines[i] < 0 || slots[bars.lines[i]] === NO || (i % 2 === 0 && slots[bars.lines[i]] === YES)) return false;
  }
  return true;
}

function takeOtherBar(board, bar) {
  const { lines } = board.bars;
  board.conclude(lines[(bar ^ 1) * 2], YES);
  board.conclude(lines[(bar ^ 1) * 2 + 1], YES);
}

const edgesOf = (board, bar) => [board.bars.lines[bar * 2], board.bars.lines[bar * 2 + 1]];
const colourKey = (board, cell) => (board.clues[cell] === WHITE ? 'white' : 'black');

const linesOf = (board, bar) => edgesOf(board, bar).map((edge) => [edge, YES]);
const placesOf = (board, bar) => edgesOf(board, bar).map((edge) => board.placeOfSlot(edge));

/** The stop of a walk that says a pearl takes a bar. */
const takes = (board, stopOf, key, bar, fields) =>
  stopOf(`${key}.${colourKey(board, cellOf(bar))}`, { clues: [cellOf(bar)], facts: linesOf(board, bar), ...fields });

/** The pearls with a choice left, looked at again after any change. */
const openPearls = {
  count: (board) => board.nodeCount,
  list({ clues, openAt, nodeCount }, into) {
    let count = 0;
    for (let cell = 0; cell < nodeCount; cell++) if (clues[cell] !== NO_CLUE && openAt[cell] > 1) into[count++] = cell;
    return count;
  },
};

/** A technique's `find`, which calls `tryBar(board, bar)` as a `find` on each open choice of a pearl. */
const byBars = (tryBar) => (board, cell) => {
  if (!board.hasPearl(cell)) return false;
  const colour = board.clues[cell];
  for (let bar = cell * BARS_A_CELL + FIRST_BAR[colour]; bar < cell * BARS_A_CELL + END_BAR[colour]; bar++) {
    if (isOpenChoice(board, bar) && tryBar(board, bar)) return true;
  }
  return false;
};

/** Whether a bar would join the two ends of one path, and leave other lines out. */
function closesEarly(board, bar) {
  const first = board.bars.lines[bar * 2];
  const second = board.bars.lines[bar * 2 + 1];
  const middle = board.bars.middle[bar];
  const end = board.across(first, middle);
  const joinsEnds = board.linesAt[end] === 1 && board.farEnd[end] === board.across(second, middle);
  return joinsEnds && board.linesAt[middle] === 0 && board.pathLength[end] < board.lineCount();
}

export const closingPearl = {
  id: 'forced-loop',
  tier: 3,
  sweeping: true,
  scope: openPearls,
  find: byBars((board, bar) => {
    if (!closesEarly(board, bar)) return false;
    takeOtherBar(board, bar);
    return board.step(bar);
  }),
  explain(board, cell, bar) {
    const lines = board.linesFrom(edgesOf(board, bar).flatMap((edge) => [board.from[edge], board.to[edge]]));
    const leftOut = board.lineBesides(lines);
    return {
      key: colourKey(board, cell),
      clues: [cell],
      premises: [...lines, ...leftOut],
      focus: leftOut,
      draw(sketch) {
        drawHighlight(sketch, board, lines);
        drawPointed(sketch, placesOf(board, bar));
      },
      walk: () => [
        takes(board, suppose, 'suppose', bar),
        loopCloses(board, 'leftOut', [...lines, ...edgesOf(board, bar)], leftOut),
        takes(board, agree, 'otherWay', bar ^ 1),
      ],
    };
  },
};

/** The edge by which a line that enters an untouched white pearl leaves it, or -1. */
export function throughWhite(board, cell, edge) {
  if (board.clues[cell] !== WHITE || board.openAt[cell] < 4) return -1;
  return board.edgesAt[board.edgesAt.indexOf(edge, cell * 4) ^ 2];
}

/** The cell at which `other` has a line that `bar` rules out: the bar's middle, or its black pearl from behind. Or -1. */
function cellRuledOut({ lines, crosses, middle }, bar, other) {
  for (let i = 0; i < 3; i++) {
    const edge = crosses[bar * 3 + i];
    if (edge === lines[other * 2] || edge === lines[other * 2 + 1]) return i < 2 ? middle[bar] : cellOf(bar);
  }
  return -1;
}

/** A node where an open edge of each bar would meet a line that is already drawn, or -1. */
function branchOf(board, bar, other) {
  const { from, to, slots, linesAt } = board;
  const { lines } = board.bars;
  for (let i = 0; i < 4; i++) {
    const mine = lines[bar * 2 + (i & 1)];
    const theirs = lines[other * 2 + (i >> 1)];
    if (mine === theirs || slots[mine] !== EITHER || slots[theirs] !== EITHER) continue;
    const meets = from[mine] === from[theirs] || from[mine] === to[theirs];
    const node = meets ? from[mine] : to[mine] === from[theirs] || to[mine] === to[theirs] ? to[mine] : -1;
    if (node >= 0 && linesAt[node] > 0) return node;
  }
  return -1;
}

/** A cell at which two bars would break a rule together, or -1. */
function collisionOf(board, bar, other) {
  let cell = cellRuledOut(board.bars, bar, other);
  if (cell < 0) cell = cellRuledOut(board.bars, other, bar);
  return cell < 0 ? branchOf(board, bar, other) : cell;
}

function openBarsOf(board) {
  if (board.openBars?.version === board.version) return board.openBars.bars;
  const bars = [];
  for (let cell = 0; cell < board.nodeCount; cell++) {
    const colour = board.clues[cell];
    if (colour === NO_CLUE || board.openAt[cell] < 2) continue;
    for (let bar = cell * BARS_A_CELL + FIRST_BAR[colour]; bar < cell * BARS_A_CELL + END_BAR[colour]; bar += 2) {
      if (isOpenChoice(board, bar)) bars.push(bar, bar + 1);
    }
  }
  board.openBars = { version: board.version, bars };
  return bars;
}

/** A bar implies the other choice to each bar that it collides with. The reason is the cell where they would. */
const BAR_GRAPH = {
  count: (board) => board.nodeCount * BARS_A_CELL,
  list(board, bar, chains) {
    const bars = openBarsOf(board);
    const { middle } = board.bars;
    const { rowOf, columnOf } = board.grid;
    for (let i = 0; i < bars.length; i++) {
      // Bars whose middles lie further apart share no cell.
      const down = rowOf[middle[bars[i]]] - rowOf[middle[bar]];
      const across = columnOf[middle[bars[i]]] - columnOf[middle[bar]];
      if (down * down + across * across > 4 || cellOf(bars[i]) === cellOf(bar)) continue;
      const cell = collisionOf(board, bar, bars[i]);
      if (cell >= 0) chains.link(bars[i] ^ 1, cell);
    }
  },
};

/** A chain ends where it implies both choices of one pearl. Its last link is then the collision. */
const COLLIDING = {
  kinds: anyLinks(LONGEST_CHAIN),
  shortest: 2,
  ends(board, start, end, chains) {
    if (!chains.has(end ^ 1)) return false;
    const chain = chains.chainTo(end ^ 1, end);
    if (chain.links.length > LONGEST_CHAIN) return false;
    takeOtherBar(board, start);
    return board.step(chain);
  },
};

/** What goes wrong at a link's cell, and the drawn lines that have a part in it. */
function tellCollision(board, { from, to, reason: cell }) {
  const ways = new Set([...edgesOf(board, from), ...edgesOf(board, to ^ 1)]);
  const meeting = board.edgesRound(cell).filter((edge) => ways.has(edge));
  const premises = meeting.length > 2 ? [] : board.edgesRound(cell, YES);
  return { fault: meeting.length + premises.length > 2 ? 'branch' : 'straight', premises };
}

export const pearlChain = {
  id: 'pearl-chain',
  tier: 4,
  scope: openPearls,
  find: byBars((board, bar) => chainsOf(board, BAR_GRAPH).search(board, bar, COLLIDING)),
  explain(board, cell, chain) {
    const last = chain.links[chain.links.length - 1];
    const told = explainChain(chain, {
      opening: takes(board, suppose, 'suppose', chain.start),
      tellLink(link) {
        const { fault, premises } = tellCollision(board, link);
        if (link === last) return clash(`collide.${fault}`, { premises, at: [board.grid.placeOf(link.reason)] });
        const pointed = [...placesOf(board, link.to ^ 1), pointOf(board, link.reason)];
        return takes(board, follow, fault, link.to, { premises, draw: (sketch) => drawPointed(sketch, pointed) });
      },
      ending: takes(board, agree, 'otherWay', chain.start ^ 1),
    });
    return {
      ...told,
      key: colourKey(board, cell),
      draw: (sketch) => drawPointed(sketch, placesOf(board, chain.start)),
    };
  },
};
