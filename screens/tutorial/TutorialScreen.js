import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce } from '../../components/announce';
import { Button, IconButton } from '../../components/Button.js';
import { FIRST_FOCUS, recoverFocus } from '../../components/focus';
import { LessonBoard, LessonLayout, useLessonRoom } from '../../components/LessonBoard.js';
import { Paragraph } from '../../components/Paragraph.js';
import { Passage, Sentences } from '../../components/Passage.js';
import { Screen } from '../../components/Screen.js';
import { useTapGuard } from '../../components/TapGuard.js';
import { Text } from '../../components/Text.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { tutorialOf } from '../../play/lessons.js';
import { typeById } from '../../puzzles/index.js';
import { useProgress } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';
import { MoveSlide } from './MoveSlide.js';

/** The rules over the goal, a slide for each of the first moves, and the finished board. */
function slidesOf(type) {
  const { puzzle, exercises, reached, solved } = tutorialOf(type);
  return [
    { kind: 'rules', puzzle, frames: [{ ms: 1200 }, { cells: solved }] },
    ...exercises.map((exercise) => ({ exercise })),
    { kind: 'finish', puzzle, frames: [{ cells: reached, ms: 500 }, { cells: solved }] },
  ];
}

/** The first or the last slide, which is only watched. */
function StillSlide({ kind, puzzle, frames, header, buttons }) {
  const { t } = useTranslation();
  const { beside, room } = useLessonRoom({ manyWords: kind === 'rules' });
  const [index, replay] = useTimeline(frames);
  useEffect(() => {
    announce(t(`tutorial.${kind}`));
    // The button that led here has gone with its slide.
    recoverFocus();
  }, [t, kind]);
  const board = <LessonBoard {...{ puzzle, frames, index, room }} label={t('guide.exampleBoard')} />;
  return (
    <Screen
      testID="tutorial"
      {...header}
      wide={beside}
      right={<IconButton icon="replay" label={t('guide.replay')} onPress={replay} />}
      footer={buttons()}
    >
      <LessonLayout beside={beside} board={board}>
        <Text role="heading" aria-level={2} variant="title">
          {t(`tutorial.${kind}`)}
        </Text>
        {kind === 'rules' ? (
          <Sentences numbered items={t(`${puzzle.type}:rules`, { returnObjects: true })} />
        ) : (
          <Passage>
            <Paragraph>{t('tutorial.finishAbout')}</Paragraph>
          </Passage>
        )}
      </LessonLayout>
    </Screen>
  );
}

export function TutorialScreen({ navigation, route }) {
  const { type, then } = route.params;
  const { t } = useTranslation();
  const markSeen = useProgress((progress) => progress.markTutorialSeen);
  const slides = useMemo(() => slidesOf(type), [type]);
  const [step, setStep] = useState(0);
  const isLast = step === slides.length - 1;
  useTapGuard(step);

  function finish() {
    markSeen(type);
    if (then) navigation.replace('Puzzle', then);
    else navigation.goBack();
  }

  const buttons = (nextRef) => [
    !isLast && <Button key="skip" label={t('tutorial.skip')} onPress={finish} />,
    <View key="turn" style={styles.turn}>
      <IconButton
        icon="chevron-left"
        label={t('guide.previous')}
        disabled={step === 0}
        onPress={() => setStep(step - 1)}
      />
      <Button
        ref={nextRef}
        kind="primary"
        accent={typeById(type).look.accent}
        label={t(isLast ? 'common.done' : 'common.next')}
        onPress={isLast ? finish : () => setStep(step + 1)}
        style={styles.next}
        {...FIRST_FOCUS}
      />
    </View>,
  ];
  const header = { title: t(`${type}:name`), subtitle: t('tutorial.step', { step: step + 1, total: slides.length }) };
  const Slide = slides[step].exercise ? MoveSlide : StillSlide;
  return <Slide key={step} {...slides[step]} {...{ header, buttons }} onLeave={() => navigation.goBack()} />;
}

const styles = createStyles({
  turn: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  next: { flexGrow: 1, flexShrink: 1 },
});
