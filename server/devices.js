import { createHash, randomBytes } from 'node:crypto';
import { createGroup } from './groups.js';
import { refusal } from './refusal.js';

// A device is known by the hash of its secret, so the database holds nothing that would let anyone act as one.
const idOf = (secret) => createHash('sha256').update(secret).digest('hex');

export async function findDevice(db, id) {
  const device = await db
    .selectFrom('devices')
    .select(['id', 'group_id as groupId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!device) throw refusal(401, 'This device is not registered.');
  // Told apart from 401, so that the group's other devices stop rather than upload it all again.
  if (!device.groupId) throw refusal(410, 'The data of this device’s group was deleted.');
  return device;
}

/** With a secret, proves a known device. Without, makes a device in a group of its own. */
export async function registerDevice(db, knownSecret) {
  if (knownSecret) return { id: (await findDevice(db, idOf(knownSecret))).id, secret: knownSecret };
  const secret = randomBytes(32).toString('hex');
  const id = idOf(secret);
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('devices')
      .values({ id, group_id: await createGroup(trx) })
      .execute();
  });
  return { id, secret };
}
