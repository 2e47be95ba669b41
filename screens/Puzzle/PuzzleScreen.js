import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { cameByKeys } from '../../components/focus/cameByKeys.js';
import { Header } from '../../components/Header.js';
import { Message } from '../../components/Message.js';
import { Page } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { restartIfOutdated } from '../../services/updates';
import { useProgress } from '../../stores/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { GUTTER } from './Layout.js';
import { Making } from './Making.js';
import { SOURCES } from './opening.js';
import { OtherDevice } from './OtherDevice.js';
import { Play } from './Play.js';
import { createSession } from './session.js';

// A puzzle that opens faster than this shows no spinner.
const PATIENCE_MS = 250;

function Waiting({ type, children }) {
  const { t } = useTranslation('puzzle');
  const { colors } = useTheme();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Page>
      {isSlow && (
        <>
          <Header title={t(`${type}:name`)} style={styles.header} />
          <View style={styles.middle}>
            <ActivityIndicator size="large" color={colors.primary} aria-label={t('app:common.loading')} />
            <Text tone="muted">{t('opening.making')}</Text>
            {children}
          </View>
        </>
      )}
    </Page>
  );
}

function Failed({ onRetry, onBack }) {
  const { t } = useTranslation('puzzle');
  return (
    <Message icon="puzzle-remove-outline" title={t('opening.failed')} body={t('opening.failedBody')}>
      <Button kind="primary" label={t('app:common.retry')} onPress={onRetry} />
      <Button label={t('app:common.back')} onPress={onBack} />
    </Message>
  );
}

function Visit({ params, navigation }) {
  const source = SOURCES[params.source];
  const { type } = source.plan(params);
  const isFocused = useIsFocused();
  const isNewcomer = useProgress(({ tutorialsSeen }) => !tutorialsSeen[type]);
  const isOutOfTime = useProgress(({ playLeftMs }) => playLeftMs === 0);
  const [{ session, failed }, setOutcome] = useState({});
  const mayOpen = !session && !failed && !isNewcomer && !isOutOfTime;

  useEffect(() => {
    if (!isFocused) return;
    // The last second may run out on the winning move, and the result is still the player's to see.
    if (isOutOfTime && !session?.getState().result) navigation.navigate('LimitReached');
    else if (isNewcomer) navigation.replace('Tutorial', { type, then: params });
  }, [isFocused, isOutOfTime, isNewcomer, session, navigation, type, params]);

  useEffect(() => {
    if (!mayOpen) return undefined;
    let isWanted = true;
    source
      .open(params, () => isWanted)
      .then((game) => isWanted && setOutcome({ session: createSession(game, cameByKeys()) }))
      .catch(() => isWanted && setOutcome({ failed: true }));
    return () => (isWanted = false);
  }, [mayOpen, source, params]);

  if (failed)
    return <Failed onRetry={() => restartIfOutdated().then(() => setOutcome({}))} onBack={() => navigation.goBack()} />;
  if (!session) return <Waiting type={type}>{params.source === 'free' && <Making choice={params} />}</Waiting>;
  return (
    <OtherDevice session={session} onLeave={() => navigation.goBack()}>
      <Play session={session} params={params} />
    </OtherDevice>
  );
}

/** See `Params` in opening.js. */
export const PuzzleScreen = ({ route: { params }, navigation }) => (
  <Visit key={JSON.stringify(params)} params={params} navigation={navigation} />
);

const styles = createStyles({
  header: { paddingHorizontal: GUTTER },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
