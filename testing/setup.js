// Stand-ins for the native modules and the Metro features that Jest lacks.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('../i18n/files.js', () => {
  const files = require('node:fs')
    .readdirSync(`${__dirname}/../locales`, { recursive: true })
    .filter((file) => file.endsWith('.json'))
    .map((file) => `./${file}`);
  const read = (file) => require(`../locales/${file}`);
  const context = (load, english) =>
    Object.assign(load, { keys: () => files.filter((file) => file.startsWith('./en/') === english) });
  return {
    englishFiles: context(read, true),
    translatedFiles: context(async (file) => ({ default: read(file) }), false),
  };
});

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(async () => {}), play: jest.fn(), pause: jest.fn() })),
}));
