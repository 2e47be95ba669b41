import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoardPicture } from '../../components/board/BoardPicture.js';
import { ControlsHelp } from '../../components/board/ControlsHelp.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Sentences } from '../../components/Passage.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section, SectionTitle } from '../../components/Section.js';
import { SegmentedButtons } from '../../components/SegmentedButtons.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { useColumnWidth } from '../../hooks/useColumnWidth.js';
import { tutorialOf } from '../../play/lessons.js';
import { techniquesOf } from '../../play/practice/positions.js';
import { useProgress } from '../../stores/index.js';
import { createStyles, scaled } from '../../theme/index.js';

const TABS = ['rules', 'techniques', 'controls'];
const ARROW_ROOM = 32;

function Rules({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { puzzle, solved } = useMemo(() => tutorialOf(type), [type]);
  const room = { width: (useColumnWidth() - scaled(ARROW_ROOM)) / 2, largestCell: scaled(44) };
  return (
    <>
      <View accessible role="img" aria-label={t('guide.beforeAndAfter')} style={styles.pictures}>
        <BoardPicture puzzle={puzzle} {...room} />
        <Icon name="arrow-right" tone="muted" />
        <BoardPicture puzzle={puzzle} cells={solved} {...room} />
      </View>
      <Sentences numbered items={t(`${type}:rules`, { returnObjects: true })} />
      <SectionTitle>{t('guide.tips')}</SectionTitle>
      <Sentences items={t(`${type}:tips`, { returnObjects: true })} />
      <Button
        icon="play-circle-outline"
        label={t('practice:tutorial.try')}
        onPress={() => navigation.navigate('Tutorial', { type })}
      />
    </>
  );
}

function Techniques({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFound = useProgress((progress) => progress.hasFound);
  const groups = DIFFICULTIES.map((difficulty, index) => ({
    difficulty,
    ids: techniquesOf(type).flatMap(({ id, tier }) => (tier === index + 1 ? [id] : [])),
  }));
  return groups
    .filter(({ ids }) => ids.length > 0)
    .map(({ difficulty, ids }) => (
      <Section key={difficulty} title={t(`difficulty.${difficulty}`)}>
        {ids.map((technique) => (
          <Row
            key={technique}
            testID="technique-row"
            label={t(`${type}:techniques.${technique}.name`)}
            detail={t(`${type}:techniques.${technique}.about`)}
            onPress={() => navigation.push('Guide', { type, technique })}
          >
            {hasFound(type, technique) && (
              <View testID="found" accessible role="img" aria-label={t('practice:found')}>
                <Icon name="check-circle" tone="success" />
              </View>
            )}
            <Icon name="chevron-right" tone="muted" />
          </Row>
        ))}
      </Section>
    ));
}

export function TypeGuide({ type }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  return (
    <Screen testID="guide" title={t('guide.title')} subtitle={t(`${type}:name`)}>
      <SegmentedButtons
        tabs
        label={t('guide.title')}
        options={TABS.map((value) => ({ value, label: t(`guide.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'rules' && <Rules type={type} />}
      {tab === 'techniques' && <Techniques type={type} />}
      {tab === 'controls' && <ControlsHelp type={type} />}
    </Screen>
  );
}

const styles = createStyles({
  pictures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, marginVertical: 4 },
});
