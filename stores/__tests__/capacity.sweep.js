import { jest } from '@jest/globals';
import { addDays } from '../../play/dates.js';
import { entriesOf } from '../../play/merge.js';
import { dailyId, ladderId } from '../../play/puzzleIds.js';
import { isSolved } from '../../play/records.js';
import { blankGame, launchDevice } from '../../testing/device.js';
import { createMemoryStorage } from '../../testing/memoryStorage.js';
import { createStandInApi } from '../../testing/standInApi.js';
import { openGameIds } from '../games.js';

const NOW = Date.parse('2027-01-06T12:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('storage limits', () => {
  const TYPES = [...'abcdefghijklmno'].map((letter) => `skyscraper${letter}`);
  const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
  const DATES = upTo(1096).map((day) => addDays('2026-12-31', day));
  const longGame = (id) => blankGame(id, { undoStack: Array(500).fill([0, 224, 0, 1]) });

  // Every record at its longest: solved with hints, and on each date every hint spent and earned back.
  function everythingSolved() {
    const record = { hints: 10, aided: true, bestMs: 1234567, closedAt: NOW };
    const levels = TYPES.flatMap((type) => upTo(300).map((level) => ladderId(type, level)));
    const setOf = (date) => upTo(5).map((slot) => dailyId(date, slot));
    const byDate = (valueOn) => Object.fromEntries(DATES.map((date) => [date, valueOn(date)]));
    return {
      puzzles: Object.fromEntries([...levels, ...DATES.flatMap(setOf)].map((id) => [id, record])),
      streakDays: byDate(() => true),
      freeHints: byDate((date) => ({ credits: setOf(date), spent: { aaaaaaaaaaaa: 10 } })),
    };
  }

  test('4,500 levels, three years of Dailies and 450 long open games are all kept in 4.5 MB, with no record over 200 KB', async () => {
    jest.setSystemTime(Date.parse('2029-12-31T12:00:00Z'));
    const api = createStandInApi();
    await api.push('progress', everythingSolved());
    const full = await launchDevice({ api, storage: createMemoryStorage() });
    await full.sync.join('ABCDE-12345');
    await full.sync.syncNow();
    for (const type of TYPES) for (const level of upTo(30)) full.save(longGame(ladderId(type, level)));
    const again = await full.relaunch();

    expect(Object.values(again.progress.records).filter(isSolved)).toHaveLength(4500 + 5 * 1096);
    expect(again.progress.streak.best).toBe(1096);
    expect(openGameIds(again.games.index)).toHaveLength(450);
    expect(again.storage.size()).toBeLessThan(4.5e6);
    expect(Math.max(...[...again.storage.map.values()].map((text) => text.length))).toBeLessThan(200e3);

    const joined = await again.crash({ api: createStandInApi() });
    await joined.sync.unlink();
    await joined.sync.join('ABCDE-12345');
    await joined.sync.syncNow();
    const pushes = joined.api.calls
      .filter(([, kind]) => kind === 'progress')
      .map(([, , part]) => entriesOf(part).length);
    expect([Math.max(...pushes), joined.sync.waiting]).toEqual([500, 0]);
  });
});
