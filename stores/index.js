import AsyncStorage from '@react-native-async-storage/async-storage';
import { hex } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import { AppState } from 'react-native';
import { upgradeGame } from '../play/upgrade.js';
import { createLocalBilling } from '../services/billing.js';
import { onReconnect } from '../services/connection.js';
import { createLocalGameCenter } from '../services/gameCenter.js';
import { secretStore } from '../services/secretStore';
import { createSyncApi } from '../services/syncApi.js';
import { keepUpToDate } from '../services/updates';
import { createStores } from './createStores.js';
import { onSavedElsewhere } from './otherWindows';

const API_URL = process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:8787';

const now = () => Date.now();
const randomId = () => hex.encode(getRandomBytes(16));

export const gameCenter = createLocalGameCenter(console.info);

const stores = createStores({
  storage: AsyncStorage,
  billing: createLocalBilling({ storage: AsyncStorage, randomId }),
  randomId,
  api: createSyncApi({ baseURL: API_URL, secretStore, now }),
  gameCenter,
  now,
  // Named inside a function, the rules of play stay out of the start.
  upgrade: (game) => upgradeGame(game),
});

export const {
  useSettings,
  useProgress,
  useGames,
  useToday,
  useShop,
  useSync,
  useSaveStatus,
  useOwnDraft,
  visitStores,
} = stores;
export { openFreeGameId, openFreeGameIds, openGameIds, openOwnGameIds } from './games.js';

let loading = null;

async function start() {
  await stores.load();
  stores.resume();
  onReconnect(useSync.getState().syncNow);
  onSavedElsewhere(stores.adopt);
  keepUpToDate(useSaveStatus.getState().retry);
  AppState.addEventListener('change', (state) => (state === 'active' ? stores.resume() : stores.suspend()));
}

/** Reads what was saved, once. Rejects, and may be called again, only when the platform's storage cannot be opened at all. */
export function loadStores() {
  loading ??= start().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}
