import { gradeInSlices } from '../../engine/grade.js';
import { Random } from '../../engine/random.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { breaksRule, explainPending } from '../../engine/steps.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { evidenceOf } from '../flags/mistakes.js';
import { blankCells } from '../game.js';
import { placeName } from '../hints/words.js';
import { isWon } from '../judge.js';
import { ownId } from '../puzzleIds.js';
import { Refusal, refusalSentence } from './refusal.js';

const HIGHEST_KEY = 9;
const [LOWEST_LABEL, HIGHEST_LABEL] = [-9, 99];

/** 60 bits of a seeded generator, which draws the same on every device and in every release. */
function fingerprintOf(givens) {
  const random = new Random(JSON.stringify(givens));
  return [random.next(), random.next()].map((bits) => bits.toString(36).padStart(6, '0')).join('');
}

/** `solve` takes some puzzles that the board cannot show, or the pad cannot fill. */
function refuseUnplayable({ input }, puzzle) {
  const digit = input.highestDigit?.(puzzle);
  if (digit > HIGHEST_KEY) throw new Refusal('check.highDigit', { digit, most: HIGHEST_KEY });
  // A clue that counts cells may be as high as the board has them.
  const highest = Math.max(HIGHEST_LABEL, puzzle.width * puzzle.height);
  const clue = puzzle.givens.cells?.flat().find((cell) => cell < LOWEST_LABEL || cell > highest);
  if (clue) throw new Refusal('check.longClue', { clue });
}

/**
 * Makes a PuzzleDef of what the reader gave, if the techniques solve it, and otherwise throws a Refusal. Yields between steps.
 * The same clues always get the same id.
 */
export function* ownPuzzleInSlices(read) {
  const { width, height, givens } = read;
  const type = typeById(read.type);
  refuseUnplayable(type, read);
  const board = boardOf(type, read);
  const failure = (key, place) => Object.assign(new Refusal(key), { puzzle: read, place });
  const { status, tier, steps } = yield* gradeInSlices(board);
  if (status === 'stuck') throw failure('check.stuck');
  if (status === 'contradiction') {
    const [place] = breaksRule(board) ? evidenceOf(board, explainPending(board)) : [];
    if (!place) throw failure('check.clash');
    throw failure(steps.length > 0 ? 'check.clashLater' : 'check.clashAt', place);
  }

  const seed = fingerprintOf(type.writeGivens(board));
  const puzzle = {
    id: ownId(type.id, width, height, seed),
    type: type.id,
    difficulty: DIFFICULTIES[tier - 1],
    source: 'own',
    seed,
    width,
    height,
    givens,
    solution: type.writeSolution(board),
    stepCount: steps.length,
  };
  if (isWon(puzzle, blankCells(puzzle).marks)) throw new Refusal('check.finished');
  return puzzle;
}

/** The sentences for a Refusal, from the reader or from the check. */
export function whyRefused(t, refusal) {
  const { key, puzzle, place } = refusal;
  const cause = refusalSentence(t, place ? { key, values: { place: placeName(t, puzzle, place) } } : refusal);
  return puzzle?.caveat ? [cause, t(`import:caveat.${puzzle.caveat}`)] : [cause];
}
