// Installs the dependencies unless they are all there, so that each npm script works alone in a fresh clone.
import { spawnSync } from 'node:child_process';

const npm = (command, stdio) => spawnSync(`npm ${command} --include=dev`, { shell: true, stdio }).status;

if (npm('ls', 'ignore') !== 0) process.exit(npm('ci --no-audit --no-fund', 'inherit') ?? 1);
