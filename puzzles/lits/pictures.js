import { YES } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { MOST_CASES, traceShapes } from '../common/arrangements.js';
import { drawFrame } from '../common/hintMarks.js';
import { centreOf } from '../common/places.js';
import { OVERLAY } from '../common/sketch.js';
import { pictureOfFault } from './faults.js';
import { cellsOfPiece, covers } from './tetrominoes.js';

/** What hints draw of a region's pieces. */

const FRAME = { layer: OVERLAY, stroke: 'whatIf', width: 0.11 };
const OPTION = { stroke: 'whatIf', width: 0.06, dash: 0.08, square: true };
const LOST = { layer: OVERLAY, stroke: 'whatIf', width: 0.08 };

export const tracePieces = (board, pieces, style) =>
  traceShapes(
    board.grid,
    pieces.map((piece) => cellsOfPiece(board.pieces, piece)),
    style,
  );

/** The pieces that fell at this level and stood in the way of the pending step. */
export function fallenPieces(board, region, level, mask) {
  const targets = board.pendingSlots.slice(0, board.pendingCount);
  const fallen = board.piecesIn(region).filter((piece) => board.sieve.fellAt[piece] === level);
  const opposed = fallen.filter((piece) =>
    targets.some((cell) => covers(board.pieces, piece, cell) !== (mask === YES)),
  );
  return (opposed.length > 0 ? opposed : fallen).slice(0, MOST_CASES);
}

/** An explanation's `draw` that shows what the `fallen` pieces would trouble, and traces them or the pieces given. */
export function showFaults(board, region, fallen, traced = fallen) {
  const pictures = fallen.map((piece) => pictureOfFault(board, piece, region));
  const traceOptions = tracePieces(board, unique(pictures.flatMap(({ options }) => options)), OPTION);
  const trace = tracePieces(board, traced);
  return (sketch) => {
    for (const { frames, lost } of pictures) {
      for (const cells of frames) drawFrame(sketch, board.grid, cells, FRAME);
      for (const cell of lost) sketch.cross(...centreOf(board.grid.placeOf(cell)), 0.2, LOST);
    }
    traceOptions(sketch);
    trace(sketch);
  };
}
