import { EITHER } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { TRIED_LINE } from '../common/hintMarks.js';
import { centreOf } from '../common/places.js';
import { away, toward, unfinishedClues } from './board.js';
import { ringPoint } from './look.js';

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

const openCornerBesides = (board, point, corner) => {
  let other = 0;
  while (other === corner || !board.isOpen(board.cellsAt[point * 4 + other])) other++;
  return other;
};

/**
 * The shortest chain of links from the cell at a corner of `point` to a later cell of the same point.
 * `flipped` tells whether its two ends slant differently.
 */
function chainFrom(board, point, corner) {
  const cells = [board.cellsAt[point * 4 + corner]];
  const reached = [{ cell: cells[0], flipped: false, length: 0, link: -1, previous: null }];
  for (let i = 0; i < reached.length; i++) {
    const here = reached[i];
    for (let side = 0; side < 4; side++) {
      const link = board.pointsOf[here.cell * 4 + side];
      if (link === point && side > corner && here.length > 1) return { ...here, corner: side };
      if (link === point || link === here.link || here.length === MOST_LINKS || !isLink(board, link)) continue;
      const otherSide = openCornerBesides(board, link, side);
      const cell = board.cellsAt[link * 4 + otherSide];
      if (cells.includes(cell)) continue;
      cells.push(cell);
      // Side by side, exactly one touches when they are parallel. Facing each other, when they are not.
      const flipped = here.flipped !== ((side ^ otherSide) === 2);
      reached.push({ cell, flipped, length: here.length + 1, link, previous: here });
    }
  }
  return null;
}

function followChain(board, point, corner, chain) {
  const together = chain.flipped !== ((corner ^ chain.corner) === 2);
  const needs = board.needs(point);
  const others = board.openAt[point] - 2;
  let key;
  if (together) key = needs < 2 ? 'neither' : needs > others ? 'both' : null;
  else key = needs === 1 ? 'oneEnough' : needs === others + 1 ? 'oneShort' : null;
  if (key === null) return false;
  const diagonalOf = key === 'neither' || key === 'oneEnough' ? away : toward;
  for (let side = 0; side < 4; side++) {
    const cell = board.cellsAt[point * 4 + side];
    const linked = side === corner || side === chain.corner;
    if (board.isOpen(cell) && linked === together) board.conclude(cell, diagonalOf(side));
  }
  return board.step(chain, key);
}

const LINK_LINE = { ...TRIED_LINE, width: 0.06, dash: 0.12 };
const END_SPOT = { layer: TRIED_LINE.layer, fill: 'whatIf' };

export const linkedCells = {
  id: 'linked-cells',
  tier: 4,
  // A clue with two open cells is itself a link, and has no other cell to settle.
  scope: unfinishedClues(3),
  find(board, point) {
    const corners = linkedCorners(board, point);
    for (let corner = 0; corners >> corner > 1; corner++) {
      if (((corners >> corner) & 1) === 0) continue;
      const chain = chainFrom(board, point, corner);
      if (chain && followChain(board, point, corner, chain)) return true;
    }
    return false;
  },
  explain(board, point, chain, key) {
    const clues = [point];
    const area = [];
    for (let at = chain; at; at = at.previous) {
      area.push(board.grid.placeOf(at.cell));
      if (at.previous) clues.push(at.link);
    }
    return {
      key,
      values: { clue: board.clues[point], needs: board.needs(point), links: chain.length, count: board.pendingCount },
      clues,
      premises: unique(clues.flatMap((clue) => board.cellsRound(clue))),
      area,
      focus: [],
      draw(sketch) {
        const centres = area.map(centreOf);
        sketch.polyline(centres, LINK_LINE);
        for (const end of [centres[0], centres[chain.length]]) sketch.circle(...end, 0.12, END_SPOT);
        ringPoint(sketch, board, point);
      },
    };
  },
};
