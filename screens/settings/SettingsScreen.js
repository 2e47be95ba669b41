import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { LinkRow, Row, SwitchRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section, SectionTitle } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { usePurchases } from '../usePurchases.js';
import { minutesText } from '../../hooks/useTimeUntil.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { COLOR_BLIND_MODES, DAILY_LIMITS } from '../../play/settings.js';
import { cue } from '../../services/feedback.js';
import { useSettings } from '../../stores/index.js';
import { useTheme } from '../../theme/index.js';
import { ChoiceRow } from './ChoiceRow.js';
import { StepperRow } from './StepperRow.js';
import { ThemePicker } from './ThemePicker.js';

const FIRST_LIMIT_MIN = 30;

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { update, ...settings } = useSettings();
  const { busy, restore } = usePurchases();

  const bound = (name) => ({
    label: t(`settings.${name}`),
    value: settings[name],
    onChange: (value) => update({ [name]: value }),
  });

  function setVolume(percent) {
    update({ volume: percent / 100 });
    cue('hint');
  }

  const languages = [
    { value: null, label: t('settings.deviceLanguage') },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];
  const palettes = COLOR_BLIND_MODES.map((value) => ({
    value,
    label: t(`palettes.${value}.name`),
    detail: t(`palettes.${value}.about`),
  }));

  return (
    <Screen testID="settings" title={t('settings.title')}>
      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <ThemePicker />
      <Section>
        <ChoiceRow icon="eye-outline" options={palettes} {...bound('colorBlindMode')} />
        <ChoiceRow icon="translate" options={languages} {...bound('language')} />
      </Section>

      <Section title={t('settings.playing')}>
        <LinkRow icon="book-open-variant" label={t('guide.title')} onPress={() => navigation.navigate('Guide')} />
        <SwitchRow icon="alert-circle-outline" detail={t('settings.showMistakesAbout')} {...bound('showMistakes')} />
        <SwitchRow icon="clock-outline" detail={t('settings.showClockAbout')} {...bound('showClock')} />
        <SwitchRow icon="shimmer" detail={t('settings.nudgesAbout')} {...bound('nudges')} />
        <SwitchRow icon="hand-back-left-outline" {...bound('leftHanded')} />
        <SwitchRow
          icon="timer-sand"
          label={t('settings.dailyLimit')}
          detail={t('settings.dailyLimitAbout')}
          value={settings.dailyLimitMin !== null}
          onChange={(on) => update({ dailyLimitMin: on ? FIRST_LIMIT_MIN : null })}
        />
        {settings.dailyLimitMin !== null && (
          <StepperRow
            icon="clock-outline"
            {...DAILY_LIMITS}
            describe={(minutes) => minutesText(t, minutes)}
            lessLabel={t('settings.lessTime')}
            moreLabel={t('settings.moreTime')}
            {...bound('dailyLimitMin')}
          />
        )}
      </Section>

      <Section title={t('settings.feedback')}>
        <SwitchRow icon="music-note-outline" {...bound('sounds')} />
        {settings.sounds && (
          <StepperRow
            icon="volume-medium"
            label={t('settings.volume')}
            value={Math.round(settings.volume * 100)}
            min={0}
            max={100}
            step={10}
            describe={(percent) => t('settings.percent', { percent })}
            lessLabel={t('settings.quieter')}
            moreLabel={t('settings.louder')}
            onChange={setVolume}
          />
        )}
        {!Platform.isTV && <SwitchRow icon="vibrate" {...bound('haptics')} />}
      </Section>

      <Section title={t('settings.online')}>
        <LinkRow icon="cellphone-link" label={t('sync:devices.title')} onPress={() => navigation.navigate('Devices')} />
        <LinkRow
          icon="trophy-outline"
          label={t('sync:gameCenter.title')}
          onPress={() => navigation.navigate('GameCenter')}
        />
      </Section>

      <Section title={t('settings.purchases')}>
        <LinkRow icon="storefront-outline" label={t('store.title')} onPress={() => navigation.navigate('Store')} />
        <Row icon="restore" label={t('store.restore')} aria-busy={busy === 'restore'} onPress={restore}>
          {busy === 'restore' && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        </Row>
      </Section>

      <Text variant="caption" tone="muted" center>
        {t('settings.promise')}
      </Text>
    </Screen>
  );
}
