import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce } from '../../components/announce';
import { Button, IconButton } from '../../components/Button.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Icon } from '../../components/Icon.js';
import { Paragraph } from '../../components/Paragraph.js';
import { LessonBoard, LessonLayout, useLessonRoom } from '../../components/LessonBoard.js';
import { Passage, Sentences } from '../../components/Passage.js';
import { ProgressSteps } from '../../components/Progress.js';
import { Screen } from '../../components/Screen.js';
import { useTapGuard } from '../../components/TapGuard.js';
import { Text } from '../../components/Text.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { stepSentence, techniqueName } from '../../play/hints/words.js';
import { frameOf } from '../../play/input/frame.js';
import { tutorialOf } from '../../play/lessons.js';
import { typeById } from '../../puzzles/index.js';
import { useProgress } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';
import { gestureMs } from './gestureAnimation.js';
import { GestureCue } from './GestureCue.js';
import { gesturePath } from './gesturePath.js';
import { useLottieView } from './lottie';

/** The rules over the goal, a slide for each of the first moves, and the finished board. Each slide has the frames that it plays. */
function slidesOf(type) {
  const { input } = typeById(type);
  const { puzzle, steps, solved } = tutorialOf(type);
  const moves = steps.map((step) => {
    const { before, page, after } = step;
    const path = gesturePath(input, puzzle, step);
    const frames = [
      { cells: before, ms: 300 },
      { cells: before, page: { ...page, conclusions: [] }, ms: 700 },
      { cells: before, page, ms: 600 },
      { cells: before, page, path, ms: gestureMs(path) + 150 },
      { cells: after, page, path },
    ];
    return { kind: 'move', page, frames };
  });
  const slides = [
    { kind: 'rules', frames: [{ ms: 1200 }, { cells: solved }] },
    ...moves,
    { kind: 'finish', frames: [{ cells: steps.at(-1).after, ms: 500 }, { cells: solved }] },
  ];
  return { puzzle, slides };
}

function wordsOf(t, type, { kind, page }) {
  if (kind === 'rules') return { title: t('tutorial.rules'), rules: t(`${type}:rules`, { returnObjects: true }) };
  if (kind === 'finish') return { title: t('tutorial.finish'), body: t('tutorial.finishAbout') };
  return {
    title: techniqueName(t, type, page.technique),
    body: stepSentence(t, type, page),
    gesture: t(`tutorial.gestures.${typeById(type).input.style}`),
  };
}

export function TutorialScreen({ navigation, route }) {
  const { type, then } = route.params;
  const { t } = useTranslation();
  const markSeen = useProgress((progress) => progress.markTutorialSeen);
  const LottieView = useLottieView();
  const reducedMotion = useReducedMotion();
  const { puzzle, slides } = useMemo(() => slidesOf(type), [type]);
  const [step, setStep] = useState(0);
  const { kind, frames } = slides[step];
  const { beside, room } = useLessonRoom({ manyWords: kind === 'rules' });
  const [index, replay] = useTimeline(frames);
  const { title, rules, body, gesture } = wordsOf(t, type, slides[step]);
  const { path } = frames[index];
  const { accent } = typeById(type).look;
  const isLast = step === slides.length - 1;
  useTapGuard(step);

  function finish() {
    markSeen(type);
    if (then) navigation.replace('Puzzle', then);
    else navigation.goBack();
  }

  function turn(by) {
    const words = wordsOf(t, type, slides[step + by]);
    setStep(step + by);
    announce(words.body ?? words.title);
  }

  const board = (
    <LessonBoard puzzle={puzzle} frames={frames} index={index} room={room} label={t('guide.exampleBoard')}>
      {path?.length > 0 && LottieView && !reducedMotion && (
        <GestureCue LottieView={LottieView} frame={frameOf(puzzle, room)} path={path} />
      )}
    </LessonBoard>
  );

  return (
    <Screen
      testID="tutorial"
      title={t(`${type}:name`)}
      subtitle={t('tutorial.step', { step: step + 1, total: slides.length })}
      wide={beside}
      right={<IconButton icon="replay" label={t('guide.replay')} onPress={replay} />}
      footer={[
        !isLast && <Button key="skip" label={t('tutorial.skip')} onPress={finish} />,
        <View key="turn" style={styles.turn}>
          <IconButton icon="chevron-left" label={t('guide.previous')} disabled={step === 0} onPress={() => turn(-1)} />
          <Button
            kind="primary"
            accent={accent}
            label={t(isLast ? 'common.done' : 'common.next')}
            onPress={isLast ? finish : () => turn(1)}
            style={styles.next}
            {...FIRST_FOCUS}
          />
        </View>,
      ]}
    >
      <ProgressSteps parts={slides.map((_, each) => each <= step && accent)} />
      <LessonLayout beside={beside} board={board}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {rules ? (
          <Sentences numbered items={rules} />
        ) : (
          <Passage>
            <Paragraph>{body}</Paragraph>
            {gesture && (
              <View style={styles.gesture}>
                <Icon name="gesture-tap" size={18} tone="muted" />
                <Text variant="caption" tone="muted" style={styles.grow}>
                  {gesture}
                </Text>
              </View>
            )}
          </Passage>
        )}
      </LessonLayout>
    </Screen>
  );
}

const styles = createStyles({
  gesture: { flexDirection: 'row', gap: 6, marginTop: 4 },
  grow: { flex: 1 },
  turn: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  next: { flexGrow: 1, flexShrink: 1 },
});
