import { readFileSync } from 'node:fs';
import { TYPE_IDS } from '../../puzzles/index.js';
import { blankCells, redo, undo } from '../game.js';
import { findHint } from '../hints/hint.js';
import { hasCredit } from '../hints/payment.js';
import { upgradeGame } from '../upgrade.js';

const records = JSON.parse(
  readFileSync(new URL('../../stores/__tests__/samples/version-1-all-types.json', import.meta.url), 'utf8'),
);
const released = (type) => JSON.parse(records[`game/ladder-${type}-285`]).data;

test.each(TYPE_IDS)('a released %s game keeps its marks, notes, history and paid hint', (type) => {
  const saved = released(type);
  const game = upgradeGame(saved);
  expect(game.cells.marks).toEqual(saved.cells.marks);
  expect(game.cells.notes.filter(Boolean)).toEqual(saved.cells.notes.filter(Boolean));
  expect(game.undoStack.reduce(undo, game).cells).toEqual(blankCells(game.puzzle));
  expect(game.redoStack).toHaveLength(2);
  expect(undo(undo(redo(redo(game))))).toEqual(game);
  expect([hasCredit(game), findHint(game).wrong]).toEqual([true, null]);
  expect(upgradeGame(JSON.parse(JSON.stringify(game)))).toEqual(game);
});

test('the owners that Shikaku hints had proved become claims', () => {
  const saved = released('shikaku');
  const { claims } = upgradeGame(saved).cells;
  expect(claims.map(Boolean)).toEqual(saved.cells.proven.slice(-claims.length).map(Boolean));
  expect(claims.some(Boolean)).toBe(true);
});

test.each([
  ['hint', { hint: { marks: null } }],
  ['layer', { undoStack: [[7, 0, 0, 1]] }],
  ['index', { redoStack: [[0, 9999, 0, 1]] }],
  ['value', { undoStack: [[0, 0, -4, 1]] }],
  ['move', { undoStack: [[0, 1]] }],
  ['proven', { cells: { ...released('akari').cells, proven: undefined } }],
])('a %s that cannot be read is dropped, and the game kept', (_, damage) => {
  const game = upgradeGame({ ...released('akari'), ...damage });
  expect(game.cells.marks).toEqual(released('akari').cells.marks);
  for (const moved of [game.undoStack.reduce(undo, game), game.redoStack.reduce(redo, game)]) {
    expect(moved.cells.marks.filter((mark) => ![0, 1, 2].includes(mark))).toEqual([]);
    expect(Object.keys(moved.cells).sort()).toEqual(Object.keys(blankCells(game.puzzle)).sort());
  }
});

test('a game of a newer format or type, or one that does not fit its board, is not played', () => {
  const game = upgradeGame(released('sudoku'));
  const misfits = [
    { format: 99 },
    { puzzle: { ...game.puzzle, type: 'kenken' } },
    { puzzle: { ...game.puzzle, givens: {} } },
    { cells: { ...game.cells, marks: [] } },
  ];
  expect(misfits.map((part) => upgradeGame({ ...game, ...part }))).toEqual([null, null, null, null]);
});
