import { breaksRule, explainPending } from '../../engine/steps.js';
import { refute } from '../../engine/whatIf.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';

export const WRONG_MARK = 'wrong-mark';
const LONGEST_REASON = 6;

/** The one use that hints have for the solution: telling wrong marks from right ones. */
export function sortMarks(puzzle, marks) {
  const solution = typeById(puzzle.type).input.solutionMarks(puzzle);
  const wrongSpots = [];
  const rightMarks = marks.map((mark, spot) => {
    if (mark === 0 || mark === solution[spot]) return mark;
    wrongSpots.push(spot);
    return 0;
  });
  return { wrongSpots, rightMarks };
}

/** The rule that a mark breaks among right marks alone, or a short walk from it to one. */
function reasonAgainst(type, puzzle, rightMarks, spot, mark) {
  const withMark = boardOf(type, puzzle).loadMarks(rightMarks.map((right, at) => (at === spot ? mark : right)));
  if (breaksRule(withMark)) {
    const broken = explainPending(withMark);
    return { ...broken, key: 'breaks', values: {}, broken };
  }
  const board = boardOf(type, puzzle).loadMarks(rightMarks);
  const fact = board.factOfMark(spot, mark);
  const whatIf = fact && refute(board, ...fact);
  return whatIf && whatIf.walk.length - 2 <= LONGEST_REASON ? { ...whatIf, key: 'leads' } : null;
}

/** The page that points out a wrong mark. It has a `target` instead of conclusions. */
export function wrongMarkPage(puzzle, { rightMarks, wrongSpots }, spot, mark) {
  const type = typeById(puzzle.type);
  const reason = reasonAgainst(type, puzzle, rightMarks, spot, mark);
  return {
    ...{ key: 'unexplained', values: {}, premises: [], clues: [], area: [] },
    ...reason,
    technique: WRONG_MARK,
    conclusions: [],
    target: type.input.placeOfSpot(puzzle, spot, mark),
    otherWrongMarks: wrongSpots.length - 1,
  };
}
