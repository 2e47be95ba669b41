import { MINUTE_MS } from '../play/dates.js';
import { readLinkCode } from '../play/linkCodes.js';
import { isGone, statusOf } from '../services/syncApi.js';

// As long as a code lasts, and a little more.
const AWAIT_MS = 11 * MINUTE_MS;

/** Starts and ends sharing. Nothing is shared until the server says that there is another device to share with. */
export function createLink({ api, outbox, useSettings, now, queueEverything }) {
  const isAwaited = () => outbox.get().awaitedUntil !== null;

  function awaitLink() {
    if (!outbox.get().linked) outbox.set({ awaitedUntil: now() + AWAIT_MS });
  }

  function startSharing() {
    if (outbox.get().linked) return;
    outbox.set({ linked: true, cursor: null, awaitedUntil: null, ended: null });
    queueEverything();
  }

  const stopSharing = (ended) =>
    outbox.set({ linked: false, cursor: null, awaitedUntil: null, entries: [], games: [], ended });

  function stopEverything(ended) {
    stopSharing(ended);
    outbox.set({ results: [], scores: [] });
    if (useSettings.getState().gameCenter) useSettings.getState().update({ gameCenter: false });
  }

  /** Asks whether an awaited link has come about. The last look is one made after the code has run out. */
  async function check() {
    if (!isAwaited()) return;
    const isLastLook = now() > outbox.get().awaitedUntil;
    const { devices } = await api.pull(null);
    if (devices > 1) startSharing();
    else if (isLastLook) outbox.set({ awaitedUntil: null });
  }

  async function createCode() {
    const offer = await api.createCode();
    awaitLink();
    return offer;
  }

  // The server may link the two and its answer be lost, on this try or on an earlier one that used the code up.
  async function join(text) {
    const code = readLinkCode(text);
    if (!code) return { problem: 'malformedCode' };
    const { linked: wasLinked, awaitedUntil } = outbox.get();
    awaitLink();
    try {
      await api.join(code);
    } catch (error) {
      if (statusOf(error) < 500) outbox.set({ awaitedUntil });
      if (!isGone(error)) await check().catch(() => {});
      if (wasLinked || !outbox.get().linked) throw error;
    }
    return startSharing();
  }

  async function leave(othersStay) {
    // Noted first: if the answer is lost, the next try finds the device alone.
    if (othersStay) outbox.set({ ended: 'left' });
    await api.unlink();
    stopSharing(outbox.get().ended);
  }

  async function deleteData() {
    // A device that never registered has nothing there, and must not register just to say so.
    if (await api.isRegistered()) await api.deleteGroup().catch((error) => isGone(error) || Promise.reject(error));
    // What it shared before it left a group is that group's, and stays.
    stopEverything(outbox.get().ended === 'left' ? 'left' : null);
  }

  return { isAwaited, check, createCode, join, leave, deleteData, onDeletedElsewhere: () => stopEverything('deleted') };
}
