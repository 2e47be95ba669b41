import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast.js';
import { styleOf } from '../../play/input/styles/index.js';
import { useProgress } from '../../stores/index.js';
import { SOURCES } from './opening.js';

/** What the screen's buttons and their shortcuts do. Those of the action table go by the action's name. */
export function useCommands(session, params) {
  const navigation = useNavigation();
  const { t } = useTranslation('puzzle');
  return useMemo(() => {
    const { type } = session.getState().game.puzzle;
    const nextParams = () => SOURCES[params.source].next(params, useProgress.getState().records);
    return {
      undo: () => session.undo(),
      redo: () => session.redo(),
      restart: () => session.restart(),
      hint() {
        const outcome = session.openHint();
        if (outcome === 'empty' || outcome === 'none') showToast(t(`hint.${outcome}`), { error: true });
      },
      tools: () => !session.getState().result && !session.getState().paused && session.showSheet('tools'),
      fill() {
        session.closeHint();
        const { view } = session.getState();
        const { fill } = styleOf(view);
        if (fill && session.press('fill') && session.getState().view === view)
          showToast(t(`tools:nothingToFill.${fill.name}`));
      },
      pause: () => session.setPaused(!session.getState().paused),
      timer: () => !session.getState().result && session.showSheet('timer'),
      guide: () => navigation.navigate('Guide', { type }),
      settings: () => navigation.navigate('Settings'),
      leave() {
        if (session.getState().sheet === 'timeUp') session.setTimer(null);
        navigation.goBack();
      },
      store: () => navigation.navigate('Store'),
      learn: (technique, first) => navigation.navigate('Guide', { type, technique, first }),
      keySteps: () => navigation.navigate('KeySteps', { puzzle: session.getState().game.puzzle }),
      hasNext: () => nextParams() !== null,
      next: () => (nextParams() ? navigation.replace('Puzzle', nextParams()) : navigation.goBack()),
    };
  }, [session, params, navigation, t]);
}
