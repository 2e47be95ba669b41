import { View } from 'react-native';
import { useTextScale } from '../hooks/useTextScale.js';
import { RADIUS, TEXT_STYLES, createStyles, scaled, useTheme } from '../theme/index.js';
import { useFocusRing } from './Touchable.js';
import { Text } from './Text.js';

/** Text that can take the focus, so that a keyboard or a remote can scroll to it. */
export function Passage({ style, ...rest }) {
  const { ring, ...focusProps } = useFocusRing();
  return <View tabIndex={0} style={[styles.passage, style, ring]} {...focusProps} {...rest} />;
}

/** Sentences behind their numbers, or behind bullets. */
export function Sentences({ items, numbered }) {
  const { colors } = useTheme();
  const marker = { height: scaled(TEXT_STYLES.body.line) * useTextScale(), aspectRatio: 1 };
  return items.map((item, index) => (
    <Passage key={index} style={styles.item}>
      <View style={[styles.marker, marker, numbered && { backgroundColor: colors.primaryTint }]}>
        <Text aria-hidden={!numbered} variant="tag" tone="primary">
          {numbered ? index + 1 : '•'}
        </Text>
      </View>
      <Text style={styles.text}>{item}</Text>
    </Passage>
  ));
}

const styles = createStyles({
  passage: { gap: 6, borderRadius: RADIUS.control / 2 },
  item: { flexDirection: 'row', gap: 10 },
  marker: { borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
