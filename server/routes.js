import * as z from 'zod';
import { boardValuesOf, isBoard } from '../play/boards.js';
import { wasSolvedBeforeHint } from '../play/firsts.js';
import { readLinkCode } from '../play/linkCodes.js';
import { entriesOf } from '../play/merge.js';
import { gameSchema, MAX_ENTRIES_A_CALL, progressSchema, resultSchema } from '../play/schemas.js';
import { findDevice, registerDevice } from './devices.js';
import { countDevices, deleteGroup, withGroup } from './groups.js';
import { changesAfter, putGames, putProgress, readPuzzles } from './items.js';
import { issueCode, joinGroup, leaveGroup } from './linking.js';
import { checkResult } from './plausibility.js';
import { refusal } from './refusal.js';
import { addResult, readBoard } from './scores.js';

const MAX_GAMES_A_CALL = 50;
// What a new device and its group count as, against the address's daily share.
const DEVICE_BYTES = 4000;
const TOKEN_LIFE = '30d';

const registration = z.strictObject({
  secret: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .optional(),
});
const joining = z.strictObject({ code: z.string().max(64).transform(readLinkCode).pipe(z.string('Not a link code')) });
const pulling = z.strictObject({
  cursor: z
    .string()
    .regex(/^[0-9a-f-]{36}\.\d{1,15}$/)
    .optional(),
});

function limitCount(items, most) {
  if (items.length > most) throw refusal(413, `Send at most ${most} at a time.`);
}

export function openRoutes(app, { db, perMinute }) {
  app.get('/health', async () => {
    await db.selectFrom('groups').select('id').limit(1).execute();
    return { ok: true };
  });

  app.post('/devices', { schema: { body: registration }, config: perMinute(30) }, async (request) => {
    if (!request.body.secret) await request.chargeBytes(DEVICE_BYTES);
    const { id, secret } = await registerDevice(db, request.body.secret);
    return { token: app.jwt.sign({ sub: id }, { expiresIn: TOKEN_LIFE }), secret };
  });
}

/** Routes that need a token. They act on the caller's group only: no request can name another. */
export function deviceRoutes(app, { db, perMinute, hash }) {
  app.decorateRequest('device', null);
  // After the rate limit, which runs on request, and before the body is read.
  app.addHook('preParsing', async (request) => {
    const { sub } = await request.jwtVerify().catch(() => {
      throw refusal(401, 'The token is missing, wrong or out of date.');
    });
    request.device = { ...(await findDevice(db, sub)), chargeBytes: (bytes) => request.chargeBytes(bytes) };
  });

  app.put(
    '/sync/progress',
    { schema: { body: z.strictObject({ progress: progressSchema }) } },
    async ({ body, device }) => {
      limitCount(entriesOf(body.progress), MAX_ENTRIES_A_CALL);
      await withGroup(db, device, (trx, group) => putProgress(trx, group, body.progress));
      return { ok: true };
    },
  );

  app.put(
    '/sync/games',
    { schema: { body: z.strictObject({ games: z.array(gameSchema) }) } },
    async ({ body, device }) => {
      limitCount(body.games, MAX_GAMES_A_CALL);
      await withGroup(db, device, (trx, group) => putGames(trx, group, body.games));
      return { ok: true };
    },
  );

  app.get('/sync', { schema: { querystring: pulling } }, async ({ query, device: { groupId } }) => {
    const [cursorGroup, after] = (query.cursor ?? `${groupId}.0`).split('.');
    const group = await db.selectFrom('groups').select('seq').where('id', '=', groupId).executeTakeFirst();
    // The cursor is of a group that has since joined another, or is ahead of a database restored from a backup.
    const restarted = cursorGroup !== groupId || Number(after) > group?.seq;
    const { seq, ...page } = await changesAfter(db, groupId, restarted ? 0 : Number(after));
    return { ...page, cursor: `${groupId}.${seq}`, restarted, devices: await countDevices(db, groupId) };
  });

  const preHandler = async ({ body }) => checkResult(body);
  app.post('/results', { schema: { body: resultSchema }, preHandler }, ({ body, device }) =>
    withGroup(db, device, async (trx, group) => {
      const held = await readPuzzles(trx, group, [body.puzzleId]);
      if (held.puzzles?.[body.puzzleId].aided && !wasSolvedBeforeHint(held, body.puzzleId))
        throw refusal(409, 'A hint was used on this puzzle.');
      await addResult(trx, group, body.puzzleId, boardValuesOf(body));
      return { ok: true };
    }),
  );

  const board = z.object({
    board: z.string().refine(isBoard, 'Not a board. Try streak, ladder-akari, time-akari-easy or daily-2027-01-06-1'),
  });
  app.get('/leaderboards/:board', { schema: { params: board } }, ({ params, device }) =>
    readBoard(db, params.board, device.groupId),
  );

  app.post('/link/codes', { config: perMinute(10) }, ({ device }) => issueCode(db, device, hash));

  app.post('/link', { schema: { body: joining }, config: perMinute(10) }, ({ body, device }) =>
    joinGroup(db, device, hash(body.code)),
  );

  app.delete('/link', async ({ device }) => {
    await leaveGroup(db, device);
    return { ok: true };
  });

  app.delete('/group', async ({ device }) => {
    await withGroup(db, device, (trx, group) => deleteGroup(trx, group.id));
    return { ok: true };
  });
}
