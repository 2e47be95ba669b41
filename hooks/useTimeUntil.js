import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../play/dates.js';

const REFRESH_MS = 10000;

/** A number of minutes in words, such as "1 h 30 min". */
export function minutesText(t, total) {
  const values = { hours: Math.floor(total / 60), minutes: total % 60 };
  if (values.hours === 0) return t('app:time.minutes', values);
  return t(values.minutes === 0 ? 'app:time.hours' : 'app:time.hoursMinutes', values);
}

/** The time left until the instant `moment`, in words, kept current. */
export function useTimeUntil(moment) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refresh = () => setNow(Date.now());
    const timers = [setTimeout(refresh), setInterval(refresh, REFRESH_MS)];
    return () => timers.forEach(clearInterval);
  }, [moment]);
  return minutesText(t, Math.max(1, Math.ceil((moment - now) / MINUTE_MS)));
}
