import { emptyCells } from '../../engine/candidates/board.js';
import { Cases } from '../../engine/candidates/cases.js';
import { chain } from '../../engine/candidates/chains.js';
import { confinedFacts, confinement, drawingOf, placesOf } from '../../engine/candidates/evidence.js';
import { groundsOf } from '../../engine/candidates/grounds.js';
import { ANY_UNIT, KIND_NAMES } from '../../engine/candidates/layout.js';
import { BOTH_STRONG, forcingsOf } from '../../engine/candidates/links.js';
import { times } from '../../engine/lists.js';
import { agree, given } from '../../engine/walk.js';

/** Units with two places for a digit link up, so the places fall into two colours: all of one are true, and all of the other false. */

function explainColours(board, found) {
  const spots = forcingsOf(board, found).flatMap(({ barred, forced }) => [barred, forced]);
  const [[, digit]] = spots;
  const cells = spots.map(([cell]) => cell);
  const cases = new Cases(board, cells);
  const isPairIn = (unit, other) => board.unitsOf[other].includes(unit) && placesOf(board, unit, digit).length === 2;
  const units = cells.slice(1).map((cell, i) => board.unitsOf[cell].find((unit) => isPairIn(unit, cells[i])));
  const premises = units.flatMap((unit) => confinedFacts(board, unit, digit));
  const values = { digit, end: cases.letterOf(cells[cells.length - 1]) };
  const colouredUpTo = (count) => ({
    spots: spots.slice(0, count),
    ends: spots.filter((_, i) => i % 2 === 0),
    letters: cases.letters.slice(0, count),
  });
  const links = spots.slice(1).map((to, i) => ({ from: spots[i], to, strong: true }));
  const draw = drawingOf(board, { ...colouredUpTo(spots.length), links });
  const colourStop = (unit, i) => {
    const { beams, ...evidence } = confinement(board, unit, 1 << digit, cells.slice(i, i + 2));
    const [from, to] = [cases.letterOf(cells[i]), cases.letterOf(cells[i + 1])];
    return given('colourNext', {
      ...evidence,
      values: { digit, from, to, left: KIND_NAMES[board.units[unit].kind], colour: i % 2 === 0 ? 'hollow' : 'filled' },
      draw: drawingOf(board, { ...colouredUpTo(i + 2), beams: beams.filter(([, cell]) => !cells.includes(cell)) }),
    });
  };
  const caseOf = (spot, colour) => {
    const [first, ...others] = cases.supposeStriking(spot);
    return [{ ...first, key: `colourTrue.${colour}` }, ...others];
  };
  return {
    values,
    premises,
    focus: [],
    area: [],
    draw,
    walk: () => [
      ...groundsOf(board, premises),
      ...units.map(colourStop),
      ...caseOf(spots[0], 'filled'),
      ...caseOf(spots[spots.length - 1], 'hollow'),
      agree('colourEnd', { values, draw }),
    ],
  };
}

/** `longest` counts the places of one colour. */
export const colouring = ({ longest, ...fields }) =>
  chain({
    id: 'colouring',
    shapes: [times(longest, (i) => (i === 0 ? ANY_UNIT : BOTH_STRONG))],
    mayStopShort: true,
    sweeping: true,
    // A scope of its own, so that the whole board is coloured before any other chain is tried.
    scope: { ...emptyCells },
    explain: (board, cell, found) => explainColours(board, found),
    ...fields,
  });
