import { Argument, program } from 'commander';
import { expo } from './expo.js';
import { compileStartEagerly, precache } from './finishWeb.js';

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const native = ['--platform', 'ios', '--platform', 'android', ...bytecode];

// The web export empties dist/, so it goes first.
const TARGETS = {
  web: {
    args: ['--platform', 'web', '--output-dir', 'dist'],
    env: { RELATIVE_URLS: '1' },
    finish() {
      compileStartEagerly('dist');
      return precache('dist');
    },
  },
  phones: { args: [...native, '--output-dir', 'dist/phones'] },
  tv: { args: [...native, '--output-dir', 'dist/tv'], env: { EXPO_TV: '1' } },
};
const names = Object.keys(TARGETS);

program
  .description('Export the web app to dist/, and the iOS and Android bundles to dist/phones/ and dist/tv/.')
  .addArgument(new Argument('[targets...]', 'what to export').choices(names).default(names))
  .option('--max-workers <count>', 'how many processes Metro may use')
  .action(async (targets, { maxWorkers }) => {
    for (const name of names.filter((each) => targets.includes(each))) {
      const { args, env, finish } = TARGETS[name];
      expo(['export', ...args, ...(maxWorkers ? ['--max-workers', maxWorkers] : [])], env);
      await finish?.();
    }
  })
  .parseAsync();
