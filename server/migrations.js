// Released migrations never change; add a new one. SQLite runs them outside a transaction, hence `ifNotExists`.
const required = (column) => column.notNull();
const primary = (column) => column.primaryKey();
const ofGroup = (column) => column.notNull().references('groups.id').onDelete('cascade');

async function createTables({ schema }) {
  const table = (name) => schema.createTable(name).ifNotExists();
  const index = (name, columns) =>
    schema.createIndex(`${name}_by_${columns[0]}`).ifNotExists().on(name).columns(columns);
  const statements = [
    table('groups')
      .addColumn('id', 'text', primary)
      .addColumn('alias', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('size', 'bigint', required),
    table('devices')
      .addColumn('id', 'text', primary)
      .addColumn('group_id', 'text', (column) => column.references('groups.id').onDelete('set null')),
    index('devices', ['group_id']),
    table('link_codes')
      .addColumn('hash', 'text', primary)
      .addColumn('group_id', 'text', ofGroup)
      .addColumn('device_id', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    index('link_codes', ['group_id']),
    index('link_codes', ['expires_at']),
    table('items')
      .addColumn('group_id', 'text', ofGroup)
      .addColumn('name', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('size', 'integer', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('items_key', ['group_id', 'name']),
    index('items', ['group_id', 'seq']),
    table('results')
      .addColumn('group_id', 'text', ofGroup)
      .addColumn('puzzle_id', 'text', required)
      .addColumn('board', 'text', required)
      .addColumn('value', 'integer', required)
      .addPrimaryKeyConstraint('results_key', ['group_id', 'puzzle_id', 'board']),
    index('results', ['group_id', 'board', 'value']),
    // `place` is the score, negated where more is better, so one index orders every board.
    table('scores')
      .addColumn('group_id', 'text', ofGroup)
      .addColumn('board', 'text', required)
      .addColumn('place', 'integer', required)
      .addPrimaryKeyConstraint('scores_key', ['group_id', 'board']),
    index('scores', ['board', 'place', 'group_id']),
  ];
  for (const statement of statements) await statement.execute();
}

export const migrations = { '001-tables': { up: createTables } };
