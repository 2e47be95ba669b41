import { explainChain } from '../chains.js';
import { unique } from '../lists.js';
import { Cases } from './cases.js';
import { barredCells, candidatesFact, confinedFacts, drawingOf, struckDigits, targetsOf } from './evidence.js';
import { groundsOf } from './grounds.js';
import { forcingsOf } from './links.js';

/** Why each forcing leaves just one choice. */
function evidenceOfForcings(board, forcings) {
  const told = { premises: [], clues: [], focus: [], area: [] };
  for (const { forced, unit } of forcings) {
    const [cell, digit] = forced;
    if (unit === undefined) {
      told.premises.push(candidatesFact(board, cell));
      told.focus.push(cell);
    } else {
      const why = board.explainRequired(unit, 1 << digit);
      told.premises.push(...confinedFacts(board, unit, digit), ...why.premises);
      told.clues.push(...why.clues);
      told.area.push(...board.units[unit].area);
    }
  }
  return told;
}

/** The whole chain at a glance. */
function patternOf(board, forcings, spots) {
  const targets = targetsOf(board);
  const confined = forcings.filter(({ unit }) => unit !== undefined);
  const taken = [...spots.map(([cell]) => cell), ...targets.map(({ cell }) => cell)];
  // A cross names no digit, so it is drawn only where a few tinted units all speak of the same one.
  const isPlain = confined.length <= 2 && unique(confined.map(({ forced }) => forced[1])).length === 1;
  const barred = isPlain ? confined.flatMap(({ unit, forced }) => barredCells(board, unit, forced[1])) : [];
  return {
    spots,
    ends: [spots[0], spots[spots.length - 1]],
    links: spots.slice(1).map((to, i) => ({ from: spots[i], to, strong: i % 2 === 0 })),
    crosses: barred.filter((cell) => !taken.includes(cell)),
    targets: targets
      .filter(({ cell }) => spots.some(([other]) => other === cell))
      .map((each) => ({ ...each, kept: 0 })),
  };
}

/** A chain shows that one of its ends is true. Its walk takes the first end as true, and then as false. */
export function explainEnds(board, chain) {
  const forcings = forcingsOf(board, chain);
  const spots = forcings.flatMap(({ barred, forced }) => [barred, forced]);
  const [first, last] = [spots[0], spots[spots.length - 1]];
  const cases = new Cases(
    board,
    spots.map(([cell]) => cell),
  );
  const evidence = evidenceOfForcings(board, forcings);
  const values = {
    digit: first[1],
    second: spots[1][1],
    last: last[1],
    end: cases.letterOf(last[0]),
    struck: struckDigits(board),
  };
  const opening = () => [
    ...forcings.flatMap(({ unit, forced }) => (unit === undefined ? [] : board.walkRequired(unit, forced[1]))),
    ...groundsOf(board, evidence.premises),
    ...cases.supposeStriking(first),
  ];
  const tellLink = (_, i) => (i === 0 ? cases.deny(forcings[0]) : cases.force(forcings[i - 1].forced, forcings[i]));
  const ending = () => [...cases.strike(last), cases.agree('eitherWay', [first, last], values)];
  return {
    ...evidence,
    home: evidence.focus.length === 0 ? evidence.area : undefined,
    key: first[1] === last[1] ? 'text' : first[0] === last[0] ? 'oneCell' : 'twoDigits',
    values,
    draw: drawingOf(board, { ...patternOf(board, forcings, spots), letters: cases.letters }),
    walk: () => explainChain(chain, { opening: opening(), tellLink, ending: ending() }).walk,
  };
}
