import { Children } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from '../hooks/useColumnWidth.js';
import { useTextScale } from '../hooks/useTextScale.js';
import { RADIUS, createStyles, scaled, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { lettersIn, Text } from './Text.js';
import { Touchable } from './Touchable.js';

const NARROWEST_TILE = 68;
const MOST_TEXT_SCALE = 1.8;
const FRAME_WIDTH = 8;
// An estimate, so that the grid does not shift after it is measured.
const LETTER_WIDTH = 6.9;

/** One choice among Tiles, in the first of `columnChoices` that leaves each tile room for the longest word. */
export function TileGroup({ label, columnChoices, wide, children }) {
  const words = Children.toArray(children).flatMap((tile) => tile.props.label.split(' '));
  const widest =
    Math.max(...words.map(lettersIn)) * LETTER_WIDTH * Math.min(useTextScale(), MOST_TEXT_SCALE) + FRAME_WIDTH;
  const fitting = useColumnWidth(wide) / scaled(Math.max(widest, NARROWEST_TILE));
  const columns = columnChoices.find((count) => count <= fitting) ?? columnChoices.at(-1);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Children.map(children, (tile) => (
        <View style={[styles.slot, { width: `${Math.floor(1000 / columns) / 10}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

/** A picture over its name, with the icon `badge` on its corner. The chosen one has a heavy frame. */
export function Tile({ label, chosen, badge, children, ...rest }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.tile, chosen && { borderColor: colors.primary, backgroundColor: colors.primaryTint }]}
      {...rest}
    >
      <View>
        {children}
        {badge && (
          <View style={[styles.badge, { backgroundColor: colors.text }]}>
            <Icon name={badge} size={12} tone="page" />
          </View>
        )}
      </View>
      <Text variant="tag" center maxScale={MOST_TEXT_SCALE} style={styles.name}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = createStyles({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  slot: { padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingBottom: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  badge: { position: 'absolute', top: -4, right: -6, padding: 4, borderRadius: 10 },
  name: { maxWidth: '100%' },
});
