import { NO, YES } from '../../engine/board.js';
import { gridOf } from '../../engine/grid.js';
import { latticeOf } from '../../engine/lattice.js';
import { unique } from '../../engine/lists.js';

/**
 * @typedef {object} Input How a player writes on a board. Marks are one whole number a spot, and 0 is a blank.
 * @property {'shade' | 'diagonals' | 'digits' | 'numbers' | 'lines' | 'rectangles'} style Picks the gestures and the palette.
 * @property {'runs' | 'paths'} [variant] Gestures that go beyond the style's (play/input/styles/).
 * @property {number} helperMark The mark that is never required (a dot or cross), or 0 if there is none.
 * @property {string[]} pencils The layers that it has besides its marks (play/game.js).
 * @property {(puzzle, spot: number, mark: number) => boolean} isMark Whether a number above 0 can be written at a spot.
 * @property {(puzzle) => number} spotCount
 * @property {(puzzle, spot: number, mark?: number) => import('../../engine/grid.js').Place} placeOfSpot
 * @property {(puzzle) => number[]} solutionMarks The solution as marks, helper marks included.
 */

const twoMarks = { pencils: [], isMark: (puzzle, spot, mark) => mark <= 2 };
const onCells = {
  ...twoMarks,
  helperMark: 0,
  spotCount: ({ width, height }) => width * height,
  placeOfSpot: ({ width, height }, cell) => gridOf(width, height).placeOf(cell),
};
const yesOrNo = (value) => (value === 1 ? YES : NO);

/** `mark` ('shade' or 'bulb') and `helper` ('dot', 'circle' or 'cross') name the two marks on the palette and in speech. */
export const shadeInput = ({ mark = 'shade', helper = 'dot' } = {}) => ({
  ...onCells,
  style: 'shade',
  helperMark: NO,
  markNames: { [YES]: mark, [NO]: helper },
  solutionMarks: ({ solution }) => solution.cells.flat().map(yesOrNo),
});

export const FALLING = 1;
export const RISING = 2;

export const diagonalInput = () => ({
  ...onCells,
  style: 'diagonals',
  markNames: { [FALLING]: 'falling', [RISING]: 'rising' },
  solutionMarks: ({ solution }) => solution.cells.flat().map((diagonal) => (diagonal === '/' ? RISING : FALLING)),
});

/**
 * One digit a cell, with notes. The type's board gives `cellsRuledOutBy(cell, digit)`, for clearing notes.
 * `copiesOfDigit(puzzle, digit)`, where the rules fix it, lets the pad dim a digit that is used up.
 */
export const digitInput = ({ highestDigit, copiesOfDigit }) => ({
  ...onCells,
  style: 'digits',
  pencils: ['notes'],
  isMark: (puzzle, cell, digit) => digit <= highestDigit(puzzle),
  highestDigit,
  copiesOfDigit,
  solutionMarks: ({ solution }) => solution.cells.flat(),
});

/** Numbers that go above 9 and drag into their neighbours. */
export const numberInput = () => ({
  ...onCells,
  style: 'numbers',
  pencils: ['notes', 'walls'],
  isMark: () => true,
  solutionMarks: ({ solution }) => solution.cells.flat(),
});

/** Lines and crosses on the edges of a lattice whose nodes are the cells' 'corners' or 'centres'. */
export function lineInput(through) {
  const extra = through === 'corners' ? 1 : 0;
  const nodeOffset = extra ? 0 : 0.5;
  const lattice = ({ width, height }) => latticeOf(width + extra, height + extra);
  return {
    ...twoMarks,
    style: 'lines',
    helperMark: NO,
    markNames: { [YES]: 'line', [NO]: 'cross' },
    through,
    nodeOffset,
    lattice,
    spotCount: (puzzle) => lattice(puzzle).edgeCount,
    placeOfSpot(puzzle, edge) {
      const { nodes, from, horizontalCount } = lattice(puzzle);
      const w = edge < horizontalCount ? 1 : 0;
      return { x: nodes.columnOf[from[edge]] + nodeOffset, y: nodes.rowOf[from[edge]] + nodeOffset, w, h: 1 - w };
    },
    solutionMarks: ({ solution }) => [...solution.h.flat(), ...solution.v.flat()].map(yesOrNo),
  };
}

/** A rectangle is one mark: its top left cell holds 1 + its bottom right cell. */
export const rectangleInput = () => ({
  ...onCells,
  style: 'rectangles',
  pencils: ['claims'],
  isMark: ({ width, height }, cell, mark) =>
    mark > cell && mark <= width * height && (mark - 1) % width >= cell % width,
  placeOfSpot({ width, height }, cell, mark = cell + 1) {
    const { columnOf, rowOf, placeOf } = gridOf(width, height);
    return { ...placeOf(cell), w: columnOf[mark - 1] - columnOf[cell] + 1, h: rowOf[mark - 1] - rowOf[cell] + 1 };
  },
  solutionMarks({ solution }) {
    const ids = solution.regions.flat();
    const marks = ids.map(() => 0);
    for (const id of unique(ids)) marks[ids.indexOf(id)] = ids.lastIndexOf(id) + 1;
    return marks;
  },
});
