import { alteredBy, entriesOf, isClosed, isNewer, progressOf } from '../play/merge.js';

export const httpError = (status) =>
  Object.assign(new Error(`Status ${status}`), { response: { status, data: { error: 'Refused' } } });

/**
 * The sync server in memory, as one group that every device is in. Like the real one it numbers its changes, and gives
 * `pageSize` of them at a time. It records `calls` as `[method, ...arguments]`, and `put` stores an entry unchecked.
 * Set `delayMs` to slow it down, and `failWith` to a function from a call to an error, or to nothing to let the call pass.
 */
export function createStandInApi({ pageSize = 500 } = {}) {
  const items = new Map(); // '<section>/<key>' -> {seq, entry}, oldest change first
  let seq = 0;
  const held = () => progressOf([...items.values()].map(({ entry }) => entry));
  const valueOf = (section, key) => items.get(`${section}/${key}`)?.entry[2];

  function put(entry) {
    const name = `${entry[0]}/${entry[1]}`;
    items.delete(name);
    items.set(name, { seq: ++seq, entry });
  }

  function putGame(game) {
    const rival = valueOf('games', game.id);
    if (!rival || isNewer(game, rival)) put(['games', game.id, game]);
  }

  const methods = {
    push(kind, changes) {
      if (kind === 'progress') alteredBy(held(), changes).forEach(put);
      else changes.forEach(putGame);
      for (const [, id, game] of entriesOf({ games: held().games ?? {} }))
        if (isClosed(game, valueOf('puzzles', id))) items.delete(`games/${id}`);
    },
    pull(cursor) {
      const news = [...items.values()].filter((item) => item.seq > Number(cursor));
      const page = news.slice(0, pageSize);
      const { games = {}, ...progress } = progressOf(page.map(({ entry }) => entry));
      return {
        progress,
        games: Object.values(games),
        cursor: String(page.at(-1)?.seq ?? Number(cursor)),
        more: news.length > page.length,
        restarted: false,
        devices: api.devices,
      };
    },
    submit: (result) => void api.results.push(result),
    leaderboard: (board) => ({ board, entries: [], you: null }),
    createCode: () => ({ code: 'ABCDE-12345', expiresInMs: 600000 }),
    join: () => ({ devices: ++api.devices }),
    unlink: () => void (api.devices = Math.max(1, api.devices - 1)),
    deleteGroup() {
      items.clear();
      api.devices = 1;
    },
  };

  const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));
  const api = {
    calls: [],
    results: [],
    devices: 1,
    delayMs: 0,
    failWith: () => {},
    isRegistered: async () => api.calls.length > 0,
    put,
    held,
  };
  for (const [name, method] of Object.entries(methods)) {
    api[name] = async (...given) => {
      const sent = overTheWire(given);
      api.calls.push([name, ...sent]);
      if (api.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, api.delayMs));
      const error = api.failWith(name, ...sent);
      if (error) throw error;
      return overTheWire(method(...sent));
    };
  }
  return api;
}
