// A date is a 'YYYY-MM-DD' string; a time is epoch milliseconds.
export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const utcDateOf = (time) => new Date(time).toISOString().slice(0, 10);

export const localDateOf = (time) => utcDateOf(time - new Date(time).getTimezoneOffset() * MINUTE_MS);

/** Days since 1970-01-01. */
export const dayNumberOf = (date) => Date.parse(date) / DAY_MS;

export const addDays = (date, days) => utcDateOf(Date.parse(date) + days * DAY_MS);

/** False for dates that no calendar has, such as 2027-02-30. */
export const isDate = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text) >= 0 && addDays(text, 0) === text;

export const nextUtcMidnight = (time) => (Math.floor(time / DAY_MS) + 1) * DAY_MS;

export function nextLocalMidnight(time) {
  const now = new Date(time);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime();
}

/** A date as a language writes it in short: 'Jan 6'. */
export const dateText = (date, language) =>
  new Date(date).toLocaleDateString(language, { month: 'short', day: 'numeric', timeZone: 'UTC' });

/** A length of time as a clock shows it: '4:07', or '1:04:07'. */
export function clockText(ms) {
  const seconds = Math.floor(ms / 1000);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const parts = hours > 0 ? [hours, minutes, seconds % 60] : [minutes, seconds % 60];
  return parts.map((part, index) => String(part).padStart(index > 0 ? 2 : 1, '0')).join(':');
}
