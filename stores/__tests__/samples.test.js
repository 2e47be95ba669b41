// Each sample is a device's whole storage as a release left it. Every later release must open them all.
import { readFileSync } from 'node:fs';
import { blankCells, fitsItsBoard, newGame, redo, undo } from '../../play/game.js';
import { applyHint, findHint, paidHint } from '../../play/hints/hint.js';
import { isWon } from '../../play/judge.js';
import { isRanked } from '../../play/records.js';
import { generate } from '../../puzzles/common/puzzle.js';
import { TYPES } from '../../puzzles/index.js';
import { launchDevice } from '../../testing/device.js';
import { createMemoryStorage } from '../../testing/memoryStorage.js';
import { FORMAT_VERSION } from '../vault.js';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

function launchSample(version) {
  const records = JSON.parse(readFileSync(new URL(`samples/version-${version}.json`, import.meta.url), 'utf8'));
  return launchDevice({
    storage: createMemoryStorage(records),
    isPlayable: fitsItsBoard,
    now: () => new Date(2027, 0, 6, 12).getTime(),
  });
}

describe.each(VERSIONS)('storage of version %d', (version) => {
  test('keeps its progress, settings, purchases and queue', async () => {
    const device = await launchSample(version);
    expect(device.saving.setAside).toEqual([]);
    expect(device.settings).toMatchObject({ theme: 'dark', leftHanded: true, dailyLimitMin: 30 });
    expect(device.progress).toMatchObject({
      wallet: { dailyFree: 2, purchased: 4 },
      streak: { current: 1 },
      bests: { 'slant-easy': 61000 },
      tutorialsSeen: { slant: true },
      entitlements: { premiumThemes: true },
      playLeftMs: 20 * 60000,
    });
    expect(['ladder-slant-1', 'daily-2027-01-06-1'].map((id) => isRanked(device.progress.records[id]))).toEqual([
      true,
      false,
    ]);
    await device.sync.syncNow();
    expect(device.api.results).toMatchObject([{ puzzleId: 'ladder-slant-1' }]);
  });

  test('keeps its open game, which can be undone, redone and won', async () => {
    const device = await launchSample(version);
    const saved = await device.games.open('free-slant-easy-sample');
    expect(saved).toMatchObject({ elapsedMs: 42000, timerLimitMs: 300000, hintsUsed: 6 });
    expect(saved.undoStack.reduce(undo, saved).cells).toEqual(blankCells(saved.puzzle));
    expect(undo(redo(saved)).cells).toEqual(saved.cells);
    let game = applyHint(saved, paidHint(saved));
    for (let hints = 0; hints < 16 && !isWon(game.puzzle, game.cells.marks); hints++)
      game = applyHint(game, findHint(game));
    expect(isWon(game.puzzle, game.cells.marks)).toBe(true);
  });
});

test.each(TYPES.map((type) => [type.id, type]))(
  'a %s game with an open hint is the same after a relaunch',
  async (id, type) => {
    const device = await launchDevice({ isPlayable: fitsItsBoard });
    const started = newGame(generate(type, { difficulty: 'easy', seed: 'saved' }));
    const game = applyHint(started, findHint(started));
    const saved = device.save({ ...game, hint: findHint(game).request });
    expect(await (await device.relaunch()).games.open(game.id)).toEqual(saved);
    const misfits = [{ cells: { ...game.cells, marks: [] } }, { puzzle: { ...game.puzzle, givens: {} } }];
    expect(misfits.map((part) => fitsItsBoard({ ...game, ...part }))).toEqual([false, false]);
  },
);
