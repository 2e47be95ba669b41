import { MINUTE_MS } from '../play/dates.js';
import { contestedSolves } from '../play/firsts.js';
import { entriesOf, own, progressOf } from '../play/merge.js';
import { MAX_ENTRIES_A_CALL, progressSchema } from '../play/schemas.js';
import { withoutDetour } from '../play/versions.js';
import { overdraftBetween } from '../play/wallet.js';
import { isGone, isRefusal, statusOf } from '../services/syncApi.js';
import { gameKey } from './games.js';

const OFFER_AGAIN_MS = 60 * MINUTE_MS;

const isKnownEntry = (entry) => progressSchema.safeParse(progressOf([entry])).success;
// A server older than the app refuses new sections and new sorts of id.
const kindOf = ([section, key]) => `${section}/${key.split('-')[0]}`;
// The time of a hint must not reach the server after the hint itself, or the hint counts as first.
const firstsFirst = ([a], [b]) => (b === 'firsts') - (a === 'firsts');

/** Runs each step, whatever became of the last, and rejects with the first error. `isHurried()` cuts a failing run short. */
async function runAll(steps, isHurried = () => false) {
  const errors = [];
  for (const step of steps) {
    await step().catch((error) => errors.push(error));
    // Going on would register anew and upload what has just been deleted.
    if (errors.some(isGone)) throw errors.find(isGone);
    if (errors.length > 0 && isHurried()) break;
  }
  if (errors.length > 0) throw errors[0];
}

/** One round with the server and the platform: takes what is new, then empties the outbox. Any step may be repeated safely. */
export function createExchange({ api, gameCenter, vault, ledger, outbox, games, useSettings, now, onDevices }) {
  // Each launch asks again for what was passed over, since it may be of a version that understands it.
  let mustLookBack = true;
  const refusedAt = new WeakMap();

  /** What a list of the outbox has to send now. */
  const dueIn = (list) =>
    outbox.get()[list].filter((item) => !refusedAt.has(item) || now() - refusedAt.get(item) >= OFFER_AGAIN_MS);

  /** A game or a result that the server does not understand waits, since the server may be older than the app. */
  async function deliver(list, item, sending) {
    try {
      await sending;
    } catch (error) {
      if (statusOf(error) === 400) return void refusedAt.set(item, now());
      if (!isRefusal(error)) throw error;
    }
    outbox.settle(list, [item]);
  }

  function queueEverything() {
    outbox.addEntries(entriesOf(ledger.get()));
    Object.keys(games.useGames.getState().index).forEach(outbox.addGame);
  }

  /** Resolves to whether all of a page was taken. The rest stays on the server. */
  async function take(page) {
    const entries = entriesOf(page.progress);
    const known = entries.filter(isKnownEntry);
    const theirs = progressOf(known);
    // These two read the difference between the documents, which merging wipes out.
    const findings = [contestedSolves(ledger.get(), theirs), overdraftBetween(ledger.get(), theirs)];
    ledger.receive(theirs);
    findings.forEach((change) => ledger.change(change));

    const outcomes = [];
    for (const game of page.games) outcomes.push(await games.receive(game));
    mustLookBack ||= outcomes.includes('unread');
    return known.length === entries.length && outcomes.every((outcome) => outcome === 'taken');
  }

  async function pull() {
    const { cursor: reached, takenTo } = outbox.get();
    if (mustLookBack && reached !== null && reached !== takenTo) outbox.set({ cursor: takenTo });
    mustLookBack = false;
    for (let more = true; more && outbox.get().linked;) {
      const { cursor } = outbox.get();
      const page = await api.pull(cursor);
      if (page.restarted) queueEverything();
      const isAllTaken = await take(page);
      onDevices(page.devices);
      // The cursor passes only what is safely stored, and stays where it is if it was reset meanwhile.
      const isStored = page.cursor !== cursor && (await vault.flush());
      if (isStored && outbox.get().cursor === cursor) {
        const from = page.restarted ? null : cursor;
        const hasNoGap = from === null || from === outbox.get().takenTo;
        outbox.set({ cursor: page.cursor, ...(hasNoGap && { takenTo: isAllTaken ? page.cursor : from }) });
      }
      more = page.more && outbox.get().cursor !== cursor;
    }
  }

  async function pushEntries(batch) {
    const entries = batch.map(([section, key]) => [section, key, own(ledger.get()[section], key)]);
    await api.push('progress', progressOf(entries.filter(([, , value]) => value !== undefined)));
    outbox.settle('entries', batch);
  }

  // Refused progress stays queued, since it is what must never be lost. It holds up no other kind.
  function pushByKind(batch, error) {
    const kinds = [...new Set(batch.map(kindOf))];
    if (!isRefusal(error) || kinds.length === 1) throw error;
    return runAll(kinds.map((kind) => () => pushEntries(batch.filter((entry) => kindOf(entry) === kind))));
  }

  async function pushProgress() {
    const queued = [...outbox.get().entries].sort(firstsFirst);
    let refusal = null;
    for (let start = 0; start < queued.length; start += MAX_ENTRIES_A_CALL) {
      const batch = queued.slice(start, start + MAX_ENTRIES_A_CALL);
      await pushEntries(batch)
        .catch((error) => pushByKind(batch, error))
        .catch((error) => (isRefusal(error) ? (refusal = error) : Promise.reject(error)));
    }
    if (refusal) throw refusal;
  }

  async function pushGames() {
    for (const item of dueIn('games')) {
      const game = await games.read(item.id);
      if (game) await deliver('games', item, api.push('games', [withoutDetour(game)]));
      else if (!games.useGames.getState().index[item.id] && !vault.isUnread(gameKey(item.id)))
        outbox.settle('games', [item]);
    }
  }

  /** Calls `send(item)` for each item of a game center's list, for as long as the player has that turned on. */
  async function report(list, send) {
    for (const item of dueIn(list)) {
      if (useSettings.getState().gameCenter && outbox.get()[list].includes(item)) await send(item);
    }
  }

  const submitResults = () => report('results', (result) => deliver('results', result, api.submit(result)));

  // What the platform refuses stays queued for the next round, and is no reason to hold back from the server.
  const reportScores = () =>
    report('scores', (item) =>
      gameCenter.submit(item.board, item.score).then(
        () => outbox.settle('scores', [item]),
        () => {},
      ),
    );

  function exchange(isHurried) {
    let hasPulled = false;
    const steps = [
      () => pull().then(() => (hasPulled = true)),
      pushProgress,
      // A game sent blind could replace a board that this device has not taken in.
      async () => hasPulled && pushGames(),
      submitResults,
      reportScores,
    ];
    return runAll(steps, isHurried);
  }

  return { exchange, queueEverything, dueIn };
}
