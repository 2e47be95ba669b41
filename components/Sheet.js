import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions } from '../hooks/useActions.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { SHORTCUTS } from '../play/input/actions.js';
import { COLUMN_WIDTH, PAGE_PADDING, RADIUS, createStyles, scaled, useTheme } from '../theme/index.js';
import { steerFocus } from './focus';
import { TapGuard, useArrivalGuard } from './TapGuard.js';

const SLIDE = { duration: 220 };

// The library's own background and handle are spoken as sliders.
function Background({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.page, borderColor: colors.border }]} />;
}

function Panel({ height, margins, insistent, onClose, children, contentStyle, ...contentProps }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={null}
      animationConfigs={SLIDE}
      overrideReduceMotion={reducedMotion ? ReduceMotion.Always : ReduceMotion.Never}
      enableDynamicSizing={!height}
      snapPoints={height ? [height] : undefined}
      enableOverDrag={false}
      enablePanDownToClose={!insistent}
      topInset={insets.top}
      onClose={onClose}
      style={margins ?? { marginHorizontal: Math.max(0, (width - scaled(COLUMN_WIDTH)) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[styles.content, { paddingBottom: insets.bottom + scaled(PAGE_PADDING) }, contentStyle]}
          {...contentProps}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function ModalSheet({ label, clear, unasked, overlay, ...panel }) {
  const { colors } = useTheme();
  const dismiss = () => panel.insistent || panel.onClose();
  useArrivalGuard({ unasked });
  useActions((action) => {
    if (action === 'back') panel.onClose();
    else if (SHORTCUTS.includes(action)) dismiss();
    else steerFocus(action);
    return !SHORTCUTS.includes(action);
  });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // A browser would close it on the release of an Escape that has already been acted on.
      onRequestClose={Platform.OS === 'web' ? undefined : panel.onClose}
    >
      <GestureHandlerRootView>
        <TapGuard>
          {/* A view that is flattened away hears no escape gesture. */}
          <View collapsable={false} onAccessibilityEscape={panel.onClose} style={StyleSheet.absoluteFill}>
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={dismiss}
              style={[StyleSheet.absoluteFill, { backgroundColor: clear ? colors.veil : colors.backdrop }]}
            />
            <Panel {...panel} />
            {overlay}
          </View>
        </TapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * A bottom sheet, as tall as its content or `height`. Render it only while it is open: `onClose` asks the owner to stop.
 * It dims the screen, keeps the focus and closes on Escape or Back, with `overlay` drawn above it all.
 * A `clear` one hardly dims. It is centred unless given `margins`. One that comes up `unasked` takes no taps at first.
 * An `insistent` one is not closed by a tap beside it, a swipe or a shortcut.
 * With `modal={false}` it only lies over the bottom of its parent, and the screen stays in use.
 */
export function Sheet({ modal = true, ...sheet }) {
  if (modal) return <ModalSheet {...sheet} />;
  const { label, ...panel } = sheet;
  return (
    <Panel role="dialog" aria-label={label} collapsable={false} onAccessibilityEscape={panel.onClose} {...panel} />
  );
}

const styles = createStyles({
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  content: { gap: 12, padding: PAGE_PADDING },
});
