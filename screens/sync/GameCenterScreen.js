import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Icon } from '../../components/Icon.js';
import { Row, SwitchRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { Text } from '../../components/Text.js';
import { ACHIEVEMENTS, earnedAchievements } from '../../play/achievements.js';
import { gameCenter, useProgress, useSettings } from '../../stores/index.js';
import { Leaderboards } from './Leaderboards.js';

function Achievements() {
  const { t } = useTranslation('sync');
  const earned = earnedAchievements(useProgress());
  return (
    <Section>
      {ACHIEVEMENTS.map((id) => (
        <Row
          key={id}
          testID={`achievement-${id}`}
          label={t(`achievements.${id}.name`)}
          detail={t(`achievements.${id}.about`)}
        >
          {earned.includes(id) && (
            <Text variant="tag" tone="success" maxScale={1.4}>
              {t('gameCenter.earned')}
            </Text>
          )}
          <Icon
            name={earned.includes(id) ? 'trophy' : 'trophy-outline'}
            tone={earned.includes(id) ? 'success' : 'muted'}
          />
        </Row>
      ))}
    </Section>
  );
}

export function GameCenterScreen() {
  const { t } = useTranslation('sync');
  const on = useSettings((settings) => settings.gameCenter);
  const update = useSettings((settings) => settings.update);
  const [tab, setTab] = useState('leaderboards');
  const tabs = ['leaderboards', 'achievements'].map((value) => ({ value, label: t(`gameCenter.${value}`) }));
  return (
    <Screen testID="game-center" title={t('gameCenter.title')}>
      <Section>
        <SwitchRow
          label={t('gameCenter.toggle')}
          detail={t('gameCenter.about')}
          value={on}
          onChange={(value) => update({ gameCenter: value })}
          {...FIRST_FOCUS}
        />
      </Section>
      {on && (
        <>
          {gameCenter.hasOverlay && <Button label={t('gameCenter.overlay')} onPress={() => gameCenter.openOverlay()} />}
          <SegmentedButtons tabs label={t('gameCenter.title')} options={tabs} value={tab} onChange={setTab} />
          {tab === 'leaderboards' ? <Leaderboards /> : <Achievements />}
        </>
      )}
    </Screen>
  );
}
