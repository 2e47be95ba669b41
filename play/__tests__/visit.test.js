import { launchDevice } from '../../testing/device.js';
import { ladderPuzzle } from '../bundled.js';
import { newGame, restart, undo } from '../game.js';
import { createVisit } from '../visit.js';

const puzzle = ladderPuzzle('akari', 1);

async function visitOn(device, elapsedMs = () => 9000) {
  const game = await device.games.open(puzzle.id, () => newGame(puzzle));
  return createVisit(game, device.stores.visitStores, elapsedMs);
}

test('a hint is paid for once, also across a relaunch, and the next one costs another', async () => {
  const device = await launchDevice();
  const { hint } = (await visitOn(device)).takeHint();
  const again = await device.relaunch();
  const visit = await visitOn(again);
  expect(JSON.stringify(visit.takeHint().hint.pages)).toBe(JSON.stringify(hint.pages));
  expect(again.progress.wallet.total).toBe(4);
  visit.applyHint(hint);
  visit.takeHint();
  expect([again.progress.wallet.total, visit.game().hintsUsed]).toEqual([3, 2]);
});

test('an empty wallet gives no hint', async () => {
  const device = await launchDevice();
  while (device.progress.spendHint('ladder-lits-1'));
  expect((await visitOn(device)).takeHint()).toEqual({ refusal: 'empty' });
});

test('only a move stamps the game', async () => {
  let clockMs = 0;
  const visit = await visitOn(await launchDevice(), () => (clockMs += 5000));
  visit.applyHint(visit.takeHint().hint);
  const { updatedAt, elapsedMs } = visit.game();
  visit.saveClock();
  expect(visit.game()).toMatchObject({ updatedAt, elapsedMs: elapsedMs + 5000 });
  expect([visit.move(undo), visit.move(undo)]).toEqual([true, false]);
  expect(visit.game().updatedAt).toBeGreaterThan(updatedAt);
});

test('a win is recorded once, closes the game and ends play', async () => {
  const device = await launchDevice();
  const stores = { ...device.stores.visitStores, spendHint: () => true };
  const visit = createVisit(newGame(puzzle), stores, () => 9000);
  while (!visit.result()) visit.applyHint(visit.takeHint().hint);
  visit.saveClock();
  expect([visit.move(restart), visit.game().status, visit.result().timeMs]).toEqual([false, 'solved', 9000]);
  expect([device.games.index, device.progress.records[puzzle.id].bestMs]).toEqual([{}, 9000]);
});

test('stand-in stores make a visit that saves nothing', () => {
  const stores = { save: (game) => game, spendHint: () => true, finish: () => ({ timeMs: 0 }) };
  const visit = createVisit(newGame(puzzle), stores, () => 0);
  while (!visit.result()) visit.applyHint(visit.takeHint().hint);
  expect(visit.judge(visit.game().cells).isWon()).toBe(true);
});
