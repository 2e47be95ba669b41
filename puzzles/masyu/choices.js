import { EITHER, NO, NO_CLUE, YES } from '../../engine/board.js';
import { corridorTechnique } from '../../engine/lines/loop.js';
import { unique } from '../../engine/lists.js';
import { drawBadge } from '../common/hintMarks.js';
import { drawPointed } from '../common/lineLook.js';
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

function drawTried(board, tried) {
  const places = tried.flatMap((bar) => edgesOf(board, bar)).map((edge) => board.placeOfSlot(edge));
  return (sketch) => drawPointed(sketch, places);
}

/** The pearls with a choice left, looked at again after any change. */
const openPearls = {
  count: (board) => board.nodeCount,
  list({ clues, openAt, nodeCount }, into) {
    let count = 0;
    for (let cell = 0; cell < nodeCount; cell++) if (clues[cell] !== NO_CLUE && openAt[cell] > 1) into[count++] = cell;
    return count;
  },
};

/** A technique's `find`, from `fails(board, bar)`. What that returns, unless it is 0, goes to `explain` after the bar. */
const byBars = (fails) => (board, cell) => {
  if (!board.hasPearl(cell)) return false;
  const colour = board.clues[cell];
  for (let bar = cell * BARS_A_CELL + FIRST_BAR[colour]; bar < cell * BARS_A_CELL + END_BAR[colour]; bar++) {
    const reason = isOpenChoice(board, bar) ? fails(board, bar) : 0;
    if (reason === 0) continue;
    takeOtherBar(board, bar);
    if (board.step(bar, reason)) return true;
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
  id: 'closing-pearl',
  tier: 3,
  sweeping: true,
  scope: openPearls,
  find: byBars((board, bar) => (closesEarly(board, bar) ? 1 : 0)),
  explain(board, cell, bar) {
    const lines = board.linesFrom(edgesOf(board, bar).flatMap((edge) => [board.from[edge], board.to[edge]]));
    return {
      key: colourKey(board, cell),
      clues: [cell],
      premises: [...lines, ...board.lineBesides(lines)],
      draw: drawTried(board, [bar]),
    };
  },
};

export const pearlCorridor = corridorTechnique('pearl-corridor', 4, drawPointed, (board, cell, edge) => {
  if (board.clues[cell] !== WHITE || board.openAt[cell] < 4) return -1;
  return board.edgesAt[board.edgesAt.indexOf(edge, cell * 4) ^ 2];
});

function rulesOut({ lines, crosses }, bar, other) {
  for (let i = bar * 3; i < bar * 3 + 3; i++) {
    if (crosses[i] === lines[other * 2] || crosses[i] === lines[other * 2 + 1]) return true;
  }
  return false;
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

const clashes = (board, bar, other) =>
  rulesOut(board.bars, bar, other) || rulesOut(board.bars, other, bar) || branchOf(board, bar, other) >= 0;

/** The bars that are open choices, and for each one that has been asked about, those of other pearls that it clashes with. */
function openBarsOf(board) {
  if (board.openBars?.version === board.version) return board.openBars;
  const bars = [];
  for (let cell = 0; cell < board.nodeCount; cell++) {
    const colour = board.clues[cell];
    if (colour === NO_CLUE || board.openAt[cell] < 2) continue;
    for (let bar = cell * BARS_A_CELL + FIRST_BAR[colour]; bar < cell * BARS_A_CELL + END_BAR[colour]; bar += 2) {
      if (isOpenChoice(board, bar)) bars.push(bar, bar + 1);
    }
  }
  board.openBars = { version: board.version, bars, rivals: new Map() };
  return board.openBars;
}

function rivalsOf(board, bar) {
  const { bars, rivals } = openBarsOf(board);
  if (rivals.has(bar)) return rivals.get(bar);
  const { middle } = board.bars;
  const { rowOf, columnOf } = board.grid;
  const found = [];
  for (let i = 0; i < bars.length; i++) {
    // Bars whose middles lie further apart share no cell.
    const down = rowOf[middle[bars[i]]] - rowOf[middle[bar]];
    const across = columnOf[middle[bars[i]]] - columnOf[middle[bar]];
    if (down * down + across * across > 4 || cellOf(bars[i]) === cellOf(bar)) continue;
    if (clashes(board, bar, bars[i])) found.push(bars[i]);
  }
  rivals.set(bar, found);
  return found;
}

// The bars that follow from the first, each because the one before it clashes with its other choice.
const chain = new Int32Array(LONGEST_CHAIN);

function isChosen(bar, length) {
  for (let i = 0; i < length; i++) if (chain[i] >> 1 === bar >> 1) return true;
  return false;
}

/** The length of a chain whose last bar clashes with an earlier one, or 0. */
function extend(board, length) {
  const rivals = rivalsOf(board, chain[length - 1]);
  for (let i = 0; i < rivals.length; i++) {
    if (isChosen(rivals[i], length)) continue;
    chain[length] = rivals[i] ^ 1;
    const ruledOut = rivalsOf(board, chain[length]);
    for (let earlier = 0; earlier < length; earlier++) if (ruledOut.includes(chain[earlier])) return length + 1;
    const found = length + 1 < LONGEST_CHAIN ? extend(board, length + 1) : 0;
    if (found > 0) return found;
  }
  return 0;
}

export const pearlChain = {
  id: 'pearl-chain',
  tier: 4,
  scope: openPearls,
  find: byBars((board, bar) => {
    chain[0] = bar;
    return extend(board, 1);
  }),
  explain(board, cell, bar, length) {
    const bars = Array.from(chain.subarray(0, length));
    const last = bars[length - 1];
    const pairs = bars.slice(1).map((forced, i) => [bars[i], forced ^ 1]);
    pairs.push([bars.find((earlier) => earlier !== last && clashes(board, earlier, last)), last]);
    const branches = pairs.map((pair) => branchOf(board, ...pair)).filter((node) => node >= 0);
    return {
      key: colourKey(board, cell),
      clues: unique(bars.map(cellOf)),
      premises: branches.flatMap((node) => board.edgesRound(node, YES)),
      draw(sketch) {
        drawTried(board, bars)(sketch);
        bars.forEach((tried, i) => drawBadge(sketch, board.placeOfSlot(edgesOf(board, tried)[1]), i + 1));
      },
    };
  },
};
