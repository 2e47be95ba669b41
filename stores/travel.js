import * as z from 'zod/mini';
import { dateLineCredit } from '../play/streak.js';

const KEY = 'time-zone';

/** Remembers the time zone in which the streak last grew, to count the date that a flight over the date line skips. */
export async function watchTravel({ vault, ledger, today, now }) {
  const offsetMin = () => -new Date(now()).getTimezoneOffset();
  let lastOffsetMin = await vault.read(KEY, z.number());

  function remember() {
    if (lastOffsetMin === offsetMin()) return;
    lastOffsetMin = offsetMin();
    vault.write(KEY, () => lastOffsetMin);
  }

  function creditSkippedDate({ localDate }) {
    const credit = dateLineCredit(ledger.get(), localDate, offsetMin() - (lastOffsetMin ?? offsetMin()));
    if (credit) ledger.change(credit);
  }

  ledger.subscribe(({ streakDays }, before) => streakDays !== before.streakDays && remember());
  today.useToday.subscribe(creditSkippedDate);
  creditSkippedDate(today.refresh());
}
