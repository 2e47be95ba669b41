import { useEffect } from 'react';
import { showToast } from '../../components/Toast.js';
import { i18n } from '../../i18n/index.js';
import { useSync } from '../../stores/index.js';

/** Tells the player, on whatever screen, that syncing has stopped by itself. */
export function SyncNotice() {
  const wasDeleted = useSync(({ problem }) => problem === 'deleted');
  useEffect(() => {
    if (wasDeleted) showToast(i18n.t('sync:problems.deleted'), { error: true });
  }, [wasDeleted]);
  return null;
}
