import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Column, Page } from '../../components/Screen.js';
import { ScrollingColumn } from '../../components/ScrollingColumn.js';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { Text } from '../../components/Text.js';
import { useColumnWidth } from '../../hooks/useColumnWidth.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { useProgress } from '../../stores/index.js';
import { PAGE_PADDING, createStyles, scaled } from '../../theme/index.js';
import { DailyTab } from './DailyTab.js';
import { FreePlayActions } from './FreePlayActions.js';
import { FreePlayTab, useFreePlayChoice } from './FreePlayTab.js';
import { LaddersTab } from './LaddersTab.js';

const TABS = ['daily', 'ladders', 'free'];
const STREAK_NOTES = { day: 'home.todayOpen', set: 'home.setOpen' };
const STREAK_WIDTH = 160;
const STANDING_WIDTH = 330;

function Streak() {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const { current, best, due } = useProgress((progress) => progress.streak);
  const isRunning = current > 0;
  const isSafe = isRunning && !due;
  const notes = [
    isRunning && t(STREAK_NOTES[due] ?? 'home.streakSafe'),
    best > current && t('home.bestStreak', { count: best }),
    best === 0 && t('home.startStreak'),
  ];
  return (
    <View testID="streak" style={[styles.streak, { flexBasis: scaled(STREAK_WIDTH) * textScale }]}>
      <Icon name="fire" size={26} tone={isSafe ? 'primary' : 'muted'} />
      <View style={styles.shrink}>
        <Text variant="label">
          {isRunning ? t('home.streak', { count: current }) : t(best > 0 ? 'home.streakEnded' : 'home.noStreak')}
        </Text>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" tone="muted">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The title, the streak, the hints and Settings: on two lines, or on one where `isWide` and the text leaves room. */
function Masthead({ navigation, isWide }) {
  const { t } = useTranslation();
  const hints = t('home.hints', { count: useProgress((progress) => progress.wallet.total) });
  const textScale = useTextScale();
  const isOneLine = useColumnWidth(isWide) >= 2 * scaled(STANDING_WIDTH) * textScale;
  const standing = (
    <View style={[styles.line, styles.wrap, isOneLine && { width: scaled(STANDING_WIDTH) * textScale }]}>
      <Streak />
      <Button
        testID="hint-balance"
        icon="lightbulb-on-outline"
        label={hints}
        accessibilityHint={t('home.opensStore')}
        onPress={() => navigation.navigate('Store')}
      />
    </View>
  );
  return (
    <>
      <View style={styles.line}>
        <Text role="heading" variant="display" style={styles.fill}>
          {t('title')}
        </Text>
        {isOneLine && standing}
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </View>
      {!isOneLine && standing}
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const [choice, setChoice] = useFreePlayChoice();
  const { isWide } = useRoom();

  return (
    <Page testID="home">
      {/* Only Free Play has a footer, which makes the page look as if it ended there. */}
      <ScrollingColumn overFooter padding={tab === 'free' ? PAGE_PADDING : Infinity}>
        <Column wide={isWide} style={styles.column}>
          <Masthead navigation={navigation} isWide={isWide} />
          <SegmentedButtons
            tabs
            label={t('home.modes')}
            options={TABS.map((value) => ({ value, label: t(`home.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'daily' && <DailyTab />}
          {tab === 'ladders' && <LaddersTab />}
          {tab === 'free' && <FreePlayTab wide={isWide} choice={choice} onChange={setChoice} />}
        </Column>
      </ScrollingColumn>
      {tab === 'free' && <FreePlayActions wide={isWide} choice={choice} onChange={setChoice} />}
    </Page>
  );
}

const styles = createStyles({
  column: { gap: 10, paddingTop: 14, paddingBottom: PAGE_PADDING },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  streak: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
