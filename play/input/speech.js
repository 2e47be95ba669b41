import { grow, overlap } from '../../puzzles/common/places.js';
import { WALL_BELOW, WALL_RIGHT } from '../../puzzles/common/walls.js';
import { say } from '../hints/words.js';
import { firstTried, isTried, isTrying } from '../trial.js';
import { DIRECTIONS } from './actions.js';
import { gridOfView } from './styles/common.js';
import { edgeKindOf, edgesOfCell } from './styles/lines.js';
import { placeBetween, rectangleOver } from './styles/rectangles.js';

/** @typedef {[key: string, values?: object]} Phrase One of the things that a screen reader says, not yet translated. */

const namedMark = ({ type, marks, locked }, cell) =>
  locked[cell] ? [] : [[`puzzle:mark.${type.input.markNames[marks[cell]] ?? 'empty'}`]];

function numberPhrases(view, cell) {
  // A type describes its own clues.
  if (view.locked[cell]) return [];
  const value = view.marks[cell];
  if (value > 0) return [['puzzle:cell.number', { value }]];
  const notes = [1, 2, 3, 4, 5, 6, 7, 8, 9].filter((digit) => (view.notes[cell] >> digit) & 1);
  return [notes.length > 0 ? ['puzzle:cell.notes', { notes }] : ['puzzle:mark.empty']];
}

/** `kind` is `side` for the sides of a cell, and `way` for the edges that leave a node. */
export function edgePhrases({ type, marks }, edges, kind) {
  const phrases = edges.flatMap((edge, direction) =>
    marks[edge] ? [[`puzzle:${kind}.${DIRECTIONS[direction]}.${type.input.markNames[marks[edge]]}`]] : [],
  );
  return phrases.length > 0 ? phrases : [['puzzle:cell.noLines']];
}

function spanValues({ x, y, w, h }) {
  return { row: y + 1, lastRow: y + h, column: x + 1, lastColumn: x + w, area: w * h };
}

function rectanglePhrases(view, cell) {
  const corner = rectangleOver(view, cell);
  if (corner < 0) return [['puzzle:cell.noRectangle']];
  return [['puzzle:cell.rectangle', spanValues(placeBetween(view, corner, view.marks[corner] - 1))]];
}

const MARK_PHRASES = {
  shade: namedMark,
  diagonals: namedMark,
  digits: numberPhrases,
  numbers: numberPhrases,
  lines: (view, cell) => edgePhrases(view, edgesOfCell(view, cell), edgeKindOf(view)),
  rectangles: rectanglePhrases,
};

function wallPhrases(view, cell) {
  const { walls, puzzle } = view;
  const sides = [
    walls[cell - puzzle.width] & WALL_BELOW,
    walls[cell] & WALL_RIGHT,
    walls[cell] & WALL_BELOW,
    walls[cell - 1] & WALL_RIGHT,
  ];
  return DIRECTIONS.filter((_, direction) => sides[direction]).map((side) => [`tools:wall.${side}`]);
}

function tryPhrases(view, cell) {
  if (!isTrying(view)) return [];
  const spotsAt = { lines: edgesOfCell, rectangles: rectangleOver }[view.type.input.style];
  const spots = [spotsAt?.(view, cell) ?? cell].flat().filter((spot) => spot >= 0);
  if (spots.includes(firstTried(view))) return [['tools:cell.firstTried']];
  return spots.some((spot) => isTried(view, spot)) ? [['tools:cell.tried']] : [];
}

const toolPhrases = (view, cell) => [
  ...wallPhrases(view, cell),
  ...(view.tints[cell] > 0 ? [[`tools:cell.${view.tints[cell] === 1 ? 'dotted' : 'striped'}`]] : []),
  ...tryPhrases(view, cell),
];

/** A point or an edge touches the cells round it. */
const touches = (cell, place) => overlap(cell, place) || (place.w * place.h === 0 && overlap(cell, grow(place, 0.01)));

/** For each cell: its position, the player's marks, what the type adds, and whether it is in a mistake or the hint's target. */
export function phrasesOfCells(view, { mistakes = [], targets = [] } = {}) {
  const { type } = view;
  const grid = gridOfView(view);
  const broken = mistakes.flatMap((mistake) => mistake.places);
  return (cell) => {
    const place = grid.placeOf(cell);
    const isIn = (places) => places.some((other) => touches(place, other));
    return [
      ['puzzle:cell.position', grid.addressOf(cell)],
      ...MARK_PHRASES[type.input.style](view, cell),
      ...[type.look.describe(view, cell) ?? []].flat().map(({ key, values }) => [`${type.id}:cell.${key}`, values]),
      ...toolPhrases(view, cell),
      ...(isIn(broken) ? [[mistakes[0].isCalm ? 'puzzle:cell.unfinished' : 'puzzle:cell.mistake']] : []),
      ...(isIn(targets) ? [['puzzle:cell.target']] : []),
    ];
  };
}

export const spoken = (t, phrases) =>
  phrases.map(([key, values = {}]) => say(t, key, values)).join(t('hints:listSeparator'));
