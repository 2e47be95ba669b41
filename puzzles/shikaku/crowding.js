import { EITHER, YES } from '../../engine/board.js';
import { STEP_X, STEP_Y } from '../../engine/grid.js';
import { sum, unique } from '../../engine/lists.js';
import { clash, ruleOut, suppose } from '../../engine/walk.js';
import { NOBODY } from './board.js';
import { drawnFacts, showNook, showSpots, waysOver, whyNoOtherWays } from './evidence.js';
import { explainFall, stepToEither, stepToMark, stepToRulingOut } from './outcomes.js';
import { everyRectangle, openCells } from './scopes.js';
import { clueOf, coverStops, placing } from './stops.js';

/** Techniques that rule a rectangle out by what it would leave for the others. */

/** The rectangles that would leave nothing to cover an empty cell, or null if there are none. */
function strandingRectangles(board, cell) {
  const count = board.drawn[cell] !== NOBODY || board.isNumber(cell) ? 0 : board.gather(cell);
  if (count === 0) return null;
  const { slots, firstLink, nextLink, linked, width } = board;
  const { left, top, right, bottom } = board.coreOf(board.options, count);
  let rects = null;
  // To overlap rectangles that share a cell is to overlap the block that they share.
  for (let y = top; y < bottom; y++) {
    for (let shared = y * width + left, end = y * width + right; shared < end; shared++) {
      if (shared === cell) continue;
      for (let link = firstLink[shared]; link >= 0; link = nextLink[link]) {
        if (slots[linked[link]] === EITHER && !board.covers(linked[link], cell)) (rects ??= []).push(linked[link]);
      }
    }
  }
  return rects && unique(rects);
}

/** One number's rectangles fall together. */
function findStranding(board, cell, endStep) {
  const rects = strandingRectangles(board, cell);
  if (rects === null) return false;
  const { numberOf } = board;
  const fallenOf = (number) => rects.filter((rect) => numberOf[rect] === number);
  return unique(rects.map((rect) => numberOf[rect])).some((number) => endStep(board, fallenOf(number)));
}

function explainStranding(board, cell, fallen) {
  const premises = whyNoOtherWays(board, cell, (way) => fallen.every((rect) => board.overlaps(rect, way)));
  const ways = waysOver(board, cell, premises);
  const { left, top, right, bottom } = board.coreOf(ways, ways.length);
  const area = [{ x: left, y: top, w: right - left, h: bottom - top }];
  const draw = showNook(board, cell, area[0]);
  const caseOf = (rect) => ruleOut('strands', { ...placing(board, rect), area, at: [board.grid.placeOf(cell)], draw });
  const stops = () => [...coverStops(board, ways, { area, draw }), ...fallen.map(caseOf)];
  return explainFall(board, fallen, { key: 'text', premises, area, draw, stops });
}

// Each has a scope of its own, so that steps which end on a mark are looked for everywhere first.
const stranding = (endStep) => ({
  id: 'would-strand',
  tier: 4,
  scope: { ...openCells },
  find: (board, cell) => findStranding(board, cell, endStep),
  explain: explainStranding,
});

export const strandingToMark = stranding(stepToMark);
export const strandingToRulingOut = stranding(stepToRulingOut);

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
      return stepToEither(board, [rect], options[opening]);
    }
    return false;
  },
  explain(board, rect, fallen, first) {
    const cells = Array.from(board.pocket.subarray(0, floodPocket(board, first, rect)));
    const numbers = cells.filter((cell) => board.isNumber(cell));
    const total = sum(numbers.map((number) => board.clues[number]));
    const terms = numbers.map((number) => board.clues[number]);
    const values = { clue: clueOf(board, rect), area: cells.length, terms, total, count: numbers.length };
    const area = cells.map(board.grid.placeOf);
    const pocket = { values, clues: numbers, area, draw: showSpots(board, cells) };
    return explainFall(board, fallen, {
      ...pocket,
      key: 'text',
      premises: drawnFacts(board, cells.flatMap(board.grid.neighboursOf)),
      home: area,
      stops: () => [
        suppose('closes', { ...pocket, facts: [[rect, YES]], clues: [] }),
        clash(total === 0 ? 'emptyPocket' : 'pocket', { ...pocket, at: area }),
      ],
    });
  },
};
