import * as z from 'zod/mini';
import { create } from 'zustand';
import { isClosed, isNewer, stampAfter } from '../play/merge.js';
import { hintCount, hintsUsedOn } from '../play/records.js';
import { gameSchema, gameSummarySchema, puzzleId } from '../play/schemas.js';
import { decode } from './vault.js';

const PREFIX = 'game/';
const INDEX_KEY = 'games';
const indexSchema = z.record(puzzleId, gameSummarySchema);

const summaryOf = ({ updatedAt, device, undoStack, redoStack }) => ({
  updatedAt,
  device,
  moves: undoStack.length + redoStack.length,
});

const hasMoved = (game, before) =>
  before?.id === game.id ? game.cells !== before.cells || game.hint !== before.hint : game.undoStack.length > 0;

const positionOf = ({ cells: { marks, notes, proven }, undoStack, hint }) =>
  JSON.stringify([marks, notes, proven, undoStack.length, hint]);

/** The ids of the open games that start with `prefix`, from the last played. Those with no move yet come last. */
export const openGameIds = (index, prefix = '') =>
  Object.keys(index)
    .filter((id) => id.startsWith(prefix))
    .sort((a, b) => index[b].updatedAt - index[a].updatedAt);

/** The id of the last played Free Play game of a type and difficulty, if one is open. */
export const openFreeGameId = (index, type, difficulty) => openGameIds(index, `free-${type}-${difficulty}-`)[0];

/** A game stays until it is solved or the player abandons it. `isPlayable(game)` says whether this version can show one. */
export function createGames({ vault, ledger, outbox, device, now, isPlayable }) {
  const playableGame = gameSchema.check(z.refine(isPlayable));
  const index = () => useGames.getState().index;
  const recordOf = (id) => ledger.get().puzzles[id];
  const lastStamp = (id) => Math.max(index()[id]?.updatedAt ?? 0, recordOf(id)?.closedAt ?? 0);

  function setIndex(next) {
    useGames.setState({ index: next });
    vault.write(INDEX_KEY, index);
  }

  function put(game) {
    vault.write(PREFIX + game.id, () => game);
    setIndex({ ...index(), [game.id]: summaryOf(game) });
  }

  function drop(ids) {
    if (ids.length === 0) return;
    ids.forEach((id) => vault.remove(PREFIX + id));
    setIndex(Object.fromEntries(Object.entries(index()).filter(([id]) => !ids.includes(id))));
  }

  const dropClosed = () => drop(Object.keys(index()).filter((id) => isClosed(index()[id], recordOf(id))));

  function close(...ids) {
    const closing = (id) => [id, { closedAt: stampAfter(lastStamp(id), now()) }];
    ledger.change({ puzzles: Object.fromEntries(ids.map(closing)) });
  }

  /** Resolves to undefined if the game is not open, or cannot be read. */
  async function read(id) {
    const summary = index()[id];
    if (!summary) return undefined;
    const game = await vault.read(PREFIX + id, playableGame);
    // With its stamp forgotten, a damaged game gives way to a sound copy from another device.
    if (!game && index()[id] === summary && !vault.isUnread(PREFIX + id)) drop([id]);
    return game;
  }

  function save(game) {
    const { id } = game;
    const { current } = useGames.getState();
    if (game.hintsUsed > hintsUsedOn(recordOf(id))) ledger.change(hintCount(ledger.get(), id, game.hintsUsed));
    // A running clock alone neither beats another device's moves nor reopens a game that has been closed.
    const moved = hasMoved(game, current);
    const updatedAt = stampAfter(lastStamp(id), moved ? now() : 0);
    const stamped = { ...game, hintsUsed: hintsUsedOn(recordOf(id)), updatedAt, device: device.id };
    if (game.status !== 'in_progress') {
      if (index()[id]) close(id);
    } else if (moved || index()[id] || current?.id !== id) {
      outbox.addGame(id);
      put(stamped);
    }
    useGames.setState({ current: stamped });
    return stamped;
  }

  const useGames = create(() => ({
    /** Puzzle id -> `{updatedAt, device, moves}`, for every game in progress. */
    index: {},
    /** The game last opened or saved. Newer moves from another device replace it. */
    current: null,

    /** Resumes the saved game of a puzzle, or starts the one that `makeGame` (which may be async) gives. */
    async open(id, makeGame) {
      const saved = await read(id);
      if (!saved) {
        // A blank game in its place would go on to replace it on the player's other devices.
        if (index()[id]) throw new Error(`The saved game ${id} could not be read`);
        const started = await makeGame();
        // An earlier game of this puzzle may still be `current`, and the blank board is no move on it.
        useGames.setState({ current: null });
        return save(started);
      }
      const current = { ...saved, hintsUsed: Math.max(saved.hintsUsed, hintsUsedOn(recordOf(id))) };
      useGames.setState({ current });
      return current;
    },

    /** Stamps the game, makes it `current` and returns it at once. The write follows behind the frame. */
    save,
    /** Gives up games by id, on every linked device. Their hint counts stay. */
    abandon: close,
  }));

  ledger.subscribe((progress, before) => progress.puzzles !== before.puzzles && dropClosed());

  /** Takes a game from another device, if it is newer than ours. One that only a newer version can play is passed over. */
  function receive(game) {
    const held = index()[game.id];
    if (isClosed(game, recordOf(game.id)) || (held && !isNewer(game, held))) return;
    if (game.status !== 'in_progress') return drop([game.id]);
    if (!isPlayable(game)) return;
    put(game);
    const { current } = useGames.getState();
    const isInHand = current?.id === game.id && current.status === 'in_progress';
    // A clock that runs in another window must not end the stroke or close the hint in this one.
    if (isInHand && positionOf(game) !== positionOf(current)) useGames.setState({ current: game });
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
      if (saved[id] || game) found[id] = saved[id] ?? summaryOf(game);
    }
    useGames.setState({ index: found });
    dropClosed();
  }

  return { useGames, load, read, receive, adopt, close };
}
