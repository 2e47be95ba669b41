import * as fc from 'fast-check';
import { NO, YES } from '../../../engine/board.js';
import { bitIndexes } from '../../../engine/bits.js';
import { toRows } from '../../../engine/lists.js';
import { OVERLAY } from '../../../puzzles/common/sketch.js';
import { TYPES } from '../../../puzzles/index.js';
import { MARKS, redo, undo } from '../../game.js';
import { brokenRuleSentence } from '../../hints/words.js';
import { mistakesOf } from '../../judge.js';
import { firstTried, isTrying } from '../../trial.js';
import { frameOf } from '../frame.js';
import { activate } from '../hand.js';
import { beginStroke, extendStroke, outcomeOfStroke } from '../stroke.js';
import { edgesAtNode, stepsAlong } from '../styles/lines.js';
import { sketchOfTry } from '../tryPicture.js';
import { bare, generated, Player, t } from './player.js';

/** The middles of cells, given as 'xy' between spaces. */
const cells = (text) => text.split(' ').map(([x, y]) => [Number(x) + 0.5, Number(y) + 0.5]);
const notesAt = (player, cell) => bitIndexes(player.view.notes[cell]).join('');
const written = (layer) => Object.fromEntries(Object.entries(layer).filter(([, value]) => value !== 0));
const sentences = ({ view }) => mistakesOf(view).map((flag) => brokenRuleSentence(t, view.type.id, flag));

describe('digits', () => {
  const player = () => new Player(bare('sudoku', { 8: 9, 10: 5 }));

  test('Fill notes is one move, and brings back no note that was struck', () => {
    const filled = player().keys('fill');
    expect([notesAt(filled, 0), notesAt(filled, 8), filled.game.undoStack.length]).toEqual(['1234678', '', 1]);
    expect(notesAt(filled.keys('^digit2 right digit7 erase fill'), 0)).toBe('134678');
  });

  test('a note that Fill notes takes away is not counted as struck', () => {
    const pruned = player().keys('fill ^digit2 right digit7 left ^digit7 fill');
    expect(notesAt(pruned, 0)).toBe('13468');
    expect(notesAt(pruned.keys('right erase fill'), 0)).toBe('134678');
  });

  test('a discarded try strikes nothing, and a kept one does', () => {
    const after = (end) => notesAt(player().keys(`^digit1 try fill ^digit2 ${end} fill`), 0);
    expect([after('discard'), after('keep')]).toEqual(['1234678', '134678']);
  });

  test('several cells take a note together, by a drag or by Shift, and lose it together', () => {
    const dragged = player().stroke(cells('00 20 21')).pad('digit3');
    expect(written(dragged.view.notes)).toEqual({ 0: 8, 1: 8, 2: 8, 11: 8 });
    expect(player().keys('^right ^right ^down digit3').view.notes).toEqual(dragged.view.notes);
    expect(written(dragged.pad('digit3').view.notes)).toEqual({});
  });

  test('with no cell selected a digit is held, and taps or Select write it until it is put down', () => {
    const holding = player().pad('digit4').stroke(cells('00')).stroke(cells('33')).keys('down down down select');
    expect(holding.marks).toEqual({ 0: 4, 30: 4, 57: 4 });
    expect(holding.pad('digit4').stroke(cells('55')).pad('digit1').marks).toEqual({ 0: 4, 30: 4, 57: 4, 50: 1 });
    expect(holding.stroke(cells('80')).pad('digit2').hand.digit).toBe(2);
  });

  test('Digit first has typed and picked digits held, until Back or its key ends it', () => {
    expect(player().keys('deselect digit8').marks).toEqual({});
    expect(player().keys('deselect right digit8 select down down digit4 select').marks).toEqual({ 1: 8, 19: 4 });
    expect(player().keys('deselect select right select down select').marks).toEqual({ 9: 2 });
    for (const end of ['back', 'deselect', 'digit8 back', 'digit8 digit8'])
      expect(player().keys(`deselect ${end} digit3`).marks).toEqual({ 0: 3 });
    expect(player().keys('deselect').stroke(cells('20')).pad('digit3').marks).toEqual({ 2: 3 });
  });

  test('a double tap writes a lone note, and so does Select twice', () => {
    function doubleTap(one) {
      const stroke = beginStroke(one.view, { x: 0.5, y: 0.5 }, false, undefined, one.hand);
      return one.carryOut(outcomeOfStroke(one.view, { ...stroke, isRepeat: true })).marks;
    }
    expect(doubleTap(player().keys('^digit6'))).toEqual({ 0: 6 });
    expect(doubleTap(player().keys('^digit6 ^digit7'))).toEqual({});
    expect(player().keys('^digit6 select select').marks).toEqual({ 0: 6 });
  });
});

describe.each(['sudoku', 'fillomino'])("the picker's last key selects several cells in %s", (type) => {
  const anchored = () => new Player(bare(type)).keys('select down down down down select');
  const noted = ({ view }) => Object.keys(written(view.notes)).map(Number);
  const { width } = bare(type);

  test('by a D-pad, by typing, and by a screen reader', () => {
    const heard = anchored();
    heard.carryOut(activate(heard.view, heard.hand, width + 1)).keys('select');
    for (const one of [anchored().keys('right down select select'), anchored().keys('right down digit1'), heard])
      expect([noted(one), one.marks, one.hand.anchor]).toEqual([[0, 1, width, width + 1], {}, null]);
  });

  test('unless Back gives it up', () => {
    expect(anchored().keys('right back digit1').marks).toEqual({ 1: 1 });
  });
});

describe('Fillomino', () => {
  const player = () => new Player(bare('fillomino', { 2: 3 }));

  test('takes notes, and with Notes on a drag selects', () => {
    expect(player().keys('^digit2 ^digit4').label(0)).toMatch(/notes 2, 4/);
    expect(written(player().keys('tool').stroke(cells('00 30')).pad('digit1').view.notes)).toEqual({
      0: 2,
      1: 2,
      3: 2,
    });
  });

  test('a wall is tapped, dragged, drawn by keys or picked, and never lies on the border', () => {
    const walled = () => player().keys('pencil');
    const tapped = walled().stroke([[1.05, 0.5]]);
    expect([tapped.label(0), tapped.label(1)].join()).toMatch(/wall on the right.*wall on the left/);
    const picked = walled();
    picked.carryOut(activate(picked.view, picked.hand, 0)).keys('select');
    const dragged = walled().stroke([0, 1, 1].map((x, index) => [x, Number(index === 2)]));
    for (const { view } of [picked, dragged, walled().keys('right ^down')])
      expect(view.walls).toEqual(tapped.view.walls);
    expect(written(tapped.stroke([[0.95, 0.5]]).view.walls)).toEqual({});
  });

  test('a wall between equal numbers is flagged', () => {
    const walled = player().keys('pencil right right ^down back');
    expect(sentences(walled)).toEqual([]);
    expect(sentences(walled.keys('up left digit3'))).toEqual([expect.stringMatching(/equal numbers/)]);
  });
});

describe('Claim', () => {
  const player = () => new Player(bare('shikaku', { 0: 4, 3: 2 })).keys('pencil');

  test('takes the cells between a number and the end of a drag, and a tap gives one up', () => {
    const claimed = player().stroke(cells('00 11'));
    const { width } = claimed.game.puzzle;
    expect(written(claimed.view.claims)).toEqual({ 1: 1, [width]: 1, [width + 1]: 1 });
    expect(player().keys('select right down select').view.claims).toEqual(claimed.view.claims);
    expect(written(claimed.stroke(cells('10')).view.claims)).toEqual({ [width]: 1, [width + 1]: 1 });
    expect(written(player().stroke(cells('12 22')).view.claims)).toEqual({});
  });

  test('is flagged where no rectangle could honour it', () => {
    const ofClaims = (path) => sentences(player().stroke(cells(path))).filter((text) => text.includes('claimed'));
    expect(['00 11', '00 20', '00 12'].map((path) => ofClaims(path).length)).toEqual([0, 1, 1]);
  });
});

describe('Nonogram', () => {
  const puzzle = generated('nonogram');
  const rows = [[2], ...puzzle.givens.rows.slice(1)];
  const player = () => new Player({ ...puzzle, givens: { ...puzzle.givens, rows } });

  test('a drag keeps to its row, and going back shortens it', () => {
    expect(player().stroke(cells('00 30 32 23')).marks).toEqual({ 0: YES, 1: YES, 2: YES });
  });

  test('a tap on a clue crosses out its line once that is finished', () => {
    const shaded = player().stroke(cells('10'));
    expect(shaded.stroke([[-0.6, 0.5]]).marks).toEqual({ 1: YES });
    const { view } = shaded.stroke(cells('20')).stroke([[-0.6, 0.5]]);
    expect(view.marks.slice(0, 5)).toEqual([NO, YES, YES, NO, NO]);
    expect(player().stroke(cells('10 20')).keys('fill').view.marks.slice(0, 5)).toEqual(view.marks.slice(0, 5));
  });
});

describe('Numberlink', () => {
  const numbers = { 0: 1, 4: 1, 10: 2, 24: 2 };
  const puzzle = { ...generated('numberlink'), width: 5, height: 5 };
  const player = () => new Player({ ...puzzle, givens: { cells: toRows(5, 5, (cell) => numbers[cell] ?? null) } });
  const after = (...strokes) => strokes.reduce((one, path) => one.stroke(cells(path)), player()).marks;

  test.each([
    ['a new way from a number replaces the old', ['00 30', '00 01 11'], ['00 01 11']],
    ['a new way from the middle replaces the rest', ['00 30', '10 11'], ['00 10 11']],
    ['so does one that first follows the path', ['00 30', '00 10 11'], ['00 10 11']],
    ['crossing a path cuts it', ['02 42', '00 20 23'], ['02 12', '00 20 23']],
    ["running into another pair's end cuts it", ['02 22', '00 20 22'], ['02 12', '00 20 22']],
    ['a stroke stops before its own line', ['00 20 21 11 10'], ['00 20 21 11']],
    ['a detour replaces the part between', ['00 40', '10 11 21 20'], ['00 10 11 21 20 40']],
    ['and so it does backwards', ['00 40', '30 31 21 20'], ['00 20 21 31 30 40']],
    ['and from a number', ['00 40', '00 01 11 10'], ['00 01 11 10 40']],
    ['and on a path with a loose end', ['00 30', '20 21 11 10'], ['00 10 11 21 20 30']],
    ['and across another path', ['00 40', '02 01 11 12', '10 11 21 20'], ['02 01', '00 10 11 21 20 40']],
    ['two detours fit in a stroke', ['02 42 44', '02 01 11 12 22 23 33 43'], ['02 01 11 12 22 23 43 44']],
    ['crossing its own path keeps the way to the number', ['02 32', '32 31 21 23'], ['02 22 21 31 32']],
    ['a path ends at a number', ['00 40 42'], ['00 40']],
    ['the two ends of a pair join', ['00 20', '40 20'], ['00 40']],
    ['a loose piece stays, and is joined', ['11 31', '00 10 11'], ['00 10 11 31']],
    ['backing up erases', ['00 30', '30 10 11'], ['00 10 11']],
  ])('%s', (name, strokes, same) => {
    expect(after(...strokes)).toEqual(after(...same));
    expect(after(...same)).not.toEqual({});
  });

  test('a tap on a number draws nothing', () => {
    expect(player().stroke([[0.8, 0.5]]).marks).toEqual({});
  });

  const point = fc.tuple(fc.nat(4), fc.nat(4)).map((at) => at.map((along) => along + 0.5));
  const strokes = fc.array(fc.array(point, { minLength: 2, maxLength: 4 }), { minLength: 6, maxLength: 12 });

  test('a stroke that starts on a bare edge never erases it again', () => {
    const keepsItsStart = fc.property(strokes, (all) => {
      const one = player();
      return all.every((points) => {
        const { view } = one;
        const [first, ...rest] = points.map(([x, y]) => ({ x, y }));
        const { path } = rest.reduce((sofar, to) => extendStroke(view, sofar, to), beginStroke(view, first, false));
        const edge = stepsAlong(view, path)[0]?.edge;
        const { marks } = one.stroke(points).view;
        return view.marks[edge] !== 0 || marks[edge] === YES;
      });
    });
    fc.assert(keepsItsStart, { seed: 1, numRuns: 300 });
  });

  test('no strokes ever make a branch, or a second line at a number', () => {
    const neverBranches = fc.property(strokes, (all) => {
      const { view } = all.reduce((one, points) => one.stroke(points), player());
      const linesAt = (cell) => edgesAtNode(view, cell).filter((edge) => view.marks[edge] === YES).length;
      return view.tints.every((_, cell) => linesAt(cell) <= (cell in numbers ? 1 : 2));
    });
    fc.assert(neverBranches, { seed: 1, numRuns: 300 });
  });
});

test('Tint colours cells in two ways, also where lines run between corners, and Back puts it down', () => {
  const player = new Player(bare('slitherlink')).keys('right tint select').stroke(cells('20 30'), true);
  expect(written(player.view.tints)).toEqual({ 1: 1, 2: 2, 3: 2 });
  expect([player.label(1), player.label(2)].join()).toMatch(/dotted.*striped/);
  expect(player.keys('^erase back ^right').marks).toEqual({ 3: YES });
  expect(written(player.view.tints)).toEqual({});
});

describe('Try', () => {
  const trying = () =>
    new Player(bare('nurikabe')).stroke(cells('00 10')).keys('try').stroke(cells('30')).stroke(cells('00'));

  test('is discarded or kept as one move', () => {
    const discarded = trying().keys('discard');
    expect([discarded.marks, isTrying(discarded.view)]).toEqual([{ 0: YES, 1: YES }, false]);
    expect(undo(discarded.game).cells).toEqual(trying().game.cells);
    expect(redo(undo(discarded.game)).cells).toEqual(discarded.game.cells);
    const kept = trying().keys('keep');
    expect([kept.marks, isTrying(kept.view)]).toEqual([{ 1: YES, 3: YES }, false]);
  });

  test.each(TYPES.map(({ id }) => id))('%s draws a tried mark in pencil, and no other', (id) => {
    const player = new Player(generated(id));
    const { type, puzzle, locked } = player.view;
    const [kept, tried] = type.input
      .solutionMarks(puzzle)
      .flatMap((mark, spot) =>
        locked[spot] || [0, type.input.helperMark].includes(mark) ? [] : [[MARKS, spot, mark]],
      );
    const hasPencil = ({ view }) =>
      sketchOfTry(frameOf(puzzle, { width: 340 }), view)
        .shapes()
        .some(({ layer, fill, stroke }) => layer < OVERLAY && [fill, stroke].includes('whatIf'));
    expect(hasPencil(player.carryOut({ edits: [kept] }).keys('try'))).toBe(false);
    expect(hasPencil(player.carryOut({ edits: [tried] }))).toBe(true);
  });

  test('marks its first mark, and says which are in pencil', () => {
    const player = trying().stroke(cells('40'));
    expect(firstTried(player.view)).toBe(3);
    expect([1, 3, 4].map((cell) => player.label(cell).split(', ').pop())).toEqual([
      'shaded',
      'first mark of the try',
      'in pencil',
    ]);
  });
});
