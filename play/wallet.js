// Balances are never stored: the larger of two balances would bring spent hints back. A purse holds only what grows.
import { mergeProgress } from './merge.js';

/** @typedef {{credits?: string[], spent?: Object<string, number>, forgiven?: number, lapsed?: number}} Purse */

const FREE_HINTS_A_DAY = 5;
const HINTS_IN_A_PACK = 5;
export const HINT_PACK = 'hint-pack';
export const PREMIUM_THEMES = 'premium-themes';

const FREE = { opening: FREE_HINTS_A_DAY, perCredit: 1, cap: FREE_HINTS_A_DAY };
const BOUGHT = { opening: 0, perCredit: HINTS_IN_A_PACK, cap: Infinity };

const total = (counts) => counts.reduce((sum, count) => sum + count, 0);

// Offline devices can together take this below 0 or above the cap.
function rawBalance(terms, { credits = [], spent = {}, forgiven = 0, lapsed = 0 } = {}) {
  return terms.opening + terms.perCredit * credits.length + forgiven - lapsed - total(Object.values(spent));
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

// Beside the hint pack's purse, each pack has one for the hints that were spent without knowing of it. It pays for none of them.
const packKey = (id) => `pack-${id.replace(/\W/g, '').slice(-40)}`;

const spentWithout = (ids, { credits = [], spent } = {}) =>
  spent ? ids.filter((id) => !credits.includes(id)).map((id) => [packKey(id), { spent }]) : [];

/** The change that credits a store transaction. The same id a second time alters nothing. */
export function purchaseCredit({ purchases }, { id, productId }) {
  const purse = purchases[productId];
  return { purchases: { [productId]: credit(BOUGHT, purse, id), ...Object.fromEntries(spentWithout([id], purse)) } };
}

/** The most by which hints that were spent without the latest packs exceed what the other packs held. */
function provenOverdraft(purchases) {
  const { credits = [], spent = {} } = purchases[HINT_PACK];
  const devices = Object.keys(spent);
  const without = credits.map((id) => devices.map((device) => purchases[packKey(id)]?.spent?.[device] ?? 0));
  let withoutAny = Object.values(spent);
  const overdrafts = without
    .sort((a, b) => total(b) - total(a))
    .map((counts, later) => {
      withoutAny = withoutAny.map((count, device) => Math.min(count, counts[device]));
      return total(withoutAny) - HINTS_IN_A_PACK * (credits.length - later - 1);
    });
  return Math.max(0, ...overdrafts);
}

/** The change that forgives bought hints which two documents spent twice, so that a later pack still adds five. */
export function overdraftBetween(ours, theirs) {
  if (!theirs.purchases) return {};
  const merged = mergeProgress(ours, { purchases: theirs.purchases });
  const { credits = [], forgiven = 0 } = merged.purchases[HINT_PACK] ?? {};
  const change = [ours, theirs]
    .map(({ purchases }) => ({ purchases: Object.fromEntries(spentWithout(credits, purchases[HINT_PACK])) }))
    .reduce(mergeProgress, { purchases: {} });
  const overdraft = credits.length > 0 ? provenOverdraft(mergeProgress(merged, change).purchases) : 0;
  return overdraft > forgiven ? { purchases: { ...change.purchases, [HINT_PACK]: { forgiven: overdraft } } } : change;
}

export const entitlementsOf = ({ purchases }) => ({
  premiumThemes: purchases[PREMIUM_THEMES]?.credits?.length > 0,
  processedTransactionIds: Object.values(purchases).flatMap((purse) => purse.credits ?? []),
});
