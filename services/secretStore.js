import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'device-secret';
// A sync may still be running when the screen locks.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStore = {
  read: () => getItemAsync(KEY, options),
  write: (secret) => setItemAsync(KEY, secret, options),
  clear: () => deleteItemAsync(KEY, options),
};
