import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { announce } from '../../components/announce';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SectionTitle } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toast.js';
import { useSync } from '../../stores/index.js';
import { MAX_TEXT_SCALE, RADIUS, TEXT_STYLES, TOUCH_SIZE, createStyles, scaled, useTheme } from '../../theme/index.js';
import { pageTextScale, typeface } from '../../theme/typeface';

export function EnterCode() {
  const { t } = useTranslation('sync');
  const { colors, dark } = useTheme();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);

  async function join() {
    if (busy) return;
    setBusy(true);
    const answer = await useSync.getState().join(text);
    setBusy(false);
    setProblem(answer.problem);
    if (answer.problem) return announce(t(`problems.${answer.problem}`));
    setText('');
    showToast(t('devices.linked'));
  }

  const look = {
    ...typeface('medium'),
    fontSize: scaled(TEXT_STYLES.heading.size) * Math.min(pageTextScale, MAX_TEXT_SCALE),
    color: colors.text,
    backgroundColor: colors.page,
    borderColor: problem ? colors.error : colors.border,
  };
  return (
    <>
      <SectionTitle>{t('devices.enterTitle')}</SectionTitle>
      <Card style={styles.card}>
        <Text variant="label">{t('devices.codeLabel')}</Text>
        <TextInput
          aria-label={t('devices.codeLabel')}
          aria-invalid={Boolean(problem)}
          value={text}
          onChangeText={setText}
          onSubmitEditing={join}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          keyboardAppearance={dark ? 'dark' : 'light'}
          enterKeyHint="go"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.field, look]}
        />
        {problem && (
          <Text testID="code-problem" variant="caption" tone="error">
            {t(`problems.${problem}`)}
          </Text>
        )}
        <Button label={t('devices.link')} icon="link-variant" busy={busy} onPress={join} />
      </Card>
    </>
  );
}

const styles = createStyles({
  card: { gap: 10 },
  field: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    letterSpacing: 1,
  },
});
