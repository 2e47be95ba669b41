import { bitIndexes, lowestBitIndex } from '../bits.js';
import { agree, given } from '../walk.js';
import { STRIDE } from './board.js';
import { barredCells, confinedFacts, drawingOf, placesOf } from './evidence.js';
import { groundsOf, placesStop } from './grounds.js';
import { SubsetSearch } from './subsets.js';

/** Fish need a square board whose first units are its `lineUnits`. A site is a digit, along the rows or the columns. */
export const digitsByDirection = { count: (board) => 2 * board.width };
export const digitOfSite = (site) => (site >> 1) + 1;
export const firstLineOfSite = (board, site) => (site & 1) * board.width;

const unitsAt = (board, site, lines) => bitIndexes(lines).map((line) => firstLineOfSite(board, site) + line);

/** The tint for some of a site's lines, which are given as bits. */
export const areaOfLines = (board, site, lines) =>
  unitsAt(board, site, lines).flatMap((unit) => board.units[unit].area);

/**
 * The evidence that the site's digit fits only in the circled cells of some lines. The walk shows that line by line, and goes on
 * with `argue({key, values, spots})`.
 */
export function explainLines(board, site, lines, argue) {
  const digit = digitOfSite(site);
  const units = unitsAt(board, site, lines);
  const spots = units.flatMap((unit) => placesOf(board, unit, digit).map((cell) => [cell, digit]));
  const premises = units.flatMap((unit) => confinedFacts(board, unit, digit));
  const area = areaOfLines(board, site, lines);
  const key = site & 1 ? 'columns' : 'rows';
  const values = { digit, lines: units.length };
  return {
    key,
    values,
    spots,
    premises,
    focus: [],
    area,
    home: area,
    draw: drawingOf(board, { spots, crosses: units.flatMap((unit) => barredCells(board, unit, digit)) }),
    walk: () => [
      ...groundsOf(board, premises),
      ...units.map((unit) => placesStop(board, unit, digit)),
      ...argue({ key, values, spots }),
    ],
  };
}

function strikeCrossingLines(board, site, lines, crossings) {
  for (let rest = crossings; rest !== 0; rest &= rest - 1) {
    const { cells } = board.units[firstLineOfSite(board, site ^ 1) + lowestBitIndex(rest)];
    for (let i = 0; i < cells.length; i++) if (((lines >> i) & 1) === 0) board.strike(cells[i], 1 << digitOfSite(site));
  }
  return board.step(lines, crossings);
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
    explain: (board, site, lines, crossings) =>
      explainLines(board, site, lines, ({ key, values, spots }) => {
        const crossed = { values, area: areaOfLines(board, site ^ 1, crossings), draw: drawingOf(board, { spots }) };
        return [given(`fish.${key}`, crossed), agree(`fishEnd.${key}`, crossed)];
      }),
    ...fields,
  };
}
