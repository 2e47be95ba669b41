import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColumnWidth } from '../hooks/useColumnWidth.js';
import { useRoom } from '../hooks/useRoom.js';
import { useTextScale } from '../hooks/useTextScale.js';
import { createStyles, scaled, useTheme } from '../theme/index.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TypeIcon } from './TypeIcon.js';

const NARROWEST_CARD = 310;
// In less room, the words go under the tile.
const NARROWEST_ROW = 230;

/** TypeCards under each other, or two to a row in a wide window. */
export function TypeCards({ children }) {
  const fitting = useColumnWidth(useRoom().isWide) / (scaled(NARROWEST_CARD) * useTextScale());
  return (
    <View style={styles.cards}>
      {Children.map(children, (card) => (
        <View style={[styles.slot, { width: fitting >= 2 ? '50%' : '100%' }]}>{card}</View>
      ))}
    </View>
  );
}

/** A puzzle type's card: its tile, name and `tagline` if asked, its children beneath, and a chevron or a tick once `done`. */
export function TypeCard({ type, tagline, done, children, ...rest }) {
  const { t } = useTranslation(type.id);
  const stacked = useColumnWidth() < scaled(NARROWEST_ROW) * useTextScale();
  const mark = (
    <Icon
      name={done ? 'check-circle' : 'chevron-right'}
      size={24}
      tone={done ? 'success' : 'text'}
      style={stacked && styles.corner}
    />
  );
  return (
    <Card style={stacked ? styles.stack : styles.row} {...rest}>
      <TypeIcon type={type.id} />
      <View style={[styles.words, !stacked && styles.grow]}>
        <Text variant="title">{t('name')}</Text>
        {tagline && (
          <Text variant="caption" tone="muted">
            {t('tagline')}
          </Text>
        )}
        {children}
      </View>
      {mark}
    </Card>
  );
}

/** The next action in the type's accent, if there is one, and a line of progress beside it. */
export function CardStatus({ type, action, detail }) {
  const { accents } = useTheme();
  return (
    <View style={styles.status}>
      {action && (
        <View style={[styles.pill, { backgroundColor: accents[type.look.accent] }]}>
          <Icon name="play" size={13} tone="onAccent" />
          <Text variant="tag" tone="onAccent" style={styles.shrink}>
            {action}
          </Text>
        </View>
      )}
      <Text variant="caption" weight="medium" tone="muted" tabular style={styles.shrink}>
        {detail}
      </Text>
    </View>
  );
}

const styles = createStyles({
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  slot: { padding: 5 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { flexGrow: 1, gap: 8 },
  corner: { position: 'absolute', top: 28, right: 14 },
  words: { gap: 3 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2, marginTop: 2 },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: 9,
    paddingVertical: 2,
    borderRadius: 20,
  },
});
