import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Column, Page } from '../../components/Screen.js';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { Text } from '../../components/Text.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { useProgress } from '../../stores/index.js';
import { PAGE_PADDING, createStyles, scaled } from '../../theme/index.js';
import { DailyTab } from './DailyTab.js';
import { FreePlayActions, FreePlayTab, useFreePlayChoice } from './FreePlayTab.js';
import { LaddersTab } from './LaddersTab.js';

const TABS = ['daily', 'ladders', 'free'];
const STREAK_WIDTH = 160;

function Streak() {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const { current, best } = useProgress((progress) => progress.streak);
  return (
    <View testID="streak" style={[styles.streak, { flexBasis: scaled(STREAK_WIDTH) * textScale }]}>
      <Icon name="fire" size={26} tone={current > 0 ? 'primary' : 'muted'} />
      <View style={styles.shrink}>
        <Text variant="label">{current > 0 ? t('home.streak', { count: current }) : t('home.noStreak')}</Text>
        <Text variant="caption" tone="muted">
          {best > 0 ? t('home.bestStreak', { count: best }) : t('home.startStreak')}
        </Text>
      </View>
    </View>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const [choice, setChoice] = useFreePlayChoice();
  const hints = t('home.hints', { count: useProgress((progress) => progress.wallet.total) });

  return (
    <Page testID="home">
      <ScrollView>
        <Column style={styles.column}>
          <View style={styles.line}>
            <Text role="heading" variant="display" maxScale={1.25} style={styles.title}>
              {t('title')}
            </Text>
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
          <View style={[styles.line, styles.wrap]}>
            <Streak />
            <Button
              testID="hint-balance"
              icon="lightbulb-on-outline"
              label={hints}
              accessibilityHint={t('home.opensStore')}
              onPress={() => navigation.navigate('Store')}
            />
          </View>
          <SegmentedButtons
            tabs
            label={t('home.modes')}
            options={TABS.map((value) => ({ value, label: t(`home.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'daily' && <DailyTab />}
          {tab === 'ladders' && <LaddersTab />}
          {tab === 'free' && <FreePlayTab choice={choice} onChange={setChoice} />}
        </Column>
      </ScrollView>
      {tab === 'free' && <FreePlayActions choice={choice} onChange={setChoice} />}
    </Page>
  );
}

const styles = createStyles({
  column: { gap: 10, paddingTop: 14, paddingBottom: PAGE_PADDING },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  title: { flex: 1 },
  streak: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
