/**
 * What a store build must supply over Apple's Game Center or Google Play Games.
 * @typedef {object} GameCenter
 * @property {boolean} hasOverlay Whether the platform has a screen of its own for achievements and leaderboards.
 * @property {(board: string, score: number) => Promise<void>} submit Rejects when the platform refuses.
 *   An achievement is the board `achievement-<id>` with a score of 1.
 * @property {() => Promise<void>} openOverlay
 */

/** @returns {GameCenter} A version that only logs the calls. */
export const createLocalGameCenter = (log) => ({
  hasOverlay: false,
  submit: async (board, score) => log(`GameCenter.submit ${board} ${score}`),
  openOverlay: async () => log('GameCenter.openOverlay'),
});
