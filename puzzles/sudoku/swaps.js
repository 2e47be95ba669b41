import { STRIDE } from '../../engine/candidates/board.js';
import { join, rootOf, separateAll } from '../../engine/groups.js';
import { times } from '../../engine/lists.js';

// Longer rings are nearly always hit by chance.
const LONGEST_RING = 5;

/**
 * The sets of cells of a solution that can trade digits and still obey the rules, smallest first. Each needs a given.
 * A swap is a ring of links: two digits in the same row, or two cells across a pair of lines through the same boxes.
 */
export function swapsOf({ units, unitsOf }, digits, boxWidth, boxHeight) {
  const side = boxWidth * boxHeight;
  const cellOf = new Int32Array(units.length * STRIDE);
  digits.forEach((digit, cell) => unitsOf[cell].forEach((unit) => (cellOf[unit * STRIDE + digit] = cell)));
  const rowOf = (unit, digit) => unitsOf[cellOf[unit * STRIDE + digit]][0];
  const cellsOf = times(side + 1, (digit) => times(side, (row) => cellOf[row * STRIDE + digit]));
  const byLength = times(LONGEST_RING + 1, () => []);
  const rings = new Int32Array(side);

  function collect(firstCells, secondCells) {
    for (let ring = 0; ring < side; ring++) {
      if (rings[ring] >= 0 || -rings[ring] > LONGEST_RING) continue;
      const swap = [];
      for (let i = 0; i < side; i++) if (rootOf(rings, i) === ring) swap.push(firstCells[i], secondCells[i]);
      byLength[-rings[ring]].push(swap);
    }
  }

  for (let first = 1; first < side; first++) {
    for (let second = first + 1; second <= side; second++) {
      separateAll(rings);
      for (let unit = side; unit < units.length; unit++) join(rings, rowOf(unit, first), rowOf(unit, second));
      collect(cellsOf[first], cellsOf[second]);
    }
  }
  for (let line = 0; line < 2 * side; line++) {
    const { cells } = units[line];
    for (let other = line + 1; other % (line < side ? boxHeight : boxWidth) !== 0; other++) {
      const across = units[other].cells;
      separateAll(rings);
      for (let i = 0; i < side; i++) join(rings, i, across.indexOf(cellOf[other * STRIDE + digits[cells[i]]]));
      collect(cells, across);
    }
  }
  return byLength.flat();
}
