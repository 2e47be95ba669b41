import { NO, YES } from '../../../engine/board.js';
import { undo } from '../../game.js';
import { activate } from '../hand.js';
import { usedUpDigits } from '../styles/digits.js';
import { JOIN_WITHIN_MS } from '../styles/numbers.js';
import { bare, generated, Player } from './player.js';

const along = (...xs) => xs.map((x) => [x, 0.5]);
const at = (x, y) => [[x, y]];

describe('shading', () => {
  const player = () => new Player(bare('nurikabe', { 2: 3 }));

  test('a stroke fills skipped cells, passes clues by, and is one move', () => {
    const { marks, game } = player().stroke(along(0.5, 4.5));
    expect(marks).toEqual({ 0: YES, 1: YES, 3: YES, 4: YES });
    expect(game.undoStack).toHaveLength(1);
  });

  test('the first cell decides between painting and erasing, and other marks are spared', () => {
    const painted = player().stroke(along(3.5), true).stroke(along(0.5, 4.5));
    expect(painted.marks).toEqual({ 0: YES, 1: YES, 3: NO, 4: YES });
    expect(painted.stroke(along(1.5, 4.5)).marks).toEqual({ 0: YES, 3: NO });
  });

  test('a wobble over a border is still a tap, and a touch outside the grid is nothing', () => {
    expect(player().stroke(along(0.95, 1.12)).marks).toEqual({ 0: YES });
    expect(player().stroke(along(-0.5, 1.5)).marks).toEqual({});
  });

  test('Select steps through the marks, and Shift carries one along', () => {
    expect(player().keys('select select ^right').marks).toEqual({ 0: NO, 1: NO });
    expect(player().keys('select select select right other').marks).toEqual({ 1: NO });
  });
});

test('a tap cycles the diagonals, and the other button goes the other way', () => {
  const player = new Player(generated('slant'));
  expect([1, 2, 3].map(() => player.stroke(along(0.5)).view.marks[0])).toEqual([1, 2, 0]);
  expect(player.stroke(along(0.5), true).label(0)).toMatch(/^Row 1, column 1, diagonal rising to the right/);
});

describe('digits', () => {
  const player = () => new Player(bare('sudoku'));

  test('notes toggle, a digit clears those it rules out in one move, and erasing goes in two steps', () => {
    const noted = player().keys('^digit3 ^digit5 ^digit7 ^digit7 right tool digit1 tool digit3');
    expect(noted.label(0)).toMatch(/notes 5\b/);
    expect(undo(noted.game).cells.notes[0]).toBe(0b101000);
    expect(noted.keys('erase').label(1)).toMatch(/notes 1\b/);
    expect(noted.keys('erase').label(1)).toMatch(/empty/);
  });

  test('the picker writes with the D-pad alone, and Back closes it', () => {
    expect(player().keys('select down right select').marks).toEqual({ 0: 6 });
    expect(player().keys('select right back right').hand).toMatchObject({ cursor: 1, picker: null });
    expect(player().keys('select down down right right select up select back').label(0)).toMatch(/notes 7/);
  });

  test('a digit is used up when all its copies are placed', () => {
    const all = player();
    for (let copy = 0; copy < 8; copy++) all.keys('digit4 right');
    expect(usedUpDigits(all.view)).toEqual([]);
    expect(usedUpDigits(all.keys('digit4').view)).toEqual([4]);
  });
});

describe('numbers', () => {
  const player = () => new Player(generated('fillomino', 'hard'));

  test('go above 9 by quick typing or by adding ten', () => {
    const typed = (gap) => player().keys('digit1', { typedAt: 0 }).keys('digit2', { typedAt: gap });
    expect(Object.values(typed(JOIN_WITHIN_MS - 1).marks)).toEqual([12]);
    expect(Object.values(typed(JOIN_WITHIN_MS).marks)).toEqual([2]);
    expect(Object.values(player().keys('digit1 digit2 other').marks)).toEqual([12]);
  });

  test('+10 and then a digit make one number, and the digit after that starts again', () => {
    expect(Object.values(player().keys('other digit2').marks)).toEqual([12]);
    expect(Object.values(player().keys('other other digit3').marks)).toEqual([23]);
    expect(Object.values(player().keys('other digit2 digit5').marks)).toEqual([5]);
    expect(Object.values(player().keys('other erase digit2').marks)).toEqual([2]);
  });

  test('a given drags into its neighbour', () => {
    const dragger = player();
    const { cells } = dragger.game.puzzle.givens;
    const y = cells.findIndex((row) => row.some((given, x) => given && row[x + 1] === null));
    const x = cells[y].findIndex((given, column) => given && cells[y][column + 1] === null);
    dragger.stroke([0.5, 1.5].map((dx) => [x + dx, y + 0.5]));
    expect(dragger.marks).toEqual({ [y * cells[0].length + x + 1]: cells[y][x] });
  });
});

describe('lines', () => {
  const player = () => new Player(bare('slitherlink'));
  const onTop = (...xs) => xs.map((x) => [x, 0.1]);

  test('are dragged from corner to corner, and going back takes an edge out again', () => {
    expect(player().stroke(onTop(0, 3, 2)).marks).toEqual({ 0: YES, 1: YES });
  });

  test('a short drag draws the edge that it runs along, and one that comes back draws nothing', () => {
    const from = [1, 0.15];
    expect(player().stroke([from, [1.6, 0.15]]).marks).toEqual({ 1: YES });
    expect(player().stroke([from, [0.4, 0.15]]).marks).toEqual({ 0: YES });
    expect(player().stroke([from, [1.6, 0.15], from]).marks).toEqual({});
  });

  test('backing up and turning draws the new way, in one stroke or in two', () => {
    const turned = player().stroke([...onTop(0, 1), [1, 1]]).marks;
    expect(player().stroke([...onTop(0, 2, 1.4), [1.4, 1]]).marks).toEqual(turned);
    const drawn = () => player().stroke(onTop(0, 2));
    expect(drawn().stroke([...onTop(2, 1), [1, 1]]).marks).toEqual(turned);
    expect(drawn().stroke(onTop(0, 3)).marks).toEqual({});
  });

  test('an edge is tapped, and the middle of a cell is no edge', () => {
    expect(player().stroke(at(0.95, 0.5)).label(0)).toMatch(/line on the right/);
    expect(player().stroke(onTop(1.5), true).marks).toEqual({ 1: NO });
    expect(player().stroke(at(0.5, 0.5)).marks).toEqual({});
  });

  test('the pen draws until it is lifted', () => {
    const { marks } = player().keys('select right right select right other right back right');
    expect(marks).toEqual({ 0: YES, 1: YES, 3: NO });
  });

  test('through centres, a tap on the border between two cells joins them', () => {
    expect(new Player(bare('masyu')).stroke(along(1)).label(1)).toMatch(/line going left/);
  });
});

describe('rectangles', () => {
  const player = () => new Player(generated('shikaku'));
  const drawn = () => player().stroke([...at(2.5, 1.5), ...at(0.5, 0.5)]);

  test('are dragged between any two corners, replace those they overlap, and go at a tap', () => {
    expect(drawn().label(1)).toContain('area 6, rows 1 to 2, columns 1 to 3');
    expect(drawn().stroke(along(2.5, 3.5)).marks).toEqual({ 2: 4 });
    expect(drawn().stroke(along(1.5)).marks).toEqual({});
  });

  test('a stroke that returns to its start draws nothing, nor does a stray tap', () => {
    expect(player().stroke(along(0.5, 2.5, 0.5)).marks).toEqual({});
    const bareColumn = player().game.puzzle.givens.cells[0].indexOf(null);
    expect(player().stroke(along(bareColumn + 0.5)).marks).toEqual({});
  });

  test('are drawn by selecting two corners, by keys or by a screen reader', () => {
    expect(player().keys('select right right down select').marks).toEqual(drawn().marks);
    const reader = player();
    for (const cell of [reader.game.puzzle.width + 2, 0]) reader.carryOut(activate(reader.view, reader.hand, cell));
    expect(reader.marks).toEqual(drawn().marks);
  });
});
