import * as z from 'zod/mini';
import { create } from 'zustand';
import { choiceOfId, isSameChoice } from '../play/freePlay.js';
import { isClosed, isNewer, stampAfter } from '../play/merge.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { hintCount, hintsUsedOn, isSolved, markedIfReplay } from '../play/records.js';
import { gameSchema, gameSummarySchema, puzzleId } from '../play/schemas.js';
import { seenAfter, settleVersions, withDetour, withoutDetour } from '../play/versions.js';
import { TYPE_IDS } from '../puzzles/index.js';
import { decode } from './vault.js';

const PREFIX = 'game/';
export const gameKey = (id) => PREFIX + id;
const INDEX_KEY = 'games';
const indexSchema = z.record(puzzleId, gameSummarySchema);

const summaryOf = ({ updatedAt, device, elapsedMs, undoStack, redoStack }) => ({
  updatedAt,
  device,
  elapsedMs,
  moves: undoStack.length + redoStack.length,
});

const isSameVersion = (a, b) => a.updatedAt === b.updatedAt && a.device === b.device;

/** The ids of the open games that start with `prefix`, from the last played. Those with no move yet come last. */
export const openGameIds = (index, prefix = '') =>
  Object.keys(index)
    .filter((id) => id.startsWith(prefix))
    .sort((a, b) => index[b].updatedAt - index[a].updatedAt);

/** The open Free Play games, less those of types that only a newer release knows. */
export const openFreeGameIds = (index) => openGameIds(index, 'free-').filter(choiceOfId);

/** The same, of the puzzles that the player brought. */
export const openOwnGameIds = (index) =>
  openGameIds(index, 'own-').filter((id) => TYPE_IDS.includes(parsePuzzleId(id).type));

/** The id of the last played Free Play game of a type, difficulty and size, if one is open. */
export const openFreeGameId = (index, choice) =>
  openGameIds(index, `free-${choice.type}-${choice.difficulty}-`).find((id) => isSameChoice(choiceOfId(id), choice));

/** A game stays until it is solved or the player abandons it. `upgrade(game)` gives one as this version plays it, or null. */
export function createGames({ vault, ledger, outbox, device, launchId, now, upgrade, onOpen }) {
  const playableGame = z.pipe(gameSchema, z.transform(upgrade)).check(z.refine(Boolean));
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

  function tell(id, news) {
    for (const follower of followers) if (follower.id === id) follower.listener(news);
  }

  const closedIds = () => Object.keys(index()).filter((id) => isClosed(index()[id], recordOf(id)));

  function onRecordsChanged(before) {
    const closed = closedIds();
    drop(closed);
    for (const { id, listener } of followers) {
      const [record, was] = [recordOf(id), before[id]];
      if (isSolved(record) && !isSolved(was)) listener({ ended: 'solved' });
      else if (closed.includes(id)) listener({ ended: 'closed' });
    }
  }

  function close(...ids) {
    const closing = (id) => [id, { closedAt: stampAfter(lastStamp(id), now()) }];
    ledger.change({ puzzles: Object.fromEntries(ids.map(closing)) });
  }

  /** Resolves to undefined if the game is not open, or cannot be read. */
  async function read(id) {
    const summary = index()[id];
    if (!summary) return undefined;
    const game = await vault.read(gameKey(id), playableGame);
    if (index()[id] !== summary) return read(id);
    // With its stamp forgotten, a damaged game gives way to a sound copy from another device.
    if (!game && !vault.isUnread(gameKey(id))) drop([id]);
    // A write that failed, or was cut short, can leave the index saying something else.
    else if (game && !isSameVersion(game, summary)) setIndex({ ...index(), [id]: summaryOf(game) });
    return game;
  }

  const withHintCount = (game) => ({ ...game, hintsUsed: Math.max(game.hintsUsed, hintsUsedOn(recordOf(game.id))) });

  function keep(game) {
    outbox.addGame(game.id);
    put(game);
    return game;
  }

  /** Keeps `game` as a version that follows `parents`, whatever `time` says. */
  function keepAsNew(game, parents, time) {
    const updatedAt = stampAfter(Math.max(lastStamp(game.id), ...parents.map((parent) => parent.updatedAt ?? 0)), time);
    return keep({ ...game, updatedAt, device: device.id, seen: seenAfter(parents, launchId, updatedAt) });
  }

  function save(played, { moved }) {
    const game = withHintCount(played);
    const { id } = game;
    if (game.hintsUsed > hintsUsedOn(recordOf(id))) ledger.change(hintCount(ledger.get(), id, game.hintsUsed));
    if (moved) return keepAsNew({ ...game, hasOtherBoard: undefined, detour: undefined }, [game], now());
    // A running clock alone neither beats another device's moves nor reopens a game that has been closed.
    return index()[id] && !isNewer(index()[id], game) ? keep(game) : game;
  }

  async function open(id, makeGame) {
    const saved = await read(id);
    if (saved) return withHintCount(saved);
    // A blank game in its place would go on to replace it on the player's other devices.
    if (index()[id]) throw new Error(`The saved game ${id} could not be read`);
    const blank = withHintCount(markedIfReplay(await makeGame(), recordOf(id)));
    // Another device's game may have come meanwhile. Stamped as early as can be, a blank board beats no move.
    return index()[id] ? open(id, makeGame) : keepAsNew(blank, [], 0);
  }

  function follow(game, listener) {
    const { id } = game;
    const follower = { id, listener };
    followers.add(follower);
    useGames.setState({ inHand: id });
    // Something may have come since the game was opened.
    if (index()[id] && !isSameVersion(index()[id], game)) read(id).then((held) => held && tell(id, { game: held }));
    else if (isClosed(game, recordOf(id))) listener({ ended: 'closed' });
    return () => {
      followers.delete(follower);
      useGames.setState({ inHand: [...followers].pop()?.id ?? null });
    };
  }

  const useGames = create(() => ({
    /** Puzzle id -> `{updatedAt, device, elapsedMs, moves}`, for every game in progress. */
    index: {},
    /** The id of the game that is being played. */
    inHand: null,
    /** Resumes the saved game of a puzzle, or starts the one that `makeGame` (which may be async) gives. */
    open: (id, makeGame) => open(id, makeGame).finally(onOpen),
    /** Gives up games by id, on every linked device. Their hint counts stay. */
    abandon: close,
  }));

  ledger.subscribe((progress, before) => progress.puzzles !== before.puzzles && onRecordsChanged(before.puzzles));

  function takeIn(theirs, held) {
    const ours = held && withoutDetour(held);
    const settled = ours ? settleVersions(ours, theirs) : theirs;
    if (settled === ours) {
      // The server may be the one that is behind.
      if (isNewer(ours, theirs)) outbox.addGame(ours.id);
      return;
    }
    const shared = settled === theirs ? theirs : keepAsNew(settled, [ours, theirs], 0);
    const game = held ? { ...withDetour(shared, held), elapsedMs: Math.max(shared.elapsedMs, held.elapsedMs) } : shared;
    if (game.elapsedMs > shared.elapsedMs) outbox.addGame(game.id);
    put(game);
    // A clock that runs in another window must not end the stroke or close the hint in this one.
    if (!ours || !isSameVersion(ours, game)) tell(game.id, { game });
  }

  /** Takes a game from another device. Resolves to 'taken', 'passed' if only a newer version can play it, or 'unread' if ours cannot be read. */
  async function receive(sent) {
    const theirs = playableGame.safeParse(sent).data;
    if (!theirs) return 'passed';
    const { id } = theirs;
    const ours = await read(id);
    if (!ours && index()[id] && vault.isUnread(gameKey(id))) return 'unread';
    // Ours has changed while it was being read.
    if (!isSameVersion(ours ?? {}, index()[id] ?? {})) return receive(sent);
    if (isClosed(theirs, recordOf(id))) return 'taken';
    if (theirs.status === 'in_progress') takeIn(withoutDetour(theirs), ours);
    else if (ours && isNewer(theirs, ours)) drop([id]);
    return 'taken';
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
    drop(closedIds());
  }

  return { useGames, load, read, save, follow, receive, adopt, close };
}
