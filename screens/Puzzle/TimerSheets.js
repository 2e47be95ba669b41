import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { FIRST_FOCUS } from '../../components/focus';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { minutesText } from '../../hooks/useTimeUntil.js';
import { createStyles } from '../../theme/index.js';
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

export function TimerSheet({ session }) {
  const { t } = useTranslation('puzzle');
  const [minutes, setMinutes] = useState(USUAL_MIN);
  const isSet = session.getState().game.timerLimitMs !== null;
  const close = () => session.showSheet(null);
  const step = (by) => setMinutes(Math.min(Math.max(minutes + by, SHORTEST_MIN), LONGEST_MIN));
  return (
    <Sheet label={t('timer.title')} onClose={close}>
      <Titles title={t('timer.title')} body={t('timer.body')} />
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
        <Button
          label={t(isSet ? 'timer.off' : 'app:common.cancel')}
          onPress={isSet ? () => session.setTimer(null) : close}
        />
        <MainButton session={session} label={t('timer.set')} onPress={() => session.setTimer(minutes)} />
      </ButtonRow>
    </Sheet>
  );
}

export function TimeUpSheet({ session, commands }) {
  const { t } = useTranslation('puzzle');
  function leave() {
    session.setTimer(null);
    commands.leave();
  }
  return (
    <Sheet label={t('timer.upTitle')} onClose={session.continueAfterTimer}>
      <Titles title={t('timer.upTitle')} body={t('timer.upBody')} />
      <ButtonRow>
        <Button label={t('timer.leave')} onPress={leave} />
        <MainButton session={session} label={t('timer.continue')} onPress={session.continueAfterTimer} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = createStyles({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
});
