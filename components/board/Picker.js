import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { digitOf } from '../../play/input/actions.js';
import { PICKER_COLUMNS } from '../../play/input/hand.js';
import { styleOf } from '../../play/input/styles/index.js';
import { RADIUS, TOUCH_SIZE, createStyles, scaled, useTheme } from '../../theme/index.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { takeFocus } from './takeFocus.js';

const PADDING = 4;
const EDGE = scaled(PADDING) + scaled(1);

/** How the keys that are not digits look, on the picker and on the pad. */
export const KEY_FACES = {
  erase: { icon: 'eraser', label: 'palette.erase' },
  tool: { icon: 'pencil-outline', label: 'palette.notes' },
  several: { icon: 'select-drag', label: 'palette.several' },
  other: { text: '+10', label: 'palette.addTen' },
};

function faceOf(t, hand, { action, side, label }) {
  if (side) return { icon: `arrow-${side}`, label: t(label) };
  if (digitOf(action) !== null) return { text: digitOf(action), label: String(digitOf(action)) };
  const face = { ...KEY_FACES[action], label: t(KEY_FACES[action].label) };
  return action === 'tool' ? { ...face, icon: hand.other ? 'pencil' : face.icon, on: hand.other } : face;
}

function Key({ face: { icon, text, label, on }, focused, small, onPress }) {
  const { colors } = useTheme();
  const ref = useRef(null);
  // A TV's own focus stays on the grid, which hears the remote.
  useEffect(() => {
    if (focused && !Platform.isTV) takeFocus(ref.current);
  }, [focused]);
  const tone = focused ? 'onPrimary' : 'text';
  const backgroundColor = focused ? colors.primary : on ? colors.primaryTint : undefined;
  return (
    <Touchable
      ref={ref}
      {...(on !== undefined && { role: 'switch', 'aria-checked': on })}
      aria-label={label}
      focusable={!Platform.isTV}
      ringInside
      onPress={onPress}
      style={[styles.key, { backgroundColor }]}
    >
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text variant={small ? 'caption' : 'title'} tone={tone} maxScale={1}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

/** Below the cell or above it, or else to its roomier side, and always within the frame. */
function cornerBeside(box, { width, height }, frame) {
  const within = (start, room) => Math.max(0, Math.min(start, room));
  const middle = box.left + box.width / 2;
  const top = [box.top + box.height, box.top - height].find((each) => each >= 0 && each + height <= frame.height);
  const aside = middle < frame.width / 2 ? box.left + box.width : box.left - width;
  return {
    left: within(top === undefined ? aside : middle - width / 2, frame.width - width),
    top: within(top ?? box.top, frame.height - height),
  };
}

/** The keys for one cell, shown beside it. `box` is the cell in the window, whose size is `frame`. */
export function Picker({ view, hand, box, frame, onChoose }) {
  const { t } = useTranslation('puzzle');
  const { colors } = useTheme();
  const choices = styleOf(view, hand).choices(view, hand.picker.cell);
  const width = PICKER_COLUMNS * scaled(TOUCH_SIZE) + 2 * EDGE;
  const height = Math.ceil(choices.length / PICKER_COLUMNS) * scaled(TOUCH_SIZE) + 2 * EDGE;
  const place = { width, ...cornerBeside(box, { width, height }, frame) };
  return (
    <View
      testID="picker"
      role="group"
      aria-label={t('palette.picker')}
      style={[styles.picker, place, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {choices.map((choice, index) => (
        <Key
          key={choice.action ?? choice.side}
          face={faceOf(t, hand, choice)}
          small={hand.other}
          focused={index === hand.picker.index}
          onPress={() => onChoose(index)}
        />
      ))}
    </View>
  );
}

const styles = createStyles({
  picker: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: PADDING,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  key: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - 2,
  },
});
