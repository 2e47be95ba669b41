import { emptyProgress, isClosed, isNewer, mergeProgress } from '../play/merge.js';

export const httpError = (status) =>
  Object.assign(new Error(`Status ${status}`), { response: { status, data: { error: 'Refused' } } });

/**
 * The sync server in memory, as one group that every device is in. It records `calls` as `[method, ...arguments]`.
 * Set `delayMs` to slow it down, and `failWith` to a function from a call to an error, or to nothing to let the call pass.
 */
export function createStandInApi() {
  let progress = emptyProgress();
  let games = {};
  let version = 0;

  const methods = {
    push(kind, changes) {
      version++;
      if (kind === 'progress') progress = mergeProgress(progress, changes);
      else for (const game of changes) if (!games[game.id] || isNewer(game, games[game.id])) games[game.id] = game;
    },
    pull(cursor) {
      const open = Object.values(games).filter((game) => !isClosed(game, progress.puzzles[game.id]));
      const news = cursor === String(version) ? { progress: {}, games: [] } : { progress, games: open };
      return { ...news, cursor: String(version), more: false, restarted: false, devices: 2 };
    },
    submit: (result) => void api.results.push(result),
    leaderboard: (board) => ({ board, entries: [], you: null }),
    createCode: () => ({ code: 'ABCDE-12345', expiresInMs: 600000 }),
    join: () => ({ devices: 2 }),
    unlink: () => {},
    deleteGroup() {
      progress = emptyProgress();
      games = {};
    },
  };

  const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));
  const api = {
    calls: [],
    results: [],
    delayMs: 0,
    failWith: () => {},
    isRegistered: async () => api.calls.length > 0,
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
