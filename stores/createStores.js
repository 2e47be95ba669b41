import { deviceId } from '../play/schemas.js';
import { createGames } from './games.js';
import { createLedger } from './ledger.js';
import { createOutbox } from './outbox.js';
import { createOwnDraft } from './ownDraft.js';
import { createProgress } from './progress.js';
import { createRankings } from './rankings.js';
import { createSettings } from './settings.js';
import { createShop } from './shop.js';
import { createSync } from './sync.js';
import { createToday } from './today.js';
import { watchTravel } from './travel.js';
import { createVault } from './vault.js';

const DEVICE_KEY = 'device';

/** One device's stores, over whatever platform it is given. stores/index.js makes the app's own; tests make several. */
export function createStores({ storage, api, billing, gameCenter, randomId, now, upgrade }) {
  const device = { id: null };
  const launchId = randomId().slice(0, 12);
  const vault = createVault({ storage, now, launchId });
  const outbox = createOutbox(vault, launchId);
  const ledger = createLedger({ vault, outbox });
  const today = createToday(now);
  const parts = { vault, outbox, ledger, today, device, now };
  const useSettings = createSettings(parts);
  const games = createGames({ ...parts, launchId, upgrade, onOpen: () => sync.fetchSoon() });
  const progress = createProgress({ ...parts, useSettings, games, onWin: (result) => rankings.onWin(result) });
  const rankings = createRankings({ outbox, useSettings, useProgress: progress.useProgress });
  const sync = createSync({ ...parts, api, gameCenter, useSettings, games });
  const shop = createShop({ ...parts, billing });

  // The server may still have what could not be read here.
  function refetchSetAside({ setAside }, before) {
    if (setAside.length > before.setAside.length && outbox.get().linked) outbox.set({ cursor: null });
  }

  function adopt(key, text) {
    for (const part of [outbox, ledger, games, progress]) part.adopt(key, text);
  }

  async function load() {
    const keys = await vault.keys();
    device.id = await vault.read(DEVICE_KEY, deviceId);
    if (!device.id) {
      device.id = randomId().slice(0, 12);
      vault.write(DEVICE_KEY, () => device.id);
    }
    await Promise.all([outbox.load(keys), ledger.load(keys), progress.load()]);
    await ledger.replayJournals(keys);
    await games.load(keys);
    // Progress and games merge safely however old they are. An old queue or clock would be wrong.
    await vault.offerSetAside(keys, (key, text) => [ledger, games].forEach((part) => part.adopt(key, text)));
    await watchTravel(parts);
    vault.recoverInto(adopt);
    refetchSetAside(vault.useSaveStatus.getState(), { setAside: [] });
    vault.useSaveStatus.subscribe(refetchSetAside);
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
    useOwnDraft: createOwnDraft(parts),
    /** @type {import('../play/visit.js').VisitStores} */
    visitStores: {
      save: games.save,
      follow: games.follow,
      spendHint: (id) => progress.useProgress.getState().spendHint(id),
      finish: (game) => progress.useProgress.getState().finish(game),
    },
    load,
    /** Takes in a record that another tab has saved. */
    adopt,
    /** The app has come to the front. */
    resume() {
      vault.wake();
      today.watch();
      sync.wake();
    },
    /** The app is leaving the front, and may never run again. */
    suspend() {
      today.rest();
      sync.sleep();
      return vault.sleep();
    },
  };
}
