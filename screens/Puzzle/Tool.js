import { memo } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useSettings } from '../../stores/index.js';
import { RADIUS, createStyles, scaled, useTheme } from '../../theme/index.js';

const GAP = 6;
const PADDING = 2;
// A key's borders and padding.
const FRAME = 2 * (1 + PADDING);

export const TOOL_ICONS = {
  fillNotes: 'dialpad',
  crossOut: 'close',
  digitFirst: 'numeric',
  notes: 'pencil-outline',
  walls: 'border-left-variant',
  claims: 'arrow-expand',
  tints: 'format-color-fill',
  try: 'flask-outline',
  keep: 'check-bold',
  discard: 'delete-outline',
  restart: 'restart',
};

/** An outlined key that shares a row: an `icon` over its `label`, or large `text`. `on` makes it a switch, and `tint` makes it stand out. */
export const Tool = memo(function Tool({ icon, text, label, spoken, badge, on, dim, tint, span = 1, ...rest }) {
  const { colors } = useTheme();
  const { isShort } = useRoom();
  const tone = on ? 'onPrimary' : dim ? 'muted' : 'text';
  const look = {
    flexGrow: span,
    flexBasis: scaled(span * FRAME + (span - 1) * GAP),
    borderColor: on ? colors.primary : dim ? colors.divider : (tint ?? colors.border),
    backgroundColor: on ? colors.primary : text && !dim ? colors.raised : undefined,
  };
  return (
    <Touchable
      aria-label={spoken}
      {...(on !== undefined && { role: 'switch', 'aria-checked': on })}
      ringInside={!on}
      style={[styles.tool, isShort && styles.low, look]}
      {...rest}
    >
      {text ? (
        <Text variant="title" weight={dim ? 'regular' : 'medium'} tone={tone} maxScale={1.5}>
          {text}
        </Text>
      ) : (
        <>
          <View style={styles.face}>
            <Icon name={icon} size={20} tone={tone} color={tint} />
            {badge !== undefined && (
              <Text variant="label" tone="primary" maxScale={1.2}>
                {badge}
              </Text>
            )}
          </View>
          <Text variant="tag" tone={tone} center maxScale={1.2} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
});

/** A row of tools. Its `end` lies under the thumb: on the right, or on the left for a left-handed player. One that `isTall` stays so in a short window. */
export function ToolRow({ end, isTall, children }) {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  return (
    <View style={[styles.row, isTall && styles.tall]}>
      {leftHanded && end}
      {children}
      {!leftHanded && end}
    </View>
  );
}

const styles = createStyles({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tall: { minHeight: 50, alignContent: 'stretch' },
  tool: {
    minHeight: 50,
    // A long label widens its key in a browser. A phone shrinks the label instead.
    minWidth: Platform.select({ web: 'auto' }),
    paddingHorizontal: PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  low: { minHeight: 44, paddingVertical: 0 },
  face: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
