import { range } from '../../../engine/lists.js';
import { wrongMarkAt } from '../../../puzzles/__tests__/hintChecks.js';
import { distanceBetween } from '../../../puzzles/common/places.js';
import { blankCells } from '../../game.js';
import { createJudge, viewOf } from '../../judge.js';

export const verdictOn = (puzzle, marks) => createJudge(puzzle)({ ...blankCells(puzzle), marks });

/** Blank but for these `[row, column, mark]`, counted from 1. */
export function marksAt(puzzle, ...written) {
  const { marks } = blankCells(puzzle);
  for (const [row, column, mark] of written) marks[(row - 1) * puzzle.width + column - 1] = mark;
  return marks;
}

/** The solution as a player writes it, with or without dots, circles and crosses. */
export function solvedMarks(puzzle, helpers = false) {
  const { type, locked } = viewOf(puzzle, blankCells(puzzle));
  const { solutionMarks, helperMark } = type.input;
  return solutionMarks(puzzle).map((mark, spot) => (locked[spot] || (!helpers && mark === helperMark) ? 0 : mark));
}

/** The solution without helper marks, and with one mark left out, added, changed or moved to a spot nearby. */
export function nearMiss(puzzle, random) {
  const { type, locked } = viewOf(puzzle, blankCells(puzzle));
  const { helperMark, placeOfSpot, style } = type.input;
  const marks = solvedMarks(puzzle);
  const free = range(marks.length).filter((spot) => !locked[spot] && (style !== 'rectangles' || marks[spot] !== 0));
  const spot = free[random.below(free.length)];
  const isNear = (other) =>
    other !== spot && distanceBetween(placeOfSpot(puzzle, spot), placeOfSpot(puzzle, other)) <= 2;
  const unlike = free.filter((other) => isNear(other) && marks[other] !== marks[spot]);
  if (style !== 'rectangles' && unlike.length > 0 && random.chance(50)) {
    const other = unlike[random.below(unlike.length)];
    [marks[spot], marks[other]] = [marks[other], marks[spot]];
  } else {
    const wrong = wrongMarkAt(type, puzzle, spot, random);
    marks[spot] = wrong === helperMark ? 0 : wrong;
  }
  return marks;
}
