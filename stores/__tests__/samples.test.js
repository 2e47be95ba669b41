// Each sample is a device's whole storage as a release left it. Every later release must open them all.
import { readFileSync } from 'node:fs';
import { blankCells, MARKS, newGame, redo, undo } from '../../play/game.js';
import { applyHint, findHint } from '../../play/hints/hint.js';
import { isWon } from '../../play/judge.js';
import { isRanked } from '../../play/records.js';
import { upgradeGame } from '../../play/upgrade.js';
import { createVisit } from '../../play/visit.js';
import { generate } from '../../puzzles/common/puzzle.js';
import { typeById, TYPES } from '../../puzzles/index.js';
import { launchDevice } from '../../testing/device.js';
import { createMemoryStorage } from '../../testing/memoryStorage.js';
import { FORMAT_VERSION } from '../vault.js';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

function launchSample(version) {
  const records = JSON.parse(readFileSync(new URL(`samples/version-${version}.json`, import.meta.url), 'utf8'));
  return launchDevice({
    storage: createMemoryStorage(records),
    upgrade: upgradeGame,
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
    let game = saved;
    for (let hints = 0; hints < 16 && !isWon(game.puzzle, game.cells.marks); hints++)
      game = applyHint(game, findHint(game));
    expect(isWon(game.puzzle, game.cells.marks)).toBe(true);
  });
});

test.each(TYPES.map(({ id }) => id))(
  'the first release’s %s game opens with its marks and can be won',
  async (type) => {
    const device = await launchSample('1-all-types');
    const id = `ladder-${type}-285`;
    const { data: released } = JSON.parse(device.storage.map.get(`game/${id}`));
    const game = await device.games.open(id);
    expect(game).toMatchObject({ cells: { marks: released.cells.marks }, elapsedMs: released.elapsedMs });
    const visit = createVisit(game, device.stores.visitStores, () => game.elapsedMs);
    visit.move(undo);
    visit.write(
      typeById(type)
        .input.solutionMarks(game.puzzle)
        .map((mark, spot) => [MARKS, spot, mark]),
    );
    expect([visit.result().puzzleId, device.saving.setAside]).toEqual([id, []]);
  },
);

test.each(TYPES.map((type) => [type.id, type]))(
  'a %s game with an open hint is the same after a relaunch',
  async (id, type) => {
    const device = await launchDevice({ upgrade: upgradeGame });
    const visit = createVisit(
      newGame(generate(type, { difficulty: 'easy', seed: 'saved' })),
      device.stores.visitStores,
      () => 0,
    );
    visit.applyHint(visit.takeHint().hint);
    visit.takeHint();
    const game = visit.game();
    expect(await (await device.relaunch()).games.open(game.id)).toEqual(game);
    const misfits = [{ cells: { ...game.cells, marks: [] } }, { puzzle: { ...game.puzzle, givens: {} } }];
    expect(misfits.map((part) => upgradeGame({ ...game, ...part }))).toEqual([null, null]);
  },
);
