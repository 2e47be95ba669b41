import { View } from 'react-native';
import { RADIUS, createStyles, useTheme } from '../theme/index.js';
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
  return items.map((item, index) => (
    <Passage key={index} style={styles.item}>
      <View style={[styles.marker, numbered && { backgroundColor: colors.primaryTint }]}>
        <Text aria-hidden={!numbered} variant="tag" tone="primary" maxScale={1.3}>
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
  marker: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
