import * as z from 'zod/mini';
import { create } from 'zustand';
import { cleanSolve, firstHint, rankedRecords } from '../play/firsts.js';
import { extendPlayClock, laterPlayClock, playClockOn, playLeftMs } from '../play/playLimit.js';
import { hintCount, hintsUsedOn, settleWin } from '../play/records.js';
import { date, milliseconds } from '../play/schemas.js';
import { streakOn } from '../play/streak.js';
import { entitlementsOf, hintSpending, walletOn } from '../play/wallet.js';
import { decode } from './vault.js';

const CLOCK_KEY = 'play-clock';
const clockSchema = z.object({ date, playedMs: milliseconds, extensionsMs: milliseconds });

const techniqueKey = (type, technique) => `${type}-${technique}`;

export function createProgress({ vault, ledger, today, useSettings, games, device, now, onWin }) {
  let savedClock;
  const localDate = () => today.refresh().localDate;
  const limitMin = () => useSettings.getState().dailyLimitMin;

  function documentView() {
    const progress = ledger.get();
    const day = today.useToday.getState().localDate;
    return {
      records: rankedRecords(progress),
      bests: progress.bests,
      tutorialsSeen: progress.tutorials,
      hasFound: (type, technique) => techniqueKey(type, technique) in progress.techniques,
      wallet: walletOn(progress, day),
      streak: streakOn(progress, today.useToday.getState()),
      entitlements: entitlementsOf(progress),
    };
  }

  function clockView() {
    const playClock = playClockOn(savedClock, today.useToday.getState().localDate);
    return { playClock, playLeftMs: playLeftMs(playClock, limitMin()) };
  }

  function changeClock(change) {
    savedClock = change(playClockOn(savedClock, localDate()));
    vault.write(CLOCK_KEY, () => savedClock);
    useProgress.setState(clockView());
  }

  const useProgress = create(() => ({
    ...documentView(),
    ...clockView(),

    /** Checks and spends in one step, and counts the hint against the puzzle. False when the wallet is empty. */
    spendHint(puzzleId) {
      const progress = ledger.get();
      const spending = hintSpending(progress, localDate(), device.id);
      if (!spending) return false;
      const count = hintCount(progress, puzzleId, hintsUsedOn(progress.puzzles[puzzleId]) + 1);
      ledger.change({ ...spending, ...firstHint(progress, puzzleId, now()), ...count });
      return true;
    },

    /** Records a win and drops the saved game. Returns what the result sheet shows (see `settleWin`), and whether a board will get it. */
    finish(game) {
      const { change, result } = settleWin(ledger.get(), game, localDate(), now());
      ledger.change({ ...cleanSolve(game.id, ledger.get().puzzles[game.id]), ...change });
      games.close(game.id);
      const won = { ...result, streak: useProgress.getState().streak.current };
      return { ...won, sent: onWin(won) };
    },

    markTutorialSeen: (type) => ledger.change({ tutorials: { [type]: true } }),
    markFound: (type, technique) => ledger.change({ techniques: { [techniqueKey(type, technique)]: true } }),
    addPlayTime: (ms) => changeClock((clock) => ({ ...clock, playedMs: clock.playedMs + Math.max(0, Math.round(ms)) })),
    extendPlay: () => changeClock((clock) => extendPlayClock(clock, limitMin())),
  }));

  const derive = () => useProgress.setState({ ...documentView(), ...clockView() });
  ledger.subscribe(derive);
  today.useToday.subscribe(derive);

  async function load() {
    savedClock = await vault.read(CLOCK_KEY, clockSchema);
    derive();
  }

  /** The play clock as read at a later try, or as another tab saved it, so that the daily limit counts both. */
  function adopt(key, text) {
    const clock = key === CLOCK_KEY && decode(text, clockSchema);
    if (!clock) return;
    savedClock = laterPlayClock(savedClock, clock, localDate());
    useProgress.setState(clockView());
  }

  return { useProgress, load, adopt };
}
