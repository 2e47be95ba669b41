import { range } from '../../../engine/lists.js';
import { offersOf } from '../../../engine/steps.js';
import { stepFaults, strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { boardOf } from '../../../puzzles/common/puzzle.js';
import { TYPES } from '../../../puzzles/index.js';
import { dailiesOfType, levelsOf } from '../../../scripts/packing/bundled.js';
import { fingerprintOf } from '../../../scripts/packing/fingerprint.js';
import { byDepth } from '../../../testing/depth.js';
import { isNews } from '../../hints/chain.js';
import { applyHint } from '../../hints/hint.js';
import { assumeWritten } from '../../hints/knowledge.js';
import { isWritable } from '../../hints/writing.js';
import { viewOf } from '../../judge.js';
import { exerciseOf } from '../exercise.js';
import { positionCount, positionOf, POSITIONS_A_TECHNIQUE, techniquesOf } from '../positions.js';
import { verdictOn } from '../verdict.js';

/** The techniques below `tier` that have a move to write, on a board that knows just what the position shows. */
function easierMovesAt(view, tier) {
  const board = assumeWritten(boardOf(view.type, view.puzzle), view);
  view.notes.forEach((notes, cell) => notes && board.narrow(cell, notes | board.unwritten));
  const stages = board.stages.filter((stage) => stage.tier < tier);
  return offersOf(board, stages)
    .filter(({ conclusions }) => conclusions.some((fact) => isWritable(view, fact) && isNews(view, fact)))
    .map(({ technique }) => technique);
}

describe.each(TYPES)('$id', (type) => {
  const ids = techniquesOf(type.id).map(({ id }) => id);
  const all = range(POSITIONS_A_TECHNIQUE);

  test('every technique has all its positions, and says how to spot it (else run npm run pack:practice)', () => {
    expect(ids.filter((id) => positionCount(type.id, id) < POSITIONS_A_TECHNIQUE)).toEqual([]);
    expect(ids.filter((id) => strictT(`${type.id}:techniques.${id}.spot`).includes('{{'))).toEqual([]);
  });

  test('each position is solved by its technique, and nothing easier is on offer', () => {
    for (const id of ids) {
      for (const number of byDepth([1], all)) {
        const exercise = exerciseOf(positionOf(type.id, id, number));
        const { game, reading } = exercise;
        const view = viewOf(game.puzzle, game.cells);
        const page = reading.hint.pages[reading.page];
        expect({
          at: [id, number],
          technique: page.technique,
          easier: easierMovesAt(view, page.tier),
          faults: stepFaults(type, game.puzzle, page),
          before: verdictOn(exercise, game, view.board).kind,
          after: verdictOn(exercise, applyHint(game, reading.hint), view.board).kind,
        }).toEqual({ at: [id, number], technique: id, easier: [], faults: [], before: 'open', after: 'found' });
      }
    }
  });

  test('no position is from a Ladder level or a Daily', () => {
    const bundled = new Set([...levelsOf(type.id), ...byDepth(() => [], dailiesOfType)(type.id)].map(fingerprintOf));
    const puzzles = ids.flatMap((id) => all.map((number) => positionOf(type.id, id, number).puzzle));
    expect(puzzles.filter((puzzle) => bundled.has(fingerprintOf(puzzle)))).toEqual([]);
  });
});
