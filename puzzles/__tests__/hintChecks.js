import { MARKS, newGame, NOTES, play } from '../../play/game.js';
import { applyHint, findHint, isBeingFollowed } from '../../play/hints/hint.js';
import { MOST_PAGES } from '../../play/hints/chain.js';
import { isWritable } from '../../play/hints/writing.js';
import { findNudge } from '../../play/hints/nudge.js';
import { drawPage } from '../../play/hints/picture.js';
import { stepSentence, walkSentences } from '../../play/hints/words.js';
import { isWon, mistakesOf, viewOf } from '../../play/judge.js';
import { editsOfMark } from '../../play/marking.js';
import { centreOf, contains, overlap } from '../common/places.js';
import { Sketch } from '../common/sketch.js';
import { isMisdrawn, sentenceFaults, stepFaults, strictT } from './stepChecks.js';

/** A mark that differs from the right one at a spot. */
export function wrongMarkAt(type, puzzle, spot, random) {
  const { style, solutionMarks, highestDigit } = type.input;
  const right = solutionMarks(puzzle)[spot];
  const { width, height } = puzzle;
  const corner = () =>
    random.between(Math.floor(spot / width), height - 1) * width + random.between(spot % width, width - 1) + 1;
  const anyMark = {
    digits: () => random.between(1, highestDigit(puzzle)),
    numbers: () => random.between(1, 12),
    rectangles: corner,
  };
  const mark = anyMark[style]?.() ?? 3 - right;
  return mark === right ? 0 : mark;
}

/** A game with a share of the solution written in, in random order, and maybe helper marks, notes and wrong marks. */
export function partFilledGame(type, puzzle, random, { percent = 0, helpers = false, wrong = 0 }) {
  let game = newGame(puzzle);
  const { locked } = viewOf(puzzle, game.cells);
  const solution = type.input.solutionMarks(puzzle);
  const spots = random.order(solution.length).filter((spot) => !locked[spot]);
  for (const spot of spots) {
    if (random.chance(percent) && (helpers || solution[spot] !== type.input.helperMark)) {
      game = play(game, [[MARKS, spot, solution[spot]]]);
    } else if (helpers && game.cells.notes.length > 0) game = play(game, [[NOTES, spot, random.below(16) << 1]]);
  }
  for (const spot of spots.slice(0, wrong)) {
    game = play(game, editsOfMark(viewOf(puzzle, game.cells), spot, wrongMarkAt(type, puzzle, spot, random)));
  }
  return game;
}

/** Whether the marks, claims and notes already say all that a step concludes. */
function isOnBoard({ puzzle, cells }, { conclusions }) {
  const { board } = viewOf(puzzle, cells);
  return conclusions.every((fact) => {
    const [mark, claim] = [board.markOfFact(...fact), board.claimOfFact?.(...fact)];
    if (mark) return cells.marks[mark[0]] === mark[1];
    return claim
      ? cells.claims[claim[0]] === claim[1]
      : cells.notes[fact[0]] > 0 && (cells.notes[fact[0]] & ~fact[1]) === 0;
  });
}

export function nudgeFaults(type, game, hint) {
  const { puzzle } = game;
  const nudge = findNudge(game);
  if (!nudge) return hint.wrong ? [] : ['no nudge on a board without wrong marks'];
  const { area, places, step } = nudge;
  const target = viewOf(puzzle, game.cells).board.placeOfSlot(step.conclusions[0][0]);
  const isPatch = !(step.home?.length > 0);
  return [
    !isPatch &&
      !step.home.every((own) => places.some((place) => contains(place, own))) &&
      "the nudge is not on its step's own line or region",
    isPatch && area.w * area.h < Math.min(6, (puzzle.width * puzzle.height) / 2) && 'the nudge is too small',
    isPatch && !contains(area, target) && 'the nudge misses its step',
    isPatch && String(centreOf(area)) === String(centreOf(target)) && 'the nudge is centred on the answer',
    hint.wrong && places.some((place) => overlap(place, hint.wrong.place)) && 'the nudge covers a wrong mark',
    isOnBoard(game, step) && `the nudge points at ${step.technique}, which the board already shows`,
  ].filter(Boolean);
}

export function hintFaults(type, game, hint) {
  const { puzzle } = game;
  const view = viewOf(puzzle, game.cells);
  const last = hint.pages[hint.pages.length - 1];
  const sketch = new Sketch(40);
  type.look.draw(sketch, view);
  for (const page of hint.pages) drawPage(sketch, view, page);
  const isReal = hint.realSpots.length > 0;
  const canBeWritten = (step) => step.conclusions.some((fact) => isWritable(view, fact));
  const faults = [
    isMisdrawn(sketch) && `${last.technique} is drawn wrongly`,
    hint.pages.length > MOST_PAGES && hint.pages.every(canBeWritten) && `${hint.pages.length} pages`,
    !hint.wrong && last.routine && !isReal && `${last.technique} is only bookkeeping`,
    !hint.wrong && mistakesOf(view).length > 0 && `right marks are flagged: ${mistakesOf(view)[0].technique}`,
    !hint.wrong && !canBeWritten(last) && `${last.technique} ends on what cannot be written`,
    ...hint.pages.map((page) => !hint.wrong && isOnBoard(game, page) && `${page.technique} tells nothing new`),
    ...(hint.wrong
      ? sentenceFaults([stepSentence(strictT, type.id, last), ...walkSentences(strictT, type.id, last)])
      : hint.pages.flatMap((page) => stepFaults(type, puzzle, page))),
  ];
  return { isReal, faults: faults.filter(Boolean) };
}

/** Plays a game to its end by hints alone, checking each one and every fifth nudge. */
export function playByHints(type, start) {
  const report = { faults: [], hints: 0, realMarks: 0, removals: 0 };
  const solution = type.input.solutionMarks(start.puzzle);
  for (let game = start; !isWon(game.puzzle, game.cells.marks) && report.faults.length === 0; report.hints++) {
    const hint = findHint(game);
    if (!hint) return { ...report, faults: ['no hint on an unsolved board'] };
    const { isReal, faults } = hintFaults(type, game, hint);
    report.faults.push(...faults, ...(report.hints % 5 === 0 ? nudgeFaults(type, game, hint) : []));
    if (isReal) report.realMarks++;
    if (hint.wrong) report.removals++;
    game = applyHint(game, hint);
    if (isBeingFollowed(game, hint)) report.faults.push('Apply left the hint pending');
    if (!hint.wrong && game.cells.marks.some((mark, spot) => mark !== 0 && mark !== solution[spot])) {
      report.faults.push('Apply wrote a wrong mark');
    }
  }
  return report;
}

export const STARTS = {
  'an empty board': {},
  'a part-filled board': { percent: 30 },
  'a board with helper marks or notes': { percent: 30, helpers: true },
  'a board with wrong marks': { percent: 20, helpers: true, wrong: 3 },
};
