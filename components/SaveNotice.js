import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { i18n } from '../i18n/index.js';
import { openGameIds, useGames, useSaveStatus } from '../stores/index.js';
import { createStyles, useTheme } from '../theme/index.js';
import { announce } from './announce';
import { Button } from './Button.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { showToast } from './Toast.js';

const MOST_REMOVED = 50;

/** The open games that were played longest ago, apart from the one in hand. */
const oldestGames = ({ index, inHand }) =>
  openGameIds(index)
    .filter((id) => id !== inHand)
    .slice(-MOST_REMOVED);

/** With storage full, it offers to remove old games. Nothing is ever removed unasked. */
function Remedy() {
  const { t } = useTranslation();
  const { full, retry } = useSaveStatus();
  const canMakeRoom = useGames((games) => full && oldestGames(games).length > 0);
  const [offered, setOffered] = useState(null);
  if (!canMakeRoom) return <Button label={t('common.retry')} onPress={() => retry()} style={styles.retry} />;
  function remove() {
    useGames.getState().abandon(...offered);
    retry();
  }
  return (
    <>
      <Button
        label={t('makeRoom.offer')}
        onPress={() => setOffered(oldestGames(useGames.getState()))}
        style={styles.retry}
      />
      {offered && (
        <ConfirmSheet
          question={t('makeRoom.question', { count: offered.length })}
          about={t('makeRoom.about')}
          action={t('makeRoom.confirm')}
          onConfirm={remove}
          onClose={() => setOffered(null)}
        />
      )}
    </>
  );
}

/** A strip under the screen for as long as something is unsaved, and a toast when a saved record cannot be read. */
export function SaveNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const { failed, full, setAside } = useSaveStatus();
  const notice = full ? 'notices.saveFailed' : 'notices.saveDelayed';

  useEffect(() => {
    if (setAside.length > 0) showToast(i18n.t('notices.setAside'), { error: true });
  }, [setAside.length]);

  useEffect(() => {
    if (failed) announce(i18n.t(notice));
  }, [failed, notice]);

  if (!failed) return null;
  const clear = { paddingBottom: bottom + 8, paddingLeft: left + 14, paddingRight: right + 14 };
  return (
    <View
      testID="save-failed"
      style={[styles.strip, clear, { backgroundColor: colors.card, borderColor: colors.error }]}
    >
      <Icon name="content-save-alert-outline" tone="error" />
      <Text variant="caption" maxScale={1.4} style={styles.text}>
        {t(notice)}
      </Text>
      <Remedy />
    </View>
  );
}

const styles = createStyles({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 8, borderTopWidth: 2 },
  text: { flex: 1 },
  retry: { maxWidth: '40%' },
});
