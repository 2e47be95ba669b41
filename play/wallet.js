// Balances are never stored: the larger of two balances would bring spent hints back. A purse holds only what grows.
/** @typedef {{credits?: string[], spent?: Object<string, number>, forgiven?: number, lapsed?: number}} Purse */

const FREE_HINTS_A_DAY = 5;
const HINTS_IN_A_PACK = 5;
export const HINT_PACK = 'hint-pack';
export const PREMIUM_THEMES = 'premium-themes';

const FREE = { opening: FREE_HINTS_A_DAY, perCredit: 1, cap: FREE_HINTS_A_DAY };
const BOUGHT = { opening: 0, perCredit: HINTS_IN_A_PACK, cap: Infinity };

// Offline devices can together take this below 0 or above the cap.
function rawBalance(terms, { credits = [], spent = {}, forgiven = 0, lapsed = 0 } = {}) {
  const totalSpent = Object.values(spent).reduce((sum, hints) => sum + hints, 0);
  return terms.opening + terms.perCredit * credits.length + forgiven - lapsed - totalSpent;
}

const balance = (terms, purse) => Math.min(terms.cap, Math.max(0, rawBalance(terms, purse)));

function credit(terms, purse, id) {
  if (purse?.credits?.includes(id)) return {};
  const overdraft = -rawBalance(terms, purse);
  return { credits: [id], ...(overdraft > 0 && { forgiven: (purse.forgiven ?? 0) + overdraft }) };
}

function debit(terms, purse, device) {
  const excess = rawBalance(terms, purse) - terms.cap;
  return {
    spent: { [device]: (purse?.spent?.[device] ?? 0) + 1 },
    ...(excess > 0 && { lapsed: (purse.lapsed ?? 0) + excess }),
  };
}

export function walletOn(progress, date) {
  const dailyFree = balance(FREE, progress.freeHints[date]);
  const purchased = balance(BOUGHT, progress.purchases[HINT_PACK]);
  const refundedToday = progress.freeHints[date]?.credits?.length ?? 0;
  return { dailyFree, purchased, total: dailyFree + purchased, dailyResetDate: date, refundedToday };
}

/** The change that spends one hint, a free one first; null when there is none. */
export function hintSpending(progress, date, device) {
  const { dailyFree, purchased } = walletOn(progress, date);
  if (dailyFree > 0) return { freeHints: { [date]: debit(FREE, progress.freeHints[date], device) } };
  if (purchased > 0) return { purchases: { [HINT_PACK]: debit(BOUGHT, progress.purchases[HINT_PACK], device) } };
  return null;
}

/** The change that returns a free hint for a win; null at the cap. */
export function hintRefund(progress, date, puzzleId) {
  const purse = progress.freeHints[date];
  return balance(FREE, purse) < FREE.cap ? { freeHints: { [date]: credit(FREE, purse, puzzleId) } } : null;
}

/** The change that credits a store transaction. The same id a second time alters nothing. */
export const purchaseCredit = (progress, { id, productId }) => ({
  purchases: { [productId]: credit(BOUGHT, progress.purchases[productId], id) },
});

export const entitlementsOf = ({ purchases }) => ({
  premiumThemes: purchases[PREMIUM_THEMES]?.credits?.length > 0,
  processedTransactionIds: Object.values(purchases).flatMap((purse) => purse.credits ?? []),
});
