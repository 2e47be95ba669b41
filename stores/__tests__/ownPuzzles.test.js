import { earnedAchievements } from '../../play/achievements.js';
import { launchDevice } from '../../testing/device.js';
import { openOwnGameIds } from '../games.js';

const OWN = 'own-sudoku-2x2-0123456789ab';

test('a win is unranked, and earns no best time, achievement or hint', async () => {
  const device = await launchDevice();
  device.settings.update({ gameCenter: true });
  device.progress.spendHint('ladder-akari-1');
  const { total } = device.progress.wallet;
  expect(device.solve(OWN)).toMatchObject({ firstSolve: true, ranked: false, sent: false, hintRefunded: false });
  expect(device.progress.wallet.total).toBe(total);
  expect(device.progress.bests).toEqual({});
  expect(earnedAchievements(device.progress)).toEqual([]);
});

test('an open game and a draft are there at the next launch', async () => {
  const device = await launchDevice();
  await device.move(OWN, 1);
  await device.open('own-later-2x2-0123456789ab');
  device.stores.useOwnDraft.getState().change({ text: '0164', digits: [0, 1] });
  const next = await device.relaunch();
  await next.stores.useOwnDraft.getState().load();
  expect(openOwnGameIds(next.games.index)).toEqual([OWN]);
  expect(next.stores.useOwnDraft.getState()).toMatchObject({ text: '0164', digits: [0, 1] });
});
