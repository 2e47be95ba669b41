// `results` holds each ranked solve once for every board it counts on. `scores` holds each group's total, ready sorted.
import { familyOf } from '../play/boards.js';

const TOP = 50;
// Counting stops here, so that reading a board costs the same however many have played it.
const LAST_RANK = 1000;
// Counted against the group's quota for each row of `results`.
const ROW_SIZE = 150;

async function recount(trx, group, rows) {
  for (const board of new Set(rows.map((row) => row.board))) {
    const mine = (eb) => eb.and({ group_id: group.id, board });
    const { total, timed } = familyOf(board);
    const { score } = await trx
      .selectFrom('results')
      .select((eb) => eb.fn[total]('value').as('score'))
      .where(mine)
      .executeTakeFirst();
    await trx.deleteFrom('scores').where(mine).execute();
    if (score)
      await trx
        .insertInto('scores')
        .values({ group_id: group.id, board, place: timed ? score : -score })
        .execute();
  }
}

/** Counts a puzzle's `{board, value}` list, unless the group already has a result for that puzzle. */
export async function addResult(trx, group, puzzleId, values) {
  const key = { group_id: group.id, puzzle_id: puzzleId };
  if (
    await trx
      .selectFrom('results')
      .select('board')
      .where((eb) => eb.and(key))
      .executeTakeFirst()
  )
    return;
  await trx
    .insertInto('results')
    .values(values.map(({ board, value }) => ({ ...key, board, value })))
    .execute();
  group.size += ROW_SIZE * values.length;
  await recount(trx, group, values);
}

export async function withdrawResults(trx, group, puzzleIds) {
  if (puzzleIds.length === 0) return;
  const withdrawn = await trx
    .deleteFrom('results')
    .where('group_id', '=', group.id)
    .where('puzzle_id', 'in', puzzleIds)
    .returning('board')
    .execute();
  group.size -= ROW_SIZE * withdrawn.length;
  await recount(trx, group, withdrawn);
}

/** Moves over the results of puzzles that `into` has none for, and returns those puzzles' ids. */
export async function mergeResults(trx, from, into) {
  const moved = await trx
    .updateTable('results')
    .set({ group_id: into.id })
    .where('group_id', '=', from.id)
    .where('puzzle_id', 'not in', trx.selectFrom('results').select('puzzle_id').where('group_id', '=', into.id))
    .returning(['board', 'puzzle_id'])
    .execute();
  into.size += ROW_SIZE * moved.length;
  await recount(trx, into, moved);
  return [...new Set(moved.map((row) => row.puzzle_id))];
}

/** Equal scores share a rank. `you.rank` is null beyond the thousandth place. */
export async function readBoard(db, board, groupId) {
  const scores = db.selectFrom('scores').where('board', '=', board);
  const named = (query) =>
    db
      .selectFrom(query.select(['group_id', 'place']).as('some'))
      .select((eb) => [
        'group_id',
        'place',
        eb.selectFrom('groups').select('alias').whereRef('id', '=', 'group_id').as('alias'),
      ])
      .orderBy('place')
      .orderBy('group_id')
      .execute();
  const rowOf = ({ alias, place }, rank) => ({ rank, alias, score: Math.abs(place) });

  const top = await named(scores.orderBy('place').orderBy('group_id').limit(TOP));
  const entries = top.map((row) => ({
    ...rowOf(row, top.findIndex(({ place }) => place === row.place) + 1),
    you: row.group_id === groupId,
  }));
  const [mine] = await named(scores.where('group_id', '=', groupId));
  if (!mine) return { board, entries, you: null };

  const { ahead } = await db
    .selectFrom(scores.select('place').where('place', '<', mine.place).orderBy('place').limit(LAST_RANK).as('better'))
    .select((eb) => eb.fn.countAll().as('ahead'))
    .executeTakeFirst();
  return { board, entries, you: rowOf(mine, ahead < LAST_RANK ? ahead + 1 : null) };
}
