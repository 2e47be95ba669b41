import { useTranslation } from 'react-i18next';
import { clockText, dateText } from '../../play/dates.js';
import { useToday } from '../../stores/index.js';

/** Which puzzle this is. A Daily of another day has its date, and a replay says so, with the time to beat. */
export function useSubtitle({ puzzle, replay }, params) {
  const { t, i18n } = useTranslation('puzzle');
  const isDated = useToday(({ utcDate }) => params.source === 'daily' && params.date !== utcDate);
  return t(`${replay ? 'replaySubtitle' : 'subtitle'}.${isDated ? 'earlierDaily' : params.source}`, {
    ...params,
    date: isDated && dateText(params.date, i18n.language),
    difficulty: t(`app:difficulty.${puzzle.difficulty}`),
    width: puzzle.width,
    height: puzzle.height,
    time: replay && clockText(replay.bestMs),
  });
}
