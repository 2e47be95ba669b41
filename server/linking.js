import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, showLinkCode } from '../play/linkCodes.js';
import { confirmMember, countDevices, createGroup, deleteGroup, lockGroup, saveGroup, withGroup } from './groups.js';
import { clearItems, mergeItems, withdrawHinted } from './items.js';
import { refusal } from './refusal.js';
import { mergeResults } from './scores.js';

const CODE_LIFE_MS = 10 * 60 * 1000;
const BATCH = 500;

const dropCodesOf = (trx, device) =>
  trx
    .deleteFrom('link_codes')
    .where((eb) => eb.and({ group_id: device.groupId, device_id: device.id }))
    .execute();

/** A new code replaces the device's last. Only `hash(code)` is stored. */
export async function issueCode(db, device, hash) {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  await db.deleteFrom('link_codes').where('expires_at', '<=', Date.now()).execute();
  await withGroup(db, device, async (trx, group) => {
    await dropCodesOf(trx, device);
    const row = { hash: hash(code), group_id: group.id, device_id: device.id, expires_at: Date.now() + CODE_LIFE_MS };
    await trx.insertInto('link_codes').values(row).execute();
  });
  return { code: showLinkCode(code), expiresInMs: CODE_LIFE_MS };
}

async function mergeGroups(trx, from, into) {
  await mergeItems(trx, from, into);
  const moved = await mergeResults(trx, from, into);
  for (let start = 0; start < moved.length; start += BATCH)
    await withdrawHinted(trx, into, moved.slice(start, start + BATCH));
  await trx.updateTable('devices').set({ group_id: into.id }).where('group_id', '=', from.id).execute();
  await deleteGroup(trx, from.id);
  await saveGroup(trx, into);
}

/** Uses up a code, and merges the device's whole group into the one that issued it. */
export async function joinGroup(db, device, hash) {
  const unknown = () => refusal(404, 'That code is wrong, used or out of date.');
  const valid = (eb) => eb('hash', '=', hash).and('expires_at', '>', Date.now());
  const code = await db.selectFrom('link_codes').selectAll().where(valid).executeTakeFirst();
  if (!code) throw unknown();
  if (code.device_id === device.id) throw refusal(409, 'Enter the code on the other device.');

  return db.transaction().execute(async (trx) => {
    const groups = {};
    // Always in the same order, so that two joins cannot wait for each other.
    for (const id of [device.groupId, code.group_id].sort()) groups[id] = await lockGroup(trx, id);
    await confirmMember(trx, device);
    if (!(await trx.deleteFrom('link_codes').where(valid).returning('hash').executeTakeFirst())) throw unknown();
    if (device.groupId !== code.group_id) await mergeGroups(trx, groups[device.groupId], groups[code.group_id]);
    return { devices: await countDevices(trx, code.group_id) };
  });
}

/** The device goes on alone. The last device keeps its group's place on the boards, and the synced data is deleted. */
export const leaveGroup = (db, device) =>
  withGroup(db, device, async (trx, group) => {
    await dropCodesOf(trx, device);
    if ((await countDevices(trx, group.id)) === 1) return clearItems(trx, group);
    await trx
      .updateTable('devices')
      .set({ group_id: await createGroup(trx) })
      .where('id', '=', device.id)
      .execute();
  });
