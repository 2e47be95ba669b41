import * as z from 'zod/mini';
import { create } from 'zustand';
import { isClosed, isNewer, stampAfter } from '../play/merge.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { hintCount, hintsUsedOn } from '../play/records.js';
import { gameSchema, gameSummarySchema, puzzleId } from '../play/schemas.js';
import { decode } from './vault.js';

const PREFIX = 'game/';
const INDEX_KEY = 'games';
const indexSchema = z.record(puzzleId, gameSummarySchema);

/** Characters of JSON that open games may take in all. With a full ledger, this keeps well inside every platform's quota. */
export const OPEN_GAMES_BUDGET = 1500000;

const summaryOf = ({ puzzle, updatedAt, device }, size) => ({
  type: puzzle.type,
  difficulty: puzzle.difficulty,
  updatedAt,
  device,
  size,
});
const sizeOf = (game) => JSON.stringify(game).length;

const hasMoved = (game, before) =>
  before?.id === game.id ? game.cells !== before.cells || game.hint !== before.hint : game.undoStack.length > 0;

/** The ids of the open Free Play games of a type and difficulty. */
const freeGamesIn = (index, type, difficulty) =>
  Object.keys(index).filter((id) => id.startsWith(`free-${type}-${difficulty}-`));

/** The id of the open Free Play game of a type and difficulty, if there is one. */
export const openFreeGameId = (index, type, difficulty) =>
  freeGamesIn(index, type, difficulty).sort((a, b) => index[b].updatedAt - index[a].updatedAt)[0];

export function createGames({ vault, ledger, outbox, today, device, now }) {
  const index = () => useGames.getState().index;
  const recordOf = (id) => ledger.get().puzzles[id];
  const lastStamp = (id) => Math.max(index()[id]?.updatedAt ?? 0, recordOf(id)?.closedAt ?? 0);

  function setIndex(next) {
    useGames.setState({ index: next });
    vault.write(INDEX_KEY, index);
  }

  function put(game, size) {
    vault.write(PREFIX + game.id, () => game);
    setIndex({ ...index(), [game.id]: summaryOf(game, size) });
  }

  function drop(ids) {
    if (ids.length === 0) return;
    ids.forEach((id) => vault.remove(PREFIX + id));
    setIndex(Object.fromEntries(Object.entries(index()).filter(([id]) => !ids.includes(id))));
  }

  const dropClosed = () => drop(Object.keys(index()).filter((id) => isClosed(index()[id], recordOf(id))));

  function close(id) {
    ledger.change({ puzzles: { [id]: { closedAt: stampAfter(lastStamp(id), now()) } } });
  }

  async function read(id) {
    if (!index()[id]) return null;
    return (await vault.read(PREFIX + id, gameSchema)) ?? null;
  }

  // Past Dailies go first, then the games left longest.
  function makeRoom() {
    const isPast = (id) => parsePuzzleId(id).date < today.useToday.getState().utcDate;
    let excess = Object.values(index()).reduce((sum, { size }) => sum + size, -OPEN_GAMES_BUDGET);
    if (excess <= 0) return;
    const oldestFirst = Object.entries(index()).sort(
      ([idA, a], [idB, b]) => isPast(idB) - isPast(idA) || a.updatedAt - b.updatedAt,
    );
    for (const [id, { size }] of oldestFirst) {
      if (excess <= 0) break;
      close(id);
      excess -= size;
    }
  }

  // Sizes are measured on leaving a game rather than on each move.
  function measureCurrent() {
    const { current } = useGames.getState();
    const summary = index()[current?.id];
    if (summary) setIndex({ ...index(), [current.id]: { ...summary, size: sizeOf(current) } });
  }

  function keep(game) {
    const { id, puzzle } = game;
    if (!index()[id]) {
      if (parsePuzzleId(id).source === 'free') freeGamesIn(index(), puzzle.type, puzzle.difficulty).forEach(close);
      makeRoom();
    }
    outbox.addGame(id);
    put(game, index()[id]?.size ?? sizeOf(game));
  }

  function save(game) {
    const { id } = game;
    const { current } = useGames.getState();
    if (current?.id !== id) measureCurrent();
    if (game.hintsUsed > hintsUsedOn(recordOf(id))) ledger.change(hintCount(ledger.get(), id, game.hintsUsed));
    // A running clock alone neither beats another device's moves nor reopens a game that has been closed.
    const moved = hasMoved(game, current);
    const updatedAt = stampAfter(lastStamp(id), moved ? now() : 0);
    const stamped = { ...game, hintsUsed: hintsUsedOn(recordOf(id)), updatedAt, device: device.id };
    if (game.status !== 'in_progress') {
      if (index()[id]) close(id);
    } else if (moved || index()[id] || current?.id !== id) keep(stamped);
    useGames.setState({ current: stamped });
    return stamped;
  }

  const useGames = create(() => ({
    /** Puzzle id -> `{type, difficulty, updatedAt}`, for every game in progress. */
    index: {},
    /** The game last opened or saved. A newer version from another device replaces it. */
    current: null,

    /** Resumes the saved game of a puzzle, or starts the one that `makeGame` (which may be async) gives. */
    async open(id, makeGame) {
      const saved = await read(id);
      if (!saved) return save(await makeGame());
      measureCurrent();
      const current = { ...saved, hintsUsed: Math.max(saved.hintsUsed, hintsUsedOn(recordOf(id))) };
      useGames.setState({ current });
      return current;
    },

    /** Stamps the game, makes it `current` and returns it at once. The write follows behind the frame. */
    save,
    abandon: close,
  }));

  ledger.subscribe((progress, before) => progress.puzzles !== before.puzzles && dropClosed());

  /** Takes a game from another device, if it is newer than ours. */
  function receive(game) {
    const held = index()[game.id];
    if (isClosed(game, recordOf(game.id)) || (held && !isNewer(game, held))) return;
    if (game.status !== 'in_progress') return drop([game.id]);
    put(game, sizeOf(game));
    const { current } = useGames.getState();
    if (current?.id === game.id && current.status === 'in_progress') useGames.setState({ current: game });
  }

  /** A record that another tab saved. */
  function adopt(key, text) {
    const game = key.startsWith(PREFIX) && decode(text, gameSchema);
    if (game) receive(game);
  }

  // The games themselves are the truth: the index is mended from them.
  async function load(keys) {
    const saved = (await vault.read(INDEX_KEY, indexSchema)) ?? {};
    const found = {};
    for (const id of keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length))) {
      const game = saved[id] ? null : await vault.read(PREFIX + id, gameSchema);
      if (saved[id] || game) found[id] = saved[id] ?? summaryOf(game, sizeOf(game));
    }
    useGames.setState({ index: found });
    dropClosed();
  }

  return { useGames, load, read, receive, adopt, close, measureCurrent };
}
