import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnWidth } from '../hooks/useColumnWidth.js';
import { useTextScale } from '../hooks/useTextScale.js';
import { RADIUS, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One choice among Tiles, in the first of `columnChoices` that leaves each tile room for its name. */
export function TileGroup({ label, minTileWidth, columnChoices, children }) {
  const fitting = useColumnWidth() / (minTileWidth * useTextScale());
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
      <Text variant="tag" center style={styles.name}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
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
