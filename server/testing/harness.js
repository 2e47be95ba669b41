// Runs the real server as a process of its own, on loopback, with a database that nothing else uses.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { planOf } from '../plausibility.js';

export const DATABASES = ['SQLite', 'PostgreSQL'];
const MAIN = fileURLToPath(new URL('../main.js', import.meta.url));

async function createPostgresDatabase(clusterUrl) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { DATABASE_URL: `${clusterUrl}/${name}`, TOKEN_SECRET: randomBytes(32).toString('hex') };
}

async function startProcess(env, children) {
  const child = spawn(process.execPath, [MAIN], { env });
  const closed = once(child, 'close');
  const server = { output: '', stop: (signal = 'SIGKILL') => (child.kill(signal), closed) };
  children.push(server);
  server.url = await new Promise((resolve, reject) => {
    const listen = (text) => {
      server.output += text;
      const address = /Listening at (\S+),/.exec(server.output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    closed.then(() => reject(new Error(server.output)));
  });
  return server;
}

/** An empty database. `start(settings)` runs a copy of the server on it, and `remove()` ends them all. */
export async function createSite(database, clusterUrl = process.env.TEST_POSTGRES_URL) {
  const dir = mkdtempSync(join(tmpdir(), 'puzzles-server-'));
  const env = {
    PORT: '0',
    DATA_DIR: dir,
    RATE_LIMIT_SCALE: '10000',
    ...(database === 'PostgreSQL' && (await createPostgresDatabase(clusterUrl))),
  };
  const children = [];
  return {
    env,
    start: (settings) => startProcess({ ...env, ...settings }, children),
    async remove() {
      await Promise.all(children.map((server) => server.stop()));
      rmSync(dir, { recursive: true });
    },
  };
}

/** `call('PUT /sync/games', body)` resolves to `{status, body}`. A string is sent as it is. */
export const caller = (server, token, headers) => async (route, body) => {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...headers,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
};

export async function register(server) {
  const { body } = await caller(server)('POST /devices', {});
  return { ...body, call: caller(server, body.token) };
}

export async function link(host, guest) {
  const { code } = (await host.call('POST /link/codes')).body;
  return guest.call('POST /link', { code });
}

/** Every page of `GET /sync` after `cursor`. */
export async function pullAll(call, cursor) {
  const { body } = await call(cursor ? `GET /sync?cursor=${cursor}` : 'GET /sync');
  return body.more ? [body, ...(await pullAll(call, body.cursor))] : [body];
}

export const rankedResult = (puzzleId, fields) => ({
  puzzleId,
  ...planOf(puzzleId),
  timeMs: 60000,
  hintsUsed: 0,
  firstSolve: true,
  streak: 1,
  ...fields,
});
