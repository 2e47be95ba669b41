import { EITHER } from '../../engine/board.js';
import { anyLinks, chainsOf, explainChain } from '../../engine/chains.js';
import { agree, clash, follow, suppose } from '../../engine/walk.js';
import { away, toward, unfinishedClues } from './board.js';
import { explainPoint } from './counting.js';

/** A clue that needs one of its last two cells links them: either one's diagonal fixes the other's. */

const MOST_LINKS = 6;

const isLink = ({ openAt, clues, touching }, point) => openAt[point] === 2 && clues[point] - touching[point] === 1;

/** A bit for each corner of a point whose cell has a link. */
function linkedCorners(board, point) {
  const { cellsAt, pointsOf, slots } = board;
  let corners = 0;
  for (let corner = 0; corner < 4; corner++) {
    const cell = cellsAt[point * 4 + corner];
    if (cell < 0 || slots[cell] !== EITHER) continue;
    for (let i = cell * 4; i < cell * 4 + 4; i++) if (isLink(board, pointsOf[i])) corners |= 1 << corner;
  }
  return corners;
}

/** Whether a node's diagonal touches the point of which its cell is the `corner`th. */
const touches = (node, corner) => ((node ^ corner) & 1) === 0;

/** A node is `cell * 4 + corner`: the diagonal `toward(corner)` in that cell. A link's reason is its clue. */
const diagonalGraph = {
  count: (board) => 4 * board.slotCount,
  list(board, node, chains) {
    for (let corner = 0; corner < 4; corner++) {
      const point = board.pointsOf[(node & ~3) + corner];
      if (!isLink(board, point)) continue;
      let other = 0;
      while (other === corner || !board.isOpen(board.cellsAt[point * 4 + other])) other++;
      const slant = touches(node, corner) ? ~other & 1 : other & 1;
      chains.link(board.cellsAt[point * 4 + other] * 4 + slant, point);
    }
  },
};

/** From a cell that touches a clue to a later cell of the same clue. */
const roundToClue = {
  kinds: anyLinks(MOST_LINKS),
  shortest: 2,
  ends(board, start, end, chains) {
    const point = board.pointsOf[start];
    const first = start & 3;
    let last = 3;
    while (last > first && board.cellsAt[point * 4 + last] !== end >> 2) last--;
    if (last === first) return false;
    const together = touches(end, last);
    const needs = board.needs(point);
    const others = board.openAt[point] - 2;
    let key;
    if (together) key = needs < 2 ? 'neither' : needs > others ? 'both' : null;
    else key = needs === 1 ? 'oneEnough' : needs === others + 1 ? 'oneShort' : null;
    if (key === null) return false;
    const diagonalOf = key === 'neither' || key === 'oneEnough' ? away : toward;
    for (let corner = 0; corner < 4; corner++) {
      const cell = board.cellsAt[point * 4 + corner];
      const isEnd = corner === first || corner === last;
      if (board.isOpen(cell) && isEnd === together) board.conclude(cell, diagonalOf(corner));
    }
    return board.step(chains.chainTo(end), key);
  },
};

/** The chain with its first cell pointing at the clue, or else (`flip` 1) with every diagonal the other way. */
function explainCase(board, chain, flip, order, told, ending) {
  const factsOf = (node) => [[node >> 2, toward(node ^ flip)]];
  const opening = suppose(`${order}${flip ? 'Passes' : 'Touches'}`, { ...told, facts: factsOf(chain.start) });
  function tellLink({ from, to, reason }) {
    const corner = board.pointsOf.indexOf(reason, from & ~3);
    return follow(touches(from ^ flip, corner) ? 'linkFull' : 'linkShort', {
      ...explainPoint(board, reason),
      facts: factsOf(to),
    });
  }
  return explainChain(chain, { opening, tellLink, ending });
}

function explain(board, point, chain, key) {
  const cells = [chain.start, ...chain.links.map(({ to }) => to)].map((node) => node >> 2);
  const told = explainPoint(board, point, { count: board.pendingCount });
  const atEnds = { ...told, at: [cells[0], cells[cells.length - 1]].map(board.grid.placeOf) };
  // A case that fails comes first.
  const firstFlip = key === 'both' ? 1 : 0;
  const failure = { neither: 'tooMany', both: 'tooFew' }[key];
  const exactlyOne = follow('exactlyOne', atEnds);
  const first = explainCase(board, chain, firstFlip, 'first', told, failure ? clash(failure, atEnds) : exactlyOne);
  const second = explainCase(board, chain, 1 - firstFlip, 'second', told, failure ? [] : exactlyOne);
  return {
    ...told,
    ...first,
    key,
    area: cells.map(board.grid.placeOf),
    walk: [...first.walk, ...second.walk, agree(key, failure ? told : { ...told, premises: [], area: atEnds.at })],
  };
}

export const linkedCells = {
  id: 'linked-cells',
  tier: 4,
  // A clue with two open cells is itself a link, and has no other cell to settle.
  scope: unfinishedClues(3),
  find(board, point) {
    const corners = linkedCorners(board, point);
    for (let corner = 0; corners >> corner > 1; corner++) {
      if (((corners >> corner) & 1) === 0) continue;
      const start = board.cellsAt[point * 4 + corner] * 4 + corner;
      if (chainsOf(board, diagonalGraph).search(board, start, roundToClue)) return true;
    }
    return false;
  },
  explain,
};
