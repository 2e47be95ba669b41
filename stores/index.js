import AsyncStorage from '@react-native-async-storage/async-storage';
import { hex } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import { AppState } from 'react-native';
import { createLocalBilling } from '../services/billing.js';
import { createStores } from './createStores.js';

const randomId = () => hex.encode(getRandomBytes(16));

const stores = createStores({
  storage: AsyncStorage,
  billing: createLocalBilling({ storage: AsyncStorage, randomId }),
  randomId,
  now: () => Date.now(),
});

export const { useSettings, useProgress, useGames, useToday, useShop, useSaveStatus } = stores;
export { openFreeGameId } from './games.js';

let loading = null;

async function start() {
  await stores.load();
  stores.resume();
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
