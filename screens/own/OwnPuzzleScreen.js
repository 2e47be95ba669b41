import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { announce } from '../../components/announce';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { readPuzzle } from '../../play/import/reader.js';
import { useOwnDraft } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';
import { OpenGames } from './OpenGames.js';
import { useCheck } from './useCheck.js';

// Several times the largest puzzle's JSON, and small enough to be saved as one record.
const LONGEST_TEXT = 200_000;

function PastedPuzzle({ navigation }) {
  const { t } = useTranslation('import');
  const { text, change } = useOwnDraft();
  const { isChecking, problem, check, stop } = useCheck((params) => {
    change({ text: '' });
    navigation.navigate('Puzzle', params);
  });
  useEffect(() => void (problem && announce(problem)), [problem]);

  function write(next) {
    stop();
    change({ text: next });
  }
  function play() {
    Keyboard.dismiss();
    check(() => readPuzzle(text));
  }
  return (
    <Card style={styles.card}>
      <TextField
        label={t('own.paste')}
        problem={problem}
        problemID="own-problem"
        value={text}
        onChangeText={write}
        multiline
        maxLength={LONGEST_TEXT}
        autoCapitalize="none"
        style={styles.field}
      />
      {!problem && (
        <Text variant="caption" tone="muted">
          {t('own.forms')}
        </Text>
      )}
      <ButtonRow>
        {isChecking ? (
          <Button label={t('app:common.cancel')} onPress={stop} />
        ) : (
          <Button label={t('own.clear')} disabled={text === ''} onPress={() => write('')} />
        )}
        <Button kind="primary" label={t(isChecking ? 'own.checking' : 'own.play')} busy={isChecking} onPress={play} />
      </ButtonRow>
    </Card>
  );
}

export function OwnPuzzleScreen({ navigation }) {
  const { t } = useTranslation('import');
  const isLoaded = useOwnDraft((draft) => draft.isLoaded);
  const hasDigits = useOwnDraft(({ digits }) => digits.some(Boolean));
  useEffect(() => void useOwnDraft.getState().load(), []);
  return (
    <Screen testID="own" title={t('own.title')}>
      {isLoaded && (
        <>
          <PastedPuzzle navigation={navigation} />
          <Section>
            <LinkRow
              icon="dialpad"
              label={t('typing.title')}
              detail={t(hasDigits ? 'typing.resume' : 'typing.about')}
              onPress={() => navigation.navigate('TypeSudoku')}
            />
          </Section>
          <OpenGames />
          <Text variant="caption" tone="muted" center>
            {t('own.unranked')}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = createStyles({
  card: { gap: 10 },
  field: { height: 120, paddingVertical: 8, textAlignVertical: 'top' },
});
