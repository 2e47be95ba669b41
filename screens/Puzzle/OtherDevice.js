import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Message } from '../../components/Message.js';
import { showToast } from '../../components/Toast.js';

/** Says what another device has done to the open puzzle. Its children are the game, shown for as long as that goes on. */
export function OtherDevice({ session, onLeave, children }) {
  const { t } = useTranslation('sync');
  const ended = useStore(session, (state) => state.ended);

  useEffect(() => {
    if (session.getState().game.hasOtherBoard) showToast(t('game.twoBoards'));
    return session.subscribe(({ game, view, cause }, before) => {
      if (cause !== 'synced' || view === before.view) return;
      if (game.hasOtherBoard) showToast(t('game.twoBoards'));
      else if (game.undoStack.length !== before.game.undoStack.length) showToast(t('game.caughtUp'));
    });
  }, [session, t]);

  if (!ended) return children;
  return (
    <Message testID="ended-elsewhere" icon="devices" title={t(`game.${ended}.title`)} body={t(`game.${ended}.body`)}>
      <Button kind="primary" label={t('app:common.back')} onPress={onLeave} {...FIRST_FOCUS} />
    </Message>
  );
}
