import { blockRule } from '../../engine/connectivity/blocks.js';
import { cutOffRule } from '../../engine/connectivity/connectedShade.js';
import { nearRegions, ownRegion } from './board.js';
import { finishedTwinBeside } from './faults.js';
import { MAKES_BLOCK } from './levels.js';
import { LETTERS } from './tetrominoes.js';

export const rules = [
  blockRule,
  {
    id: 'too-many',
    scope: ownRegion,
    find: (board, region) => board.shadedIn[region] > 4 && board.fail(),
    explain: (board, region) => ({ premises: board.shadedCellsIn(region) }),
  },
  {
    id: 'no-fit',
    scope: ownRegion,
    find: (board, region) => board.fitting[region] === 0 && board.shadedIn[region] <= 4 && board.fail(),
    explain: (board, region) => ({ premises: board.marksThatMatter(region), area: board.areaOf(region) }),
  },
  {
    id: 'twins',
    scope: ownRegion,
    find(board, region) {
      if (board.finishedShape(region) < 0) return false;
      const twin = finishedTwinBeside(board, board.pieceList[board.firstPiece[region]], region);
      return twin >= 0 && board.fail(twin);
    },
    explain: (board, region, twin) => ({
      values: { shape: LETTERS[board.finishedShape(region)] },
      premises: [...board.shadedCellsIn(region), ...board.shadedCellsIn(board.regionOf[twin])],
    }),
  },
  cutOffRule,
  {
    id: 'no-place',
    hidden: true,
    scope: nearRegions,
    find: (board, region) => board.sieve.sift(region, MAKES_BLOCK) === 0 && board.fail(),
    explain: (board, region) => ({
      premises: board.sieve.evidenceFor(region, MAKES_BLOCK),
      area: board.areaOf(region),
    }),
  },
];
