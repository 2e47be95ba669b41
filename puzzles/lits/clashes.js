import { YES } from '../../engine/board.js';
import { cellsOfBlock } from '../../engine/connectivity/blocks.js';
import { DOWN, LEFT, RIGHT, UP } from '../../engine/grid.js';

/** How two pieces, or a piece and the shading, get in each other's way. */

/** A block at `piece` that it fills together with `other` and the shaded cells, or -1. */
export function blockFilledBy(board, piece, other) {
  const { slots } = board;
  const { cells } = board.pieces;
  const { beside } = board.grid;
  const { stamps: laid, stamp } = board.laid.clear();
  for (let i = 0; i < 4; i++) laid[cells[piece * 4 + i]] = laid[cells[other * 4 + i]] = stamp;
  for (let at = piece * 4, end = at + 4; at < end; at++) {
    const cell = cells[at];
    if (slots[cell] === YES) continue;
    for (let across = RIGHT; across <= LEFT; across += 2) {
      const next = beside[cell * 4 + across];
      if (next < 0 || (laid[next] !== stamp && slots[next] !== YES)) continue;
      for (let along = UP; along <= DOWN; along += 2) {
        const last = beside[cell * 4 + along];
        if (last < 0 || (laid[last] !== stamp && slots[last] !== YES)) continue;
        const corner = next + last - cell;
        if (laid[corner] === stamp || slots[corner] === YES) return Math.min(cell, next, corner, last);
      }
    }
  }
  return -1;
}

export const shadedInBlock = (board, block, region) =>
  cellsOfBlock(board.grid, block).filter((cell) => board.slots[cell] === YES && board.regionOf[cell] !== region);

/** Whether two pieces touch, and are equal shapes or fill a block. */
export function clash(board, piece, other) {
  const { shapeOf } = board.pieces;
  return (
    board.sieve.touch(piece, other) && (shapeOf[piece] === shapeOf[other] || blockFilledBy(board, piece, other) >= 0)
  );
}

/** The marks behind a neighbour's survivors, and behind their clashes with a piece. */
export function evidenceOfClashes(board, piece, region, neighbour, level) {
  const blocks = board.sieve.survivorsOf(neighbour, level).map((other) => blockFilledBy(board, piece, other));
  return [
    ...board.sieve.evidenceFor(neighbour, level),
    ...blocks.flatMap((block) => (block < 0 ? [] : shadedInBlock(board, block, region))),
  ];
}
