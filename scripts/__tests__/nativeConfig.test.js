import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function expo(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...args], { env }));
}

const { android, ios } = expo('config', '--type', 'introspect', '--json')._internal.modResults;
const { manifest } = android.manifest;

/** What the installed libraries' own manifests ask for, which a build merges into the app's. */
function libraryPermissions() {
  const folders = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages).filter(Boolean);
  return folders
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

test('Android is asked only for the network and vibration', () => {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...libraryPermissions()]);
  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  expect(manifest.application[0].service ?? []).toEqual([]);
});

test('a keyboard or a controller that connects does not restart the app on Android', () => {
  const claimed = manifest.application[0].activity[0].$['android:configChanges'].split('|');
  expect(claimed).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test('iOS is asked for nothing, and plain HTTP stays on the local network', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});

test("Android's storage has room beyond its default of 6 MB", () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '20' });
});

test('saved games are in the backups of both platforms', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/extraction_rules',
  });
});
