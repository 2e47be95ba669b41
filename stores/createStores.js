import { deviceId } from '../play/schemas.js';
import { createGames } from './games.js';
import { createLedger } from './ledger.js';
import { createOutbox } from './outbox.js';
import { createProgress } from './progress.js';
import { createSettings } from './settings.js';
import { createShop } from './shop.js';
import { createToday } from './today.js';
import { createVault } from './vault.js';

const DEVICE_KEY = 'device';

/** One device's stores, over whatever platform it is given. stores/index.js makes the app's own; tests make several. */
export function createStores({ storage, billing, randomId, now }) {
  const device = { id: null };
  const vault = createVault(storage, now);
  const outbox = createOutbox(vault);
  const ledger = createLedger({ vault, outbox });
  const today = createToday(now);
  const parts = { vault, outbox, ledger, today, device, now };
  const useSettings = createSettings(parts);
  const games = createGames(parts);
  const progress = createProgress({ ...parts, useSettings, games, onWin: () => {} });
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
    shop.listen();
  }

  return {
    useSettings,
    useProgress: progress.useProgress,
    useGames: games.useGames,
    useToday: today.useToday,
    useShop: shop.useShop,
    useSaveStatus: vault.useSaveStatus,
    load,
    /** The app has come to the front. */
    resume() {
      today.watch();
    },
    /** The app is leaving the front, and may never run again. */
    suspend() {
      today.rest();
      games.measureCurrent();
      return vault.flush();
    },
  };
}
