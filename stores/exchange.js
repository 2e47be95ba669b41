import { entriesOf, own, progressOf } from '../play/merge.js';
import { gameSchema, MAX_ENTRIES_A_CALL, progressSchema } from '../play/schemas.js';
import { isGone, isRefusal } from '../services/syncApi.js';

// What only a newer version of the app understands is left on the server.
const isKnownEntry = (entry) => progressSchema.safeParse(progressOf([entry])).success;
const isKnownGame = (game) => gameSchema.safeParse(game).success;

function dropIfRefused(error) {
  if (!isRefusal(error) || isGone(error)) throw error;
}

/** One round with the server and the platform: takes what is new, then empties the outbox. Any step may be repeated safely. */
export function createExchange({ api, gameCenter, vault, ledger, outbox, games, onDevices }) {
  function queueEverything() {
    outbox.addEntries(entriesOf(ledger.get()));
    Object.keys(games.useGames.getState().index).forEach(outbox.addGame);
  }

  async function pull() {
    for (let more = true; more && outbox.get().linked;) {
      const { cursor } = outbox.get();
      const page = await api.pull(cursor);
      if (page.restarted) queueEverything();
      ledger.receive(progressOf(entriesOf(page.progress).filter(isKnownEntry)));
      page.games.filter(isKnownGame).forEach(games.receive);
      onDevices(page.devices);
      // The cursor passes only what is safely stored, and stays where it is if it was reset meanwhile.
      const isStored = page.cursor !== cursor && (await vault.flush());
      if (isStored && outbox.get().cursor === cursor) outbox.set({ cursor: page.cursor });
      more = page.more && outbox.get().cursor !== cursor;
    }
  }

  // Refused progress stays queued: it is what must never be lost.
  async function pushProgress() {
    const queued = outbox.get().entries;
    for (let start = 0; start < queued.length; start += MAX_ENTRIES_A_CALL) {
      const batch = queued.slice(start, start + MAX_ENTRIES_A_CALL);
      const entries = batch.map(([section, key]) => [section, key, own(ledger.get()[section], key)]);
      await api.push('progress', progressOf(entries.filter(([, , value]) => value !== undefined)));
      outbox.settle('entries', batch);
    }
  }

  async function drain(list, send) {
    for (const item of outbox.get()[list]) {
      // The player may have switched it off meanwhile.
      if (outbox.get()[list].length === 0) return;
      await send(item);
      outbox.settle(list, [item]);
    }
  }

  async function pushGame({ id }) {
    const game = await games.read(id);
    if (game) await api.push('games', [game]).catch(dropIfRefused);
  }

  // What the platform refuses stays queued for the next round, and is no reason to hold back from the server.
  async function reportScores() {
    for (const item of outbox.get().scores) {
      if (!outbox.get().scores.includes(item)) continue;
      await gameCenter.submit(item.board, item.score).then(
        () => outbox.settle('scores', [item]),
        () => {},
      );
    }
  }

  const steps = [
    pull,
    pushProgress,
    () => drain('games', pushGame),
    () => drain('results', (result) => api.submit(result).catch(dropIfRefused)),
    reportScores,
  ];

  /** A step that fails does not hold up the others. Rejects with the first error. */
  async function exchange() {
    const errors = [];
    for (const step of steps) {
      await step().catch((error) => errors.push(error));
      // Going on would register anew and upload what has just been deleted.
      if (errors.some(isGone)) throw errors.find(isGone);
    }
    if (errors.length > 0) throw errors[0];
  }

  return { exchange, queueEverything };
}
