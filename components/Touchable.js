import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../theme/index.js';
import { isFocusVisible } from './focus';
import { useGuardedPress, useTapGuard } from './TapGuard.js';
import { usePressOnLift } from './usePressOnLift';

/** Focus handlers, and the `ring` style to wear while keys or a remote hold the focus. */
export function useFocusRing({ onFocus, onBlur, inside } = {}) {
  const { colors } = useTheme();
  const [ringed, setRinged] = useState(false);
  return {
    ring: ringed && [styles.ring, { outlineColor: colors.focus, outlineOffset: inside ? -3 : 2 }],
    onFocus(event) {
      setRinged(isFocusVisible());
      onFocus?.(event);
    },
    onBlur(event) {
      setRinged(false);
      onBlur?.(event);
    },
  };
}

/** The base of every control: it dims when pressed or disabled, and shows the focus. */
export function Touchable({ style, disabled, ringInside, onFocus, onBlur, onPress, ...others }) {
  const rest = { ...others, onPress: useGuardedPress(onPress) };
  const { ring, ...focusProps } = useFocusRing({ onFocus, onBlur, inside: ringInside });
  const pressing = usePressOnLift(rest, disabled);
  // Work that ends between the taps of a double tap must not be started again.
  useTapGuard(Boolean(others['aria-busy']));
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled, ring]}
      {...focusProps}
      {...rest}
      {...pressing}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  ring: { outlineStyle: 'solid', outlineWidth: 3 },
});
