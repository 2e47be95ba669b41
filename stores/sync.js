import { create } from 'zustand';
import { readLinkCode } from '../play/linkCodes.js';
import { isGone, statusOf } from '../services/syncApi.js';
import { createExchange } from './exchange.js';

const SEND_DELAY_MS = 3000;
const POLL_MS = 30000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60000;

const PROBLEMS = { 404: 'unknownCode', 409: 'ownCode', 410: 'deleted', 413: 'full', 429: 'tooMany' };
const problemOf = (error) => PROBLEMS[statusOf(error)] ?? 'unreachable';
const countWaiting = ({ entries, games, results }) => entries.length + games.length + results.length;
const isEmpty = (queues) => countWaiting(queues) + queues.scores.length === 0;

/** Decides when to talk to the server, and links and unlinks devices. Play never waits for any of it. */
export function createSync({ api, outbox, useSettings, ...parts }) {
  const onDevices = (devices) => useSync.setState({ devices });
  const { exchange, queueEverything } = createExchange({ api, outbox, onDevices, ...parts });
  let timer = null;
  let timerDelay = Infinity;
  let failures = 0;
  let awake = false;
  let lastTurn = Promise.resolve();
  let nextRound = null;

  // One thing at a time, so that a round never straddles a change of group.
  function inTurn(work) {
    lastTurn = lastTurn.then(work, work);
    return lastTurn;
  }

  function cancelTimer() {
    clearTimeout(timer);
    timerDelay = Infinity;
  }

  function syncIn(delay) {
    if (!awake || delay >= timerDelay) return;
    clearTimeout(timer);
    timer = setTimeout(syncNow, delay);
    timerDelay = delay;
  }

  function planNextRound() {
    const backoff = Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
    if (failures > 0) syncIn(backoff * (1 + Math.random() / 4));
    else if (countWaiting(outbox.get()) > 0) syncIn(SEND_DELAY_MS);
    else if (outbox.get().linked || !isEmpty(outbox.get())) syncIn(POLL_MS);
  }

  function startSharing() {
    if (outbox.get().linked) return;
    outbox.set({ linked: true, cursor: null });
    queueEverything();
  }

  function stopSharing() {
    outbox.set({ linked: false, cursor: null, entries: [], games: [] });
    useSync.setState({ devices: null, problem: null });
  }

  function stopEverything() {
    stopSharing();
    if (useSettings.getState().gameCenter) useSettings.getState().update({ gameCenter: false });
  }

  async function round() {
    nextRound = null;
    try {
      await exchange();
      failures = 0;
      useSync.setState({ problem: null });
    } catch (error) {
      failures++;
      if (isGone(error)) stopEverything();
      useSync.setState({ problem: problemOf(error) });
    }
    cancelTimer();
    planNextRound();
  }

  /** Resolves, and never rejects, after a round that starts after this call. */
  function syncNow() {
    if (!outbox.get().linked && isEmpty(outbox.get())) {
      failures = 0;
      cancelTimer();
      return Promise.resolve();
    }
    nextRound ??= inTurn(round);
    return nextRound;
  }

  /** Resolves to what `work` gives, or to `{problem}`. */
  async function ask(work) {
    try {
      return (await work()) ?? {};
    } catch (error) {
      if (isGone(error)) stopEverything();
      return { problem: problemOf(error) };
    }
  }

  async function link(request) {
    const answer = await inTurn(() =>
      ask(async () => {
        const accepted = await request();
        startSharing();
        return accepted;
      }),
    );
    if (!answer.problem) syncNow();
    return answer;
  }

  async function deleteData() {
    // A device that never registered has nothing there, and must not register just to say so.
    if (await api.isRegistered()) await api.deleteGroup().catch((error) => isGone(error) || Promise.reject(error));
    stopEverything();
  }

  const useSync = create(() => ({
    linked: false,
    /** How many devices share this progress; null until the server has said. */
    devices: null,
    waiting: 0,
    /** Why the last round failed, as a key of `problems` in the `sync` strings. */
    problem: null,
    syncNow,
    /** Resolves to `{code, expiresInMs}`. This and the rest resolve to `{problem}` when they fail. */
    createCode: () => link(api.createCode),
    join: async (text) =>
      readLinkCode(text) ? link(() => api.join(readLinkCode(text))) : { problem: 'malformedCode' },
    unlink: () => inTurn(() => ask(() => api.unlink().then(stopSharing))),
    deleteData: () => inTurn(() => ask(deleteData)),
    /** Sends what is waiting first, so that the player's own results are on the board. */
    async readBoard(board) {
      await syncNow();
      return useSettings.getState().gameCenter ? ask(() => api.leaderboard(board)) : { problem: 'deleted' };
    },
  }));

  outbox.subscribe((state) => {
    useSync.setState({ linked: state.linked, waiting: countWaiting(state) });
    if (failures === 0 && !isEmpty(state)) syncIn(SEND_DELAY_MS);
  });

  return {
    useSync,
    wake() {
      awake = true;
      syncNow();
    },
    sleep() {
      awake = false;
      cancelTimer();
      if (!isEmpty(outbox.get())) syncNow();
    },
  };
}
