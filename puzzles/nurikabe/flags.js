import { EITHER, NO, YES } from '../../engine/board.js';
import { sum } from '../../engine/lists.js';
import {
  blameCutOffShading,
  blameWalledIn,
  cellsWhere,
  finished,
  leftToDo,
  nearlyFinished,
  partsOf,
  placesOf,
} from '../common/flags.js';

/** What the sea leaves: the islands as a player without dots sees them. */
const roomsOf = (board) =>
  partsOf(board.grid, board.slots, NO).map((cells) => {
    const numbers = cells.filter((cell) => board.hasNumber(cell));
    return { cells, numbers, isMet: numbers.length === 1 && board.clues[numbers[0]] === cells.length };
  });

const cellsIn = (rooms) => rooms.flatMap(({ cells }) => cells);

const blameRoomAt = (board, cell) =>
  blameWalledIn(board, roomsOf(board).find(({ cells }) => cells.includes(cell)).cells);

const blameIsland = (board, broken, site) => ({ places: placesOf(board, board.cellsOf(board.islands[site])) });

const blameNumber = (board, broken, site) => ({ places: placesOf(board, [board.islands[site]]) });

export const flags = {
  ruledOut: (board) =>
    cellsIn(roomsOf(board).filter(({ isMet }) => isMet)).filter((cell) => board.slots[cell] === EITHER),
  blame: {
    'two-numbers': blameIsland,
    'too-big': (board, broken, island) => ({ places: placesOf(board, board.cellsOf(island)) }),
    'too-small': (board, broken, site) => ({
      ...blameRoomAt(board, board.islands[site]),
      ...blameNumber(board, broken, site),
    }),
    'no-number': (board, broken, cell) => blameRoomAt(board, cell),
    'no-room': blameNumber,
    'cut-off': blameCutOffShading,
  },
  ending({ board }) {
    const unmet = roomsOf(board).filter(({ isMet }) => !isMet);
    const land = sum(cellsWhere(board, (cell) => board.hasNumber(cell)).map((cell) => board.clues[cell]));
    const spare = cellsWhere(board, (cell) => board.slots[cell] !== YES).length - land;
    const left = (key, holds) => leftToDo(key, placesOf(board, cellsIn(unmet.filter(({ numbers }) => holds(numbers)))));
    const leftInRooms = () => [
      left('joined', ({ length }) => length > 1),
      left('size', ({ length }) => length === 1),
      left('stray', ({ length }) => length === 0),
    ];
    if (spare <= 0) return finished(...leftInRooms());
    // With every island walled in, the rest of the sea may be about to be filled.
    if (spare === 1 || unmet.every(({ numbers }) => numbers.length === 0)) return nearlyFinished(...leftInRooms());
    if (cellsWhere(board, (cell) => board.slots[cell] === NO).length !== land) return null;
    const blanks = cellsWhere(board, (cell) => board.slots[cell] === EITHER);
    return nearlyFinished(leftToDo('stray', placesOf(board, blanks)));
  },
};
