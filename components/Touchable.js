import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../theme/index.js';
import { isFocusVisible } from './focus';

/** The base of every control: it dims when pressed or disabled, and wears a ring while keys or a remote focus it. */
export function Touchable({ style, disabled, ringInside, onFocus, onBlur, ...rest }) {
  const { colors } = useTheme();
  const [ringed, setRinged] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onFocus={(event) => {
        setRinged(isFocusVisible());
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setRinged(false);
        onBlur?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        ringed && [styles.ring, { outlineColor: colors.focus, outlineOffset: ringInside ? -3 : 2 }],
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  ring: { outlineStyle: 'solid', outlineWidth: 3 },
});
