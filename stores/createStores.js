import { deviceId } from '../play/schemas.js';
import { createGames } from './games.js';
import { createLedger } from './ledger.js';
import { createOutbox } from './outbox.js';
import { createProgress } from './progress.js';
import { createRankings } from './rankings.js';
import { createSettings } from './settings.js';
import { createShop } from './shop.js';
import { createSync } from './sync.js';
import { createToday } from './today.js';
import { createVault } from './vault.js';

const DEVICE_KEY = 'device';

/** One device's stores, over whatever platform it is given. stores/index.js makes the app's own; tests make several. */
export function createStores({ storage, api, billing, gameCenter, randomId, now }) {
  const device = { id: null };
  const vault = createVault(storage, now);
  const outbox = createOutbox(vault);
  const ledger = createLedger({ vault, outbox });
  const today = createToday(now);
  const parts = { vault, outbox, ledger, today, device, now };
  const useSettings = createSettings(parts);
  const games = createGames(parts);
  const progress = createProgress({ ...parts, useSettings, games, onWin: (result) => rankings.onWin(result) });
  const rankings = createRankings({ outbox, useSettings, useProgress: progress.useProgress });
  const sync = createSync({ ...parts, api, gameCenter, useSettings, games });
  const shop = createShop({ ...parts, billing });

  async function load() {
    const keys = await vault.keys();
    device.id = await vault.read(DEVICE_KEY, deviceId);
    if (!device.id) {
      device.id = randomId().slice(0, 12);
      vault.write(DEVICE_KEY, () => device.id);
    }
    await Promise.all([outbox.load(), ledger.load(keys), progress.load()]);
    await games.load(keys);
    // The server may still have what could not be read here.
    if (outbox.get().cursor && vault.useSaveStatus.getState().setAside.length > 0) outbox.set({ cursor: null });
    rankings.watchSetting();
    shop.listen();
  }

  return {
    useSettings,
    useProgress: progress.useProgress,
    useGames: games.useGames,
    useToday: today.useToday,
    useShop: shop.useShop,
    useSync: sync.useSync,
    useSaveStatus: vault.useSaveStatus,
    load,
    /** Takes in a record that another tab has saved. */
    adopt(key, text) {
      ledger.adopt(key, text);
      games.adopt(key, text);
    },
    /** The app has come to the front. */
    resume() {
      today.watch();
      sync.wake();
    },
    /** The app is leaving the front, and may never run again. */
    suspend() {
      today.rest();
      sync.sleep();
      games.measureCurrent();
      return vault.flush();
    },
  };
}
