// A group is one player's devices. Everything stored belongs to a group, and every write holds its group's row lock.
import { randomUUID } from 'node:crypto';
import { randomAlias } from './aliases.js';
import { refusal } from './refusal.js';

const MAX_GROUP_SIZE = 20e6;

export async function createGroup(trx) {
  const id = randomUUID();
  await trx.insertInto('groups').values({ id, alias: randomAlias(), seq: 0, size: 0 }).execute();
  return id;
}

/** A write locks the row in PostgreSQL, and in SQLite takes the write lock before anything is read. */
export async function lockGroup(trx, id) {
  const group = await trx
    .updateTable('groups')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!group) throw refusal(503, 'The group changed meanwhile. Try again.');
  return group;
}

/** Saves the counters that writes have advanced on `group`, unless it has grown beyond its quota. */
export async function saveGroup(trx, { id, seq, size }) {
  if (size > MAX_GROUP_SIZE) throw refusal(413, 'This group has used up its storage.');
  await trx.updateTable('groups').set({ seq, size }).where('id', '=', id).execute();
}

/** Runs `work(trx, group)` in a transaction that holds the group's lock. */
export const withGroup = (db, id, work) =>
  db.transaction().execute(async (trx) => {
    const group = await lockGroup(trx, id);
    const { seq, size } = group;
    const answer = await work(trx, group);
    if (group.seq !== seq || group.size !== size) await saveGroup(trx, group);
    return answer;
  });

export async function countDevices(db, groupId) {
  const { devices } = await db
    .selectFrom('devices')
    .select((eb) => eb.fn.countAll().as('devices'))
    .where('group_id', '=', groupId)
    .executeTakeFirst();
  return devices;
}

export const deleteGroup = (trx, id) => trx.deleteFrom('groups').where('id', '=', id).execute();
