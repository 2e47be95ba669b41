import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { COLUMN_WIDTH, PAGE_PADDING, RADIUS, createStyles, useTheme } from '../theme/index.js';
import { announce } from './announce';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const SHOWN_MS = 5000;
const TOP_MARGIN = 4;

const useToast = create(() => ({ toast: null }));

/** Shows and speaks a short message. */
export function showToast(message, { error = false } = {}) {
  useToast.setState({ toast: { message, error } });
  announce(message);
}

/** Lies over the header, since the controls that a message may name are at the bottom. Touches pass through it. */
export function ToastHost() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View testID="toast-host" style={[styles.host, { top: top + TOP_MARGIN }]}>
      <View testID="toast" style={[styles.toast, { backgroundColor: toast.error ? colors.error : colors.text }]}>
        <Icon name={toast.error ? 'alert-circle-outline' : 'check-circle-outline'} tone="page" />
        <Text variant="label" tone="page" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = createStyles({
  host: { position: 'absolute', left: PAGE_PADDING, right: PAGE_PADDING, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  message: { flexShrink: 1, maxWidth: COLUMN_WIDTH },
});
