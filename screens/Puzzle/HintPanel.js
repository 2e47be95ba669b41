import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Paragraph } from '../../components/Paragraph.js';
import { ScrollingColumn } from '../../components/ScrollingColumn.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { NOTES } from '../../play/game.js';
import { stopAfter, wordsOf } from '../../play/hints/reading.js';
import { isTrying } from '../../play/trial.js';
import { useSettings } from '../../stores/index.js';
import { RADIUS, TOUCH_SIZE, createStyles, useTheme } from '../../theme/index.js';
import { useMainFocus } from './useMainFocus.js';

// Large text goes to the paragraph, which scrolls, rather than to what is round it.
const MOST_FRAME_SCALE = 1.3;

function Heading({ name, onLearn }) {
  const { t } = useTranslation('puzzle');
  const title = (
    <Text variant="heading" tone={onLearn ? 'primary' : 'error'} maxScale={MOST_FRAME_SCALE} style={styles.shrinks}>
      {name}
    </Text>
  );
  if (!onLearn) return <View style={styles.heading}>{title}</View>;
  return (
    <Touchable
      role="link"
      aria-label={t('hint.learn', { technique: name })}
      ringInside
      onPress={onLearn}
      style={styles.heading}
    >
      {title}
      <Icon name="book-open-variant" size={18} tone="primary" />
    </Touchable>
  );
}

const Action = (props) => <Button maxScale={MOST_FRAME_SCALE} style={styles.button} {...props} />;

function Buttons({ session, reading, applyLabel }) {
  const { t } = useTranslation('puzzle');
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const { hint, page, part } = reading;
  const [previous, next] = [-1, 1].map((steps) => stopAfter(reading, steps));
  const apply = {
    testID: 'apply',
    label: applyLabel ?? t(hint.wrong ? (hint.wrong.layer === NOTES ? 'hint.putBack' : 'hint.remove') : 'hint.apply'),
    onPress: () => session.applyHint(),
  };
  const onward = next && {
    testID: 'hint-next',
    label: t(hint.pages[page].walk && part === undefined ? 'hint.walk' : 'app:common.next'),
    onPress: () => session.turnTo(next),
  };
  // The main button stays the same control from page to page, so that one key steps through the whole hint.
  const main = useMainFocus(session, reading);
  return (
    <View style={[styles.buttons, leftHanded && styles.mirrored]}>
      {previous && (
        <IconButton icon="chevron-left" label={t('hint.previous')} onPress={() => session.turnTo(previous)} />
      )}
      {hint.wrong?.canUndo && !(previous && next) && (
        <Action label={t('hint.undoToBefore')} onPress={() => session.undoWrongMark()} />
      )}
      {onward && <Action {...apply} />}
      <Action ref={main} kind="primary" {...(onward ?? apply)} />
      {next?.page === page && hint.pages[page + 1] && (
        <IconButton
          testID="hint-skip"
          icon="page-last"
          label={t('hint.nextPage')}
          onPress={() => session.turnTo({ page: page + 1 })}
        />
      )}
    </View>
  );
}

/** The open hint: its technique, why the move is forced, where, and what to do with it. */
export function HintPanel({ session, commands, applyLabel, wordsRef }) {
  const { t } = useTranslation('puzzle');
  const { board } = useTheme();
  const reading = useStore(session, (state) => state.reading);
  if (!reading) return null;
  const { hint, page, part } = reading;
  const { name, position, text, where, isClash, others } = wordsOf(t, session.getState().view, reading);
  const tone = hint.wrong && part === undefined ? 'error' : 'hint';
  return (
    <>
      <View style={styles.top}>
        <Heading name={name} onLearn={hint.wrong ? null : () => commands.learn(hint.pages[page].technique)} />
        {position && (
          <Text testID="hint-page" variant="tag" tone="muted" maxScale={MOST_FRAME_SCALE}>
            {position}
          </Text>
        )}
        <IconButton
          icon="close"
          label={t('app:common.close')}
          ringInside
          onPress={session.closeHint}
          style={styles.close}
        />
      </View>
      <ScrollingColumn
        ref={wordsRef}
        as={ScrollView}
        padding={14}
        key={`${page} ${part}`}
        tabIndex={0}
        persistentScrollbar
        style={styles.fill}
        contentContainerStyle={styles.words}
      >
        {isTrying(session.getState().view) && page === 0 && part === undefined && (
          <Text testID="hint-in-try" variant="tag" style={{ color: board.whatIf }}>
            {t('tools:hintInTry')}
          </Text>
        )}
        <Paragraph testID="hint-text">{text}</Paragraph>
        {others && <Text variant="label">{others}</Text>}
        <View style={styles.place}>
          {where && !isClash && (
            <View style={[styles.sample, { borderColor: board[tone], backgroundColor: board[`${tone}Tint`] }]} />
          )}
          <Text testID="hint-place" variant="tag" weight="regular" tone="muted" style={styles.fill}>
            {where}
          </Text>
        </View>
        {hint.groundwork.length > 0 && page === 0 && part === undefined && (
          <Touchable testID="groundwork" ringInside onPress={session.readGroundwork} style={styles.groundwork}>
            <Text variant="tag" tone="primary" style={styles.shrinks}>
              {t('hint.groundwork', { count: hint.groundwork.length })}
            </Text>
            <Icon name="chevron-right" size={16} tone="primary" />
          </Touchable>
        )}
      </ScrollingColumn>
      <Buttons {...{ session, reading, applyLabel }} />
    </>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
  },
  close: { borderWidth: 0, marginRight: -10 },
  words: { gap: 6 },
  place: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // A thumb's room, without taking it from the paragraph.
  groundwork: {
    minHeight: TOUCH_SIZE,
    marginVertical: -13,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
  },
  sample: { width: 16, height: 16, borderWidth: 2, borderRadius: 4, borderStyle: 'dashed' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 2 },
  mirrored: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
