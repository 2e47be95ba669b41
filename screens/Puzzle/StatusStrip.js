import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { guardLastTap } from '../../components/TapGuard.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { clockText } from '../../play/dates.js';
import { hasSeveral } from '../../play/input/styles/pad.js';
import { isTrying } from '../../play/trial.js';
import { useSettings } from '../../stores/index.js';
import { RADIUS, TEXT_STYLES, TOUCH_SIZE, createStyles, scaled } from '../../theme/index.js';
import { timeLeftText } from './clock.js';
import { digitSentence, mistakeSentence, tipSentence, toolInHandSentence } from './commentary.js';

const MESSAGE_LINES = 3;
const MOST_TEXT_SCALE = 1.4;
const LARGE_BOARD_CELLS = 14 * 14;

function Clock({ session, onSetTimer }) {
  const { t } = useTranslation('puzzle');
  const isShown = useSettings((settings) => settings.showClock);
  const [time, left] = useStore(
    session,
    useShallow((state) => [isShown && clockText(state.clockMs), timeLeftText(state)]),
  );
  return (
    <Touchable
      testID="clock"
      aria-label={t(`clock.${isShown ? 'label' : 'hidden'}${left ? 'WithTimer' : ''}`, { time, left })}
      ringInside
      onPress={onSetTimer}
      onLongPress={onSetTimer}
      style={[styles.button, styles.clock]}
    >
      {isShown ? (
        <Text variant="heading" tabular maxScale={MOST_TEXT_SCALE}>
          {time}
        </Text>
      ) : (
        <Icon name="timer-outline" tone="muted" />
      )}
      {left && (
        <View style={styles.timer}>
          <Icon name="timer-sand" size={12} tone="primary" />
          <Text variant="tag" tone="primary" tabular maxScale={MOST_TEXT_SCALE}>
            {left}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function statusKey({ result, paused, reading, tip, hand, keyed, view }) {
  if (result || paused) return result ? 'solved' : 'paused';
  if (hand.pen || hand.anchor !== null) return hand.pen ? 'pen' : 'anchor';
  if (tip && !reading) return 'tip';
  return keyed ? 'keys' : view.type.input.style;
}

/** Until its first move, a large board says how to zoom. */
const suggestsZoom = ({ game: { puzzle, undoStack }, keyed }) =>
  !keyed && undoStack.length === 0 && puzzle.width * puzzle.height >= LARGE_BOARD_CELLS;

/** What a tool, a held digit, a selection or a try has the board do, if any. */
function toolSentence(t, { hand, keyed, view, reading }) {
  if (reading) return null;
  if (hand.tool) return toolInHandSentence(t, { hand, keyed });
  if (hand.digit !== null || hand.isDigitFirst) return digitSentence(t, hand);
  if (hasSeveral(hand)) return t('tools:status.several');
  return isTrying(view) ? t('tools:status.trying') : null;
}

/** A nudge takes the place of a calm flag, and not of a mistake. */
function flagsToName({ draft, mistakes, paused, reading, tip }) {
  const flags = draft?.mistakes ?? mistakes;
  return flags.length === 0 || paused || reading || (tip && flags[0].isCalm) ? null : flags;
}

const Line = (props) => (
  <Text
    testID="status"
    variant="tag"
    center
    numberOfLines={MESSAGE_LINES}
    adjustsFontSizeToFit
    maxScale={MOST_TEXT_SCALE}
    {...props}
  />
);

/** The nudge's message. A tap names the technique to look for, and the next opens its lesson. */
function Tip({ session, commands }) {
  const { t } = useTranslation('puzzle');
  const [tip, nudge] = useStore(
    session,
    useShallow((state) => [state.tip, state.nudge]),
  );
  if (!tip) return null;
  function name() {
    session.nameTip();
    guardLastTap();
  }
  return (
    <Touchable
      testID="tip"
      role={tip.isNamed ? 'link' : 'button'}
      ringInside
      onPress={tip.isNamed ? () => commands.learn(tip.step.technique) : name}
      style={[styles.button, styles.message]}
    >
      <Line weight="medium" tone="primary">
        {tipSentence(t, { view: session.getState().view, tip, nudge })}
      </Line>
    </Touchable>
  );
}

/** See `Notice` in Notice.js. */
const NoticeLine = ({ notice: { testID, text, link, onPress } }) => (
  <Touchable testID={testID} role="link" ringInside onPress={onPress} style={[styles.button, styles.message]}>
    <Line weight="regular" tone="muted">
      {text && `${text} `}
      <Text variant="tag" tone="primary" maxScale={MOST_TEXT_SCALE}>
        {link}
      </Text>
    </Line>
  </Touchable>
);

function Message({ session, commands, notice }) {
  const { t } = useTranslation('puzzle');
  const key = useStore(session, statusKey);
  const mistakes = useStore(session, flagsToName);
  const ofTool = useStore(session, (state) => toolSentence(t, state));
  const isLarge = useStore(session, suggestsZoom);
  if (key === 'tip' && !mistakes) return <Tip session={session} commands={commands} />;
  const isReminder = key === 'keys' || key === session.getState().view.type.input.style;
  if (ofTool && isReminder && !mistakes)
    return (
      <Line weight="medium" tone="primary" style={styles.message}>
        {ofTool}
      </Line>
    );
  if (notice && isReminder && !mistakes) return <NoticeLine notice={notice} />;
  const sentence = t(isReminder && isLarge ? 'controls.zoom' : `status.${key}`);
  const tone = mistakes?.[0].isCalm ? 'text' : 'error';
  return (
    <Line weight={mistakes ? 'medium' : 'regular'} tone={mistakes ? tone : 'muted'} style={styles.message}>
      {mistakes ? mistakeSentence(t, session.getState(), mistakes) : sentence}
    </Line>
  );
}

function PauseButton({ session, onPress }) {
  const { t } = useTranslation('puzzle');
  const [paused, isSolved] = useStore(
    session,
    useShallow((state) => [state.paused, state.result !== null]),
  );
  return (
    <Touchable
      aria-label={t(paused ? 'tools.resume' : 'tools.pause')}
      disabled={isSolved}
      ringInside
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={paused ? 'play' : 'pause'} />
    </Touchable>
  );
}

/** The clock, a line on the controls or on what is flagged, and Pause. Its height is fixed, so the board never shifts. */
export function StatusStrip({ session, commands, notice }) {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const height = MESSAGE_LINES * scaled(TEXT_STYLES.tag.line) * Math.min(useTextScale(), MOST_TEXT_SCALE) + scaled(6);
  return (
    <Card style={[styles.strip, { height }, leftHanded && styles.mirrored]}>
      <Clock session={session} onSetTimer={commands.timer} />
      <Message session={session} commands={commands} notice={notice} />
      <PauseButton session={session} onPress={commands.pause} />
    </Card>
  );
}

const styles = createStyles({
  strip: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  mirrored: { flexDirection: 'row-reverse' },
  button: {
    alignSelf: 'stretch',
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  clock: { minWidth: 62, paddingHorizontal: 6 },
  timer: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
