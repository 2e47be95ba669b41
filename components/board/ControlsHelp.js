import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIONS } from '../../play/input/actions.js';
import { styleOf } from '../../play/input/styles/index.js';
import { toolsOf } from '../../play/input/tools.js';
import { typeById } from '../../puzzles/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Card } from '../Card.js';
import { Passage } from '../Passage.js';
import { Text } from '../Text.js';

const LISTED_KEYS = [
  'erase',
  'undo',
  'redo',
  'restart',
  'hint',
  'tools',
  'pause',
  'timer',
  'guide',
  'settings',
  'back',
  'leave',
];

function Part({ title, sentences, children }) {
  return (
    <Card>
      <Passage style={styles.part}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {sentences.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        {children}
      </Passage>
    </Card>
  );
}

function Shortcut({ keyName, meaning }) {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.shortcut}>
      <Text variant="label" center style={[styles.key, { borderColor: colors.border, backgroundColor: colors.raised }]}>
        {keyName}
      </Text>
      <Text style={styles.meaning}>{meaning}</Text>
    </View>
  );
}

function ToolsHelp({ type }) {
  const { t } = useTranslation('tools');
  return (
    <Part title={t('title')} sentences={[t('help.intro'), t('help.keys')]}>
      {[...toolsOf(type, false), ...toolsOf(type, true).slice(-2)].map(({ name, action }) => (
        <Shortcut
          key={name}
          keyName={ACTIONS[action].keys[0]}
          meaning={t('help.tool', { name: t(`names.${name}`), about: t(`about.${name}`) })}
        />
      ))}
    </Part>
  );
}

/** How a type is played by touch, keyboard and controller. `type` is the type's id. */
export function ControlsHelp({ type: id }) {
  const { t } = useTranslation('puzzle', { keyPrefix: 'controls' });
  const type = typeById(id);
  const { style, variant } = type.input;
  const { t: ofTools } = useTranslation('tools');
  const more = variant || styleOf({ type }).selects ? [ofTools(`help.${variant ?? style}`)] : [];
  return (
    <>
      <Part
        title={t('touchTitle')}
        sentences={[...t(`touch.${style}`, { returnObjects: true }), ...more, t('zoom'), t('timer')]}
      />
      <ToolsHelp type={type} />
      <Part title={t('keysTitle')} sentences={[t(`keys.${style}`)]}>
        <Shortcut keyName={t('shortcut.arrows')} meaning={t('shortcut.move')} />
        {LISTED_KEYS.map((action) => (
          <Shortcut key={action} keyName={ACTIONS[action].keys[0]} meaning={t(`shortcut.${action}`)} />
        ))}
      </Part>
      <Part title={t('padTitle')} sentences={styleOf({ type }).selects ? [t('pad'), t('padPicker')] : [t('pad')]} />
    </>
  );
}

const styles = createStyles({
  part: { gap: 8 },
  shortcut: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  key: { minWidth: 32, paddingHorizontal: 8, paddingVertical: 3, borderWidth: 1, borderRadius: 6 },
  meaning: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
