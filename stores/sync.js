import { create } from 'zustand';
import { sum } from '../engine/lists.js';
import { isGone, statusOf } from '../services/syncApi.js';
import { createExchange } from './exchange.js';
import { createLink } from './link.js';

const SEND_DELAY_MS = 3000;
const POLL_MS = 30000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60000;
// How long a leaderboard waits for the player's own results to go first, and then for its answer.
const BOARD_SYNC_MS = 3000;
const BOARD_READ_MS = 7000;

const PROBLEMS = { 400: 'refused', 410: 'deleted', 413: 'full', 429: 'tooMany' };
const CODE_PROBLEMS = { ...PROBLEMS, 404: 'unknownCode', 409: 'ownCode' };
const problemOf = (error, problems = PROBLEMS) => problems[statusOf(error)] ?? 'unreachable';

/** What `promise` gives, or `otherwise` if that takes longer than `ms`. */
function within(ms, promise, otherwise) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, ms, otherwise)));
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}

/** Decides when to talk to the server. Play never waits for any of it. */
export function createSync(parts) {
  const { api, outbox, useSettings } = parts;
  const { exchange, queueEverything, dueIn } = createExchange({ ...parts, onDevices });
  const link = createLink({ ...parts, queueEverything });
  let timer = null;
  let timerDelay = Infinity;
  let failures = 0;
  let awake = false;
  let lastTurn = Promise.resolve();
  let nextRound = null;
  let requestsWaiting = 0;

  // Results wait, unsent, while the game center is off.
  const ifGameCenter = (list) => (useSettings.getState().gameCenter ? [list] : []);
  const serverLists = () => ['entries', 'games', ...ifGameCenter('results')];
  const countWaiting = () => sum(serverLists().map((list) => outbox.get()[list].length));
  const isAnyDue = (lists) => lists.some((list) => dueIn(list).length > 0);
  const hasWork = () => isAnyDue([...serverLists(), ...ifGameCenter('scores')]);
  const isInTouch = () => outbox.get().linked || link.isAwaited() || hasWork();

  function onDevices(devices) {
    useSync.setState({ devices });
    // An unlinking that was tried has not happened.
    if (devices > 1 && outbox.get().ended) outbox.set({ ended: null });
  }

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
    else if (isAnyDue(serverLists())) syncIn(SEND_DELAY_MS);
    else if (isInTouch()) syncIn(POLL_MS);
  }

  /** Resolves to what `work` gives, or to `{problem}`. */
  async function ask(work, problems) {
    try {
      return (await work()) ?? {};
    } catch (error) {
      if (isGone(error)) link.onDeletedElsewhere();
      return { problem: problemOf(error, problems) };
    }
  }

  async function round() {
    nextRound = null;
    const { problem = null } = await ask(() => link.check().then(() => exchange(() => requestsWaiting > 0)));
    failures = problem ? failures + 1 : 0;
    useSync.setState({ problem });
    cancelTimer();
    planNextRound();
  }

  /** Resolves, and never rejects, after a round that starts after this call. */
  function syncNow() {
    if (!isInTouch()) {
      failures = 0;
      cancelTimer();
      return Promise.resolve();
    }
    nextRound ??= inTurn(round);
    return nextRound;
  }

  /** Something that the player asked for, and waits for. */
  async function request(work, problems) {
    requestsWaiting++;
    const answer = await inTurn(() => ask(work, problems));
    requestsWaiting--;
    if (answer.problem) planNextRound();
    else syncNow();
    return answer;
  }

  const useSync = create(() => ({
    linked: false,
    /** A code is out, or was sent with no answer, and no other device has been seen yet. */
    isAwaitingLink: false,
    /** How sharing last ended: 'deleted' elsewhere, 'left' with other devices staying linked, or null. */
    ended: null,
    /** How many devices share this progress; null until the server has said. */
    devices: null,
    waiting: 0,
    /** Why the last round failed, as a key of `problems` in the `sync` strings. */
    problem: null,
    syncNow,
    /** Resolves to `{code, expiresInMs}`. This and the rest resolve to `{problem}` when they fail. */
    createCode: () => request(link.createCode),
    join: (text) => request(() => link.join(text), CODE_PROBLEMS),
    unlink: () => request(() => link.leave(useSync.getState().devices !== 1)),
    deleteData: () => request(link.deleteData),
    /** Sends what is waiting first, so that the player's own results are on the board. */
    async readBoard(board) {
      await within(BOARD_SYNC_MS, syncNow());
      if (!useSettings.getState().gameCenter) return { problem: 'deleted' };
      const reading = ask(() => api.leaderboard(board));
      return within(BOARD_READ_MS, reading, { problem: 'unreachable' });
    },
  }));

  function onQueueChange() {
    const { linked, ended } = outbox.get();
    const unlinked = useSync.getState().linked && !linked && { devices: null, problem: null };
    useSync.setState({ linked, ended, isAwaitingLink: link.isAwaited(), waiting: countWaiting(), ...unlinked });
    if (failures === 0 && hasWork()) syncIn(SEND_DELAY_MS);
  }
  outbox.subscribe(onQueueChange);
  useSettings.subscribe(onQueueChange);

  return {
    useSync,
    /** Looks for another device's moves, if the app is in front. */
    fetchSoon: () => outbox.get().linked && syncIn(0),
    wake() {
      awake = true;
      syncNow();
    },
    sleep() {
      awake = false;
      cancelTimer();
      if (hasWork()) syncNow();
    },
  };
}
