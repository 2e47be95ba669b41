import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { FIRST_FOCUS } from '../../components/focus';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { minutesText } from '../../hooks/useTimeUntil.js';
import { createStyles } from '../../theme/index.js';
import { timeLeftText } from './clock.js';
import { useMainFocus } from './useMainFocus.js';

const STEP_MIN = 5;
const PRESETS_MIN = [5, 15, 30, 60, 120];
const [SHORTEST_MIN, USUAL_MIN] = PRESETS_MIN;
const LONGEST_MIN = Math.max(...PRESETS_MIN);

function MainButton({ session, ...rest }) {
  const ref = useMainFocus(session);
  return <Button ref={ref} {...FIRST_FOCUS} kind="primary" {...rest} />;
}

function Titles({ title, body }) {
  return (
    <>
      <Text role="heading" variant="title" center>
        {title}
      </Text>
      <Text tone="muted" center>
        {body}
      </Text>
    </>
  );
}

function Running({ session }) {
  const { t } = useTranslation('puzzle');
  const left = useStore(session, timeLeftText);
  if (!left) return null;
  return (
    <View testID="running-timer" style={styles.row}>
      <Text variant="heading" tone="primary" tabular style={styles.fill}>
        {t('timer.left', { left })}
      </Text>
      <Button label={t('timer.off')} onPress={() => session.setTimer(null)} />
    </View>
  );
}

function Setting({ session, onCancel }) {
  const { t } = useTranslation('puzzle');
  const [minutes, setMinutes] = useState(USUAL_MIN);
  const step = (by) => setMinutes(Math.min(Math.max(minutes + by, SHORTEST_MIN), LONGEST_MIN));
  return (
    <>
      <Titles title={t('timer.title')} body={t('timer.body')} />
      <Running session={session} />
      <View style={styles.row}>
        <IconButton icon="minus" label={t('timer.less')} onPress={() => step(-STEP_MIN)} />
        <Text variant="title" center aria-live="polite" style={styles.fill}>
          {minutesText(t, minutes)}
        </Text>
        <IconButton icon="plus" label={t('timer.more')} onPress={() => step(STEP_MIN)} />
      </View>
      <SegmentedButtons
        label={t('timer.title')}
        options={PRESETS_MIN.map((value) => ({ value, label: minutesText(t, value) }))}
        value={minutes}
        onChange={setMinutes}
      />
      <ButtonRow>
        <Button label={t('app:common.cancel')} onPress={onCancel} />
        <MainButton session={session} label={t('timer.set')} onPress={() => session.setTimer(minutes)} />
      </ButtonRow>
    </>
  );
}

function TimeUp({ session, commands }) {
  const { t } = useTranslation('puzzle');
  return (
    <>
      <Titles title={t('timer.upTitle')} body={t('timer.upBody')} />
      <ButtonRow>
        <Button label={t('timer.leave')} onPress={commands.leave} />
        <MainButton session={session} label={t('timer.continue')} onPress={session.continueAfterTimer} />
      </ButtonRow>
    </>
  );
}

/** Sets the timer, or says that it has run out. It is one Sheet, since iOS may show neither of two modals that swap. */
export function TimerSheet({ session, commands }) {
  const { t } = useTranslation('puzzle');
  const isUp = useStore(session, ({ sheet }) => sheet === 'timeUp');
  const close = isUp ? session.continueAfterTimer : () => session.showSheet(null);
  return (
    <Sheet label={t(isUp ? 'timer.upTitle' : 'timer.title')} onClose={close} unasked={isUp} insistent={isUp}>
      {isUp ? <TimeUp session={session} commands={commands} /> : <Setting session={session} onCancel={close} />}
    </Sheet>
  );
}

const styles = createStyles({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
});
