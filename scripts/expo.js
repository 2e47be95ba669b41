import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI with no telemetry and no calls to Expo's servers, and exits if it fails. */
export function expo(args, env) {
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status) process.exit(status);
}
