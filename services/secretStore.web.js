import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'device-secret';

// A browser has no keychain.
export const secretStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (secret) => AsyncStorage.setItem(KEY, secret),
  clear: () => AsyncStorage.removeItem(KEY),
};
