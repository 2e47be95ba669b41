import { useEffect } from 'react';
import { useStore } from 'zustand';
import { WAVE_MS } from '../../components/board/effects.js';
import { ResultSheet } from './ResultSheet.js';
import { TimerSheet } from './TimerSheet.js';
import { ToolsSheet } from './ToolsSheet.js';

const SHEETS = { tools: ToolsSheet, timer: TimerSheet, timeUp: TimerSheet, result: ResultSheet };

/** The modal sheet that is open, if any. The result waits for the wave. */
export function Sheets(props) {
  const { session } = props;
  const Open = SHEETS[useStore(session, ({ sheet }) => sheet)];
  const celebrating = useStore(session, (state) => state.celebrating);
  useEffect(() => {
    if (!celebrating) return undefined;
    const timer = setTimeout(() => session.showSheet('result'), WAVE_MS);
    return () => clearTimeout(timer);
  }, [session, celebrating]);
  return Open ? <Open {...props} /> : null;
}
