import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Message } from '../components/Message.js';
import { useArrivalGuard } from '../components/TapGuard.js';
import { useTimeUntil } from '../hooks/useTimeUntil.js';
import { useProgress, useToday } from '../stores/index.js';

export function LimitReachedScreen({ navigation }) {
  const { t } = useTranslation();
  const time = useTimeUntil(useToday((today) => today.nextResetAt));
  const extendPlay = useProgress((progress) => progress.extendPlay);
  useArrivalGuard({ unasked: true });

  // While no time is left, going back leads home instead of to the puzzle.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK' || useProgress.getState().playLeftMs !== 0) return;
      event.preventDefault();
      navigation.popToTop();
    });
  }, [navigation]);

  const blocked = useProgress((progress) => progress.playLeftMs === 0);
  const [blockedDate] = useState(() => useToday.getState().localDate);
  // Going back closes the top screen, which is Settings while the limit is being changed there.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || blocked) return;
    // Nobody may be there at midnight, and the puzzle's clock would use up the new day.
    if (useToday.getState().localDate === blockedDate) navigation.goBack();
    else navigation.popToTop();
  }, [isFocused, blocked, blockedDate, navigation]);

  return (
    <Message
      testID="limit-reached"
      icon="timer-sand-complete"
      title={t('limit.title')}
      body={t('limit.body', { time })}
    >
      <Button kind="primary" label={t('limit.leave')} onPress={() => navigation.popToTop()} />
      <Button label={t('limit.extend')} onPress={() => extendPlay()} />
    </Message>
  );
}
