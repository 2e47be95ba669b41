import { NO, NO_CLUE, YES } from '../board.js';
import { latticeOf } from '../lattice.js';
import { perSize, unique } from '../lists.js';

/**
 * Fixed patterns, matched in all turns and mirrors. A picture has a character for every cell, edge and corner, and its rows are
 * parted by white space. It needs its clues (by the type's legend), `-` and `|` lines, `x` crosses or the border, and `#` the
 * border itself. It concludes lines at `L` and crosses at `X`. With neither, it shows a broken rule. `.` and `+` are filling.
 * Hints point out the corner at `o`, and show a line that is ruled out at each `~`.
 */

const BORDER = 0;
const NEEDED = { '-': YES, '|': YES, x: NO, '#': BORDER };
const CONCLUDED = { L: YES, X: NO };
const POINTED = { o: true, '~': true };
// Cells and edges lie on a plane of half cells, with room round the board, so that a picture is a list of offsets.
const STRIDE = 96;
const MARGIN = 12;
const NOTHING = [];

const planeOf = (extra) =>
  perSize((width, height) => {
    const { nodes, from, to } = latticeOf(width + extra, height + extra);
    const spotOf = (x, y) => (y + MARGIN) * STRIDE + x + MARGIN;
    const spotOfEdge = from.map((node, edge) =>
      spotOf(nodes.columnOf[node] + nodes.columnOf[to[edge]], nodes.rowOf[node] + nodes.rowOf[to[edge]]),
    );
    const spotOfCell = new Int32Array(width * height).map((_, cell) =>
      spotOf(2 * (cell % width) + extra, 2 * Math.floor(cell / width) + extra),
    );
    const edgeAt = new Int16Array(STRIDE * (2 * (height + MARGIN) + 1)).fill(-1);
    const cellAt = edgeAt.slice();
    spotOfEdge.forEach((spot, edge) => (edgeAt[spot] = edge));
    spotOfCell.forEach((spot, cell) => (cellAt[spot] = cell));
    return { spotOfEdge, spotOfCell, edgeAt, cellAt };
  });

/** By `input.through`. A board that uses patterns keeps its own as `plane`. */
export const PLANES = { corners: planeOf(1), centres: planeOf(0) };

/** The different turns and mirrors of a form, as flat lists of offset and value, from the picture's first clue. */
function variantsOf({ picture, key = 'text', witness = null }, legend) {
  const rows = picture.trim().split(/\s+/);
  const signs = rows.flatMap((row, y) => [...row].map((sign, x) => ({ sign, x, y })));
  const anchor = signs.find(({ sign }) => sign in legend);
  const variants = new Map();
  for (let turn = 0; turn < 8; turn++) {
    const turned = ({ x, y }) => {
      const across = (x - anchor.x) * (turn & 1 ? -1 : 1);
      const down = (y - anchor.y) * (turn & 2 ? -1 : 1);
      return turn & 4 ? { dx: down, dy: across } : { dx: across, dy: down };
    };
    const offsetOf = (item) => turned(item).dy * STRIDE + turned(item).dx;
    const listOf = (values) =>
      signs
        .filter((item) => item !== anchor && item.sign in values)
        .map((item) => [offsetOf(item), values[item.sign]])
        .sort((a, b) => a[1] - b[1] || a[0] - b[0])
        .flat();
    const [clues, edges, conclusions] = [legend, NEEDED, CONCLUDED].map(listOf);
    const pointed = signs.filter(({ sign }) => sign in POINTED).map((item) => ({ sign: item.sign, ...turned(item) }));
    const variant = { clue: legend[anchor.sign], clues, edges, conclusions, key, witness, pointed };
    variants.set(JSON.stringify([clues, edges, conclusions]), variant);
  }
  return [...variants.values()];
}

/** Whether a picture is there, and has something new to tell. */
function matches(board, spot, variant) {
  const { clues, edges, conclusions } = variant;
  const { cellAt, edgeAt } = board.plane;
  for (let i = 0; i < clues.length; i += 2) {
    const cell = cellAt[spot + clues[i]];
    if (cell < 0 || board.clues[cell] !== clues[i + 1]) return false;
  }
  for (let i = 0; i < edges.length; i += 2) {
    const edge = edgeAt[spot + edges[i]];
    if (edge < 0 ? edges[i + 1] === YES : board.slots[edge] !== edges[i + 1]) return false;
  }
  for (let i = 0; i < conclusions.length; i += 2) {
    const edge = edgeAt[spot + conclusions[i]];
    if (edge >= 0 && board.slots[edge] !== conclusions[i + 1]) return true;
  }
  return conclusions.length === 0;
}

function concludeAt(board, cell, spot, variant) {
  const { conclusions, witness } = variant;
  if (conclusions.length === 0) return board.fail(variant);
  if (witness !== null && witness(board, cell) < 0) return false;
  for (let i = 0; i < conclusions.length; i += 2) {
    const edge = board.plane.edgeAt[spot + conclusions[i]];
    if (edge >= 0) board.conclude(edge, conclusions[i + 1]);
  }
  return board.step(variant);
}

const offsetsOf = (list, wanted) =>
  list.filter((_, i) => i % 2 === 0 && (wanted === undefined || list[i + 1] === wanted));

function explainMatch(board, cell, { clues, edges, key, witness, pointed }, drawPointed) {
  const { spotOfCell, cellAt, edgeAt } = board.plane;
  const { x, y } = board.grid.placeOf(cell);
  const places = pointed.flatMap(({ sign, dx, dy }) => {
    if (sign === 'o') return [{ x: x + (dx + 1) / 2, y: y + (dy + 1) / 2, w: 0, h: 0 }];
    const edge = edgeAt[spotOfCell[cell] + dy * STRIDE + dx];
    return edge < 0 ? [] : [board.placeOfSlot(edge)];
  });
  const at = (items, list) => offsetsOf(list).map((offset) => items[spotOfCell[cell] + offset]);
  return {
    key,
    values: { clue: board.clues[cell] },
    clues: [cell, ...at(cellAt, clues), ...(witness ? [witness(board, cell)] : [])],
    premises: at(edgeAt, edges),
    draw: places.length > 0 ? (sketch) => drawPointed(sketch, places) : undefined,
  };
}

const VALUES = [0, 1, 2, 3];
const byFirstClue = (variants) => VALUES.map((clue) => variants.filter((variant) => variant.clue === clue));

/** For each value that a part of a picture needs: where such parts lie, and the variants that look there. */
const watchList = (variants, part) =>
  VALUES.map((value) =>
    unique(variants.flatMap((variant) => offsetsOf(variant[part], value))).map((offset) => ({
      offset,
      byClue: byFirstClue(variants.filter((variant) => offsetsOf(variant[part], value).includes(offset))),
    })),
  );

/** The variants to try at a cell. Techniques pass over a settled clue, since simpler ones then do the same. */
function variantsAt(board, cell, byClue, isRule) {
  const clue = cell < 0 ? NO_CLUE : board.clues[cell];
  return clue === NO_CLUE || byClue[clue].length === 0 || (!isRule && board.isClueSettled(cell))
    ? NOTHING
    : byClue[clue];
}

/** Few changes complete a picture, so a cell is queued only when one does. */
function scopeOf(variants, isRule) {
  const byEdge = watchList(variants, 'edges');
  const byOtherClue = watchList(variants, 'clues');
  const itself = [{ offset: 0, byClue: byFirstClue(variants) }];
  function wakeWatchers(board, changed, watchers, stage) {
    const { cellAt } = board.plane;
    const { clues } = board;
    for (let i = 0, end = watchers.length; i < end; i++) {
      const spot = changed - watchers[i].offset;
      if (cellAt[spot] < 0 || clues[cellAt[spot]] === NO_CLUE) continue;
      const watching = variantsAt(board, cellAt[spot], watchers[i].byClue, isRule);
      for (let j = 0; j < watching.length; j++) if (matches(board, spot, watching[j])) stage.add(cellAt[spot]);
    }
  }
  return {
    count: (board) => board.grid.size,
    wake: (board, edge, stage) => wakeWatchers(board, board.plane.spotOfEdge[edge], byEdge[board.slots[edge]], stage),
    wakeClue(board, cell, stage) {
      wakeWatchers(board, board.plane.spotOfCell[cell], itself, stage);
      wakeWatchers(board, board.plane.spotOfCell[cell], byOtherClue[board.clues[cell]], stage);
    },
  };
}

/**
 * Techniques, or with no `shared.tier` rules, that share one queue. Each has `forms`: a `picture`, its sentence's `key`, and
 * maybe a `witness(board, cell)`, which names one more clue that the argument needs, or -1. `legend` gives clues from 0 to 3.
 * `drawPointed(sketch, places)` shows a picture's `o` and `~`.
 */
export function patterns(legend, { drawPointed, ...shared }, specs) {
  const variantLists = specs.map(({ forms }) => forms.flatMap((form) => variantsOf(form, legend)));
  const isRule = shared.tier === undefined;
  const scope = scopeOf(variantLists.flat(), isRule);
  return specs.map(({ forms, ...spec }, index) => {
    const byClue = byFirstClue(variantLists[index]);
    return {
      ...shared,
      ...spec,
      scope,
      find(board, cell) {
        const variants = variantsAt(board, cell, byClue, isRule);
        const spot = board.plane.spotOfCell[cell];
        for (let i = 0; i < variants.length; i++) {
          if (matches(board, spot, variants[i]) && concludeAt(board, cell, spot, variants[i])) return true;
        }
        return false;
      },
      explain: (board, cell, variant) => explainMatch(board, cell, variant, drawPointed),
    };
  });
}
