import { gradeInSlices } from '../../engine/grade.js';
import { Random } from '../../engine/random.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { flagsOn } from '../flags/mistakes.js';
import { blankCells } from '../game.js';
import { brokenRuleSentence, placeName } from '../hints/words.js';
import { isWon } from '../judge.js';
import { ownId } from '../puzzleIds.js';
import { Refusal, refusalSentence } from './refusal.js';

const HIGHEST_KEY = 9;
const LONGEST_CLUE = 3;

/** 60 bits of a seeded generator, which draws the same on every device and in every release. */
function fingerprintOf(givens) {
  const random = new Random(JSON.stringify(givens));
  return [random.next(), random.next()].map((bits) => bits.toString(36).padStart(6, '0')).join('');
}

/** `solve` takes some puzzles that the board cannot show, or the pad cannot fill. */
function refuseUnplayable({ input }, puzzle) {
  const digit = input.highestDigit?.(puzzle);
  if (digit > HIGHEST_KEY) throw new Refusal('check.highDigit', { digit, most: HIGHEST_KEY });
  const clue = puzzle.givens.cells?.flat().find((cell) => Number.isInteger(cell) && `${cell}`.length > LONGEST_CLUE);
  if (clue) throw new Refusal('check.longClue', { clue });
}

/**
 * Makes a PuzzleDef of what the reader gave, if the techniques solve it, and otherwise throws a Refusal. Yields between steps.
 * The same clues always get the same id.
 */
export function* ownPuzzleInSlices(read) {
  const { width, height, givens, caveat } = read;
  const type = typeById(read.type);
  refuseUnplayable(type, read);
  const board = boardOf(type, read);
  const failure = (key, flag) => Object.assign(new Refusal(key), { caveat, clash: flag && { flag, puzzle: read } });
  const { status, tier, steps } = yield* gradeInSlices(board);
  if (status === 'stuck') throw failure('check.stuck');
  if (status === 'contradiction') {
    const flag = board.clash < 0 && flagsOn(board, board).find(({ places }) => places.length > 0);
    throw failure(flag ? (steps.length > 0 ? 'check.clashLater' : 'check.clashAt') : 'check.clash', flag);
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

const clashValues = (t, { flag, puzzle }) => ({
  place: placeName(t, puzzle, flag.places[0]),
  rule: brokenRuleSentence(t, puzzle.type, flag),
});

/** The sentences for a Refusal, from the reader or from the check. */
export function whyRefused(t, refusal) {
  const { clash, caveat } = refusal;
  const cause = refusalSentence(t, clash ? { key: refusal.key, values: clashValues(t, clash) } : refusal);
  return caveat ? [cause, t(`import:caveat.${caveat}`)] : [cause];
}
