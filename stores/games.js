import * as z from 'zod/mini';
import { create } from 'zustand';
import { isClosed, isNewer, stampAfter } from '../play/merge.js';
import { hintCount, hintsUsedOn, markedIfReplay } from '../play/records.js';
import { gameSchema, gameSummarySchema, puzzleId } from '../play/schemas.js';
import { decode } from './vault.js';

const PREFIX = 'game/';
export const gameKey = (id) => PREFIX + id;
const INDEX_KEY = 'games';
const indexSchema = z.record(puzzleId, gameSummarySchema);

const summaryOf = ({ updatedAt, device, undoStack, redoStack }) => ({
  updatedAt,
  device,
  moves: undoStack.length + redoStack.length,
});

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
  const followers = new Set();
  const index = () => useGames.getState().index;
  const recordOf = (id) => ledger.get().puzzles[id];
  const lastStamp = (id) => Math.max(index()[id]?.updatedAt ?? 0, recordOf(id)?.closedAt ?? 0);

  function setIndex(next) {
    useGames.setState({ index: next });
    vault.write(INDEX_KEY, index);
  }

  function put(game) {
    vault.write(gameKey(game.id), () => game);
    setIndex({ ...index(), [game.id]: summaryOf(game) });
  }

  function drop(ids) {
    if (ids.length === 0) return;
    ids.forEach((id) => vault.remove(gameKey(id)));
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
    const game = await vault.read(gameKey(id), playableGame);
    // With its stamp forgotten, a damaged game gives way to a sound copy from another device.
    if (!game && index()[id] === summary && !vault.isUnread(gameKey(id))) drop([id]);
    return game;
  }

  const withHintCount = (game) => ({ ...game, hintsUsed: Math.max(game.hintsUsed, hintsUsedOn(recordOf(game.id))) });
  const stamped = (game, time) => ({ ...game, updatedAt: stampAfter(lastStamp(game.id), time), device: device.id });

  function keep(game) {
    outbox.addGame(game.id);
    put(game);
    return game;
  }

  function save(played, { moved }) {
    const game = withHintCount(played);
    const { id } = game;
    if (game.hintsUsed > hintsUsedOn(recordOf(id))) ledger.change(hintCount(ledger.get(), id, game.hintsUsed));
    if (moved) return keep(stamped(game, now()));
    // A running clock alone neither beats another device's moves nor reopens a game that has been closed.
    return index()[id] && !isNewer(index()[id], game) ? keep(game) : game;
  }

  function follow({ id }, listener) {
    const follower = { id, listener };
    followers.add(follower);
    return () => followers.delete(follower);
  }

  const useGames = create(() => ({
    /** Puzzle id -> `{updatedAt, device, moves}`, for every game in progress. */
    index: {},

    /** Resumes the saved game of a puzzle, or starts the one that `makeGame` (which may be async) gives. */
    async open(id, makeGame) {
      const saved = await read(id);
      if (saved) return withHintCount(saved);
      // A blank game in its place would go on to replace it on the player's other devices.
      if (index()[id]) throw new Error(`The saved game ${id} could not be read`);
      // Stamped as early as can be, a blank board beats no move.
      return keep(stamped(withHintCount(markedIfReplay(await makeGame(), recordOf(id))), 0));
    },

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
    for (const { id, listener } of followers) if (id === game.id) listener({ game });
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
      const game = saved[id] ? null : await vault.read(gameKey(id), gameSchema);
      if (saved[id] || game) found[id] = saved[id] ?? summaryOf(game);
    }
    useGames.setState({ index: found });
    dropClosed();
  }

  return { useGames, load, read, save, follow, receive, adopt, close };
}
