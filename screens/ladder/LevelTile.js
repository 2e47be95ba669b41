import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, createStyles, useTheme } from '../../theme/index.js';
import { Thumbnail } from './Thumbnail.js';

// Each state has a sign of its own, so that none is told by colour alone.
export const STATE_ICONS = {
  locked: 'lock-outline',
  open: 'play',
  begun: 'pencil',
  solved: 'check-bold',
  hinted: 'lightbulb-on-outline',
};
export const NEW_TECHNIQUE_ICON = 'star-four-points';

/** A solved level may have a `picture` (see reveal.js), and `isTall` leaves room for one. */
export const LevelTile = memo(function LevelTile({ level, state, teaches, picture, isTall, accent, onOpen }) {
  const { t } = useTranslation();
  const { colors, accents } = useTheme();
  const filled = { backgroundColor: accents[accent], borderColor: accents[accent] };
  const { box, tone } = {
    locked: { box: { borderColor: colors.divider }, tone: 'muted' },
    open: { box: { borderColor: colors.primary, borderWidth: 2, backgroundColor: colors.raised }, tone: 'primary' },
    begun: { box: { borderColor: colors.primary, backgroundColor: colors.primary }, tone: 'onPrimary' },
    solved: { box: filled, tone: 'onAccent' },
    hinted: { box: filled, tone: 'onAccent' },
  }[state];
  const wording = picture ? 'pictureTile' : teaches ? 'teachingTile' : 'tile';
  const label = t(`ladder.${wording}`, { level, state: t(`ladder.state.${state}`), name: picture?.name });
  const [Box, behaviour] =
    state === 'locked' ? [View, { accessible: true, role: 'img' }] : [Touchable, { onPress: () => onOpen(level) }];
  return (
    <Box testID={`level-${level}`} aria-label={label} style={[styles.tile, isTall && styles.tall, box]} {...behaviour}>
      {picture && <Thumbnail puzzle={picture.puzzle} size={40} tone={tone} />}
      <View style={picture ? styles.caption : styles.stack}>
        <Text variant={picture ? 'tag' : 'label'} tone={tone} tabular>
          {level}
        </Text>
        <Icon name={STATE_ICONS[state]} size={picture ? 12 : 14} tone={tone} />
      </View>
      {teaches && !picture && (
        <Icon name={NEW_TECHNIQUE_ICON} size={11} tone={state === 'locked' ? 'primary' : tone} style={styles.star} />
      )}
    </Box>
  );
});

const styles = createStyles({
  tile: {
    flexGrow: 1,
    margin: 3,
    minHeight: 52,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  tall: { minHeight: 70 },
  stack: { alignItems: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 2 },
  star: { position: 'absolute', bottom: 3, right: 3 },
});
