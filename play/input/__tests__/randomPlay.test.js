import * as fc from 'fast-check';
import { Random } from '../../../engine/random.js';
import { TYPES } from '../../../puzzles/index.js';
import { newGame, redo, restart, undo } from '../../game.js';
import { applyHint, findHint } from '../../hints/hint.js';
import { drawFlags } from '../../flags/picture.js';
import { drawPage } from '../../hints/picture.js';
import { byDepth } from '../../../testing/depth.js';
import { stopAfter, wordsOf } from '../../hints/reading.js';
import { brokenRuleSentence } from '../../hints/words.js';
import { isWon, mistakesOf } from '../../judge.js';
import { gameSchema } from '../../schemas.js';
import { cellsBeforeTry, isTrying } from '../../trial.js';
import { upgradeGame } from '../../upgrade.js';
import { ACTIONS, DIRECTIONS } from '../actions.js';
import { frameOf, sketchIn } from '../frame.js';
import { activate } from '../hand.js';
import { drawCursor, drawSelection, drawSpan, drawTints } from '../picture.js';
import { beginStroke, extendStroke } from '../stroke.js';
import { styleOf } from '../styles/index.js';
import { sketchOfTry } from '../tryPicture.js';
import { generated, Player, t } from './player.js';

const TURNS = byDepth(100, 500);

function expectSound(sketch, words) {
  expect(JSON.stringify(sketch.shapes())).not.toMatch(/NaN|"[xy]":null|"text":"undefined/);
  expect(words.join()).not.toMatch(/NaN|undefined|\{\{|\$t/);
}

function readAndApplyHint(player, frame) {
  player.keys('discard');
  const hint = findHint(player.game);
  for (let stop = hint && { page: 0 }; stop; stop = stopAfter({ hint, ...stop }, 1)) {
    const sketch = sketchIn(frame);
    drawPage(sketch, player.view, hint.pages[stop.page], stop.part);
    expectSound(sketch, [wordsOf(t, player.view, { hint, ...stop }).spoken]);
  }
  if (hint) player.set(applyHint(player.game, hint));
}

describe.each(TYPES.map(({ id }) => id))('%s', (id) => {
  const puzzle = generated(id);

  test('every stroke is a walk between neighbours that stays on the board', () => {
    const { view } = new Player(puzzle);
    const { grid } = styleOf(view).nodes(view);
    const point = (reach) =>
      fc.record({
        x: fc.integer({ min: -reach, max: puzzle.width * 100 + reach }).map((x) => x / 100),
        y: fc.integer({ min: -reach, max: puzzle.height * 100 + reach }).map((y) => y / 100),
      });
    const walks = fc.property(point(0), fc.array(point(500), { maxLength: 6 }), (start, points) => {
      const { path } = points.reduce(
        (stroke, next) => extendStroke(view, stroke, next),
        beginStroke(view, start, false),
      );
      return path.slice(1).every((node, index) => grid.neighboursOf(path[index]).includes(node));
    });
    fc.assert(walks, { seed: 1, numRuns: 60 });
  });

  test('a random player breaks nothing, and everything is drawn, spoken and undone', () => {
    const random = new Random(id);
    const player = new Player(puzzle);
    const frame = frameOf(puzzle, { width: 340 });
    const anyPoint = () => [puzzle.width, puzzle.height].map((side) => random.below(side * 10 + 20) / 10 - 1);
    const anyCell = () => random.below(puzzle.width * puzzle.height);
    const anyKey = () => (random.chance(25) ? '^' : '') + random.pick(Object.keys(ACTIONS));
    const moves = [
      () => player.stroke([anyPoint()], random.chance(30)),
      () => player.stroke([anyPoint(), anyPoint(), anyPoint()], random.chance(30)),
      () => player.carryOut(activate(player.view, player.hand, anyCell())),
      () => player.set(random.pick([undo, undo, redo, restart])(player.game)),
      () => readAndApplyHint(player, frame),
      ...Array(5).fill(() => player.keys(anyKey(), { typedAt: 0 })),
      () => player.keys(random.pick(['tint', 'pencil', 'back', 'back', 'fill', 'try', 'try', 'keep', 'discard'])),
      ...Array(3).fill(() => player.keys(random.pick([...DIRECTIONS, 'select']))),
    ];
    for (let turn = 0; turn < TURNS; turn++) {
      const before = player.game;
      random.pick(moves)();
      // Whatever is played in a try, the board under it stays.
      if (isTrying(before.cells) && isTrying(player.game.cells))
        expect(cellsBeforeTry(player.game.cells)).toEqual(cellsBeforeTry(before.cells));
      const { view, hand } = player;
      const mistakes = mistakesOf(view);
      const sketch = sketchOfTry(frame, view);
      drawTints(sketch, view);
      drawFlags(sketch, mistakes);
      drawCursor(sketch, view, hand);
      if (styleOf(view, hand).selects) drawSelection(sketch, view, hand);
      if (hand.anchor !== null) drawSpan(sketch, view, hand.anchor, hand.cursor);
      expectSound(sketch, [player.label(anyCell()), ...mistakes.map((mistake) => brokenRuleSentence(t, id, mistake))]);
      expect(view.marks.some((mark, spot) => mark !== 0 && view.locked[spot])).toBe(false);
      if (isWon(puzzle, view.marks)) expect(mistakes).toEqual([]);
    }
    let { game } = player;
    expect(gameSchema.safeParse({ ...game, device: '00000000' }).success).toBe(true);
    expect(upgradeGame(game)).toEqual(game);
    while (game.undoStack.length > 0) game = undo(game);
    expect(game.cells).toEqual(newGame(puzzle).cells);
  });
});

test('5,000 moves are undone and redone', () => {
  const random = new Random('long');
  const player = new Player(generated('slant'));
  const { width, height } = player.game.puzzle;
  while (player.game.undoStack.length < 5000) player.stroke([[random.below(width) + 0.5, random.below(height) + 0.5]]);
  let { game } = player;
  for (let move = 0; move < 5000; move++) game = undo(game);
  expect(game.cells).toEqual(newGame(game.puzzle).cells);
  for (let move = 0; move < 5000; move++) game = redo(game);
  expect(game).toEqual(player.game);
});
