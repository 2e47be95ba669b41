import { bitIndexes, lowestBitIndex } from '../bits.js';
import { STRIDE } from './board.js';
import { barredCells, confinedFacts, drawingOf, placesOf } from './evidence.js';
import { SubsetSearch } from './subsets.js';

/** Fish need a square board whose first units are its `lineUnits`. A site is a digit, along the rows or the columns. */
export const digitsByDirection = { count: (board) => 2 * board.width };
export const digitOfSite = (site) => (site >> 1) + 1;
export const firstLineOfSite = (board, site) => (site & 1) * board.width;

/** The evidence that the site's digit fits only in the circled cells of some lines. */
export function explainLines(board, site, lines) {
  const digit = digitOfSite(site);
  const units = bitIndexes(lines).map((line) => firstLineOfSite(board, site) + line);
  const spots = units.flatMap((unit) => placesOf(board, unit, digit).map((cell) => [cell, digit]));
  return {
    key: site & 1 ? 'columns' : 'rows',
    values: { digit },
    premises: units.flatMap((unit) => confinedFacts(board, unit, digit)),
    focus: [],
    area: units.flatMap((unit) => board.units[unit].area),
    draw: drawingOf(board, { spots, crosses: units.flatMap((unit) => barredCells(board, unit, digit)) }),
  };
}

function strikeCrossingLines(board, site, lines, crossings) {
  for (let rest = crossings; rest !== 0; rest &= rest - 1) {
    const { cells } = board.units[firstLineOfSite(board, site ^ 1) + lowestBitIndex(rest)];
    for (let i = 0; i < cells.length; i++) if (((lines >> i) & 1) === 0) board.strike(cells[i], 1 << digitOfSite(site));
  }
  return board.step(lines);
}

/** In `size` lines a digit fits only where `size` other lines cross them. */
export function fish({ size, ...fields }) {
  const search = new SubsetSearch(size, size, strikeCrossingLines);
  return {
    id: size === 2 ? 'x-wing' : 'swordfish',
    scope: digitsByDirection,
    find(board, site) {
      const places = board.places();
      const start = firstLineOfSite(board, site) * STRIDE + digitOfSite(site);
      for (let line = 0; line < board.width; line++) search.offer(line, places[start + line * STRIDE]);
      return search.run(board, site);
    },
    explain: explainLines,
    ...fields,
  };
}
