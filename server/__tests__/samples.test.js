// Each sample is a database as a release left it, named after its last migration, with the answers that it must still give.
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { readConfig } from '../config.js';
import { openDatabase } from '../database.js';
import { migrations } from '../migrations.js';
import { caller, createSite, DATABASES } from '../testing/harness.js';

const SAMPLES = fileURLToPath(new URL('samples/', import.meta.url));

async function copyRows(file, config, migration) {
  const source = new Sqlite(file, { readonly: true });
  const db = await openDatabase(config, migration);
  const tables = source.prepare("select name from sqlite_master where type = 'table' and name not like 'kysely%'");
  for (const table of tables.pluck().all()) {
    for (const row of source.prepare(`select * from "${table}"`).all())
      await db.insertInto(table).values(row).execute();
  }
  source.close();
  await db.destroy();
}

test('every migration has a sample', () => {
  expect(readdirSync(SAMPLES).sort()).toEqual(
    Object.keys(migrations).flatMap((name) => [`${name}.json`, `${name}.sqlite`]),
  );
});

describe.each(DATABASES)('on %s', (database) => {
  let site;
  beforeEach(async () => (site = await createSite(database)));
  afterEach(() => site.remove());

  test.each(Object.keys(migrations))('a database left at %s opens', async (migration) => {
    const config = readConfig(site.env);
    if (config.databaseUrl) await copyRows(`${SAMPLES}${migration}.sqlite`, config, migration);
    else copyFileSync(`${SAMPLES}${migration}.sqlite`, config.sqliteFile);

    const { sampleDevice, sync, board } = JSON.parse(readFileSync(`${SAMPLES}${migration}.json`, 'utf8'));
    const server = await site.start();
    const call = caller(server, (await caller(server)('POST /devices', sampleDevice)).body.token);
    expect((await call('GET /sync')).body).toMatchObject(sync);
    expect((await call(`GET /leaderboards/${board.board}`)).body).toMatchObject(board);
  });
});
