import { TYPES } from '../../../puzzles/index.js';
import { byDepth } from '../../../testing/depth.js';
import { changeTo, newGame } from '../../game.js';
import { applyHint, findHint } from '../../hints/hint.js';
import { isWon } from '../../judge.js';
import { lessonIds, techniqueLesson } from '../../lessons.js';
import { copyByHand, inSight } from './byHand.js';
import { Player } from './player.js';

// From where a technique is first needed. The sweep goes on to the end of the puzzle.
const MOST_HINTS = byDepth(2, Infinity);

describe.each(TYPES.map(({ id }) => id))('%s: what a step concludes can be written by hand, and erased', (type) => {
  test.each(lessonIds(type))('%s', (technique) => {
    const { puzzle, steps } = techniqueLesson(type, technique);
    const player = new Player(puzzle);
    function expectByHand(game, after) {
      player.set({ ...game, undoStack: [] });
      for (const cells of [after, game.cells]) {
        copyByHand(player, cells);
        expect(inSight(player.view)).toEqual(inSight(cells));
      }
    }
    let game = changeTo(newGame(puzzle), steps[0].before);
    expectByHand(game, applyHint(game, { steps: [steps[0].page] }).cells);
    for (let count = 0; count < MOST_HINTS && !isWon(puzzle, game.cells.marks); count++) {
      const applied = applyHint(game, findHint(game));
      expect(inSight(applied.cells)).not.toEqual(inSight(game.cells));
      expectByHand(game, applied.cells);
      game = applied;
    }
  });
});
