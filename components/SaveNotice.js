import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { i18n } from '../i18n/index.js';
import { useSaveStatus } from '../stores/index.js';
import { useTheme } from '../theme/index.js';
import { announce } from './announce';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { showToast } from './Toast.js';

/** A strip under the screen for as long as something is unsaved, and a toast when a saved record cannot be read. */
export function SaveNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const { failed, setAside, retry } = useSaveStatus();

  useEffect(() => {
    if (setAside.length > 0) showToast(i18n.t('notices.setAside'), { error: true });
  }, [setAside.length]);

  useEffect(() => {
    if (failed) announce(i18n.t('notices.saveFailed'));
  }, [failed]);

  if (!failed) return null;
  const clear = { paddingBottom: bottom + 8, paddingLeft: left + 14, paddingRight: right + 14 };
  return (
    <View
      testID="save-failed"
      style={[styles.strip, clear, { backgroundColor: colors.card, borderColor: colors.error }]}
    >
      <Icon name="content-save-alert-outline" tone="error" />
      <Text variant="caption" maxScale={1.4} style={styles.text}>
        {t('notices.saveFailed')}
      </Text>
      <Button label={t('common.retry')} onPress={() => retry()} style={styles.retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 8, borderTopWidth: 2 },
  text: { flex: 1 },
  retry: { maxWidth: '40%' },
});
