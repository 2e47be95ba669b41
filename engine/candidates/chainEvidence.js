import { times, unique } from '../lists.js';
import { barredCells, candidatesFact, confinedFacts, drawingOf, struckDigits, targetsOf } from './evidence.js';
import { cellOf, digitOf, ROOT } from './links.js';

const LETTERS = 'ABCDEFGHJKLM';

/** Letters a chain's cells in order, and writes out what follows if its first spot is false: "A=6 → B≠6 → C=6". */
function spell(spots) {
  const cells = unique(spots.map(([cell]) => cell));
  const letterOf = (cell) => LETTERS[cells.indexOf(cell)];
  const claims = spots.map(([cell, digit], i) => `${letterOf(cell)}${i % 2 === 0 ? '≠' : '='}${digit}`);
  return {
    letters: cells.map((cell) => [cell, letterOf(cell)]),
    trail: claims.slice(1).join(' → '),
    forced: claims.filter((_, i) => i % 2 === 1).join(' → '),
    end: letterOf(spots[spots.length - 1][0]),
  };
}

/** The evidence, values and picture of the chain that the last search found. */
export function explainChain(board, start, end, isLettered) {
  const { trueFrom, trueBy, falseFrom } = board.links;
  const nodes = [];
  for (let node = end; node !== ROOT; node = falseFrom[trueFrom[node]]) nodes.unshift(trueFrom[node], node);
  const spots = nodes.map((node) => [cellOf(node), digitOf(node)]);
  const told = { premises: [], clues: [], focus: [], area: [] };
  const confined = [];
  for (let i = 1; i < nodes.length; i += 2) {
    const [cell, digit] = spots[i];
    const unit = board.unitsOf[cell].find((own) => board.units[own].kind === trueBy[nodes[i]]);
    if (unit === undefined) {
      told.premises.push(candidatesFact(board, cell));
      told.focus.push(cell);
    } else {
      const why = board.explainRequired(unit, 1 << digit);
      told.premises.push(...confinedFacts(board, unit, digit), ...why.premises);
      confined.push([unit, digit]);
      told.clues.push(...why.clues);
      told.area.push(...board.units[unit].area);
    }
  }
  const links = times(spots.length - 1, (i) => ({ from: spots[i], to: spots[i + 1], strong: i % 2 === 0 }));
  const crowded = targetsOf(board).filter(({ cell }) => spots.some(([other]) => other === cell));
  const targets = crowded.map((target) => ({ ...target, kept: 0 }));
  // A cross names no digit, so it is drawn only where all the tinted units speak of the same one.
  const barred = unique(confined.map(([, digit]) => digit)).length === 1 ? confined : [];
  const taken = [...spots.map(([cell]) => cell), ...targetsOf(board).map(({ cell }) => cell)];
  const crosses = barred.flatMap((pair) => barredCells(board, ...pair)).filter((cell) => !taken.includes(cell));
  const [digit, second, , third] = nodes.map(digitOf);
  const last = digitOf(end);
  const { letters, ...spelt } = spell(spots);
  const ends = [spots[0], spots[spots.length - 1]];
  return {
    ...told,
    key: digit === last ? 'text' : cellOf(start) === cellOf(end) ? 'oneCell' : 'twoDigits',
    values: { ...spelt, digit, second, third, last, struck: struckDigits(board) },
    draw: drawingOf(board, { spots, links, targets, crosses, ends, letters: isLettered ? letters : [] }),
  };
}
