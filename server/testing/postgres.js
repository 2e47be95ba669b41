// A throwaway PostgreSQL cluster on loopback, from the installed PostgreSQL's own programs.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const output = (program, ...words) => execFileSync(program, words, { encoding: 'utf8' }).trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export async function startCluster() {
  const bin = output('pg_config', '--bindir');
  const dir = mkdtempSync(join(tmpdir(), 'puzzles-postgres-'));
  // PostgreSQL does not run as root.
  const owner =
    process.getuid() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : null;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program, ...words) =>
    execFileSync(join(bin, program), ['-D', dir, ...words], { ...owner, cwd: dir, stdio: 'pipe' });

  const port = await freePort();
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ${dir}`);
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    stop() {
      run('pg_ctl', 'stop', '--wait', '--mode=immediate');
      rmSync(dir, { recursive: true });
    },
  };
}
