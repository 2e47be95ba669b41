import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { migrations } from './migrations.js';

function sqlite(file) {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
}

function postgres(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10000 });
  // Without listeners, a dropped connection would end the process. Its query fails by itself.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (error) => console.error(`Database: ${error.message}`)));
  return new PostgresDialect({ pool });
}

/** Connects, and migrates up to `migration`. */
export async function openDatabase({ databaseUrl, sqliteFile }, migration = Object.keys(migrations).at(-1)) {
  const db = new Kysely({ dialect: databaseUrl ? postgres(databaseUrl) : sqlite(sqliteFile) });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(
    migration,
  );
  if (error) throw error;
  return db;
}
