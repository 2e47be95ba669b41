import { earnedAchievements } from '../play/achievements.js';
import { boardValuesOf, familyOf } from '../play/boards.js';
import { isRanked } from '../play/records.js';
import { resultSchema } from '../play/schemas.js';

const rankedLevels = (records, board) =>
  Object.keys(records).filter((id) => id.startsWith(`${board}-`) && isRanked(records[id])).length;

/** Queues wins for our leaderboards and for the platform's game center, and only while the player has that turned on. */
export function createRankings({ outbox, useSettings, useProgress }) {
  // Only the best waiting score of a board is kept, so a platform that always refuses cannot fill the queue.
  function queueScores(added) {
    let { scores } = outbox.get();
    for (const entry of added) {
      const waiting = scores.find(({ board }) => board === entry.board);
      const isBetter =
        !waiting || (familyOf(entry.board)?.timed ? entry.score < waiting.score : entry.score > waiting.score);
      if (isBetter) scores = [...scores.filter((other) => other !== waiting), entry];
    }
    outbox.set({ scores });
  }

  // Platforms take the same achievement twice without harm, so one that a launch has not yet reported is sent again.
  const reported = new Set();
  function queueAchievements() {
    const fresh = earnedAchievements(useProgress.getState()).filter((id) => !reported.has(id));
    fresh.forEach((id) => reported.add(id));
    queueScores(fresh.map((id) => ({ board: `achievement-${id}`, score: 1 })));
  }

  /** Whether a board will get the result. */
  function onWin({ puzzleId, type, difficulty, timeMs, hintsUsed, firstSolve, streak }) {
    if (!useSettings.getState().gameCenter) return false;
    queueAchievements();
    // The schema admits only a first solve without hints.
    const { data: result } = resultSchema.safeParse({
      puzzleId,
      type,
      difficulty,
      timeMs,
      hintsUsed,
      firstSolve,
      streak,
    });
    if (!result) return false;
    outbox.set({ results: [...outbox.get().results, result] });
    queueScores(
      boardValuesOf(result).map(({ board, value }) => ({
        board,
        score: familyOf(board).total === 'count' ? rankedLevels(useProgress.getState().records, board) : value,
      })),
    );
    return true;
  }

  const watchSetting = () =>
    useSettings.subscribe(({ gameCenter }, before) => {
      if (gameCenter === before.gameCenter) return;
      reported.clear();
      if (gameCenter) queueAchievements();
    });

  return { onWin, watchSetting };
}
