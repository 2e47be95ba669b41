import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../components/announce';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SectionTitle } from '../../components/Section.js';
import { TextField } from '../../components/TextField.js';
import { showToast } from '../../components/Toast.js';
import { useSync } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';

export function EnterCode() {
  const { t } = useTranslation('sync');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const [hasLinked, setHasLinked] = useState(false);

  async function join() {
    if (busy || (hasLinked && text === '')) return;
    setBusy(true);
    const answer = await useSync.getState().join(text);
    setBusy(false);
    setProblem(answer.problem);
    if (answer.problem) return announce(t(`problems.${answer.problem}`));
    setText('');
    setHasLinked(true);
    showToast(t('devices.linked'));
  }

  return (
    <>
      <SectionTitle>{t('devices.enterTitle')}</SectionTitle>
      <Card style={styles.card}>
        <TextField
          label={t('devices.codeLabel')}
          problem={problem && t(`problems.${problem}`)}
          problemID="code-problem"
          variant="heading"
          weight="medium"
          value={text}
          onChangeText={setText}
          onSubmitEditing={join}
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          enterKeyHint="go"
          style={styles.field}
        />
        <Button label={t('devices.link')} icon="link-variant" busy={busy} onPress={join} />
      </Card>
    </>
  );
}

const styles = createStyles({
  card: { gap: 10 },
  field: { letterSpacing: 1 },
});
