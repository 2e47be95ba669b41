import { EITHER, NO, YES } from '../../engine/board.js';
import { corridorTechnique } from '../../engine/lines/loop.js';
import { unique } from '../../engine/lists.js';
import { everyCell } from '../../engine/stage.js';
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

/** A technique's `find`, from `fails(board, bar)`. What that returns, unless it is 0, goes to `explain` after the bar. */
const byBars = (fails) => (board, cell) => {
  if (!board.hasPearl(cell) || board.openAt[cell] < 2) return false;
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
  scope: everyCell,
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

// The bars that follow from the first, each because the one before it clashes with its other choice.
const chain = new Int32Array(LONGEST_CHAIN);

function isChosen(bar, length) {
  for (let i = 0; i < length; i++) if (chain[i] >> 1 === bar >> 1) return true;
  return false;
}

/** The length of a chain whose last bar clashes with an earlier one, or 0. */
function extend(board, length) {
  const last = chain[length - 1];
  const nearby = board.bars.nearby[cellOf(last)];
  for (let i = 0; i < nearby.length; i++) {
    const cell = nearby[i];
    if (!board.hasPearl(cell) || board.openAt[cell] < 2) continue;
    const colour = board.clues[cell];
    for (let bar = cell * BARS_A_CELL + FIRST_BAR[colour]; bar < cell * BARS_A_CELL + END_BAR[colour]; bar++) {
      if (!isOpenChoice(board, bar) || isChosen(bar, length) || !clashes(board, last, bar)) continue;
      chain[length] = bar ^ 1;
      for (let earlier = 0; earlier < length; earlier++) if (clashes(board, chain[earlier], bar ^ 1)) return length + 1;
      const found = length + 1 < LONGEST_CHAIN ? extend(board, length + 1) : 0;
      if (found > 0) return found;
    }
  }
  return 0;
}

export const pearlChain = {
  id: 'pearl-chain',
  tier: 4,
  scope: everyCell,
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
