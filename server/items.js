// A group's synced data: one row a progress entry or open game, named '<section>/<key>' and numbered in order of change.
import { wasHintedFirst } from '../play/firsts.js';
import { alteredBy, entriesOf, isClosed, isNewer, progressOf } from '../play/merge.js';
import { checkEntry } from './plausibility.js';
import { withdrawResults } from './scores.js';

const GAME_SECTION = 'games';
const PAGE_ITEMS = 500;
const PAGE_SIZE = 1e6;
// Counted against the quota for each row, besides its text.
const ROW_SIZE = 100;

const nameOf = ([section, key]) => `${section}/${key}`;
const totalSize = (rows) => rows.reduce((sum, { size }) => sum + size, 0);

function entryOf({ name, body }) {
  const slash = name.indexOf('/');
  return [name.slice(0, slash), name.slice(slash + 1), JSON.parse(body)];
}

/** The held values of some `[section, key]`, as a document. */
export async function readItems(trx, group, wanted) {
  if (wanted.length === 0) return {};
  const rows = await trx
    .selectFrom('items')
    .select(['name', 'body'])
    .where('group_id', '=', group.id)
    .where('name', 'in', wanted.map(nameOf))
    .execute();
  return progressOf(rows.map(entryOf));
}

async function deleteItems(trx, group, entries) {
  if (entries.length === 0) return;
  const deleted = await trx
    .deleteFrom('items')
    .where('group_id', '=', group.id)
    .where('name', 'in', entries.map(nameOf))
    .returning('size')
    .execute();
  group.size -= totalSize(deleted);
}

async function writeItems(trx, group, entries) {
  if (entries.length === 0) return;
  await deleteItems(trx, group, entries);
  const rows = entries.map((entry) => {
    const body = JSON.stringify(entry[2]);
    checkEntry(entry, body.length);
    return { group_id: group.id, name: nameOf(entry), seq: ++group.seq, size: body.length + ROW_SIZE, body };
  });
  await trx.insertInto('items').values(rows).execute();
  group.size += totalSize(rows);
}

/** The held record and first times of some puzzles, as a document. */
export const readPuzzles = (trx, group, ids) =>
  readItems(
    trx,
    group,
    ids.flatMap((id) => [
      ['puzzles', id],
      ['firsts', id],
    ]),
  );

/** Withdraws the results of those puzzles on which a hint came before the solve. */
export async function withdrawHinted(trx, group, ids) {
  const held = await readPuzzles(trx, group, ids);
  await withdrawResults(
    trx,
    group,
    ids.filter((id) => wasHintedFirst(held, id)),
  );
}

export async function putProgress(trx, group, change) {
  const altered = alteredBy(await readItems(trx, group, entriesOf(change)), change);
  await writeItems(trx, group, altered);

  const { puzzles: records = {}, firsts = {} } = progressOf(altered);
  const ids = Object.keys(records);
  const open = await readItems(
    trx,
    group,
    ids.map((id) => [GAME_SECTION, id]),
  );
  await deleteItems(
    trx,
    group,
    entriesOf(open).filter(([, id, game]) => isClosed(game, records[id])),
  );
  await withdrawHinted(trx, group, [...ids.filter((id) => records[id].aided), ...Object.keys(firsts)]);
}

export async function putGames(trx, group, games) {
  const wanted = games.flatMap(({ id }) => [
    [GAME_SECTION, id],
    ['puzzles', id],
  ]);
  const { games: held = {}, puzzles: records = {} } = await readItems(trx, group, wanted);
  const winners = {};
  for (const game of games) {
    const rival = winners[game.id] ?? held[game.id];
    if (!isClosed(game, records[game.id]) && (!rival || isNewer(game, rival))) winners[game.id] = game;
  }
  await writeItems(trx, group, entriesOf({ [GAME_SECTION]: winners }));
}

/** The next page of what changed after number `after`, oldest first. */
export async function changesAfter(db, groupId, after) {
  const changed = db.selectFrom('items').where('group_id', '=', groupId).where('seq', '>', after).orderBy('seq');
  const sizes = await changed
    .select(['seq', 'size'])
    .limit(PAGE_ITEMS + 1)
    .execute();
  let taken = 0;
  for (let size = 0; taken < Math.min(sizes.length, PAGE_ITEMS) && size < PAGE_SIZE; taken++) size += sizes[taken].size;
  const seq = sizes[taken - 1]?.seq ?? after;
  const rows = taken > 0 ? await changed.select(['name', 'body']).where('seq', '<=', seq).execute() : [];
  const { [GAME_SECTION]: games = {}, ...progress } = progressOf(rows.map(entryOf));
  return { seq, more: sizes.length > taken, progress, games: Object.values(games) };
}

/** Merges all of one group's items into another's. */
export async function mergeItems(trx, from, into) {
  for (let page = { seq: 0, more: true }; page.more;) {
    page = await changesAfter(trx, from.id, page.seq);
    await putProgress(trx, into, page.progress);
    await putGames(trx, into, page.games);
  }
}

export async function clearItems(trx, group) {
  const deleted = await trx.deleteFrom('items').where('group_id', '=', group.id).returning('size').execute();
  group.size -= totalSize(deleted);
}
