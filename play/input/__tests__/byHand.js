import { NO } from '../../../engine/board.js';
import { bitIndexes } from '../../../engine/bits.js';
import { centreOf } from '../../../puzzles/common/places.js';
import { gridOfView } from '../styles/common.js';

/** Copies a board by touch alone. A Player keeps the `gestures`, so that a browser can make them too. */

const differing = (player, cells, layer) =>
  cells[layer].flatMap((value, index) => (value === player.view[layer][index] ? [] : [index]));

const middleOf = (player, cell) => centreOf(gridOfView(player.view).placeOf(cell));
const tap = (player, cell) => player.stroke([middleOf(player, cell)]);
const switchTo = (player, other) => player.hand.other !== other && player.pad('tool');

function select(player, cell) {
  if (player.hand.cursor !== cell || player.hand.selection) tap(player, cell);
}

function paint(player, place, mark, before) {
  switchTo(player, (mark || before) === NO);
  const isDragged = place.w > 0 && place.h === 0;
  player.stroke(isDragged ? [0, 1].map((dx) => [place.x + dx, place.y]) : [centreOf(place)]);
}

function writeNumber(player, place, mark, before, cell) {
  select(player, cell);
  switchTo(player, false);
  if (mark === 0) player.pad('erase');
  for (let tens = 1; tens <= mark / 10; tens++) player.pad('other');
  if (mark % 10 > 0) player.pad(`digit${mark % 10}`);
}

const WRITE = {
  shade: paint,
  lines: paint,
  digits: writeNumber,
  numbers: writeNumber,
  diagonals(player, place, mark, before) {
    for (let taps = (mark - before + 3) % 3; taps > 0; taps--) player.stroke([centreOf(place)]);
  },
  rectangles(player, { x, y, w, h }, mark) {
    const ends = [
      [x + 0.5, y + 0.5],
      [x + w - 0.5, y + h - 0.5],
    ];
    player.stroke(mark === 0 ? ends.slice(0, 1) : ends);
  },
};

function copyMarks(player, cells) {
  const { type, puzzle } = player.view;
  for (const spot of differing(player, cells, 'marks')) {
    const [mark, before] = [cells.marks[spot], player.view.marks[spot]];
    WRITE[type.input.style](player, type.input.placeOfSpot(puzzle, spot, mark || before), mark, before, spot);
  }
}

/** The notes under a digit are out of sight. */
function copyNotes(player, cells) {
  for (const cell of differing(player, cells, 'notes').filter((at) => cells.marks[at] === 0)) {
    select(player, cell);
    switchTo(player, true);
    for (const digit of bitIndexes(cells.notes[cell] ^ player.view.notes[cell])) player.pad(`digit${digit}`);
  }
}

function copyClaims(player, cells) {
  if (differing(player, cells, 'claims').length === 0) return;
  player.pad('pencil');
  for (const cell of differing(player, cells, 'claims').filter((at) => cells.claims[at] > 0))
    player.stroke([cells.claims[cell] - 1, cell].map((end) => middleOf(player, end)));
  for (const cell of differing(player, cells, 'claims')) tap(player, cell);
  player.pad('pencil');
}

/** All that a player can see of some cells. */
export const inSight = ({ marks, notes, claims }) => ({
  marks,
  notes: notes.map((bits, cell) => (marks[cell] === 0 ? bits : 0)),
  claims,
});

export function copyByHand(player, cells) {
  for (const copy of [copyMarks, copyNotes, copyClaims]) copy(player, cells);
}
