import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Message } from '../../components/Message.js';
import { showToast } from '../../components/Toast.js';
import { isOtherBoardBehind } from '../../play/versions.js';
import { useSync } from '../../stores/index.js';

/** Looks for moves after a pause, and says what another device has done to the open puzzle. Its children are the game, shown for as long as that goes on. */
export function OtherDevice({ session, onLeave, children }) {
  const { t } = useTranslation('sync');
  const ended = useStore(session, (state) => state.ended);

  useEffect(() => {
    if (isOtherBoardBehind(session.getState().game)) showToast(t('game.twoBoards'));
    return session.subscribe(({ game, view, cause, paused }, before) => {
      if (before.paused && !paused) useSync.getState().syncNow();
      // The board that wins may be the one on show, so only the stamp tells that a version has come.
      if (cause !== 'synced' || (view === before.view && game.updatedAt === before.game.updatedAt)) return;
      if (isOtherBoardBehind(game)) showToast(t('game.twoBoards'));
      else if (view !== before.view) showToast(t('game.caughtUp'));
    });
  }, [session, t]);

  if (!ended) return children;
  return (
    <Message testID="ended-elsewhere" icon="devices" title={t(`game.${ended}.title`)} body={t(`game.${ended}.body`)}>
      <Button kind="primary" label={t('app:common.back')} onPress={onLeave} {...FIRST_FOCUS} />
    </Message>
  );
}
