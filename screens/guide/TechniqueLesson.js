import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button.js';
import { FIRST_FOCUS } from '../../components/focus';
import { LessonBoard, LessonLayout, useLessonRoom } from '../../components/LessonBoard.js';
import { Paragraph } from '../../components/Paragraph.js';
import { Passage } from '../../components/Passage.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { stepSentence, techniqueName } from '../../play/hints/words.js';
import { lessonIds, techniqueLesson } from '../../play/lessons.js';
import { useProgress } from '../../stores/index.js';

/** The bare position, then the evidence, and last the whole hint, which the words describe. */
const framesOf = ({ before: cells, page }) => [
  { cells, ms: 700 },
  { cells, page: { ...page, conclusions: [] }, ms: 1200 },
  { cells, page },
];

function About({ type, technique }) {
  const { t } = useTranslation();
  return (
    <Passage>
      <Text variant="heading">{t(`${type}:techniques.${technique}.about`)}</Text>
    </Passage>
  );
}

function Spotting({ type, technique }) {
  const { t } = useTranslation();
  return (
    <Passage testID="spot">
      <Text variant="label" tone="muted">
        {t('practice:spot')}
      </Text>
      <Text>{t(`${type}:techniques.${technique}.spot`)}</Text>
    </Passage>
  );
}

function Example({ type, technique }) {
  const { t } = useTranslation();
  const { beside, room } = useLessonRoom();
  const { puzzle, page, frames } = useMemo(() => {
    const lesson = techniqueLesson(type, technique);
    return { puzzle: lesson.puzzle, page: lesson.steps[0].page, frames: framesOf(lesson.steps[0]) };
  }, [type, technique]);
  const [index, replay] = useTimeline(frames);
  const board = (
    <LessonBoard puzzle={puzzle} frames={frames} index={index} room={room} label={t('guide.exampleBoard')} />
  );
  return (
    <LessonLayout beside={beside} board={board}>
      <About type={type} technique={technique} />
      <Passage testID="example">
        <Paragraph>{stepSentence(t, type, page)}</Paragraph>
      </Passage>
      <Spotting type={type} technique={technique} />
      <Button kind="link" icon="replay" label={t('guide.replay')} onPress={replay} />
    </LessonLayout>
  );
}

/** One technique: what it is, a position where it runs, how to spot it, and the way to practise it. Next goes through the lessons in `first` before the others. */
export function TechniqueLesson({ type, technique, first }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useRoom();
  const isFound = useProgress(({ hasFound }) => hasFound(type, technique));
  const ids = lessonIds(type, first);
  const place = ids.indexOf(technique);
  const turn = (by) => navigation.setParams({ technique: ids.at((place + by) % ids.length) });
  return (
    <Screen
      testID="technique"
      wide={isWide}
      title={techniqueName(t, type, technique)}
      subtitle={t(`${type}:name`)}
      right={
        <IconButton
          icon="book-open-variant"
          label={t('guide.title')}
          onPress={() => navigation.setParams({ technique: undefined })}
        />
      }
      footer={[
        <Button key="previous" label={t('guide.previous')} onPress={() => turn(-1)} />,
        place >= 0 && (
          <Button
            key="practise"
            testID="practise"
            kind="primary"
            icon={isFound ? 'check' : undefined}
            label={t('practice:practise')}
            onPress={() => navigation.push('Practice', { type, technique })}
            {...FIRST_FOCUS}
          />
        ),
        <Button key="next" label={t('common.next')} onPress={() => turn(1)} />,
      ]}
    >
      {place >= 0 ? <Example type={type} technique={technique} /> : <About type={type} technique={technique} />}
    </Screen>
  );
}
