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

const changedMeanwhile = () => refusal(503, 'The group changed meanwhile. Try again.');

/** A write locks the row in PostgreSQL, and in SQLite takes the write lock before anything is read. */
export async function lockGroup(trx, id) {
  const group = await trx
    .updateTable('groups')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!group) throw changedMeanwhile();
  return group;
}

/** A device's group is looked up before its call is read, and it may have left since. Needs the group's lock. */
export async function confirmMember(trx, { id, groupId }) {
  const member = await trx
    .selectFrom('devices')
    .select('id')
    .where((eb) => eb.and({ id, group_id: groupId }))
    .executeTakeFirst();
  if (!member) throw changedMeanwhile();
}

/** Saves the counters that writes have advanced on `group`, unless it has grown beyond its quota. */
export async function saveGroup(trx, { id, seq, size }) {
  if (size > MAX_GROUP_SIZE) throw refusal(413, 'This group has used up its storage.');
  await trx.updateTable('groups').set({ seq, size }).where('id', '=', id).execute();
}

/** Runs `work(trx, group)` in a transaction that holds the lock of the device's group. */
export const withGroup = (db, device, work) =>
  db.transaction().execute(async (trx) => {
    const group = await lockGroup(trx, device.groupId);
    await confirmMember(trx, device);
    const { seq, size } = group;
    const answer = await work(trx, group);
    if (group.seq !== seq || group.size !== size) await saveGroup(trx, group);
    if (group.size > size) await device.chargeBytes(group.size - size);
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
