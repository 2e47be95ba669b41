// A short load run against a server of its own on loopback, on each database in turn.
import { availableParallelism } from 'node:os';
import { sql } from 'kysely';
import { timeBoard } from '../../play/boards.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../database.js';
import { createSite, DATABASES, rankedResult, register } from './harness.js';
import { startCluster } from './postgres.js';

const DEVICES = 16;
const SECONDS = 4;
const READS = 300;
const BOARD = timeBoard('akari', 'easy');

async function succeed(answering) {
  const { status, body } = await answering;
  if (status !== 200) throw new Error(`${status}: ${body.error}`);
  return body;
}

async function syncCallsPerSecond(server) {
  const devices = await Promise.all(Array.from({ length: DEVICES }, () => register(server)));
  const start = performance.now();
  let calls = 0;
  async function play({ call }) {
    let { cursor } = await succeed(call('GET /sync'));
    while (performance.now() - start < SECONDS * 1000) {
      await succeed(
        call('PUT /sync/progress', { progress: { puzzles: { [`free-lits-easy-${calls}`]: { bestMs: 1 } } } }),
      );
      ({ cursor } = await succeed(call(`GET /sync?cursor=${cursor}`)));
      calls += 2;
    }
  }
  await Promise.all(devices.map(play));
  return Math.round(calls / ((performance.now() - start) / 1000));
}

// Each result is a different player's, all on one board: the worst case for reading it.
async function addPlayers(db, from, to) {
  for (let first = from; first < to; first += 2000) {
    const rows = Array.from({ length: 2000 }, (_, index) => ({
      id: `player${first + index}`,
      ms: 1000 + (((first + index) * 7919) % 500000),
    }));
    const insert = (table, rowOf) => db.insertInto(table).values(rows.map(rowOf)).execute();
    await insert('groups', ({ id }) => ({ id, alias: id, seq: 0, size: 0 }));
    await insert('results', ({ id, ms }) => ({
      group_id: id,
      puzzle_id: 'free-akari-easy-a',
      board: BOARD,
      value: ms,
    }));
    await insert('scores', ({ id, ms }) => ({ group_id: id, board: BOARD, place: ms }));
  }
}

async function medianReadMs({ call }) {
  const times = [];
  while (times.length < READS) {
    const start = performance.now();
    await succeed(call(`GET /leaderboards/${BOARD}`));
    times.push(performance.now() - start);
  }
  return Number(times.sort((a, b) => a - b)[READS / 2].toFixed(2));
}

async function measure(site) {
  const server = await site.start();
  const figures = { 'sync calls a second': await syncCallsPerSecond(server) };
  const slowest = await register(server);
  await succeed(slowest.call('POST /results', rankedResult('ladder-akari-1', { timeMs: 1e6 })));
  const db = await openDatabase(readConfig(site.env));
  try {
    for (const [from, to] of [
      [0, 10000],
      [10000, 100000],
    ]) {
      await addPlayers(db, from, to);
      // PostgreSQL does this by itself within a minute of such a load.
      if (site.env.DATABASE_URL) await sql`analyze`.execute(db);
      figures[`board read at ${to}, ms`] = await medianReadMs(slowest);
    }
  } finally {
    await db.destroy();
  }
  return figures;
}

const cluster = await startCluster();
const table = {};
try {
  for (const database of DATABASES) {
    const site = await createSite(database, cluster.url);
    table[database] = await measure(site).finally(site.remove);
  }
} finally {
  cluster.stop();
}
console.log(`${DEVICES} devices for ${SECONDS} s; median of ${READS} reads; ${availableParallelism()} cores`);
console.table(table);
