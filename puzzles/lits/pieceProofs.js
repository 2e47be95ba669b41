import { NO, YES } from '../../engine/board.js';
import { cellsOfBlock, placeOfBlock } from '../../engine/connectivity/blocks.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { unique } from '../../engine/lists.js';
import { casesFor, chooseBans, walkOfShapes } from '../../engine/shapes/proof.js';
import { trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { framingShape, pointingOut } from '../common/arrangements.js';
import { blockFilledBy } from './clashes.js';
import { partsHangingOn } from './cuts.js';
import { caseOfPiece, refutationOf } from './refutations.js';
import { covers } from './tetrominoes.js';

/** The walks through a region's pieces. */

// A ban asks more of a reader than a case does, so a piece counts for less than its stop.
const WORTH_OF_A_PIECE = 0.4;

/** A part of the board that touches the rest only through this region needs its piece to cover a door to it. */
const bansOfDoors = (board, region) =>
  partsHangingOn(board, region).map((frame) => {
    const { grid } = board;
    const doors = rimOf(grid, frame).filter((cell) => board.regionOf[cell] === region && board.slots[cell] !== NO);
    const rings = doors.map(grid.placeOf);
    return {
      rings,
      rulesOut: (piece) => !doors.some((cell) => covers(board.pieces, piece, cell)),
      reasons: [
        {
          key: 'door',
          values: { count: doors.length },
          area: board.areaOf(region),
          draw: pointingOut(grid, { frame, rings }),
        },
      ],
    };
  });

/** The open cells of a 2×2 block cannot all be shaded. */
const bansOfBlocks = (board, pieces) =>
  unique(pieces.map((piece) => blockFilledBy(board, piece, piece)))
    .filter((block) => block >= 0)
    .map((block) => {
      const { grid } = board;
      const open = cellsOfBlock(grid, block).filter((cell) => board.slots[cell] !== YES);
      const facts = open.map((cell) => [cell, YES]);
      return {
        rings: [],
        rulesOut: (piece) => open.every((cell) => covers(board.pieces, piece, cell)),
        reasons: [
          {
            key: 'fills',
            values: { count: open.length },
            facts,
            at: [placeOfBlock(grid, block)],
            outline: framingShape(grid, open),
          },
        ],
      };
    });

/** What both walks need: the board as the player sees it, and the pending step's cells. */
function stage(source, region, premises) {
  const known = premises.map((cell) => [cell, source.slots[cell]]);
  const targets = source.pendingSlots.slice(0, source.pendingCount);
  const scene = { area: source.areaOf(region), at: targets.map(source.grid.placeOf) };
  return { board: trialBoardOf(source, known), known, targets, scene };
}

/** Every piece that fits, each of which covers the step's cells. */
export function walkOfOverlap(source, region, premises) {
  const { board, known, targets, scene } = stage(source, region, premises);
  const pieces = board.piecesIn(region);
  const fields = { ...scene, values: { count: pieces.length } };
  const cases = pieces.map((piece) => caseOfPiece(board, piece, { ...fields, key: 'fits', survives: true }));
  const ending = { ...scene, key: 'covered', values: { count: targets.length } };
  return walkOfShapes({ listing: { ...fields, key: 'ways' }, cases, ending }, known);
}

/** Every piece that would give the step's cells anything but `mask`, each of which fails. */
export function walkOfFaults(source, region, premises, mask) {
  const { board, known, targets, scene } = stage(source, region, premises);
  const opposed = board
    .piecesIn(region)
    .filter((piece) => targets.some((cell) => covers(board.pieces, piece, cell) !== (mask === YES)));
  const offered = [...bansOfDoors(board, region), ...bansOfBlocks(board, opposed)];
  const { bans, left } = chooseBans(opposed, offered, () => WORTH_OF_A_PIECE);
  const cases = casesFor(left, (piece) => refutationOf(board, piece, region, source.sieve.fellAt[piece]));
  if (cases === null) return [];
  const side = mask === NO ? 'through' : targets.length === 1 ? 'without' : 'withoutSome';
  const listing = {
    ...scene,
    key: `${side}${bans.length > 0 ? 'Left' : ''}${cases.length === 0 ? 'None' : ''}`,
    values: { count: cases.length },
    draw: pointingOut(board.grid, { rings: bans.flatMap(({ rings }) => rings) }),
  };
  const ending = { ...scene, key: mask === YES ? 'shade' : 'dot', values: { count: targets.length } };
  return walkOfShapes({ bans, listing, cases, ending }, known);
}
