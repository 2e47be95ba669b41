import { useEffect } from 'react';
import { useStore } from 'zustand';
import { WAVE_MS } from '../../components/board/effects.js';
import { ResultSheet } from './ResultSheet.js';
import { TimerSheet, TimeUpSheet } from './TimerSheets.js';

const SHEETS = { timer: TimerSheet, timeUp: TimeUpSheet, result: ResultSheet };

/** The modal sheet that is open, if any. The result waits for the wave. */
export function Sheets(props) {
  const { session } = props;
  const Open = SHEETS[useStore(session, ({ sheet }) => sheet)];
  useEffect(() => {
    let timer;
    const stop = session.subscribe((now, before) => {
      if (now.result && !before.result) timer = setTimeout(() => session.showSheet('result'), WAVE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [session]);
  return Open ? <Open {...props} /> : null;
}
