import { EITHER, NO, YES } from '../../engine/board.js';
import { STEP_X, STEP_Y } from '../../engine/grid.js';
import { sum, unique } from '../../engine/lists.js';
import { NOBODY } from './board.js';
import { drawnFacts, openOver, showOptions, showSpots, whyRuledOut } from './evidence.js';
import { everyRectangle, openCells } from './scopes.js';

/** Techniques that rule a rectangle out by what it would leave for the others. */

const MOST_OPTIONS_SHOWN = 6;

export const wouldStrand = {
  id: 'would-strand',
  tier: 4,
  scope: openCells,
  find(board, cell) {
    const count = board.drawn[cell] !== NOBODY || board.isNumber(cell) ? 0 : board.gather(cell);
    if (count === 0) return false;
    const { slots, left, top, right, bottom, answerCount } = board;
    const core = board.coreOfOptions(count);
    if (core.right - core.left === 1 && core.bottom - core.top === 1) return false;
    // To overlap rectangles that share a cell is to overlap the block that they share.
    for (let rect = 0; rect < answerCount; rect++) {
      if (slots[rect] !== EITHER || left[rect] >= core.right || right[rect] <= core.left) continue;
      if (top[rect] >= core.bottom || bottom[rect] <= core.top || board.covers(rect, cell)) continue;
      board.conclude(rect, NO);
      if (board.step(rect)) return true;
    }
    return false;
  },
  explain(board, cell, rect) {
    const number = board.numberOf[rect];
    const options = openOver(board, cell);
    const drawings = [showOptions(board, options.slice(0, MOST_OPTIONS_SHOWN)), showSpots(board, [cell])];
    return {
      values: { clue: board.clues[number] },
      clues: unique([number, ...options.map((option) => board.numberOf[option])]),
      premises: whyRuledOut(board, [cell], (other) => !board.overlaps(rect, other)),
      draw: (sketch) => drawings.forEach((draw) => draw(sketch)),
    };
  },
};

const LARGEST_POCKET = 24;

/** Lists in `board.pocket` the free cells that connect to `first` without crossing `rect`. Returns how many, or 0 if too many to count. */
function floodPocket(board, first, rect) {
  const { pocket, visited, drawn } = board;
  const { beside } = board.grid;
  const visit = ++board.visit;
  let count = 0;
  pocket[count++] = first;
  visited[first] = visit;
  for (let i = 0; i < count; i++) {
    if (count > LARGEST_POCKET) return 0;
    for (let side = 0; side < 4; side++) {
      const next = beside[pocket[i] * 4 + side];
      if (next < 0 || visited[next] === visit || drawn[next] !== NOBODY || board.covers(rect, next)) continue;
      visited[next] = visit;
      pocket[count++] = next;
    }
  }
  return count;
}

/** Walks round a rectangle, and lists in `board.options` the first cell of each free stretch that follows a wall. */
function listOpenings(board, rect) {
  const { drawn, options, width, height } = board;
  const across = board.right[rect] - board.left[rect] + 1;
  const down = board.bottom[rect] - board.top[rect] + 1;
  let x = board.left[rect] - 1;
  let y = board.top[rect] - 1;
  let wasFree = x >= 0 && y >= 0 && drawn[y * width + x] === NOBODY;
  let count = 0;
  for (let side = 1; side <= 4; side++) {
    for (let steps = side & 1 ? across : down; steps > 0; steps--) {
      x += STEP_X[side & 3];
      y += STEP_Y[side & 3];
      const isFree = x >= 0 && y >= 0 && x < width && y < height && drawn[y * width + x] === NOBODY;
      if (isFree && !wasFree) options[count++] = y * width + x;
      wasFree = isFree;
    }
  }
  return count;
}

/** Only a drawn rectangle changes the pockets. */
const rectanglesAmongWalls = {
  ...everyRectangle,
  wake({ slots, answerCount }, slot, stage) {
    if (slots[slot] !== YES) return;
    for (let rect = 0; rect < answerCount; rect++) if (slots[rect] === EITHER) stage.add(rect);
  },
};

export const areaCount = {
  id: 'area-count',
  tier: 3,
  sweeping: true,
  scope: rectanglesAmongWalls,
  find(board, rect) {
    const openings = board.slots[rect] === EITHER ? listOpenings(board, rect) : 0;
    if (openings < 2) return false;
    const { pocket, options, clues } = board;
    for (let opening = 0; opening < openings; opening++) {
      const area = floodPocket(board, options[opening], rect);
      let total = 0;
      for (let i = 0; i < area; i++) if (board.isNumber(pocket[i])) total += clues[pocket[i]];
      if (total === area) continue;
      board.conclude(rect, NO);
      if (board.step(options[opening])) return true;
    }
    return false;
  },
  explain(board, rect, first) {
    const cells = Array.from(board.pocket.subarray(0, floodPocket(board, first, rect)));
    const numbers = cells.filter((cell) => board.isNumber(cell));
    const total = sum(numbers.map((number) => board.clues[number]));
    return {
      key: total === 0 ? 'empty' : 'text',
      values: { clue: board.clues[board.numberOf[rect]], area: cells.length, total },
      clues: numbers,
      premises: drawnFacts(board, cells.flatMap(board.grid.neighboursOf)),
      focus: [],
      area: cells.map(board.grid.placeOf),
      draw: showSpots(board, cells),
    };
  },
};
