import { NO, NO_CLUE, YES } from '../board.js';
import { latticeOf } from '../lattice.js';
import { perSize } from '../lists.js';
import { explainMatch, signsOf } from './patternProofs.js';

/**
 * Fixed patterns, matched in all turns and mirrors. A picture has a character for every cell, edge and corner, and its rows are
 * parted by white space. It needs its clues (by the type's legend), `-` and `|` lines, `x` crosses or the border, and `#` the
 * border itself. It concludes lines at `L` and crosses at `X`. With neither, it shows a broken rule. `.` and `+` are filling.
 * Hints point out the corner at `o`, and show a line that is ruled out at each `~`.
 */

const BORDER = 0;
const NEEDED = { '-': YES, '|': YES, x: NO, '#': BORDER };
const CONCLUDED = { L: YES, X: NO };
// Cells and edges lie on a plane of half cells, with room round the board, so that a picture is a list of offsets.
const STRIDE = 96;
const MARGIN = 12;
// A site is a cell and one of the techniques that share its queue.
const SITES_A_CELL = 16;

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
    return { spotOfEdge, spotOfCell, edgeAt, cellAt, stride: STRIDE };
  });

/** By `input.through`. A board that uses patterns keeps its own as `plane`. */
export const PLANES = { corners: planeOf(1), centres: planeOf(0) };

/** The different turns and mirrors of a form, as flat lists of offset and value, from the picture's first clue. */
function variantsOf(form, legend, owner) {
  const { picture, witness = null } = form;
  const signs = signsOf(picture);
  const anchor = signs.find(({ sign }) => sign in legend);
  const partOf = (values) => signs.filter((item) => item !== anchor && item.sign in values);
  const parts = [legend, NEEDED, CONCLUDED].map((values) => ({ values, items: partOf(values) }));
  const variants = new Map();
  for (let turn = 0; turn < 8; turn++) {
    const turned = ({ sign, x, y }) => {
      const across = (x - anchor.x) * (turn & 1 ? -1 : 1);
      const down = (y - anchor.y) * (turn & 2 ? -1 : 1);
      return turn & 4 ? { sign, dx: down, dy: across } : { sign, dx: across, dy: down };
    };
    const [clues, edges, conclusions] = parts.map(({ values, items }) =>
      items
        .map(turned)
        .map(({ sign, dx, dy }) => [dy * STRIDE + dx, values[sign]])
        .sort((a, b) => a[1] - b[1] || a[0] - b[0])
        .flat(),
    );
    const variant = { owner, clue: legend[anchor.sign], clues, edges, conclusions, witness, form, turned };
    variants.set(`${clues} ${edges} ${conclusions}`, variant);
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

const VALUES = [0, 1, 2, 3];
const byFirstClue = (variants) => VALUES.map((clue) => variants.filter((variant) => variant.clue === clue));

/** For each value that a part of a picture needs: where such parts lie, and the variants that look there. */
function watchList(variants, part) {
  const byValue = VALUES.map(() => new Map());
  for (const variant of variants) {
    const list = variant[part];
    for (let i = 0; i < list.length; i += 2) {
      const byOffset = byValue[list[i + 1]];
      byOffset.set(list[i], [...(byOffset.get(list[i]) ?? []), variant]);
    }
  }
  return byValue.map((byOffset) =>
    [...byOffset].map(([offset, watching]) => ({ offset, byClue: byFirstClue(watching) })),
  );
}

function compile(specs, legend) {
  const byOwner = specs.map(({ forms }, owner) => forms.flatMap((form) => variantsOf(form, legend, owner)));
  const variants = byOwner.flat();
  return {
    byOwner: byOwner.map(byFirstClue),
    byEdge: watchList(variants, 'edges'),
    byOtherClue: watchList(variants, 'clues'),
    itself: [{ offset: 0, byClue: byFirstClue(variants) }],
  };
}

/** Few changes complete a picture, so a site is queued only when one does. */
function scopeOf(tablesOf, isRule) {
  function wakeWatchers(board, changed, watchers, queue) {
    const { cellAt } = board.plane;
    const { clues } = board;
    for (let i = 0, end = watchers.length; i < end; i++) {
      const spot = changed - watchers[i].offset;
      const cell = cellAt[spot];
      if (cell < 0 || clues[cell] === NO_CLUE) continue;
      const watching = watchers[i].byClue[clues[cell]];
      // Techniques pass over a settled clue, since simpler ones then do the same.
      if (watching.length === 0 || (!isRule && board.isClueSettled(cell))) continue;
      for (let j = 0, count = watching.length; j < count; j++) {
        if (matches(board, spot, watching[j])) queue.add(cell * SITES_A_CELL + watching[j].owner);
      }
    }
  }
  return {
    count: (board) => board.grid.size * SITES_A_CELL,
    list(board, into) {
      const { itself } = tablesOf();
      const { spotOfCell } = board.plane;
      const sites = new Set();
      for (let cell = 0, end = board.grid.size; cell < end; cell++) {
        if (board.clues[cell] !== NO_CLUE) wakeWatchers(board, spotOfCell[cell], itself, sites);
      }
      into.set([...sites]);
      return sites.size;
    },
    wake(board, edge, stage) {
      wakeWatchers(board, board.plane.spotOfEdge[edge], tablesOf().byEdge[board.slots[edge]], stage);
    },
    wakeClue(board, cell, stage) {
      const { itself, byOtherClue } = tablesOf();
      wakeWatchers(board, board.plane.spotOfCell[cell], itself, stage);
      wakeWatchers(board, board.plane.spotOfCell[cell], byOtherClue[board.clues[cell]], stage);
    },
  };
}

/**
 * Techniques, or with no `shared.tier` rules, that share one queue. Each has `forms`: a `picture`, its sentence's `key`, and
 * maybe a `witness(board, cell)`, which names one more clue that the argument needs, or -1. `legend` gives clues from 0 to 3.
 * A form that argues by cases has a `walk` (see patternProofs.js). `drawPointed(sketch, places)` shows a picture's `o` and `~`.
 */
export function patterns(legend, { drawPointed, ...shared }, specs) {
  // Turning every picture takes long enough to delay opening a puzzle, so it waits for the first solve.
  let tables = null;
  const tablesOf = () => (tables ??= compile(specs, legend));
  const isRule = shared.tier === undefined;
  const scope = scopeOf(tablesOf, isRule);
  return specs.map(({ forms, ...spec }, owner) => ({
    ...shared,
    ...spec,
    scope,
    find(board, site) {
      if (site % SITES_A_CELL !== owner) return false;
      const cell = (site - owner) / SITES_A_CELL;
      if (board.clues[cell] === NO_CLUE || (!isRule && board.isClueSettled(cell))) return false;
      const variants = tablesOf().byOwner[owner][board.clues[cell]];
      const spot = board.plane.spotOfCell[cell];
      for (let i = 0; i < variants.length; i++) {
        if (matches(board, spot, variants[i]) && concludeAt(board, cell, spot, variants[i])) return true;
      }
      return false;
    },
    explain: (board, site, variant) => explainMatch(board, (site - owner) / SITES_A_CELL, variant, legend, drawPointed),
  }));
}
