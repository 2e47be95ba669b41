import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TOUCH_SIZE, createStyles } from '../theme/index.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />;
}

/** A centred title between two controls. `left` is the Back button unless given. A `compact` one is no taller than they are. */
export function Header({ title, subtitle, left = <BackButton />, right, compact, style }) {
  const maxScale = compact ? 1.1 : 1.4;
  return (
    <View style={[styles.header, compact && styles.compact, style]}>
      <View style={styles.side}>{left}</View>
      <View style={styles.titles}>
        <Text role="heading" variant="title" center maxScale={maxScale}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="tag" tone="muted" center maxScale={maxScale}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = createStyles({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  compact: { paddingVertical: 3 },
  side: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, flexDirection: 'row', gap: 8 },
  titles: { flex: 1 },
});
